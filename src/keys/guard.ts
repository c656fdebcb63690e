import {isDefined} from '#/lib/collections'
import {fold} from '#/lib/text'

import {containsKey} from './fingerprint'
import {readIndex} from './keyIndex'
import {compact} from './keyText'
import {newKeyFingerprint} from './newKey'

// A search is sent as it is typed. With the pubkey known, the rest of a key can be worked out from about half of it.
const BROKEN_UP_NSEC = /n(crypt)?sec1[02-9ac-hj-np-z]{20}/g
const MISTYPED_NSEC = /n(crypt)?sec1[0-9a-z]{40}/g
/** A profile's fields arrive as JSON, and a link's as a URL. */
const ESCAPED_SPACE = /\\[nrt]|%(20|0[ad])/gi

/** As `nsec1xxxx…`, which guides to Nostr are full of. */
const isPlaceholder = (nsec: string) =>
  new Set(nsec.slice(nsec.indexOf('1') + 1)).size < 3

/** Whether the text holds any nsec or ncryptsec, or the hex of a key on this device, and so must not leave it. */
export async function holdsSecret(text: string): Promise<boolean> {
  const joined = compact(text.replace(ESCAPED_SPACE, ''))
  const nsecs = [
    ...(joined.match(BROKEN_UP_NSEC) ?? []),
    ...(fold(text).match(MISTYPED_NSEC) ?? []),
  ]
  if (!nsecs.every(isPlaceholder)) return true

  // Event ids and public keys are 64 hex digits too, so only known keys can be told apart.
  const runs = (joined.match(/[0-9a-f]+/g) ?? []).filter(
    run => run.length >= 64,
  )
  if (runs.length === 0) return false
  const {accounts} = await readIndex()
  const keys = [
    ...accounts.map(account => account.fingerprint),
    await newKeyFingerprint(),
  ].filter(isDefined)
  return runs.some(run => containsKey(run, keys))
}
