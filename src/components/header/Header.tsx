import {t} from '@lingui/core/macro'
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import Search from 'lucide-react-native/icons/search'
import type {ReactNode} from 'react'
import {useWindowDimensions, View} from 'react-native'

import {go} from '#/state/navigation'
import {HAIRLINE, space, themed} from '#/theme'

import {IconButton} from '../Button'
import {Text} from '../Text'
import {AccountButton} from './AccountButton'
import {Bell} from './Bell'

export type HeaderProps = {
  title: string
  /** Replaces the back button or the account's avatar. */
  leading?: ReactNode
  /** The screen's own buttons, before the bell. */
  actions?: ReactNode
}

const NARROW = 360

export function Header({title, leading, actions}: HeaderProps) {
  const styles = useStyles()
  const navigation = useNavigation()
  const {key} = useRoute()
  const isFirst = useNavigationState(state => state.routes[0]?.key === key)
  const crowded = useWindowDimensions().width < NARROW && !!actions
  return (
    <View style={styles.header}>
      {leading ??
        (isFirst ? (
          <AccountButton />
        ) : (
          <IconButton
            icon={ArrowLeft}
            label={t`戻る`}
            onPress={navigation.goBack}
          />
        ))}
      <Text
        role="heading"
        bold
        size={crowded ? 16 : 18}
        numberOfLines={2}
        style={[styles.title, crowded && styles.crowded]}>
        {title}
      </Text>
      {actions}
      {isFirst && (
        <IconButton
          icon={Search}
          label={t`検索`}
          onPress={() => go('Search')}
        />
      )}
      <Bell />
    </View>
  )
}

const useStyles = themed(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: space.sm,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  title: {flex: 1, marginHorizontal: space.sm, marginVertical: space.xs},
  crowded: {marginHorizontal: space.xxs},
}))
