import {t} from '@lingui/core/macro'
import {memo} from 'react'
import {
  Animated,
  Platform,
  // eslint-disable-next-line no-restricted-imports -- `Text` subscribes to the settings, which thousands of cells cannot each do.
  Text as NativeText,
  type TextProps,
  View,
} from 'react-native'

import type {TableLayout} from '#/lib/markdown/tableLayout'
import type {Alignment} from '#/lib/markdown/tableRule'
import {FONTS} from '#/platform/fonts'
import {HAIRLINE, LEADING, space, themed} from '#/theme'

import {Figure} from '../Figure'
import {type Part, plainText} from '../runs'
import {renderRuns} from '../StyledRuns'
import {type Cell, hasName, PICTURE_SIDE} from './cells'

export const TABLE_TEXT_SIZE = 14

/** What all rows of a table share. */
export type Grid = TableLayout & {
  /** The header first. */
  rows: Cell[][]
  /** How many columns the rows below the header draw so far. */
  drawn: number
  /** Hears the sideways scroll while there are columns left to draw. */
  onOffset?(offset: number): void
  alignments: Alignment[]
  fontSize: number
  /** Holds the first column still. */
  pinStyle?: object
}

type TextPart = Extract<Part, {type: 'text'}>

const IN_BROWSER = Platform.OS === 'web'
const ITEMS = {left: 'flex-start', center: 'center', right: 'flex-end'} as const

const lineHeightOf = (fontSize: number) => Math.round(fontSize * LEADING.post)

/** The height of a row of single lines. */
export const leastRowHeight = ({fontSize}: Grid): number =>
  lineHeightOf(fontSize) + 2 * space.sm + HAIRLINE

/** A phone's screen reader knows no tables, so each cell names its column. A browser's does. */
function spoken(heading: string | undefined, text: string) {
  if (IN_BROWSER || !heading) return undefined
  return text ? t`${heading}、${text}` : t`${heading}、空欄`
}

/** Row 0 is the header. The cells of a row stretch to its tallest. */
export const TableRow = memo(function TableRow({
  grid,
  index,
}: {
  grid: Grid
  index: number
}) {
  const styles = useStyles()
  const {rows, widths, padding, alignments, fontSize, pinStyle} = grid
  const isHeader = index === 0
  const role = isHeader ? 'columnheader' : 'cell'
  const cells = (isHeader ? rows[0] : rows[index]?.slice(0, grid.drawn)) ?? []
  const font = [
    isHeader ? styles.heading : styles.text,
    {fontSize, lineHeight: lineHeightOf(fontSize)},
  ]

  function renderCell(cell: Cell, column: number) {
    const textAlign = alignments[column] ?? 'left'
    const heading = isHeader ? undefined : rows[0]?.[column]?.text
    const isPinned = column === 0 && pinStyle
    const box = [
      styles.cell,
      {width: widths[column], paddingHorizontal: padding},
      column < widths.length - 1 && styles.divided,
    ]

    const renderText = (part: TextPart, key: number, props: TextProps) => (
      <NativeText
        key={key}
        selectable
        // The layout has applied the system's scale; Android's own is not linear.
        allowFontScaling={false}
        textBreakStrategy="simple"
        // A name is known only once it is drawn, so it is read as drawn, and then its column.
        {...(!IN_BROWSER &&
          (hasName(cell)
            ? {accessibilityHint: heading}
            : {'aria-label': spoken(heading, plainText([part]))}))}
        {...props}
        style={[font, props.style, {textAlign}]}>
        {renderRuns(part.runs, TABLE_TEXT_SIZE)}
      </NativeText>
    )

    // Nearly every cell is text alone, and then that text is its only view.
    const [first, second] = cell.parts
    if (first?.type === 'text' && !second && !isPinned)
      return renderText(first, column, {role, style: box})

    const Box = isPinned ? Animated.View : View
    const silence = first ? undefined : spoken(heading, '')
    return (
      <Box
        key={column}
        role={role}
        {...(silence && {accessible: true, 'aria-label': silence})}
        style={[
          box,
          {gap: space.xs, alignItems: ITEMS[textAlign]},
          isPinned && [isHeader ? styles.header : styles.body, pinStyle],
        ]}>
        {cell.parts.map((part, i) =>
          part.type === 'picture' ? (
            <Figure
              key={`${i} ${part.url}`}
              picture={part}
              label={spoken(heading, part.alt || t`画像`)}
              side={PICTURE_SIDE * fontSize}
            />
          ) : (
            part.type === 'text' && renderText(part, i, {style: styles.across})
          ),
        )}
      </Box>
    )
  }

  // GFM demands a header, so authors who want none leave it blank. That takes only a thin band.
  const isBlank = isHeader && cells.every(cell => cell.parts.length === 0)
  return (
    <View
      role="row"
      {...(IN_BROWSER && {'aria-rowindex': index + 1})}
      style={[
        styles.row,
        {width: grid.width, minHeight: isBlank ? 0 : leastRowHeight(grid)},
        isHeader ? styles.header : styles.below,
      ]}>
      {cells.map(renderCell)}
    </View>
  )
})

const useStyles = themed(colors => ({
  row: {flexDirection: 'row'},
  below: {borderTopWidth: HAIRLINE, borderColor: colors.divider},
  header: {backgroundColor: colors.raised},
  body: {backgroundColor: colors.background},
  cell: {paddingVertical: space.sm},
  divided: {borderRightWidth: HAIRLINE, borderColor: colors.divider},
  text: {...FONTS.regular, color: colors.text, includeFontPadding: false},
  heading: {...FONTS.bold, color: colors.text, includeFontPadding: false},
  across: {width: '100%'},
}))
