import {isDefined} from '#/lib/collections'

import {containsKey} from './fingerprint'
import {readIndex} from './keyIndex'
import {findTraces} from './keyTraces'
import {newKeyFingerprint} from './newKey'

/** Whether the text holds any nsec or ncryptsec, or half the hex of a key on this device, and so must not leave it. */
export async function holdsSecret(text: string): Promise<boolean> {
  const {hasCode, hexRuns} = findTraces(text)
  if (hasCode) return true
  if (hexRuns.length === 0) return false

  // Ids and pubkeys are hex too, so only known keys can be told apart. Storage that cannot be read knows none.
  const accounts = (await readIndex().catch(() => undefined))?.accounts ?? []
  const keys = [
    ...accounts.map(account => account.fingerprint),
    await newKeyFingerprint(),
  ].filter(isDefined)
  return keys.length > 0 && hexRuns.some(run => containsKey(run, keys))
}
