import {z} from 'zod'

import {digestOf} from '#/lib/digest'

/**
 * Recognises a secret key's hex without holding it. Each half is known by itself, so a
 * copy with a digit lost or wrong is caught too. A shorter piece could be found by trying.
 */
export const fingerprintSchema = z.object({
  digest: z.string(),
  halves: z.array(
    z.object({
      mark: z.string(),
      /** The half modulo a small prime. It slides along a text, so that hardly any window needs hashing. */
      remainder: z.number(),
    }),
  ),
})

export type Fingerprint = z.infer<typeof fingerprintSchema>

export const HALF = 32
const PRIME = 4093
/** What the digit that leaves the window was worth. */
const LEAVING = Number((1n << BigInt(HALF * 4)) % BigInt(PRIME))

const markOf = (half: string) => digestOf(half).slice(0, 16)

export const fingerprintOf = (hex: string): Fingerprint => ({
  digest: digestOf(hex),
  halves: [hex.slice(0, HALF), hex.slice(HALF)].map(half => ({
    mark: markOf(half),
    remainder: Number(BigInt(`0x${half}`) % BigInt(PRIME)),
  })),
})

/** Whether this lower-case hex holds either half of one of the keys. */
export function containsKey(hex: string, keys: Fingerprint[]): boolean {
  const halves = keys.flatMap(key => key.halves)
  const digitAt = (i: number) => (i < 0 ? 0 : parseInt(hex.charAt(i), 16))
  let remainder = 0
  for (let end = 0; end < hex.length; end++) {
    const leaving = digitAt(end - HALF) * (PRIME - LEAVING)
    remainder = (remainder * 16 + digitAt(end) + leaving) % PRIME
    if (end < HALF - 1) continue
    for (const half of halves) {
      if (
        half.remainder === remainder &&
        half.mark === markOf(hex.slice(end + 1 - HALF, end + 1))
      )
        return true
    }
  }
  return false
}
