import {t} from '@lingui/core/macro'
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more'
import Pencil from 'lucide-react-native/icons/pencil'
import {View} from 'react-native'

import {Avatar} from '#/components/Avatar'
import {FloatingButton} from '#/components/FloatingButton'
import {NameLine} from '#/components/NameLine'
import {Screen} from '#/components/Screen'
import {StatusCard} from '#/components/StatusCard'
import {Text} from '#/components/Text'
import {TimelineList} from '#/components/TimelineList'
import {Touchable} from '#/components/Touchable'
import {unique} from '#/lib/collections'
import {findDeletions} from '#/nostr/lookups'
import {
  groupStatuses,
  statusAddress,
  statusFilter,
  type StatusGroup,
} from '#/nostr/status'
import {go, openProfile} from '#/state/navigation'
import {useLookup} from '#/state/queries/events'
import {useEvents} from '#/state/queries/eventSet'
import {useTimeline, useVisibleEvents} from '#/state/queries/timeline'
import {useSession} from '#/state/session'
import {requireAccount} from '#/state/signIn'
import {HAIRLINE, space, themed, TOUCH} from '#/theme'

function Person({pubkey, events}: StatusGroup) {
  const styles = useStyles()
  const isOwn = useSession().pubkey === pubkey
  useLookup(findDeletions, events[0]?.id, 'status')
  useLookup(findDeletions, events[1]?.id, 'status')
  return (
    <View testID="status-group" style={styles.group}>
      <Touchable
        feedback="fade"
        onPress={() => openProfile(pubkey)}
        style={styles.person}>
        <Avatar pubkey={pubkey} size={35} />
        <NameLine pubkey={pubkey} size={16} />
        {isOwn && <Text color="link">{t`あなた`}</Text>}
      </Touchable>
      <View style={styles.cards}>
        {events.map(event => (
          <StatusCard key={event.id} event={event} />
        ))}
      </View>
    </View>
  )
}

export function StatusScreen() {
  const session = useSession()
  const {pubkey} = session
  const timeline = useTimeline({
    filters: [statusFilter()],
    purpose: 'status',
    arrivals: 'show',
    pageSize: 60,
    cacheAs: 'statuses',
  })
  // Asked for by address, since one's own may be older than any page read so far.
  const own = useVisibleEvents(
    useEvents(
      pubkey ? [statusAddress(pubkey), statusAddress(pubkey, 'music')] : [],
      'status',
    ),
  )
  return (
    <Screen title={t`ステータス`}>
      <TimelineList
        timeline={timeline}
        items={groupStatuses(unique([...own, ...timeline.events]))}
        keyOf={group => group.pubkey}
        renderItem={group => <Person {...group} />}
        empty={{
          icon: MessageCircleMore,
          message: t`まだステータスがありません`,
          hint: t`いまの様子を、ひとことで伝えてみましょう。`,
        }}
      />
      <FloatingButton
        icon={Pencil}
        label={t`ステータスを設定`}
        onPress={() => requireAccount(session) && go('StatusEdit')}
      />
    </Screen>
  )
}

const useStyles = themed(colors => ({
  group: {
    paddingTop: space.sm,
    paddingBottom: space.md,
    paddingHorizontal: space.lg,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH,
  },
  cards: {gap: space.sm, marginLeft: 45},
}))
