import {type ReactNode, useState} from 'react'
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'

import {useColors} from '#/theme'

const IN_BROWSER = Platform.OS === 'web'
const CUE_WIDTH = 12
/** A browser would turn a swipe past the end into Back. ViewStyle lacks this property. */
const KEEPS_GESTURE: object = IN_BROWSER ? {overscrollBehaviorX: 'none'} : {}
/** The shadow is a few plain strips: a drawn one as tall as a long table is a huge bitmap on Android. */
const STRIPS = [0.4, 0.28, 0.19, 0.12, 0.07, 0.03]

/** How far a `Sideways` has scrolled. On a phone it moves views without waiting for JavaScript. */
export const useSidewaysOffset = (): Animated.Value =>
  useState(() => new Animated.Value(0))[0]

/** A shadow over an edge that has more beyond it. */
function Cue({
  edge,
  inset,
  opacity,
}: {
  edge: 'left' | 'right'
  inset: number
  opacity: Animated.AnimatedInterpolation<number>
}) {
  const backgroundColor = useColors().outline
  const flexDirection = edge === 'left' ? 'row' : 'row-reverse'
  return (
    <Animated.View
      aria-hidden
      testID={`more-${edge}`}
      style={[styles.cue, {[edge]: inset, flexDirection, opacity}]}>
      {STRIPS.map(strength => (
        <View
          key={strength}
          style={{flex: 1, backgroundColor, opacity: strength}}
        />
      ))}
    </Animated.View>
  )
}

type Props = {
  label: string
  offset: Animated.Value
  /** How much of the content does not fit. */
  hidden: number
  /** The width of what stays put at the left. */
  pinned?: number
  onOffset?(offset: number): void
  onContentWidth?(width: number): void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Scrolls its content sideways, by touch or keyboard, and shades the edges that hide some. */
export function Sideways({
  label,
  offset,
  hidden,
  pinned = 0,
  onOffset,
  onContentWidth,
  style,
  children,
}: Props) {
  const scrolls = hidden >= 1
  const fade = Math.min(CUE_WIDTH, hidden)
  const opacity = (inputRange: number[], outputRange: number[]) =>
    offset.interpolate({inputRange, outputRange, extrapolate: 'clamp'})
  return (
    <View style={style}>
      <Animated.ScrollView
        horizontal
        testID="sideways"
        scrollEnabled={scrolls}
        bounces={false}
        overScrollMode="never"
        nestedScrollEnabled
        scrollEventThrottle={1}
        onScroll={Animated.event(
          [{nativeEvent: {contentOffset: {x: offset}}}],
          {
            useNativeDriver: !IN_BROWSER,
            listener: ({
              nativeEvent,
            }: NativeSyntheticEvent<NativeScrollEvent>) =>
              onOffset?.(nativeEvent.contentOffset.x),
          },
        )}
        onContentSizeChange={onContentWidth}
        {...(IN_BROWSER &&
          scrolls && {tabIndex: 0, role: 'group', 'aria-label': label})}
        style={KEEPS_GESTURE}>
        {children}
      </Animated.ScrollView>
      {scrolls && (
        <>
          <Cue
            edge="left"
            inset={pinned}
            opacity={opacity([0, fade], [0, 1])}
          />
          <Cue
            edge="right"
            inset={0}
            opacity={opacity([hidden - fade, hidden], [1, 0])}
          />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  cue: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: CUE_WIDTH,
    pointerEvents: 'none',
  },
})
