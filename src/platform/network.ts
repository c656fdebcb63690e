import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network'

import type {Stop} from '#/lib/signal'

/** Reports whether the device has a network, now and at each change. Contacts nobody. */
export function watchNetwork(listener: (online: boolean) => void): Stop {
  const report = (state: NetworkState) => listener(state.isConnected !== false)
  void getNetworkStateAsync().then(report, () => {})
  const subscription = addNetworkStateListener(report)
  return () => subscription.remove()
}
