import AsyncStorage from '@react-native-async-storage/async-storage'

import {nowSeconds, sleep} from '#/lib/time'
import {dayOf} from '#/nostr/notificationDigest'
import {switchAccount} from '#/state/accounts'
import {relayRecord} from '#/state/relays'
import {closeSession} from '#/state/session'
import {person} from '#sandbox/person'
import {cast} from '#sandbox/sample/cast'
import {expectRows, loadAll, rowsOf, startInbox} from '#test/inbox'
import {eventually, startRelay} from '#test/world'

import {loadLedger, saveLedger} from '../ledger'
import {ReadMarks} from '../marks'
import {createLocalPushService} from '../push'
import {progressOfDay} from '../source'

const {hinata: me, mio, ren, sota} = cast
const DAY = 86_400
const post = me.sign({content: 'わたしの投稿', created_at: 1_700_000_000})
const like = (who, ago = 0, content = '+') =>
  who.sign({
    kind: 7,
    content,
    created_at: nowSeconds() - ago,
    tags: [
      ['e', post.id],
      ['p', me.pubkey],
    ],
  })
const expectUnread = (inbox, count) =>
  eventually(() => expect(inbox.state.unread).toBe(count))

async function inboxWith(events = [], switches = {}) {
  const relay = await startRelay(switches, [post, ...events])
  return {relay, ...(await startInbox({relays: [relay], people: [me, sota]}))}
}

test('history starts as read; an event that is sent late is unread, and can be read', async () => {
  const {inbox, relay} = await inboxWith([like(mio, 3 * DAY)])
  await loadAll(inbox)
  await expectRows(inbox, [{people: 1}])
  expect(inbox.state.unread).toBe(0)
  relay.seed([like(ren, 40 * DAY)])
  await expectUnread(inbox, 1)

  const again = await startInbox()
  await expectUnread(again.inbox, 1)
  again.inbox.see(rowsOf(again.inbox))
  await expectUnread(again.inbox, 0)
})

test('an event dated ahead neither sticks nor hides what follows; one far ahead waits for its time', async () => {
  const {inbox, relay} = await inboxWith()
  await loadAll(inbox)
  relay.seed([like(sota, -2 * DAY), like(mio, -600)])
  await expectRows(inbox, [{people: 1}])
  await expectUnread(inbox, 1)
  inbox.markAllRead()
  expect(inbox.state.unread).toBe(0)
  relay.seed([like(ren)])
  await expectUnread(inbox, 1)

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2e3 * DAY)
  inbox.checkClock()
  clock.mockRestore()
  await expectUnread(inbox, 2)
})

test('what was seen stays tinted until the drawer closes, and another account has its own marks', async () => {
  const {inbox, relay} = await inboxWith()
  await loadAll(inbox)
  const tags = [me, sota].map(({pubkey}) => ['p', pubkey])
  relay.seed([mio.sign({content: 'おふたりへ', tags})])
  await expectUnread(inbox, 1)
  inbox.setOpen(true)
  inbox.see(rowsOf(inbox))
  await expectUnread(inbox, 0)
  expect(rowsOf(inbox)).toMatchObject([{fresh: 1}])
  inbox.setOpen(false)
  expect(rowsOf(inbox)).toMatchObject([{fresh: 0}])

  await switchAccount(sota.pubkey)
  await expectUnread((await startInbox()).inbox, 1)
})

test('a busy day is complete past a cap, says so until then, and a restart fetches only the gap', async () => {
  const start = dayOf(nowSeconds() - 2 * DAY)
  const fans = Array.from({length: 30}, (_, i) => person(`fan ${i}`))
  const likes = Array.from({length: 300}, (_, i) =>
    like(fans[i % 30], nowSeconds() - start - 60 - i * 7, `e${i % 7}`),
  )
  const {inbox, relay} = await inboxWith(likes, {maxResults: 40, delay: 30})
  const seen = []
  inbox.changed.listen(() => {
    const count = rowsOf(inbox)[0]?.entries.length
    if (count) seen.push([count, progressOfDay(inbox.state.relays, start)])
  })
  await eventually(() => expect(seen.at(-1)).toEqual([300, 'complete']))
  expect(seen[0][0]).toBeLessThan(300)
  expect(seen.filter(([n, day]) => n < 300 && day !== 'loading')).toEqual([])
  await loadAll(inbox)

  await closeSession()
  relay.seed([like(mio)])
  const again = await startInbox()
  await loadAll(again.inbox)
  await expectRows(again.inbox, [{people: 1}, {people: 30}])
  // The newest hundred are looked at again, for events that were sent late.
  expect(again.session.pool.queue.checked).toBeLessThanOrEqual(102)
})

test('older days are fetched only when asked for, and a relay that breaks off leaves its day marked', async () => {
  const likes = Array.from({length: 12}, (_, i) => like(mio, (i + 1) * 5 * DAY))
  const {inbox, relay} = await inboxWith(likes, {maxResults: 3})
  await eventually(() =>
    expect(inbox.state.relays).toMatchObject([{state: 'idle'}]),
  )
  expect(inbox.state.days).toHaveLength(3)

  let pages = 0
  relay.switches.intercept = ([type, id, filter], reply) => {
    if (type !== 'REQ' || !filter['#p'] || pages++ === 0) return false
    reply(['CLOSED', id, 'blocked: enough'])
    return true
  }
  inbox.collector.reach(0)
  await eventually(() => {
    const {relays, days} = inbox.state
    expect(progressOfDay(relays, days.at(-1).start)).toBe('partial')
    expect(progressOfDay(relays, days[0].start)).toBe('complete')
  })
  relay.switches.intercept = undefined
  inbox.collector.retry()
  await eventually(() => expect(inbox.state.days).toHaveLength(12))
})

