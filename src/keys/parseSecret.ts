import {secp256k1} from '@noble/curves/secp256k1.js'
import {hexToBytes} from '@noble/hashes/utils.js'
import {decode} from 'nostr-tools/nip19'

import {fold} from '#/lib/text'

/** Reads an nsec or 64 hex digits. The library's errors quote the key, so none gets out. */
export function parseSecret(typed: string): Uint8Array | undefined {
  const text = fold(typed)
    .replace(/\s/g, '')
    .replace(/^nostr:/, '')
  try {
    const decoded = text.startsWith('nsec1') ? decode(text) : undefined
    const secret = decoded?.type === 'nsec' ? decoded.data : hexToBytes(text)
    return secp256k1.utils.isValidSecretKey(secret) ? secret : undefined
  } catch {
    return undefined
  }
}
