import {t} from '@lingui/core/macro'
import {View} from 'react-native'

import {PersonRow} from '#/components/PersonRow'
import {PostBody} from '#/components/post/PostBody'
import {Divider, Section} from '#/components/Row'
import {Screen, ScrollBody} from '#/components/Screen'
import {AbsentState, BadLinkState} from '#/components/States'
import {Text} from '#/components/Text'
import type {ScreenProps} from '#/lib/routes'
import {formatDateTime} from '#/locale/dates'
import {readEventCode} from '#/nostr/codes'
import type {NostrEvent} from '#/nostr/event'
import {useEvent, useSeenOn} from '#/state/queries/events'
import {space} from '#/theme'

function PostDetail({event}: {event: NostrEvent}) {
  const relays = useSeenOn(event.id)
  return (
    <ScrollBody>
      <PersonRow pubkey={event.pubkey} />
      <View style={{gap: space.md, padding: space.lg}}>
        <PostBody event={event} size={20} full />
        <Text color="secondary">{formatDateTime(event.created_at)}</Text>
      </View>
      <Divider />
      <Section title={t`この投稿を届けたリレー`}>
        {relays.map(relay => (
          <Text key={relay} testID="seen-on" selectable color="secondary">
            {relay}
          </Text>
        ))}
      </Section>
    </ScrollBody>
  )
}

export function PostScreen({route}: ScreenProps<'Post'>) {
  const pointer = readEventCode(route.params.code)
  const query = useEvent(pointer?.reference)
  const absent = pointer ? <AbsentState query={query} /> : <BadLinkState />
  return (
    <Screen title={t`投稿`}>
      {query.event ? <PostDetail event={query.event} /> : absent}
    </Screen>
  )
}
