import {NavigationContext} from '@react-navigation/native'
import {use, useCallback, useEffect, useMemo, useSyncExternalStore} from 'react'

import {expiryOf, type NostrEvent, referenceOf} from '#/nostr/event'
import type {Filter} from '#/nostr/filter'
import {
  Timeline,
  type TimelineOptions,
  type TimelineState,
} from '#/relay/timeline'

import {useClock} from '../clock'
import {type Purpose, useReadRelays} from '../relays'
import {useSession} from '../session'
import {useVisibility} from '../visibility'

export type TimelineQuery = Pick<
  TimelineOptions,
  'pageSize' | 'arrivals' | 'whole'
> & {
  /** Compared by value. */
  filters: readonly Filter[]
  purpose?: Purpose
  /** Names the list in the offline cache. Leave it out for searches. */
  cacheAs?: string
  /** False for a list that needs no new events, such as a past month. */
  live?: boolean
}

export type TimelineResult = Omit<TimelineState, 'held'> & {
  /** New events that wait behind the pill. */
  heldCount: number
  hasRelays: boolean
  refresh(): Promise<void>
  loadOlder(): Promise<void>
  retry(): Promise<void>
  reveal(): void
}

const CACHED_ROWS = 60

/** Like `useIsFocused`, but also usable outside a screen. */
function useIsOnTop(): boolean {
  const navigation = use(NavigationContext)
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ]
      return () => stops.forEach(stop => stop?.())
    },
    [navigation],
  )
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true)
}

/** A paged, live list of the events that pass the visibility rule, newest first. */
export function useTimeline(query: TimelineQuery): TimelineResult {
  const {
    purpose = 'feed',
    cacheAs,
    live = true,
    pageSize,
    arrivals,
    whole,
  } = query
  const {owner, pool, cache, loader} = useSession()
  const relays = useReadRelays(owner, purpose)
  const filtersJson = JSON.stringify(query.filters)
  const timeline = useMemo(
    () =>
      new Timeline(pool, {
        relays,
        filters: JSON.parse(filtersJson) as Filter[],
        cached: cacheAs ? cache.recall('lists', cacheAs) : [],
        pageSize,
        arrivals,
        whole,
      }),
    [pool, cache, relays, filtersJson, cacheAs, pageSize, arrivals, whole],
  )
  const following = useIsOnTop() && live
  useEffect(() => timeline.start(), [timeline])
  useEffect(
    () => (following ? timeline.follow() : undefined),
    [timeline, following],
  )

  const {
    held,
    events: all,
    ...state
  } = useSyncExternalStore(timeline.changed.listen, () => timeline.state)
  useEffect(() => {
    if (cacheAs)
      cache.remember(
        'lists',
        cacheAs,
        all.slice(0, CACHED_ROWS).map(referenceOf),
      )
  }, [cache, cacheAs, all])

  return {
    ...state,
    events: useVisibleEvents(all),
    heldCount: useVisibleEvents(held).length,
    hasRelays: relays.length > 0,
    refresh: () => {
      loader.forget()
      return timeline.refresh()
    },
    loadOlder: timeline.loadOlder,
    retry: () => {
      pool.wake()
      return timeline.retry()
    },
    reveal: timeline.reveal,
  }
}

/** Applies the visibility rule, and again when one of the events expires. */
export function useVisibleEvents(events: readonly NostrEvent[]): NostrEvent[] {
  const isVisible = useVisibility()
  const expiries = useMemo(
    () => events.flatMap(event => expiryOf(event) ?? []),
    [events],
  )
  const lastExpiry = useClock(now =>
    expiries.reduce((last, at) => (at <= now ? Math.max(last, at) : last), 0),
  )
  return useMemo(
    () =>
      events.filter(
        event => (expiryOf(event) ?? Infinity) > lastExpiry && isVisible(event),
      ),
    [events, isVisible, lastExpiry],
  )
}
