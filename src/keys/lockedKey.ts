import {xchacha20poly1305} from '@noble/ciphers/chacha.js'
import {scryptAsync} from '@noble/hashes/scrypt.js'
import {concatBytes, randomBytes} from '@noble/hashes/utils.js'
import {bech32} from '@scure/base'

/** A secret key under a password: NIP-49's ncryptsec. */
export type LockedKey = {
  /** scrypt's N is 2 to this power, and takes as many KiB. */
  cost: number
  salt: Uint8Array
  nonce: Uint8Array
  /** One byte on how carefully the key has been handled, authenticated with it. */
  handling: Uint8Array
  sealed: Uint8Array
}

export type Work = {
  signal?: AbortSignal
  /** Called with 0 to 100, once for each value. */
  onProgress?(percent: number): void
}

export const NCRYPTSEC_LENGTH = 162

const VERSION = 2
const HANDLING_UNTRACKED = 2
const EXPORT_COST = 16
/** 256 MiB. A phone ends an app that asks for much more. */
const HIGHEST_COST = 18
/** A phone waits a frame at every pause, so shorter slices would double the time. */
const SLICE_MS = 50

export function readLockedKey(
  payload: Uint8Array,
): {locked: LockedKey} | {problem: 'version' | 'cost'} {
  const [version, cost] = payload
  if (version !== VERSION || !cost) return {problem: 'version'}
  if (cost > HIGHEST_COST) return {problem: 'cost'}
  return {
    locked: {
      cost,
      salt: payload.slice(2, 18),
      nonce: payload.slice(18, 42),
      handling: payload.slice(42, 43),
      sealed: payload.slice(43),
    },
  }
}

/** nostr-tools' own NIP-49 blocks the screen for the whole of scrypt; this one pauses and can be stopped. */
function stretch(
  password: string,
  {cost, salt}: Pick<LockedKey, 'cost' | 'salt'>,
  {signal, onProgress}: Work,
): Promise<Uint8Array> {
  let reported = -1
  return scryptAsync(password.normalize('NFKC'), salt, {
    N: 2 ** cost,
    r: 8,
    p: 1,
    dkLen: 32,
    asyncTick: SLICE_MS,
    onProgress(fraction) {
      if (signal?.aborted) throw new Error('Cancelled')
      const percent = Math.floor(fraction * 100)
      if (percent !== reported) onProgress?.((reported = percent))
    },
  })
}

/** The secret, or nothing for a wrong password. Rejects when cancelled. */
export async function unlockKey(
  locked: LockedKey,
  password: string,
  work: Work = {},
): Promise<Uint8Array | undefined> {
  const key = await stretch(password, locked, work)
  try {
    return xchacha20poly1305(key, locked.nonce, locked.handling).decrypt(
      locked.sealed,
    )
  } catch {
    return undefined
  } finally {
    key.fill(0)
  }
}

/** Does the slow part without the secret, and returns the one-use function that writes its ncryptsec. */
export async function prepareLock(
  password: string,
  work: Work = {},
): Promise<(secret: Uint8Array) => string> {
  const salt = randomBytes(16)
  const nonce = randomBytes(24)
  const handling = Uint8Array.of(HANDLING_UNTRACKED)
  const key = await stretch(password, {cost: EXPORT_COST, salt}, work)
  return secret => {
    const sealed = xchacha20poly1305(key, nonce, handling).encrypt(secret)
    key.fill(0)
    const header = Uint8Array.of(VERSION, EXPORT_COST)
    const payload = concatBytes(header, salt, nonce, handling, sealed)
    return bech32.encode('ncryptsec', bech32.toWords(payload), false)
  }
}
