import {useCallback, useEffect, useState, useSyncExternalStore} from 'react'

import type {NostrEvent, Reference} from '#/nostr/event'
import {findEvents, type Lookup} from '#/nostr/lookups'
import type {Outcome} from '#/relay/connection'
import type {EventStore} from '#/relay/eventStore'

import {CONTENT_PURPOSES, type Purpose, relaysFor} from '../relays'
import {type Session, useSession} from '../session'

/** Reads from the event store, again whenever the referenced event or its responses change. */
export function useStored<T>(
  reference: Reference | undefined,
  read: (store: EventStore) => T,
): T {
  const {store} = useSession().pool
  const subscribe = useCallback(
    (listener: () => void) =>
      reference ? store.watch(reference, listener) : () => {},
    [store, reference],
  )
  return useSyncExternalStore(subscribe, () => read(store))
}

export const useSeenOn = (id: string): readonly string[] =>
  useStored(id, store => store.seenOn(id))

/** Asks the purpose's relays, and the user's other relays only if the event is still unknown. */
export async function loadEvent(
  {owner, loader, pool}: Session,
  reference: Reference,
  purpose: Purpose = 'feed',
): Promise<Outcome> {
  const first = relaysFor(owner, purpose, 'read')
  const outcome = await loader.load(findEvents, reference, first)
  const others = relaysFor(owner, CONTENT_PURPOSES, 'read').filter(
    url => !first.includes(url),
  )
  if (pool.store.peek(reference) || others.length === 0) return outcome
  return (await loader.load(findEvents, reference, others)) === 'complete'
    ? 'complete'
    : outcome
}

/** Runs `load`, and again when a relay connects for as long as none has answered it, or on a refresh. */
export function loadUntilAnswered(
  {pool, loader}: Session,
  load: () => Promise<Outcome>,
  onEnd?: (outcome: Outcome) => void,
) {
  let active = true
  let unanswered = false
  const run = async () => {
    unanswered = false
    const outcome = await load()
    unanswered = outcome === 'partial'
    if (active) onEnd?.(outcome)
  }
  void run()
  const stop = pool.stateChanged.listen(({state}) => {
    if (state === 'open' && unanswered) void run()
  })
  const stopRefreshing = loader.forgotten.listen(() => void run())
  return () => {
    active = false
    stop()
    stopRefreshing()
  }
}

export type EventQuery = {
  event: NostrEvent | undefined
  /** `missing`: relays answered without it. `failed`: none answered. */
  status: 'found' | 'deleted' | 'loading' | 'missing' | 'failed'
  retry(): void
}

/** The event with this id, or the newest at this address. It is fetched with the other visible rows'. */
export function useEvent(
  reference: Reference | undefined,
  purpose: Purpose = 'feed',
): EventQuery {
  const session = useSession()
  const event = useStored(reference, store =>
    reference ? store.get(reference) : undefined,
  )
  const known = useStored(
    reference,
    store => !!reference && !!store.peek(reference),
  )
  const [tries, setTries] = useState(0)
  const [ended, setEnded] = useState<{key: string; outcome: Outcome}>()
  const key = `${reference} ${tries}`

  useEffect(() => {
    if (!reference) return
    return loadUntilAnswered(
      session,
      () => loadEvent(session, reference, purpose),
      outcome => {
        if (!session.pool.store.peek(reference)) setEnded({key, outcome})
      },
    )
  }, [session, reference, purpose, key])

  const outcome = !reference
    ? 'complete'
    : ended?.key === key
      ? ended.outcome
      : undefined
  const absence = !outcome
    ? 'loading'
    : outcome === 'complete'
      ? 'missing'
      : 'failed'
  return {
    event,
    status: event ? 'found' : known ? 'deleted' : absence,
    retry: () => {
      session.loader.forget()
      setTries(tries + 1)
    },
  }
}

/** Fetches into the store along with the other visible rows. `lookup` must be a module's constant. */
export function useLookup(
  lookup: Lookup,
  key: string | undefined,
  purpose: Purpose = 'feed',
): void {
  const session = useSession()
  useEffect(() => {
    if (!key) return
    return loadUntilAnswered(session, () =>
      session.loader.load(
        lookup,
        key,
        relaysFor(session.owner, purpose, 'read'),
      ),
    )
  }, [session, lookup, key, purpose])
}
