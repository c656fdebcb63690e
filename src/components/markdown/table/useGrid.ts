import {use, useMemo} from 'react'
import {type Animated, Platform, useWindowDimensions} from 'react-native'

import {layOutTable} from '#/lib/markdown/tableLayout'
import type {TableSource} from '#/lib/markdown/tableRule'
import {useTextScale} from '#/theme'

import {ReadingContext} from '../context'
import {readRows} from './cells'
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
  return useMemo(() => {
    const layout = layOutTable(rows, fontSize, room)
    // The cell itself moves with the scroll, so there is no copy to keep the same height.
    const pinStyle =
      Platform.OS === 'web' && !inList
        ? STICKY
        : {zIndex: 1, transform: [{translateX: offset}]}
    return {
      ...layout,
      rows,
      fontSize,
      alignments: table.alignments,
      pinStyle: layout.pinsFirstColumn ? pinStyle : undefined,
    }
  }, [rows, fontSize, room, table, offset, inList])
}
