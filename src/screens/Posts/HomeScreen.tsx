import {t} from '@lingui/core/macro'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import SquarePen from 'lucide-react-native/icons/square-pen'
import Users from 'lucide-react-native/icons/users'
import {useState} from 'react'

import {Callout} from '#/components/Callout'
import {FloatingButton} from '#/components/FloatingButton'
import {PendingPosts} from '#/components/post/PendingPosts'
import {PostRow} from '#/components/post/PostRow'
import {RelayListOffer} from '#/components/RelayListOffer'
import {Screen} from '#/components/Screen'
import {Skeleton} from '#/components/States'
import {Tabs} from '#/components/Tabs'
import {EventList} from '#/components/TimelineList'
import type {NostrEvent} from '#/nostr/event'
import type {Filter} from '#/nostr/filter'
import {authorsFeedFilter, globalFeedFilter} from '#/nostr/note'
import {withoutRepeatedReposts} from '#/nostr/repost'
import {go} from '#/state/navigation'
import {useFollows} from '#/state/queries/follows'
import {useFirstScreenLookups} from '#/state/queries/responses'
import {type TimelineResult, useTimeline} from '#/state/queries/timeline'
import {useSession} from '#/state/session'
import {requireAccount} from '#/state/signIn'
import {space} from '#/theme'

const renderPost = (event: NostrEvent) => <PostRow event={event} />

function useFeed(filter: Filter, cacheAs: string): TimelineResult {
  const timeline = useTimeline({filters: [filter], cacheAs})
  const events = withoutRepeatedReposts(timeline.events)
  useFirstScreenLookups(events)
  return {...timeline, events}
}

function Notices() {
  return (
    <>
      <RelayListOffer />
      <PendingPosts />
    </>
  )
}

function GlobalFeed() {
  return (
    <EventList
      timeline={useFeed(globalFeedFilter, 'global')}
      renderItem={renderPost}
      header={<Notices />}
      skeletonTestID="feed-skeleton"
      empty={{
        icon: MessageSquareText,
        message: t`まだ投稿がありません`,
        hint: t`最初の投稿を書いてみましょう。`,
      }}
    />
  )
}

function FollowingFeed({pubkey}: {pubkey: string}) {
  const {follows, status} = useFollows(pubkey)
  const timeline = useFeed(authorsFeedFilter([pubkey, ...follows]), 'following')
  if (status === 'loading' && timeline.events.length === 0)
    return <Skeleton testID="feed-skeleton" />
  const alone =
    follows.length === 0 && (status === 'found' || status === 'missing')
  const message = alone
    ? t`フォローしている人がいません`
    : t`まだ投稿がありません`
  const hint = t`グローバルや検索で、気になる人を見つけましょう。`
  return (
    <EventList
      timeline={timeline}
      renderItem={renderPost}
      header={
        <>
          <Notices />
          {/* The user's own posts keep the list from being empty. */}
          {alone && timeline.events.length > 0 && (
            <Callout text={`${message}\n${hint}`} style={{margin: space.md}} />
          )}
        </>
      }
      skeletonTestID="feed-skeleton"
      empty={{icon: Users, message, hint}}
    />
  )
}

export function HomeScreen() {
  const session = useSession()
  const {pubkey} = session
  const [feed, setFeed] = useState<'global' | 'following'>('global')
  return (
    <Screen title={t`ホーム`}>
      <Tabs
        selected={feed}
        onSelect={setFeed}
        items={[
          {id: 'global', label: t`グローバル`},
          {id: 'following', label: t`フォロー中`, disabled: !pubkey},
        ]}
      />
      {feed === 'following' && pubkey ? (
        <FollowingFeed pubkey={pubkey} />
      ) : (
        <GlobalFeed />
      )}
      <FloatingButton
        testID="compose-open"
        icon={SquarePen}
        label={t`投稿を書く`}
        onPress={() => requireAccount(session) && go('Compose')}
      />
    </Screen>
  )
}
