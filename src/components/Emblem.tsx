import {Image} from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import {useState} from 'react'

import {Icon, type LucideIcon} from './Icon'

type Props = {url?: string; size: number; fallback?: LucideIcon}

/** An emoji or a badge, whole and unframed, since most have a shape of their own. It is decoration. */
export function Emblem({url, size, fallback = ImageOff}: Props) {
  const [broken, setBroken] = useState<string>()
  if (!url || broken === url)
    return <Icon icon={fallback} size={size} color="outline" />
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
