import {useMemo, useSyncExternalStore} from 'react'

import {nowSeconds} from '#/lib/time'
import {isCurrent, type NostrEvent, referenceOf} from '#/nostr/event'
import {compileMutes, type MuteRule} from '#/nostr/mutes'
import {isReaction} from '#/nostr/reaction'
import {isRepost} from '#/nostr/repost'
import {readTarget} from '#/nostr/target'
import {threadRootOf} from '#/nostr/thread'

import {mutesOf, type MuteState, useMutes} from './lists/view'
import {type Session, useSession} from './session'

export type Visibility = (event: NostrEvent) => boolean

const rules = new WeakMap<MuteState, MuteRule>()

/** Muting a post of one's own is done for quiet: the post and its counts stay, and others' replies go. */
function compile({pubkey: me, pool}: Session, mutes: MuteState): MuteRule {
  const find = (id: string) => pool.store.peek(id)
  const rule = compileMutes(mutes, {me, find})
  if (mutes.threads.length === 0) return rule
  const withoutThreads = compileMutes({...mutes, threads: []}, {me, find})
  function isSpared(event: NostrEvent): boolean {
    const target = (isReaction(event) || isRepost(event)) && readTarget(event)
    const post = target ? find(target.reference) : event
    return (
      !!post &&
      post.pubkey === me &&
      (rule.hidesThread(referenceOf(post)) ||
        find(threadRootOf(post))?.pubkey === me)
    )
  }
  return {
    ...rule,
    hidesEvent: event =>
      rule.hidesEvent(event) &&
      (!isSpared(event) || withoutThreads.hidesEvent(event)),
  }
}

function ruleFrom(session: Session, mutes: MuteState): MuteRule {
  const me = session.pubkey
  // Until the stored list is decrypted, anything by anyone else may be muted.
  const rule =
    rules.get(mutes) ??
    (mutes.ready
      ? compile(session, mutes)
      : {
          hidesUser: pubkey => pubkey !== me,
          hidesThread: () => false,
          hidesText: () => true,
          hidesEvent: event => event.pubkey !== me,
        })
  rules.set(mutes, rule)
  return rule
}

/** The mutes as they are now, for code outside React. */
export const muteRuleOf = (session: Session): MuteRule =>
  ruleFrom(session, mutesOf(session))

/** For callers that hold only a pubkey, a thread's root or some text. A new object whenever the mutes change. */
export const useMuteRule = (): MuteRule => ruleFrom(useSession(), useMutes())

/** The one rule for what may be shown or counted. It is a new function whenever the rule changes. */
export function useVisibility(): Visibility {
  const {store} = useSession().pool
  const {hidesEvent} = useMuteRule()
  const deletions = useSyncExternalStore(
    store.deleted.listen,
    () => store.deletionCount,
  )
  return useMemo(
    () => event =>
      (deletions === 0 || !store.isDeleted(event)) &&
      isCurrent(event, nowSeconds()) &&
      !hidesEvent(event),
    [store, deletions, hidesEvent],
  )
}
