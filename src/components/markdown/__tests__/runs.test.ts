import {nprofileEncode} from 'nostr-tools/nip19'

import {eventCode} from '#/nostr/codes'
import {cast} from '#sandbox/sample/cast'

import {findHeading, plainText, readParts} from '../runs'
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
