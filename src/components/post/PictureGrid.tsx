import {t} from '@lingui/core/macro'
import {Image} from 'expo-image'
import {View} from 'react-native'

import {chunk} from '#/lib/collections'
import type {Picture} from '#/nostr/media'
import {openLightbox} from '#/state/lightbox'
import {radius, space, themed} from '#/theme'

import {Touchable} from '../Touchable'

/** The frame's shape is known before any image loads, so rows never jump. */
function frameRatio([first, ...rest]: readonly Picture[]): number {
  if (rest.length === 0)
    return Math.min(3, Math.max(0.75, first?.aspectRatio ?? 1.5))
  return rest.length === 1 ? 2 : 1.5
}

/** Up to four pictures: one at its own ratio, two squares, one beside two, or four tiles. */
export function PictureGrid({pictures}: {pictures: readonly Picture[]}) {
  const styles = useStyles()
  const columns =
    pictures.length === 4
      ? [0, 1].map(side => pictures.filter((_, i) => i % 2 === side))
      : [pictures.slice(0, 1), ...chunk(pictures.slice(1), 2)]
  return (
    <View style={[styles.frame, {aspectRatio: frameRatio(pictures)}]}>
      {columns.map((column, i) => (
        <View key={i} style={styles.column}>
          {column.map(({url, alt}) => (
            <Touchable
              key={url}
              testID="post-picture"
              aria-label={alt || t`画像を開く`}
              feedback="fade"
              onPress={() =>
                openLightbox(
                  pictures,
                  pictures.findIndex(p => p.url === url),
                )
              }
              style={styles.tile}>
              <Image
                source={url}
                recyclingKey={url}
                accessibilityLabel=""
                style={styles.tile}
              />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  )
}

const useStyles = themed(colors => ({
  frame: {
    flexDirection: 'row',
    gap: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  column: {flex: 1, gap: space.xs},
  tile: {flex: 1, backgroundColor: colors.raised},
}))
