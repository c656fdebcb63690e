import {isAddressableKind, isReplaceableKind} from 'nostr-tools/kinds'

export type Tag = string[]

export type NostrEvent = {
  id: string
  pubkey: string
  created_at: number
  kind: number
  tags: Tag[]
  content: string
  sig: string
}

/** An event before signing. It is dated now unless it says otherwise. */
export type Template = Pick<NostrEvent, 'kind' | 'tags' | 'content'> & {
  created_at?: number
}

/** An event id, or the address (`kind:pubkey:d`) of a replaceable event. */
export type Reference = string

const HEX_32 = /^[0-9a-f]{64}$/
const HEX_64 = /^[0-9a-f]{128}$/
/** The last second of the year 9999; later ones cannot be shown as dates. */
const LAST_SECOND = 253402300799

export const isHex32 = (value: unknown): value is string =>
  typeof value === 'string' && HEX_32.test(value)

const isUpTo = (value: unknown, most: number): value is number =>
  Number.isInteger(value) && (value as number) >= 0 && (value as number) <= most

const isTag = (tag: unknown): tag is Tag =>
  Array.isArray(tag) && tag.every(item => typeof item === 'string')

/** Copies the seven wire fields out of an untrusted value, if it has them all. */
export function readEvent(value: unknown): NostrEvent | undefined {
  if (typeof value !== 'object' || value === null) return undefined
  const {id, pubkey, created_at, kind, tags, content, sig} = value as Record<
    string,
    unknown
  >
  return isHex32(id) &&
    isHex32(pubkey) &&
    isUpTo(created_at, LAST_SECOND) &&
    isUpTo(kind, 65535) &&
    typeof content === 'string' &&
    typeof sig === 'string' &&
    HEX_64.test(sig) &&
    Array.isArray(tags) &&
    tags.every(isTag)
    ? {id, pubkey, created_at, kind, tags, content, sig}
    : undefined
}

export function isSameEvent(a: NostrEvent, b: NostrEvent): boolean {
  return (
    a.id === b.id &&
    a.sig === b.sig &&
    a.pubkey === b.pubkey &&
    a.created_at === b.created_at &&
    a.kind === b.kind &&
    a.content === b.content &&
    JSON.stringify(a.tags) === JSON.stringify(b.tags)
  )
}

/** Reads each event once, however often the lists that hold it are counted again. */
export function oncePerEvent<T>(
  read: (event: NostrEvent) => T,
): (event: NostrEvent) => T {
  const results = new WeakMap<NostrEvent, T>()
  return event => {
    if (!results.has(event)) results.set(event, read(event))
    return results.get(event) as T
  }
}

type Tagged = {tags: readonly Tag[]}

export const tagsNamed = (event: Tagged, name: string): Tag[] =>
  event.tags.filter(tag => tag[0] === name)

export const tagValue = (event: Tagged, name: string): string | undefined =>
  event.tags.find(tag => tag[0] === name)?.[1]

export const tagValues = (event: Tagged, name: string): string[] =>
  event.tags.flatMap(([key, value]) => (key === name && value ? [value] : []))

export const makeAddress = (kind: number, pubkey: string, d = ''): string =>
  `${kind}:${pubkey}:${d}`

export type Address = {kind: number; pubkey: string; d: string}

export function parseAddress(text: string): Address | undefined {
  const [, kind, pubkey, d = ''] =
    /^(\d{1,5}):([0-9a-f]{64}):([^]*)$/.exec(text) ?? []
  return pubkey ? {kind: Number(kind), pubkey, d} : undefined
}

export function addressOf(event: NostrEvent): string | undefined {
  const {kind, pubkey} = event
  if (isReplaceableKind(kind)) return makeAddress(kind, pubkey)
  if (!isAddressableKind(kind)) return undefined
  return makeAddress(kind, pubkey, tagValue(event, 'd'))
}

/** The name that stays the same when an event is edited. */
export const referenceOf = (event: NostrEvent): Reference =>
  addressOf(event) ?? event.id

/** The events and addresses that an event's tags point at. */
export const targetsOf = (event: NostrEvent): Reference[] =>
  event.tags.flatMap(([name, value]) =>
    value && (name === 'e' || name === 'E' || name === 'a' || name === 'A')
      ? [value]
      : [],
  )

type Dated = Pick<NostrEvent, 'id' | 'created_at'>

/** Sorts newest first; within a second the lowest id wins, as for replaceables. */
export const newestFirst = (a: Dated, b: Dated): number =>
  b.created_at - a.created_at || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0)

export const isNewer = (a: Dated, than: Dated | undefined): boolean =>
  !than || newestFirst(a, than) < 0

/** The date for an edit, which must beat the version before it whatever the clock says. */
export const stampAfter = (previous: Dated | undefined, now: number): number =>
  Math.max(now, (previous?.created_at ?? 0) + 1)

export function expiryOf(event: Tagged): number | undefined {
  const value = tagValue(event, 'expiration')
  return value && /^\d+$/.test(value) ? Number(value) : undefined
}

/** Relays accept events this far ahead of their clock; anything later is hidden. */
export const CLOCK_TOLERANCE = 15 * 60

export const isCurrent = (event: NostrEvent, now: number): boolean =>
  event.created_at <= now + CLOCK_TOLERANCE &&
  (expiryOf(event) ?? Infinity) > now

/**
 * Drops what relays serialise in more than one way, and then reject for a wrong id: lone surrogates,
 * U+007F, and the controls that NIP-01 leaves verbatim but JSON escapes. A vertical tab is a line break.
 */
export function cleanTemplate(template: Template): Template {
  const clean = (text: string) =>
    text.replace(
      /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff\0-\x07\v\x0e-\x1f\x7f]/g,
      found => (found.length === 2 ? found : found === '\v' ? '\n' : ''),
    )
  return {
    ...template,
    content: clean(template.content),
    tags: template.tags.map(tag => tag.map(clean)),
  }
}
