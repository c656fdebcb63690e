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

/** The profile's JSON object, or an empty one when the content is anything else. */
export function profileFields(
  event: NostrEvent | undefined,
): Record<string, unknown> {
  const json = parseJson(event?.content ?? '')
  return typeof json === 'object' && !Array.isArray(json) ? {...json} : {}
}

export function readProfile(
  pubkey: string,
  event: NostrEvent | undefined,
): Profile {
  const fields = profileFields(event)
  const text = (...names: string[]) =>
    names
      .map(name => fields[name])
      .filter(value => typeof value === 'string')
      .map(value => value.trim())
      .find(Boolean) ?? ''
  const name = text('name', 'username')
  const displayName = text('display_name', 'displayName')
  // Line breaks and direction overrides in a name would disturb the text around it.
  const label = (displayName || name)
    .replace(/[\s\u202a-\u202e\u2066-\u2069]+/g, ' ')
    .trim()
  return {
    pubkey,
    label: truncate(label, 80) || shortPersonCode(pubkey),
    name,
    displayName,
    about: text('about'),
    picture: webUrl(fields.picture),
    banner: webUrl(fields.banner),
    website: webUrl(fields.website),
    nip05: text('nip05'),
    lud16: text('lud16'),
    tags: event?.tags ?? [],
    updatedAt: event?.created_at ?? 0,
  }
}
