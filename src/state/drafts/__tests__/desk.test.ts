import AsyncStorage from '@react-native-async-storage/async-storage'
import * as nip04 from 'nostr-tools/nip04'
import * as nip44 from 'nostr-tools/nip44'

import {nowSeconds} from '#/lib/time'
import {referenceOf} from '#/nostr/event'
import {publishVersion} from '#/state/newest'
import {useOnline} from '#/state/online'
import {useOverlays} from '#/state/overlays'
import {pendingTable} from '#/state/publish'
import {closeSession} from '#/state/session'
import {cast} from '#sandbox/sample/cast'
import {eventually, startRelay, startSession} from '#test/world'

import {openDesk} from '../open'
import {deleteDraft, fetchDraft, retireDraftOf} from '../relayDrafts'
import {draftCopies, keepCopy, listDrafts, localDrafts} from '../tables'

const me = cast.hinata
const key = nip44.getConversationKey(me.secret, me.pubkey)
const unseal = ({content}) => JSON.parse(nip44.decrypt(content, key))

/** A draft as NIP-37 describes it, written by another device. */
const nipDraft = (d, content, created_at = nowSeconds() - 100, tags = []) =>
  me.sign({
    kind: 31234,
    created_at,
    tags: [
      ['d', d],
      ['k', '30023'],
    ],
    content: nip44.encrypt(
      JSON.stringify({
        kind: 30023,
        content,
        tags: [['d', 'slug'], ['title', '題'], ...tags],
      }),
      key,
    ),
  })

const refuseReading = ([type, id], reply) =>
  type === 'REQ' && (reply(['CLOSED', id, 'blocked: no']), true)

async function start(events = [], switches = {}) {
  const relay = await startRelay(switches, events)
  const session = await startSession({relays: [relay], people: [me]})
  return {relay, session}
}

async function write(session, body, target?) {
  const desk = await openDesk(session, target)
  desk.change({...desk.opened, title: desk.opened.title || '題', body})
  return desk
}

const onRelay = relay =>
  relay.events
    .filter(event => event.kind === 31234 && event.content)
    .map(event => unseal(event).content)
    .sort()

const onDevice = () =>
  localDrafts
    .all(me.pubkey)
    .map(({sealed}) => unseal({content: sealed}).content)
    .sort()

test('typing is saved by itself, encrypted, and is there after a restart', async () => {
  const {session, relay} = await start()
  const desk = await openDesk(session)
  const fields = {
    title: '秘密の題',
    summary: '概要',
    image: 'htt',
    topics: ['日記'],
    body: ' 秘密の本文\n\n',
    isSummary: true,
  }
  desk.change(fields)
  await eventually(() => expect(desk.state.kept).toBe('device'))
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(JSON.stringify(stored)).not.toContain('秘密')
  expect(relay.published).toEqual([])

  const reopened = await openDesk(await startSession(), {
    localId: desk.state.localId,
  })
  expect(reopened.opened).toEqual(fields)
})

test('a saved draft follows NIP-37, and opens offline although the relay lost it', async () => {
  const {session, relay} = await start()
  const desk = await write(session, '一稿')
  await desk.saveDraft()
  desk.change({...desk.opened, title: '題', body: '二稿'})
  expect(await desk.saveDraft()).toBe(false)
  expect(relay.events).toHaveLength(1)
  const [draft] = relay.events
  expect(draft.tags).toEqual([
    ['d', expect.any(String)],
    ['k', '30023'],
    ['seen', relay.published[0].id.slice(0, 8)],
  ])
  expect(unseal(draft)).toMatchObject({kind: 30023, content: '二稿'})
  expect(onDevice()).toEqual([])

  await relay.stop()
  const reopened = await openDesk(await startSession(), {
    address: referenceOf(draft),
  })
  expect(reopened.opened.body).toBe('二稿')
})

test.each([
  ['offline', () => useOnline.setState(false, true), /オフライン/],
  ['refused', relay => (relay.switches.refuse = 'blocked: no'), /blocked/],
  ['too large', relay => (relay.switches.maxEventBytes = 200), /大きすぎる/],
])(
  '%s: saving and publishing say why, and keep the text',
  async (_, spoil, why) => {
    const {session, relay} = await start()
    spoil(relay)
    const desk = await write(session, '消えては困る本文')
    await expect(desk.saveDraft()).rejects.toThrow(why)
    await expect(desk.publish()).rejects.toThrow(why)
    expect(onDevice()).toEqual(['消えては困る本文'])
    expect(relay.events).toEqual([])
  },
)

