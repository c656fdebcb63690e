import type {FlashListRef} from '@shopify/flash-list'
import type {RefObject} from 'react'

import type {Position} from '#/state/reading'

type List<Item> = RefObject<FlashListRef<Item> | null>

const STEADY_FRAMES = 4
const MOST_FRAMES = 30

/** The position at this scroll offset; none while the header is on screen. */
export function positionAt<Item>(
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
