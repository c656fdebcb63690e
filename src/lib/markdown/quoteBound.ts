import type {StateBlock} from 'markdown-it'

const MOST_REREADS = 20

/** For each text, the last line that a quote looked at, and how often that went backwards. */
const scans = new WeakMap<StateBlock, {line: number; rereads: number}>()

/**
 * A quote reads ahead over lines without `>`, in case they continue its
 * paragraph. Where they do not, the next quote reads them all again, which
 * takes quadratic time. So after a few rereads such a line ends the quote.
 */
export function boundQuotes(
  state: StateBlock,
  line: number,
  _end: number,
  silent: boolean,
): boolean {
  if (!silent || state.parentType !== 'blockquote') return false
  const last = scans.get(state) ?? {line: -1, rereads: 0}
  const rereads = last.rereads + Number(line <= last.line)
  scans.set(state, {line, rereads})
  return rereads > MOST_REREADS
}
