import {t} from '@lingui/core/macro'
import Award from 'lucide-react-native/icons/award'
import KeyRound from 'lucide-react-native/icons/key-round'
import LogIn from 'lucide-react-native/icons/log-in'
import Radio from 'lucide-react-native/icons/radio'
import Settings from 'lucide-react-native/icons/settings'
import UserRound from 'lucide-react-native/icons/user-round'
import {StyleSheet} from 'react-native'

import {go, openProfile} from '#/state/navigation'
import {showMenu} from '#/state/overlays'
import {useSession} from '#/state/session'
import {promptSignIn} from '#/state/signIn'
import {radius, TOUCH} from '#/theme'

import {Avatar, Thumbnail} from '../Avatar'
import {Touchable} from '../Touchable'

function showAccountMenu(pubkey: string | undefined): void {
  showMenu(
    t`メニュー`,
    [
      pubkey
        ? {
            label: t`プロフィール`,
            icon: UserRound,
            onPress: () => openProfile(pubkey),
          }
        : {label: t`サインイン`, icon: LogIn, onPress: promptSignIn},
      {label: t`アカウント`, icon: KeyRound, onPress: () => go('Accounts')},
    ],
    [
      {label: t`ライブ`, icon: Radio, onPress: () => go('Live')},
      {label: t`バッジ`, icon: Award, onPress: () => go('Badges')},
      {label: t`設定`, icon: Settings, onPress: () => go('Settings')},
    ],
  )
}

export function AccountButton() {
  const {pubkey} = useSession()
  return (
    <Touchable
      testID="account-menu"
      aria-label={t`メニュー`}
      onPress={() => showAccountMenu(pubkey)}
      style={styles.button}>
      {pubkey ? <Avatar pubkey={pubkey} size={32} /> : <Thumbnail size={32} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
