import {t} from '@lingui/core/macro'
import BellIcon from 'lucide-react-native/icons/bell'
import {View} from 'react-native'

import {openNotifications, useInboxState} from '#/state/notifications'
import {useSession} from '#/state/session'
import {radius, space, themed} from '#/theme'

import {IconButton} from '../Button'
import {Text} from '../Text'

const MOST = 99

/** Opens the drawer, and counts its unread rows. */
export function Bell() {
  const styles = useStyles()
  const session = useSession()
  const unread = useInboxState(state => Math.min(state.unread, MOST + 1))
  const count = unread > MOST ? `${MOST}+` : String(unread)
  return (
    <IconButton
      testID="notifications-open"
      icon={BellIcon}
      label={unread > 0 ? t`通知、未読${count}件` : t`通知`}
      onPress={() => openNotifications(session)}>
      {unread > 0 && (
        <View testID="notifications-unread" style={styles.count}>
          <Text bold size={10} color="onAccent" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      )}
    </IconButton>
  )
}

const useStyles = themed(colors => ({
  count: {
    position: 'absolute',
    top: space.xxs,
    right: 0,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}))
