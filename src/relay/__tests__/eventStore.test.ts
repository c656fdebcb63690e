import {EventStore} from '../eventStore'

const [me, other] = ['a', 'b'].map(digit => digit.repeat(64))
let serial = 0
const event = fields => ({
  id: (serial++).toString(16).padStart(64, '0'),
  pubkey: me,
  kind: 1,
  created_at: 100,
  tags: [],
  content: '',
  sig: '',
  ...fields,
})
const article = fields => event({kind: 30023, tags: [['d', 'x:y']], ...fields})
const ADDRESS = `30023:${me}:x:y`

test('the newest version of an address wins in any order, and the lowest id breaks a tie', () => {
  const versions = [article({created_at: 99}), article({}), article({})]
  for (const order of [versions, [...versions].reverse()]) {
    const store = new EventStore()
    for (const version of order) store.add(version)
    expect(store.get(ADDRESS)).toBe(versions[1])
  }
})

test("a deletion holds when it arrives first, and only for its author's events", () => {
  const store = new EventStore()
  const [mine, theirs] = [event({}), event({pubkey: other})]
  for (const added of [
    event({
      kind: 5,
      tags: [
        ['e', mine.id],
        ['e', theirs.id],
      ],
    }),
    mine,
    theirs,
  ])
    store.add(added)
  expect([store.get(mine.id), store.get(theirs.id)]).toEqual([
    undefined,
    theirs,
  ])
})

test("an address is deleted up to and including the request's second", () => {
  const store = new EventStore()
  store.add(article({}))
  store.add(event({kind: 5, tags: [['a', ADDRESS]]}))
  expect(store.get(ADDRESS)).toBeUndefined()
  const later = store.add(article({created_at: 101}))
  expect(store.get(ADDRESS)).toBe(later)
})

test('a withdrawn response leaves its target, whose watchers alone are told', async () => {
  const store = new EventStore()
  const [post, unrelated] = [store.add(event({})), store.add(event({}))]
  const like = store.add(event({kind: 7, tags: [['e', post.id]]}))
  expect(store.responsesTo(post.id)).toEqual([like])
  const told = []
  for (const {id} of [post, unrelated]) store.watch(id, () => told.push(id))
  store.add(event({kind: 5, tags: [['e', like.id]]}))
  await Promise.resolve()
  expect([store.responsesTo(post.id), told]).toEqual([[], [post.id]])
})

test('it stays within its capacity and spares what is watched or kept', () => {
  const store = new EventStore(100)
  const [watched, kept, plain] = [1, 2, 3].map(() => store.add(event({})))
  const reply = store.add(event({tags: [['e', watched.id]]}))
  store.watch(watched.id, () => {})
  store.keep(({id}) => id === kept.id)
  for (let i = 0; i < 1000; i++) store.add(event({}))
  expect(store.size).toBeLessThanOrEqual(100)
  expect([watched, kept, reply, plain].map(({id}) => store.get(id))).toEqual([
    watched,
    kept,
    reply,
    undefined,
  ])
})
