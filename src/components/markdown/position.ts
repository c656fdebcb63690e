import type {FlashListRef} from '@shopify/flash-list'
import {type RefObject, useRef} from 'react'
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native'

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

/** Starts the list at `startAt`, and reports where it is. */
export function usePosition<Item>(
  list: List<Item>,
  startAt: Position | undefined,
  onMove: ((position: Position | undefined) => void) | undefined,
) {
  const restoring = useRef(false)

  async function restore() {
    const count = list.current?.props.data?.length
    if (!startAt || !count) return
    restoring.current = true
    // Comments may not have arrived yet, and an edit may have shortened the article.
    await scrollToPosition(
      list,
      startAt.index < count ? startAt : {index: count - 1, offset: 0},
    )
    restoring.current = false
  }

  function onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    if (!restoring.current)
      onMove?.(positionAt(list, nativeEvent.contentOffset.y))
  }

  return {restore, onScroll}
}
