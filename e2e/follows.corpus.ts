import {readFileSync} from 'node:fs'
import path from 'node:path'

import {cast} from '#sandbox/sample/cast'

import {expect, shown, test} from './support/fixtures'

const {hinata, mio, sota} = cast

test('the longest follow list in the corpus loads a Following feed within relay limits', async ({
  app,
  page,
  site,
}) => {
  const {tags} = readFileSync(
    path.join(process.env.CORPUS_DIR, 'events/ja-follow-list-versions.jsonl'),
    'utf8',
  )
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))
    .reduce((a, b) => (b.tags.length > a.tags.length ? b : a))
  expect(tags).toHaveLength(7256)
  site.seed([
    hinata.sign({
      kind: 3,
      tags: [['p', mio.pubkey], ...tags, ['p', sota.pubkey]],
    }),
    mio.sign({content: '先頭の人'}),
    sota.sign({content: '末尾の人'}),
    cast.ren.sign({content: 'フォロー外の人'}),
  ])
  let mostOpen = 0
  for (const relay of site.relays) {
    relay.switches.intercept = () => {
      for (const {subscriptions} of relay.clients)
        mostOpen = Math.max(mostOpen, subscriptions.size)
    }
  }
  await app.open('/', {as: hinata})
  await page.getByRole('tab', {name: 'フォロー中'}).click()
  for (const text of ['先頭の人', '末尾の人'])
    await expect(shown(page, 'post').filter({hasText: text})).toBeVisible()
  await expect(shown(page, 'post')).toHaveCount(2)

  const requests = site.relays[0].received.filter(([type]) => type === 'REQ')
  const authors = requests.map(([, , ...filters]) =>
    filters.flatMap(filter => filter.authors ?? []),
  )
  const asked = new Set(authors.flat())
  expect(
    tags.filter(([name, value]) => name === 'p' && !asked.has(value)),
  ).toEqual([])
  expect(Math.max(...authors.map(list => list.length))).toBeLessThanOrEqual(500)
  expect(mostOpen).toBeLessThanOrEqual(15)

  // Such a list is past what relays store, so an edit is explained and the list stays whole.
  await app.visit(`/profile/${cast.ren.npub}`)
  await shown(page, 'follow-toggle').click()
  await expect(shown(page, 'unsent-list')).toContainText(
    '上限（64KB）を超えています',
    {timeout: 30_000},
  )
})
