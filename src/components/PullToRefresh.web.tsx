import {t} from '@lingui/core/macro'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import {useRef, useState} from 'react'
import {ActivityIndicator, type GestureResponderEvent, View} from 'react-native'

import {SHADOW, space, themed, useColors} from '#/theme'

import {Icon} from './Icon'
import type {PullProps} from './PullToRefresh'

/** How far a finger must travel down. */
const REACH = 80
const DISC = 36

const fingerOf = ({nativeEvent}: GestureResponderEvent) =>
  nativeEvent.touches[0]?.pageY ?? 0

/** react-native-web's own control does nothing. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  style,
  children,
}: PullProps) {
  const styles = useStyles()
  const {accent} = useColors()
  const start = useRef<number>(undefined)
  const [pulled, setPulled] = useState(0)
  function letGo() {
    start.current = undefined
    setPulled(0)
  }
  const shown = refreshing ? 1 : pulled
  return (
    <View
      style={style}
      onTouchStart={event => {
        const list = (event.currentTarget as unknown as Element)
          .firstElementChild
        if (!refreshing && (list?.scrollTop ?? 0) <= 0)
          start.current = fingerOf(event)
      }}
      onTouchMove={event => {
        if (start.current === undefined) return
        const share = (fingerOf(event) - start.current) / REACH
        // Going up, the finger scrolls the list.
        if (share < 0) letGo()
        else setPulled(Math.min(share, 1))
      }}
      onTouchEnd={() => {
        if (pulled === 1) onRefresh()
        letGo()
      }}
      onTouchCancel={letGo}>
      {children}
      {shown > 0 && (
        <View style={[styles.disc, {opacity: shown, top: shown * space.lg}]}>
          {refreshing ? (
            <ActivityIndicator aria-label={t`更新中`} color={accent} />
          ) : (
            <Icon
              icon={RotateCw}
              size={20}
              color={pulled === 1 ? 'link' : 'faint'}
            />
          )}
        </View>
      )}
    </View>
  )
}

const useStyles = themed(colors => ({
  disc: {
    ...SHADOW,
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
}))
