import {cellsOf, type TableSource} from './tableRule'

const DELIMITERS = {left: ':---', center: ':---:', right: '---:'}

/** The table alone, with every outer pipe and every row complete. */
export function toMarkdown(table: TableSource): string {
  const [header = [], ...body] = table.lines.map((_, row) =>
    cellsOf(table, row).map(cell => cell.replaceAll('|', '\\|')),
  )
  const delimiter = table.alignments.map(to => (to ? DELIMITERS[to] : '---'))
  return [header, delimiter, ...body]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n')
}

/** Japanese spreadsheets read the full-width signs as formulas too. */
const FORMULA = /^\s*[=+\-@＝＋－−＠]/
const SIGNED_NUMBER = /^[+-][¥$]?(\d[\d,]*(\.\d*)?|\.\d+)(e[+-]?\d+)?%?$/i

function spreadsheetCell(text: string): string {
  // Only full-width forms are narrowed: NFKC would also make -10² into -102.
  const narrow = text
    .replace(/[！-～￥]/g, char => char.normalize('NFKC'))
    .replace(/^−/, '-')
  if (SIGNED_NUMBER.test(narrow)) return narrow
  // Sheets that ignore quoting would start a new cell after a tab or a line break.
  const safe = text
    .replaceAll('\t', ' ')
    .split(/[\r\n]/)
    .map(line => (FORMULA.test(line) && line !== '-' ? `'${line}` : line))
    .join('\n')
  return /["\n]/.test(safe) ? `"${safe.replaceAll('"', '""')}"` : safe
}

/** Tab-separated text in which no cell is a formula and signed numbers are still numbers. */
export const toSpreadsheet = (rows: readonly (readonly string[])[]): string =>
  rows.map(cells => cells.map(spreadsheetCell).join('\t')).join('\n')
