import {bytesToHex} from '@noble/hashes/utils.js'

import {fold} from '#/lib/text'

import {compact, groupsOf, writeNsec} from './keyText'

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

/** 64 bits of hex: too many to occur by chance, and too few to help in finding the rest. */
const PIECE = 16
const STRIDE = 4
const RUN = new RegExp(`[0-9a-z]{${PIECE},}`, 'g')
const KEY_LIKE = new RegExp(`[0-9a-f]{${PIECE}}|[1${ALPHABET}]{${PIECE}}`)

const bodyOf = (nsec: string) => nsec.slice(nsec.indexOf('1') + 1)

/** As `nsec1xxxx…`, which guides to Nostr are full of, or a row of zeros. */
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

/** Whether the text holds anybody's nsec or ncryptsec; and the stretches of it that could be part of a key. */
export function findTraces(text: string): {hasCode: boolean; runs: string[]} {
  const joined = compact(text.replace(ESCAPED_SPACE, ''))
  const runs = joined.replace(PUNCTUATION, '').match(RUN) ?? []
  const prefixed = [
    ...(joined.match(BROKEN_UP_NSEC) ?? []),
    ...(joined.includes('sec1') ? (fold(text).match(MISTYPED_NSEC) ?? []) : []),
  ]
  return {
    hasCode:
      !prefixed.map(bodyOf).every(isFiller) ||
      runs.some(run => run.match(BODY)?.some(containsBody)),
    runs: runs.filter(run => KEY_LIKE.test(run)),
  }
}

/** Whether the runs hold the first 16, or any 19, characters of this key: in hex, or as its nsec with or without group numbers. */
export function containsPiece(runs: string, secret: Uint8Array): boolean {
  const nsec = writeNsec(secret)
  const numbered = groupsOf(bodyOf(nsec)).map((group, i) => `${i + 2}${group}`)
  return [bytesToHex(secret), bodyOf(nsec), numbered.join('')].some(written => {
    for (let at = 0; at < written.length - PIECE + STRIDE; at += STRIDE) {
      const piece = written.slice(0, at + PIECE).slice(-PIECE)
      if (runs.includes(piece) && !isFiller(piece)) return true
    }
    return false
  })
}
