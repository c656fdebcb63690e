import {t} from '@lingui/core/macro'
import type {ReactNode} from 'react'
import {View} from 'react-native'

import {ProfileButton} from '#/components/ProfileButton'
import {Text} from '#/components/Text'
import {TouchableArea} from '#/components/Touchable'
import type {Row} from '#/nostr/notificationDigest'
import {HAIRLINE, radius, space, themed, TOUCH} from '#/theme'

import {NoticeIcon} from './Headline'

export const ICON_COLUMN = 44

/** The tint of a new row, and the line under a row unless it goes on below. */
export function useRowStyle({fresh}: Row, divided: boolean) {
  const styles = useStyles()
  return [divided && styles.divided, fresh > 0 && styles.fresh]
}

type Props = {
  row: Row
  /** Its people are listed below it. */
  continued?: boolean
  onPress(): void
  children: ReactNode
}

/** The icon column and the content beside it. */
export function RowFrame({row, continued, onPress, children}: Props) {
  const styles = useStyles()
  return (
    <TouchableArea
      testID={row.post ? 'notification-group' : 'notification-item'}
      onPress={onPress}
      style={[styles.row, useRowStyle(row, !continued)]}>
      <View style={styles.icon}>
        <NoticeIcon type={row.type} />
      </View>
      <View style={styles.main}>{children}</View>
    </TouchableArea>
  )
}

export function Face({pubkey}: {pubkey: string}) {
  return <ProfileButton pubkey={pubkey} size={35} style={useStyles().face} />
}

/** Says in words what the tint says in colour. */
export function NewMark({row: {fresh, grew}}: {row: Row}) {
  const styles = useStyles()
  if (fresh === 0) return null
  return (
    <View testID="notification-new" style={styles.mark}>
      <Text bold size={12} color="onAccent">
        {grew ? t`新着${fresh}件` : t`新着`}
      </Text>
    </View>
  )
}

const useStyles = themed(colors => ({
  row: {flexDirection: 'row', paddingVertical: 6, paddingRight: space.md},
  divided: {borderBottomWidth: HAIRLINE, borderColor: colors.divider},
  fresh: {backgroundColor: colors.accentFill, borderColor: colors.accentBorder},
  icon: {
    width: ICON_COLUMN,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  main: {flex: 1},
  face: {justifyContent: 'center'},
  mark: {
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}))
