import {noteEncode} from 'nostr-tools/nip19'

import {nowSeconds} from '#/lib/time'
import {readHidden} from '#/nostr/channel'
import {noticeRule} from '#/nostr/notification'
import {setMuted} from '#/state/lists'
import {muteRuleOf} from '#/state/visibility'
import {cast} from '#sandbox/sample/cast'
import {
  expectRows,
  loadAll,
  rowsOf,
  setZone,
  startInbox,
  utc,
} from '#test/inbox'
import {eventually, startRelay} from '#test/world'

const {hinata: me, mio, ren, sota, yuzu} = cast
const AT = utc('2025-11-02T10:00:00Z')
const toMe = ['p', me.pubkey]
const sign = (who, kind, content, tags, created_at = AT) =>
  who.sign({kind, content, tags, created_at})
const post = sign(me, 1, 'わたしの投稿', [], AT - 99)
const theirs = sign(ren, 1, '蓮の投稿', [toMe], AT - 98)
const like = (who, content = '+', target = post, at = AT) =>
  sign(who, 7, content, [['e', target.id], toMe], at)

async function inboxWith(...events) {
  const relays = [
    await startRelay({}, [post, ...events]),
    await startRelay({}, events),
  ]
  const started = await startInbox({relays, people: [me]})
  await loadAll(started.inbox)
  return {...started, relays}
}

describe.each(['Asia/Tokyo', 'America/New_York'])('in %s', zone => {
  beforeEach(() => setZone(zone))

  test('a like belongs to its last e, and one event from two relays counts once', async () => {
    const reply = sign(me, 1, '続き', [['e', post.id, '', 'root']])
    const tags = [
      ['e', post.id, '', 'root'],
      ['e', reply.id, '', 'reply'],
      toMe,
    ]
    const {inbox} = await inboxWith(reply, sign(mio, 7, '+', tags))
    await expectRows(inbox, [{post: reply.id, people: 1, chips: [['+', 1]]}])
    expect(rowsOf(inbox)[0].entries).toHaveLength(1)
  })

  test("a like on someone else's post that also tags me is no notification", async () => {
    const {inbox} = await inboxWith(theirs, like(mio, '+', theirs))
    await expectRows(inbox, [{type: 'mention'}])
  })

  test('a reply that tags me is one item, a reply', async () => {
    const tags = [['e', post.id, '', 'root'], toMe]
    const {inbox} = await inboxWith(sign(mio, 1, `nostr:${me.npub} 了解`, tags))
    await expectRows(inbox, [{type: 'reply'}])
  })

  test.each([
    ['two emoji', ['🎉', '👀', '🎉 '], {'🎉': 1, '👀': 1}],
    ['a ZWJ family', ['👨‍👩‍👧‍👦'], {'👨‍👩‍👧‍👦': 1}],
    ['65 characters', ['あ'.repeat(65)], {'ああああああああ…': 1}],
  ])('one person reacts with %s', async (_, contents, chips) => {
    const {inbox} = await inboxWith(...contents.map(each => like(mio, each)))
    await expectRows(inbox, [{people: 1, chips: Object.entries(chips)}])
  })

  test.each([
    [['+', '', '-', '😡'], {'+': 2, '👎': 1, '😡': 1}],
    [['\u2764', '\u2764\ufe0f'], {'\u2764': 2}],
  ])('people react with %j', async (contents, chips) => {
    const likes = contents.map((each, i) =>
      like([mio, ren, sota, yuzu][i], each),
    )
    const {inbox} = await inboxWith(...likes)
    await expectRows(inbox, [
      {people: contents.length, chips: Object.entries(chips)},
    ])
  })

  test('likes at 14:59:59Z and 15:00:00Z are two days only in Japan, also after a change of zone', async () => {
    const {inbox} = await inboxWith(
      like(mio, '+', post, utc('2025-11-02T14:59:59Z')),
      like(ren, '+', post, utc('2025-11-02T15:00:00Z')),
    )
    const expected = {
      'Asia/Tokyo': [{day: '2025-11-03'}, {day: '2025-11-02'}],
      'America/New_York': [{day: '2025-11-02', people: 2}],
    }
    await expectRows(inbox, expected[zone])
    const other = Object.keys(expected).find(name => name !== zone)
    setZone(other)
    inbox.checkClock()
    await expectRows(inbox, expected[other])
  })

  test('read everything, restart: nothing is unread', async () => {
    const {inbox, relays} = await inboxWith()
    relays[0].seed([like(mio, '+', post, nowSeconds())])
    await eventually(() => expect(inbox.state.unread).toBe(1))
    inbox.markAllRead()
    const again = await startInbox()
    await loadAll(again.inbox)
    await expectRows(again.inbox, [{people: 1}])
    expect(again.inbox.state.unread).toBe(0)
  })

  test('muted people, threads and words are absent from rows, counts and the badge', async () => {
    const {inbox, session, applyMutes, relays} = await inboxWith()
    const now = nowSeconds()
    const mine = sign(me, 1, '途中の返信', [['e', theirs.id, '', 'root']])
    const deep = [
      ['e', theirs.id, '', 'root'],
      ['e', mine.id, '', 'reply'],
      toMe,
    ]
    relays[0].seed([
      mine,
      like(mio, '😡', post, now),
      like(sota, '+', post, now),
      like(yuzu, 'ＳＰＡＭ', post, now),
      like(sota, '+', mine, now),
      sign(ren, 1, '深い返信', deep, now),
      sign(ren, 1, `${'長い前置き。'.repeat(200)}Spam`, [toMe], now),
    ])
    await eventually(() => expect(inbox.state.unread).toBe(4))
    await setMuted(session, {type: 'user', value: mio.pubkey}, true)
    await setMuted(session, {type: 'thread', value: theirs.id}, true)
    await setMuted(session, {type: 'word', value: 'spam'}, true)
    applyMutes()
    await expectRows(inbox, [{post: post.id, people: 1, chips: [['+', 1]]}])
    expect(inbox.state.unread).toBe(1)

    for (const relay of relays) relay.switches.silent = true
    const again = await startInbox()
    await expectRows(again.inbox, [{people: 1}])
    await setMuted(again.session, {type: 'user', value: mio.pubkey}, false)
    again.applyMutes()
    await expectRows(again.inbox, [{people: 2}])
  })
})

