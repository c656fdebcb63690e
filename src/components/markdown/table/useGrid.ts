import {startTransition, use, useCallback, useMemo, useState} from 'react'
import {type Animated, Platform, useWindowDimensions} from 'react-native'

import {layOutTable, type TableLayout} from '#/lib/markdown/tableLayout'
import type {TableSource} from '#/lib/markdown/tableRule'
import {useTextScale} from '#/theme'

import {ReadingContext} from '../context'
import {type Cell, isOneLine, readRows} from './cells'
import {type Grid, TABLE_TEXT_SIZE} from './TableRow'

const STICKY = {position: 'sticky', left: 0, zIndex: 1}

type Options = {
  room: number
  offset: Animated.Value
  /** How many rows below the header are wanted. */
  count?: number
  /** True when the rows are in a list of their own, where a browser's `sticky` cannot reach. */
  inList?: boolean
}

/** Columns are added this many widths of the room at a time, at least one width before they show. */
const AHEAD = 2

/** How far to the right the table is drawn, in points. It only grows, so that a screen reader skips no cell. */
function useReach(room: number) {
  const [steps, setSteps] = useState(0)
  const step = AHEAD * room
  const onOffset = useCallback(
    (offset: number) =>
      startTransition(() =>
        setSteps(most => Math.max(most, Math.floor(offset / step))),
      ),
    [step],
  )
  return {reach: (steps + 2) * step, onOffset}
}

/** The columns within `reach`, and up to the last one that may set a row's height. */
function countDrawn(
  rows: Cell[][],
  layout: TableLayout,
  reach: number,
): number {
  const {widths, wraps} = layout
  const body = rows.slice(1)
  let count = widths.length
  let right = layout.width
  for (; count > 0; count--) {
    const last = count - 1
    right -= widths[last] ?? 0
    if (right < reach || wraps[last]) break
    if (!body.every(row => row[last] && isOneLine(row[last]))) break
  }
  return count
}

/** The table's rows and columns for the current text size and width. */
export function useGrid(
  table: TableSource,
  {room, offset, count, inList}: Options,
): Grid {
  const {scope} = use(ReadingContext)
  const {fontScale} = useWindowDimensions()
  const fontSize = TABLE_TEXT_SIZE * useTextScale() * fontScale
  const rows = useMemo(
    () => readRows(table, scope, count),
    [table, scope, count],
  )
  const layout = useMemo(
    () => layOutTable(rows, fontSize, room),
    [rows, fontSize, room],
  )
  const {reach, onOffset} = useReach(room)
  const drawn = useMemo(
    () => countDrawn(rows, layout, reach),
    [rows, layout, reach],
  )
  return useMemo(() => {
    // The cell itself moves with the scroll, so there is no copy to keep the same height.
    const pinStyle =
      Platform.OS === 'web' && !inList
        ? STICKY
        : {zIndex: 1, transform: [{translateX: offset}]}
    return {
      ...layout,
      rows,
      drawn,
      onOffset: drawn < layout.widths.length ? onOffset : undefined,
      fontSize,
      alignments: table.alignments,
      pinStyle: layout.pinsFirstColumn ? pinStyle : undefined,
    }
  }, [rows, layout, drawn, onOffset, fontSize, table, offset, inList])
}
