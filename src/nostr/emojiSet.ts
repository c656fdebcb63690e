import {unique} from '#/lib/collections'

import {type CustomEmoji, customEmojiTag, readCustomEmoji} from './customEmoji'
import {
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

export type EmojiSetFields = {name: string; emoji: CustomEmoji[]}

export type EmojiSet = EmojiSetFields & {address: string; author: string}

/** A set with no usable emoji is no set. */
export function readEmojiSet(
  event: NostrEvent | undefined,
): EmojiSet | undefined {
  if (event?.kind !== Kind.EmojiSet) return undefined
  const emoji = readCustomEmoji(event)
  if (emoji.length === 0) return undefined
  const name = ['title', 'name', 'd']
    .map(tag => tagValue(event, tag)?.trim())
    .find(Boolean)
  return {
    address: referenceOf(event),
    author: event.pubkey,
    name: name ?? `:${emoji[0]?.shortcode}:`,
    emoji,
  }
}

export const emojiListAddress = (pubkey: string): string =>
  makeAddress(Kind.EmojiList, pubkey)

/** A person's single emoji, and the addresses of the sets they use. */
export function readEmojiList(list: {tags: readonly Tag[]}): {
  emoji: CustomEmoji[]
  sets: string[]
} {
  return {
    emoji: readCustomEmoji(list),
    sets: unique(tagValues(list, 'a')).filter(
      address => parseAddress(address)?.kind === Kind.EmojiSet,
    ),
  }
}

/** A new set at `d`, or an edit of `previous` that keeps whatever the form could not show. */
export function emojiSetTemplate(
  {name, emoji}: EmojiSetFields,
  {d, now, previous}: {d: string; now: number; previous?: NostrEvent},
): Template {
  const before = previous ?? {tags: [['d', d]]}
  const shown = new Set(readCustomEmoji(before).map(e => e.shortcode))
  const oldTags = new Map(
    tagsNamed(before, 'emoji').map(tag => [`${tag[1]} ${tag[2]}`, tag]),
  )
  return {
    kind: Kind.EmojiSet,
    created_at: stampAfter(previous, now),
    content: previous?.content ?? '',
    tags: [
      ['d', tagValue(before, 'd') ?? ''],
      ['title', name],
      ...emoji.map(
        one =>
          oldTags.get(`${one.shortcode} ${one.url}`) ?? customEmojiTag(one),
      ),
      ...before.tags.filter(([tag, code = '']) =>
        tag === 'emoji' ? !shown.has(code) : tag !== 'd' && tag !== 'title',
      ),
    ],
  }
}

export const emojiSetsFilter = (author?: string): Filter => ({
  kinds: [Kind.EmojiSet],
  ...(author && {authors: [author]}),
})

/** The lists of those among `people` who use the set. */
export const setUsersFilter = (address: string, people: string[]): Filter => ({
  kinds: [Kind.EmojiList],
  authors: people,
  '#a': [address],
})
