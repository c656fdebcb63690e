// A relay that nothing listens on, so that no test can fall back to the public defaults.
process.env.EXPO_PUBLIC_RELAYS = 'ws://127.0.0.1:9'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

// The preset's own mock stores nothing.
jest.mock('expo-secure-store', () => {
  const entries = new Map()
  return {
    entries,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
    getItemAsync: jest.fn(async key => entries.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => {
      if (!/^[\w.-]+$/.test(key))
        throw new Error('Invalid key provided to SecureStore')
      entries.set(key, value)
    }),
    deleteItemAsync: jest.fn(async key => void entries.delete(key)),
  }
})

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({isConnected: true}),
  addNetworkStateListener: () => ({remove() {}}),
}))
