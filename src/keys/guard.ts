import {isDefined} from '#/lib/collections'

import {containsKey} from './fingerprint'
import {readIndex} from './keyIndex'
import {testSecret} from './keyStore'
import {containsPiece, findTraces} from './keyTraces'
import {newKeyFingerprint, withNewKey} from './newKey'

/** A tag's value that is one whole id or pubkey. No like or follow should have every secret read. */
const ID_FIELD = /\0[0-9a-f]{64}(?=\0|$)/g

/**
 * Whether the text holds any nsec or ncryptsec, or part of a key on this
 * device, and so must not leave it. `\0` separates the fields of an event.
 */
export async function holdsSecret(text: string): Promise<boolean> {
  const {hasCode, runs} = findTraces(text.replace(ID_FIELD, ''))
  if (hasCode) return true
  const ids = text.match(ID_FIELD) ?? []
  if (runs.length + ids.length === 0) return false

  // Ids and pubkeys are hex too, so only known keys can be told apart. Storage that cannot be read knows none.
  const accounts = (await readIndex().catch(() => undefined))?.accounts ?? []
  if (runs.length > 0) {
    // The fingerprint of a piece could be guessed, and would weaken the key. So the key itself is compared.
    const all = runs.join(' ')
    const check = (secret: Uint8Array) => containsPiece(all, secret)
    const checks = [
      ...accounts.map(({pubkey}) => testSecret(pubkey, check)),
      withNewKey(check),
    ]
    const found = await Promise.all(checks.map(one => one.catch(() => false)))
    if (found.includes(true)) return true
  }
  const keys = [
    ...accounts.map(account => account.fingerprint),
    await newKeyFingerprint(),
  ].filter(isDefined)
  const hex = [...runs, ...ids].join(' ').match(/[0-9a-f]{64,}/g) ?? []
  return keys.length > 0 && hex.some(run => containsKey(run, keys))
}
