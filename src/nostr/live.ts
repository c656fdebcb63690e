import {webUrl} from '#/lib/url'

import {
  isHex32,
  type NostrEvent,
  referenceOf,
  type Tag,
  tagsNamed,
  tagValue,
  tagValues,
  type Template,
} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'

export const LIVE_STATES = ['live', 'planned', 'ended'] as const
export type LiveState = (typeof LIVE_STATES)[number]

/** A broadcast that is on the air is published again and again; one silent for this long has ended. */
export const STALE_AFTER = 3600

export type Participant = {pubkey: string; role: string}

export type LiveEvent = {
  address: string
  event: NostrEvent
  title: string
  summary: string
  image?: string
  streaming?: string
  recording?: string
  starts?: number
  /** The signer is often a streaming service, which names the host. */
  host: string
  /** The host first. */
  participants: Participant[]
}

/** Prefers HLS, which phones play, to whatever else is offered. */
function playable(event: NostrEvent, tag: string): string | undefined {
  const urls = tagValues(event, tag).flatMap(url => webUrl(url) ?? [])
  return urls.find(url => /\.m3u8($|\?)/i.test(url)) ?? urls[0]
}

function timeOf(event: NostrEvent, tag: string): number | undefined {
  const seconds = tagValue(event, tag) ?? ''
  return /^[1-9]\d{0,9}$/.test(seconds) ? Number(seconds) : undefined
}

export function readLiveEvent(
  event: NostrEvent | undefined,
): LiveEvent | undefined {
  if (event?.kind !== Kind.LiveEvent) return undefined
  const title = tagValue(event, 'title')?.trim() ?? ''
  const streaming = playable(event, 'streaming')
  const recording = playable(event, 'recording')
  if (!title && !streaming && !recording) return undefined

  const roles = new Map<string, string>()
  for (const [, pubkey, , role = ''] of tagsNamed(event, 'p')) {
    if (isHex32(pubkey) && !roles.get(pubkey))
      roles.set(pubkey, role.trim().toLowerCase())
  }
  const host =
    [...roles].find(([, role]) => role === 'host')?.[0] ?? event.pubkey
  roles.delete(host)
  return {
    address: referenceOf(event),
    event,
    title,
    summary: tagValue(event, 'summary')?.trim() ?? '',
    image: webUrl(tagValue(event, 'image')),
    streaming,
    recording,
    starts: timeOf(event, 'starts'),
    host,
    participants: [
      {pubkey: host, role: 'host'},
      ...[...roles].map(([pubkey, role]) => ({pubkey, role})),
    ],
  }
}

export function liveStateOf(
  {event, starts, streaming}: LiveEvent,
  now: number,
): LiveState {
  const stated = tagValue(event, 'status')?.toLowerCase()
  const isOver = !streaming || (timeOf(event, 'ends') ?? Infinity) <= now
  const state =
    LIVE_STATES.find(name => name === stated) ??
    (starts && starts > now ? 'planned' : isOver ? 'ended' : 'live')
  return state === 'live' && now - event.created_at > STALE_AFTER
    ? 'ended'
    : state
}

/** The broadcasts in one state: plans by how soon they start, overdue ones last; the rest by latest start. */
export function listLiveEvents(
  events: readonly NostrEvent[],
  state: LiveState,
  now: number,
): LiveEvent[] {
  const startOf = (live: LiveEvent) => live.starts ?? live.event.created_at
  const all = events
    .flatMap(event => readLiveEvent(event) ?? [])
    .filter(live => liveStateOf(live, now) === state)
    .sort((a, b) => startOf(b) - startOf(a))
  if (state !== 'planned') return all
  return [
    ...all.filter(live => startOf(live) > now).reverse(),
    ...all.filter(live => startOf(live) <= now),
  ]
}

export const liveEventsFilter: Filter = {kinds: [Kind.LiveEvent]}

export const liveChatFilter = (address: string): Filter => ({
  kinds: [Kind.LiveMessage],
  '#a': [address],
})

export const isLiveMessageIn = (event: NostrEvent, address: string): boolean =>
  event.kind === Kind.LiveMessage &&
  tagValues(event, 'a').includes(address) &&
  event.content.trim() !== ''

export const liveMessageTemplate = (
  address: string,
  relay: string,
  {content, tags}: {content: string; tags: Tag[]},
): Template => ({
  kind: Kind.LiveMessage,
  content,
  tags: [['a', address, relay, 'root'], ...tags],
})
