import {t} from '@lingui/core/macro'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import type {ReactNode} from 'react'
import {useWindowDimensions, View} from 'react-native'

import type {Frame, Marker} from '#/lib/markdown/blocks'
import {LEADING, radius, space, themed, useTextScale} from '#/theme'

import {Icon} from '../Icon'
import {Text} from '../Text'

const QUOTE_INDENT = 15
const BAR = 3
/** However deep the nesting, the text keeps this share of the width. */
const LEAST_TEXT = 0.55

const indentOf = (frame: Frame, em: number) =>
  frame.type === 'quote'
    ? QUOTE_INDENT
    : Math.ceil(em * Math.max(1.5, frame.digits * 0.6 + 0.9))

function ItemMarker({marker, em}: {marker: Marker; em: number}) {
  const styles = useStyles()
  if (marker.type === 'number') {
    return (
      <Text size={16} leading="article" color="secondary">
        {`${marker.value}.`}
      </Text>
    )
  }
  const line = [styles.marker, {height: em * LEADING.article, width: em * 1.1}]
  if (marker.type === 'bullet') {
    const dot = {width: em * 0.4, height: em * 0.4}
    return (
      <View style={line}>
        <View
          style={[styles.dot, marker.depth % 2 === 0 && styles.full, dot]}
        />
      </View>
    )
  }
  return (
    <View
      accessible
      role="img"
      aria-label={marker.done ? t`完了` : t`未完了`}
      style={line}>
      <Icon
        icon={marker.done ? SquareCheck : Square}
        size={em * 1.1}
        color={marker.done ? 'link' : 'faint'}
      />
    </View>
  )
}

type Props = {
  frames: readonly Frame[]
  /** The space above the block. A quote's bar runs through it unless the quote starts here. */
  gap: number
  room: number
  children(room: number): ReactNode
}

/** Indents a block within its quotes and list items. */
export function Frames({frames, gap, room, children}: Props) {
  const styles = useStyles()
  const em = 16 * useTextScale() * useWindowDimensions().fontScale
  const shown: Frame[] = []
  let left = room
  for (const frame of [...frames].reverse()) {
    if (shown.length > 0 && left - indentOf(frame, em) < room * LEAST_TEXT)
      break
    left -= indentOf(frame, em)
    shown.unshift(frame)
  }
  return (
    <View style={styles.row}>
      {shown.map((frame, i) => (
        <View
          key={i}
          style={[
            {width: indentOf(frame, em), marginTop: frame.opens ? gap : 0},
            frame.type === 'quote' && styles.quote,
          ]}>
          {frame.type === 'item' && frame.opens && (
            <ItemMarker marker={frame.marker} em={em} />
          )}
        </View>
      ))}
      <View style={[styles.content, {marginTop: gap}]}>{children(left)}</View>
    </View>
  )
}

const useStyles = themed(colors => ({
  row: {flexDirection: 'row', paddingHorizontal: space.lg},
  content: {flex: 1, gap: space.sm},
  quote: {borderLeftWidth: BAR, borderColor: colors.divider},
  marker: {alignItems: 'center', justifyContent: 'center'},
  dot: {
    borderWidth: 1,
    borderColor: colors.secondary,
    borderRadius: radius.full,
  },
  full: {backgroundColor: colors.secondary},
}))
