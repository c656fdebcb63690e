import * as nip04 from 'nostr-tools/nip04'
import * as nip44 from 'nostr-tools/nip44'

import {nowSeconds, sleep} from '#/lib/time'
import {readFollows} from '#/nostr/follows'
import {useAccounts} from '#/state/accounts'
import {useOnline} from '#/state/online'
import {showSheet, useOverlays} from '#/state/overlays'
import {earlierTable} from '#/state/ownLists'
import {relayRecord} from '#/state/relays'
import {useSessionStore} from '#/state/session'
import {muteRuleOf} from '#/state/visibility'
import {person} from '#sandbox/person'
import {diskImage, restoreDisk} from '#test/faultyDisk'
import {eventually, startRelay, startSession} from '#test/world'

import {
  saveProfile,
  setBadgeWorn,
  setEmojiSetUsed,
  setFollowing,
  setMuted,
  setOwnEmoji,
} from '..'
import {isUnsent} from '../journal'
import {journalOf} from '../journalStore'
import {applyRelays} from '../relayChoice'
import {mutesOf, ownList} from '../view'

const me = person('me')
const key = n => n.toString(16).padStart(64, '0')
const people = (count, from = 1) =>
  Array.from({length: count}, (_, i) => ['p', key(from + i)])
const NEW = key(99_999)
const list = (kind, tags, {age = 1000, content = ''} = {}) =>
  me.sign({kind, tags, content, created_at: nowSeconds() - age})
const held = (relay, kind) => relay.events.find(event => event.kind === kind)
const ownKey = nip44.getConversationKey(me.secret, me.pubkey)
const seal = tags => nip44.encrypt(JSON.stringify(tags), ownKey)
const unseal = event => JSON.parse(nip44.decrypt(event.content, ownKey))
const word = value => ({type: 'word', value})
const sent = async saving => (await saving).sending
const start = (...relays) => startSession({relays, people: [me]})
const refuseReads = ([type, id], reply) => {
  if (type === 'REQ') reply(['CLOSED', id, 'restricted: not now'])
  return type === 'REQ'
}

async function answerPrompt(agree) {
  await eventually(() => expect(useOverlays.getState().sheet).toBeDefined())
  if (agree) useOverlays.getState().sheet.choose('yes')
  showSheet(undefined)
}

describe('the base of an edit', () => {
  test('100 follows, not loaded yet, and one more make 101', async () => {
    const relay = await startRelay({delay: 300}, [list(3, people(100))])
    await sent(setFollowing(await start(relay), NEW, true))
    expect(relay.published.map(event => event.tags)).toEqual([
      [...people(100), ['p', NEW]],
    ])
  })

  test('is the new list on a slow relay, not the old one on a fast relay', async () => {
    const fast = await startRelay({}, [list(3, people(2), {age: 2000})])
    const slow = await startRelay({delay: 3500}, [list(3, people(5))])
    await sent(setFollowing(await start(fast, slow), NEW, true))
    expect(fast.published.map(event => event.tags.length)).toEqual([6])
  })

  test('is looked for on the write relays of the published relay list', async () => {
    const [home, inbox] = [
      await startRelay({}, [list(3, people(5))]),
      await startRelay(),
    ]
    const chosen = await startRelay({}, [
      list(3, people(2), {age: 2000}),
      list(10002, [
        ['r', home.url],
        ['r', inbox.url, 'read'],
      ]),
    ])
    await sent(setFollowing(await start(chosen), NEW, true))
    await eventually(() => expect(held(home, 3).tags).toHaveLength(6))
    expect(inbox.connectionCount).toBe(0)
  })

  test('may arrive late: its relay is not overwritten, and the edits are made again, also after a restart', async () => {
    const fast = await startRelay({}, [list(3, people(2), {age: 2000})])
    const away = await startRelay({intercept: refuseReads}, [
      list(3, people(5)),
    ])
    const session = await start(fast, away)
    await sent(setFollowing(session, NEW, true))
    await sent(setFollowing(session, key(1), false))
    expect(away.published).toEqual([])
    away.switches.intercept = undefined
    await startSession()
    await eventually(() => {
      for (const relay of [fast, away])
        expect(held(relay, 3).tags).toEqual([...people(4, 2), ['p', NEW]])
    })
  })

  test('a later version from another device has the last word on sent edits', async () => {
    const relay = await startRelay({}, [list(3, people(1))])
    const session = await start(relay)
    await sent(setFollowing(session, NEW, true))
    relay.seed([list(3, people(2), {age: -60})])
    await sent(setFollowing(session, key(3), true))
    expect(held(relay, 3).tags).toEqual(people(3))
  })

  test('a write relay that was down gets the list when it is back', async () => {
    const base = list(3, people(1))
    const [up, down] = [
      await startRelay({}, [base]),
      await startRelay({dead: true}, [base]),
    ]
    const session = await start(up, down)
    await sent(setFollowing(session, NEW, true))
    down.switches.dead = false
    session.pool.watch([down.url], [{kinds: [1]}], {})
    await eventually(() => expect(held(down, 3)).toEqual(held(up, 3)))
  })

  test('quick edits all land, each version dated after the last', async () => {
    const relay = await startRelay({}, [list(3, people(1), {age: -100})])
    const session = await start(relay)
    const saves = []
    for (const [n, on] of [
      [2, true],
      [3, true],
      [9, true],
      [9, false],
      [4, true],
    ]) {
      saves.push(await setFollowing(session, key(n), on))
      await sleep(15)
    }
    await Promise.all(saves.map(sent))
    expect(held(relay, 3).tags).toEqual(people(4))
  })
})

