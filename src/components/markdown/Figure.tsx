import {t} from '@lingui/core/macro'
import {Image} from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import {use, useState} from 'react'
import {StyleSheet} from 'react-native'

import {openLightbox} from '#/state/lightbox'
import {openLink} from '#/state/navigation'
import {radius, space, themed, TOUCH} from '#/theme'

import {Icon} from '../Icon'
import {Text} from '../Text'
import {Touchable} from '../Touchable'
import {ReadingContext} from './context'
import type {PicturePart} from './runs'

type Size = {width: number; height: number}

/** Sizes already seen, so that scrolling back to a picture moves nothing. */
const knownSizes = new Map<string, Size>()
const MOST_KNOWN = 500
const TALLEST = 0.5

function rememberSize(url: string, size: Size) {
  if (knownSizes.size >= MOST_KNOWN) knownSizes.clear()
  knownSizes.set(url, size)
}

/** A picture at its own size, up to the column's width; or within a square of `side`. */
export function Figure({
  picture: {url, alt, href},
  side,
  ...props
}: {
  picture: Omit<PicturePart, 'type'>
  side?: number
  /** For screen readers, in place of the alternative text. */
  label?: string
}) {
  const styles = useStyles()
  const {follow} = use(ReadingContext)
  const [size, setSize] = useState(() => knownSizes.get(url))
  const [broken, setBroken] = useState(false)
  const label = alt || t`画像`

  if (broken) {
    return (
      <Touchable
        role="link"
        aria-label={t`${label}（読み込めませんでした）`}
        onPress={() => (href ? follow(href) : openLink(url))}
        style={[styles.broken, !side && styles.brokenRow]}>
        <Icon icon={ImageOff} size={20} color="faint" />
        <Text size={12} color="secondary" style={styles.alt}>
          {label}
        </Text>
      </Touchable>
    )
  }

  const aspectRatio = size && size.width / size.height
  const shape = side
    ? {width: side, height: side}
    : {
        width: '100%' as const,
        maxWidth: size?.width,
        aspectRatio: Math.max(TALLEST, aspectRatio ?? 1.5),
      }
  return (
    <Touchable
      role={href ? 'link' : 'button'}
      aria-label={props.label ?? label}
      feedback="fade"
      onPress={() =>
        href ? follow(href) : openLightbox([{url, alt, aspectRatio}], 0)
      }
      style={[styles.frame, shape, !size && styles.loading]}>
      <Image
        source={url}
        alt=""
        accessibilityLabel=""
        contentFit="contain"
        onLoad={({source: {width, height}}) => {
          if (!width || !height) return
          rememberSize(url, {width, height})
          setSize({width, height})
        }}
        onError={() => setBroken(true)}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  )
}

const useStyles = themed(colors => ({
  frame: {overflow: 'hidden', borderRadius: radius.sm},
  loading: {backgroundColor: colors.raised},
  broken: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH,
    maxWidth: '100%',
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  brokenRow: {flexDirection: 'row', gap: space.sm},
  alt: {flexShrink: 1, maxWidth: '100%'},
}))
