import {t} from '@lingui/core/macro'
import {memo} from 'react'
import {Animated, Platform, View} from 'react-native'

import {CELL_PADDING, type TableLayout} from '#/lib/markdown/tableLayout'
import type {Alignment} from '#/lib/markdown/tableRule'
import {HAIRLINE, LEADING, space, themed} from '#/theme'

import {Text} from '../../Text'
import {Figure} from '../Figure'
import {plainText} from '../runs'
import {renderRuns} from '../StyledRuns'
import {type Cell, PICTURE_SIDE} from './cells'

export const TABLE_TEXT_SIZE = 14

/** What all rows of a table share. */
export type Grid = TableLayout & {
  /** The header first. */
  rows: Cell[][]
  alignments: Alignment[]
  fontSize: number
  /** Holds the first column still. */
  pinStyle?: object
}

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

/** A name is known only once it is drawn, so a cell with one is read as drawn, and then its column. */
const hasName = ({parts}: Cell) =>
  parts.some(
    part =>
      part.type === 'text' && part.runs.some(({segment}) => 'hints' in segment),
  )

/** Row 0 is the header. The cells of a row stretch to its tallest. */
export const TableRow = memo(function TableRow({
  grid,
  index,
}: {
  grid: Grid
  index: number
}) {
  const styles = useStyles()
  const {rows, widths, alignments, fontSize, pinStyle} = grid
  const isHeader = index === 0
  const font = {fontSize, lineHeight: lineHeightOf(fontSize)}

  function renderCell(cell: Cell, column: number) {
    const align = alignments[column] ?? 'left'
    const heading = isHeader ? undefined : rows[0]?.[column]?.text
    const isEmpty = cell.parts.length === 0
    const isPinned = column === 0 && pinStyle
    const Box = isPinned ? Animated.View : View
    return (
      <Box
        key={column}
        role={isHeader ? 'columnheader' : 'cell'}
        {...(isEmpty &&
          !IN_BROWSER && {accessible: true, 'aria-label': spoken(heading, '')})}
        style={[
          styles.cell,
          {width: widths[column], alignItems: ITEMS[align]},
          column < widths.length - 1 && styles.divided,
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
            part.type === 'text' && (
              <Text
                key={i}
                selectable
                bold={isHeader}
                // The layout has applied the system's scale; Android's own is not linear.
                allowFontScaling={false}
                textBreakStrategy="simple"
                {...(hasName(cell)
                  ? {accessibilityHint: heading}
                  : {'aria-label': spoken(heading, plainText([part]))})}
                style={[styles.text, font, {textAlign: align}]}>
                {renderRuns(part.runs, TABLE_TEXT_SIZE)}
              </Text>
            )
          ),
        )}
      </Box>
    )
  }

  return (
    <View
      role="row"
      {...(IN_BROWSER && {'aria-rowindex': index + 1})}
      style={[
        styles.row,
        {width: grid.width, minHeight: leastRowHeight(grid)},
        isHeader ? styles.header : styles.below,
      ]}>
      {rows[index]?.map(renderCell)}
    </View>
  )
})

const useStyles = themed(colors => ({
  row: {flexDirection: 'row'},
  below: {borderTopWidth: HAIRLINE, borderColor: colors.divider},
  header: {backgroundColor: colors.raised},
  body: {backgroundColor: colors.background},
  cell: {
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: CELL_PADDING,
  },
  divided: {borderRightWidth: HAIRLINE, borderColor: colors.divider},
  text: {width: '100%'},
}))
