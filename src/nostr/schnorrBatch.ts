import {mulAddUnsafe} from '@noble/curves/abstract/curve.js'
import {
  weierstrass,
  type WeierstrassPoint,
} from '@noble/curves/abstract/weierstrass.js'
import {secp256k1} from '@noble/curves/secp256k1.js'
import {sha256} from '@noble/hashes/sha2.js'
import {
  bytesToHex,
  hexToBytes,
  randomBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js'

import {chunk} from '#/lib/collections'

import {fastField} from './fastField'

/** A BIP-340 signature and what it signs, in hex of the right lengths. */
export type Claim = {pubkey: string; message: string; signature: string}

type Point = WeierstrassPoint<bigint>

/** One claim's equation `s·G = R + e·P`, multiplied by a secret random `weight`. */
type Term = {
  index: number
  nonce: Point
  key: Point
  weight: bigint
  keyScalar: bigint
  baseScalar: bigint
}

const Curve = weierstrass(secp256k1.Point.CURVE(), {Fp: fastField})
const {Fn} = Curve

const WEIGHT_BYTES = 16
/** Larger batches share more, but cost Hermes more in garbage collection, and a forgery more to find. */
const LARGEST_BATCH = 128
const MOST_CACHED_KEYS = 2048

const tagHash = sha256(utf8ToBytes('BIP0340/challenge'))
const challengeHash = sha256.create().update(tagHash).update(tagHash)
const keys = new Map<string, Point | undefined>()

const toNumber = (hex: string) => BigInt(`0x${hex}`)

/** The point with this x and an even y, if there is one. */
function lift(x: string): Point | undefined {
  try {
    return Curve.fromHex(`02${x}`)
  } catch {
    return undefined
  }
}

function liftKey(pubkey: string): Point | undefined {
  if (!keys.has(pubkey)) {
    if (keys.size >= MOST_CACHED_KEYS) keys.clear()
    keys.set(pubkey, lift(pubkey))
  }
  return keys.get(pubkey)
}

function toTerm({pubkey, message, signature}: Claim, index: number): Term[] {
  const r = signature.slice(0, 64)
  const s = toNumber(signature.slice(64))
  const key = liftKey(pubkey)
  const nonce = key && Fn.isValidNot0(s) && lift(r)
  if (!nonce) return []
  const e = toNumber(
    bytesToHex(
      challengeHash
        .clone()
        .update(hexToBytes(r + pubkey + message))
        .digest(),
    ),
  )
  const weight = toNumber(bytesToHex(randomBytes(WEIGHT_BYTES))) + Fn.ONE
  return [
    {index, nonce, key, weight, keyScalar: weight * e, baseScalar: weight * s},
  ]
}

/** Zero when every equation holds. With unknown weights, errors cancel once in 2^128. */
function errorOf(terms: readonly Term[]): Point {
  const scalars = new Map<Point, bigint>()
  const include = (point: Point, scalar: bigint) =>
    scalars.set(point, (scalars.get(point) ?? Fn.ZERO) + scalar)
  for (const term of terms) {
    include(term.key, term.keyScalar)
    include(Curve.BASE, -term.baseScalar)
  }
  return mulAddUnsafe(
    Curve,
    [...terms.map(term => term.nonce), ...scalars.keys()],
    [
      ...terms.map(term => term.weight),
      ...[...scalars.values()].map(scalar => Fn.create(scalar)),
    ],
  )
}

/** Halves a failing batch. The second half's error is what the first half leaves over. */
function holding(
  terms: readonly Term[],
  error = errorOf(terms),
): readonly Term[] {
  if (error.is0()) return terms
  if (terms.length === 1) return []
  const first = terms.slice(0, terms.length >> 1)
  const firstError = errorOf(first)
  return [
    ...holding(first, firstError),
    ...holding(terms.slice(first.length), error.subtract(firstError)),
  ]
}

/** One verdict for each claim, by the batch verification of BIP-340. It handles no secrets. */
export function verifySignatures(claims: readonly Claim[]): boolean[] {
  const verdicts = claims.map(() => false)
  // Neighbours by the same author share one multiplication of the key.
  const terms = claims
    .flatMap(toTerm)
    .sort((a, b) => (a.key.X < b.key.X ? -1 : a.key.X > b.key.X ? 1 : 0))
  for (const batch of chunk(terms, LARGEST_BATCH)) {
    for (const {index} of holding(batch)) verdicts[index] = true
  }
  return verdicts
}
