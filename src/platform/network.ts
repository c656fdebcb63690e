import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network'

import type {Stop} from '#/lib/signal'

/** Reports whether the device has a network, now and at each change. Contacts nobody. */
export function watchNetwork(listener: (online: boolean) => void): Stop {
  // Android calls a transport that it has no name for, such as USB or satellite, not connected.
  const report = ({isConnected, isInternetReachable}: NetworkState) =>
    listener(isConnected !== false || isInternetReachable === true)
  void getNetworkStateAsync().then(report, () => {})
  const subscription = addNetworkStateListener(report)
  return () => subscription.remove()
}
