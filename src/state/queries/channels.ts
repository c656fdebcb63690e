import {useQuery} from '@tanstack/react-query'
import {useEffect} from 'react'

import {isDefined, unique} from '#/lib/collections'
import {
  type Channel,
  channelMessagesFilter,
  channelsFilter,
  findChannelUpdates,
  findLatestMessages,
  hideRequestsFilter,
  isMessageIn,
  orderChannels,
  readChannel,
  readHidden,
  updatesKey,
} from '#/nostr/channel'
import {newestFirst, type NostrEvent} from '#/nostr/event'
import {findDeletions} from '#/nostr/lookups'

import {useFavouriteChannels} from '../channels'
import {useReadRelays} from '../relays'
import {useSession} from '../session'
import {useLookup, useStored} from './events'
import {type TimelineResult, useTimeline, useVisibleEvents} from './timeline'

const CACHED_CHANNELS = 60

/** Channel ids in list order. The newest messages of all channels bring old but busy ones to the top. */
export function useChannelList(): {ids: string[]; timeline: TimelineResult} {
  const {cache} = useSession()
  const common = {purpose: 'channel', arrivals: 'show'} as const
  const created = useTimeline({
    ...common,
    filters: [channelsFilter],
    cacheAs: 'channels',
  })
  const activity = useTimeline({
    ...common,
    filters: [channelMessagesFilter()],
    pageSize: 100,
    cacheAs: 'channelActivity',
  })
  const favourites = useFavouriteChannels()
  const ids = orderChannels(created.events, activity.events, favourites)
  useEffect(
    () => cache.remember('lists', 'channelRows', ids.slice(0, CACHED_CHANNELS)),
    [cache, ids],
  )
  return {
    ids,
    timeline: {
      ...created,
      refresh: async () =>
        void (await Promise.all([created.refresh(), activity.refresh()])),
      retry: async () =>
        void (await Promise.all([created.retry(), activity.retry()])),
    },
  }
}

const useResponses = (id: string | undefined) =>
  useStored(id, store => store.responsesTo(id ?? ''))

/** The channel that this event created, with its creator's latest changes. */
export function useChannel(
  creation: NostrEvent | undefined,
): Channel | undefined {
  useLookup(findChannelUpdates, creation && updatesKey(creation), 'channel')
  const responses = useResponses(creation?.id)
  return creation && readChannel(creation, responses)
}

/** Tells the messages that the user hid in another client. Nobody else's requests count. */
export function useHiddenMessages(): (message: NostrEvent) => boolean {
  const {owner, pubkey, pool, cache} = useSession()
  const relays = useReadRelays(owner, 'channel')
  const cached = () =>
    cache
      .recall('drawer', 'hidden')
      .map(id => pool.store.get(id))
      .filter(isDefined)
  const {data} = useQuery({
    queryKey: ['hiddenMessages', relays],
    enabled: !!pubkey,
    staleTime: 5 * 60_000,
    initialData: cached,
    initialDataUpdatedAt: 0,
    async queryFn() {
      const {events, complete} = await pool.query(relays, [
        hideRequestsFilter(owner),
      ])
      // A request stands until a relay that had it answers without it.
      const unanswered = cached().filter(
        ({id}) => !pool.store.seenOn(id).some(url => complete.includes(url)),
      )
      const requests = unique([...events, ...unanswered])
      cache.remember(
        'drawer',
        'hidden',
        requests.map(({id}) => id),
      )
      return requests
    },
  })
  return readHidden(data)
}

export function useLatestMessage(channel: string): NostrEvent | undefined {
  useLookup(findLatestMessages, channel, 'channel')
  const isHidden = useHiddenMessages()
  const [latest] = useVisibleEvents(useResponses(channel))
    .filter(event => isMessageIn(event, channel) && !isHidden(event))
    .sort(newestFirst)
  useLookup(findDeletions, latest?.id, 'channel')
  return latest
}
