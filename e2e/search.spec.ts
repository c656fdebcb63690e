import {noteEncode} from 'nostr-tools/nip19'

import {cast} from '#sandbox/sample/cast'

import {expect, shown, shownText, test} from './support/fixtures'

const ramen = cast.mio.sign({
  content: '駅前のラーメンがおいしい #ラーメン',
  tags: [['t', 'ラーメン']],
})
const events = [
  ramen,
  cast.ren.sign({content: '今日は晴れ'}),
  cast.mio.sign({kind: 0, content: '{"name":"mio","display_name":"みお"}'}),
]
const searchesOf = relay =>
  relay.received.flatMap(
    ([type, , filter]) => (type === 'REQ' && filter.search) || [],
  )

test('search finds posts and users, rechecking a relay that ignores the query', async ({
  app,
  page,
  site,
}) => {
  site.seed(events)
  site.relays[1].switches.intercept = ([type, id, filter], reply) => {
    if (type !== 'REQ' || !filter.search) return false
    for (const event of events) reply(['EVENT', id, event])
    reply(['EOSE', id])
    return true
  }
  await app.open('/search')
  await shown(page, 'search-input').fill('　ﾗｰﾒﾝ ')
  await expect(shown(page, 'post')).toHaveText([/駅前のラーメン/])
  await page.getByRole('tab', {name: 'ユーザー'}).click()
  await shown(page, 'search-input').fill('＠ＭＩＯ')
  await expect(shown(page, 'user-result')).toHaveText([/みお/])
})

test('text that an IME is composing is not searched for', async ({
  app,
  page,
  site,
}) => {
  await app.open('/search')
  await shown(page, 'search-input').focus()
  const ime = await page.context().newCDPSession(page)
  await ime.send('Input.imeSetComposition', {
    text: 'はれ',
    selectionStart: 2,
    selectionEnd: 2,
  })
  await page.waitForTimeout(900)
  await ime.send('Input.insertText', {text: '晴れ'})
  await expect.poll(() => searchesOf(site.relays[0])).toEqual(['晴れ'])
})

test('a pasted id opens directly, and a hashtag opens its posts', async ({
  app,
  page,
  site,
}) => {
  site.seed(events)
  await app.open('/search')
  await shown(page, 'search-input').fill(
    ` nostr:${noteEncode(ramen.id).toUpperCase()}`,
  )
  await expect(page).toHaveURL(/\/post\/nevent1/)
  await page.getByRole('link', {name: '#ラーメン'}).click()
  await expect(page).toHaveURL(/\/hashtag\//)
  await expect(shown(page, 'post')).toHaveText([/駅前のラーメン/])
})

test('a secret key typed as a query or a hashtag never reaches a relay', async ({
  app,
  page,
  site,
}) => {
  await app.open('/search')
  for (const prefix of ['', '#']) {
    await shown(page, 'search-input').fill(prefix + cast.hinata.nsec)
    await shown(page, 'search-input').press('Enter')
    await expect(shownText(page, '秘密鍵が含まれている')).toBeVisible()
  }
  expect(
    JSON.stringify(site.relays.map(relay => relay.received)),
  ).not.toContain('nsec1')
})
