import {cast} from '#sandbox/sample/cast'

import {eventCode} from '../codes'
import {ancestorsOf, arrangeReplies, descendantsOf} from '../conversation'
import {referenceOf, targetsOf} from '../event'
import {noteTemplate} from '../note'
import {readThread} from '../thread'

const {hinata, mio, ren} = cast
const [A, B, C] = ['a', 'b', 'c'].map(digit => digit.repeat(64))
const article = hinata.sign({kind: 30023, tags: [['d', 'essay']]})
const address = referenceOf(article)
const root = hinata.sign({content: '根', created_at: 1})
const answer = (who, parent, text, created_at = 2) =>
  who.sign({...noteTemplate(text, {parent}), created_at})
const place = event => {
  const thread = readThread(event)
  return thread && [thread.root.reference, thread.parent.reference]
}

test.each([
  ['root only', 1, [['e', A, '', 'root']], [A, A]],
  [
    'markers in any order',
    1,
    [
      ['e', B, '', 'reply'],
      ['e', A, '', 'root'],
    ],
    [A, B],
  ],
  [
    'no markers',
    1,
    [
      ['e', A],
      ['e', B],
      ['e', C],
    ],
    [A, C],
  ],
  ['a mention', 1, [['e', A, '', 'mention']], undefined],
  [
    'a quote that is also an e',
    1,
    [
      ['e', A],
      ['q', A],
    ],
    undefined,
  ],
  ['a broken id', 1, [['e', 'nope', '', 'root']], undefined],
  ['an old article comment', 1, [['a', address]], [address, address]],
  [
    'a comment on a note',
    1111,
    [
      ['E', A],
      ['e', B, '', C],
    ],
    [A, B],
  ],
  [
    'a comment on an article',
    1111,
    [
      ['A', address],
      ['a', address],
      ['e', A],
      ['k', '30023'],
    ],
    [address, address],
  ],
  ['a reaction', 7, [['e', A]], undefined],
])('reads %s', (_, kind, tags, expected) => {
  expect(place({kind, tags, content: ''})).toEqual(expected)
})

test('an e that the text cites by index is no parent', () => {
  expect(
    place({kind: 1, tags: [['e', A]], content: '見て #[0]'}),
  ).toBeUndefined()
})

test('a reply marks root and parent, and tags everyone in the conversation once', () => {
  const first = answer(mio, root, '一')
  expect(answer(ren, first, `nostr:${mio.npub} 二`).tags).toEqual([
    ['e', root.id, '', 'root', hinata.pubkey],
    ['e', first.id, '', 'reply', mio.pubkey],
    ['p', mio.pubkey],
    ['p', hinata.pubkey],
  ])
})

test('articles and comments are answered with comments', () => {
  const comment = answer(mio, article, '感想')
  const second = answer(ren, comment, '同感')
  expect([comment.kind, second.kind]).toEqual([1111, 1111])
  expect(place(comment)).toEqual([address, address])
  expect(second.tags).toEqual([
    ['A', address, ''],
    ['K', '30023'],
    ['P', hinata.pubkey],
    ['e', comment.id, '', mio.pubkey],
    ['k', '1111'],
    ['p', mio.pubkey],
  ])
})

test('quotes, hashtags and used emoji are tagged, and a quote is no reply', () => {
  const emoji = ['niko', 'unused'].map(shortcode => ({
    shortcode,
    url: `https://a.example/${shortcode}.png`,
  }))
  const quotes = [root, article].map(event => eventCode(event))
  const note = noteTemplate('＃Ｎostr :niko:', {quotes, emoji})
  expect(note.tags).toEqual([
    ['q', root.id, '', hinata.pubkey],
    ['p', hinata.pubkey],
    ['q', address, ''],
    ['t', 'nostr'],
    ['emoji', 'niko', emoji[0].url],
  ])
  expect(place(note)).toBeUndefined()
})

test('branches stay together, oldest first, and outlive a lost parent', () => {
  const early = answer(mio, root, '早い', 2)
  const late = answer(ren, root, '遅い', 3)
  const under = answer(ren, early, '枝', 4)
  const orphan = answer(ren, answer(mio, root, '消えた', 5), '残り', 6)
  const all = [orphan, under, late, early]
  const tagging = name => all.filter(event => targetsOf(event).includes(name))
  expect(
    arrangeReplies(root, descendantsOf(root, tagging)).map(reply => [
      reply.event.content,
      reply.continues,
      reply.direct,
    ]),
  ).toEqual([
    ['早い', false, true],
    ['枝', true, false],
    ['遅い', false, true],
    ['残り', false, false],
  ])
  expect(descendantsOf(early, tagging)).toEqual([under])
  expect(ancestorsOf(orphan, () => undefined).at(-1).reference).toBe(root.id)
})

test('a chain of 20,000 replies is walked without recursion', () => {
  const id = i => i.toString(16).padStart(64, '0')
  const chain = Array.from({length: 20_001}, (_, i) => ({
    id: id(i),
    kind: 1,
    content: '',
    created_at: i,
    tags: i === 0 ? [] : [['e', id(i - 1), '', 'reply']],
  }))
  const at = name => parseInt(name, 16)
  const replies = descendantsOf(chain[0], n =>
    chain.slice(at(n) + 1, at(n) + 2),
  )
  expect(arrangeReplies(chain[0], replies)).toHaveLength(20_000)
  expect(ancestorsOf(chain.at(-1), n => chain[at(n)])).toHaveLength(20_000)
})
