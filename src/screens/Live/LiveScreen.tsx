import {t} from '@lingui/core/macro'
import Radio from 'lucide-react-native/icons/radio'
import {useState} from 'react'
import {View} from 'react-native'

import {Avatar, Thumbnail} from '#/components/Avatar'
import {PersonName} from '#/components/PersonName'
import {Screen} from '#/components/Screen'
import {Tabs} from '#/components/Tabs'
import {Text} from '#/components/Text'
import {TimelineList} from '#/components/TimelineList'
import {Touchable} from '#/components/Touchable'
import {
  listLiveEvents,
  LIVE_STATES,
  type LiveEvent,
  liveEventsFilter,
  type LiveState,
  STALE_AFTER,
} from '#/nostr/live'
import {findDeletions} from '#/nostr/lookups'
import {contentWarningOf} from '#/nostr/note'
import {useClock} from '#/state/clock'
import {openEvent} from '#/state/navigation'
import {useLookup} from '#/state/queries/events'
import {useTimeline} from '#/state/queries/timeline'
import {useMuteRule} from '#/state/visibility'
import {HAIRLINE, radius, space, themed} from '#/theme'

import {LiveHeading} from './LiveHeading'
import {stateLabel} from './wording'

function LiveRow({live, state}: {live: LiveEvent; state: LiveState}) {
  const styles = useStyles()
  useLookup(findDeletions, live.address, 'live')
  return (
    <Touchable
      testID="live-row"
      onPress={() => openEvent(live.event)}
      style={styles.row}>
      <Thumbnail
        url={
          contentWarningOf(live.event) === undefined ? live.image : undefined
        }
        size={80}
        radius={radius.md}
        fallback={Radio}
      />
      <View style={styles.text}>
        <LiveHeading live={live} state={state} />
        <View style={styles.host}>
          <Avatar pubkey={live.host} size={18} />
          <Text color="secondary" numberOfLines={1} style={styles.name}>
            <PersonName pubkey={live.host} size={14} />
          </Text>
        </View>
      </View>
    </Touchable>
  )
}

const emptyMessage = (state: LiveState) =>
  ({
    live: t`配信中のライブはありません`,
    planned: t`予定されているライブはありません`,
    ended: t`終了したライブはありません`,
  })[state]

export function LiveScreen() {
  const [state, setState] = useState<LiveState>('live')
  const now = useClock(time => time - (time % 60))
  // Relays cannot filter by state, so the three tabs share one list.
  const timeline = useTimeline({
    filters: [liveEventsFilter],
    purpose: 'live',
    arrivals: 'show',
    pageSize: 100,
    cacheAs: 'live',
  })
  const {hidesUser} = useMuteRule()
  const broadcasts = listLiveEvents(timeline.events, state, now).filter(
    live => !hidesUser(live.host),
  )
  const oldest = timeline.events.at(-1)?.created_at ?? now
  const pastAllOnAir = state === 'live' && now - oldest > STALE_AFTER
  return (
    <Screen title={t`ライブ`}>
      <Tabs
        selected={state}
        onSelect={setState}
        items={LIVE_STATES.map(id => ({id, label: stateLabel(id)}))}
      />
      <TimelineList
        key={state}
        timeline={pastAllOnAir ? {...timeline, hasMore: false} : timeline}
        items={broadcasts}
        keyOf={live => live.address}
        renderItem={live => <LiveRow live={live} state={state} />}
        empty={{
          icon: Radio,
          message: emptyMessage(state),
          hint: t`ほかのタブを見るか、設定でライブのリレーを追加してみましょう。`,
        }}
      />
    </Screen>
  )
}

const useStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  text: {flex: 1, gap: 6},
  host: {flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {flexShrink: 1},
}))
