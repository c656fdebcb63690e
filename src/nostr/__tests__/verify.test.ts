import {secp256k1} from '@noble/curves/secp256k1.js'
import * as fc from 'fast-check'
import {finalizeEvent, getEventHash, verifyEvent} from 'nostr-tools/pure'

import {person} from '#sandbox/person'

import {verifyEvents} from '../verify'

const {p: P, n: N} = secp256k1.Point.CURVE()
const hex = n => n.toString(16).padStart(64, '0')
const authors = ['a', 'b', 'c'].map(person)
const notes = Array.from({length: 24}, (_, i) =>
  authors[i % 3].sign({content: `投稿 ${i} 🍣`, tags: [['t', `${i}`]]}),
)

function authority(event) {
  try {
    return verifyEvent(JSON.parse(JSON.stringify(event)))
  } catch {
    return false
  }
}

const sOf = event => BigInt(`0x${event.sig.slice(64)}`)
const withS = (event, s) => ({...event, sig: event.sig.slice(0, 64) + hex(s)})
const withR = (event, r) => ({...event, sig: hex(r) + event.sig.slice(64)})
const rehashed = event => ({...event, id: getEventHash(event)})
const flip = (text, at) =>
  text.slice(0, at) + (text[at] === '0' ? '1' : '0') + text.slice(at + 1)
/** No point has this x. */
const OFF_CURVE = 5n

const MUTATIONS = [
  event => event,
  (event, at) => ({...event, id: flip(event.id, at % 64)}),
  (event, at) => ({...event, sig: flip(event.sig, at)}),
  (event, at) => ({...event, pubkey: flip(event.pubkey, at % 64)}),
  (event, at) => rehashed({...event, pubkey: flip(event.pubkey, at % 64)}),
  event => ({...event, content: `${event.content}!`}),
  event => rehashed({...event, content: `${event.content}!`}),
  event => ({...event, created_at: event.created_at + 1}),
  event => ({...event, created_at: String(event.created_at)}),
  event => ({...event, kind: 7}),
  event => ({...event, tags: []}),
  event => ({...event, tags: [[1]]}),
  event => ({...event, sig: event.sig.toUpperCase()}),
  event => ({...event, id: event.id.toUpperCase()}),
  event => ({...event, sig: event.sig.slice(2)}),
  event => ({...event, sig: undefined}),
  event => withS(event, N - sOf(event)),
  (event, at) => withS(event, [0n, N, N + 1n, (1n << 256n) - 1n][at % 4]),
  (event, at) => withR(event, [0n, OFF_CURVE, P, P + 1n][at % 4]),
  (event, at) =>
    rehashed({...event, pubkey: hex([0n, OFF_CURVE, P, P + 1n][at % 4])}),
  () => null,
]

test('it agrees with nostr-tools on batches with every kind of mutation', async () => {
  const mutated = fc
    .tuple(
      fc.constantFrom(...notes),
      fc.oneof(fc.constant(MUTATIONS[0]), fc.constantFrom(...MUTATIONS)),
      fc.nat(127),
    )
    .map(([event, mutate, at]) => mutate(event, at))
  await fc.assert(
    fc.property(fc.array(mutated, {maxLength: 24, size: 'max'}), events => {
      expect(verifyEvents(events)).toEqual(events.map(authority))
    }),
    {seed: 7, numRuns: 80},
  )
})

test('two bad signatures built to cancel are both rejected', () => {
  const [a, b] = [notes[0], notes[3]]
  const pair = [withS(a, (sOf(a) + 9n) % N), withS(b, (sOf(b) + N - 9n) % N)]
  expect(verifyEvents(pair)).toEqual([false, false])
  expect(verifyEvents([notes[1], ...pair, notes[2]])).toEqual([
    true,
    false,
    false,
    true,
  ])
})

test('a tampered copy of a verified object does not inherit its verdict', () => {
  const signed = finalizeEvent(
    {kind: 1, content: '本物', tags: [], created_at: 1},
    authors[0].secret,
  )
  expect(
    verifyEvents([
      signed,
      {...signed, content: '偽物'},
      {...signed, created_at: 1.5},
    ]),
  ).toEqual([true, false, false])
})

test('verdicts keep their order across several batches', () => {
  const events = Array.from({length: 600}, (_, i) =>
    i % 250 === 9 ? withS(notes[i % 24], 1n) : notes[i % 24],
  )
  expect(verifyEvents(events)).toEqual(events.map((_, i) => i % 250 !== 9))
  expect(verifyEvents([])).toEqual([])
})