describe("another device's changes", () => {
  const asked = relay =>
    relay.received.filter(
      ([type, , ...filters]) =>
        type === 'REQ' && filters.some(({kinds}) => kinds?.includes(0)),
    )
  const pest = person('pest').sign({content: 'やあ'})

  test('arrive on the request made at start, even from a slow clock', async () => {
    const relay = await startRelay({}, [list(3, people(1), {age: 9000})])
    const session = await start(relay)
    await eventually(() =>
      expect(muteRuleOf(session).hidesEvent(pest)).toBe(false),
    )
    const lists = [
      list(3, people(2)),
      list(10030, [['emoji', 'niko', 'https://a.example/niko.png']]),
      list(0, [], {content: '{"name":"別の端末"}'}),
    ]
    relay.seed([
      ...lists,
      list(10000, [], {content: seal([['p', pest.pubkey]])}),
    ])
    await eventually(() => {
      expect(muteRuleOf(session).hidesEvent(pest)).toBe(true)
      for (const {kind, tags, content} of lists)
        expect(ownList(session, kind)).toEqual({tags, content})
    })
    expect([asked(relay).length, relay.published]).toEqual([1, []])
  })

  test('arrive after a lost connection, and undo an edit sent from here', async () => {
    const relay = await startRelay({}, [list(10000, [])])
    const session = await start(relay)
    await sent(setMuted(session, word('spam'), true))
    relay.disconnect()
    relay.seed([list(10000, [['word', '宣伝']], {age: -60})])
    await eventually(() => expect(mutesOf(session).words).toEqual(['宣伝']))
    expect(relay.published).toHaveLength(1)
  })

  test('are followed on a relay that joins the feed, and no longer on one that leaves it', async () => {
    const [left, joined] = [
      await startRelay({}, [list(10002, [])]),
      await startRelay(),
    ]
    const session = await start(left)
    await eventually(() => expect(asked(left)).toHaveLength(1))
    await applyRelays(
      session,
      relayRecord
        .get(me.pubkey)
        .map(r => (r.purpose === 'feed' ? {...r, url: joined.url} : r)),
    )
    await eventually(() => {
      expect(left.received).toContainEqual(['CLOSE', asked(left)[0][1]])
      expect(held(joined, 10002)).toBeDefined()
    })
    joined.seed([list(3, people(2))])
    await eventually(() => expect(ownList(session, 3).tags).toEqual(people(2)))
  })
})

