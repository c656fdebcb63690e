import {person} from '#sandbox/person'

import {compileMutes, readMutes} from '../mutes'
import {readLegacyRelays} from '../relayList'
import {repostTemplate} from '../repost'

const [me, friend, pest] = ['me', 'friend', 'pest'].map(person)
const ruleOf = (tags, known = []) =>
  compileMutes(readMutes({open: [], secret: tags}), {
    me: me.pubkey,
    find: id => known.find(event => event.id === id),
  })
const mention = Array.from(
  {length: 200},
  (_, i) => person(`gm ${i}`).npub,
).find(npub => npub.includes('gm'))

test.each([
  ['spam', 'This is SPAM', true],
  ['spam', 'ＳＰＡＭです', true],
  ['スパム', 'ｽﾊﾟﾑ', true],
  ['ｽﾊﾟﾑ', 'スパム', true],
  ['や', 'じゃあな', false],
  ['ハ', 'ﾊﾟﾝ', false],
  ['', '何でも', false],
  ['　', '空白 あり', false],
  ['a.c', 'abc', false],
  ['gm', `おはよう nostr:${mention}`, false],
  ['gm', `GM nostr:${mention}`, true],
])('NG word %j on %j hides: %j', (word, content, hidden) => {
  expect(ruleOf([['word', word]]).hidesEvent(friend.sign({content}))).toBe(
    hidden,
  )
})

test('a repost is judged by its original, never by its JSON', () => {
  const rule = ruleOf([
    ['word', 'spam'],
    ['word', 'pubkey'],
    ['p', pest.pubkey],
  ])
  const hidden = (original, change = {}) =>
    rule.hidesEvent(friend.sign({...repostTemplate(original), ...change}))
  expect(hidden(friend.sign({content: 'spam'}))).toBe(true)
  expect(hidden(pest.sign({content: 'ok'}), {content: ''})).toBe(true)
  expect(hidden(friend.sign({content: 'ok'}))).toBe(false)
})

test('titles and names count as text, and the keys of their JSON do not', () => {
  const {hidesEvent} = ruleOf([['word', 'name']])
  expect(
    hidesEvent(friend.sign({kind: 30023, tags: [['title', 'No Name']]})),
  ).toBe(true)
  expect(hidesEvent(friend.sign({kind: 40, content: '{"name":"雑談"}'}))).toBe(
    false,
  )
  expect(hidesEvent(me.sign({kind: 31234, content: 'XnameX'}))).toBe(false)
})

test('a muted thread hides its root, deep replies and the reactions to them', () => {
  const root = friend.sign({content: '根'})
  const deep = me.sign({
    tags: [
      ['e', root.id, '', 'root'],
      ['e', 'a'.repeat(64), '', 'reply'],
    ],
  })
  const like = friend.sign({kind: 7, tags: [['e', deep.id]]})
  const quote = friend.sign({tags: [['q', root.id]]})
  const {hidesEvent} = ruleOf([['e', root.id]], [deep])
  expect([root, deep, like, quote].map(hidesEvent)).toEqual([
    true,
    true,
    true,
    false,
  ])
})

test("an old follow list's relays are read in one spelling, and junk is skipped", () => {
  const content = JSON.stringify({
    'wss://Relay.Example/': {read: true, write: false},
    'wss://relay.example': {write: true},
    'https://web.example': {read: true},
    'wss://null.example': null,
  })
  expect(readLegacyRelays({tags: [], content})).toEqual([
    {url: 'wss://relay.example', read: true, write: true},
  ])
  for (const junk of ['', 'null', '"abc"', '[1]'])
    expect(readLegacyRelays({tags: [], content: junk})).toEqual([])
})
