import {t} from '@lingui/core/macro'
import {useIsFocused} from '@react-navigation/native'
import {format} from 'date-fns/format'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Users from 'lucide-react-native/icons/users'
import {useState} from 'react'
import {View} from 'react-native'

import {Button, IconButton} from '#/components/Button'
import {Screen} from '#/components/Screen'
import {EmptyState} from '#/components/States'
import {Text} from '#/components/Text'
import {monthOf, monthStart} from '#/nostr/journal'
import {useClock} from '#/state/clock'
import {setJournalMonth, useJournal} from '#/state/journal'
import {go} from '#/state/navigation'
import {attempt} from '#/state/overlays'
import {useSession} from '#/state/session'
import {HAIRLINE, space, themed} from '#/theme'

import {MonthPosts} from './MonthPosts'

const pickMembers = () => go('JournalMembers')

export function JournalScreen() {
  const styles = useStyles()
  const session = useSession()
  const journal = useJournal()
  const thisMonth = useClock(monthOf)
  const month = journal.month ?? thisMonth
  // A month is fetched once the picking is over, not again for every tick.
  const [members, setMembers] = useState(journal.memberPubkeys)
  if (useIsFocused() && members !== journal.memberPubkeys)
    setMembers(journal.memberPubkeys)
  const count = members.length

  function step(months: number) {
    const next = monthOf(monthStart(month, months))
    return attempt(() =>
      setJournalMonth(session, next < thisMonth ? next : null),
    )
  }

  return (
    <Screen title={t`ジャーナル`}>
      {count === 0 ? (
        <EmptyState
          icon={Users}
          message={t`メンバーがいません`}
          hint={t`選んだ人の投稿を、1か月ずつ日記のように読めます。だれを選んだかは公開されません。`}
          action={{label: t`メンバーを選ぶ`, onPress: pickMembers}}
        />
      ) : (
        <>
          <View style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              label={t`前の月`}
              onPress={() => step(-1)}
            />
            <Text testID="journal-month" aria-live="polite" bold size={16}>
              {format(monthStart(month) * 1000, t`y年M月`)}
            </Text>
            <IconButton
              icon={ChevronRight}
              label={t`次の月`}
              disabled={month >= thisMonth}
              onPress={() => step(1)}
            />
            <Button
              look="plain"
              size="small"
              icon={Users}
              label={t`${count}人`}
              description={t`メンバーを選ぶ（${count}人）`}
              onPress={pickMembers}
              style={styles.members}
            />
          </View>
          <MonthPosts
            key={month}
            members={members}
            month={month}
            isThisMonth={month === thisMonth}
          />
        </>
      )}
    </Screen>
  )
}

const useStyles = themed(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.xxs,
    paddingLeft: space.sm,
    paddingRight: space.lg,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  members: {marginLeft: 'auto'},
}))
