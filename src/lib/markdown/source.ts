/** Every way of saving the same text gives the same lines: no BOM, CR or trailing spaces of any width. */
export const cleanLines = (body: string): string[] =>
  body
    .replace(/^\ufeff/, '')
    .split(/\r\n?|\n/)
    .map(line => line.trimEnd())

const PIECE_LINES = 200
export const PIECE_LENGTH = 6000

/** Cuts very long text, between lines where it can, into pieces that a list can virtualise. */
export function cutIntoPieces(text: string): string[] {
  const pieces: string[] = []
  let start = 0
  do {
    const lines = text.slice(start, start + PIECE_LENGTH + 1).split('\n')
    const isLast = start + PIECE_LENGTH >= text.length
    if (!isLast && lines.length > 1) lines.pop()
    // Only a line longer than a piece is cut, and never through a surrogate pair.
    const piece = lines
      .slice(0, PIECE_LINES)
      .join('\n')
      .replace(/(.)[\ud800-\udbff]$/, '$1')
    pieces.push(piece)
    start += piece.length
    if (text[start] === '\n') start++
  } while (start < text.length)
  return pieces
}
