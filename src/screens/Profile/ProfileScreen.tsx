import {t} from '@lingui/core/macro'
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import Newspaper from 'lucide-react-native/icons/newspaper'
import VolumeOff from 'lucide-react-native/icons/volume-off'
import {useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {ArticleRow} from '#/components/ArticleRow'
import {PostRow} from '#/components/post/PostRow'
import {Screen, ScrollBody} from '#/components/Screen'
import {BadLinkState, EmptyState} from '#/components/States'
import {StatusCard} from '#/components/StatusCard'
import {Tabs} from '#/components/Tabs'
import {TimelineList} from '#/components/TimelineList'
import {UnsentList} from '#/components/UnsentList'
import type {ScreenProps} from '#/lib/routes'
import {articlesFilter} from '#/nostr/article'
import {readPersonCode} from '#/nostr/codes'
import {type NostrEvent, referenceOf} from '#/nostr/event'
import {Kind} from '#/nostr/kinds'
import {authorsFeedFilter} from '#/nostr/note'
import {groupStatuses, statusFilter} from '#/nostr/status'
import {useMutes} from '#/state/lists'
import {useTimeline} from '#/state/queries/timeline'
import {useSession} from '#/state/session'
import {space} from '#/theme'

import {ProfileHeader} from './ProfileHeader'

/** Each is also the purpose whose relays hold it. */
type Part = 'feed' | 'article' | 'status'

const partsOf = (pubkey: string) => ({
  feed: {
    filter: authorsFeedFilter([pubkey]),
    render: (event: NostrEvent) => <PostRow event={event} />,
    empty: {icon: MessageSquareText, message: t`まだ投稿がありません`},
  },
  article: {
    filter: articlesFilter({author: pubkey}),
    render: (event: NostrEvent) => <ArticleRow event={event} />,
    empty: {icon: Newspaper, message: t`まだ記事がありません`},
  },
  status: {
    filter: statusFilter([pubkey]),
    render: (event: NostrEvent) => (
      <View style={styles.status}>
        <StatusCard event={event} />
      </View>
    ),
    empty: {icon: MessageCircleMore, message: t`ステータスはありません`},
  },
})

function Activity({pubkey}: {pubkey: string}) {
  const isMine = useSession().pubkey === pubkey
  const [part, setPart] = useState<Part>('feed')
  const {filter, render, empty} = partsOf(pubkey)[part]
  const timeline = useTimeline({filters: [filter], purpose: part})
  const {events} = timeline
  return (
    <TimelineList
      timeline={timeline}
      items={
        part === 'status' ? (groupStatuses(events)[0]?.events ?? []) : events
      }
      keyOf={referenceOf}
      renderItem={render}
      empty={empty}
      header={
        <>
          <ProfileHeader pubkey={pubkey} />
          <UnsentList kind={isMine ? Kind.Profile : Kind.Follows} />
          <Tabs
            selected={part}
            onSelect={setPart}
            items={[
              {id: 'feed', label: t`投稿`},
              {id: 'article', label: t`記事`},
              {id: 'status', label: t`ステータス`},
            ]}
          />
        </>
      }
    />
  )
}

export function ProfileScreen({route}: ScreenProps<'Profile'>) {
  const pubkey = readPersonCode(route.params.code)?.pubkey
  const me = useSession().pubkey
  const {users} = useMutes()
  return (
    <Screen title={t`プロフィール`}>
      {!pubkey ? (
        <BadLinkState />
      ) : pubkey !== me && users.includes(pubkey) ? (
        <ScrollBody>
          <ProfileHeader pubkey={pubkey} />
          <EmptyState
            icon={VolumeOff}
            message={t`この人をミュートしています`}
            hint={t`ミュートを解除すると、投稿を表示します。`}
          />
        </ScrollBody>
      ) : (
        <Activity pubkey={pubkey} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  status: {paddingHorizontal: space.lg, paddingTop: space.md},
})
