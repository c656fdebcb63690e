import {characterCount, truncate} from '#/lib/text'
import type {EventPointer} from '#/nostr/codes'
import {parseContent, type Segment} from '#/nostr/content'
import type {NostrEvent} from '#/nostr/event'
import {type Picture, readPictures} from '#/nostr/media'

export type Block = Segment[] | EventPointer

export type Layout = {
  /** Runs of text and the quotes between them, as they were written. */
  blocks: Block[]
  pictures: Picture[]
  /** The quotes after the last text, which go below the pictures. */
  closingQuotes: EventPointer[]
  /** The first link that is no picture. */
  link?: string
  folded: boolean
}

const MOST_PICTURES = 4
/** Further references stay links, so that one post cannot ask for thousands of cards. */
const MOST_QUOTES = 20
/** About what a phone's line holds. Folding by count gives the same result on every platform. */
const LINE = 22
const LINES_IN_QUOTE = 5

const isBlank = (segment: Segment) => segment.text.trim() === ''

/** Drops the blank space that is left where links were taken out. */
function trimEnds(segments: Segment[]): Segment[] {
  const kept = segments.slice(
    segments.findIndex(s => !isBlank(s)),
    segments.findLastIndex(s => !isBlank(s)) + 1,
  )
  return kept.map((segment, i) => {
    const text = i === 0 ? segment.text.trimStart() : segment.text
    return {...segment, text: i === kept.length - 1 ? text.trimEnd() : text}
  })
}

/** The segments that fit about this many lines; the same array if all do. */
function clip(segments: Segment[], lines: number, cards: boolean): Segment[] {
  let room = lines * LINE
  for (const [i, segment] of segments.entries()) {
    if (room <= 0 && !isBlank(segment)) return segments.slice(0, i)
    if (segment.type !== 'text') {
      room -=
        segment.type === 'event' && cards
          ? LINES_IN_QUOTE * LINE
          : segment.type === 'emoji'
            ? 1
            : Math.min(segment.text.length, LINE)
      continue
    }
    let from = 0
    for (const line of segment.text.split('\n')) {
      if (from > 0) room = Math.floor((room - 1) / LINE) * LINE
      const length = characterCount(line)
      if (length > Math.max(room, 0)) {
        const head = segment.text.slice(0, from)
        const text = room > 0 ? head + truncate(line, room) : head
        return [...segments.slice(0, i), {type: 'text', text}]
      }
      room -= length
      from += line.length + 1
    }
  }
  return segments
}

/** Arranges a post. Without `cards`, its quotes stay links in the text. */
export function layOut(
  event: Pick<NostrEvent, 'content' | 'tags'>,
  {lines = Infinity, cards = true} = {},
): Layout {
  const all = parseContent(event.content, event.tags)
  const everyPicture = readPictures(all, event.tags)
  const isAmong = (list: Picture[], {text}: Segment) =>
    list.some(picture => picture.url === text)
  const pictures = everyPicture.slice(0, MOST_PICTURES)
  const whole = trimEnds(all.filter(segment => !isAmong(pictures, segment)))
  const segments = clip(whole, lines, cards)

  const runs: Block[] = []
  let quotes = 0
  for (const segment of segments) {
    const last = runs.at(-1)
    if (segment.type === 'event' && cards && quotes++ < MOST_QUOTES)
      runs.push(segment)
    else if (Array.isArray(last)) last.push(segment)
    else runs.push([segment])
  }
  const blocks = runs
    .map(run => (Array.isArray(run) ? trimEnds(run) : run))
    .filter(block => !Array.isArray(block) || block.length > 0)
  const closing = blocks.splice(blocks.findLastIndex(Array.isArray) + 1)
  const pictureUrls = new Set(everyPicture.map(({url}) => url))
  return {
    blocks,
    pictures,
    closingQuotes: closing.flatMap(b => (Array.isArray(b) ? [] : [b])),
    link: all.find(s => s.type === 'url' && !pictureUrls.has(s.text))?.text,
    folded: segments !== whole,
  }
}