test('a day that a page ended in is marked when the next request is refused', async () => {
  const start = dayOf(nowSeconds() - 20 * DAY)
  const likes = [1, 2, 3, 4, 5].map(i =>
    like(person(`fan ${i}`), nowSeconds() - start - 60 * i),
  )
  const {inbox, relay} = await inboxWith(likes, {maxResults: 3})
  await eventually(() =>
    expect(inbox.state.relays).toMatchObject([{state: 'idle'}]),
  )
  await expectRows(inbox, [{people: 3}])
  relay.switches.intercept = ([type, id], reply) => {
    if (type === 'REQ') reply(['CLOSED', id, 'blocked: enough'])
    return true
  }
  inbox.collector.reach(start)
  await eventually(() =>
    expect(progressOfDay(inbox.state.relays, start)).toBe('partial'),
  )
})

test('a withdrawal comes live for an old row behind a large group, and reading rewrites nothing', async () => {
  const old = like(ren, 3 * DAY)
  const crowd = Array.from({length: 401}, (_, i) => like(mio, 0, `e${i}`))
  const {inbox, relay} = await inboxWith([old, ...crowd])
  await loadAll(inbox)
  const isFollowed = filter => filter.since && filter['#e']?.includes(old.id)
  await eventually(() =>
    expect(
      relay.received.some(([, , ...filters]) => filters.some(isFollowed)),
    ).toBe(true),
  )
  relay.seed([ren.sign({kind: 5, tags: [['e', old.id]]})])
  await expectRows(inbox, [{people: 1}])

  inbox.collector.save()
  AsyncStorage.setItem.mockClear()
  inbox.markAllRead()
  inbox.collector.save()
  expect(
    AsyncStorage.setItem.mock.calls.filter(([key]) => key.endsWith('/inbox')),
  ).toEqual([])
})

test('marking all as read moves no row of the open drawer', async () => {
  const noon = dayOf(nowSeconds() - 2 * DAY) + DAY / 2
  const ago = nowSeconds() - noon
  const mention = mio.sign({created_at: noon + 60, tags: [['p', me.pubkey]]})
  const {inbox, relay} = await inboxWith([like(mio, ago), mention])
  await loadAll(inbox)
  inbox.setOpen(true)
  relay.seed([like(ren, ago - 120)])
  await expectUnread(inbox, 1)
  inbox.markAllRead()
  expect(rowsOf(inbox)).toMatchObject([
    {type: 'mention'},
    {headcount: 2, fresh: 0},
  ])
})

test('the gap is filled after a reconnection without an alert; a live burst is one alert', async () => {
  const {inbox, relay} = await inboxWith([like(sota, 30)])
  const push = createLocalPushService(inbox)
  const alerts = []
  push.onNotification(({notices}) => alerts.push(notices.map(n => n.pubkey)))
  const unregister = push.register()
  await loadAll(inbox)
  relay.disconnect()
  relay.seed([like(sota, 0, '👀')])
  await expectUnread(inbox, 1)
  await loadAll(inbox)
  await sleep(1000)
  expect(alerts).toEqual([])

  relay.seed([like(mio), like(ren)])
  await eventually(() => expect(alerts).toEqual([[mio.pubkey, ren.pubkey]]))
  unregister()
})

test('it reads the relays of every purpose but search, as they are changed', async () => {
  const {inbox} = await inboxWith()
  const article = await startRelay({}, [like(mio)])
  const search = await startRelay({}, [like(ren)])
  await relayRecord.update(me.pubkey, relays => [
    ...relays,
    {...relays[0], url: article.url, purpose: 'article'},
    {...relays[0], url: search.url, purpose: 'search'},
  ])
  await expectRows(inbox, [{people: 1}])
  expect(search.connectionCount).toBe(0)
})

const hex = n => n.toString(16).padEnd(63, 'f') + (n % 10)
const notices = (count, step) =>
  Array.from({length: count}, (_, i) => ({
    id: i.toString(16).padStart(12, '0').padEnd(64, '0'),
    pubkey: hex(i),
    at: 1_700_000_000 - i * step,
    type: 'reaction',
    reaction: '+',
    target: {reference: post.id},
  }))

test('the stored record stays within its size, and claims no period that it dropped', async () => {
  const all = notices(20_000, 1)
  const coverage = new Map([['relay', {since: 0, until: 1_700_000_000}]])
  await saveLedger('someone', {notices: all, facts: new Map(), coverage})
  const [key] = await AsyncStorage.getAllKeys()
  expect((await AsyncStorage.getItem(key)).length).toBeLessThan(1_010_000)
  const stored = await loadLedger('someone')
  const {since} = stored.coverage.get('relay')
  expect(stored.notices.length).toBeGreaterThan(6000)
  expect(stored.notices).toEqual(all.filter(({at}) => at >= since))

  await AsyncStorage.setItem(key, '{"v":1,"rows":')
  expect((await loadLedger('someone')).notices).toEqual([])
})

test('read marks are bounded, and what they forget stays read', async () => {
  const all = notices(30_000, 100)
  await new ReadMarks('someone', 0).add(all)
  const [key] = await AsyncStorage.getAllKeys()
  expect((await AsyncStorage.getItem(key)).length).toBeLessThan(260_000)
  const marks = new ReadMarks('someone', 0)
  expect(all.filter(notice => !marks.isRead(notice))).toEqual([])
  expect(marks.isRead({...all[0], id: 'f'.repeat(64)})).toBe(false)
})
