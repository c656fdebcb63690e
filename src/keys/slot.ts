import {secretStore} from '#/platform/secretStore'

import {SecureWriteError, writeChecked} from './writeChecked'

/** Where an entry is kept now, and what it holds. */
export type Slot = {name: string; text: string | null}

/** An entry that cannot be read may be readable tomorrow, so it is never replaced: a spare stands in for it. */
const spareOf = (name: string): string => `${name}.spare`

/** Rejects if the entry cannot be read and has no spare. */
export async function readSlot(name: string): Promise<Slot> {
  const spare = spareOf(name)
  const text = await secretStore.get(spare).catch(() => null)
  return text === null
    ? {name, text: await secretStore.get(name)}
    : {name: spare, text}
}

/**
 * Like `readSlot`, but starts a spare for an entry that cannot be read. A
 * locked keychain refuses that write too, so it never passes for an empty one.
 */
export async function openSlot(name: string, empty: string): Promise<Slot> {
  try {
    return await readSlot(name)
  } catch {
    const spare = spareOf(name)
    const taken = await secretStore.get(spare).catch(() => 'unreadable')
    if (taken !== null) throw new SecureWriteError()
    await writeChecked(spare, empty).catch(async (error: unknown) => {
      await secretStore.remove(spare).catch(() => {})
      throw error
    })
    return {name: spare, text: empty}
  }
}
