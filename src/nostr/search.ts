import {fold} from '#/lib/text'

import type {NostrEvent} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'
import {readProfile} from './profile'

export const MAX_QUERY_LENGTH = 200

/** Search results come in order of relevance, so there is one page and no cursor. */
const RESULTS = 100

export const searchFilter = (
  what: 'posts' | 'users',
  words: readonly string[],
): Filter => ({
  kinds: [what === 'posts' ? Kind.Note : Kind.Profile],
  search: words.join(' '),
  limit: RESULTS,
})

/** The words of a query in their usual width, without the `@` of a username. */
export const searchWords = (typed: string): string[] =>
  typed
    .normalize('NFKC')
    .split(/\s+/)
    .map(word => word.replace(/^@/, ''))
    .filter(Boolean)

function searchedText(event: NostrEvent): string {
  if (event.kind !== Kind.Profile) return event.content
  const {name, displayName, about, nip05} = readProfile(event.pubkey, event)
  return [name, displayName, about, nip05].join('\n')
}

/** NIP-50's `key:value` words steer the relay, and are not looked for in the text. */
const EXTENSION = /^(include|domain|language|sentiment|nsfw):\S/

/** Some relays ignore the `search` field, so every result is checked again. */
export function matchesSearch(
  event: NostrEvent,
  words: readonly string[],
): boolean {
  const text = fold(searchedText(event))
  return words.every(word => EXTENSION.test(word) || text.includes(fold(word)))
}

/** Clients lowercase the tag, but not all of them fold its width. */
export const hashtagFilter = (tag: string): Filter => ({
  kinds: [Kind.Note],
  '#t': [...new Set([fold(tag), tag.toLowerCase(), tag])],
})