test('each kind of single item is told apart', async () => {
  const article = `30023:${me.pubkey}:beans`
  const kinds = {
    mention: [1, `nostr:${me.npub} と nostr:${noteEncode(theirs.id)}`, []],
    quote: [1, '見て', [['q', post.id, '', me.pubkey]]],
    comment: [
      1111,
      '感想',
      [
        ['A', article],
        ['a', article],
        ['k', '30023'],
      ],
    ],
    channel: [42, '部屋で', [['e', theirs.id, '', 'root']]],
    badge: [8, '', [['a', `30009:${mio.pubkey}:star`]]],
  }
  const {inbox} = await inboxWith(
    ...Object.values(kinds).map(([kind, content, tags], i) =>
      sign(mio, kind, content, [...tags, toMe], AT - i),
    ),
  )
  await expectRows(
    inbox,
    Object.keys(kinds).map(type => ({type})),
  )
})

test("own actions, events with no target and awards of another's badge are dropped", async () => {
  const {inbox} = await inboxWith(
    like(me),
    sign(mio, 7, '+', [toMe]),
    sign(mio, 7, '+', [['e', 'nonsense'], toMe]),
    sign(mio, 6, '', [toMe]),
    sign(mio, 8, '', [['a', `30009:${ren.pubkey}:star`], toMe]),
    like(sota),
  )
  await expectRows(inbox, [{people: 1}])
})

