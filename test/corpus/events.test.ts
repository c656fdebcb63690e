import {verifyEvent} from 'nostr-tools/pure'

import {verifySignatures} from '#/nostr/schnorrBatch'
import {verifyEvents} from '#/nostr/verify'
import {startPool, startRelay} from '#test/world'

import {readCorpusEvents, readCorpusFile} from './files'

const events = readCorpusEvents()
const verdicts = readCorpusEvents().map(event => verifyEvent(event))

test('verifyEvents agrees with nostr-tools on every event', () => {
  expect(new Set(verdicts)).toEqual(new Set([true, false]))
  expect(verifyEvents(events)).toEqual(verdicts)
})

test('every valid event passes through the relay layer, and no invalid one', async () => {
  const relay = await startRelay({
    intercept([type, id], reply) {
      if (type === 'REQ')
        for (const frame of [
          ...events.map(event => ['EVENT', id, event]),
          ['EOSE', id],
        ])
          reply(frame)
      return true
    },
  })
  const pool = startPool({timing: {answer: 60_000}})
  expect(await pool.ask(relay.url, [{}])).toBe('complete')
  expect(events.map(event => pool.store.peek(event.id) !== undefined)).toEqual(
    verdicts,
  )
})

test('the signature step passes the BIP-340 vectors, together and one by one', () => {
  const rows = readCorpusFile('vectors', 'bip340-test-vectors.csv')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map(line => line.split(','))
  const claims = rows.map(([, , pubkey, , message, signature]) => ({
    pubkey,
    message,
    signature,
  }))
  const expected = rows.map(row => row[6] === 'TRUE')
  expect(expected).toHaveLength(19)
  expect(verifySignatures(claims)).toEqual(expected)
  expect(claims.flatMap(claim => verifySignatures([claim]))).toEqual(expected)
})