describe('what we do not understand is kept', () => {
  test('in follows: order, hints, petnames, other tags and the content', async () => {
    const tags = [
      ['p', key(2), 'wss://hint.example', 'ねこ'],
      ['t', 'nostr'],
      ['p', key(1)],
      ['p', 'broken'],
      [],
      ['p', key(1)],
    ]
    const relay = await startRelay({}, [
      list(3, tags, {content: '{"wss://a":{}}'}),
    ])
    const session = await start(relay)
    await sent(setFollowing(session, key(2), true))
    expect(relay.published).toEqual([])
    await sent(setFollowing(session, key(1), false))
    expect(held(relay, 3)).toMatchObject({
      tags: [tags[0], tags[1], tags[3], []],
      content: '{"wss://a":{}}',
    })
  })

  test('in the profile: fields and tags', async () => {
    const before = {
      name: 'me',
      displayName: '旧',
      about: '古い',
      bot: false,
      birthday: {month: 4},
    }
    const relay = await startRelay({}, [
      list(0, [['i', 'github:me']], {content: JSON.stringify(before)}),
    ])
    await sent(
      saveProfile(await start(relay), {displayName: '', about: '新しい'}),
    )
    expect(JSON.parse(held(relay, 0).content)).toEqual({
      name: 'me',
      about: '新しい',
      bot: false,
      birthday: {month: 4},
    })
    expect(held(relay, 0).tags).toEqual([['i', 'github:me']])
  })

  test('in the emoji list, and in badges, which build on a newer legacy list', async () => {
    const [one, two, set] = [
      `30009:${key(1)}:a`,
      `30009:${key(1)}:b`,
      `30030:${key(1)}:s`,
    ]
    const relay = await startRelay({}, [
      list(10030, [
        ['emoji', 'a', 'https://x.example/old'],
        ['client', 'x'],
      ]),
      list(10008, [], {age: 2000}),
      list(30008, [
        ['d', 'profile_badges'],
        ['a', one],
        ['e', key(1)],
      ]),
    ])
    const session = await start(relay)
    await setOwnEmoji(
      session,
      {shortcode: 'a', url: 'https://x.example/new'},
      true,
    )
    await sent(setEmojiSetUsed(session, set, true))
    expect(held(relay, 10030).tags).toEqual([
      ['emoji', 'a', 'https://x.example/new'],
      ['client', 'x'],
      ['a', set],
    ])
    await sent(setBadgeWorn(session, {definition: two, award: key(2)}, true))
    expect(held(relay, 10008).tags.map(tag => tag[1])).toEqual([
      one,
      key(1),
      two,
      key(2),
    ])
    await sent(setBadgeWorn(session, {definition: one, award: key(1)}, false))
    expect(held(relay, 10008).tags).toEqual([
      ['a', two],
      ['e', key(2)],
    ])
  })
})