test("muting my post silences it, and hides neither it nor its counts, unlike muting another's thread", async () => {
  const under = (who, root) =>
    sign(who, 1, '返信', [['e', root.id, '', 'root'], toMe])
  const stay = [post, under(me, post), like(mio)]
  const go = [under(mio, post), like(yuzu), theirs, under(me, theirs)]
  const {inbox, session, applyMutes} = await inboxWith(...stay, ...go)
  await expectRows(inbox, [{}, {}, {}])
  for (const {id} of [post, theirs])
    await setMuted(session, {type: 'thread', value: id}, true)
  await setMuted(session, {type: 'user', value: yuzu.pubkey}, true)
  applyMutes()
  await expectRows(inbox, [])
  expect([...stay, ...go].filter(muteRuleOf(session).hidesEvent)).toEqual(go)
})

test('what I hid or muted in channels is no notification, and that person still reaches me elsewhere', async () => {
  const said = [mio, ren, sota].map(who =>
    sign(who, 42, '部屋で', [['e', theirs.id, '', 'root'], toMe], AT - 1),
  )
  const {inbox, session} = await inboxWith(...said, like(ren))
  const isHidden = readHidden([
    sign(me, 43, '', [['e', said[0].id]]),
    sign(me, 44, '', [['p', ren.pubkey]]),
  ])
  inbox.setRule(noticeRule(muteRuleOf(session), undefined, isHidden))
  await expectRows(inbox, [{type: 'reaction'}, {type: 'channel'}])
  expect(rowsOf(inbox)[1].entries[0].notice.id).toBe(said[2].id)
})

test('likes on every version of an article are one group', async () => {
  const [old, edited] = ['初稿', '改訂'].map((body, i) =>
    sign(me, 30023, body, [['d', 'beans']], AT - 50 + i),
  )
  const address = `30023:${me.pubkey}:beans`
  const {inbox} = await inboxWith(
    edited,
    sign(mio, 7, '+', [['e', old.id], ['a', address], toMe]),
    sign(ren, 7, '+', [['e', edited.id], toMe]),
    sign(sota, 7, '+', [['a', address], toMe]),
  )
  await expectRows(inbox, [{post: address, people: 3}])
})

test('without its target a like counts only if its last p is me, and is judged again when the target arrives', async () => {
  const mine = sign(me, 1, '届いていない投稿', [])
  const copied = sign(sota, 7, '+', [['e', mine.id], toMe, ['p', ren.pubkey]])
  const {inbox, relays, session} = await inboxWith(
    like(mio, '+', theirs),
    copied,
  )
  await expectRows(inbox, [{post: theirs.id}])
  relays[0].seed([mine])
  await session.pool.query([relays[0].url], [{ids: [mine.id]}])
  await session.pool.admit(theirs)
  await expectRows(inbox, [{post: mine.id}])
})

test('the post inside a repost decides, but only if it is genuine', async () => {
  const mine = sign(me, 1, '埋め込みだけの投稿', [])
  const other = sign(ren, 1, '別の投稿', [])
  const repost = (target, lastP) =>
    sign(mio, 6, JSON.stringify(target), [['e', target.id], toMe, ['p', lastP]])
  const {inbox} = await inboxWith(
    repost(mine, ren.pubkey),
    repost(theirs, me.pubkey),
    repost({...other, pubkey: me.pubkey}, ren.pubkey),
  )
  await expectRows(inbox, [{type: 'repost', post: mine.id}])
})

test('a withdrawal is found on any relay, only from the same person, and outlasts a restart', async () => {
  const [first, second, third] = [like(mio), like(ren), like(sota)]
  const undo = (who, event) => sign(who, 5, '', [['e', event.id]], nowSeconds())
  const {inbox, relays} = await inboxWith(first, second, third)
  await expectRows(inbox, [{people: 3}])
  relays[1].seed([undo(yuzu, third), undo(mio, first)])
  await expectRows(inbox, [{people: 2}])

  for (const relay of relays) relay.switches.silent = true
  const again = await startInbox()
  await expectRows(again.inbox, [{people: 2}])
  relays[1].seed([sign(ren, 5, '', [['e', second.id]])])
  for (const relay of relays) relay.switches.silent = false
  await expectRows((await startInbox()).inbox, [{people: 1}])
})
