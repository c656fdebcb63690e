import {createHash} from 'node:crypto'

import * as kinds from 'nostr-tools/kinds'
import * as nip10 from 'nostr-tools/nip10'
import * as nip18 from 'nostr-tools/nip18'
import {decode, neventEncode} from 'nostr-tools/nip19'
import * as nip22 from 'nostr-tools/nip22'
import * as nip25 from 'nostr-tools/nip25'
import * as nip27 from 'nostr-tools/nip27'
import * as nip28 from 'nostr-tools/nip28'
import * as nip42 from 'nostr-tools/nip42'
import * as nip58 from 'nostr-tools/nip58'

import {cast} from '#sandbox/sample/cast'

import {articleTemplate} from '../article'
import {authTemplate} from '../auth'
import {awardTemplate, badgeTemplate} from '../badge'
import {channelMessageTemplate, channelTemplate} from '../channel'
import {eventCode} from '../codes'
import {deletionTemplate} from '../deletion'
import {draftTemplate} from '../draft'
import {emojiSetTemplate} from '../emojiSet'
import {cleanTemplate} from '../event'
import {
  applyEdits,
  badgeEdit,
  emojiEdit,
  emojiSetEdit,
  followEdit,
  profileEdits,
} from '../listEdit'
import {liveMessageTemplate} from '../live'
import {noteTemplate} from '../note'
import {customReaction, LIKE, reactionTemplate} from '../reaction'
import {relayEdit, searchRelayEdit} from '../relayList'
import {reportTemplate} from '../report'
import {repostTemplate} from '../repost'
import {statusTemplate} from '../status'
import {imageTag} from '../upload'

// Every kind that the app publishes, read by nostr-tools where it has a parser or a
// builder to compare with, and otherwise held to the form that its NIP prints.
const {hinata, mio, ren} = cast
const RELAY = 'wss://relay.example'
const NOW = 1_800_000_000
const niko = {shortcode: 'niko', url: 'https://a.example/niko.png'}
const post = mio.sign({content: '本文'})
const article = mio.sign({kind: 30023, tags: [['d', 'a:b']]})
const address = `30023:${mio.pubkey}:a:b`
const articlePointer = {kind: 30023, pubkey: mio.pubkey, identifier: 'a:b'}
const reply = (text, parent) =>
  hinata.sign(noteTemplate(text, {parent, parentRelay: RELAY}))
const found = (event, type) =>
  [...nip27.parse(event)].filter(block => block.type === type)
const form = ({kind, tags, content}) => ({kind, tags, content})

