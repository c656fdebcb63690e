import type {StateBlock} from 'markdown-it'

import {MAX_CELLS, MAX_COLUMNS} from './limits'

export type Alignment = 'left' | 'center' | 'right' | undefined

/** A table as it was written. Its rows are split into cells only when they are needed. */
export type TableSource = {
  alignments: Alignment[]
  /** The header, then the body, without the delimiter row. */
  lines: string[]
  delimiter: string
}

/** A row's cells. `\|` is a pipe within its cell, inside code too. */
export function splitRow(line: string): string[] {
  // markdown-it has replaced every NUL, so one can stand for the escaped pipe.
  const cells = line.trim().replaceAll('\\|', '\0').split('|')
  if (cells[0] === '') cells.shift()
  if (cells.at(-1) === '') cells.pop()
  return cells.map(cell => cell.trim().replaceAll('\0', '|'))
}

/** The columns' alignments, if the line is a delimiter row. */
export function readDelimiter(line: string): Alignment[] | undefined {
  // Dashes alone underline a heading, and a dash and a space begin a list.
  if (!/^[-|:\s]+$/.test(line) || /^-+$|^-[ \t]/.test(line)) return undefined
  const cells = splitRow(line)
  if (cells.length === 0 || !cells.every(cell => /^:?-+:?$/.test(cell)))
    return undefined
  return cells.map(cell => {
    if (cell.endsWith(':')) return cell.startsWith(':') ? 'center' : 'right'
    return cell.startsWith(':') ? 'left' : undefined
  })
}

/** One of the table's rows, padded or cut to its columns. Row 0 is the header. */
export function cellsOf(table: TableSource, row: number): string[] {
  const cells = splitRow(table.lines[row] ?? '')
  return table.alignments.map((_, column) => cells[column] ?? '')
}

export const isTooLarge = ({alignments, lines}: TableSource): boolean =>
  alignments.length > MAX_COLUMNS ||
  alignments.length * lines.length > MAX_CELLS

export const lineAt = (state: StateBlock, line: number): string =>
  state.src.slice(
    (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0),
    state.eMarks[line],
  )

/** False for a line outside the current list item, or indented as code. */
export function isInBlock(state: StateBlock, line: number): boolean {
  const indent = (state.sCount[line] ?? 0) - state.blkIndent
  return indent >= 0 && indent < 4
}

/**
 * GFM's table as a single token. markdown-it's own rule makes three tokens for
 * every cell, and silently ends a table that has too many missing ones.
 */
export function tableRule(
  state: StateBlock,
  start: number,
  end: number,
  silent: boolean,
): boolean {
  if (start + 1 >= end || !isInBlock(state, start + 1)) return false
  const delimiter = lineAt(state, start + 1)
  const alignments = readDelimiter(delimiter)
  if (!alignments) return false
  const header = lineAt(state, start)
  if (!(header + delimiter).includes('|')) return false
  if (splitRow(header).length !== alignments.length) return false
  if (silent) return true

  const {parentType} = state
  state.parentType = 'table'
  const otherBlocks = state.md.block.ruler.getRules('blockquote')
  const lines = [header]
  let line = start + 2
  for (; line < end && isInBlock(state, line); line++) {
    const text = lineAt(state, line)
    if (!text || otherBlocks.some(rule => rule(state, line, end, true))) break
    lines.push(text)
  }
  const table: TableSource = {alignments, lines, delimiter}
  state.push('table', 'table', 0).meta = table
  state.parentType = parentType
  state.line = line
  return true
}
