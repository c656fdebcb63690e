import {fold} from '#/lib/text'

import {HALF} from './fingerprint'
import {compact, writeNsec} from './keyText'

// A search is sent as it is typed. With the pubkey known, the rest of a key can be worked out from about half of it.
const BROKEN_UP_NSEC = /n(crypt)?sec1[02-9ac-hj-np-z]{20}/g
const MISTYPED_NSEC = /n(crypt)?sec1[0-9a-z]{40}/g
/** A profile's fields arrive as JSON, and a link's as a URL. */
const ESCAPED_SPACE = /\\[nrt]|%(20|0[ad])/gi
/** What people put between the groups of a code, or after their numbers. */
const PUNCTUATION = /[.:,、)番]/g

const ALPHABET = 'qpzry9x8gf2tvdw0s3jn54khce6mua7l'
const GENERATORS = [0x3b6a57b2, 0x26508e6d, 0x1ea119fa, 0x3d4233dd, 0x2a1462b3]
const BODY_LENGTH = 58
const BODY = new RegExp(`[${ALPHABET}]{${BODY_LENGTH},}`, 'g')
const HEX_RUN = new RegExp(`[0-9a-f]{${HALF},}`, 'g')

const bodyOf = (nsec: string) => nsec.slice(nsec.indexOf('1') + 1)

/** As `nsec1xxxx…`, which guides to Nostr are full of. */
const isFiller = (text: string) => new Set(text).size < 3

const FEEDBACK = [...ALPHABET].map((_, top) =>
  GENERATORS.reduce((sum, g, bit) => ((top >> bit) & 1 ? sum ^ g : sum), 0),
)
const shift = (sum: number) =>
  ((sum & 0x1ffffff) << 5) ^ (FEEDBACK[sum >> 25] as number)
const checksumOf = (text: string) =>
  [...text].reduce((sum, letter) => shift(sum) ^ ALPHABET.indexOf(letter), 0)

/** What the body of every nsec sums to, and that of no other kind of code. */
const NSEC_SUM = checksumOf(bodyOf(writeNsec(new Uint8Array(32))))
/** What each letter is worth by the time it leaves the window. */
const LEAVING = Object.fromEntries(
  [...ALPHABET].map(letter => [
    letter,
    checksumOf(letter + 'q'.repeat(BODY_LENGTH)),
  ]),
)

/** Bech32's checksum is linear, so it can slide along a run at one step a letter. */
function containsBody(run: string): boolean {
  let sum = 0
  for (let i = 0; i < run.length; i++) {
    const leaving = LEAVING[run.charAt(i - BODY_LENGTH)] ?? 0
    sum = shift(sum) ^ ALPHABET.indexOf(run.charAt(i)) ^ leaving
    // The last letter before the checksum holds one bit of the key and four zeros.
    if (sum === NSEC_SUM && 'qs'.includes(run.charAt(i - 6))) return true
  }
  return false
}

/** Whether the text holds anybody's nsec or ncryptsec; and its runs of hex that could be half a key. */
export function findTraces(text: string): {
  hasCode: boolean
  hexRuns: string[]
} {
  const joined = compact(text.replace(ESCAPED_SPACE, ''))
  const bare = joined.replace(PUNCTUATION, '')
  const prefixed = [
    ...(joined.match(BROKEN_UP_NSEC) ?? []),
    ...(joined.includes('sec1') ? (fold(text).match(MISTYPED_NSEC) ?? []) : []),
  ]
  return {
    hasCode:
      !prefixed.map(bodyOf).every(isFiller) ||
      (bare.match(BODY) ?? []).some(containsBody),
    hexRuns: bare.match(HEX_RUN) ?? [],
  }
}
