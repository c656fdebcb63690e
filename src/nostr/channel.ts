import {z} from 'zod'

import {unique} from '#/lib/collections'
import {parseJson, truncate} from '#/lib/text'
import {webUrl} from '#/lib/url'

import {
  isHex32,
  newestFirst,
  type NostrEvent,
  type Tag,
  tagsNamed,
  tagValues,
  type Template,
} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'
import type {Lookup} from './lookups'
import {positionalTags} from './thread'

export const MAX_CHANNEL_NAME = 60
export const MAX_CHANNEL_ABOUT = 1000

export type ChannelDetails = {name: string; about: string; picture?: string}
export type Channel = ChannelDetails & {id: string; creator: string}

const detailsSchema = z.object({
  name: z.string().trim().min(1),
  about: z.string().trim().catch(''),
  picture: z.string().catch(''),
})

function readDetails(event: NostrEvent): ChannelDetails | undefined {
  const {data} = detailsSchema.safeParse(parseJson(event.content))
  return (
    data && {
      name: truncate(data.name.replace(/\s+/g, ' '), MAX_CHANNEL_NAME),
      about: data.about,
      picture: webUrl(data.picture),
    }
  )
}

/** The channel that a message or an update belongs to. Old clients marked no tag as the root. */
export function channelOf(event: NostrEvent): string | undefined {
  if (event.kind !== Kind.ChannelMessage && event.kind !== Kind.ChannelUpdate)
    return undefined
  const tags = tagsNamed(event, 'e').filter(([, id]) => isHex32(id))
  const root =
    tags.find(tag => tag[3] === 'root') ??
    tags.find(tag => tag[3] !== 'reply' && tag[3] !== 'mention')
  return root?.[1]
}

export const isMessageIn = (event: NostrEvent, channel: string): boolean =>
  event.kind === Kind.ChannelMessage &&
  channelOf(event) === channel &&
  event.content.trim() !== ''

/** A channel as its creator last described it. `responses` may hold anything that tags it. */
export function readChannel(
  creation: NostrEvent,
  responses: readonly NostrEvent[] = [],
): Channel | undefined {
  if (creation.kind !== Kind.Channel) return undefined
  const {id, pubkey: creator} = creation
  const updates = responses.filter(
    event =>
      event.kind === Kind.ChannelUpdate &&
      event.pubkey === creator &&
      channelOf(event) === id,
  )
  const details = [...updates.sort(newestFirst), creation]
    .map(readDetails)
    .find(Boolean)
  return details && {...details, id, creator}
}

/** Favourites first, and within each part the channel where something last happened. */
export function orderChannels(
  creations: readonly NostrEvent[],
  messages: readonly NostrEvent[],
  favourites: readonly string[],
): string[] {
  const ids = [...creations.filter(event => readChannel(event)), ...messages]
    .sort(newestFirst)
    .flatMap(event =>
      event.kind === Kind.Channel ? event.id : (channelOf(event) ?? []),
    )
  const pinned = new Set(favourites)
  return unique([...ids.filter(id => pinned.has(id)), ...favourites, ...ids])
}

/** Whether a message was hidden, or its writer muted, by one of these requests of the user's own. */
export function readHidden(
  requests: readonly NostrEvent[],
): (message: NostrEvent) => boolean {
  const named = (kind: number, tag: string) =>
    new Set(requests.flatMap(e => (e.kind === kind ? tagValues(e, tag) : [])))
  const ids = named(Kind.ChannelHide, 'e')
  const people = named(Kind.ChannelMute, 'p')
  return message => ids.has(message.id) || people.has(message.pubkey)
}

export const channelsFilter: Filter = {kinds: [Kind.Channel]}

/** The messages of one channel, or of all. */
export const channelMessagesFilter = (channel?: string): Filter => ({
  kinds: [Kind.ChannelMessage],
  ...(channel && {'#e': [channel]}),
})

export const hideRequestsFilter = (pubkey: string): Filter => ({
  kinds: [Kind.ChannelHide, Kind.ChannelMute],
  authors: [pubkey],
})

export const updatesKey = (creation: NostrEvent): string =>
  `${creation.id} ${creation.pubkey}`

/** Takes `updatesKey`s. Naming the creators keeps strangers' updates from crowding theirs out. */
export const findChannelUpdates: Lookup = keys => [
  {
    kinds: [Kind.ChannelUpdate],
    '#e': keys.map(key => key.slice(0, 64)),
    authors: unique(keys.map(key => key.slice(65))),
  },
]

/** A few for each channel, since the very last may be muted. */
export const findLatestMessages: Lookup = channels =>
  channels.map(channel => ({...channelMessagesFilter(channel), limit: 3}))

export const channelTemplate = (
  {name, about, picture = ''}: ChannelDetails,
  relays: readonly string[],
): Template => ({
  kind: Kind.Channel,
  content: JSON.stringify({name, about, picture, relays}),
  tags: [],
})

export const channelMessageTemplate = (
  channel: string,
  relay: string,
  {content, tags}: {content: string; tags: Tag[]},
): Template => ({
  kind: Kind.ChannelMessage,
  content,
  tags: [['e', channel, relay, 'root'], ...tags],
})

/** The message that a channel's or a live chat's message answers. */
export function answeredBy(message: NostrEvent): string | undefined {
  const channel = channelOf(message)
  const marked = tagsNamed(message, 'e').filter(tag => tag[3] === 'reply')
  return [...positionalTags(message), ...marked]
    .flatMap(([, id]) => (isHex32(id) && id !== channel ? id : []))
    .at(-1)
}
