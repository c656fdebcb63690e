import {cast} from '#sandbox/sample/cast'

import {
  badgeTemplate,
  holdersOf,
  isAwardTo,
  readAward,
  readBadge,
  readWornBadges,
} from '../badge'

const {hinata: issuer, sota, mio} = cast
const address = `30009:${issuer.pubkey}:brave:ry`
const definition = issuer.sign({
  kind: 30009,
  content: 'kept',
  tags: [
    ['d', 'brave:ry'],
    ['name', '勇気'],
    ['description', '勇敢な人へ'],
    ['image', 'https://example.com/b.png', '1024x1024'],
    ['thumb', 'https://example.com/t.png', '256x256'],
    ['future', 'x', 'y'],
  ],
})
const award = (who, ...tags) => who.sign({kind: 8, tags})
const genuine = award(
  issuer,
  ['a', address],
  ['p', sota.pubkey, 'wss://relay.example'],
  ['p', mio.pubkey],
)

test('reads the definition and the award of NIP-58', () => {
  expect(readBadge(definition)).toEqual({
    address,
    issuer: issuer.pubkey,
    name: '勇気',
    description: '勇敢な人へ',
    image: 'https://example.com/b.png',
    thumbnail: 'https://example.com/t.png',
  })
  expect(isAwardTo(genuine, mio.pubkey, address)).toBe(true)
  expect(isAwardTo(genuine, issuer.pubkey, address)).toBe(false)
  expect(isAwardTo(genuine, mio.pubkey, `${address}2`)).toBe(false)
  const again = award(issuer, ['a', address], ['p', mio.pubkey])
  expect(holdersOf(address, [genuine, definition, again])).toEqual([
    {pubkey: sota.pubkey, awards: [genuine]},
    {pubkey: mio.pubkey, awards: [genuine, again]},
  ])
})

test.each([
  ['by someone else', award(sota, ['a', address], ['p', sota.pubkey])],
  ['to nobody', award(issuer, ['a', address], ['p', 'npub'], ['p'], [])],
  ['of nothing', award(issuer, ['a'], ['p', sota.pubkey])],
  [
    'of an article',
    award(issuer, ['a', `30023:${issuer.pubkey}:x`], ['p', sota.pubkey]),
  ],
])('an award %s is none', (_, event) => {
  expect(readAward(event)).toBeUndefined()
})

test('a definition needs a name or a d, and only a web image is loaded', () => {
  const read = (...tags) => readBadge(issuer.sign({kind: 30009, tags}))
  expect(read([], ['name'])).toBeUndefined()
  expect(read(['d', 'x'], ['image', 'file:///a.png'])).toMatchObject({
    name: 'x',
    image: undefined,
  })
})

test('only the whole pairs of a profile list count', () => {
  const pair = [
    ['a', address],
    ['e', genuine.id],
  ]
  const legacy = sota.sign({
    kind: 30008,
    tags: [['d', 'profile_badges'], pair[1], pair[0], ...pair, pair[0]],
  })
  expect(readWornBadges(legacy)).toEqual([
    {definition: address, award: genuine.id},
  ])
})

test('an edit keeps unknown tags, and thumbnails until the image changes', () => {
  const edit = change =>
    badgeTemplate(
      {...readBadge(definition), ...change},
      {d: 'unused', now: 0, previous: definition},
    )
  expect(edit({})).toEqual({
    kind: 30009,
    content: 'kept',
    created_at: definition.created_at + 1,
    tags: definition.tags,
  })
  expect(
    edit({description: '', image: 'https://example.com/n.png'}).tags,
  ).toEqual([
    ['d', 'brave:ry'],
    ['name', '勇気'],
    ['image', 'https://example.com/n.png'],
    ['future', 'x', 'y'],
  ])
})
