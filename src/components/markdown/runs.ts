import {
  decodeLink,
  type Env,
  parseInline,
  type SyntaxNode,
} from '#/lib/markdown/syntax'
import {looksLikeImage, webUrl} from '#/lib/url'
import type {EventPointer} from '#/nostr/codes'
import {parseContent, type Segment} from '#/nostr/content'
import type {Tag} from '#/nostr/event'

export type Look = {
  bold?: boolean
  italic?: boolean
  struck?: boolean
  code?: boolean
  /** Only what may open: http(s), mailto, nostr, or `#heading`. */
  href?: string
}

export type Run = Look & {segment: Segment}

export type PicturePart = {
  type: 'picture'
  url: string
  alt: string
  href?: string
}

/** Inline content, cut where something needs a line of its own. */
export type Part =
  | {type: 'text'; runs: Run[]}
  | PicturePart
  | {type: 'card'; pointer: EventPointer & {text: string}}

/** What inline text refers to: the article's link definitions and its emoji. */
export type Scope = {env: Env; tags: readonly Tag[]}

const LOOKS: Partial<Record<string, Look>> = {
  strong: {bold: true},
  em: {italic: true},
  s: {struck: true},
}
const OPENABLE = /^(https?:\/\/|mailto:|nostr:|#)/i
const MARKUP = /[\\`*_~[<&\n]/
const SEGMENT_START = /[:#＃]|n(pub|ote|profile|event|addr)1/i
const WWW = /(^|[^\w.@/-])(www\.[\w-]+\.[\w\-./?=&%#~+]*[\w/])/

const plain = (text: string): Segment => ({type: 'text', text})

const textOf = (nodes: readonly SyntaxNode[]): string =>
  nodes
    .map(node => (node.children.length ? textOf(node.children) : node.content))
    .join('')

/** Takes the line breaks off both ends, which would leave gaps beside a picture or card. */
function trimmed(runs: Run[]): Run[] {
  const hasContent = ({segment, code}: Run) =>
    code || /[^ \n]/.test(segment.text)
  const first = runs.findIndex(hasContent)
  return first < 0 ? [] : runs.slice(first, runs.findLastIndex(hasContent) + 1)
}

/** True for text that `readParts` would give back as a single run with no look. */
export const isPlainText = (source: string): boolean =>
  source.trim() !== '' &&
  !MARKUP.test(source) &&
  !SEGMENT_START.test(source) &&
  !source.includes('www.')

/** Reads inline Markdown. In a table cell a cited post is a link, elsewhere a card. */
export function readParts(
  source: string,
  {env, tags}: Scope,
  {cards}: {cards: boolean},
): Part[] {
  const parts: Part[] = []
  let runs: Run[] = []
  /** Text is gathered first, since an entity or an escape may lie inside a URL. */
  let pending = ''

  function endText(next?: Part) {
    runs = trimmed(runs)
    if (runs.length > 0) parts.push({type: 'text', runs})
    if (next) parts.push(next)
    runs = []
  }

  function addText(text: string, look: Look) {
    // Splitting leaves the character before a `www.` address, then the address.
    const pieces = look.href ? [text] : text.split(WWW)
    pieces.forEach((piece, i) => {
      const link = i % 3 === 2 && {href: `http://${piece}`}
      if (piece) runs.push({...look, ...link, segment: plain(piece)})
    })
  }

  function addPending(look: Look) {
    const segments = SEGMENT_START.test(pending)
      ? parseContent(pending, tags)
      : [plain(pending)]
    pending = ''
    for (const segment of segments) {
      const {type, text} = segment
      if (type === 'text' || (look.href && type !== 'emoji'))
        addText(text, look)
      else if (cards && segment.type === 'event')
        endText({type: 'card', pointer: segment})
      else if (cards && type === 'url' && looksLikeImage(text))
        endText({type: 'picture', url: text, alt: ''})
      else runs.push({...look, segment})
    }
  }

  function addNode(node: SyntaxNode, look: Look) {
    const {type, content, attributes, children} = node
    if (type === 'image') {
      const url = webUrl(attributes.src)
      const alt = textOf(children)
      if (url) endText({type: 'picture', url, alt, href: look.href})
      else addText(alt, look)
    } else if (type === 'link') {
      const href = String(attributes.href)
      // `<nostr:npub1…>` reads like the bare code.
      const isBare = /^nostr:/i.test(href) && textOf(children) === href
      addAll(children, OPENABLE.test(href) && !isBare ? {...look, href} : look)
    } else if (type === 'code_inline') {
      runs.push({...look, code: true, segment: plain(content)})
    } else if (type === 'softbreak' || type === 'hardbreak') {
      runs.push({segment: plain('\n')})
    } else if (type === 'text_special') addText(content, look)
    else addAll(children, {...look, ...LOOKS[type]})
  }

  function addAll(nodes: readonly SyntaxNode[], look: Look) {
    for (const node of nodes) {
      // An escaped `#` starts no hashtag.
      const isText =
        node.type === 'text' ||
        (node.type === 'text_special' && node.content !== '#')
      if (isText) pending += node.content
      else {
        addPending(look)
        addNode(node, look)
      }
    }
    addPending(look)
  }

  if (MARKUP.test(source)) addAll(parseInline(source, env), {})
  else {
    pending = source
    addPending({})
  }
  endText()
  return parts
}

/** The content without its formatting, as for a spreadsheet. */
export const plainText = (parts: readonly Part[]): string =>
  parts
    .map(part => {
      if (part.type === 'picture') return part.alt || part.url
      if (part.type === 'card') return part.pointer.text
      return part.runs.map(run => run.segment.text).join('')
    })
    .join(' ')

const slugOf = (text: string) =>
  text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}\s_-]/gu, '')
    .replace(/\s/g, '-')

/** Which of these headings a `#link` means, by GitHub's rule: a repeated one is `-1`, `-2`. */
export function findHeading(headings: readonly string[], href: string): number {
  const wanted = slugOf(decodeLink(href))
  const seen = new Map<string, number>()
  return headings.findIndex(heading => {
    const slug = slugOf(heading)
    const earlier = seen.get(slug) ?? 0
    seen.set(slug, earlier + 1)
    return (earlier ? `${slug}-${earlier}` : slug) === wanted
  })
}
