import {t} from '@lingui/core/macro'
import {Image} from 'expo-image'
import Heart from 'lucide-react-native/icons/heart'
import {useState} from 'react'

import {truncate} from '#/lib/text'
import {faceOf, type Reaction} from '#/nostr/reaction'
import {type FontSize, useTextScale} from '#/theme'

import {Icon} from '../Icon'
import {Text} from '../Text'

/** いいね, the emoji itself, or `:code:`. */
export function reactionLabel(reaction: Reaction): string {
  const face = faceOf(reaction)
  if (face.type === 'like') return t`いいね`
  return face.type === 'text' ? face.text : `:${face.shortcode}:`
}

const LONGEST_CODE = 12

/** A reaction as it is drawn. The control around it carries the label. */
export function ReactionGlyph({
  reaction,
  size = 16,
}: {
  reaction: Reaction
  size?: FontSize
}) {
  const face = faceOf(reaction)
  const side = Math.round(size * useTextScale() * 1.25)
  const [broken, setBroken] = useState<string>()
  if (face.type === 'like')
    return <Icon icon={Heart} size={side - 2} color="like" fill="like" />
  if (face.type === 'custom' && face.url !== broken) {
    return (
      <Image
        source={face.url}
        recyclingKey={face.url}
        alt=""
        accessibilityLabel=""
        contentFit="contain"
        onError={() => setBroken(face.url)}
        style={{width: side, height: side}}
      />
    )
  }
  return (
    <Text
      size={face.type === 'text' ? size : 12}
      numberOfLines={1}
      style={{flexShrink: 1, maxWidth: 140}}>
      {face.type === 'text'
        ? face.drawn
        : `:${truncate(face.shortcode, LONGEST_CODE)}:`}
    </Text>
  )
}
