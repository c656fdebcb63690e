import {t} from '@lingui/core/macro'
import {Image} from 'expo-image'
import {useState} from 'react'
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native'
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import {scheduleOnRN} from 'react-native-worklets'

import type {Picture} from '#/nostr/media'

import {Text} from '../Text'

const LARGEST = 5
const DOUBLE_TAP = 2.5
const SWIPE = 80

type Props = {picture: Picture; onTurn(by: number): void; onClose(): void}

/** Pinch or double-tap to zoom. Unzoomed, a swipe sideways turns the page and one up or down closes. */
export function ZoomablePicture({picture, onTurn, onClose}: Props) {
  const {width, height} = useWindowDimensions()
  const [broken, setBroken] = useState(false)
  const scale = useSharedValue(1)
  const x = useSharedValue(0)
  const y = useSharedValue(0)

  const settle = (zoom: number) => {
    'worklet'
    const spare = (zoom - 1) / 2
    x.set(withTiming(clamp(x.get(), -width * spare, width * spare)))
    y.set(withTiming(clamp(y.get(), -height * spare, height * spare)))
  }
  const pinch = usePinchGesture({
    onUpdate: ({scaleChange}) => {
      'worklet'
      scale.set(clamp(scale.get() * scaleChange, 1, LARGEST))
    },
    onDeactivate: () => {
      'worklet'
      settle(scale.get())
    },
  })
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({changeX, changeY}) => {
      'worklet'
      x.set(x.get() + changeX)
      y.set(y.get() + changeY)
    },
    onDeactivate: ({translationX, translationY, canceled}) => {
      'worklet'
      const [across, down] = [Math.abs(translationX), Math.abs(translationY)]
      if (!canceled && scale.get() === 1 && Math.max(across, down) > SWIPE) {
        if (down > across) scheduleOnRN(onClose)
        else scheduleOnRN(onTurn, -Math.sign(translationX))
      }
      settle(scale.get())
    },
  })
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => {
      'worklet'
      const zoom = scale.get() > 1 ? 1 : DOUBLE_TAP
      scale.set(withTiming(zoom))
      settle(zoom)
    },
  })
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap)
  const moved = useAnimatedStyle(() => ({
    transform: [
      {translateX: x.get()},
      {translateY: y.get()},
      {scale: scale.get()},
    ],
  }))

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, styles.picture, moved]}>
          {broken ? (
            <Text center color="onAccent">{t`画像を読み込めませんでした`}</Text>
          ) : (
            <Image
              source={{uri: picture.url, width: 4096, height: 4096}}
              accessible
              accessibilityLabel={picture.alt || t`画像`}
              contentFit="contain"
              // Android cannot draw a bitmap over 100 MB, so it decodes to the size above at most.
              // iOS would shrink to the view and blur the zoom.
              allowDownscaling={Platform.OS === 'android'}
              onError={() => setBroken(true)}
              style={styles.fill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  picture: {justifyContent: 'center', pointerEvents: 'none'},
})
