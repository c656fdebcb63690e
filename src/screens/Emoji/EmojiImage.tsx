import {Image} from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import {useState} from 'react'

import {Icon} from '#/components/Icon'

/** Decoration: its shortcode or its set's name stands beside it. */
export function EmojiImage({url, size}: {url: string; size: number}) {
  const [broken, setBroken] = useState<string>()
  if (broken === url)
    return <Icon icon={ImageOff} size={size} color="divider" />
  return (
    <Image
      source={url}
      recyclingKey={url}
      alt=""
      accessibilityLabel=""
      contentFit="contain"
      onError={() => setBroken(url)}
      style={{width: size, height: size}}
    />
  )
}
