import {useMemo, useSyncExternalStore} from 'react'

import {nowSeconds} from '#/lib/time'
import {isCurrent, type NostrEvent} from '#/nostr/event'
import {compileMutes, type MuteRule} from '#/nostr/mutes'

import {mutesOf, type MuteState, useMutes} from './lists/view'
import {type Session, useSession} from './session'

export type Visibility = (event: NostrEvent) => boolean

const rules = new WeakMap<MuteState, MuteRule>()

function ruleFrom({pubkey: me, pool}: Session, mutes: MuteState): MuteRule {
  // Until the stored list is decrypted, anything by anyone else may be muted.
  const rule =
    rules.get(mutes) ??
    (mutes.ready
      ? compileMutes(mutes, {me, find: id => pool.store.peek(id)})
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
