import {t} from '@lingui/core/macro'
import X from 'lucide-react-native/icons/x'
import {useEffect, useState} from 'react'
import {StyleSheet, View} from 'react-native'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {Banners} from '#/components/Banners'
import {Button, IconButton} from '#/components/Button'
import {Tabs} from '#/components/Tabs'
import {Text} from '#/components/Text'
import {Toggle} from '#/components/Toggle'
import {
  closeNotifications,
  setFollowsOnly,
  useFollowsOnly,
  useInbox,
  useInboxState,
} from '#/state/notifications'
import {attempt} from '#/state/overlays'
import {useSession} from '#/state/session'
import {space, TOUCH} from '#/theme'

import type {TabId} from './lines'
import {NoticeList} from './NoticeList'
import {ICON_COLUMN} from './RowFrame'

const MOST_FACES = 5
/** For "+N" and the chevron after the avatars. */
const EXPANDER_ROOM = 80

/** The drawer's content. It is there while the drawer slides, but only an `open` one marks rows as read. */
export function NotificationPanel({
  open,
  width,
}: {
  open: boolean
  width: number
}) {
  const session = useSession()
  const inbox = useInbox()
  const {top, right} = useSafeAreaInsets()
  const [tab, setTab] = useState<TabId>('all')
  const followsOnly = useFollowsOnly()
  const hasNew = useInboxState(state => state.unread > 0 || state.tinted)
  const room = width - right - ICON_COLUMN - EXPANDER_ROOM
  useEffect(() => {
    inbox.setOpen(true)
    return () => inbox.setOpen(false)
  }, [inbox])
  return (
    <View
      testID="notifications"
      role="dialog"
      aria-label={t`通知`}
      onAccessibilityEscape={closeNotifications}
      style={[styles.panel, {paddingTop: top, paddingRight: right}]}>
      <View style={styles.header}>
        <Text role="heading" bold size={18} style={styles.title}>
          {t`通知`}
        </Text>
        {hasNew && (
          <Button
            look="ghost"
            size="small"
            label={t`すべて既読`}
            onPress={() => inbox.markAllRead()}
          />
        )}
        <IconButton icon={X} label={t`閉じる`} onPress={closeNotifications} />
      </View>
      <Banners />
      <Tabs
        selected={tab}
        onSelect={setTab}
        items={[
          {id: 'all', label: t`すべて`},
          {id: 'talk', label: t`返信など`},
          {id: 'reactions', label: t`リアクション`},
        ]}
      />
      <Toggle
        type="switch"
        label={t`フォロー中の人のみ`}
        value={followsOnly}
        onChange={on => attempt(() => setFollowsOnly(session, on))}
        style={styles.toggle}
      />
      <NoticeList
        key={`${tab} ${followsOnly}`}
        tab={tab}
        open={open}
        faces={Math.min(MOST_FACES, Math.floor(room / TOUCH))}
        emptyHint={
          followsOnly
            ? t`「フォロー中の人のみ」をオフにすると、ほかの人からの通知も表示します。`
            : t`返信やリアクションが届くと、ここに日ごとにまとまります。`
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: {flex: 1},
  toggle: {paddingHorizontal: space.lg},
})
