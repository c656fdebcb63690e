import {t} from '@lingui/core/macro'
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native'

import {openProfile} from '#/state/navigation'
import {useProfile} from '#/state/queries/profile'
import {TOUCH} from '#/theme'

import {Avatar} from './Avatar'
import {Touchable} from './Touchable'

type Props = {pubkey: string; size: number; style?: StyleProp<ViewStyle>}

/** A person's avatar, which opens their profile. */
export function ProfileButton({pubkey, size, style}: Props) {
  const {label: name} = useProfile(pubkey)
  return (
    <Touchable
      aria-label={t`${name}さんのプロフィールを開く`}
      feedback="fade"
      onPress={() => openProfile(pubkey)}
      style={[styles.button, style]}>
      <Avatar pubkey={pubkey} size={size} />
    </Touchable>
  )
}

const styles = StyleSheet.create({button: {width: TOUCH, height: TOUCH}})
