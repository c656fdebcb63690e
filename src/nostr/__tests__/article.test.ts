import {cast} from '#sandbox/sample/cast'

import {articlesFilter, articleTemplate, readArticle} from '../article'

const {mio, sota} = cast
const fields = {
  title: '題',
  summary: '',
  topics: [],
  body: '',
  isSummary: false,
}

test('what is written reads back, with topics in one spelling', () => {
  const template = articleTemplate(
    {...fields, topics: ['＃Ｎｏｓｔｒ', 'nostr ', ''], isSummary: true},
    {d: 'a', now: 100},
  )
  expect(template.tags).toContainEqual(['t', 'matometr'])
  expect(readArticle(template)).toEqual({
    ...fields,
    d: 'a',
    topics: ['nostr'],
    isSummary: true,
    publishedAt: 100,
  })
})

test('an update keeps its address, date and unknown tags, and follows its mentions', () => {
  const previous = mio.sign({
    kind: 30023,
    created_at: 500,
    content: `nostr:${sota.npub}`,
    tags: [
      ['d', 'a'],
      ['published_at', '50'],
      ['summary', '旧'],
      ['t', 'nosli'],
      ['client', 'x'],
      ['p', sota.pubkey],
    ],
  })
  const update = articleTemplate(
    {...fields, body: `nostr:${mio.npub}`, isSummary: true},
    {d: 'b', now: 400, previous},
  )
  expect(update.created_at).toBe(501)
  expect(update.tags).toEqual([
    ['d', 'a'],
    ['title', '題'],
    ['published_at', '50'],
    ['t', 'nosli'],
    ['client', 'x'],
    ['p', mio.pubkey],
  ])
})

test.each(['1700000000000', 'soon', '-1'])(
  'a publication date of %s is ignored',
  value => {
    const version = {
      content: '',
      created_at: 9,
      tags: [['published_at', value]],
    }
    expect(readArticle(version).publishedAt).toBe(9)
  },
)

test('summary articles are found under both tags', () => {
  expect(articlesFilter({topic: 'matometr'})['#t']).toEqual([
    'matometr',
    'nosli',
  ])
})
