import {t} from '@lingui/core/macro'
import {useEffect} from 'react'
import {View} from 'react-native'

import {Text} from '#/components/Text'
import {useClock} from '#/state/clock'
import {useInbox, useInboxState} from '#/state/notifications'
import {progressOfDay} from '#/state/notifications/source'
import {HAIRLINE, space, themed} from '#/theme'

import {dayLabel} from './wording'

/** `pinned` is the copy that sticks to the top, which screen readers skip. */
export function DayHeading({start, pinned}: {start: number; pinned: boolean}) {
  const styles = useStyles()
  const inbox = useInbox()
  const label = useClock(now => dayLabel(start, now))
  const progress = useInboxState(({relays = []}) =>
    progressOfDay(relays, start),
  )
  // A day that comes into view is fetched whole, however many pages it takes.
  useEffect(() => inbox.collector.reach(start), [inbox, start])
  useEffect(() => {
    if (progress !== 'loading') inbox.collector.recheck(start)
  }, [inbox, start, progress])
  return (
    <View
      testID={pinned ? 'notification-pinned-day' : undefined}
      aria-hidden={pinned}
      style={styles.bar}>
      <Text
        testID={pinned ? undefined : 'notification-day'}
        role="heading"
        aria-level={2}
        bold
        color="secondary">
        {label}
      </Text>
      {progress !== 'complete' && (
        <Text size={12} color="secondary">
          {progress === 'loading' ? t`集計中…` : t`一部を取得できません`}
        </Text>
      )}
    </View>
  )
}

const useStyles = themed(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingVertical: 6,
    paddingHorizontal: space.lg,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
}))