describe('mutes', () => {
  test('new ones are private, and old ones stay in their half, also from NIP-04', async () => {
    const content = nip04.encrypt(
      me.secret,
      me.pubkey,
      JSON.stringify([
        ['t', 'x'],
        ['word', 'ＯＬＤ'],
      ]),
    )
    const relay = await startRelay({}, [list(10000, people(2), {content})])
    const session = await start(relay)
    await setMuted(session, {type: 'user', value: key(1)}, true)
    await setMuted(session, {type: 'user', value: key(2)}, false)
    await setMuted(session, word('old'), false)
    await sent(setMuted(session, word(' Spam '), true))
    expect(held(relay, 10000).tags).toEqual(people(1))
    expect(unseal(held(relay, 10000))).toEqual([
      ['t', 'x'],
      ['word', 'spam'],
    ])
  })

  test('when the relay never answers, nothing is published, the mute holds over a restart, and it syncs later', async () => {
    const relay = await startRelay({silent: true}, [
      list(10000, [], {content: seal([['word', 'old']])}),
    ])
    const session = await start(relay)
    session.pool.timing.answer = 300
    expect(await sent(setMuted(session, word('spam'), true))).toMatchObject({
      status: 'waiting',
    })
    const restarted = await startSession()
    restarted.pool.timing.answer = 1000
    expect(muteRuleOf(restarted).hidesText('SPAM')).toBe(true)
    expect(relay.published).toEqual([])
    await eventually(() =>
      expect(restarted.pool.stateOf(relay.url)).toBe('open'),
    )
    relay.switches.silent = false
    relay.disconnect()
    await eventually(
      () =>
        expect(unseal(held(relay, 10000))).toEqual([
          ['word', 'old'],
          ['word', 'spam'],
        ]),
      30_000,
    )
  })

  test.each([
    ['for another key', nip44.encrypt('[]', new Uint8Array(32).fill(1))],
    ['not a list of tags', seal({words: ['x']})],
  ])('content that is %s is never overwritten', async (_, content) => {
    const relay = await startRelay({}, [list(10000, people(1), {content})])
    const session = await start(relay)
    expect(await sent(setMuted(session, word('spam'), true))).toMatchObject({
      status: 'stuck',
    })
    expect(relay.published).toEqual([])
    expect(mutesOf(session)).toMatchObject({
      users: [key(1)],
      words: ['spam'],
      unreadable: true,
    })
  })

  test('at no moment of a start is a privately muted post allowed', async () => {
    const relay = await startRelay({}, [
      list(10000, [], {content: seal([['word', 'spam']])}),
    ])
    const first = await start(relay)
    expect(muteRuleOf(first).hidesText('spam')).toBe(true)
    await eventually(() => expect(mutesOf(first).words).toEqual(['spam']))
    relay.switches.silent = true
    const [spam, plain] = ['spam', 'ham'].map(content =>
      person('other').sign({content}),
    )
    const verdicts = []
    const stop = useSessionStore.subscribe(({session}) =>
      verdicts.push(muteRuleOf(session).hidesEvent(spam)),
    )
    const session = await startSession()
    stop()
    await eventually(() => {
      verdicts.push(muteRuleOf(session).hidesEvent(spam))
      expect(muteRuleOf(session).hidesEvent(plain)).toBe(false)
    })
    expect(verdicts).not.toContain(false)
  })

  test('are on disk only encrypted, held or sent, and are in effect from the start', async () => {
    const relay = await startRelay({}, [list(10000, [])])
    const session = await start(relay)
    const mutes = [
      word('ないしょ'),
      {type: 'user', value: key(0xabcdef)},
      {type: 'thread', value: key(0xfedcba)},
    ]
    const onDisk = () =>
      mutes.filter(({value}) => JSON.stringify(diskImage()).includes(value))
    useOnline.setState(false, true)
    await Promise.all(mutes.map(mute => sent(setMuted(session, mute, true))))
    expect(onDisk()).toEqual([])

    const restarted = await startSession()
    expect(muteRuleOf(restarted).hidesText('ないしょ')).toBe(true)
    await eventually(() =>
      expect(mutesOf(restarted)).toMatchObject({
        ready: true,
        words: ['ないしょ'],
        users: [key(0xabcdef)],
        threads: [key(0xfedcba)],
      }),
    )
    useOnline.setState(true, true)
    await eventually(() => {
      expect(unseal(held(relay, 10000))).toHaveLength(3)
      expect(isUnsent(journalOf(me.pubkey, 10000))).toBe(false)
    })
    expect(onDisk()).toEqual([])
  })

  test('held ones outlast a missing key, and a write by another tab', async () => {
    const session = await start(await startRelay())
    useOnline.setState(false, true)
    await sent(setMuted(session, word('one'), true))
    const first = diskImage()
    await sent(setMuted(session, word('two'), true))
    restoreDisk(first)
    await sent(setMuted(session, word('three'), true))
    expect(mutesOf(session).words).toEqual(['one', 'three'])

    const {rows, keychain} = diskImage()
    const {[`kotozute.secret.${me.pubkey}`]: _, ...keyless} = keychain
    restoreDisk({rows, keychain: keyless})
    const locked = await startSession()
    await expect(setMuted(locked, word('four'), true)).rejects.toThrow()
    restoreDisk({rows: diskImage().rows, keychain})
    await sent(setMuted(locked, word('five'), true))
    expect(mutesOf(locked).words).toEqual(['one', 'three', 'five'])
  })

  test('a reader keeps them on the device, and an empty word is refused', async () => {
    const relay = await startRelay()
    const session = await startSession({relays: [relay]})
    await setMuted(session, word('spam'), true)
    await expect(setMuted(session, word('　'), true)).rejects.toThrow(
      '入力してください',
    )
    expect(mutesOf(await startSession()).words).toEqual(['spam'])
    expect(relay.connectionCount).toBe(0)
  })
})

