import {Image} from 'expo-image'
import User from 'lucide-react-native/icons/user-round'
import {useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {useProfile} from '#/state/queries/profile'
import {personColor, useColors} from '#/theme'

import {Icon, type LucideIcon} from './Icon'

type Props = {
  url?: string
  size: number
  fallback?: LucideIcon
  radius?: number
  /** Behind the icon. */
  tint?: string
}

/** A small picture that shows an icon when it has no URL or cannot load. It is decoration. */
export function Thumbnail({
  url,
  size,
  fallback = User,
  radius = size / 2,
  tint,
}: Props) {
  const colors = useColors()
  const [broken, setBroken] = useState<string>()
  const hasPicture = !!url && url !== broken
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          borderRadius: radius,
          backgroundColor: (!hasPicture && tint) || colors.pressed,
        },
      ]}>
      {hasPicture ? (
        <Image
          source={url}
          recyclingKey={url}
          alt=""
          accessibilityLabel=""
          onError={() => setBroken(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          icon={fallback}
          size={size * 0.6}
          color={tint ? 'onAccent' : 'faint'}
        />
      )}
    </View>
  )
}

/** Without a picture, each person has a colour of their own, so that accounts can be told apart. */
export function Avatar({pubkey, size}: {pubkey: string; size: number}) {
  return (
    <Thumbnail
      url={useProfile(pubkey).picture}
      size={size}
      tint={personColor(pubkey)}
    />
  )
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
})
