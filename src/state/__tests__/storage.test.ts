import AsyncStorage from '@react-native-async-storage/async-storage'
import {z} from 'zod'

import {cast} from '#sandbox/sample/cast'
import {eventually, startRelay, startSession} from '#test/world'

import {useOnline} from '../online'
import {useOverlays} from '../overlays'
import {pendingTable, publish, resend} from '../publish'
import {openSession} from '../session'
import {defineRecord} from '../storage/records'
import {loadRows} from '../storage/rows'

const {hinata, sota} = cast
const NOTE = {kind: 1, content: '届きますように', tags: []}
const stored = async () =>
  Object.fromEntries(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  )

describe('records', () => {
  const counter = defineRecord('counter', z.number(), 0)

  test('concurrent changes all count', async () => {
    await Promise.all([1, 2, 3].map(() => counter.update('me', n => n + 1)))
    await loadRows()
    expect([counter.get('me'), counter.get('you')]).toEqual([3, 0])
  })

  test.each(['{"v":1,"da', '{"v":2,"data":5}', '{"v":1,"data":"five"}'])(
    'the unreadable %s is set aside, not overwritten',
    async text => {
      await AsyncStorage.setItem('kotozute/record/me/counter/', text)
      await loadRows()
      await counter.update('me', n => n + 1)
      expect(counter.get('me')).toBe(1)
      expect(Object.values(await stored())).toContain(text)
    },
  )

  test('when storage is full the cache makes way', async () => {
    await AsyncStorage.setItem('kotozute/cache/reader/', 'disposable')
    AsyncStorage.setItem.mockRejectedValueOnce(
      new Error('database or disk is full'),
    )
    await counter.update('me', () => 7)
    expect(await stored()).toEqual({
      'kotozute/record/me/counter/': '{"v":1,"data":7}',
    })
  })
})

describe('publishing', () => {
  test('a refused post stays pending across a restart, and only its own account sends it again', async () => {
    const relay = await startRelay({refuse: 'blocked: not today'})
    const {event, delivered} = await publish(
      await startSession({relays: [relay], people: [hinata, sota]}),
      NOTE,
    )
    expect(await delivered).toBe(false)
    expect(useOverlays.getState().toast).toMatchObject({
      message: '投稿失敗',
      detail: expect.stringContaining('not today'),
    })

    relay.switches.refuse = undefined
    await startSession()
    const [pending] = pendingTable.all(hinata.pubkey)
    await expect(
      resend(await openSession(sota.pubkey), pending),
    ).rejects.toThrow('切り替えて')
    expect(await resend(await openSession(hinata.pubkey), pending)).toBe(true)
    expect([
      relay.events.map(({id}) => id),
      pendingTable.all(hinata.pubkey),
    ]).toEqual([[event.id], []])
  })

  test('offline, nothing is signed or sent', async () => {
    const relay = await startRelay()
    const session = await startSession({relays: [relay], people: [hinata]})
    useOnline.setState(false, true)
    await expect(publish(session, NOTE)).rejects.toThrow('オフライン')
    expect([relay.published, pendingTable.all(hinata.pubkey)]).toEqual([[], []])
  })

  test('characters that relays cannot hash are dropped before signing', async () => {
    const session = await startSession({
      relays: [await startRelay()],
      people: [hinata],
    })
    const {event, delivered} = await publish(session, {
      ...NOTE,
      content: '𠮷\ud83d野\x7f家',
    })
    expect([event.content, await delivered]).toEqual(['𠮷野家', true])
  })
})

describe('the cache', () => {
  test('restores events, their relays and their deletions without verifying again', async () => {
    const [kept, gone] = ['残る', '消える'].map(content => sota.sign({content}))
    const relay = await startRelay({}, [kept, gone])
    const first = await startSession({relays: [relay]})
    await eventually(async () =>
      expect(
        (await first.pool.query([relay.url], [{kinds: [1]}])).events,
      ).toHaveLength(2),
    )
    await first.pool.admit(sota.sign({kind: 5, tags: [['e', gone.id]]}))
    first.cache.remember('lists', 'feed', [kept.id, gone.id])

    const {pool, cache} = await startSession()
    expect(cache.recall('lists', 'feed').map(id => pool.store.get(id))).toEqual(
      [kept, undefined],
    )
    expect([pool.store.seenOn(kept.id), pool.queue.checked]).toEqual([
      [relay.url],
      0,
    ])
  })

  test('stays under 1.5 MB, and a busy feed cannot evict an article', async () => {
    const {pool, cache} = await startSession({relays: []})
    const fill = (share, count) => {
      const events = Array.from({length: count}, (_, i) =>
        pool.store.add(
          sota.sign({content: `${share}${i}${'あ'.repeat(30_000)}`}),
        ),
      )
      cache.remember(
        share,
        'all',
        events.map(({id}) => id),
      )
      return events
    }
    const [article] = fill('articles', 10)
    fill('drawer', 10)
    fill('lists', 10)
    await cache.save()
    expect(
      Buffer.byteLength(await AsyncStorage.getItem('kotozute/cache/reader/')),
    ).toBeLessThan(1_500_000)
    expect((await startSession()).pool.store.get(article.id)).toEqual(article)
  })

  test('that is corrupt is simply dropped', async () => {
    await AsyncStorage.setItem('kotozute/cache/reader/', '{"clientState":')
    expect(
      (await startSession({relays: []})).cache.recall('lists', 'feed'),
    ).toEqual([])
  })
})
