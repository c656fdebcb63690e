import {NavigationContext} from '@react-navigation/native'
import type {FlashListRef} from '@shopify/flash-list'
import {type RefObject, use, useEffect, useRef} from 'react'
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
} from 'react-native'

import type {Position} from '#/state/reading'

type List<Item> = RefObject<FlashListRef<Item> | null>

const STEADY_FRAMES = 4
const MOST_FRAMES = 30

/** The position at this scroll offset; none while the header is on screen. */
function positionAt<Item>(
  {current: list}: List<Item>,
  scrolled: number,
): Position | undefined {
  if (!list) return undefined
  const y = scrolled - list.getFirstItemOffset()
  const index = list.getFirstVisibleIndex()
  const top = list.getLayout(index)?.y
  return y > 0 && top !== undefined ? {index, offset: y - top} : undefined
}

/** The rows above are only estimated until drawn, so this follows its row until that stops moving. */
export async function scrollToPosition<Item>(
  list: List<Item>,
  {index, offset}: Position,
): Promise<void> {
  await list.current?.scrollToIndex({index, viewOffset: offset})
  let steady = 0
  for (let frame = 0; frame < MOST_FRAMES && steady < STEADY_FRAMES; frame++) {
    await new Promise(resolve => requestAnimationFrame(resolve))
    const {current} = list
    const row = current?.getLayout(index)
    if (!current || !row) return
    const target = current.getFirstItemOffset() + row.y + offset
    if (Math.abs(current.getAbsoluteLastScrollOffset() - target) < 1) steady++
    else {
      steady = 0
      current.scrollToOffset({offset: target, animated: false})
    }
  }
}

/** Starts the list at `startAt`, reports where it is, and keeps it there while another screen is on top. */
export function usePosition<Item>(
  list: List<Item>,
  startAt: Position | undefined,
  onMove: ((position: Position | undefined) => void) | undefined,
) {
  const navigation = use(NavigationContext)
  const last = useRef(startAt)
  const restoring = useRef(false)

  async function restore() {
    const position = last.current
    const count = list.current?.props.data?.length
    if (!position || !count) return
    restoring.current = true
    // Comments may not have arrived yet, and an edit may have shortened the article.
    await scrollToPosition(
      list,
      position.index < count ? position : {index: count - 1, offset: 0},
    )
    restoring.current = false
  }

  // A browser lays out no screen beneath the top one, so the list loses its heights.
  useEffect(() =>
    Platform.OS === 'web'
      ? navigation?.addListener('focus', () => {
          restoring.current = !!last.current
          requestAnimationFrame(() => void restore())
        })
      : undefined,
  )

  function onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    if (restoring.current || navigation?.isFocused() === false) return
    last.current = positionAt(list, nativeEvent.contentOffset.y)
    onMove?.(last.current)
  }

  return {restore, onScroll}
}
