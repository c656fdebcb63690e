import {nowSeconds} from '#/lib/time'
import {person} from '#sandbox/person'
import {eventually, startPool, startRelay} from '#test/world'

import {fetchAll} from '../pager'
import {Timeline} from '../timeline'

const author = person('author')
const NOTES = [{kinds: [1]}]
const START = nowSeconds() - 1000
const notes = (count, ageOf) =>
  Array.from({length: count}, (_, i) =>
    author.sign({content: `${i} ${ageOf(i)}`, created_at: START - ageOf(i)}),
  )
const ids = events => events.map(event => event.id)
const dense = notes(45, i => i)

async function open(relays, options = {}) {
  const pool = startPool()
  const timeline = new Timeline(pool, {
    relays: relays.map(relay => relay.url),
    filters: NOTES,
    pageSize: 10,
    ...options,
  })
  timeline.start()
  await eventually(() => expect(timeline.state.phase).toBe('idle'))
  return {pool, timeline}
}

test('with one dense and one sparse relay, paging skips nothing and only ever appends', async () => {
  const sparse = notes(25, i => 100 + i * 1000)
  const {timeline} = await open([
    await startRelay({}, dense),
    await startRelay({}, sparse),
  ])
  const all = ids([...dense, ...sparse])
  await eventually(async () => {
    await timeline.loadOlder()
    expect(timeline.state.complete).toBe(true)
  })
  expect(ids(timeline.state.events)).toEqual(all)

  const second = await open([
    await startRelay({}, dense),
    await startRelay({}, sparse),
  ])
  await eventually(() =>
    expect(ids(second.timeline.state.events)).toEqual(all.slice(0, 10)),
  )
})

test('a relay that ignores until stops the paging', async () => {
  const relay = await startRelay({ignoreUntil: true, maxResults: 10}, dense)
  const {events} = await fetchAll(startPool(), [relay.url], NOTES)
  expect(events).toHaveLength(10)
  expect(relay.received.filter(([type]) => type === 'REQ').length).toBeLessThan(
    5,
  )
})

test('a second that holds more events than a page is read whole', async () => {
  const crowded = notes(35, i => (i < 30 ? 5 : i))
  const {timeline} = await open([await startRelay({}, crowded)])
  await eventually(async () => {
    await timeline.loadOlder()
    expect(timeline.state.complete).toBe(true)
  })
  expect(timeline.state.events).toHaveLength(35)
})

test('fetchAll passes a result cap, and says when a relay never answered', async () => {
  const [capped, dead] = [
    await startRelay({maxResults: 7}, dense),
    await startRelay({dead: true}),
  ]
  expect(await fetchAll(startPool(), [capped.url], NOTES)).toMatchObject({
    events: dense,
    complete: true,
  })
  expect(await fetchAll(startPool(), [dead.url], NOTES)).toEqual({
    events: [],
    complete: false,
    failed: true,
  })
})

test("others' new events wait to be revealed, the user's own show at once, and deleted ones leave", async () => {
  const relay = await startRelay({}, dense.slice(0, 1))
  const {pool, timeline} = await open([relay])
  const contents = () => timeline.state.events.map(event => event.content)
  const theirs = person('other').sign({
    content: '他人',
    created_at: nowSeconds() - 1,
  })
  timeline.follow()
  relay.seed([theirs])
  await eventually(() => expect(timeline.state.held).toEqual([theirs]))
  await pool.publish(author.sign({content: '自分'}), [relay.url])
  await eventually(() => expect(contents()).toEqual(['自分', '0 0']))
  timeline.reveal()
  await pool.admit(
    author.sign({
      kind: 5,
      tags: [
        ['e', dense[0].id],
        ['e', theirs.id],
      ],
    }),
  )
  await eventually(() => expect(contents()).toEqual(['自分', '他人']))
})

test('a list that failed loads by itself when the relay comes back', async () => {
  const relay = await startRelay({dead: true}, dense.slice(0, 3))
  const {timeline} = await open([relay])
  timeline.follow()
  expect(timeline.state).toMatchObject({failed: true, answered: false})
  relay.switches.dead = false
  await eventually(() => expect(timeline.state.events).toHaveLength(3))
})
