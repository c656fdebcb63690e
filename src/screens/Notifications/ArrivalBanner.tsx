import {t} from '@lingui/core/macro'
import {useEffect, useState} from 'react'
import {AccessibilityInfo, View} from 'react-native'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {Text} from '#/components/Text'
import {Touchable} from '#/components/Touchable'
import {unique} from '#/lib/collections'
import type {Notice} from '#/nostr/notification'
import {openNotifications, useInbox} from '#/state/notifications'
import {createLocalPushService} from '#/state/notifications/push'
import {useSession} from '#/state/session'
import {HAIRLINE, radius, SHADOW, space, themed, TOUCH} from '#/theme'

import {Headline, NoticeIcon} from './Headline'

const SHOWN_MS = 4000

/** Announces what arrives while the drawer is closed. What comes while it shows is merged into it. */
export function ArrivalBanner() {
  const styles = useStyles()
  const session = useSession()
  const inbox = useInbox()
  const {top} = useSafeAreaInsets()
  const [notices, setNotices] = useState<Notice[]>([])
  useEffect(() => {
    const push = createLocalPushService(inbox)
    push.onNotification(raised =>
      setNotices(before => [...before, ...raised.notices]),
    )
    return push.register()
  }, [inbox])
  const newest = notices.at(-1)
  const isShown = !!newest
  // Timed from the first, so that a steady stream cannot keep the screen covered.
  useEffect(() => {
    if (!isShown) return
    AccessibilityInfo.announceForAccessibility(t`新しい通知があります`)
    const timer = setTimeout(() => setNotices([]), SHOWN_MS)
    return () => clearTimeout(timer)
  }, [isShown])
  if (!newest) return null

  const alike = notices.filter(({type}) => type === newest.type).reverse()
  const people = unique(alike.map(({pubkey}) => pubkey))
  const others = notices.length - alike.length
  return (
    <View role="status" style={[styles.stage, {top: top + 58}]}>
      <Touchable
        testID="notification-banner"
        onPress={() => openNotifications(session)}
        style={styles.banner}>
        <NoticeIcon type={newest.type} />
        <View style={styles.words}>
          <Headline type={newest.type} people={people} />
          {others > 0 && (
            <Text size={12} color="secondary">
              {t`ほかに${others}件の通知`}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  )
}

const useStyles = themed(colors => ({
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  banner: {
    ...SHADOW,
    maxWidth: '100%',
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: HAIRLINE,
    borderRadius: radius.sm,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  words: {flexShrink: 1},
}))
