import {naddrEncode, neventEncode, noteEncode} from 'nostr-tools/nip19'

import {cast} from '#sandbox/sample/cast'

import {readBadge} from '../badge'
import {answeredBy} from '../channel'
import {readCode} from '../codes'
import {parseContent} from '../content'
import {destinationOf} from '../destination'
import {compileFilters, packRequests} from '../filter'
import {liveStateOf, readLiveEvent} from '../live'
import {findEvents} from '../lookups'
import {readPictures} from '../media'
import {
  compileMutes,
  editMutes,
  listedWords,
  muteEdit,
  readMutes,
} from '../mutes'
import {matchesSearch} from '../search'
import {readThread} from '../thread'

// The optional and older forms that the NIPs allow, written out without the app's templates.
const {mio} = cast
const [A, B, C] = ['a', 'b', 'c'].map(digit => digit.repeat(64))
const NOW = 1_800_000_000
const event = (kind, tags, content = '') => ({
  id: 'f'.repeat(64),
  pubkey: mio.pubkey,
  created_at: NOW,
  kind,
  tags,
  content,
})
const e = (id, ...rest) => ['e', id, '', ...rest]

describe('NIP-01', () => {
  test('an article with no d tag is found by its address', () => {
    const pointer = readCode(
      naddrEncode({kind: 30023, pubkey: mio.pubkey, identifier: ''}),
    )
    const matches = compileFilters(findEvents([pointer.reference]))
    expect(matches(event(30023, []))).toBe(true)
  })

  test('a tag value too long for strfry does not share a request', () => {
    const [long, short] = ['あ'.repeat(86), 'essay'].map(
      d => `30023:${mio.pubkey}:${d}`,
    )
    const [usual, ...alone] = packRequests(findEvents([long, short, A])).map(
      request => JSON.stringify(request),
    )
    for (const wanted of [short, '["essay"]', A])
      expect(usual).toContain(wanted)
    expect(usual).not.toContain('あ')
    expect(alone.map(request => request.includes('あ'))).toEqual([true, true])
  })
})

test.each([
  ['only the parent marked', [e(A), e(B, 'reply')], '', [A, B]],
  ['an author where the marker goes', [e(A, C), e(B, C)], '', [A, B]],
  [
    'a mention between markers',
    [e(A, 'root'), e(C), e(B, 'reply')],
    '',
    [A, B],
  ],
  ['an unmarked quote', [e(A)], `見て nostr:${noteEncode(A)}`, undefined],
  [
    'a reply that quotes',
    [e(A), e(B)],
    `nostr:${neventEncode({id: B})}`,
    [A, A],
  ],
])('NIP-10: %s', (_, tags, content, expected) => {
  const thread = readThread(event(1, tags, content))
  expect(thread && [thread.root.reference, thread.parent.reference]).toEqual(
    expected,
  )
})

describe('NIP-19: a field holds 255 bytes', () => {
  const opened = pointer => readCode(destinationOf(pointer).code)

  test('a longer hint is left out', () => {
    const hints = [`wss://a.example/${'x'.repeat(300)}`, 'wss://b.example']
    expect(opened({type: 'event', reference: A, hints})).toMatchObject({
      reference: A,
      hints: ['wss://b.example'],
    })
  })

  test('an address with a longer name still opens', () => {
    const reference = `30030:${mio.pubkey}:Ａ ${'絵'.repeat(90)}`
    expect(opened({type: 'event', reference, hints: []})).toMatchObject({
      reference,
      kind: 30030,
    })
  })
})

test('NIP-22: K gives the kind of a root that is named by id', () => {
  const tags = [['E', A, '', C], ['K', '30023'], e(A, C), ['k', '30023']]
  expect(readThread(event(1111, tags)).root).toMatchObject({
    reference: A,
    kind: 30023,
    author: C,
  })
})

test.each([`${mio.npub}@npub.example`, `njump.example/${mio.npub}`])(
  'NIP-27: %s is an address and no mention',
  text => expect(parseContent(text)).toEqual([{type: 'text', text}]),
)

test.each([
  ['28: positions', 42, [e(A), e(C), e(B)], B],
  [
    '28: the channel marked as the parent too',
    42,
    [e(A, 'root'), e(A, 'reply')],
    undefined,
  ],
  ['28: a quote', 42, [e(A, 'root'), e(B), ['q', B]], undefined],
  ['53: an e with its author', 1311, [e(B, C)], B],
])('the parent of a chat message, NIP-%s', (_, kind, tags, parent) =>
  expect(answeredBy(event(kind, tags))).toBe(parent),
)

test('NIP-50: an extension is for the relay, and is not looked for in the text', () => {
  const note = event(1, [], 'best nostr apps at 12:30')
  expect(
    [
      ['nostr', 'language:ja'],
      ['nostr', '12:45'],
    ].map(words => matchesSearch(note, words)),
  ).toEqual([true, false])
})

describe('NIP-51: a muted hashtag', () => {
  const halves = {open: [['t', 'ai']], secret: [['t', 'ネタバレ']]}

  test('hides what carries it, and no longer tag or plain word', () => {
    const {hidesEvent, hidesText} = compileMutes(readMutes(halves), {find() {}})
    expect(
      [
        event(30023, [['t', 'ai']]),
        event(1, [], '感想 ＃ネタバレ'),
        event(1, [['t', 'airport']], '#airport ai ネタバレ'),
      ].map(hidesEvent),
    ).toEqual([true, true, false])
    expect(hidesText('#AI の話')).toBe(true)
  })

  test('is listed with the NG words, and can be taken off there', () => {
    const words = listedWords(readMutes(halves))
    expect(words).toEqual(['#ai', '#ネタバレ'])
    const edits = words.map(value => muteEdit({type: 'word', value}, false))
    expect(editMutes(halves, edits)).toEqual({open: [], secret: []})
  })
})

test.each([
  ['on the air', [['starts', `${NOW - 60}`]], 'live'],
  ['past its end', [['ends', `${NOW - 1}`]], 'ended'],
  ['yet to start', [['starts', `${NOW + 60}`]], 'planned'],
])('NIP-53: a stream with no status, %s', (_, tags, state) => {
  const stream = ['streaming', 'https://a.example/stream.m3u8']
  expect(liveStateOf(readLiveEvent(event(30311, [stream, ...tags])), NOW)).toBe(
    state,
  )
})

test.each([
  [[512, 256, 64], 256],
  [[64], 1024],
])('NIP-58: of thumbnails %j a list shows %i', (sizes, shown) => {
  const picture = (tag, n) => [tag, `https://a.example/${n}.png`, `${n}x${n}`]
  const tags = [
    ['d', 'bravery'],
    picture('image', 1024),
    ...sizes.map(n => picture('thumb', n)),
  ]
  expect(readBadge(event(30009, tags))).toMatchObject({
    image: 'https://a.example/1024.png',
    thumbnail: `https://a.example/${shown}.png`,
  })
})

test.each([
  ['a', 'IMAGE/PNG', 1],
  ['a.jpg', 'application/octet-stream', 1],
  ['a.gif', 'video/mp4', 0],
  ['a', 'application/pdf', 0],
])('NIP-92: /%s described as %s gives %i pictures', (name, type, count) => {
  const url = `https://a.example/${name}`
  const tags = [['imeta', `url ${url}`, `m ${type}`]]
  expect(readPictures(parseContent(url), tags)).toHaveLength(count)
})
