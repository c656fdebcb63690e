import {t} from '@lingui/core/macro'
import {FlashList, type FlashListRef} from '@shopify/flash-list'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import {type RefObject, useEffect, useRef} from 'react'
import {ScrollView, StyleSheet, View} from 'react-native'

import type {NostrEvent} from '#/nostr/event'
import {BESIDE_KEYBOARD} from '#/platform/keyboard'
import type {TimelineResult} from '#/state/queries/timeline'

import {Boundary} from '../Boundary'
import {Button} from '../Button'
import {EmptyState, ErrorState, NoRelaysState, Skeleton} from '../States'
import {MessageRow} from './MessageRow'

type Props = {
  timeline: TimelineResult
  /** Oldest first. */
  messages: readonly NostrEvent[]
  list: RefObject<FlashListRef<NostrEvent> | null>
}

/** At the bottom, new messages push in; further up, what is being read stays put. */
const FOLLOW_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
}

const NEAR_END = 80
export const PAGE_SIZE = 50
const MOST_UNASKED_PAGES = 3

function Earlier({timeline}: Pick<Props, 'timeline'>) {
  const busy = timeline.phase !== 'idle'
  if (!busy && !timeline.hasMore && !timeline.failed) return null
  return (
    <Button
      look="ghost"
      size="small"
      busy={busy}
      label={
        timeline.failed
          ? t`以前のメッセージを再読み込み`
          : t`以前のメッセージを表示`
      }
      onPress={timeline.failed ? timeline.retry : timeline.loadOlder}
    />
  )
}

function NoMessages({timeline}: Pick<Props, 'timeline'>) {
  if (!timeline.hasRelays) return <NoRelaysState />
  if (timeline.phase !== 'idle') return <Skeleton rows={4} />
  if (timeline.hasMore) return <Earlier timeline={timeline} />
  if (!timeline.answered) return <ErrorState onRetry={timeline.retry} />
  return (
    <EmptyState
      icon={MessagesSquare}
      message={t`まだメッセージがありません`}
      hint={t`最初のひとことを送ってみましょう。`}
    />
  )
}

export function MessageList({timeline, messages, list}: Props) {
  const atEnd = useRef(true)
  // Only an empty page proves that a short room has nothing earlier, so it is asked for at once.
  const {phase, hasMore, loadOlder} = timeline
  const isShort = timeline.events.length < PAGE_SIZE
  const unasked = useRef(MOST_UNASKED_PAGES)
  useEffect(() => {
    if (phase === 'idle' && hasMore && isShort && unasked.current-- > 0)
      void loadOlder()
  }, [phase, hasMore, isShort, loadOlder])
  // The keyboard or a growing send box must not cover the newest message.
  function keepEndInView() {
    if (atEnd.current) list.current?.scrollToEnd({animated: false})
  }
  return (
    <View style={styles.fill} onLayout={keepEndInView}>
      {messages.length === 0 ? (
        <ScrollView {...BESIDE_KEYBOARD}>
          <NoMessages timeline={timeline} />
        </ScrollView>
      ) : (
        <FlashList
          ref={list}
          onScroll={({
            nativeEvent: {contentOffset, contentSize, layoutMeasurement},
          }) => {
            atEnd.current =
              contentSize.height - contentOffset.y - layoutMeasurement.height <
              NEAR_END
          }}
          data={messages}
          keyExtractor={event => event.id}
          renderItem={({item}) => (
            <Boundary resetKey={item}>
              <MessageRow event={item} />
            </Boundary>
          )}
          ListHeaderComponent={
            <View style={styles.top}>
              <Earlier timeline={timeline} />
            </View>
          }
          maintainVisibleContentPosition={FOLLOW_THE_END}
          onStartReached={timeline.loadOlder}
          onStartReachedThreshold={0.5}
          {...BESIDE_KEYBOARD}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  // One height with or without its button, so that the messages do not shift.
  top: {minHeight: 52, alignItems: 'center', justifyContent: 'center'},
})