test('a 500 KB body is kept on the device', async () => {
  const {session} = await start()
  const body = 'あ'.repeat(170_000)
  const desk = await write(session, body)
  await expect(desk.saveDraft()).rejects.toThrow(/大きすぎる/)
  expect(onDevice()).toEqual([body])
})

test('a secret key reaches no relay, not even encrypted', async () => {
  const {session, relay} = await start()
  const desk = await write(session, `鍵は ${me.nsec}`)
  await expect(desk.saveDraft()).rejects.toThrow(/秘密鍵/)
  await expect(desk.publish()).rejects.toThrow(/秘密鍵/)
  expect(relay.published).toEqual([])
})

test('a draft changed here and elsewhere is listed twice, and saved as two', async () => {
  const first = nipDraft('x', '最初')
  const {session, relay} = await start([first])
  const desk = await write(session, 'こちら', {address: referenceOf(first)})
  await desk.flush()
  const locals = localDrafts.all(me.pubkey)
  expect(listDrafts(locals, [first])).toMatchObject([{diverged: false}])

  const other = nipDraft('x', 'あちら', first.created_at + 1)
  relay.seed([other])
  expect(listDrafts(locals, [first, other])).toMatchObject([
    {diverged: true},
    {diverged: true},
  ])
  expect(await desk.saveDraft()).toBe(true)
  expect(onRelay(relay)).toEqual(['あちら', 'こちら'])
})

describe('two devices', () => {
  /** Runs `act` on a device that holds what this one does now, while this one is off. */
  async function elsewhere(act) {
    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
    await act(await startSession())
    await closeSession()
    await AsyncStorage.clear()
    await AsyncStorage.multiSet(rows)
    return startSession()
  }

  /** Here is 「最初」, and the `rival` that another device made of it, which has not reached the relay yet. */
  async function race(act) {
    const {session, relay} = await start()
    await (await write(session, '最初')).saveDraft()
    const [first] = relay.events
    const target = {address: referenceOf(first)}
    let rival
    relay.switches.intercept = ([type, event], reply) =>
      type === 'EVENT' && ((rival = event), reply(['OK', event.id, true]), true)
    const here = await elsewhere(async there => {
      await act(there, target, first)
      await eventually(() => expect(rival).toBeDefined())
    })
    relay.switches.intercept = undefined
    rival = me.sign({...rival, created_at: nowSeconds() + 60})
    return {session: here, relay, target, rival}
  }
  const edit = async (session, target) =>
    (await write(session, 'あちら', target)).saveDraft()
  const remove = (session, _, draft) =>
    deleteDraft(session, listDrafts([], [draft])[0])

  test.each([
    ['save', edit, ['あちら']],
    ['deletion', remove, []],
  ])(
    'a version that loses to a %s made at the same moment is kept, once',
    async (_, act, theirs) => {
      const {session, relay, target, rival} = await race(act)
      await (await write(session, 'こちら', target)).saveDraft()
      relay.seed([rival])
      expect([onRelay(relay), onDevice()]).toEqual([theirs, []])

      const later = await startSession()
      await fetchDraft(later, target.address)
      await fetchDraft(later, target.address)
      expect(onDevice()).toEqual(['こちら'])
      const [{id}] = localDrafts.all(me.pubkey)
      await (await openDesk(later, {localId: id})).saveDraft()
      expect([onRelay(relay), onDevice()]).toEqual([[...theirs, 'こちら'], []])
    },
  )

  test('the winner arrives before the answer: the text becomes a second draft', async () => {
    const {session, relay, target, rival} = await race(edit)
    const desk = await write(session, 'こちら', target)
    relay.switches.intercept = ([type, event], reply) => {
      if (type !== 'EVENT') return false
      relay.switches.intercept = undefined
      relay.seed([rival])
      void keepCopy(rival).then(() => reply(['OK', event.id, true]))
      return true
    }
    expect(await desk.saveDraft()).toBe(true)
    expect([onRelay(relay), onDevice()]).toEqual([['あちら', 'こちら'], []])
  })

  test('an editor that is still open goes on in the copy', async () => {
    const {session, target, rival} = await race(edit)
    const desk = await write(session, 'こちら', target)
    await desk.saveDraft()
    await keepCopy(rival)
    desk.change({...desk.opened, body: 'こちらの続き'})
    await desk.flush()
    expect(onDevice()).toEqual(['こちらの続き'])
  })

  test.each([false, true])(
    'taking turns leaves no copy (deleted at the end: %s)',
    async deleted => {
      const {session, relay} = await start()
      await (await write(session, '最初')).saveDraft()
      const target = {address: referenceOf(relay.events[0])}
      const here = await elsewhere(async there => {
        await edit(there, target)
        await edit(there, target)
        if (deleted) await remove(there, target, relay.events[0])
        await eventually(() => expect(pendingTable.all(me.pubkey)).toEqual([]))
      })
      await fetchDraft(here, target.address)
      expect([onRelay(relay), onDevice()]).toEqual([
        deleted ? [] : ['あちら'],
        [],
      ])
    },
  )

  test("another client's save may be blind, so the text is kept; its deletion is obeyed", async () => {
    const {session, relay} = await start()
    for (const body of ['上書きされる', '削除される'])
      await (await write(session, body)).saveDraft()
    for (const draft of [...relay.events]) {
      const other = nipDraft(draft.tags[0][1], 'あちら', draft.created_at + 9)
      const deletes = unseal(draft).content === '削除される'
      await keepCopy(deletes ? me.sign({...other, content: ''}) : other)
    }
    expect(onDevice()).toEqual(['上書きされる'])
  })
})

