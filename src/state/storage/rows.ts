import {t} from '@lingui/core/macro'
import AsyncStorage from '@react-native-async-storage/async-storage'
import {create} from 'zustand'

import {STORAGE_NAME} from '#/lib/config'
import {UserError} from '#/lib/errors'
import {byteLength} from '#/lib/text'
import {onWriteElsewhere, withLock} from '#/platform/sharedStorage'

const RECORDS = `${STORAGE_NAME}/record/`
const CACHES = `${STORAGE_NAME}/cache/`
const UNREADABLE = `${STORAGE_NAME}/unreadable/`

/** Android writes a row of any size, but one past 2 MB fails every later read of all rows. */
const LARGEST_ROW_BYTES = 1_900_000

export const cacheKey = (owner: string): string => `${CACHES}${owner}/`

/** The text of every record, by `owner/name/id`, so that reading never waits. */
export const useRows = create<Record<string, string>>(() => ({}))

/** Removed accounts. Work still in flight must not write their rows back. */
const erased = new Set<string>()

/** For a key that is added again after its removal. */
export const allowRowsOf = (owner: string): void => void erased.delete(owner)

function remember(key: string, text: string | null): void {
  const {[key]: _, ...others} = useRows.getState()
  useRows.setState(text === null ? others : {...others, [key]: text}, true)
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix))
}

export async function loadRows(): Promise<void> {
  const pairs = await AsyncStorage.multiGet(await keysUnder(RECORDS))
  const rows = pairs.flatMap(([key, text]) =>
    text === null ? [] : [[key.slice(RECORDS.length), text]],
  )
  useRows.setState(Object.fromEntries(rows), true)
}

onWriteElsewhere((key, text) => {
  if (key.startsWith(RECORDS)) remember(key.slice(RECORDS.length), text)
})

/** What the user wrote comes before the cache: when storage is full, the cache goes. */
async function put(key: string, text: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, text)
  } catch {
    await AsyncStorage.multiRemove(await keysUnder(CACHES))
    await AsyncStorage.setItem(key, text)
  }
}

/** Changes one row from what is on disk. Text that `isReadable` rejects is first set aside. */
export function changeRow(
  key: string,
  isReadable: (text: string) => boolean,
  change: (text: string | null) => string | null,
): Promise<void> {
  return withLock('records', async () => {
    if (erased.has(key.slice(0, key.indexOf('/')))) return
    const before = await AsyncStorage.getItem(RECORDS + key)
    const after = change(before)
    if (after !== before) {
      if (after !== null && byteLength(after) > LARGEST_ROW_BYTES)
        throw new UserError(
          t`大きすぎるため、この端末に保存できません。内容を減らしてください。`,
        )
      if (before !== null && !isReadable(before))
        await put(`${UNREADABLE}${key}/${Date.now()}`, before)
      if (after === null) await AsyncStorage.removeItem(RECORDS + key)
      else await put(RECORDS + key, after)
    }
    if (after !== (useRows.getState()[key] ?? null)) remember(key, after)
  })
}

/** Erases every record and the cache of one account. */
export function eraseRowsOf(owner: string): Promise<void> {
  erased.add(owner)
  return withLock('records', async () => {
    for (const prefix of [RECORDS, CACHES, UNREADABLE]) {
      await AsyncStorage.multiRemove(await keysUnder(`${prefix}${owner}/`))
    }
    await loadRows()
  })
}
