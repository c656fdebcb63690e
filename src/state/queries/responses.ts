import {useEffect, useMemo, useState} from 'react'

import {unique} from '#/lib/collections'
import {addressOf, newestFirst, type NostrEvent} from '#/nostr/event'
import type {Filter} from '#/nostr/filter'
import {findDeletions, findEvents, type Lookup} from '#/nostr/lookups'
import {profileAddress} from '#/nostr/profile'
import {isReaction, reactionOf} from '#/nostr/reaction'
import {isRepost} from '#/nostr/repost'
import {
  findOwnMarks,
  findResponses,
  namesOf,
  ownMarksKey,
  sortResponses,
} from '#/nostr/responses'
import {type Tally, tallyReactions} from '#/nostr/tally'
import {readTarget} from '#/nostr/target'
import {DEFAULT_LIMITS} from '#/relay/limits'
import {fetchAll} from '#/relay/pager'

import {type Mark, REPOST, useWishes, type Wishes} from '../marks'
import {type Purpose, relaysFor, useReadRelays} from '../relays'
import {useSession} from '../session'
import {useLookup, useStored} from './events'
import {useVisibleEvents} from './timeline'

/** The visible events in the store that tag this one, under any of its names. */
function useTagging(event: NostrEvent): NostrEvent[] {
  const address = addressOf(event)
  const byId = useStored(event.id, store => store.responsesTo(event.id))
  const byAddress = useStored(address, store =>
    store.responsesTo(address ?? ''),
  )
  return useVisibleEvents(
    useMemo(() => unique([...byId, ...byAddress]), [byId, byAddress]),
  )
}

/** Responses arrive bit by bit and few were withdrawn, so the question can wait for the rest. */
const WITHDRAWALS_GATHER_MS = 600

/** A deletion does not tag what its target was about, so each response is asked after by id. */
function useWithdrawals(events: readonly NostrEvent[], purpose: Purpose): void {
  const {owner, loader} = useSession()
  // The loader remembers fewer keys than one popular post can have.
  const [asked, setAsked] = useState(() => new WeakSet<NostrEvent>())
  useEffect(
    () => loader.forgotten.listen(() => setAsked(new WeakSet())),
    [loader],
  )
  useEffect(() => {
    const relays = relaysFor(owner, purpose, 'read')
    for (const event of events) {
      if (asked.has(event)) continue
      asked.add(event)
      void loader
        .load(findDeletions, event.id, relays, WITHDRAWALS_GATHER_MS)
        .then(outcome => {
          if (outcome === 'partial') asked.delete(event)
        })
    }
  }, [owner, loader, purpose, events, asked])
}

const FIRST_SCREEN = 20

/** A list draws its rows a few at a time. Asking ahead for them all makes one request of many. */
export function useFirstScreenLookups(events: readonly NostrEvent[]): void {
  const {owner, pubkey, loader} = useSession()
  useEffect(() => {
    const relays = relaysFor(owner, 'feed', 'read')
    const ask = (lookup: Lookup, key: string) =>
      void loader.load(lookup, key, relays)
    for (const event of events.slice(0, FIRST_SCREEN)) {
      const post = (isRepost(event) && readTarget(event)?.id) || event.id
      ask(findEvents, profileAddress(event.pubkey))
      ask(findDeletions, event.id)
      if (post !== event.id) ask(findEvents, post)
      ask(findResponses, post)
      if (pubkey) ask(findOwnMarks, ownMarksKey(pubkey, post))
    }
  }, [owner, pubkey, loader, events])
}

export type Counts = {
  tally: Tally
  /** People, each once. */
  reposts: number
  replies: number
  /** A row asks each relay once, so counts that fill an answer may be higher. */
  capped: {reactions: boolean; repostsAndReplies: boolean}
  /** What the user has put on the event, confirmed or not. */
  own: ReadonlySet<Mark>
  wishes: Wishes
}

const fillsAnswer = (events: NostrEvent[]) =>
  new Set(events).size >= DEFAULT_LIMITS.results

