import {t} from '@lingui/core/macro'
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import {useEffect, useEffectEvent, useRef, useState} from 'react'
import {AppState, StyleSheet, View} from 'react-native'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {Boundary} from '#/components/Boundary'
import {Button} from '#/components/Button'
import {unique} from '#/lib/collections'
import {useInbox, useInboxState} from '#/state/notifications'
import {space} from '#/theme'

import {DayHeading} from './DayHeading'
import {GroupEnd, GroupRow, ReactorLine} from './GroupRow'
import {ItemRow} from './ItemRow'
import {type Expansion, type Line, linesOf, type TabId} from './lines'
import {ListEnd} from './ListEnd'

const NEAR_END = 15
const AT_TOP = 8
/** A row counts as seen once it has been on screen this long. */
const SEEN_AFTER_MS = 400
const VIEWABILITY = {minimumViewTime: 0, itemVisiblePercentThreshold: 20}

type Props = {tab: TabId; open: boolean; faces: number; emptyHint: string}

export function NoticeList({tab, open, faces, emptyHint}: Props) {
  const inbox = useInbox()
  const days = useInboxState(state => state.days)
  const {bottom} = useSafeAreaInsets()
  const [reached, setReached] = useState(Infinity)
  const [expanded, setExpanded] = useState<
    Record<string, Expansion | undefined>
  >({})
  const [[first, last], setInView] = useState([0, -1])
  // At the top, new rows push in; further down, they wait behind a pill.
  const [ceiling, setCeiling] = useState(Infinity)
  const {lines, hasMore, held} = linesOf(
    days,
    tab,
    {ceiling, reached},
    expanded,
  )
  const topRank = lines.find(line => 'row' in line)?.row.rank ?? Infinity
  const list = useRef<FlashListRef<Line>>(null)
  const nearEnd = last >= lines.length - NEAR_END

  const inView = unique(
    lines
      .slice(first, last + 1)
      .flatMap(line => ('row' in line ? [line.row] : [])),
  )
  const see = useEffectEvent(() => {
    if (AppState.currentState !== 'background') inbox.see(inView)
  })
  const keysInView = inView.map(({key}) => key).join()
  const hasUnread = inView.some(({unread}) => unread)
  // Not restarted by each arrival, or a steady stream would keep everything unread.
  useEffect(() => {
    if (!open) return
    const timer = setInterval(() => {
      see()
      if (!hasUnread) clearInterval(timer)
    }, SEEN_AFTER_MS)
    return () => clearInterval(timer)
  }, [open, keysInView, hasUnread])

  const onExpand = (key: string, expansion: Expansion | undefined) =>
    setExpanded(before => ({...before, [key]: expansion}))

  function draw({item, target}: ListRenderItemInfo<Line>) {
    const {key: _, ...line} = item
    switch (line.type) {
      case 'day':
        return <DayHeading {...line} pinned={target === 'StickyHeader'} />
      case 'item':
        return <ItemRow {...line} />
      case 'group':
        return <GroupRow {...line} faces={faces} onExpand={onExpand} />
      case 'reactor':
        return <ReactorLine {...line} />
      case 'end':
        return <GroupEnd {...line} onExpand={onExpand} />
    }
  }

  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        testID="notification-list"
        data={lines}
        keyExtractor={line => line.key}
        getItemType={line => line.type}
        renderItem={info => (
          <Boundary resetKey={info.item}>{draw(info)}</Boundary>
        )}
        stickyHeaderIndices={lines.flatMap((line, i) =>
          line.type === 'day' ? [i] : [],
        )}
        maintainVisibleContentPosition={{disabled: ceiling === Infinity}}
        onScroll={({nativeEvent}) =>
          setCeiling(nativeEvent.contentOffset.y > AT_TOP ? topRank : Infinity)
        }
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={({viewableItems}) => {
          const indices = viewableItems.flatMap(({index}) => index ?? [])
          if (indices.length > 0)
            setInView([Math.min(...indices), Math.max(...indices)])
          const ranks = viewableItems.map(({item}) =>
            item && 'row' in item ? item.row.rank : Infinity,
          )
          setReached(before => Math.min(before, ...ranks))
        }}
        contentContainerStyle={{paddingBottom: bottom + space.xl}}
        ListFooterComponent={
          hasMore ? null : (
            <ListEnd count={lines.length} inView={nearEnd} hint={emptyHint} />
          )
        }
      />
      {held > 0 && (
        <Button
          size="small"
          icon={ArrowUp}
          label={held > 99 ? t`新着99件以上` : t`新着${held}件`}
          style={styles.pill}
          onPress={() =>
            list.current?.scrollToOffset({offset: 0, animated: false})
          }
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  pill: {position: 'absolute', top: space.xxxl, alignSelf: 'center', zIndex: 3},
})
