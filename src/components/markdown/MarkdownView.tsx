import {t} from '@lingui/core/macro'
import {NavigationContext} from '@react-navigation/native'
import {FlashList, type FlashListRef} from '@shopify/flash-list'
import {
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react'
import {StyleSheet, useWindowDimensions, View} from 'react-native'

import {type Block, readOutline} from '#/lib/markdown/blocks'
import type {Tag} from '#/nostr/event'
import {go, openLink} from '#/state/navigation'
import {showToast} from '#/state/overlays'
import type {Position} from '#/state/reading'
import {COLUMN, space} from '#/theme'

import {Boundary} from '../Boundary'
import {BlockView} from './BlockView'
import {type Reading, ReadingContext} from './context'
import {scrollToPosition, usePosition} from './position'
import {usePreviewed} from './previewed'
import {findHeading, plainText, readParts} from './runs'
import {useDrawDistance} from './useDrawDistance'

type Props = {
  body: string
  tags?: readonly Tag[]
  header?: ReactElement
  footer?: ReactElement
  /** Keyed rows between the body and the footer, virtualised like the body. */
  after?: readonly ReactElement[]
  /** The naddr of a published article, which lets its tables have links of their own. */
  code?: string
  startAt?: Position
  onMove?(position: Position | undefined): void
}

type Item = Block | ReactElement

const NONE: readonly never[] = []
const isBlock = (item: Item): item is Block => 'frames' in item

/** An article's Markdown as a virtualised list that fills its parent. */
export function MarkdownView({
  body,
  tags = NONE,
  header,
  footer,
  after = NONE,
  code,
  startAt,
  onMove,
}: Props) {
  const list = useRef<FlashListRef<Item>>(null)
  const {blocks, env} = useMemo(() => readOutline(body), [body])
  const items = useMemo(() => [...blocks, ...after], [blocks, after])
  const windowWidth = useWindowDimensions().width
  const [width, setWidth] = useState(Math.min(windowWidth, COLUMN))
  const room = width - 2 * space.lg

  // From iOS 26 a swipe anywhere goes back, which would take a table's own swipe.
  const navigation = use(NavigationContext)
  useEffect(
    () => navigation?.setOptions({fullScreenGestureEnabled: false}),
    [navigation],
  )

  const reading = useMemo((): Reading => {
    const scope = {env, tags}
    function follow(href: string) {
      if (!href.startsWith('#')) return openLink(href)
      const headings = blocks.filter(block => block.type === 'heading')
      const texts = headings.map(({source}) =>
        plainText(readParts(source, scope, {cards: false})),
      )
      const heading = headings[findHeading(texts, href)]
      if (heading)
        void scrollToPosition(list, {index: blocks.indexOf(heading), offset: 0})
      else if (href === '#') list.current?.scrollToTop()
      else showToast(t`リンク先の見出しが見つかりません。`)
    }
    return {scope, follow}
  }, [blocks, env, tags])

  const onExpand = useCallback(
    (index: number) => {
      if (!code) usePreviewed.setState({body, tags})
      const tables = blocks.slice(0, index + 1).filter(b => b.type === 'table')
      go('ArticleTable', {number: String(tables.length), ...(code && {code})})
    },
    [blocks, body, code, tags],
  )
  useEffect(
    () => (code ? undefined : () => usePreviewed.setState({}, true)),
    [code],
  )

  const {restore, onScroll} = usePosition(list, startAt, onMove)
  const {drawDistance, onLoad} = useDrawDistance()

  return (
    <View
      testID="article-body"
      style={styles.fill}
      // A screen beneath another measures nothing in a browser.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setWidth(layout.width)
      }>
      <ReadingContext value={reading}>
        <FlashList
          ref={list}
          data={items}
          extraData={room}
          keyExtractor={(item, index) =>
            isBlock(item) ? String(index) : `after ${item.key}`
          }
          getItemType={item => (isBlock(item) ? item.type : 'after')}
          renderItem={({item, index}) => (
            <Boundary resetKey={item}>
              {isBlock(item) ? (
                // The key keeps one table's scroll from being recycled into the next.
                <BlockView
                  key={index}
                  block={item}
                  index={index}
                  room={room}
                  onExpand={onExpand}
                />
              ) : (
                item
              )}
            </Boundary>
          )}
          ListHeaderComponent={header}
          ListFooterComponent={<View style={styles.footer}>{footer}</View>}
          drawDistance={drawDistance}
          onLoad={() => {
            onLoad()
            void restore()
          }}
          onScroll={onScroll}
          keyboardShouldPersistTaps="handled"
        />
      </ReadingContext>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {paddingBottom: space.xxxl},
})
