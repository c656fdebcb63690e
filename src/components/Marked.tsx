const WORD_JOINER = '\u2060'

export type MarkedProps = {
  text: string
  /** The text can be selected, so nothing may be added to it. */
  copyable?: boolean
}

/** Text that starts with # or @, inside a `Text`. Japanese would let a line end right after the mark. */
export const Marked = ({text, copyable}: MarkedProps) =>
  copyable ? text : text.charAt(0) + WORD_JOINER + text.slice(1)
