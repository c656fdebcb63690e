import {t} from '@lingui/core/macro'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import {View} from 'react-native'

import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {PostRow} from '#/components/post/PostRow'
import {Text} from '#/components/Text'
import {TimelineList} from '#/components/TimelineList'
import {formatDay} from '#/locale/dates'
import {journalFilter, journalRows, type Month} from '#/nostr/journal'
import {useTimeline} from '#/state/queries/timeline'
import {space, themed} from '#/theme'

function DayHeading({day, count}: {day: number; count: number}) {
  const styles = useStyles()
  // The month's bar has the year.
  const date = formatDay(day, day)
  return (
    <View testID="journal-day" style={styles.day}>
      <Text role="heading" aria-level={2} bold>
        {date}
      </Text>
      <Text color="secondary">{t`${count}件`}</Text>
    </View>
  )
}

type Props = {members: string[]; month: Month; isThisMonth: boolean}

/** Every post of the month, paged to the end without being asked. */
export function MonthPosts({members, month, isThisMonth}: Props) {
  const styles = useStyles()
  const timeline = useTimeline({
    filters: [journalFilter(members, month)],
    whole: true,
    live: isThisMonth,
    cacheAs: `journal ${month}`,
  })
  const {phase, complete, failed} = timeline
  // The cache may hold the posts of someone who has since been unticked.
  const chosen = new Set(members)
  const posts = timeline.events.filter(post => chosen.has(post.pubkey))
  return (
    <TimelineList
      timeline={timeline}
      items={journalRows(posts)}
      keyOf={row => ('day' in row ? String(row.day) : row.id)}
      renderItem={row =>
        'day' in row ? <DayHeading {...row} /> : <PostRow event={row} />
      }
      skeletonTestID="journal-skeleton"
      header={
        phase === 'idle' && !complete && !failed ? (
          <Callout
            text={t`応答しないリレーがあるため、この月の投稿が欠けているかもしれません。`}
            style={styles.notice}>
            <Button size="small" label={t`再試行`} onPress={timeline.retry} />
          </Callout>
        ) : undefined
      }
      empty={{
        icon: CalendarDays,
        message: t`この月の投稿はありません`,
        hint: t`ほかの月を見るか、メンバーを増やしてみましょう。`,
      }}
    />
  )
}

const useStyles = themed(colors => ({
  day: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.raised,
  },
  notice: {margin: space.md},
}))
