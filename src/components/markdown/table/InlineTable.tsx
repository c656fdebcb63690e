import {t} from '@lingui/core/macro'
import Copy from 'lucide-react-native/icons/copy'
import Maximize from 'lucide-react-native/icons/maximize-2'
import {use, useEffect, useState} from 'react'
import {StyleSheet, useWindowDimensions, View} from 'react-native'

import {MAX_INLINE_ROWS, PREVIEW_ROWS} from '#/lib/markdown/limits'
import type {TableSource} from '#/lib/markdown/tableRule'
import {space} from '#/theme'

import {Button, IconButton} from '../../Button'
import {Text} from '../../Text'
import {ReadingContext} from '../context'
import {useSidewaysOffset} from '../Sideways'
import {describeSize, offerCopy} from './actions'
import {FRAME_WIDTH, TableFrame} from './TableFrame'
import {leastRowHeight, TableRow} from './TableRow'
import {useGrid} from './useGrid'

const CELLS_PER_STEP = 240
/** The header, the footer and the status bar take about this much of the window. */
const CHROME_HEIGHT = 160

/** Draws a long table over several frames, so that reaching it never stalls a scroll. */
function useDrawnRows(total: number, columns: number): number {
  const step = Math.ceil(CELLS_PER_STEP / columns)
  const [drawn, setDrawn] = useState(step)
  useEffect(() => {
    if (drawn >= total) return
    const frame = requestAnimationFrame(() => setDrawn(drawn + step))
    return () => cancelAnimationFrame(frame)
  }, [drawn, total, step])
  return Math.min(drawn, total)
}

type Props = {table: TableSource; room: number; onExpand(): void}

/** A table within the article. */
export function InlineTable({table, onExpand, ...props}: Props) {
  const {scope} = use(ReadingContext)
  const room = props.room - FRAME_WIDTH
  const rowCount = table.lines.length - 1
  const isCut = rowCount > MAX_INLINE_ROWS
  const offset = useSidewaysOffset()
  const count = isCut ? PREVIEW_ROWS : rowCount
  const grid = useGrid(table, {room, offset, count})
  const drawn = useDrawnRows(grid.rows.length, grid.drawn)
  const [height, setHeight] = useState(0)
  const isTall = height > useWindowDimensions().height - CHROME_HEIGHT

  return (
    <View style={styles.table}>
      {/* Above the table, so that a long one need not be scrolled through to reach them. */}
      <View style={styles.tools}>
        <Text size={12} color="secondary" style={styles.caption}>
          {describeSize(table)}
        </Text>
        <View style={styles.tools}>
          {(grid.overflows || isTall || isCut) && (
            <Button
              look="ghost"
              size="small"
              icon={Maximize}
              label={t`全画面で表示`}
              onPress={onExpand}
            />
          )}
          <IconButton
            icon={Copy}
            size={18}
            label={t`表をコピー`}
            onPress={() => offerCopy(table, scope)}
            style={styles.copy}
          />
        </View>
      </View>
      <View
        onLayout={({nativeEvent: {layout}}) =>
          layout.height > 0 && setHeight(layout.height)
        }>
        <TableFrame
          grid={grid}
          room={room}
          offset={offset}
          rowCount={table.lines.length}>
          {Array.from({length: drawn}, (_, index) => (
            <TableRow key={index} grid={grid} index={index} />
          ))}
          {drawn < grid.rows.length && (
            <View
              style={{
                height: (grid.rows.length - drawn) * leastRowHeight(grid),
              }}
            />
          )}
        </TableFrame>
      </View>
      {isCut && (
        <Button
          look="plain"
          size="small"
          label={t`全${rowCount}行を表示`}
          onPress={onExpand}
          style={styles.more}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  table: {marginBottom: space.sm},
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    flexShrink: 1,
  },
  caption: {flexGrow: 1},
  copy: {marginRight: -space.sm},
  more: {alignSelf: 'center', marginTop: space.xs},
})
