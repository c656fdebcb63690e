import {t} from '@lingui/core/macro'
import {View} from 'react-native'

import {PersonRow} from '#/components/PersonRow'
import {FoundCard} from '#/components/post/EventCard'
import {PostBody} from '#/components/post/PostBody'
import {PostControls} from '#/components/post/PostControls'
import {ReactionSummary} from '#/components/reactions/ReactionSummary'
import {Divider} from '#/components/Row'
import {Text} from '#/components/Text'
import {formatDateTime} from '#/locale/dates'
import type {NostrEvent} from '#/nostr/event'
import {isMessage} from '#/nostr/family'
import {purposeOf} from '#/state/purpose'
import {useSeenOn} from '#/state/queries/events'
import {space, themed} from '#/theme'

/** The post whose thread is open: in full, with its reactions and the relays that delivered it. */
export function FocusedPost({event}: {event: NostrEvent}) {
  const styles = useStyles()
  const relays = useSeenOn(event.id)
  return (
    <View testID="post-detail">
      <PersonRow undivided pubkey={event.pubkey} />
      <View style={styles.body}>
        {isMessage(event) ? (
          <PostBody event={event} size={20} full />
        ) : (
          <FoundCard event={event} />
        )}
        <Text color="secondary">{formatDateTime(event.created_at)}</Text>
        {relays.length > 0 && (
          <View>
            <Text bold size={12} color="secondary">
              {t`この投稿を届けたリレー`}
            </Text>
            {relays.map(relay => (
              <Text
                key={relay}
                testID="seen-on"
                selectable
                size={12}
                color="secondary">
                {relay}
              </Text>
            ))}
          </View>
        )}
      </View>
      <ReactionSummary event={event} purpose={purposeOf(event)} compact />
      <Divider />
      <View style={styles.controls}>
        <PostControls event={event} size={22} />
      </View>
      <Divider />
    </View>
  )
}

const useStyles = themed(() => ({
  body: {
    gap: space.sm,
    paddingTop: space.xxs,
    paddingBottom: space.md,
    paddingHorizontal: space.lg,
  },
  controls: {paddingHorizontal: space.lg},
}))
