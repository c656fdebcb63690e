import {t} from '@lingui/core/macro'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ExternalLink from 'lucide-react-native/icons/external-link'
import X from 'lucide-react-native/icons/x'
import {Modal, StyleSheet, View} from 'react-native'
import {GestureHandlerRootView} from 'react-native-gesture-handler'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {closeLightbox, openLightbox, useLightbox} from '#/state/lightbox'
import {openLink} from '#/state/navigation'
import {COLORS, radius, space} from '#/theme'

import {IconButton} from '../Button'
import {Text} from '../Text'
import {ZoomablePicture} from './ZoomablePicture'

/** The full-screen picture viewer, black in either scheme. It is mounted once. */
export function Lightbox() {
  const {top, bottom} = useSafeAreaInsets()
  const shown = useLightbox(state => state.shown)
  const picture = shown?.pictures[shown.index]
  if (!shown || !picture) return null
  const {pictures, index} = shown
  const turn = (by: number) => {
    if (pictures[index + by]) openLightbox(pictures, index + by)
  }
  const look = {color: 'onAccent', style: styles.disc} as const
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t`画像`}
      onRequestClose={closeLightbox}>
      <GestureHandlerRootView
        testID="lightbox"
        onAccessibilityEscape={closeLightbox}
        style={styles.stage}>
        <ZoomablePicture
          key={picture.url}
          picture={picture}
          onTurn={turn}
          onClose={closeLightbox}
        />
        <View style={[styles.bar, styles.apart, {top: top + space.sm}]}>
          <IconButton
            {...look}
            icon={X}
            label={t`閉じる`}
            onPress={closeLightbox}
          />
          <IconButton
            {...look}
            icon={ExternalLink}
            label={t`ブラウザで開く`}
            onPress={() => openLink(picture.url)}
          />
        </View>
        {pictures.length > 1 && (
          <View style={[styles.bar, {bottom: bottom + space.lg}]}>
            <IconButton
              {...look}
              icon={ChevronLeft}
              label={t`前の画像`}
              disabled={index === 0}
              onPress={() => turn(-1)}
            />
            <Text bold color="onAccent" aria-live="polite" style={styles.place}>
              {index + 1} / {pictures.length}
            </Text>
            <IconButton
              {...look}
              icon={ChevronRight}
              label={t`次の画像`}
              disabled={index === pictures.length - 1}
              onPress={() => turn(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden', backgroundColor: COLORS.dark.background},
  bar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  apart: {justifyContent: 'space-between'},
  disc: {backgroundColor: COLORS.dark.scrim},
  place: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    backgroundColor: COLORS.dark.scrim,
  },
})
