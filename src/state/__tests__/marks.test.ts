import {LIKE, reactionTemplate} from '#/nostr/reaction'
import {cast} from '#sandbox/sample/cast'
import {startRelay, startSession} from '#test/world'

import {REPOST, setMark} from '../marks'
import {pendingTable} from '../publish'

const {hinata, mio} = cast
const note = mio.sign({content: '投稿'})

async function start(switches = {}) {
  const relay = await startRelay(switches)
  const session = await startSession({relays: [relay], people: [hinata]})
  const mark = (on, which = LIKE) => setMark(session, note, which, on)
  const sentKinds = () => relay.published.map(event => event.kind)
  return {relay, session, mark, sentKinds}
}

test('quick toggles send only what is needed to reach the last one', async () => {
  const {mark, sentKinds} = await start({delay: 100})
  await Promise.all([mark(true), mark(false), mark(true)])
  expect(sentKinds()).toEqual([7])
  await Promise.all([mark(false), mark(true), mark(false), mark(true)])
  expect(sentKinds()).toEqual([7, 5, 7])
})

test('liking again within the second is a new event, not the deleted one', async () => {
  const {mark, session} = await start()
  for (const on of [true, false, true, false, true]) await mark(on)
  expect(session.pool.store.responsesTo(note.id)).toHaveLength(1)
})

test('undo deletes every own duplicate and nothing else', async () => {
  const {mark, session, relay} = await start()
  const like = reactionTemplate(note, LIKE)
  const twins = ['+', ''].map(content => hinata.sign({...like, content}))
  const others = [mio.sign(like), hinata.sign({...like, content: '🎉'})]
  for (const event of [...twins, ...others]) session.pool.store.add(event)
  await mark(false)
  expect(relay.published[0].tags).toEqual([
    ...twins.map(({id}) => ['e', id]),
    ['k', '7'],
  ])
  expect(session.pool.store.responsesTo(note.id)).toEqual(others)
})

test('a refused mark stays pending only until the next try', async () => {
  const {mark, relay, sentKinds} = await start({refuse: 'blocked: no'})
  await mark(true, REPOST)
  expect(pendingTable.all(hinata.pubkey)).toHaveLength(1)
  relay.switches.refuse = undefined
  await mark(true, REPOST)
  expect(pendingTable.all(hinata.pubkey)).toEqual([])
  expect(sentKinds()).toEqual([6, 6])
})

test('a repost names a relay even when none delivered the post', async () => {
  const {mark, relay} = await start()
  await mark(true, REPOST)
  expect(relay.published[0].tags[0].slice(0, 3)).toEqual([
    'e',
    note.id,
    relay.url,
  ])
})
