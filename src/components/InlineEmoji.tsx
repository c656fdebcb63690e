import {useState} from 'react'
import {Image, useWindowDimensions} from 'react-native'

import type {CustomEmoji} from '#/nostr/customEmoji'
import {type FontSize, useTextScale} from '#/theme'

import {Span} from './Text'

/** A browser would stand the image on the baseline. Image's types lack this property. */
const ON_THE_LINE: object = {verticalAlign: 'middle'}

/** A custom emoji inside a `Text` of this size. A broken image shows as its `:code:`. */
export function InlineEmoji({
  shortcode,
  url,
  size,
}: CustomEmoji & {size: FontSize}) {
  const side = Math.round(
    size * useTextScale() * useWindowDimensions().fontScale * 1.25,
  )
  const [broken, setBroken] = useState<string>()
  const code = `:${shortcode}:`
  if (broken === url) return <Span>{code}</Span>
  return (
    <Image
      source={{uri: url}}
      role="img"
      accessibilityLabel={code}
      resizeMode="contain"
      onError={() => setBroken(url)}
      style={[{width: side, height: side}, ON_THE_LINE]}
    />
  )
}
