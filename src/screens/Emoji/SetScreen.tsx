import {t} from '@lingui/core/macro'
import {FlashList} from '@shopify/flash-list'
import Users from 'lucide-react-native/icons/users'
import {useState} from 'react'
import {StyleSheet} from 'react-native'

import {Button} from '#/components/Button'
import {CodeScreen} from '#/components/CodeScreen'
import {DeleteButton} from '#/components/DeleteButton'
import {PersonRow} from '#/components/PersonRow'
import {Screen} from '#/components/Screen'
import {ErrorState, Skeleton} from '#/components/States'
import {Tabs} from '#/components/Tabs'
import {TimelineList} from '#/components/TimelineList'
import type {ScreenProps} from '#/lib/routes'
import {referenceCode} from '#/nostr/codes'
import {
  type EmojiSet,
  readEmojiList,
  readEmojiSet,
  setUsersFilter,
} from '#/nostr/emojiSet'
import {type NostrEvent, referenceOf} from '#/nostr/event'
import {setEmojiSetUsed} from '#/state/lists'
import {go} from '#/state/navigation'
import {useEmojiList} from '#/state/queries/emoji'
import {useEvents} from '#/state/queries/eventSet'
import {useFollows} from '#/state/queries/follows'
import {useTimeline} from '#/state/queries/timeline'
import {useSession} from '#/state/session'
import {space} from '#/theme'

import {EmojiRow} from './EmojiRow'
import {SetToggle} from './SetRow'

function FollowedUsers({address}: {address: string}) {
  const {follows, status, retry} = useFollows(useSession().pubkey)
  const timeline = useTimeline({
    filters: [setUsersFilter(address, follows)],
    arrivals: 'show',
    whole: true,
  })
  // A relay may match an old list from which the set has since been taken out.
  const lists = useEvents(timeline.events.map(referenceOf))
  if (status === 'loading') return <Skeleton rows={3} />
  if (status === 'failed') return <ErrorState onRetry={retry} />
  return (
    <TimelineList
      timeline={timeline}
      items={lists.filter(list => readEmojiList(list).sets.includes(address))}
      keyOf={list => list.pubkey}
      renderItem={list => <PersonRow testID="set-user" pubkey={list.pubkey} />}
      empty={{
        icon: Users,
        message:
          follows.length === 0
            ? t`フォローしている人がいません`
            : t`フォロー中の人は、まだ使っていません`,
      }}
    />
  )
}

function SetDetail({set, event}: {set: EmojiSet; event: NostrEvent}) {
  const session = useSession()
  const {pubkey} = session
  const [tab, setTab] = useState<'emoji' | 'users'>('emoji')
  const {address, name, author} = set
  const used = useEmojiList().sets.includes(address)
  return (
    <Screen
      title={name}
      actions={
        <DeleteButton
          event={event}
          effect={t`このセットを追加した人も使えなくなります。`}
          onDeleted={async () =>
            used && setEmojiSetUsed(session, address, false)
          }
        />
      }>
      <PersonRow pubkey={author}>
        {author === pubkey && (
          <Button
            size="small"
            look="plain"
            label={t`編集`}
            onPress={() => go('EmojiSetEditor', {code: referenceCode(address)})}
          />
        )}
        <SetToggle address={address} name={name} />
      </PersonRow>
      <Tabs
        selected={tab}
        onSelect={setTab}
        items={[
          {id: 'emoji', label: t`絵文字`},
          {id: 'users', label: t`フォロー中の利用者`, disabled: !pubkey},
        ]}
      />
      {tab === 'users' ? (
        <FollowedUsers address={address} />
      ) : (
        <FlashList
          tabIndex={0}
          data={set.emoji}
          keyExtractor={emoji => emoji.shortcode}
          renderItem={({item}) => <EmojiRow emoji={item} />}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  )
}

export function SetScreen({route}: ScreenProps<'EmojiSet'>) {
  return (
    <CodeScreen
      title={t`絵文字セット`}
      code={route.params.code}
      read={readEmojiSet}>
      {(set, event) => <SetDetail set={set} event={event} />}
    </CodeScreen>
  )
}

const styles = StyleSheet.create({
  list: {paddingVertical: space.sm, paddingHorizontal: space.lg},
})
