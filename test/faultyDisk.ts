import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

const WRITERS = [
  AsyncStorage.multiSet,
  AsyncStorage.multiRemove,
  SecureStore.setItemAsync,
  SecureStore.deleteItemAsync,
]

/** Calls back before every write to either store, until stopped. Throwing fails the write. */
export function beforeEachWrite(listener) {
  const originals = WRITERS.map(writer => writer.getMockImplementation())
  WRITERS.forEach((writer, i) =>
    writer.mockImplementation(async (...args) => {
      listener({adds: i % 2 === 0})
      return originals[i](...args)
    }),
  )
  return () =>
    WRITERS.forEach((writer, i) => writer.mockImplementation(originals[i]))
}

/** Both stores as they are this instant: what a kill would leave. */
export const diskImage = () => ({
  rows: {...AsyncStorage.__INTERNAL_MOCK_STORAGE__},
  keychain: Object.fromEntries(SecureStore.entries),
})

export function restoreDisk({rows, keychain}) {
  AsyncStorage.__INTERNAL_MOCK_STORAGE__ = {...rows}
  SecureStore.entries.clear()
  for (const [key, value] of Object.entries(keychain))
    SecureStore.entries.set(key, value)
}
