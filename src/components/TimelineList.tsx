import {t} from '@lingui/core/macro'
import {useScrollToTop} from '@react-navigation/native'
import {FlashList} from '@shopify/flash-list'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react'
import {StyleSheet, View} from 'react-native'

import {type NostrEvent, referenceOf} from '#/nostr/event'
import {BESIDE_KEYBOARD} from '#/platform/keyboard'
import type {TimelineResult} from '#/state/queries/timeline'
import {space} from '#/theme'

import {Boundary} from './Boundary'
import {Button} from './Button'
import {Callout} from './Callout'
import {FLOATING_BUTTON_ROOM} from './FloatingButton'
import {PullToRefresh} from './PullToRefresh'
import {
  type EmptyProps,
  EmptyState,
  ErrorState,
  NoRelaysState,
  Skeleton,
  Spinner,
} from './States'

type Props<Item> = {
  timeline: TimelineResult
  items: readonly Item[]
  keyOf(item: Item): string
  renderItem(item: Item): ReactNode
  empty: EmptyProps
  header?: ReactElement
  skeletonTestID?: string
}

/** How many pages are fetched unasked while each adds nothing that can be shown. */
const MOST_FRUITLESS_PAGES = 5
const AT_TOP = 8

/** A timeline's rows, or rows made from it, with paging and every loading, empty and error state. */
export function TimelineList<Item>({
  timeline,
  items,
  keyOf,
  renderItem,
  empty,
  header,
  skeletonTestID,
}: Props<Item>) {
  const {phase, hasMore, heldCount, loadOlder} = timeline
  // At the top, new rows push in; further down, what is being read stays put.
  const [scrolled, setScrolled] = useState(false)

  // Going to the top starts a new list there; a scroll would race with that anchoring and stop short.
  const [starts, setStarts] = useState(0)
  function startAtTop() {
    setStarts(count => count + 1)
    setScrolled(false)
  }
  // A mouse cannot pull, so the open tab refreshes a list that is at its top.
  useScrollToTop({
    current: {scrollToTop: scrolled ? startAtTop : timeline.refresh},
  })

  // A page can be all duplicates or all muted, and then the list reports its end no second time.
  const end = useRef({count: 0, pages: 0})
  useEffect(() => {
    const stuck =
      phase === 'idle' && hasMore && end.current.count >= items.length
    if (stuck && end.current.pages++ < MOST_FRUITLESS_PAGES) void loadOlder()
  }, [phase, hasMore, items.length, loadOlder])

  function footer() {
    if (!timeline.hasRelays) return <NoRelaysState />
    if (phase !== 'idle') {
      if (items.length === 0) return <Skeleton testID={skeletonTestID} />
      return phase === 'refreshing' ? null : <Spinner />
    }
    if (hasMore)
      return <Button look="ghost" label={t`さらに表示`} onPress={loadOlder} />
    if (items.length === 0) {
      return timeline.answered ? (
        <EmptyState {...empty} />
      ) : (
        <ErrorState onRetry={timeline.retry} />
      )
    }
    return timeline.failed ? (
      <Callout
        text={t`リレーから応答がないため、続きを読み込めません。`}
        style={styles.strip}>
        <Button size="small" label={t`再試行`} onPress={timeline.retry} />
      </Callout>
    ) : null
  }

  return (
    <View style={styles.fill}>
      <FlashList
        key={starts}
        data={items}
        keyExtractor={keyOf}
        renderItem={({item}) => (
          <Boundary resetKey={item}>{renderItem(item)}</Boundary>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<View style={styles.footer}>{footer()}</View>}
        maintainVisibleContentPosition={{disabled: !scrolled}}
        onScroll={({nativeEvent}) =>
          setScrolled(nativeEvent.contentOffset.y > AT_TOP)
        }
        {...BESIDE_KEYBOARD}
        onEndReachedThreshold={2}
        onEndReached={() => {
          end.current = {count: items.length, pages: 0}
          void loadOlder()
        }}
        refreshControl={
          <PullToRefresh
            refreshing={phase === 'refreshing'}
            onRefresh={timeline.refresh}
          />
        }
      />
      {heldCount > 0 && (
        <Button
          size="small"
          icon={ArrowUp}
          label={heldCount > 99 ? t`新着99件以上` : t`新着${heldCount}件`}
          style={styles.pill}
          onPress={() => {
            startAtTop()
            timeline.reveal()
          }}
        />
      )}
    </View>
  )
}

/** A `TimelineList` with a row for each event. */
export function EventList(props: Omit<Props<NostrEvent>, 'items' | 'keyOf'>) {
  return (
    <TimelineList
      {...props}
      items={props.timeline.events}
      keyOf={referenceOf}
    />
  )
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {paddingBottom: FLOATING_BUTTON_ROOM},
  strip: {margin: space.lg},
  pill: {position: 'absolute', top: space.xs, alignSelf: 'center'},
})
