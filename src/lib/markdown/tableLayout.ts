import {isDefined} from '../collections'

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
  /** On each side of a cell's content. */
  padding: number
  /** For each column, whether it is too narrow for a line below the header. */
  wraps: boolean[]
  /** Wider than the room, so it scrolls sideways. */
  overflows: boolean
  pinsFirstColumn: boolean
}

const PADDING = {usual: 10, tight: 6}

/** All in ems. Text up to `SHORT` never wraps; longer text wraps at `SHORT` to `COMFORTABLE`. */
const SHORT = 8
const COMFORTABLE = 16
/** Text that would take more than five lines at `SHORT` wraps no narrower than `PROSE`. */
const PROSE = 11
/** A column that wraps anyway goes down to this, if that lets the table fit or the column be pinned. */
const TIGHT = 5
const SHORT_HEADING = 6
const WORTH_WRAPPING = 0.85
const LONGEST_NUMBER = 40
/** Covers a platform's rounding of the font size, and the divider. */
const SLACK = {share: 1.03, points: 3}
/** A pinned column leaves at least 60% of the room to the others. */
const MOST_PINNED = 0.4
/** A wrapped column leaves part of the next in view, or the table would seem to end with it. */
const MOST_IN_VIEW = 0.7

/** Digits, with no more between, before or after them than a sign, a unit or a separator. */
const NUMBER = /^\D{0,4}\d+(\D{1,4}\d+)*(\D{0,5}|\s?[A-Za-z/²³ァ-ー]{5,10})$/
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

/** The narrowest that this cell can be read at all: in three lines, or at `SHORT`. */
function tightest(cell: CellSize): number {
  const {line, word} = cell
  if (cell.isNumber && neverWraps(cell)) return line
  const wrapped = Math.min(Math.ceil(line / 3), SHORT)
  return Math.min(line, Math.max(TIGHT, wrapped, Math.min(word, COMFORTABLE)))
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

type Column = ReturnType<typeof measureColumn>

/** The widths that a column could have, in ems. */
function measureColumn(
  cells: readonly CellSize[],
  headingNeed: (cell: CellSize) => number,
) {
  const [heading, ...body] = cells
  const line = heading?.line ?? 0
  const head = heading && line > SHORT_HEADING ? headingNeed(heading) : line
  const widest = (need: (cell: CellSize) => number, start = head) =>
    body.reduce((most, cell) => Math.max(most, need(cell)), Math.max(1, start))
  const least = widest(narrowest)
  const roomy = widest(cell => cell.line)
  return {
    natural: Math.max(line, roomy),
    roomy,
    least,
    tight: body.every(neverWraps) ? least : widest(tightest),
    firm: widest(
      cell => (neverWraps(cell) ? cell.line : SHORT),
      heading && neverWraps(heading) ? head : Math.min(head, SHORT),
    ),
  }
}

/**
 * One width for each column. The first row is the header. `fontSize` is in points,
 * after the text-size setting and the system's font scale; `room` is the width there is.
 */
export function layOutTable(
  rows: readonly (readonly CellSize[])[],
  fontSize: number,
  room: number,
): TableLayout {
  const available = Math.max(1, Math.floor(room))
  const cells = (rows[0] ?? []).map((_, column) =>
    rows.map(row => row[column]).filter(isDefined),
  )
  const squeezed = cells.map(column => measureColumn(column, tightest))
  const points = (ems: number, padding = PADDING.usual) =>
    Math.ceil(ems * fontSize * SLACK.share + SLACK.points) + 2 * padding

  function laidOut(widths: number[], padding: number, pins = false) {
    const width = sum(widths)
    const overflows = width > available
    const wraps = squeezed.map(
      ({roomy}, i) => points(roomy, padding) > (widths[i] ?? 0),
    )
    const pinsFirstColumn = overflows && pins
    return {widths, width, padding, wraps, overflows, pinsFirstColumn}
  }

  // Seeing the whole table is worth some squeezing. What is spare goes back to the columns that gave it up.
  for (const padding of [PADDING.usual, PADDING.tight]) {
    let wider: number[] | undefined
    for (const step of ['natural', 'least', 'tight'] as const) {
      const widths = squeezed.map(column => points(column[step], padding))
      const spare = available - sum(widths)
      const given = wider?.map((width, i) => width - (widths[i] ?? 0))
      if (spare >= 0)
        return laidOut(widen(widths, given ?? widths, spare), padding)
      wider = widths
    }
  }

  // Text that can wrap is no wider than the `view` there is of it, so that a line is read without scrolling.
  const within = (column: Column, view: number, wanted: number) =>
    Math.max(
      points(column.firm),
      Math.min(points(column.least), view),
      Math.min(points(Math.min(column.roomy, COMFORTABLE)), wanted),
    )
  // Wrapped headings make a chart of ○ and × much narrower, but most other tables only taller.
  const loose = cells.map(column => measureColumn(column, narrowest))
  const total = (columns: Column[]) => sum(columns.map(({least}) => least))
  const [first, ...others] =
    total(squeezed) <= total(loose) * WORTH_WRAPPING ? squeezed : loose
  if (!first) return laidOut([], PADDING.usual)
  const pinLimit = Math.floor(available * MOST_PINNED)
  const pins = others.length > 0 && points(first.tight) <= pinLimit
  const lead = pins
    ? Math.min(pinLimit, within(first, pinLimit, pinLimit))
    : within(first, available, 0)
  const view = pins ? available - lead : available
  const inView = Math.floor(view * MOST_IN_VIEW)
  const widths = [lead, ...others.map(column => within(column, view, inView))]
  return laidOut(widths, PADDING.usual, pins)
}
