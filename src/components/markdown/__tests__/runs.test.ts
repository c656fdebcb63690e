import * as fc from 'fast-check'
import MarkdownIt from 'markdown-it'
import {nprofileEncode} from 'nostr-tools/nip19'

import {eventCode} from '#/nostr/codes'
import {cast} from '#sandbox/sample/cast'

import {openingOf} from '../opening'
import {findHeading, isPlainText, plainText, readParts} from '../runs'
import {readRows} from '../table/cells'

const scope = {env: {}, tags: [['emoji', 'niko', 'https://example.com/n.png']]}
const partsOf = (source, cards = true) => readParts(source, scope, {cards})
const runsOf = source =>
  partsOf(source)[0].runs.map(({segment, ...look}) => ({...segment, ...look}))

test.each([
  ['これは**「重要」**です', '「重要」', 'これは「重要」です'],
  ['**注意。**次', '注意。', '注意。次'],
])('%s is bold without asterisks', (source, bold, text) => {
  expect(runsOf(source).find(run => run.bold).text).toBe(bold)
  expect(plainText(partsOf(source))).toBe(text)
})

test.each([
  [`-- (c) "a" 'b' ...`, `-- (c) "a" 'b' ...`],
  ['a<br>b<BR />c', 'a\nb\nc'],
  ['a<!-- 秘密 -->b', 'ab'],
  ['`<!-- a --><br>`', '<!-- a --><br>'],
  ['<b onclick="x">a</b> <!-- b', '<b onclick="x">a</b> <!-- b'],
  ['&lt;a&gt; \\*b\\*', '<a> *b*'],
])('%s reads as %j', (source, text) => {
  expect(plainText(partsOf(source))).toBe(text)
})

// In GFM a blank line ends a paragraph and any comment begun within it, so other clients show that text too.
test.each([
  ['前<!-- 秘\n秘 -->後', '前後'],
  ['前<!-- 一\n\n二 -->後', '前<!-- 一 二 -->後'],
  ['前\n<!-- 秘\n\n秘 -->後', '前 後'],
  ['- 前\n  <!-- 秘\n\n  秘 -->\n- 後', '前 後'],
  ['> <!-- 秘\n>\n> 秘 -->\n> 後', '後'],
  ['|前<!-- 秘 -->|\n|-|\n<!--\n\n|秘|\n-->\n後', '前 後'],
])('the comment in %j hides what GFM hides', (body, text) => {
  expect(openingOf(body)).toBe(text)
  const html = new MarkdownIt({html: true}).render(body)
  const kanji = shown => shown.match(/[一-龠]/g)
  expect(kanji(html.replace(/<!--[^]*?-->/g, ''))).toEqual(kanji(text))
})

test('a footnote stays as it was typed, and a link definition still works', () => {
  expect(openingOf('[本文][a][^1]\n\n[^1]: 脚注です\n[a]: https://a.jp')).toBe(
    '本文[^1] [^1]: 脚注です',
  )
})

test('the opening of a draft has no Markdown marks', () => {
  expect(openingOf('## 今週\n\n|日|歩数|\n|-|-:|\n|月|**8000**|')).toBe(
    '今週 日 歩数 月 8000',
  )
})

test('the short cut for plain cells changes nothing', async () => {
  const unit = fc.constantFrom(
    ...'aあ 　#＃:*_~`[<&\\/.@!',
    'www.a.jp',
    'https://a.jp',
    'npub1',
    'niko',
  )
  await fc.assert(
    fc.property(fc.string({unit, maxLength: 5}), text => {
      if (isPlainText(text))
        expect(runsOf(text)).toEqual([{type: 'text', text}])
    }),
    {seed: 1, numRuns: 1000},
  )
})

test('emphasis of any depth is read', () => {
  const stars = '**'.repeat(20_000)
  expect(runsOf(`${stars}a${stars}`)).toMatchObject([{text: 'a', bold: true}])
})

test('looks nest', () => {
  expect(runsOf('~~***[`a`](https://example.com)***~~')).toMatchObject([
    {
      struck: true,
      bold: true,
      italic: true,
      code: true,
      href: 'https://example.com',
    },
  ])
})

test.each([
  'javascript:alert(1)',
  'tel:110',
  'file:///a',
  'kotozute://accounts',
  'a.md',
])('%s is no link and no picture', href => {
  const runs = runsOf(`[a](${href}) ![b](${href})`)
  expect(runs.filter(run => run.href || run.type !== 'text')).toEqual([])
})

test('mentions, emoji, hashtags and bare URLs are found, except in code', () => {
  const mention = `nostr:${nprofileEncode({pubkey: cast.mio.pubkey})}`
  const source = `${mention}さん :niko: #珈琲 \\#否 https://example.com/_a_/?b&amp;c。\`#d :niko:\` www.example.com`
  const found = runsOf(source).filter(run => run.type !== 'text' || run.href)
  expect(found).toMatchObject([
    {type: 'person', pubkey: cast.mio.pubkey},
    {type: 'emoji'},
    {type: 'hashtag', tag: '珈琲'},
    {type: 'url', text: 'https://example.com/_a_/?b&c'},
    {href: 'http://www.example.com'},
  ])
})

test('a cited post is a card, and in a cell a link', () => {
  const source = `前\nnostr:${eventCode(cast.mio.sign({}))}\n後`
  expect(partsOf(source).map(part => part.type)).toEqual([
    'text',
    'card',
    'text',
  ])
  expect(partsOf(source, false).map(part => part.type)).toEqual(['text'])
})

test('a heading link finds its heading', () => {
  const headings = ['Hello, World!', '値段（税込）', '値段（税込）']
  const links = [
    '#hello-world',
    encodeURI('#値段税込'),
    '#値段税込-1',
    '#%E5',
    '#なし',
  ]
  expect(links.map(link => findHeading(headings, link))).toEqual([
    0, 1, 2, -1, -1,
  ])
})

test('an enormous cell is one run of its text', () => {
  const text = '#a ![](https://example.com/a.png)'.repeat(2000)
  const table = {alignments: [undefined], lines: [text], delimiter: '|-|'}
  expect(readRows(table, scope)[0][0].parts).toEqual([
    {type: 'text', runs: [{segment: {type: 'text', text}}]},
  ])
})
