import {t} from '@lingui/core/macro'
import {useEffect} from 'react'
import {FlatList, StyleSheet, View} from 'react-native'

import {Avatar} from '#/components/Avatar'
import {Chat} from '#/components/chat/Chat'
import {RoomAbout} from '#/components/chat/RoomAbout'
import {CodeScreen} from '#/components/CodeScreen'
import {PersonName} from '#/components/PersonName'
import {Divider} from '#/components/Row'
import {Screen} from '#/components/Screen'
import {Text} from '#/components/Text'
import {Touchable} from '#/components/Touchable'
import type {ScreenProps} from '#/lib/routes'
import {
  isLiveMessageIn,
  liveChatFilter,
  type LiveEvent,
  liveMessageTemplate,
  liveStateOf,
  type Participant,
  readLiveEvent,
} from '#/nostr/live'
import {findEvents} from '#/nostr/lookups'
import {useClock} from '#/state/clock'
import {openProfile} from '#/state/navigation'
import {useReadRelays} from '#/state/relays'
import {useSession} from '#/state/session'
import {useMuteRule} from '#/state/visibility'
import {space, TOUCH} from '#/theme'

import {LiveHeading} from './LiveHeading'
import {Stream} from './Stream'
import {roleLabel} from './wording'

function ParticipantChip({pubkey, role}: Participant) {
  return (
    <Touchable
      testID="participant"
      onPress={() => openProfile(pubkey)}
      style={styles.chip}>
      <Avatar pubkey={pubkey} size={28} />
      <View style={styles.names}>
        <Text bold size={12} numberOfLines={1}>
          <PersonName pubkey={pubkey} size={12} />
        </Text>
        <Text size={12} color="secondary">
          {roleLabel(role)}
        </Text>
      </View>
    </Touchable>
  )
}

function Broadcast({live}: {live: LiveEvent}) {
  const {address} = live
  const {owner, pool} = useSession()
  const relays = useReadRelays(owner, 'live')
  const {hidesUser} = useMuteRule()
  const state = useClock(now => liveStateOf(live, now))
  // Its start, its end and its participants all come as new versions of the event.
  useEffect(
    () => pool.watch(relays, findEvents([address]), {}),
    [pool, relays, address],
  )
  return (
    <Screen title={t`ライブ`}>
      <Chat
        room={live.event}
        filter={liveChatFilter(address)}
        holds={message => isLiveMessageIn(message, address)}
        address={(relay, text) => liveMessageTemplate(address, relay, text)}>
        <Stream key={state} live={live} state={state} />
        <RoomAbout
          about={live.summary || t`説明はありません。`}
          heading={
            <View style={styles.fill}>
              <LiveHeading live={live} state={state} />
            </View>
          }
        />
        <FlatList
          horizontal
          aria-label={t`参加者`}
          data={live.participants.filter(({pubkey}) => !hidesUser(pubkey))}
          keyExtractor={({pubkey}) => pubkey}
          renderItem={({item}) => <ParticipantChip {...item} />}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.chips}
        />
        <Divider />
      </Chat>
    </Screen>
  )
}

export function LiveEventScreen({route}: ScreenProps<'LiveEvent'>) {
  return (
    <CodeScreen title={t`ライブ`} code={route.params.code} read={readLiveEvent}>
      {live => <Broadcast live={live} />}
    </CodeScreen>
  )
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  strip: {flexGrow: 0, flexShrink: 0},
  chips: {paddingHorizontal: space.sm},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
  },
  names: {maxWidth: 120},
})
