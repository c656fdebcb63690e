import {eastAsianWidthType} from 'get-east-asian-width'

export type Face = 'regular' | 'bold' | 'code'

/** Noto Sans JP's advance widths from U+0020 to U+007E, in hundredths of an em, rounded up. */
// prettier-ignore
const ADVANCES = {
  regular: [
    23, 33, 48, 56, 56, 93, 68, 28, 34, 34, 47, 56, 28, 35, 28, 40, 56, 56, 56,
    56, 56, 56, 56, 56, 56, 56, 28, 28, 56, 56, 56, 48, 95, 61, 66, 64, 69, 59,
    56, 69, 73, 30, 54, 65, 55, 82, 73, 75, 64, 75, 64, 60, 60, 73, 58, 88, 58,
    54, 61, 34, 40, 34, 56, 56, 61, 57, 62, 51, 62, 56, 33, 57, 61, 28, 28, 56,
    29, 93, 61, 61, 62, 62, 39, 47, 38, 61, 53, 81, 50, 53, 48, 34, 27, 34, 56,
  ],
  bold: [
    23, 37, 58, 59, 59, 97, 74, 33, 38, 38, 51, 59, 33, 37, 33, 39, 59, 59, 59,
    59, 59, 59, 59, 59, 59, 59, 33, 33, 59, 59, 59, 52, 101, 65, 69, 66, 72, 62,
    59, 72, 76, 33, 57, 69, 58, 86, 75, 77, 67, 77, 69, 63, 63, 75, 62, 92, 63,
    58, 62, 38, 39, 38, 59, 57, 63, 60, 65, 53, 65, 59, 38, 60, 64, 31, 31, 61,
    32, 97, 65, 63, 65, 65, 44, 50, 43, 64, 58, 87, 57, 58, 52, 38, 30, 38, 59,
  ],
}

/** Menlo, Droid Sans Mono and DejaVu Sans Mono all have this advance. */
const MONOSPACE = 0.61
/** The system draws emoji, wider than a kanji. */
export const EMOJI_WIDTH = 1.4
const JOINER = 0x200d

function widthBeyondAscii(code: number): number {
  const isKanaOrKanji =
    (code >= 0x30a0 && code <= 0x30ff) ||
    (code >= 0x3041 && code <= 0x3096) ||
    (code >= 0x4e00 && code <= 0x9fff)
  if (isKanaOrKanji) return 1
  const char = String.fromCodePoint(code)
  if (/[\p{Mn}\p{Me}\p{Cf}\p{Emoji_Modifier}]/u.test(char))
    return code === 0x20e3 ? EMOJI_WIDTH - 0.5 : 0
  if (/\p{Extended_Pictographic}/u.test(char)) return EMOJI_WIDTH
  const type = eastAsianWidthType(code)
  if (type === 'halfwidth') return 0.55
  // A Japanese font draws the ambiguous ones, such as △, × and ○, a full em wide.
  return type === 'neutral' || type === 'narrow' ? 0.85 : 1
}

/** The width of one line of text, in ems. It errs on the wide side. */
export function textWidth(text: string, face: Face = 'regular'): number {
  let width = 0
  let joined = false
  for (let i = 0; i < text.length; i++) {
    const code = text.codePointAt(i) ?? 0
    if (code > 0xffff) i++
    if (code < 0x7f)
      width +=
        face === 'code' ? MONOSPACE : (ADVANCES[face][code - 32] ?? 100) / 100
    else if (!joined) width += widthBeyondAscii(code)
    joined = code === JOINER
  }
  return width
}

/** The width of the longest run of Latin letters and digits, which a line should not break. */
export const longestWordWidth = (text: string, face: Face): number =>
  (text.match(/[!-,.-~]{8,}/g) ?? []).reduce(
    (widest, word) => Math.max(widest, textWidth(word, face)),
    0,
  )
