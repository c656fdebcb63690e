import type {FlashListRef} from '@shopify/flash-list'
import {useEffect, useRef} from 'react'

/** How much of the row above stays in view. */
const PEEK = 160
/** A row that starts this near the top needs no scrolling. */
const IN_VIEW = 360
/** Rows are measured, and their pictures and names load, within this time. */
const SETTLE_MS = 2500

/**
 * Holds one row in view while rows arrive above it, until the user takes over.
 * `listProps` go on the list and `areaProps` on a view around it.
 */
export function useKeptInView<Item>(index: number) {
  const list = useRef<FlashListRef<Item>>(null)
  const holding = useRef(true)
  const touched = useRef(false)
  useEffect(() => {
    holding.current = true
    const timer = setTimeout(() => (holding.current = false), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [index])

  function hold() {
    const y = list.current?.getLayout(index)?.y ?? 0
    if (index > 0 && holding.current && !touched.current)
      list.current?.scrollToOffset({
        offset: y > IN_VIEW ? y - PEEK : 0,
        skipFirstItemOffset: y <= IN_VIEW,
      })
  }
  const release = () => void (touched.current = true)
  return {
    release,
    listProps: {ref: list, onContentSizeChange: hold},
    areaProps: {
      onTouchStart: release,
      onPointerDown: release,
      onWheel: release,
    },
  }
}
