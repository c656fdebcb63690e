import {t} from '@lingui/core/macro'
import type {FlashListRef} from '@shopify/flash-list'
import {type ReactNode, useRef} from 'react'
import {ScrollView, View} from 'react-native'
import {KeyboardAvoidingView} from 'react-native-keyboard-controller'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {nowSeconds} from '#/lib/time'
import {type NostrEvent, stampAfter, type Template} from '#/nostr/event'
import type {Filter} from '#/nostr/filter'
import {noteTemplate} from '#/nostr/note'
import {publish} from '#/state/publish'
import {purposeOf} from '#/state/purpose'
import {useCustomEmoji} from '#/state/queries/emoji'
import {useSeenOn} from '#/state/queries/events'
import {useTimeline} from '#/state/queries/timeline'
import {useSession} from '#/state/session'
import {promptSignIn} from '#/state/signIn'
import {HAIRLINE, space, themed} from '#/theme'

import {Button} from '../Button'
import {PendingPosts} from '../post/PendingPosts'
import {MessageList, PAGE_SIZE} from './MessageList'
import {SendBox} from './SendBox'

type Props = {
  /** The channel's or the broadcast's own event. */
  room: NostrEvent
  filter: Filter
  /** Whether a message belongs here and is to be shown. */
  holds(message: NostrEvent): boolean
  /** Turns a text and its tags into this room's message. `relay` has the room. */
  address(relay: string, text: Template): Template
  /** Stays above the messages, and gives way when the keyboard needs the room. */
  children?: ReactNode
}

/** A channel's room or a live chat. It fills a `Screen` that has no footer. */
export function Chat({room, filter, holds, address, children}: Props) {
  const styles = useStyles()
  const {bottom} = useSafeAreaInsets()
  const session = useSession()
  const purpose = purposeOf(room)
  const [relay = ''] = useSeenOn(room.id)
  const emoji = useCustomEmoji().flatMap(group => group.emoji)
  const timeline = useTimeline({
    filters: [filter],
    purpose,
    arrivals: 'show',
    pageSize: PAGE_SIZE,
    cacheAs: `chat ${JSON.stringify(filter)}`,
  })
  const messages = timeline.events.filter(holds).reverse()

  const list = useRef<FlashListRef<NostrEvent>>(null)
  const lastSent = useRef<NostrEvent>(undefined)
  async function send(text: string) {
    const template = address(relay, noteTemplate(text, {emoji}))
    // Within one second the order would be left to chance.
    const created_at = stampAfter(lastSent.current, nowSeconds())
    const sent = await publish(session, {...template, created_at}, {purpose})
    lastSent.current = sent.event
    list.current?.scrollToEnd({animated: false})
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room left for that is given back.
      keyboardVerticalOffset={-bottom}
      style={styles.fill}>
      <View style={styles.above}>{children}</View>
      <MessageList list={list} timeline={timeline} messages={messages} />
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.unsent}>
        <PendingPosts only={holds} />
      </ScrollView>
      <View style={[styles.bar, {paddingBottom: bottom + space.sm}]}>
        {session.pubkey ? (
          <SendBox onSend={send} />
        ) : (
          <Button
            look="plain"
            label={t`サインインして参加`}
            onPress={promptSignIn}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  )
}

const useStyles = themed(colors => ({
  fill: {flex: 1},
  above: {flexShrink: 1, overflow: 'hidden'},
  unsent: {flexGrow: 0, maxHeight: '40%'},
  bar: {
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: HAIRLINE,
    borderColor: colors.divider,
  },
}))
