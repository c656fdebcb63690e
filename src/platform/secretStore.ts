import * as SecureStore from 'expo-secure-store'

import {STORAGE_NAME} from '#/lib/config'
import type {Stop} from '#/lib/signal'

// `requireAuthentication` is left off: it destroys the entry when the device's biometrics change.
const OPTIONS = {keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY}

const keyFor = (name: string) => `${STORAGE_NAME}.${name}`

/** The keychain or keystore. Names may hold letters, digits, `.`, `-` and `_`. */
export const secretStore = {
  /** Whether the operating system guards what is stored. */
  isKeychain: true,
  get: (name: string): Promise<string | null> =>
    SecureStore.getItemAsync(keyFor(name), OPTIONS),
  set: (name: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(keyFor(name), value, OPTIONS),
  remove: (name: string): Promise<void> =>
    SecureStore.deleteItemAsync(keyFor(name), OPTIONS),
  /** A phone runs one copy of the app. */
  onChangeElsewhere:
    (_listener: () => void): Stop =>
    () => {},
}
