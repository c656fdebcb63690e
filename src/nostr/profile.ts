import {parseJson, truncate} from '#/lib/text'
import {webUrl} from '#/lib/url'

import {shortPersonCode} from './codes'
import {makeAddress, type NostrEvent, type Tag} from './event'
import {Kind} from './kinds'

export type Profile = {
  pubkey: string
  /** What to call the person. Never empty. */
  label: string
  name: string
  displayName: string
  about: string
  picture?: string
  banner?: string
  website?: string
  nip05: string
  lud16: string
  /** For the custom emoji in the name and bio. */
  tags: Tag[]
  /** 0 when no profile is known. */
  updatedAt: number
}

export const profileAddress = (pubkey: string): string =>
  makeAddress(Kind.Profile, pubkey)

export const PROFILE_FIELDS = [
  'name',
  'displayName',
  'about',
  'picture',
  'banner',
  'website',
  'nip05',
  'lud16',
] as const

export type ProfileField = (typeof PROFILE_FIELDS)[number]

type Version = Pick<NostrEvent, 'content' | 'tags'> & {created_at?: number}

/** A field's key in the JSON, then the one that older clients wrote. */
const keysOf = (field: ProfileField): [string, ...string[]] =>
  field === 'name'
    ? ['name', 'username']
    : field === 'displayName'
      ? ['display_name', 'displayName']
      : [field]

/** The profile's JSON object, or an empty one when the content is anything else. */
export function profileFields(
  event: {content: string} | undefined,
): Record<string, unknown> {
  const json = parseJson(event?.content ?? '')
  return typeof json === 'object' && !Array.isArray(json) ? {...json} : {}
}

/** The eight fields as their owner wrote them. */
export function profileTexts(
  version: Version | undefined,
): Record<ProfileField, string> {
  const fields = profileFields(version)
  const text = (field: ProfileField) =>
    keysOf(field)
      .map(key => fields[key])
      .filter(value => typeof value === 'string')
      .map(value => value.trim())
      .find(Boolean) ?? ''
  return Object.fromEntries(
    PROFILE_FIELDS.map(field => [field, text(field)]),
  ) as Record<ProfileField, string>
}

/** Sets or clears some fields, and keeps the rest, known or not. */
export function editProfile(
  content: string,
  changes: readonly {field: ProfileField; value: string}[],
): string {
  const fields = profileFields({content})
  const before = JSON.stringify(fields)
  for (const {field, value} of changes) {
    const [key, ...older] = keysOf(field)
    for (const name of [key, ...older.filter(name => name in fields)])
      fields[name] = value || undefined
  }
  // NIP-24 wants `name` always, since some clients show nothing else.
  const renamed = changes.some(({field}) => /^(name|displayName)$/.test(field))
  const texts = profileTexts({content: JSON.stringify(fields), tags: []})
  if (renamed && !texts.name) fields.name = texts.displayName || undefined
  const after = JSON.stringify(fields)
  return after === before ? content : after
}

export function readProfile(
  pubkey: string,
  event: Version | undefined,
): Profile {
  const fields = profileTexts(event)
  const {name, displayName} = fields
  // Line breaks and direction overrides in a name would disturb the text around it.
  const label = (displayName || name)
    .replace(/[\s\u202a-\u202e\u2066-\u2069]+/g, ' ')
    .trim()
  return {
    ...fields,
    pubkey,
    label: truncate(label, 80) || shortPersonCode(pubkey),
    picture: webUrl(fields.picture),
    banner: webUrl(fields.banner),
    website: webUrl(fields.website),
    tags: event?.tags ?? [],
    updatedAt: event?.created_at ?? 0,
  }
}
