import MarkdownIt, {
  type Env,
  type StateBlock,
  type StateInline,
  type Token,
} from 'markdown-it'
import cjkFriendly from 'markdown-it-cjk-friendly'
import tokensToAST, {
  type SyntaxNode,
} from 'react-native-markdown-display/src/lib/util/tokensToAST'

import {boundQuotes} from './quoteBound'
import {cleanLines} from './source'
import {lineAt, tableRule} from './tableRule'

export type {Env, SyntaxNode}

/** Each text's last search for `-->`, so that many unclosed comments cost one search. */
const searches = new WeakMap<object, {from: number; found: number}>()

function endOfComment(state: {src: string}, start: number): number | undefined {
  if (!state.src.startsWith('<!--', start)) return undefined
  const from = start + 2
  let last = searches.get(state)
  if (!last || from < last.from || (last.found >= 0 && from > last.found)) {
    last = {from, found: state.src.indexOf('-->', from)}
    searches.set(state, last)
  }
  return last.found < 0 ? undefined : last.found + 3
}

function pushParagraph(state: StateBlock, text: string): void {
  state.push('paragraph_open', 'p', 1)
  state.push('inline', '', 0).content = text
  state.push('paragraph_close', 'p', -1)
}

/** A comment that begins a line hides whole blocks, tables included. */
function blockComment(
  state: StateBlock,
  start: number,
  end: number,
  silent: boolean,
): boolean {
  const lineEnd = (line: number) => state.eMarks[line] ?? 0
  const close = endOfComment(
    state,
    lineEnd(start) - lineAt(state, start).length,
  )
  if (close === undefined || close > lineEnd(end - 1)) return false
  if (close < lineEnd(start)) return false
  if (silent) return true
  let last = start
  while (lineEnd(last) < close) last++
  const rest = state.src.slice(close, lineEnd(last)).trim()
  if (rest) pushParagraph(state, rest)
  state.line = last + 1
  return true
}

/** A list takes two levels and a quote one. At 100, markdown-it drops the rest of the text. */
const DEEPEST_BLOCK = 64

/** Shows a line that is nested too deeply as it was typed. */
function deepLine(state: StateBlock, line: number): boolean {
  if (state.level < DEEPEST_BLOCK) return false
  pushParagraph(state, lineAt(state, line))
  state.line = line + 1
  return true
}

/** A Japanese footnote has no spaces, so it would pass for a link's definition and vanish. */
function footnote(state: StateBlock, line: number): boolean {
  const text = lineAt(state, line)
  if (!/^\[\^[^\]]+\]:/.test(text)) return false
  pushParagraph(state, text)
  state.line = line + 1
  return true
}

const BREAK = /<br\s{0,8}\/?>\n?/iy

/** All that is read of HTML: a comment is hidden and `<br>` breaks the line. */
function inlineHtml(state: StateInline, silent: boolean): boolean {
  if (state.src[state.pos] !== '<') return false
  BREAK.lastIndex = state.pos
  const isBreak = BREAK.test(state.src)
  const end = isBreak ? BREAK.lastIndex : endOfComment(state, state.pos)
  if (end === undefined || end > state.posMax) return false
  if (isBreak && !silent) state.push('hardbreak', 'br', 0)
  state.pos = end
  return true
}

const URL_BODY = /:\/\/[\w\-./?=%#+:@,;]*[a-z\d/]/iy

/** Keeps the underscores of a bare URL from being read as emphasis. */
function bareUrl(state: StateInline, silent: boolean): boolean {
  URL_BODY.lastIndex = state.pos
  const body = URL_BODY.exec(state.src)?.[0]
  if (!body || state.pos + body.length > state.posMax) return false
  if (!silent) state.pending += body
  state.pos += body.length
  return true
}

const markdown = new MarkdownIt({html: false}).use(cjkFriendly)
// Inline text is parsed as it comes on screen, not with the blocks.
markdown.core.ruler.enableOnly(['normalize', 'block'])
markdown.block.ruler.disable('table')
markdown.block.ruler.before('lheading', 'comment', blockComment, {
  alt: ['paragraph', 'reference', 'blockquote'],
})
markdown.block.ruler.before('lheading', 'lazy_table', tableRule, {
  alt: ['paragraph', 'reference'],
})
markdown.block.ruler.before('reference', 'footnote', footnote)
markdown.block.ruler.before('blockquote', 'deep_line', deepLine)
markdown.block.ruler.before('blockquote', 'bound_quotes', boundQuotes, {
  alt: ['blockquote'],
})
markdown.inline.ruler.before('autolink', 'html', inlineHtml)
markdown.inline.ruler.after('text', 'bare_url', bareUrl)

/** `env` receives the link definitions that `parseInline` needs. */
export const tokenizeBlocks = (body: string, env: Env = {}): Token[] =>
  markdown.parse(cleanLines(body).join('\n'), env)

export const parseBlocks = (body: string, env: Env): SyntaxNode[] =>
  tokensToAST(tokenizeBlocks(body, env))

/** Deeper emphasis adds nothing to the look, and could overflow the stack. */
const DEEPEST_LOOK = 32

export function parseInline(source: string, env: Env): SyntaxNode[] {
  const tokens: Token[] = []
  markdown.inline.parse(source, markdown, env, tokens)
  return tokensToAST(
    tokens.filter(({nesting, level}) => !nesting || level < DEEPEST_LOOK),
  )
}

/** A link's address as it was typed, without the parser's percent-encoding. */
export const decodeLink = (href: string): string =>
  markdown.normalizeLinkText(href)
