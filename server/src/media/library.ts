import {createHash} from 'node:crypto'

import {logFault, Refusal} from '../refusal.ts'
import {cleanJpeg} from './clean.ts'
import type {Store} from './store.ts'

/** Other copies of the server, and the operator, change the store too. */
const RECOUNT_MS = 10 * 60_000

/** Makes the function that cleans an uploaded file, stores it within the quota and returns its name. */
export async function openLibrary(store: Store, quotaBytes: number) {
  let used = await store.totalBytes()
  setInterval(() => {
    store.totalBytes().then(
      total => (used = total),
      error => logFault('to count the stored images', error),
    )
  }, RECOUNT_MS).unref()

  async function add(file: string): Promise<string> {
    const bytes = await cleanJpeg(file)
    const name = `${createHash('sha256').update(bytes).digest('hex')}.jpg`
    if (await store.has(name)) return name
    if (used + bytes.length > quotaBytes)
      throw new Refusal(507, 'The image store is full')
    await store.write(name, bytes)
    used += bytes.length
    return name
  }

  // One at a time: that bounds memory, and no two uploads can claim the same room.
  let queue: Promise<unknown> = Promise.resolve()
  return (file: string, wanted: () => boolean): Promise<string> => {
    const added = queue.then(() => {
      if (!wanted()) throw new Refusal(408, 'The sender has gone')
      return add(file)
    })
    queue = added.catch(() => {})
    return added
  }
}
