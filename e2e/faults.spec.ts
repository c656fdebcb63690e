import {cast} from '#sandbox/sample/cast'

import {button, expect, shownText, test} from './support/fixtures'
import {row} from './support/posts'

const {hinata, mio} = cast

test('a post survives a kill in mid-publish, and goes out once', async ({
  app,
  page,
  site,
}) => {
  await app.open('/', {as: hinata})
  for (const relay of site.relays)
    relay.switches.intercept = ([type]) => type === 'EVENT'
  await app.post('途中で落ちる')
  await expect.poll(() => site.relays[0].published.length).toBe(1)
  for (const relay of site.relays) relay.switches.intercept = undefined
  await expect(page).toHaveURL(`${site.origin}/`)
  await page.reload()
  await expect(shownText(page, '未送信の投稿')).toBeVisible()
  await button(page, '投稿を再送信').click()
  await expect.poll(() => site.relays[0].events.length).toBe(1)
  expect(
    new Set(site.relays.flatMap(relay => relay.published.map(({id}) => id)))
      .size,
  ).toBe(1)
})

test('with storage full, the cache makes way for a post', async ({
  app,
  page,
  site,
}) => {
  await app.open('/', {as: hinata})
  await page.evaluate(() => {
    let filler = ''
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(
          'kotozute/cache/another/',
          filler + 'x'.repeat(size),
        )
        filler += 'x'.repeat(size)
      } catch {
        // Too much; try half.
      }
    }
  })
  await app.post('満杯でも届く')
  await expect(row(page, '満杯でも届く')).toBeVisible()
  expect(site.relays[0].events).toHaveLength(1)
})

test('the key outlasts the corruption of every other record', async ({
  app,
  page,
  site,
}) => {
  site.seed([mio.sign({content: 'まだ読める'})])
  await app.open('/', {as: hinata})
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (!key.includes('/device/')) localStorage.setItem(key, '{"v":1,"da')
  })
  await page.reload()
  await expect(row(page, 'まだ読める')).toBeVisible()
  await app.post('まだ書ける')
  await expect
    .poll(() => site.relays[0].published.at(-1)?.pubkey)
    .toBe(hinata.pubkey)
})
