import {FlashList} from '@shopify/flash-list'
import {useState} from 'react'
import {View} from 'react-native'

import type {TableSource} from '#/lib/markdown/tableRule'

import {useSidewaysOffset} from '../Sideways'
import {useDrawDistance} from '../useDrawDistance'
import {FRAME_WIDTH, TableFrame} from './TableFrame'
import {leastRowHeight, TableRow} from './TableRow'
import {useGrid} from './useGrid'

type Size = {width: number; height: number}

/** Keeps the header from taking the whole window when its cells are long. */
const MOST_HEADER = 0.5

function FittedTable({table, size}: {table: TableSource; size: Size}) {
  const room = size.width - FRAME_WIDTH
  const offset = useSidewaysOffset()
  const grid = useGrid(table, {room, offset, inList: true})
  const drawing = useDrawDistance()
  const [headerHeight, setHeaderHeight] = useState(0)
  const [listHeight, setListHeight] = useState(Infinity)
  const pinsHeader =
    headerHeight <= size.height * MOST_HEADER && grid.rows.length > 1
  const needed = listHeight + (pinsHeader ? headerHeight : 0) + FRAME_WIDTH
  const header = (
    <View
      onLayout={({nativeEvent}) => setHeaderHeight(nativeEvent.layout.height)}>
      <TableRow grid={grid} index={0} />
    </View>
  )
  return (
    <TableFrame
      grid={grid}
      room={room}
      offset={offset}
      rowCount={grid.rows.length}
      style={{height: Math.min(size.height, Math.ceil(needed))}}>
      {pinsHeader && header}
      <FlashList
        {...drawing}
        nestedScrollEnabled
        // The list would find the first screen two rows at a time, laying out after each pair.
        overrideProps={{
          initialDrawBatchSize: Math.ceil(size.height / leastRowHeight(grid)),
        }}
        data={grid.rows.slice(1)}
        extraData={grid}
        renderItem={({index}) => <TableRow grid={grid} index={index + 1} />}
        onContentSizeChange={(_, height) => height > 0 && setListHeight(height)}
        ListHeaderComponent={pinsHeader ? null : header}
        maintainVisibleContentPosition={{disabled: true}}
      />
    </TableFrame>
  )
}

/** A whole table that fills its parent, with the header row pinned and the others virtualised. */
export function TableViewer({table}: {table: TableSource}) {
  const [size, setSize] = useState<Size>()
  return (
    <View
      testID="table-viewer"
      style={{flex: 1}}
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setSize(layout)
      }>
      {size && <FittedTable table={table} size={size} />}
    </View>
  )
}
