import {type Pointer, readCode} from './codes'
import {readCustomEmoji} from './customEmoji'
import {isHex32, parseAddress, type Tag} from './event'

/** A run of a post's text. `text` is always the run as it was written. */
export type Segment = {text: string} & (
  | {type: 'text'}
  | {type: 'url'}
  | {type: 'hashtag'; tag: string}
  | {type: 'emoji'; shortcode: string; url: string}
  | Pointer
)

const START =
  /https?:\/\/(?=[\p{L}\p{N}[])|(?:nostr:)?n(?:pub|ote)1[02-9ac-hj-np-z]{58}|(?:nostr:)?n(?:profile|event|addr)1[02-9ac-hj-np-z]{6,}|#\[\d{1,4}\]|[#＃][\p{L}\p{M}\p{N}_]+(?:・[\p{L}\p{M}\p{N}_]+)*|:[\w-]{1,100}:/giu

const OPENERS = '([（「『【〔〈《［｛'
const CLOSERS = ')]）」』】〕〉》］｝'
/** Also keeps text made of unclosed brackets from being scanned again and again. */
const DEEPEST_BRACKETS = 3
const ENDS_URL = /[\s<>"`、。，．！？…“”\p{Extended_Pictographic}]/u

/** Where a URL ends: at a space, Japanese punctuation or a bracket that it did not pair. */
function endOfUrl(text: string, start: number): number {
  const open: {bracket: number; at: number}[] = []
  let end = start
  let inHost = true
  while (end < text.length) {
    const char = String.fromCodePoint(text.codePointAt(end) ?? 0)
    if (ENDS_URL.test(char)) break
    if ('/?#'.includes(char)) inHost = false
    // In 「https://example.comです」 the kana are prose; a Japanese domain starts in Japanese.
    if (
      inHost &&
      char > '\x7f' &&
      /\.[a-z]{2,}(:\d+)?$/i.test(text.slice(Math.max(start, end - 32), end))
    )
      break
    if (open.length > DEEPEST_BRACKETS) break
    if (OPENERS.includes(char))
      open.push({bracket: OPENERS.indexOf(char), at: end})
    else if (CLOSERS.includes(char)) {
      if (open.at(-1)?.bracket !== CLOSERS.indexOf(char)) break
      open.pop()
    }
    end += char.length
  }
  end = open[0]?.at ?? end
  while (end > start && ".,;:!?'*".includes(text.charAt(end - 1))) end--
  return end
}

/** Old clients wrote `#[2]` for the person or post in the third tag. */
function readIndexed([name, value = '']: Tag = []): Pointer | undefined {
  if (name === 'p' && isHex32(value))
    return {type: 'person', pubkey: value, hints: []}
  const known =
    name === 'e' ? isHex32(value) : name === 'a' && parseAddress(value)
  return known ? {type: 'event', reference: value, hints: []} : undefined
}

type EmojiByCode = Map<string, ReturnType<typeof readCustomEmoji>[number]>
const emojiByTags = new WeakMap<readonly Tag[], EmojiByCode>()

/** Read once, since an article parses every table cell with the same tags. */
function emojiOf(tags: readonly Tag[]): EmojiByCode {
  const emoji =
    emojiByTags.get(tags) ??
    new Map(readCustomEmoji({tags}).map(e => [`:${e.shortcode}:`, e]))
  emojiByTags.set(tags, emoji)
  return emoji
}

/** Splits text into plain runs, links, hashtags, mentions, quotes and custom emoji. */
export function parseContent(
  content: string,
  tags: readonly Tag[] = [],
): Segment[] {
  const emoji = emojiOf(tags)

  function read(text: string, at: number): Segment | undefined {
    const before = content.charAt(at - 1)
    if (text[0] === ':') {
      const found = emoji.get(text)
      return found && {type: 'emoji', text, ...found}
    }
    if (text.startsWith('#[')) {
      const pointer = readIndexed(tags[Number(text.slice(2, -1))])
      return pointer && {...pointer, text}
    }
    if (text[0] === '#' || text[0] === '＃') {
      const tag = text.slice(1)
      if (/[\w&/]/.test(before) || /^\p{M}|^\p{N}*$/u.test(tag))
        return undefined
      return {type: 'hashtag', tag, text}
    }
    if (text.endsWith('//')) {
      const end = endOfUrl(content, at + text.length)
      return end > at + text.length
        ? {type: 'url', text: content.slice(at, end)}
        : undefined
    }
    // In npub1…@example.com or example.com/npub1…, a bare code is part of an address.
    const after = content.slice(at + text.length, at + text.length + 2)
    const isInAddress = /[/=]/.test(before) || /^(@|\.[a-z])/.test(after)
    if (isInAddress && !text.includes(':')) return undefined
    const pointer = readCode(text)
    return pointer && {...pointer, text}
  }

  const segments: Segment[] = []
  let plainFrom = 0
  const endPlain = (at: number) => {
    if (at > plainFrom)
      segments.push({type: 'text', text: content.slice(plainFrom, at)})
  }
  START.lastIndex = 0
  for (let match; (match = START.exec(content));) {
    const segment = read(match[0], match.index)
    if (segment) {
      endPlain(match.index)
      segments.push(segment)
      START.lastIndex = plainFrom = match.index + segment.text.length
    } else if (match[0][0] === ':') {
      START.lastIndex = match.index + 1
    }
  }
  endPlain(content.length)
  return segments
}
