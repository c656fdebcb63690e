import {t} from '@lingui/core/macro'
import Hash from 'lucide-react-native/icons/hash'

import {Callout} from '#/components/Callout'
import {PostRow} from '#/components/post/PostRow'
import {Screen} from '#/components/Screen'
import {Skeleton} from '#/components/States'
import {EventList} from '#/components/TimelineList'
import type {ScreenProps} from '#/lib/routes'
import {hashtagFilter} from '#/nostr/search'
import {useSendable} from '#/state/queries/search'
import {useTimeline} from '#/state/queries/timeline'
import {space} from '#/theme'

function TaggedPosts({tag}: {tag: string}) {
  return (
    <EventList
      timeline={useTimeline({filters: [hashtagFilter(tag)]})}
      renderItem={event => <PostRow event={event} />}
      empty={{icon: Hash, message: t`このタグの投稿はまだありません`}}
    />
  )
}

export function HashtagPosts({tag}: {tag: string}) {
  const {sendable, message} = useSendable(tag)
  if (message)
    return <Callout tone="error" text={message} style={{margin: space.lg}} />
  return sendable ? <TaggedPosts key={tag} tag={tag} /> : <Skeleton />
}

export function HashtagScreen({route}: ScreenProps<'Hashtag'>) {
  const {tag} = route.params
  return (
    <Screen title={`#${tag}`}>
      <HashtagPosts tag={tag} />
    </Screen>
  )
}
