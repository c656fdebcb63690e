import type {MarkedProps} from './Marked'
import {Span} from './Text'

const UNBROKEN: object = {whiteSpace: 'nowrap'}

/** Any text can be selected here, so a style holds the mark and no character is added. */
export function Marked({text}: MarkedProps) {
  // No line breaks inside a Latin word.
  if (/^[#@]\w/.test(text)) return text
  const [mark = '', first = ''] = text
  return (
    <>
      <Span style={UNBROKEN}>{mark + first}</Span>
      {text.slice((mark + first).length)}
    </>
  )
}