test('a draft is not replaced while no relay says what it holds', async () => {
  const first = nipDraft('x', '最初')
  const {session, relay} = await start([first])
  const desk = await write(session, 'こちら', {address: referenceOf(first)})
  relay.switches.intercept = refuseReading
  await expect(desk.saveDraft()).rejects.toThrow(/応答がありません/)
  expect([onRelay(relay), onDevice()]).toEqual([['最初'], ['こちら']])
})

test("another device's version on a relay that did not answer survives a save", async () => {
  const first = nipDraft('x', '最初')
  const quick = await startRelay({}, [first])
  const mute = await startRelay({intercept: refuseReading}, [
    nipDraft('x', 'あちら', first.created_at + 30),
  ])
  const session = await startSession({relays: [quick, mute], people: [me]})
  const desk = await write(session, 'こちら', {address: referenceOf(first)})
  await desk.saveDraft()
  await eventually(() => {
    expect(mute.published).toHaveLength(2)
    expect([onRelay(quick), onRelay(mute)]).toEqual([
      ['こちら'],
      ['あちら', 'こちら'],
    ])
  })
})

test('text written in another window after publishing is not deleted with the draft', async () => {
  const {session} = await start()
  const desk = await write(session, '公開する')
  const article = await desk.publish()
  await (await write(session, '続き', {localId: desk.state.localId})).flush()
  await retireDraftOf(session, article)
  expect(onDevice()).toEqual(['続き'])
})

test('two windows on one local draft keep both texts', async () => {
  const {session} = await start()
  const one = await write(session, '最初')
  await one.flush()
  const two = await write(session, '窓2', {localId: one.state.localId})
  await two.flush()
  one.change({...one.opened, body: '窓1'})
  await one.flush()
  expect(onDevice()).toEqual(['窓1', '窓2'])
})

test('what is typed while a save is under way stays on the device', async () => {
  const {session, relay} = await start()
  const desk = await write(session, '前')
  relay.switches.intercept = ([type]) => {
    if (type === 'EVENT') desk.change({...desk.opened, body: '前と後'})
  }
  await desk.saveDraft()
  await desk.flush()
  expect([onRelay(relay), onDevice()]).toEqual([['前'], ['前と後']])
})

test('a full device is reported, and the text is written once there is room', async () => {
  const {session} = await start()
  const desk = await write(session, '本文')
  const {setItem} = AsyncStorage
  AsyncStorage.setItem = () => Promise.reject(new Error('full'))
  const saved = await desk.flush()
  AsyncStorage.setItem = setItem
  expect([saved, desk.state.kept]).toEqual([false, 'nowhere'])
  expect(await desk.flush()).toBe(true)
  expect(onDevice()).toEqual(['本文'])
})

