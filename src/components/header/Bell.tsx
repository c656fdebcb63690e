import {t} from '@lingui/core/macro'
import {DrawerActions} from '@react-navigation/native'
import BellIcon from 'lucide-react-native/icons/bell'

import {rootNavigation} from '#/state/navigation'
import {useSession} from '#/state/session'
import {requireAccount} from '#/state/signIn'

import {IconButton} from '../Button'

export function Bell() {
  const session = useSession()
  return (
    <IconButton
      testID="notifications-open"
      icon={BellIcon}
      label={t`通知`}
      onPress={() =>
        requireAccount(session) &&
        rootNavigation.dispatch(DrawerActions.openDrawer())
      }
    />
  )
}
