import {t} from '@lingui/core/macro'
import {FlashList} from '@shopify/flash-list'
import {useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {Boundary} from '#/components/Boundary'
import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {AbsentCard, useShown} from '#/components/post/EventCard'
import {PendingPosts} from '#/components/post/PendingPosts'
import {PostRow} from '#/components/post/PostRow'
import {Spinner} from '#/components/States'
import {Text} from '#/components/Text'
import type {EventPointer} from '#/nostr/codes'
import type {PlacedReply} from '#/nostr/conversation'
import type {NostrEvent} from '#/nostr/event'
import {namesOf} from '#/nostr/responses'
import {readThread} from '#/nostr/thread'
import {useThread} from '#/state/queries/thread'
import {space} from '#/theme'

import {FocusedPost} from './FocusedPost'
import {useKeptInView} from './useKeptInView'

const ANCESTORS_AT_ONCE = 15

type Item = {key: string} & (
  | {type: 'ancestor'; pointer: EventPointer}
  | {type: 'focus'}
  | {type: 'reply'; reply: PlacedReply; continued: boolean}
)

function Ancestor({pointer}: {pointer: EventPointer}) {
  const shown = useShown(pointer)
  return shown.event ? (
    <PostRow event={shown.event} inContext continued />
  ) : (
    <View style={styles.absent}>
      <AbsentCard pointer={pointer} shown={shown} />
    </View>
  )
}

/** A post between its ancestors and its replies. */
export function Thread({event}: {event: NostrEvent}) {
  const {ancestors, replies, status, retry} = useThread(event)
  const [most, setMost] = useState(ANCESTORS_AT_ONCE)
  const above = ancestors.slice(0, most).reverse()
  const items: Item[] = [
    ...above.map(
      pointer => ({type: 'ancestor', key: pointer.reference, pointer}) as const,
    ),
    {type: 'focus', key: event.id},
    ...replies.map((reply, i) => ({
      type: 'reply' as const,
      key: reply.event.id,
      reply,
      continued: replies[i + 1]?.continues ?? false,
    })),
  ]

  // Ancestors arrive after the post, and would push it off the screen.
  const {listProps, areaProps, release} = useKeptInView<Item>(above.length)

  function renderItem(item: Item) {
    if (item.type === 'ancestor') return <Ancestor pointer={item.pointer} />
    if (item.type === 'focus') return <FocusedPost event={event} />
    const {reply, continued} = item
    return (
      <PostRow
        event={reply.event}
        inContext={reply.direct || reply.continues}
        continued={continued}
      />
    )
  }

  const answersThis = (pending: NostrEvent) => {
    const parent = readThread(pending)?.parent.reference ?? ''
    return (
      namesOf(event).includes(parent) || items.some(({key}) => key === parent)
    )
  }

  return (
    <View style={styles.fill} {...areaProps}>
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={({item}) => (
          <Boundary resetKey={item.key}>{renderItem(item)}</Boundary>
        )}
        ListHeaderComponent={
          ancestors.length > most ? (
            <Button
              look="ghost"
              label={t`前の投稿を表示`}
              onPress={() => {
                release()
                setMost(most + ANCESTORS_AT_ONCE)
              }}
            />
          ) : null
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <PendingPosts only={answersThis} />
            {status === 'loading' && <Spinner />}
            {status === 'failed' && (
              <Callout
                text={t`リレーから応答がないため、返信を読み込めません。`}
                style={styles.strip}>
                <Button size="small" label={t`再試行`} onPress={retry} />
              </Callout>
            )}
            {status === 'done' && replies.length === 0 && (
              <Text center color="secondary" style={styles.strip}>
                {t`まだ返信はありません`}
              </Text>
            )}
          </View>
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  absent: {paddingTop: space.md, paddingHorizontal: space.lg},
  footer: {paddingBottom: space.xxxl},
  strip: {margin: space.lg},
})