test("publishing another client's draft keeps its tags, and only then is it blanked", async () => {
  const draft = nipDraft('x', '本文', undefined, [['client', 'other']])
  const {session, relay} = await start([draft])
  const desk = await openDesk(session, {address: referenceOf(draft)})
  const article = await desk.publish()
  expect(article.tags).toEqual([
    ['d', 'slug'],
    ['title', '題'],
    ['published_at', String(article.created_at)],
    ['client', 'other'],
  ])
  expect(onRelay(relay)).toEqual(['本文'])
  await retireDraftOf(session, article)
  await eventually(() => expect(onRelay(relay)).toEqual([]))
  expect(
    listDrafts(localDrafts.all(me.pubkey), [
      draft,
      ...draftCopies.all(me.pubkey),
    ]),
  ).toEqual([])
})

test('neither publishing nor deleting removes a version written elsewhere since', async () => {
  const draft = nipDraft('x', '最初')
  const {session, relay} = await start([draft])
  const desk = await write(session, '公開する', {address: referenceOf(draft)})
  relay.seed([nipDraft('x', 'あちら', draft.created_at + 30)])
  await retireDraftOf(session, await desk.publish())
  await deleteDraft(session, listDrafts([], [draft])[0])
  await eventually(() => expect(pendingTable.all(me.pubkey)).toEqual([]))
  expect([onRelay(relay), onDevice()]).toEqual([['あちら'], []])
})

describe('an update', () => {
  const version = (content, created_at, ...tags) =>
    me.sign({
      kind: 30023,
      content,
      created_at,
      tags: [['d', 'a:b'], ['title', '題'], ['published_at', '1000'], ...tags],
    })
  const old = version('初版', nowSeconds() - 100, ['zap', 'x'])
  const target = {address: referenceOf(old)}

  test('resumes after a restart, and keeps the address, date and unknown tags', async () => {
    const {session, relay} = await start([old])
    await (await write(session, '二版', target)).flush()
    const desk = await openDesk(await startSession(), target)
    expect([desk.isUpdate, desk.opened.body]).toEqual([true, '二版'])
    await desk.publish()
    expect(relay.events).toMatchObject([{content: '二版', tags: old.tags}])
  })

  test('asks before it replaces a newer version', async () => {
    const {session, relay} = await start([old])
    const desk = await write(session, 'こちら', target)
    relay.seed([version('あちら', old.created_at + 1)])
    const result = desk.publish()
    await eventually(() => useOverlays.getState().sheet.onDismiss())
    expect(await result).toBeUndefined()
    expect([relay.published, onDevice()]).toEqual([[], ['こちら']])
  })

  test('waits while no relay says which version it holds', async () => {
    const {session, relay} = await start([old])
    const desk = await write(session, 'こちら', target)
    relay.seed([version('あちら', old.created_at + 1)])
    relay.switches.intercept = refuseReading
    await expect(desk.publish()).rejects.toThrow(/応答がありません/)
    await expect(publishVersion(session, old, () => old)).rejects.toThrow(
      /応答がありません/,
    )
    expect([relay.published, onDevice()]).toEqual([[], ['こちら']])
  })

  test("is refused for someone else's article", async () => {
    const {session} = await start()
    const address = `30023:${cast.mio.pubkey}:x`
    await expect(openDesk(session, {address})).rejects.toThrow(/自分の記事/)
  })
})

test.each([
  ['plain', '昔の下書き'],
  ['NIP-04', nip04.encrypt(me.secret, me.pubkey, '昔の下書き')],
])(
  'a deprecated %s draft opens, and is saved in the current form',
  async (_, content) => {
    const tags = [
      ['d', 'old'],
      ['title', '昔'],
    ]
    const legacy = me.sign({kind: 30024, content, tags})
    const {session, relay} = await start([legacy])
    const desk = await openDesk(session, {address: referenceOf(legacy)})
    expect(desk.opened).toMatchObject({title: '昔', body: '昔の下書き'})
    await desk.saveDraft()
    await eventually(() =>
      expect(relay.events.map(event => event.kind).sort()).toEqual([31234, 5]),
    )
    expect(onRelay(relay)).toEqual(['昔の下書き'])
  },
)

test('an unreadable draft is said to be so, and is left alone', async () => {
  const broken = me.sign({...nipDraft('x', ''), content: 'garbage'})
  const {session, relay} = await start([broken])
  await expect(
    openDesk(session, {address: referenceOf(broken)}),
  ).rejects.toThrow(/読み取れません/)
  expect(relay.published).toEqual([])
})
