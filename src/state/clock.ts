import {useSyncExternalStore} from 'react'
import {AppState} from 'react-native'

import {Signal} from '#/lib/signal'
import {nowSeconds} from '#/lib/time'

const TICK_MS = 10_000

const ticks = new Signal()
let now = nowSeconds()
let stopTicking: (() => void) | undefined

function tick(): void {
  now = nowSeconds()
  ticks.emit()
}

function subscribe(listener: () => void) {
  if (ticks.size === 0) {
    now = nowSeconds()
    const timer = setInterval(tick, TICK_MS)
    const appState = AppState.addEventListener('change', tick)
    stopTicking = () => {
      clearInterval(timer)
      appState.remove()
    }
  }
  const stop = ticks.listen(listener)
  return () => {
    stop()
    if (ticks.size === 0) stopTicking?.()
  }
}

/** A value worked out from the time in Unix seconds. Renders again only when that value changes. */
export function useClock<T extends string | number | boolean>(
  select: (now: number) => T,
): T {
  return useSyncExternalStore(subscribe, () => select(now))
}
