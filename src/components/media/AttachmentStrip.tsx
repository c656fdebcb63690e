import {t} from '@lingui/core/macro'
import {Image} from 'expo-image'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import X from 'lucide-react-native/icons/x'
import {StyleSheet, View} from 'react-native'

import {unique} from '#/lib/collections'
import {HAIRLINE, radius, space, themed, TOUCH} from '#/theme'

import {Button, IconButton} from '../Button'
import {Callout} from '../Callout'
import {Icon} from '../Icon'
import {Text} from '../Text'
import {Touchable} from '../Touchable'
import type {Attachment, Attachments} from './useAttachments'

type Props = {attachments: Attachments}

/** The toolbar's button that opens the picker. */
export function AttachButton({attachments}: Props) {
  return (
    <IconButton
      testID="attach-image"
      label={t`画像を添付`}
      icon={ImagePlus}
      color="link"
      disabled={attachments.full}
      onPress={attachments.pick}
    />
  )
}

function Tile({
  item: {uri, uploaded, error, progress = 0},
  position,
  onRemove,
}: {
  item: Attachment
  position: number
  onRemove(): void
}) {
  const styles = useStyles()
  // Not done until the server has answered.
  const percent = Math.min(99, Math.round(progress * 100))
  return (
    <View testID="attachment" style={styles.tile}>
      <Image
        source={uploaded?.url ?? uri}
        accessibilityLabel={t`${position}枚目の画像`}
        style={[StyleSheet.absoluteFill, !uploaded && styles.faded]}
      />
      {!!error && (
        <View
          accessible
          role="img"
          aria-label={t`${position}枚目の画像は未送信です`}
          style={[styles.state, styles.failed]}>
          <Icon icon={CircleAlert} size={16} color="onAccent" />
        </View>
      )}
      {!uploaded && !error && (
        <View
          accessible
          role="progressbar"
          aria-label={t`${position}枚目の画像を送信中`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.state}>
          <Text size={12} bold color="onInverted">{`${percent}%`}</Text>
        </View>
      )}
      <Touchable
        aria-label={t`${position}枚目の画像を外す`}
        feedback="fade"
        onPress={onRemove}
        style={styles.remove}>
        <View style={styles.cross}>
          <Icon icon={X} size={16} color="onInverted" />
        </View>
      </Touchable>
    </View>
  )
}

/** The chosen images with their progress, and what went wrong with any of them. */
export function AttachmentStrip({attachments}: Props) {
  const styles = useStyles()
  const {items} = attachments
  const errors = unique(items.flatMap(item => item.error ?? []))
  if (items.length === 0) return null
  return (
    <View style={styles.strip}>
      <View style={styles.tiles}>
        {items.map((item, i) => (
          <Tile
            key={item.id}
            item={item}
            position={i + 1}
            onRemove={() => attachments.remove(item.id)}
          />
        ))}
      </View>
      {errors.length > 0 && (
        <Callout
          testID="attachment-error"
          tone="error"
          text={errors.join('\n')}>
          <Button size="small" label={t`再試行`} onPress={attachments.retry} />
        </Callout>
      )}
    </View>
  )
}

const useStyles = themed(colors => ({
  strip: {gap: space.sm},
  tiles: {flexDirection: 'row', gap: space.xs},
  tile: {
    flex: 1,
    maxWidth: 132,
    aspectRatio: 1,
    borderRadius: radius.md,
    borderWidth: HAIRLINE,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  faded: {opacity: 0.45},
  state: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.full,
    backgroundColor: colors.inverted,
  },
  failed: {
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
    backgroundColor: colors.negativeSolid,
  },
  remove: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: TOUCH,
    height: TOUCH,
    padding: space.xs,
  },
  cross: {
    padding: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.inverted,
  },
}))
