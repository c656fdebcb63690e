import {cast} from '#sandbox/sample/cast'

import {referenceOf} from '../event'
import {
  customReaction,
  faceOf,
  LIKE,
  reactionOf,
  reactionTemplate,
  readReaction,
  textReaction,
} from '../reaction'
import {readRepost, repostTemplate} from '../repost'
import {sortResponses} from '../responses'
import {tallyReactions} from '../tally'

const {hinata, mio} = cast
const note = hinata.sign({content: '投稿'})
const other = hinata.sign({content: '別の投稿'})
const article = hinata.sign({kind: 30023, tags: [['d', 'a:b']]})
const of = (content, tags = []) => reactionOf({kind: 7, content, tags})
const countsOf = (...reactions) =>
  tallyReactions(reactions.map((reaction, i) => ({pubkey: `${i}`, reaction})))
    .counts

test('plus and empty are likes, and minus is a thumb down', () => {
  expect(countsOf(of('+'), of(''), of('-'), of('😡'))).toEqual([
    {reaction: LIKE, count: 2},
    {reaction: '👎', count: 1},
    {reaction: '😡', count: 1},
  ])
})

test('variation selectors are ignored, skin tones are not, and a family stays whole', () => {
  expect(countsOf(of('\u2764'), of('\u2764\ufe0f'))).toHaveLength(1)
  expect(countsOf(of('👍'), of('👍🏽'))).toHaveLength(2)
  expect(of('👨‍👩‍👧‍👦')).toBe('👨‍👩‍👧‍👦')
})

test.each(['❤️', '👍', '☝🏽', '🏳️‍🌈', '1️⃣', '🇯🇵', '❤️‍🔥', '草 100'])(
  '%s is drawn and sent in its full form',
  emoji => {
    expect(faceOf(textReaction(emoji)).drawn).toBe(emoji)
    expect(reactionTemplate(note, textReaction(emoji)).content).toBe(emoji)
  },
)

test('custom emoji match only by code and URL, and text cannot pass for one', () => {
  const from = url => of(':niko:', [['emoji', 'niko', url]])
  const [a, b] = ['https://a.example/n.png', 'https://b.example/n.png']
  expect(countsOf(from(a), from(a), from(b)).map(c => c.count)).toEqual([2, 1])
  expect(faceOf(from('javascript:x'))).toMatchObject({text: ':niko:'})
  expect(faceOf(of(`niko\n${a}`)).type).toBe('text')
  const custom = customReaction({shortcode: 'niko', url: a})
  expect(reactionOf(mio.sign(reactionTemplate(note, custom)))).toBe(custom)
})

test('content over 64 characters becomes short text', () => {
  expect(of('あ'.repeat(64))).toHaveLength(64)
  expect(of('あ'.repeat(65))).toBe('ああああああああ…')
})

test('a person counts once, and once for each emoji', () => {
  const items = ['👍', '🎉', '👍'].map(reaction => ({pubkey: 'a', reaction}))
  const {people, counts} = tallyReactions(items)
  expect(people).toEqual([{pubkey: 'a', reactions: ['👍', '🎉']}])
  expect(counts.map(c => c.count)).toEqual([1, 1])
  expect(tallyReactions(items.slice(1)).counts).toEqual(counts)
})

test('a reaction belongs to its last e, and one without a target is dropped', () => {
  const like = mio.sign({
    kind: 7,
    tags: [
      ['e', note.id, '', 'root'],
      ['e', other.id, '', 'reply'],
    ],
  })
  const on = event => sortResponses(event, [like], () => undefined).reactions
  expect([on(note), on(other)]).toEqual([[], [like]])
  expect(readReaction(mio.sign({kind: 7, tags: [['e', 'x']]}))).toBeUndefined()
})

test('an article keeps its reactions across edits, but not those to its comments', () => {
  const edited = hinata.sign({...article, content: '改訂'})
  const like = mio.sign(reactionTemplate(article, LIKE))
  const copiedTags = [
    ['a', referenceOf(article)],
    ['e', other.id],
  ]
  const strays = [
    mio.sign({kind: 7, tags: copiedTags}),
    mio.sign({kind: 7, tags: [copiedTags[0], ['e', note.id], ['k', '1']]}),
  ]
  const find = id => (id === other.id ? other : undefined)
  expect(sortResponses(edited, [like, ...strays], find).reactions).toEqual([
    like,
  ])
})

test('a reaction carries the relay and author hints of NIP-25', () => {
  const relay = 'wss://relay.example'
  expect(reactionTemplate(article, LIKE, relay).tags).toEqual([
    ['e', article.id, relay, article.pubkey],
    ['a', referenceOf(article), relay, article.pubkey],
    ['p', article.pubkey, relay],
    ['k', '30023'],
  ])
})

test('a repost embeds its target unless that is protected, and another event inside is ignored', () => {
  const repost = mio.sign(repostTemplate(note))
  expect(repost.kind).toBe(6)
  expect(readRepost(repost).embedded).toEqual(note)
  expect(
    readRepost({...repost, content: JSON.stringify(other)}).embedded,
  ).toBeUndefined()
  expect(repostTemplate(hinata.sign({tags: [['-']]})).content).toBe('')
  const generic = mio.sign(repostTemplate(article))
  expect(generic.kind).toBe(16)
  expect(readRepost(generic).pointer.reference).toBe(referenceOf(article))
})
