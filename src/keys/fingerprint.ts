import {z} from 'zod'

import {digestOf} from '#/lib/digest'

/** Recognises a secret key's hex without holding it. */
export const fingerprintSchema = z.object({
  digest: z.string(),
  /** The key modulo a small prime. It slides along a text, so that hardly any window needs hashing. */
  remainder: z.number(),
})

export type Fingerprint = z.infer<typeof fingerprintSchema>

const DIGITS = 64
const PRIME = 4093
/** What the digit that leaves the window was worth: 16^64 modulo the prime. */
const LEAVING = Number((1n << 256n) % BigInt(PRIME))

export const fingerprintOf = (hex: string): Fingerprint => ({
  digest: digestOf(hex),
  remainder: Number(BigInt(`0x${hex}`) % BigInt(PRIME)),
})

/** Whether any 64 digits in a row of this lower-case hex are one of the keys. */
export function containsKey(hex: string, keys: Fingerprint[]): boolean {
  const digitAt = (i: number) => (i < 0 ? 0 : parseInt(hex.charAt(i), 16))
  let remainder = 0
  for (let end = 0; end < hex.length; end++) {
    const leaving = digitAt(end - DIGITS) * (PRIME - LEAVING)
    remainder = (remainder * 16 + digitAt(end) + leaving) % PRIME
    if (end < DIGITS - 1) continue
    for (const key of keys) {
      if (
        key.remainder === remainder &&
        key.digest === digestOf(hex.slice(end + 1 - DIGITS, end + 1))
      )
        return true
    }
  }
  return false
}
