import {createStore, del, get, set} from 'idb-keyval'

import {STORAGE_NAME} from '#/lib/config'
import type {Stop} from '#/lib/signal'

type Sealed = {key: CryptoKey; iv: Uint8Array<ArrayBuffer>; data: ArrayBuffer}

const database = createStore(`${STORAGE_NAME}-secrets`, 'secrets')
const otherTabs = new BroadcastChannel(`${STORAGE_NAME}-secrets`)

/** IndexedDB, each value encrypted under its own key that scripts can use but not export. */
export const secretStore = {
  isKeychain: false,
  async get(name: string): Promise<string | null> {
    const sealed = await get<Sealed>(name, database)
    if (!sealed) return null
    const {key, iv, data} = sealed
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({name: 'AES-GCM', iv}, key, data),
    )
  },
  async set(name: string, value: string): Promise<void> {
    const key = await crypto.subtle.generateKey(
      {name: 'AES-GCM', length: 256},
      false,
      ['encrypt', 'decrypt'],
    )
    const iv = crypto.getRandomValues(new Uint8Array(12))
    const data = await crypto.subtle.encrypt(
      {name: 'AES-GCM', iv},
      key,
      new TextEncoder().encode(value),
    )
    await set(name, {key, iv, data} satisfies Sealed, database)
    otherTabs.postMessage(null)
    // Without this a browser that is short of space may clear the key unasked.
    navigator.storage.persist().catch(() => {})
  },
  remove: (name: string): Promise<void> => del(name, database),
  onChangeElsewhere(listener: () => void): Stop {
    otherTabs.addEventListener('message', listener)
    return () => otherTabs.removeEventListener('message', listener)
  },
}
