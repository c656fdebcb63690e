import {useCallback, useEffect, useMemo, useSyncExternalStore} from 'react'
import {useShallow} from 'zustand/react/shallow'

import {coalesce} from '#/lib/signal'
import type {NostrEvent, Reference} from '#/nostr/event'
import type {EventStore} from '#/relay/eventStore'

import type {Purpose} from '../relays'
import {useSession} from '../session'
import {loadEvent, loadUntilAnswered} from './events'

/** `useEvent` for many: those found and not deleted, in the order asked. Compared by value. */
export function useEvents(
  wanted: readonly Reference[],
  purpose: Purpose = 'feed',
): NostrEvent[] {
  const session = useSession()
  const {store} = session.pool
  const json = JSON.stringify(wanted)
  const references = useMemo(() => JSON.parse(json) as Reference[], [json])

  useEffect(() => {
    const stops = references.map(reference =>
      loadUntilAnswered(session, () => loadEvent(session, reference, purpose)),
    )
    return () => stops.forEach(stop => stop())
  }, [session, references, purpose])

  const subscribe = useCallback(
    (listener: () => void) => {
      // The store calls once for each reference that changed; one reading serves them all.
      const once = coalesce(listener)
      const stops = references.map(reference => store.watch(reference, once))
      return () => stops.forEach(stop => stop())
    },
    [store, references],
  )
  const read = useShallow((from: EventStore) =>
    references.flatMap(reference => from.get(reference) ?? []),
  )
  return useSyncExternalStore(subscribe, () => read(store))
}
