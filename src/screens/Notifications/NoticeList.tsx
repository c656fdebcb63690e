import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list'
import {useEffect, useState} from 'react'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {Boundary} from '#/components/Boundary'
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
  // At the top, new rows push in; further down, what is being read stays put.
  const [scrolled, setScrolled] = useState(false)
  const {lines, hasMore} = linesOf(days, tab, reached, expanded)
  const nearEnd = last >= lines.length - NEAR_END

  useEffect(() => {
    if (!open) return
    const rows = lines
      .slice(first, last + 1)
      .flatMap(line => ('row' in line ? [line.row] : []))
    const timer = setTimeout(() => inbox.see([...new Set(rows)]), SEEN_AFTER_MS)
    return () => clearTimeout(timer)
  }, [inbox, open, lines, first, last])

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
    <FlashList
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
      maintainVisibleContentPosition={{disabled: !scrolled}}
      onScroll={({nativeEvent}) =>
        setScrolled(nativeEvent.contentOffset.y > AT_TOP)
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
  )
}
