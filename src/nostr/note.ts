import {fold} from '#/lib/text'

import {parseContent} from './content'
import {type CustomEmoji, customEmojiTagsFor} from './customEmoji'
import {
  isHex32,
  type NostrEvent,
  type Tag,
  tagsNamed,
  type Template,
} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'
import {REPOST_KINDS} from './repost'
import {POST_KINDS, replyTo} from './thread'

export const MAX_NOTE_LENGTH = 10_000

export const globalFeedFilter: Filter = {kinds: [Kind.Note, Kind.Repost]}

export const authorsFeedFilter = (authors: string[]): Filter => ({
  kinds: [...POST_KINDS, ...REPOST_KINDS],
  authors,
})

/** The `p` and `q` tags for the people and posts that a text cites. They may repeat. */
export function citationTags(text: string): Tag[] {
  return parseContent(text).flatMap(segment => {
    if (segment.type === 'person') return [['p', segment.pubkey]]
    if (segment.type !== 'event') return []
    const {reference, hints, author} = segment
    const quote = ['q', reference, hints[0] ?? '']
    if (!author) return [quote]
    // An address names its author already.
    return [isHex32(reference) ? [...quote, author] : quote, ['p', author]]
  })
}

/** Other clients link only `nostr:` URIs (NIP-27), so a pasted code becomes one. */
function withCodesAsUris(text: string): string {
  const segments = parseContent(text)
  const isCode = (i: number) =>
    segments[i]?.type === 'person' || segments[i]?.type === 'event'
  return segments
    .map(({text: run}, i) => {
      if (isCode(i)) return `nostr:${run.toLowerCase().replace('nostr:', '')}`
      // A mention is drawn with its own @.
      return isCode(i + 1) ? run.replace(/[@＠]$/, '') : run
    })
    .join('')
}

export type NoteParts = {
  parent?: NostrEvent
  /** A relay that has the parent. */
  parentRelay?: string
  /** Codes of the quoted events. */
  quotes?: readonly string[]
  images?: {urls: readonly string[]; tags: readonly Tag[]}
  /** Those that the text uses are tagged. */
  emoji?: readonly CustomEmoji[]
}

/** A post or reply: the text, then its images, then its quotes, a line for each. */
export function noteTemplate(
  text: string,
  {parent, parentRelay, quotes = [], images, emoji = []}: NoteParts = {},
): Template {
  const content = [
    withCodesAsUris(text),
    ...(images?.urls ?? []),
    ...quotes.map(code => `nostr:${code}`),
  ]
    .filter(Boolean)
    .join('\n')
  const reply = parent && replyTo(parent, parentRelay)
  const all = [
    ...(reply?.tags ?? []),
    ...citationTags(content),
    ...parseContent(content).flatMap(segment =>
      segment.type === 'hashtag' ? [['t', fold(segment.tag)]] : [],
    ),
    ...customEmojiTagsFor(text, emoji),
    ...(images?.tags ?? []),
  ]
  const seen = new Set<string>()
  const tags = all.filter(([name, value]) => {
    const key = `${name} ${value}`
    return !seen.has(key) && seen.add(key)
  })
  return {kind: reply?.kind ?? Kind.Note, content, tags}
}

/** The author's reason for hiding a post, which may be empty; `undefined` when it is not hidden. */
export function contentWarningOf(event: NostrEvent): string | undefined {
  const [tag] = tagsNamed(event, 'content-warning')
  return tag && (tag[1] ?? '').trim()
}
