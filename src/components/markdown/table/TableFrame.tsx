import {t} from '@lingui/core/macro'
import type {ReactNode} from 'react'
import {
  type Animated,
  Platform,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native'

import {radius, themed} from '#/theme'

import {Sideways} from '../Sideways'
import type {Grid} from './TableRow'

/** The room that the frame's border takes from the table. */
export const FRAME_WIDTH = 2

/** In a narrow cell a browser would begin a line with ー or a small kana. ViewStyle lacks this property. */
const STRICT_BREAKS: object = Platform.OS === 'web' ? {lineBreak: 'strict'} : {}

type Props = {
  grid: Grid
  room: number
  offset: Animated.Value
  /** All of the table's rows, also those that are not drawn. */
  rowCount: number
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** The border around a table's rows, within which they scroll sideways. */
export function TableFrame({
  grid,
  room,
  offset,
  rowCount,
  style,
  children,
}: Props) {
  const styles = useStyles()
  return (
    <Sideways
      label={t`表（横にスクロールできます）`}
      offset={offset}
      onOffset={grid.onOffset}
      hidden={grid.overflows ? grid.width - room : 0}
      pinned={grid.pinsFirstColumn ? grid.widths[0] : 0}
      style={[styles.frame, style]}>
      <View
        role="table"
        {...(Platform.OS === 'web' && {
          'aria-rowcount': rowCount,
          'aria-colcount': grid.widths.length,
        })}
        style={[{width: grid.width}, STRICT_BREAKS]}>
        {children}
      </View>
    </Sideways>
  )
}

const useStyles = themed(colors => ({
  frame: {
    overflow: 'hidden',
    borderWidth: FRAME_WIDTH / 2,
    borderColor: colors.divider,
    borderRadius: radius.sm,
  },
}))