test('NIP-01: an id is the same under the letter of the NIP and under JSON', () => {
  const everyControl = String.fromCharCode(...Array(32).keys(), 0x7f)
  const {id, pubkey, created_at, content} = hinata.sign(
    cleanTemplate({kind: 1, tags: [], content: `あ${everyControl}"\\\u2028`}),
  )
  const escapes = {'\n': 'n', '\r': 'r', '\t': 't', '\b': 'b', '\f': 'f'}
  const escaped = content.replace(
    /[\n"\\\r\t\b\f]/g,
    c => `\\${escapes[c] ?? c}`,
  )
  expect(
    createHash('sha256')
      .update(`[0,"${pubkey}",${created_at},1,[],"${escaped}"]`)
      .digest('hex'),
  ).toBe(id)
  expect(content).toBe('あ\b\t\n\n\f\r"\\\u2028')
})

describe('posts', () => {
  test('NIP-10: a deep reply names root and parent, and tags both authors', () => {
    const parent = ren.sign({
      tags: [['e', post.id, 'junk', 'root', mio.pubkey]],
    })
    const read = nip10.parse(reply('返信', parent))
    expect(read).toMatchObject({
      root: {id: post.id, author: mio.pubkey, relays: []},
      reply: {id: parent.id, author: ren.pubkey, relays: [RELAY]},
      mentions: [],
    })
    expect(new Set(read.profiles.map(({pubkey}) => pubkey))).toEqual(
      new Set([mio.pubkey, ren.pubkey]),
    )
  })

  test('NIP-18, 30 and 92: quotes, emoji and images', () => {
    const url = `https://a.example/${'c'.repeat(64)}.jpg`
    const note = noteTemplate('見て :niko:', {
      quotes: [post, article].map(event => eventCode(event, [RELAY])),
      images: {urls: [url], tags: [imageTag({url, width: 4, height: 3})]},
      emoji: [niko],
    })
    const pointers = [
      {id: post.id, author: mio.pubkey, relays: [RELAY]},
      {...articlePointer, relays: [RELAY]},
    ]
    expect(nip10.parse(note).root).toBeUndefined()
    expect(nip22.parse(note).quotes).toEqual(pointers)
    expect(found(note, 'reference').map(b => b.pointer)).toMatchObject(pointers)
    expect(found(note, 'emoji')).toMatchObject([niko])
    expect(found(note, 'image')).toMatchObject([{url}])
    expect(note.tags).toContainEqual([
      'imeta',
      `url ${url}`,
      'm image/jpeg',
      'dim 4x3',
      `x ${'c'.repeat(64)}`,
    ])
  })

  test('NIP-27: a pasted code is published as a URI', () => {
    const nevent = neventEncode({id: post.id})
    const note = noteTemplate(
      `@${mio.npub}さん、${nevent} と NOSTR:${ren.npub.toUpperCase()}`,
    )
    expect(note.content).toBe(
      `nostr:${mio.npub}さん、nostr:${nevent} と nostr:${ren.npub}`,
    )
    expect(found(note, 'reference')).toHaveLength(3)
    const addresses = `${mio.npub}@npub.example https://a.example/${nevent}`
    expect(noteTemplate(addresses)).toMatchObject({
      content: addresses,
      tags: [],
    })
  })

  test('NIP-22: a comment on an article, and one on that', () => {
    const first = reply('感想', article)
    const root = {root: {...articlePointer, relays: [RELAY]}, rootKind: 30023}
    expect(nip22.parse(first)).toMatchObject({
      ...root,
      reply: articlePointer,
      replyKind: 30023,
    })
    expect(first.tags).toContainEqual(['e', article.id, RELAY, mio.pubkey])
    expect(nip22.parse(reply('同感', first))).toMatchObject({
      ...root,
      reply: {id: first.id, author: hinata.pubkey},
      replyKind: kinds.Comment,
    })
  })
})

describe.each([
  ['a note', post, kinds.Repost],
  ['an article', article, kinds.GenericRepost],
])('responses to %s', (_, target, kind) => {
  const pointer = {id: target.id, author: mio.pubkey, relays: [RELAY, RELAY]}

  test('NIP-18: a repost', () => {
    const repost = repostTemplate(target, RELAY)
    expect(repost.kind).toBe(kind)
    expect(nip18.getRepostedEventPointer(repost)).toEqual(pointer)
    expect(nip18.getRepostedEvent(repost)).toMatchObject(target)
  })

  test('NIP-70: a repost embeds nothing protected', () => {
    const tags = [...target.tags, ['-']]
    expect(repostTemplate({...target, tags}, RELAY).content).toBe('')
  })

  test('NIP-25: a like and a custom emoji', () => {
    const [like, custom] = [LIKE, customReaction(niko)].map(reaction =>
      reactionTemplate(target, reaction, RELAY),
    )
    expect([like, custom].map(nip25.getReactedEventPointer)).toEqual([
      pointer,
      pointer,
    ])
    expect([like.content, found(custom, 'emoji')]).toMatchObject(['+', [niko]])
  })
})

test('NIP-28: a channel and a message', () => {
  const details = {name: '雑談', about: '', picture: niko.url}
  const content = {...details, relays: [RELAY]}
  expect(channelTemplate(details, [RELAY])).toEqual(
    form(nip28.channelCreateEvent({content, created_at: NOW}, mio.secret)),
  )
  const message = {
    channel_create_event_id: post.id,
    relay_url: RELAY,
    content: 'やあ',
    created_at: NOW,
  }
  expect(channelMessageTemplate(post.id, RELAY, noteTemplate('やあ'))).toEqual(
    form(nip28.channelMessageEvent(message, mio.secret)),
  )
})

test('NIP-42: an answer to a challenge', () => {
  expect(authTemplate(RELAY, 'c')).toEqual(
    form(nip42.makeAuthEvent(RELAY, 'c')),
  )
})

test('NIP-58: a definition and an award', () => {
  const fields = {name: '皆勤賞', description: '毎日'}
  expect(
    form(badgeTemplate({...fields, image: niko.url}, {d: 'daily', now: NOW})),
  ).toEqual(
    form(
      nip58.generateBadgeDefinitionEventTemplate({
        ...fields,
        d: 'daily',
        image: [niko.url],
      }),
    ),
  )
  const a = `30009:${hinata.pubkey}:daily`
  expect(awardTemplate(a, mio.pubkey)).toEqual(
    form(nip58.generateBadgeAwardEventTemplate({a, p: [[mio.pubkey]]})),
  )
})

test('NIP-23: an article, and the code that it is shared by', () => {
  const fields = {title: '題', summary: '要約', topics: ['＃Nostr']}
  const body = `nostr:${eventCode(post, [RELAY])}`
  const event = mio.sign(
    articleTemplate({...fields, body}, {d: 'a:b', now: NOW}),
  )
  expect(event.tags).toEqual([
    ['d', 'a:b'],
    ['title', '題'],
    ['summary', '要約'],
    ['published_at', String(NOW)],
    ['t', 'nostr'],
    ['q', post.id, RELAY, mio.pubkey],
    ['p', mio.pubkey],
  ])
  expect(decode(eventCode(event)).data).toMatchObject(articlePointer)
})

test.each([
  [{displayName: 'ひなた'}, '', {display_name: 'ひなた', name: 'ひなた'}],
  [
    {displayName: 'ひなた'},
    '{"name":"hina"}',
    {display_name: 'ひなた', name: 'hina'},
  ],
  [
    {about: '茶'},
    '{"display_name":"ひなた"}',
    {display_name: 'ひなた', about: '茶'},
  ],
])('NIP-24: setting %j on %j', (fields, content, expected) => {
  const profile = applyEdits({kind: 0, tags: [], content}, profileEdits(fields))
  expect(JSON.parse(profile.content)).toEqual(expected)
})

const list = (...edits) => ({
  kind: edits[0].kind,
  ...applyEdits(undefined, edits),
})
const relayUse = (url, read, write) => ({url, read, write})
const [live, set, badge] = [30311, 30030, 30009].map(
  k => `${k}:${mio.pubkey}:x`,
)

test.each([
  ['02: follows', list(followEdit(mio.pubkey, true)), 3, [['p', mio.pubkey]]],
  [
    '09: a deletion',
    deletionTemplate([post, article], NOW),
    5,
    [
      ['e', post.id],
      ['e', article.id],
      ['a', address],
      ['k', '1'],
      ['k', '30023'],
    ],
  ],
  [
    '37: a draft',
    draftTemplate(`31234:${mio.pubkey}:x`, 'sealed', NOW, {known: []}),
    31234,
    [
      ['d', 'x'],
      ['k', '30023'],
      ['seen', ''],
    ],
  ],
  [
    '38 and 40: a status',
    statusTemplate({content: '散歩', link: niko.url, expiration: NOW}),
    30315,
    [
      ['d', 'general'],
      ['r', niko.url],
      ['expiration', String(NOW)],
    ],
  ],
  [
    '51: search relays',
    list(searchRelayEdit(relayUse(RELAY, true, false))),
    10007,
    [['relay', RELAY]],
  ],
  [
    '51: emoji',
    list(emojiEdit(niko, true), emojiSetEdit(set, true)),
    10030,
    [
      ['emoji', 'niko', niko.url],
      ['a', set],
    ],
  ],
  [
    '51: an emoji set',
    emojiSetTemplate({name: '顔', emoji: [niko]}, {d: 'x', now: NOW}),
    30030,
    [
      ['d', 'x'],
      ['title', '顔'],
      ['emoji', 'niko', niko.url],
    ],
  ],
  [
    '53: live chat',
    liveMessageTemplate(live, RELAY, noteTemplate('わあ')),
    1311,
    [['a', live, RELAY, 'root']],
  ],
  [
    '56: a report',
    reportTemplate(post, 'spam'),
    1984,
    [
      ['e', post.id, 'spam'],
      ['p', mio.pubkey, 'spam'],
    ],
  ],
  [
    '58: profile badges',
    list(badgeEdit({definition: badge, award: post.id}, true)),
    10008,
    [
      ['a', badge],
      ['e', post.id],
    ],
  ],
  [
    '65: relays',
    list(
      ...[
        relayUse('wss://a.example', true, true),
        relayUse('wss://b.example', false, true),
        relayUse('wss://c.example', true, false),
      ].map(relayEdit),
    ),
    10002,
    [
      ['r', 'wss://a.example'],
      ['r', 'wss://b.example', 'write'],
      ['r', 'wss://c.example', 'read'],
    ],
  ],
])('NIP-%s', (_, template, kind, tags) => {
  expect([template.kind, template.tags]).toEqual([kind, tags])
})