/** An event's reactions, reposts and replies, fetched with those of the other visible rows. */
export function useCounts(event: NostrEvent, purpose: Purpose): Counts {
  const session = useSession()
  const {pubkey, pool} = session
  const address = addressOf(event)
  const ownKey = (name?: string) => pubkey && name && ownMarksKey(pubkey, name)
  useLookup(findResponses, event.id, purpose)
  useLookup(findResponses, address, purpose)
  useLookup(findOwnMarks, ownKey(event.id), purpose)
  useLookup(findOwnMarks, ownKey(address), purpose)
  const tagging = useTagging(event)
  useWithdrawals(tagging, purpose)
  const wishes = useWishes(session, event)

  return useMemo(() => {
    const {reactions, reposts, replies} = sortResponses(event, tagging, id =>
      pool.store.peek(id),
    )
    const wished = [...wishes].flatMap(([reaction, on]) =>
      on && pubkey ? [{pubkey, reaction}] : [],
    )
    const confirmed = [
      ...reactions
        .sort(newestFirst)
        .map(e => ({pubkey: e.pubkey, reaction: reactionOf(e)})),
      ...reposts.map(e => ({pubkey: e.pubkey, reaction: REPOST})),
    ].filter(item => item.pubkey !== pubkey || !wishes.has(item.reaction))
    const marks = [...wished, ...confirmed]
    // Muted responses took their place in the answer too.
    const answer = namesOf(event).flatMap(name => pool.store.responsesTo(name))
    return {
      tally: tallyReactions(marks.filter(item => item.reaction !== REPOST)),
      reposts: tallyReactions(marks.filter(item => item.reaction === REPOST))
        .people.length,
      replies: replies.length,
      capped: {
        reactions: fillsAnswer(answer.filter(isReaction)),
        repostsAndReplies: fillsAnswer(answer.filter(e => !isReaction(e))),
      },
      own: new Set(marks.flatMap(m => (m.pubkey === pubkey ? m.reaction : []))),
      wishes,
    }
  }, [event, tagging, wishes, pubkey, pool])
}

export type Progress = {
  status: 'loading' | 'done' | 'failed'
  retry(): void
}

/** Fetches everything that matches into the store, past the relays' caps, and follows what is new. */
export function useFetchAll(filters: Filter[], purpose: Purpose): Progress {
  const {owner, pool} = useSession()
  const relays = useReadRelays(owner, purpose)
  const json = JSON.stringify(filters)
  const [tries, setTries] = useState(0)
  const key = `${json} ${tries}`
  const [ended, setEnded] = useState<{key: string; failed: boolean}>()
  useEffect(() => {
    const wanted = JSON.parse(json) as Filter[]
    const leaving = new AbortController()
    const {signal} = leaving
    let unanswered = false
    void fetchAll(pool, relays, wanted, {signal}).then(({failed}) => {
      unanswered = failed
      if (!signal.aborted) setEnded({key, failed})
    })
    const stops = [
      pool.watch(relays, wanted, {}),
      pool.stateChanged.listen(({state}) => {
        if (state === 'open' && unanswered) setTries(count => count + 1)
      }),
    ]
    return () => {
      leaving.abort()
      for (const stop of stops) stop()
    }
  }, [pool, relays, json, key])
  return {
    status: ended?.key !== key ? 'loading' : ended.failed ? 'failed' : 'done',
    retry: () => {
      pool.wake()
      setTries(tries + 1)
    },
  }
}

/** As many ids as one filter takes. What is withdrawn is nearly always recent. */
const WATCHED_FOR_WITHDRAWAL = 200

/** `useCounts` for a detail screen: exact however many there are, and live. */
export function useExactCounts(
  event: NostrEvent,
  purpose: Purpose,
): Counts & Progress {
  const {owner, pool} = useSession()
  const relays = useReadRelays(owner, purpose)
  const progress = useFetchAll(findResponses(namesOf(event)), purpose)
  const tagging = useTagging(event)
  // What was in the store already may have been withdrawn since a row asked.
  useEffect(() => {
    const held = namesOf(event).flatMap(name => pool.store.responsesTo(name))
    void pool.query(relays, findDeletions(unique(held.map(({id}) => id))))
  }, [pool, relays, event])
  const recent =
    progress.status === 'done'
      ? [...tagging]
          .sort(newestFirst)
          .slice(0, WATCHED_FOR_WITHDRAWAL)
          .map(({id}) => id)
          .join(' ')
      : ''
  useEffect(
    () => pool.watch(relays, findDeletions(recent.split(' ')), {}),
    [pool, relays, recent],
  )
  return {...useCounts(event, purpose), ...progress}
}
