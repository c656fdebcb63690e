import {bech32} from '@scure/base'

/** The payload, or nothing. The library's errors quote their input, which is a key, so none gets out. */
export function readBech32(text: string): Uint8Array | undefined {
  const decoded = bech32.decodeUnsafe(text, false)
  return (decoded && bech32.fromWordsUnsafe(decoded.words)) || undefined
}
