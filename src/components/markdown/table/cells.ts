import {getOrCreate} from '#/lib/collections'
import {PIECE_LENGTH} from '#/lib/markdown/source'
import {type CellSize, isNumber} from '#/lib/markdown/tableLayout'
import {cellsOf, type TableSource} from '#/lib/markdown/tableRule'
import {
  EMOJI_WIDTH,
  longestWordWidth,
  textWidth,
} from '#/lib/markdown/textWidth'
import {withoutScheme} from '#/lib/url'

import {
  isPlainText,
  type Part,
  plainText,
  readParts,
  type Run,
  type Scope,
} from '../runs'

export type Cell = CellSize & {parts: Part[]; text: string}

/** The side of a picture in a cell, in ems. */
export const PICTURE_SIDE = 5
/** A name arrives later and must not move the columns, so it gets a fixed room to wrap in. */
const SEGMENT_WIDTHS = {person: 7, event: 4, emoji: EMOJI_WIDTH}

function measureRuns(runs: readonly Run[], isHeader: boolean, size: CellSize) {
  let line = 0
  for (const {segment, code, bold} of runs) {
    const {type, text} = segment
    const face = code ? 'code' : bold || isHeader ? 'bold' : 'regular'
    if (text === '\n') line = 0
    else if (type === 'person' || type === 'event' || type === 'emoji')
      line += SEGMENT_WIDTHS[type]
    else if (type === 'url') line += textWidth(withoutScheme(text), face)
    else {
      line += textWidth(text, face)
      size.word = Math.max(size.word, longestWordWidth(text, face))
    }
    size.line = Math.max(size.line, line)
  }
}

function readCell(source: string, scope: Scope, isHeader: boolean): Cell {
  // A cell cannot be drawn in pieces, and its thousands of links or pictures would be a view each.
  const parts: Part[] =
    source.length > PIECE_LENGTH || isPlainText(source)
      ? [{type: 'text', runs: [{segment: {type: 'text', text: source}}]}]
      : readParts(source, scope, {cards: false})
  const text = plainText(parts)
  const cell = {
    parts,
    text,
    line: 0,
    word: 0,
    isNumber: text.split('\n').every(isNumber),
  }
  for (const part of parts) {
    if (part.type === 'text') measureRuns(part.runs, isHeader, cell)
    else cell.line = Math.max(cell.line, PICTURE_SIDE)
  }
  return cell
}

/** The header and the first `count` rows, parsed and measured. */
export function readRows(
  table: TableSource,
  scope: Scope,
  count = Infinity,
): Cell[][] {
  // Most long tables repeat their values.
  const known = new Map<string, Cell>()
  const read = (source: string, row: number) =>
    row === 0
      ? readCell(source, scope, true)
      : getOrCreate(known, source, () => readCell(source, scope, false))
  return table.lines
    .slice(0, count + 1)
    .map((_, row) => cellsOf(table, row).map(source => read(source, row)))
}

/** False if it has a line break or a picture, or a name whose length is not known yet. */
export const isOneLine = (cell: Cell): boolean =>
  !cell.text.includes('\n') &&
  cell.parts.every(part => part.type === 'text') &&
  !hasName(cell)

export const hasName = ({parts}: Cell): boolean =>
  parts.some(
    part =>
      part.type === 'text' && part.runs.some(({segment}) => 'hints' in segment),
  )
