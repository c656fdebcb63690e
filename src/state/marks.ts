import {create} from 'zustand'

import {nowSeconds} from '#/lib/time'
import {type NostrEvent, referenceOf} from '#/nostr/event'
import {type Reaction, reactionOf, reactionTemplate} from '#/nostr/reaction'
import {repostTemplate} from '#/nostr/repost'
import {namesOf, sortResponses} from '#/nostr/responses'

import {assertOnline} from './online'
import {pendingTable, publish, requestDeletion, writeRelays} from './publish'
import type {Purpose} from './relays'
import {type Session, signerOf} from './session'

/** What the user can put on an event and take off again: a reaction, or `REPOST`. */
export type Mark = Reaction

/** No reaction is empty. */
export const REPOST: Mark = ''

/** The marks that the user has asked for or taken off, and no relay has confirmed yet. */
export type Wishes = ReadonlyMap<Mark, boolean>

const NO_WISHES: Wishes = new Map()

const useAllWishes = create<ReadonlyMap<string, Wishes>>(() => new Map())

const keyOf = ({serial}: Session, target: NostrEvent) =>
  `${serial} ${referenceOf(target)}`

export const useWishes = (session: Session, target: NostrEvent): Wishes =>
  useAllWishes(all => all.get(keyOf(session, target)) ?? NO_WISHES)

const wishFor = (key: string, mark: Mark) =>
  useAllWishes.getState().get(key)?.get(mark)

function setWish(key: string, mark: Mark, on: boolean | undefined): void {
  const all = new Map(useAllWishes.getState())
  const wishes = new Map(all.get(key))
  if (on === undefined) wishes.delete(mark)
  else wishes.set(mark, on)
  if (wishes.size === 0) all.delete(key)
  else all.set(key, wishes)
  useAllWishes.setState(all, true)
}

/** The events among these by which the user put this mark on the target. */
function ownMarks(
  {pubkey, pool}: Session,
  target: NostrEvent,
  mark: Mark,
  events: readonly NostrEvent[],
): NostrEvent[] {
  const {reactions, reposts} = sortResponses(
    target,
    new Set(events.filter(event => event.pubkey === pubkey)),
    id => pool.store.peek(id),
  )
  return mark === REPOST
    ? reposts
    : reactions.filter(event => reactionOf(event) === mark)
}

const lastStamps = new Map<string, number>()

/** Marking again within the second would give the id that was just deleted. */
function freshStamp(key: string): number {
  const now = nowSeconds()
  const stamp = Math.max(now, (lastStamps.get(key) ?? 0) + 1)
  for (const [other, at] of lastStamps) if (at < now) lastStamps.delete(other)
  lastStamps.set(key, stamp)
  return stamp
}

async function send(
  session: Session,
  target: NostrEvent,
  mark: Mark,
  on: boolean,
  purpose?: Purpose,
): Promise<boolean> {
  const {store} = session.pool
  // An earlier try that failed must not come back and overrule this one.
  const unsent = pendingTable.all(session.owner).map(({event}) => event)
  for (const {id} of ownMarks(session, target, mark, unsent))
    await pendingTable.remove(session.owner, id)

  const held = namesOf(target).flatMap(name => store.responsesTo(name))
  const own = ownMarks(session, target, mark, held)
  if (on === own.length > 0) return true
  if (!on) return (await requestDeletion(session, own, purpose)).delivered
  const [relay] = store.seenOn(target.id)
  // A repost must name a relay, and the one it goes to gets the embedded copy.
  const template =
    mark === REPOST
      ? repostTemplate(target, relay ?? writeRelays(session, {purpose})[0])
      : reactionTemplate(target, mark, relay)
  const created_at = freshStamp(`${target.id} ${mark}`)
  return (await publish(session, {...template, created_at}, {purpose}))
    .delivered
}

/**
 * Shows the change at once and settles on the first `OK true`; a failure takes
 * it back. Toggles made meanwhile wait their turn, and only the last is sent.
 */
export async function setMark(
  session: Session,
  target: NostrEvent,
  mark: Mark,
  on: boolean,
  purpose?: Purpose,
): Promise<void> {
  signerOf(session)
  assertOnline()
  const key = keyOf(session, target)
  const isSending = wishFor(key, mark) !== undefined
  setWish(key, mark, on)
  if (isSending) return
  try {
    let sent = on
    while (await send(session, target, mark, sent, purpose)) {
      if (wishFor(key, mark) === sent) break
      sent = !sent
    }
  } finally {
    setWish(key, mark, undefined)
  }
}
