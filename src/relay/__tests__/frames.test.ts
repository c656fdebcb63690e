import * as fc from 'fast-check'

import {readEvent} from '#/nostr/event'
import {person} from '#sandbox/person'

import {readFrame} from '../frames'

const note = person('author').sign({content: '本文'})

test('any frame is read as a well-formed one or dropped', async () => {
  const damaged = fc
    .tuple(fc.constantFrom(...Object.keys(note)), fc.jsonValue())
    .map(([field, value]) => ({...note, [field]: value}))
  const frame = fc.tuple(
    fc.constantFrom('EVENT', 'EOSE', 'OK', 'CLOSED', 'AUTH', 'NOTICE', 'COUNT'),
    fc.oneof(fc.string(), fc.jsonValue()),
    fc.oneof(damaged, fc.jsonValue()),
    fc.jsonValue(),
  )
  await fc.assert(
    fc.property(
      fc.oneof(
        fc.string(),
        fc.json(),
        frame.map(value => JSON.stringify(value)),
      ),
      text => {
        const read = readFrame(text)
        if (read?.type === 'EVENT') return readEvent(read.event) !== undefined
        return (
          !read ||
          Object.values(read).every(value =>
            ['string', 'boolean'].includes(typeof value),
          )
        )
      },
    ),
    {seed: 5, numRuns: 3000},
  )
})

test('fields beyond the seven of an event are not kept, and only a true is an OK', () => {
  expect(
    readFrame(JSON.stringify(['EVENT', '1', {...note, extra: 1}])).event,
  ).toEqual(note)
  expect(readFrame('["OK","id","true"]').accepted).toBe(false)
})
