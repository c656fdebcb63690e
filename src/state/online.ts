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
  const stopNetwork = watchNetwork(online => {
    useOnline.setState(online, true)
    if (online) session()?.pool.wake()
  })
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') session()?.pool.wake()
  })
  return () => {
    stopNetwork()
    appState.remove()
  }
}
