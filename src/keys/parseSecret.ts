import {secp256k1} from '@noble/curves/secp256k1.js'
import {hexToBytes} from '@noble/hashes/utils.js'

import {readBech32} from './bech32'
import {compact, NSEC_LENGTH} from './keyText'
import {type LockedKey, NCRYPTSEC_LENGTH, readLockedKey} from './lockedKey'

export type KeyProblem =
  | 'empty'
  | 'public'
  | 'unknown'
  | 'character'
  | 'short'
  | 'long'
  | 'checksum'
  | 'range'
  | 'version'
  | 'cost'

export type ParsedKey =
  | {secret: Uint8Array; locked?: never; problem?: never}
  | {locked: LockedKey; secret?: never; problem?: never}
  | {problem: KeyProblem; secret?: never; locked?: never}

const HEX_LENGTH = 64
const LONGEST_INPUT = 2000
const WRAPPING = /^["'`“‘「『<(]+|["'`”’」』>).。,、]+$/g

export const checkSecret = (secret: Uint8Array): ParsedKey =>
  secp256k1.utils.isValidSecretKey(secret) ? {secret} : {problem: 'range'}

function wrongLength(text: string, length: number): ParsedKey | undefined {
  if (text.length === length) return undefined
  return {problem: text.length < length ? 'short' : 'long'}
}

function parseCode(
  text: string,
  length: number,
  read: (payload: Uint8Array) => ParsedKey,
): ParsedKey {
  if (!/^[a-z]+1[02-9ac-hj-np-z]*$/.test(text)) return {problem: 'character'}
  const payload = readBech32(text)
  return (
    wrongLength(text, length) ??
    (payload ? read(payload) : {problem: 'checksum'})
  )
}

/** Reads an nsec, 64 hex digits or an ncryptsec. It never throws, and a problem never quotes the input. */
export function parseSecret(typed: string): ParsedKey {
  if (typed.length > LONGEST_INPUT) return {problem: 'long'}
  const text = compact(typed)
    .replace(WRAPPING, '')
    .replace(/^(nostr:(\/\/)?|0x)/, '')
  if (!text) return {problem: 'empty'}
  if (/^@?n(pub|profile)1/.test(text)) return {problem: 'public'}
  if (text.startsWith('nsec1')) return parseCode(text, NSEC_LENGTH, checkSecret)
  if (text.startsWith('ncryptsec1'))
    return parseCode(text, NCRYPTSEC_LENGTH, readLockedKey)
  if (!/^[0-9a-f]+$/.test(text)) return {problem: 'unknown'}
  return wrongLength(text, HEX_LENGTH) ?? checkSecret(hexToBytes(text))
}
