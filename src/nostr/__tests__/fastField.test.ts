import * as fc from 'fast-check'

import {fastField} from '../fastField'

const P = (1n << 256n) - (1n << 32n) - 977n
const mod = n => ((n % P) + P) % P

// noble may pass signed and unreduced operands, and faults hide next to these boundaries.
const near = fc
  .tuple(
    fc.constantFrom(0n, P, 2n * P, 1n << 128n, 1n << 256n, P * P),
    fc.bigInt(-3n, 3n),
    fc.constantFrom(1n, -1n),
  )
  .map(([boundary, offset, sign]) => sign * (boundary + offset))
const operand = fc.oneof(
  near,
  fc.bigInt(0n, P - 1n),
  fc.bigInt(-(1n << 520n), 1n << 520n),
)
const options = {seed: 1, numRuns: 5000}

test('the arithmetic equals plain BigInt arithmetic modulo the prime', async () => {
  await fc.assert(
    fc.property(operand, operand, (a, b) => {
      const {mul, add, sub, sqr, neg} = fastField
      const actual = [mul(a, b), add(a, b), sub(a, b), sqr(a), neg(a)]
      return [a * b, a + b, a - b, a * a, -a].every(
        (expected, i) => mod(expected) === actual[i],
      )
    }),
    options,
  )
})

test('every square has a root, and its negative has none', async () => {
  await fc.assert(
    fc.property(
      operand.filter(a => mod(a) !== 0n),
      a => {
        expect([mod(a), mod(-a)].includes(fastField.sqrt(a * a))).toBe(true)
        expect(() => fastField.sqrt(-a * a)).toThrow('Not a square')
      },
    ),
    {...options, numRuns: 500},
  )
})
