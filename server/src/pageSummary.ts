import {MIMEType} from 'node:util'

import {decodeBuffer} from 'encoding-sniffer'
import {Parser} from 'htmlparser2'

import type {Page} from './outbound.ts'

export type Preview = {title: string; description: string; image: string}

const MOST_URL_LENGTH = 2048
/** The parser's cost for a tag grows with what came before, so it stops at these. */
const MOST_TAGS = 10_000
const MOST_DEPTH = 256
/** Many Japanese pages declare their charset only after long comments and scripts. */
const CHARSET_WITHIN_BYTES = 16_384

export function parseWebUrl(text: unknown, base?: string): URL | undefined {
  const url = typeof text === 'string' && text ? URL.parse(text, base) : null
  const usable =
    url &&
    /^https?:$/.test(url.protocol) &&
    !url.username &&
    !url.password &&
    url.href.length <= MOST_URL_LENGTH
  return usable ? url : undefined
}

/** The first value of each `<meta>` name, with `<title>` and `<base>` under those keys. */
function readMetadata(html: string): Map<string, string> {
  const found = new Map<string, string>()
  const note = (key?: string, value?: string) => {
    if (key && value?.trim() && !found.has(key)) found.set(key, value)
  }
  const open: string[] = []
  let title = ''
  let tags = 0
  const parser = new Parser({
    onopentag(tag, {property, name, content, href}) {
      if (open.push(tag) > MOST_DEPTH || ++tags > MOST_TAGS) parser.pause()
      if (tag === 'meta') note((property ?? name)?.toLowerCase(), content)
      if (tag === 'base') note('<base>', href)
    },
    ontext(text) {
      if (open.at(-1) === 'title' && !open.includes('svg')) title += text
    },
    onclosetag() {
      if (open.pop() === 'title') note('<title>', title)
    },
  })
  parser.write(html)
  return found
}

function tidy(text = '', most: number): string {
  const line = text.replace(/[\t-\r ]+/g, ' ').trim()
  const characters = [...line.slice(0, most * 2 + 1)]
  return (
    characters.slice(0, most).join('') + (characters.length > most ? '…' : '')
  )
}

/** A page's Open Graph data, else its title and description. Nothing without a title. */
export function summarise({url, contentType, body}: Page): Preview | undefined {
  const type = new MIMEType(contentType)
  if (!type.subtype.includes('html')) return undefined
  const metadata = readMetadata(
    decodeBuffer(body, {
      transportLayerEncodingLabel: type.params.get('charset') ?? undefined,
      defaultEncoding: 'utf-8',
      maxBytes: CHARSET_WITHIN_BYTES,
    }),
  )
  const title = tidy(metadata.get('og:title') ?? metadata.get('<title>'), 200)
  const description =
    metadata.get('og:description') ?? metadata.get('description')
  const base = parseWebUrl(metadata.get('<base>'), url)?.href ?? url
  const image = parseWebUrl(metadata.get('og:image'), base)?.href ?? ''
  return title ? {title, description: tidy(description, 300), image} : undefined
}
