import * as fc from 'fast-check'
import {noteEncode, nprofileEncode} from 'nostr-tools/nip19'

import {cast} from '#sandbox/sample/cast'

import {parseContent} from '../content'

const found = (text, type, tags = []) =>
  parseContent(text, tags).filter(segment => segment.type === type)

test.each([
  ['今日は晴れ。明日は雨', []],
  ['https://example.com/a。次', ['https://example.com/a']],
  ['「https://example.com/a」です', ['https://example.com/a']],
  ['https://example.com/会社（新築）', ['https://example.com/会社（新築）']],
  [
    '（https://example.com/a）と(https://example.com/b_(c))',
    ['https://example.com/a', 'https://example.com/b_(c)'],
  ],
  ['https://example.com/a（閉じない', ['https://example.com/a']],
  ['見てhttps://example.comです', ['https://example.com']],
  ['https://日本語.jp/　次', ['https://日本語.jp/']],
  ['HTTPS://Example.com/a?b=1#c, and', ['HTTPS://Example.com/a?b=1#c']],
  ['https://example.com/a🎉', ['https://example.com/a']],
  ['https:// と javascript:alert(1)', []],
])('links in %s', (text, urls) => {
  expect(found(text, 'url').map(segment => segment.text)).toEqual(urls)
})

test.each([
  ['#日本倉庫', ['日本倉庫']],
  ['＃ラーメン', ['ラーメン']],
  [
    '晴れ#天気、#佐々木 #ルイ・ヴィトン・',
    ['天気', '佐々木', 'ルイ・ヴィトン'],
  ],
  ['#1 と C#入門 と #️⃣', []],
  ['https://example.com/#top', []],
])('hashtags in %s', (text, tags) => {
  expect(found(text, 'hashtag').map(segment => segment.tag)).toEqual(tags)
})

test('mentions and quotes are found beside Japanese text, and an nsec is never a link', () => {
  const {pubkey, npub, nsec} = cast.mio
  const id = 'ab'.repeat(32)
  const text = `ねえnostr:${npub}さん、${nprofileEncode({pubkey})}と#[0]、nostr:${noteEncode(id)}。nostr:${nsec}`
  expect(
    found(text, 'person', [['p', pubkey]]).map(segment => segment.pubkey),
  ).toEqual([pubkey, pubkey, pubkey])
  expect(found(text, 'event').map(segment => segment.reference)).toEqual([id])
  expect(parseContent(text).at(-1)).toEqual({
    type: 'text',
    text: `。nostr:${nsec}`,
  })
})

test("only the event's own http(s) emoji are images", () => {
  const tags = [
    ['emoji', 'a', 'https://example.com/a.png'],
    ['emoji', 'b', 'file:///b.png'],
  ]
  expect(
    found('12:30:a::b::c::a:', 'emoji', tags).map(segment => segment.shortcode),
  ).toEqual(['a', 'a'])
})

test('the segments always join up to the text', async () => {
  const piece = fc.constantFrom(
    'https://',
    'a.jp',
    '/',
    '(',
    '）',
    '（',
    '#',
    '＃',
    ':a:',
    ':',
    '・',
    'あ',
    ' ',
    '\ud83d',
    '#[0]',
    'npub1',
    cast.mio.npub,
  )
  await fc.assert(
    fc.property(fc.array(piece, {maxLength: 30, size: 'max'}), pieces => {
      const text = pieces.join('')
      return (
        parseContent(text, [['emoji', 'a', 'https://a.jp/a.png']])
          .map(segment => segment.text)
          .join('') === text
      )
    }),
    {seed: 3, numRuns: 3000},
  )
})

test.each([
  'https://(',
  'https://a/(',
  'https:///',
  'nevent1qq',
  '#',
  ':a',
  '#・',
  '・',
  'https://あ',
  '.',
])(
  'a long post of repeated %s is read in time proportional to its length',
  unit => {
    // Quadratic work on this many characters would take minutes.
    const text = `#a${unit.repeat(300_000 / unit.length)}b`
    expect(
      parseContent(text).reduce(
        (length, segment) => length + segment.text.length,
        0,
      ),
    ).toBe(text.length)
  },
  10_000,
)
