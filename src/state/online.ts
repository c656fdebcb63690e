import {t} from '@lingui/core/macro'
import {AppState} from 'react-native'
import {create} from 'zustand'

import {UserError} from '#/lib/errors'
import type {Stop} from '#/lib/signal'
import {watchNetwork} from '#/platform/network'

import {useSessionStore} from './session'

export const useOnline = create<boolean>(() => true)

export function assertOnline(): void {
  if (!useOnline.getState()) {
    throw new UserError(
      t`オフラインのため送信できません。接続が戻ってからお試しください。`,
    )
  }
}

/** Tracks the network, and wakes the sockets whenever it or the app comes back. */
export function watchConnectivity(): Stop {
  const session = () => useSessionStore.getState().session
  const report = (online: boolean) => {
    useOnline.setState(online, true)
    if (online) session()?.pool.wake()
  }
  let stopNetwork = watchNetwork(report)
  const appState = AppState.addEventListener('change', state => {
    if (state !== 'active') return
    // A change in the background may have gone unreported; a new watch reads the present state.
    stopNetwork()
    stopNetwork = watchNetwork(report)
    session()?.pool.wake()
  })
  return () => {
    stopNetwork()
    appState.remove()
  }
}
