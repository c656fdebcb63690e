import {cast} from '#sandbox/sample/cast'

import {emojiSetTemplate, readEmojiList, readEmojiSet} from '../emojiSet'

const {yuzu} = cast
const address = `30030:${yuzu.pubkey}:cats`
const url = name => `https://example.com/${name}.png`
const set = (...tags) =>
  yuzu.sign({kind: 30030, tags: [['d', 'cats'], ...tags]})

test('reads the set and the list of NIP-51, skipping what is malformed', () => {
  const tags = [
    ['emoji', 'mike', url('mike')],
    ['emoji', 'mike', url('again')],
    ['emoji', 'no space', url('x')],
    ['emoji', 'script', 'javascript:1'],
    ['emoji'],
    [],
  ]
  const emoji = [{shortcode: 'mike', url: url('mike')}]
  expect(readEmojiSet(set(...tags))).toEqual({
    address,
    author: yuzu.pubkey,
    name: 'cats',
    emoji,
  })
  expect(readEmojiSet(set(...tags.slice(2)))).toBeUndefined()
  const sets = [address, address, '30030:x:y', `30023:${yuzu.pubkey}:a`]
  expect(readEmojiList({tags: [...tags, ...sets.map(a => ['a', a])]})).toEqual({
    emoji,
    sets: [address],
  })
})

test('an edit keeps unknown tags, extra fields and emoji that the form cannot show', () => {
  const kept = ['emoji', 'mike', url('mike'), address]
  const unknown = [
    ['emoji', 'ねこ', url('neko')],
    ['description', '猫'],
  ]
  const previous = set(
    ['title', '旧'],
    kept,
    ['emoji', 'gone', url('gone')],
    ...unknown,
  )
  const emoji = ['mike', 'kuro'].map(name => ({
    shortcode: name,
    url: url(name),
  }))
  expect(
    emojiSetTemplate({name: '新', emoji}, {d: 'unused', now: 0, previous}),
  ).toMatchObject({
    created_at: previous.created_at + 1,
    tags: [
      ['d', 'cats'],
      ['title', '新'],
      kept,
      ['emoji', 'kuro', url('kuro')],
      ...unknown,
    ],
  })
})
