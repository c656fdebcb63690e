import {createHash} from 'node:crypto'

import sharp from 'sharp'

import {personCode} from '#/nostr/codes'
import {mountBackend} from '#sandbox/backend'
import {cameraPhoto, examinePhoto} from '#sandbox/photos'
import {cast} from '#sandbox/sample/cast'
import {mountStandIn} from '#sandbox/standIn'

import {
  button,
  expect,
  shown,
  shownText,
  test as base,
} from './support/fixtures'

const test = base.extend({
  standIn: async ({site}, use) => {
    const standIn = mountStandIn(site)
    site.settings.apiUrl = standIn.url
    await use(standIn)
  },
})

const LINK = 'https://kotozute.example/kamakura'

async function choose(page, control, ...buffers) {
  const chooser = page.waitForEvent('filechooser')
  await control.click()
  await (
    await chooser
  ).setFiles(
    buffers.map((buffer, i) => ({
      name: `${i}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  )
}

const attach = (page, ...buffers) =>
  choose(page, shown(page, 'attach-image'), ...buffers)

async function compose(app, text) {
  await app.open('/', {as: cast.hinata})
  await shown(app.page, 'compose-open').click()
  await shown(app.page, 'compose-text').fill(text)
}

const notes = site => site.relays[0].published.filter(event => event.kind === 1)

/** The natural sizes of the uploaded pictures inside this element. */
const sizesIn = element =>
  element
    .locator('img[src*="/api/media/"]')
    .evaluateAll(images =>
      images.map(i => `${i.naturalWidth}x${i.naturalHeight}`).sort(),
    )

test('attached photos go through the real server and are displayed in the post', async ({
  app,
  page,
  site,
}, info) => {
  site.settings.apiUrl = await mountBackend(site, info.outputPath())
  await compose(app, '今日の写真')
  await attach(
    page,
    ...(await Promise.all([1, 2, 3, 4, 5].map(n => cameraPhoto(n * 100, 600)))),
  )
  await expect(shown(page, 'toast')).toContainText('最初の4枚')
  await expect(shown(page, 'attach-image')).toBeDisabled()
  await button(page, '2枚目の画像を外す').click()
  await shown(page, 'compose-send').click()
  const sizes = ['100x600', '300x600', '400x600']
  await expect.poll(() => sizesIn(shown(page, 'post'))).toEqual(sizes)

  await expect.poll(() => notes(site)).toHaveLength(1)
  const [{content, tags}] = notes(site)
  const urls = content.match(/http\S+/g)
  expect(urls).toHaveLength(3)
  for (const [i, url] of urls.entries()) {
    const bytes = Buffer.from(await (await fetch(url)).arrayBuffer())
    const hash = createHash('sha256').update(bytes).digest('hex')
    expect(tags).toContainEqual([
      'imeta',
      `url ${url}`,
      'm image/jpeg',
      `dim ${sizes[i]}`,
      `x ${hash}`,
    ])
  }
})

test('photos leave the device upright, at most 2048 px, and without their location', async ({
  app,
  page,
  standIn,
}) => {
  const clear = await sharp({
    create: {width: 8, height: 8, channels: 4, background: '#0000'},
  })
    .png()
    .toBuffer()
  await compose(app, '位置情報')
  await attach(
    page,
    await cameraPhoto(3000, 4000),
    await cameraPhoto(60, 80),
    clear,
  )
  await expect.poll(() => standIn.uploads.length, {timeout: 40_000}).toBe(3)
  const clean = {format: 'jpeg', upright: true, hasMetadata: false}
  expect(await examinePhoto(standIn.uploads[0])).toEqual({
    ...clean,
    width: 1536,
    height: 2048,
  })
  expect(await examinePhoto(standIn.uploads[1])).toEqual({
    ...clean,
    width: 60,
    height: 80,
  })
  expect((await sharp(standIn.uploads[2]).stats()).channels[0].min).toBe(255)
})

test('every failed upload keeps the draft, holds the post back and can be retried', async ({
  app,
  page,
  site,
  standIn,
}) => {
  const error = shown(page, 'attachment-error')
  const send = shown(page, 'compose-send')
  async function expectHeldBack(message) {
    await expect(error).toContainText(message, {timeout: 40_000})
    await expect(shown(page, 'compose-text')).toHaveValue('消えない下書き')
    await expect(send).toBeDisabled()
  }
  function retryWith(switches) {
    standIn.switches = switches
    return error.getByRole('button', {name: '再試行'}).click()
  }

  standIn.switches = {status: 413}
  await compose(app, '消えない下書き')
  await attach(page, await cameraPhoto(60, 80))
  await expectHeldBack('大きすぎます')
  await retryWith({status: 500})
  await expectHeldBack('エラーが起きました')
  await retryWith({delay: 120_000})
  await expect(
    page.getByRole('progressbar', {name: '1枚目の画像を送信中'}),
  ).toBeVisible()
  await expect(send).toBeDisabled()
  await expectHeldBack('20秒')
  await page.route('**/api/media', route => route.abort(), {times: 1})
  await retryWith({})
  await expectHeldBack('接続できません')
  expect(notes(site)).toEqual([])

  await retryWith({})
  await send.click()
  await expect.poll(() => sizesIn(shown(page, 'post'))).toEqual(['60x80'])
})

test('a file that is no image says so, and the post can go once it is removed', async ({
  app,
  page,
  standIn,
}) => {
  await compose(app, '本文')
  await attach(page, Buffer.from('not an image'))
  await expect(shown(page, 'attachment-error')).toContainText('読み込めません')
  await button(page, '1枚目の画像を外す').click()
  await expect(shown(page, 'compose-send')).toBeEnabled()
  expect(standIn.uploads).toEqual([])
})

test('without a backend, attaching says why it cannot', async ({app, page}) => {
  await compose(app, '本文')
  await shown(page, 'attach-image').click()
  await expect(shown(page, 'toast')).toContainText(
    '画像サーバーが設定されていない',
  )
})

test('a link gets a card, and stays a plain link when the preview fails or is slow', async ({
  app,
  page,
  site,
  standIn,
}) => {
  const secretLink = `https://kotozute.example/?key=${cast.yuzu.nsec}`
  site.seed(
    [`${LINK}#private`, secretLink].map(content => cast.mio.sign({content})),
  )
  const card = shown(page, 'link-card')
  await app.open()
  await expect(card).toContainText(
    /鎌倉、朝の散歩道.*切通し.*kotozute\.example/,
  )
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 1200)
  expect(standIn.lookups).toEqual([{url: LINK}])

  for (const [switches, ending] of [
    [{status: 500}, 'response'],
    [{delay: 60_000}, 'requestfailed'],
  ]) {
    standIn.switches = switches
    const ended = page.waitForEvent(ending, {
      predicate: r => r.url().includes('/preview'),
      timeout: 30_000,
    })
    await page.reload()
    await ended
    await expect(
      page.getByRole('link', {name: /kotozute\.example\/kamakura/}),
    ).toBeVisible()
    await expect(card).toHaveCount(0)
  }
})

test('previews are asked for rows on screen only, and never when switched off', async ({
  app,
  otherApp,
  page,
  site,
  standIn,
}) => {
  const start = Math.floor(Date.now() / 1000) - 600
  site.seed(
    Array.from({length: 40}, (_, i) =>
      cast.mio.sign({content: `第${i}話 ${LINK}/${i}`, created_at: start - i}),
    ),
  )
  await otherApp.open('/', {settings: {linkPreviews: false}})
  await expect(shownText(otherApp.page, '第0話')).toBeVisible()
  await otherApp.page.waitForTimeout(1000)
  expect(standIn.lookups).toEqual([])

  await app.open()
  await expect.poll(() => standIn.lookups).toContainEqual({url: `${LINK}/0`})
  await page.waitForTimeout(1000)
  expect(standIn.lookups.length).toBeLessThan(20)
})

test('the check mark shows only when the domain names this pubkey', async ({
  app,
  page,
  site,
  standIn,
}) => {
  site.seed(
    [cast.mio, cast.ren].map(who =>
      who.sign({
        kind: 0,
        content: '{"name":"mio","nip05":" Mio＠Kotozute.example"}',
      }),
    ),
  )
  const identifier = shown(page, 'identifier')
  const mark = identifier.getByRole('img', {name: '確認済み'})
  async function visit(who) {
    const answered = page.waitForResponse(/\/api\/nip05/)
    await app.open(`/profile/${personCode(who.pubkey)}`)
    await answered
    await expect(identifier).toHaveText('mio@kotozute.example')
  }
  async function expectNoMark(who) {
    await visit(who)
    await page.waitForTimeout(500)
    await expect(mark).toHaveCount(0)
  }
  await visit(cast.mio)
  await expect(mark).toBeVisible()
  await expectNoMark(cast.ren)
  standIn.switches = {status: 500}
  await expectNoMark(cast.mio)
})

test('a preview that holds an NG word is not shown', async ({
  app,
  page,
  site,
  standIn,
}) => {
  site.seed([
    cast.mio.sign({content: LINK}),
    cast.hinata.sign({kind: 10000, tags: [['word', '切通し']]}),
  ])
  await app.open()
  await expect(shown(page, 'link-card')).toBeVisible()
  standIn.lookups.length = 0
  await app.importKey(cast.hinata)
  await expect.poll(() => standIn.lookups).toContainEqual({url: LINK})
  await page.waitForTimeout(500)
  await expect(shown(page, 'post')).toBeVisible()
  await expect(shown(page, 'link-card')).toHaveCount(0)
})

test('a profile takes an uploaded picture and a typed banner, and waits for the upload', async ({
  app,
  page,
  site,
  standIn,
}) => {
  const banner = `${site.origin}/sample/banner/a.png`
  const created_at = Math.floor(Date.now() / 1000) - 600
  site.seed([
    cast.hinata.sign({kind: 0, created_at, content: '{"name":"hinata"}'}),
  ])
  standIn.switches = {status: 500}
  await app.open('/settings/profile', {as: cast.hinata})
  await page.getByRole('textbox', {name: 'バナー画像'}).fill(banner)
  await choose(
    page,
    button(page, 'アイコン画像を写真から選ぶ'),
    await cameraPhoto(60, 80),
  )
  await expect(shown(page, 'attachment-error')).toBeVisible()
  await expect(button(page, '保存')).toBeDisabled()
  standIn.switches = {}
  await button(page, '再試行').click()
  await button(page, '保存').click()
  await expect
    .poll(() =>
      site.relays[0].published
        .filter(e => e.kind === 0)
        .map(e => JSON.parse(e.content)),
    )
    .toMatchObject([{banner, picture: `${standIn.url}/media/1.jpg`}])
})