describe('when no list is found', () => {
  test('an imported key is asked first; declining drops a follow and keeps a mute on the device', async () => {
    const relay = await startRelay()
    const session = await start(relay)
    for (const saving of [
      () => setFollowing(session, NEW, true),
      () => setMuted(session, word('spam'), true),
    ]) {
      const {sending} = await saving()
      await answerPrompt(false)
      await sending
    }
    expect([
      relay.published,
      ownList(session, 3).tags,
      mutesOf(session).words,
    ]).toEqual([[], [], ['spam']])
    const {sending} = await setFollowing(session, NEW, true)
    await answerPrompt(true)
    await sending
    expect(held(relay, 3).tags).toEqual([['p', NEW]])
  })

  test('a key made here is not asked', async () => {
    const relay = await startRelay()
    const session = await start(relay)
    useAccounts.setState(({accounts}) => ({
      accounts: accounts.map(a => ({...a, origin: 'created'})),
    }))
    await sent(setFollowing(session, NEW, true))
    expect(held(relay, 3).tags).toEqual([['p', NEW]])
  })
})

describe('failures', () => {
  test('a refused long list is explained, and the edit is kept', async () => {
    const relay = await startRelay({}, [list(3, people(1000))])
    const session = await start(relay)
    await sent(setFollowing(session, NEW, true))
    expect(useOverlays.getState().toast.detail).toMatch(
      /大きすぎる.*72KB.*64KB/,
    )
    expect(isUnsent(journalOf(me.pubkey, 3))).toBe(true)
    expect(readFollows(ownList(session, 3))).toHaveLength(1001)
  })

  test('a failed edit is rebuilt on a newer base, not resent', async () => {
    const relay = await startRelay({refuse: 'blocked: no'}, [
      list(3, people(1)),
    ])
    await sent(setFollowing(await start(relay), NEW, true))
    relay.switches.refuse = undefined
    relay.seed([list(3, people(3), {age: 500})])
    await startSession()
    await eventually(() =>
      expect(held(relay, 3).tags).toEqual([...people(3), ['p', NEW]]),
    )
  })

  test('offline, a follow is refused; a secret key is never taken in', async () => {
    const session = await start(await startRelay())
    await expect(saveProfile(session, {about: me.nsec})).rejects.toThrow(
      '秘密鍵',
    )
    useOnline.setState(false, true)
    await expect(setFollowing(session, NEW, true)).rejects.toThrow('オフライン')
    expect([0, 3].flatMap(kind => journalOf(me.pubkey, kind).edits)).toEqual([])
  })

  test('the longest earlier version outlasts a wipe and many edits', async () => {
    const full = list(3, people(50), {age: 2000})
    const relay = await startRelay({}, [full])
    const session = await start(relay)
    await eventually(() => expect(ownList(session, 3).tags).toHaveLength(50))
    relay.seed([list(3, [])])
    for (let n = 1; n < 8; n++) await sent(setFollowing(session, key(n), true))
    await eventually(() =>
      expect(earlierTable.get(me.pubkey, '3')).toHaveLength(5),
    )
    expect(earlierTable.get(me.pubkey, '3')).toContainEqual(full)
  })
})

test('applying relays publishes only the change, and leaves a dropped relay alone', async () => {
  const [kept, dropped, unlisted] = [
    await startRelay(),
    await startRelay(),
    await startRelay(),
  ]
  const others = [
    ['r', 'not a relay'],
    ['alt', 'relays'],
  ]
  kept.seed([
    list(10002, [['r', `${kept.url}/`], ['r', dropped.url], ...others]),
  ])
  const session = await start(kept, dropped, unlisted)
  await eventually(() => expect(dropped.clients.size).toBe(1))
  await applyRelays(
    session,
    relayRecord.get(me.pubkey).map(relay =>
      relay.url === dropped.url
        ? {...relay, enabled: false}
        : {
            ...relay,
            read: relay.url !== kept.url || relay.purpose !== 'feed',
          },
    ),
  )
  await eventually(() =>
    expect(held(kept, 10002).tags).toEqual([
      ['r', kept.url, 'write'],
      ...others,
    ]),
  )
  session.pool.wake()
  await eventually(() => expect(dropped.clients.size).toBe(0))
  expect([dropped.connectionCount, dropped.published]).toEqual([1, []])
})
