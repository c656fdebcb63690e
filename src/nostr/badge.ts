import {getOrCreate, unique} from '#/lib/collections'
import {webUrl} from '#/lib/url'

import {
  isHex32,
  makeAddress,
  type NostrEvent,
  parseAddress,
  referenceOf,
  stampAfter,
  type Tag,
  tagsNamed,
  tagValue,
  tagValues,
  type Template,
} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'

export type BadgeFields = {name: string; description: string; image?: string}

export type Badge = BadgeFields & {
  address: string
  issuer: string
  /** For lists, where the image would be a needless megapixel. */
  thumbnail?: string
}

/** `definition` is the badge's address. */
export type Award = {definition: string; recipients: string[]}

/** A badge on a profile: its definition's address and its award's id. */
export type WornBadge = {definition: string; award: string}

const isBadgeAddress = (text = '') =>
  parseAddress(text)?.kind === Kind.BadgeDefinition

/** A list's 48 points, on the densest screens. */
const THUMBNAIL_PIXELS = 144

/** The smallest thumbnail that is large enough. One with no stated size is taken to be. */
const thumbnailOf = (event: NostrEvent): string | undefined =>
  tagsNamed(event, 'thumb')
    .map(([, url, size = '']) => ({
      url: webUrl(url),
      width: parseInt(size, 10) || THUMBNAIL_PIXELS,
    }))
    .filter(({url, width}) => url && width >= THUMBNAIL_PIXELS)
    .sort((a, b) => a.width - b.width)[0]?.url

export function readBadge(event: NostrEvent | undefined): Badge | undefined {
  if (event?.kind !== Kind.BadgeDefinition) return undefined
  const name = tagValue(event, 'name')?.trim() || tagValue(event, 'd')?.trim()
  if (!name) return undefined
  const image =
    webUrl(tagValue(event, 'image')) ?? webUrl(tagValue(event, 'thumb'))
  return {
    address: referenceOf(event),
    issuer: event.pubkey,
    name,
    description: tagValue(event, 'description')?.trim() ?? '',
    image,
    thumbnail: thumbnailOf(event) ?? image,
  }
}

/** An award counts only when it is signed by the badge's issuer and names someone. */
export function readAward(event: NostrEvent | undefined): Award | undefined {
  if (event?.kind !== Kind.BadgeAward) return undefined
  const definition = tagValues(event, 'a').find(isBadgeAddress)
  const recipients = unique(tagValues(event, 'p').filter(isHex32))
  return definition &&
    parseAddress(definition)?.pubkey === event.pubkey &&
    recipients.length > 0
    ? {definition, recipients}
    : undefined
}

export function isAwardTo(
  event: NostrEvent | undefined,
  pubkey: string,
  definition?: string,
): boolean {
  const award = readAward(event)
  return (
    !!award?.recipients.includes(pubkey) &&
    (definition ?? award.definition) === award.definition
  )
}

export type Holder = {pubkey: string; awards: NostrEvent[]}

/** Everyone whom these events award the badge, once each. */
export function holdersOf(
  definition: string,
  events: readonly NostrEvent[],
): Holder[] {
  const byPerson = new Map<string, NostrEvent[]>()
  for (const event of events) {
    const award = readAward(event)
    if (award?.definition !== definition) continue
    for (const pubkey of award.recipients)
      getOrCreate(byPerson, pubkey, () => []).push(event)
  }
  return [...byPerson].map(([pubkey, awards]) => ({pubkey, awards}))
}

/** Where a person's badges are listed: the current address, then the one that older clients use. */
export const wornListAddresses = (pubkey: string): string[] => [
  makeAddress(Kind.ProfileBadges, pubkey),
  makeAddress(Kind.LegacyProfileBadges, pubkey, 'profile_badges'),
]

/** The pairs in a person's list. Each award has still to be checked with `isAwardTo`. */
export function readWornBadges({tags}: {tags: readonly Tag[]}): WornBadge[] {
  const pairs = new Map<string, WornBadge>()
  tags.forEach(([name, definition = ''], i) => {
    const [next, award] = tags[i + 1] ?? []
    const paired = name === 'a' && next === 'e' && isBadgeAddress(definition)
    if (paired && isHex32(award)) pairs.set(award, {definition, award})
  })
  return [...pairs.values()]
}

/** A new definition at `d`, or an edit of `previous` that keeps every tag the form left alone. */
export function badgeTemplate(
  fields: BadgeFields,
  {d, now, previous}: {d: string; now: number; previous?: NostrEvent},
): Template {
  const written = [
    ['d', previous ? (tagValue(previous, 'd') ?? '') : d],
    ['name', fields.name],
    ['description', fields.description],
  ]
  // The size in an `image` tag, and the thumbnails, belong to the old picture.
  const newImage = (fields.image ?? '') !== (readBadge(previous)?.image ?? '')
  if (newImage) written.push(['image', fields.image ?? ''], ['thumb', ''])
  return {
    kind: Kind.BadgeDefinition,
    created_at: stampAfter(previous, now),
    content: previous?.content ?? '',
    tags: [
      ...written.filter(([name, value]) => value || name === 'd'),
      ...(previous?.tags ?? []).filter(
        ([name]) => !written.some(tag => tag[0] === name),
      ),
    ],
  }
}

/** One recipient for each event, because an award can only be revoked whole. */
export const awardTemplate = (
  definition: string,
  recipient: string,
): Template => ({
  kind: Kind.BadgeAward,
  content: '',
  tags: [
    ['a', definition],
    ['p', recipient],
  ],
})

export const badgesFilter = (issuer?: string): Filter => ({
  kinds: [Kind.BadgeDefinition],
  ...(issuer && {authors: [issuer]}),
})

export const awardsOfFilter = ({address, issuer}: Badge): Filter => ({
  kinds: [Kind.BadgeAward],
  authors: [issuer],
  '#a': [address],
})

export const awardsToFilter = (pubkey: string): Filter => ({
  kinds: [Kind.BadgeAward],
  '#p': [pubkey],
})

/** What an issuer has revoked or deleted, for relays that keep serving it. */
export const revocationsFilter = (issuer: string): Filter => ({
  kinds: [Kind.Deletion],
  authors: [issuer],
  '#k': [String(Kind.BadgeAward)],
})
