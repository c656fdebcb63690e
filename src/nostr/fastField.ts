import type {IField} from '@noble/curves/abstract/modular.js'
import {secp256k1} from '@noble/curves/secp256k1.js'

// Hermes divides BigInts bit by bit, so `%` is most of what a signature check costs there.
// Multiplying by the prime's reciprocal (Barrett reduction) does that job in four cheap steps.
// Every result is range-checked, and whatever falls outside goes through noble's own `%`.
// Hermes also builds a BigInt literal anew at each use, hence the named constants.

const stock = secp256k1.Point.Fp
const P = stock.ORDER
const ZERO = 0n
const SCALE = 512n
const RECIPROCAL = (1n << SCALE) / P

function mul(a: bigint, b: bigint): bigint {
  let product = a * b
  product -= ((product * RECIPROCAL) >> SCALE) * P
  return product < P && product >= ZERO ? product : stock.create(product)
}

function add(a: bigint, b: bigint): bigint {
  const sum = a + b
  if (sum < P) return sum >= ZERO ? sum : stock.create(sum)
  const wrapped = sum - P
  return wrapped < P ? wrapped : stock.create(sum)
}

function sub(a: bigint, b: bigint): bigint {
  const difference = a - b
  if (difference >= ZERO)
    return difference < P ? difference : stock.create(difference)
  const wrapped = difference + P
  return wrapped >= ZERO ? wrapped : stock.create(difference)
}

/** Squares `count` times, then multiplies by `factor`, which also finishes the reduction. */
function extend(value: bigint, count: number, factor: bigint): bigint {
  for (let i = 0; i < count; i++) {
    value *= value
    value -= ((value * RECIPROCAL) >> SCALE) * P
  }
  return mul(value, factor)
}

/** Raises to (P + 1) / 4, which in binary is 223 ones, a zero, 22 ones and 00001100. */
function sqrt(square: bigint): bigint {
  // `onesN` is the input raised to the number that is written as N ones.
  const ones1 = stock.create(square)
  const ones2 = extend(ones1, 1, ones1)
  const ones3 = extend(ones2, 1, ones1)
  const ones11 = extend(extend(extend(ones3, 3, ones3), 3, ones3), 2, ones2)
  const ones22 = extend(ones11, 11, ones11)
  const ones44 = extend(ones22, 22, ones22)
  const ones88 = extend(ones44, 44, ones44)
  const ones223 = extend(
    extend(extend(ones88, 88, ones88), 44, ones44),
    3,
    ones3,
  )
  const root = extend(
    extend(extend(ones223, 23, ones22), 6, ones2),
    2,
    stock.ONE,
  )
  if (mul(root, root) !== ones1) throw new Error('Not a square')
  return root
}

const faster: Partial<IField<bigint>> = {
  neg: value => sub(ZERO, value),
  sqr: value => mul(value, value),
  mul,
  add,
  sub,
  sqrt,
}

/** The field of secp256k1, with noble's own methods for all that is not on the hot path. */
export const fastField: IField<bigint> = Object.create(
  stock,
  Object.getOwnPropertyDescriptors(faster),
)
