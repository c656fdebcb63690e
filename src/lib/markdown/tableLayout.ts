/** What a cell's content needs, in ems. */
export type CellSize = {
  /** Its longest line, unwrapped. */
  line: number
  /** Its widest part that should not break. */
  word: number
  isNumber: boolean
}

export type TableLayout = {
  widths: number[]
  width: number
  /** Wider than the room, so it scrolls sideways. */
  overflows: boolean
  pinsFirstColumn: boolean
}

/** On each side of a cell's content, in points. */
export const CELL_PADDING = 10

/** All in ems. Text up to `SHORT` never wraps; longer text wraps at `SHORT` to `COMFORTABLE`. */
const SHORT = 8
const COMFORTABLE = 16
/** Text that would take more than five lines at `SHORT` wraps no narrower than `PROSE`. */
const PROSE = 11
const LONGEST_NUMBER = 40
/** Covers a platform's rounding of the font size, and the divider. */
const SLACK = {share: 1.03, points: 3}
/** A pinned column leaves at least 60% of the room to the others. */
const MOST_PINNED = 0.4
/** A wrapped column leaves part of the next in view, or the table would seem to end with it. */
const MOST_IN_VIEW = 0.7

/** Digits, with no more between, before or after them than a sign, a unit or a separator. */
const NUMBER = /^\D{0,4}\d+(\D{1,4}\d+)*\D{0,5}$/
/** Hiragana make it a phrase, as in 「3つの理由と5つの例」. */
const HIRAGANA = /[ぁ-ゖ]/

/** A figure with its sign and unit, a date or a range. */
export const isNumber = (text: string): boolean =>
  text.length <= 64 &&
  !HIRAGANA.test(text) &&
  NUMBER.test(text.replace(/[０-９]/g, '0'))

const sum = (values: readonly number[]) => values.reduce((a, b) => a + b, 0)

const neverWraps = ({line, isNumber}: CellSize) =>
  line <= (isNumber ? LONGEST_NUMBER : SHORT)

/** The narrowest that this cell reads well. */
function narrowest(cell: CellSize): number {
  const {line, word} = cell
  if (neverWraps(cell)) return line
  const wrapped = line > SHORT * 5 ? PROSE : SHORT
  return Math.max(wrapped, Math.min(word, COMFORTABLE))
}

/** Hands `spare` points to the columns by weight, in whole points that add up. */
function widen(widths: number[], weights: number[], spare: number): number[] {
  const total = sum(weights)
  let weighed = 0
  let given = 0
  return widths.map((width, column) => {
    weighed += weights[column] ?? 0
    const share = Math.round((spare * weighed) / total) - given
    given += share
    return width + share
  })
}

/**
 * One width for each column. `fontSize` is in points, after the text-size
 * setting and the system's font scale; `room` is the width there is.
 */
export function layOutTable(
  rows: readonly (readonly CellSize[])[],
  fontSize: number,
  room: number,
): TableLayout {
  const available = Math.max(1, Math.floor(room))
  const points = (ems: number) =>
    Math.ceil(ems * fontSize * SLACK.share + SLACK.points) + 2 * CELL_PADDING
  const widest = (need: (cell: CellSize) => number) =>
    (rows[0] ?? []).map((_, column) =>
      points(
        rows.reduce((most, row) => {
          const cell = row[column]
          return cell ? Math.max(most, need(cell)) : most
        }, 1),
      ),
    )
  const natural = widest(cell => cell.line)
  const least = widest(narrowest)
  const fitted = (widths: number[]) => ({
    widths,
    width: available,
    overflows: false,
    pinsFirstColumn: false,
  })

  if (sum(natural) <= available)
    return fitted(widen(natural, natural, available - sum(natural)))
  if (sum(least) <= available) {
    const wanted = natural.map((width, i) => width - (least[i] ?? 0))
    return fitted(widen(least, wanted, available - sum(least)))
  }

  const firm = widest(cell => (neverWraps(cell) ? cell.line : SHORT))
  // Text that can wrap is no wider than the `view` there is of it, so that a line is read without scrolling.
  const within = (column: number, view: number, wanted: number) =>
    Math.max(
      firm[column] ?? 0,
      Math.min(least[column] ?? 0, view),
      Math.min(natural[column] ?? 0, points(COMFORTABLE), wanted),
    )
  const pinLimit = Math.floor(available * MOST_PINNED)
  const pins = least.length > 1 && (least[0] ?? 0) <= pinLimit
  const pinned = pins ? within(0, pinLimit, pinLimit) : 0
  const view = available - pinned
  const widths = least.map((_, column) =>
    column === 0 && pins
      ? pinned
      : within(column, view, Math.floor(view * MOST_IN_VIEW)),
  )
  const width = sum(widths)
  return width > available
    ? {widths, width, overflows: true, pinsFirstColumn: pins}
    : fitted(widths)
}
