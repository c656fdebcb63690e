import {nowSeconds} from '#/lib/time'
import {dayOf} from '#/nostr/notificationDigest'
import {TIMING} from '#/relay/timing'
import {closeSession} from '#/state/session'
import {cast} from '#sandbox/sample/cast'
import {expectRows, loadAll, rowsOf, startInbox} from '#test/inbox'
import {eventually, startRelay} from '#test/world'

import {progressOfDay} from '../source'

const {hinata: me, mio, ren} = cast
const DAY = 86_400
const post = me.sign({content: 'わたしの投稿', created_at: 1_700_000_000})
const daysAgo = days => dayOf(nowSeconds() - days * DAY)
const toMe = [
  ['e', post.id],
  ['p', me.pubkey],
]
const like = (who, created_at, content = '+') =>
  who.sign({kind: 7, content, created_at, tags: toMe})

const expectDays = (inbox, days) =>
  eventually(() => {
    for (const [ago, progress] of Object.entries(days))
      expect(progressOfDay(inbox.state.relays, daysAgo(ago))).toBe(progress)
    expect(inbox.state.relays).toHaveLength(2)
  })

afterEach(() => {
  Date.now.mockRestore?.()
  TIMING.answer = 10_000
})

test('a relay that goes down marks the days since, also after a restart, until it is given up', async () => {
  const relays = [await startRelay(), await startRelay()]
  const {inbox} = await startInbox({relays, people: [me]})
  await loadAll(inbox)
  await relays[1].stop()
  await expectDays(inbox, {0: 'partial', 2: 'complete'})
  await expectDays((await startInbox()).inbox, {0: 'partial', 2: 'complete'})

  await closeSession()
  const {now} = Date
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 1100 * DAY)
  await expectDays((await startInbox()).inbox, {0: 'complete', 1: 'complete'})
})

test('a relay that was never reached marks nothing', async () => {
  const relays = [await startRelay(), await startRelay()]
  await relays[1].stop()
  const {inbox} = await startInbox({relays, people: [me]})
  await expectDays(inbox, {0: 'complete', 5: 'complete'})
})

test('a relay that connects and never answers marks its days, until it does', async () => {
  TIMING.answer = 1500
  const silent = await startRelay({intercept: () => true})
  const relays = [await startRelay(), silent]
  const {inbox} = await startInbox({relays, people: [me]})
  await expectDays(inbox, {0: 'partial', 5: 'partial'})
  silent.switches.intercept = undefined
  await eventually(() => {
    inbox.collector.retry()
    expect(progressOfDay(inbox.state.relays, daysAgo(5))).toBe('complete')
  })
})

test('an event sent while the app was closed, and dated long before, is found when its day is shown', async () => {
  const relay = await startRelay({}, [post, like(mio, daysAgo(9) + 60)])
  await loadAll((await startInbox({relays: [relay], people: [me]})).inbox)
  await closeSession()
  relay.seed([like(ren, daysAgo(9) + 90), like(ren, daysAgo(40))])
  const {inbox} = await startInbox()
  await loadAll(inbox)
  await expectRows(inbox, [{people: 1}])

  inbox.collector.recheck(daysAgo(9))
  await expectRows(inbox, [{people: 2}])
  expect(rowsOf(inbox)).toMatchObject([{unread: true, fresh: 1}])
  relay.received.length = 0
  inbox.collector.recheck(daysAgo(9))
  inbox.collector.recheck(0)
  await expectRows(inbox, [{people: 2}, {people: 1}])
  for (const [type, , filter] of relay.received)
    if (type === 'REQ' && filter['#p'])
      expect(filter.until).toBeLessThan(daysAgo(9))
})

test('in a crowd on screen, a withdrawal shows at the next tick; its day is rechecked for replies alone', async () => {
  const start = daysAgo(9)
  const crowd = Array.from({length: 501}, (_, i) => like(mio, start + 9 + i))
  const oldest = like(ren, start)
  const relay = await startRelay({}, [post, oldest, ...crowd])
  const {inbox} = await startInbox({relays: [relay], people: [me]})
  await loadAll(inbox)
  await expectRows(inbox, [{people: 2}])
  inbox.see(rowsOf(inbox))
  const asks = test =>
    relay.received.some(([, , ...filters]) => filters.some(test))
  await eventually(() => {
    expect(asks(f => f['#e']?.includes(oldest.id))).toBe(true)
    expect(asks(f => f.since && f['#e']?.includes(crowd[200].id))).toBe(true)
  })
  relay.seed([ren.sign({kind: 5, tags: [['e', oldest.id]]})])
  inbox.tick()
  await expectRows(inbox, [{people: 1}])

  await closeSession()
  relay.seed([ren.sign({created_at: start + 1, tags: toMe})])
  const again = await startInbox()
  await loadAll(again.inbox)
  again.inbox.collector.recheck(start)
  await expectRows(again.inbox, [{type: 'reaction'}, {type: 'reply'}])
  expect(again.session.pool.queue.checked).toBeLessThan(10)
})
