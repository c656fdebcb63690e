import {person} from '#sandbox/person'
import {seedSample} from '#sandbox/sample'
import {cast} from '#sandbox/sample/cast'

import {button, expect, shown, shownText, test} from './support/fixtures'

const now = () => Math.floor(Date.now() / 1000)

test('acceptance 1: consent must be ticked, then Home shows skeletons and the Global feed', async ({
  app,
  page,
  site,
}) => {
  site.seed([cast.mio.sign({content: 'はじめまして'})])
  for (const relay of site.relays) relay.switches.delay = 1500
  await app.visit()
  await expect(shown(page, 'consent-continue')).toBeDisabled()
  await shown(page, 'consent-continue').click({force: true})
  await expect(shown(page, 'consent-agree')).toBeVisible()
  expect(site.relays.map(relay => relay.connectionCount)).toEqual([0, 0])

  await shown(page, 'consent-agree').click()
  await shown(page, 'consent-continue').click()
  await expect(shown(page, 'feed-skeleton')).toBeVisible()
  await expect(shown(page, 'post')).toContainText('はじめまして')
  await page.reload()
  await expect(shown(page, 'post')).toBeVisible()
})

test('acceptance 2: a reader who taps compose is asked to sign in, and nothing is published', async ({
  app,
  page,
  site,
}) => {
  await app.open()
  await expect(page.getByRole('tab', {name: 'フォロー中'})).toBeDisabled()
  await shown(page, 'compose-open').click()
  await expect(shownText(page, 'サインインが必要です')).toBeVisible()
  await expect(page.getByTestId('compose-text')).toHaveCount(0)
  expect(site.relays.flatMap(relay => relay.published)).toEqual([])
})

test('an imported key posts to both feeds, and the detail lists the relays', async ({
  app,
  page,
  site,
}) => {
  seedSample(site)
  await app.open('/', {as: cast.hinata})
  await app.post('テスト')
  const post = shown(page, 'post').filter({hasText: 'テスト'})
  await expect(post).toBeInViewport()
  await page.getByRole('tab', {name: 'フォロー中'}).click()
  await post.getByText('テスト').click()
  await expect(page).toHaveURL(/\/post\/nevent1/)
  await expect(shown(page, 'seen-on')).toHaveCount(2)
  await page.goBack()
  await expect(shown(page, 'compose-open')).toBeVisible()
})

test('new posts wait behind a pill, and scrolling pages back to the oldest', async ({
  app,
  page,
  site,
}) => {
  const author = person('author')
  site.seed(
    Array.from({length: 100}, (_, i) =>
      author.sign({content: `第${i}話`, created_at: now() - 600 - i}),
    ),
  )
  await app.open()
  await expect(shownText(page, '第0話')).toBeInViewport()
  await expect(page.getByRole('progressbar')).toHaveCount(0)
  site.seed([author.sign({content: '新しい話'})])
  await expect(button(page, '新着1件')).toBeVisible()
  await expect(shownText(page, '新しい話')).toHaveCount(0)

  await page.mouse.move(150, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(shownText(page, '第99話')).toBeInViewport({timeout: 300})
  }).toPass()
  await shownText(page, '第99話').click()
  await button(page, '戻る').click()
  await page.getByRole('tab', {name: '記事'}).click()
  await expect(shown(page, 'post')).toHaveCount(0)
  await page.getByRole('tab', {name: 'ホーム'}).click()
  await expect(shownText(page, '第99話')).toBeInViewport()
  await button(page, '新着1件').click()
  await expect(shownText(page, '新しい話')).toBeInViewport()
})

test.describe('with a finger', () => {
  test.use({hasTouch: true})
  test('a pull at the top refreshes the feed, as does its open tab', async ({
    app,
    context,
    page,
    site,
  }) => {
    const post = cast.mio.sign({content: '引っぱって更新'})
    const like = who =>
      who.sign({kind: 7, content: '+', tags: [['e', post.id]]})
    site.seed([post, like(cast.ren)])
    await app.open()
    const likes = shown(page, 'post-like')
    await expect(likes).toHaveText('1')
    const screen = await context.newCDPSession(page)
    async function pull(distance) {
      const touch = (type, touchPoints) =>
        screen.send('Input.dispatchTouchEvent', {type, touchPoints})
      await touch('touchStart', [{x: 200, y: 400}])
      for (let y = 20; y <= distance; y += 20)
        await touch('touchMove', [{x: 200, y: 400 + y}])
      await touch('touchEnd', [])
    }

    site.seed([like(cast.sota)])
    await pull(40)
    await page.waitForTimeout(500)
    await expect(likes).toHaveText('1')
    await pull(140)
    await expect(likes).toHaveText('2')

    site.seed([like(cast.kaede)])
    await page.getByRole('tab', {name: 'ホーム'}).click()
    await expect(likes).toHaveText('3')
  })
})

test('a post that no relay confirms shows 投稿失敗, and the retry sends the same event', async ({
  app,
  page,
  site,
}) => {
  await app.open('/', {as: cast.hinata})
  for (const relay of site.relays)
    relay.switches.intercept = ([type]) => type === 'EVENT'
  await app.post('届きますか')
  await expect(shown(page, 'toast')).toContainText('投稿失敗')
  for (const relay of site.relays) relay.switches.intercept = undefined
  await shown(page, 'toast').getByRole('button', {name: '再試行'}).click()
  await expect(shown(page, 'post').filter({hasText: '届きますか'})).toHaveCount(
    1,
  )
  expect(new Set(site.relays[0].published.map(event => event.id)).size).toBe(1)
})

test('a warm start shows cached posts and names while every relay is silent', async ({
  app,
  page,
  site,
}) => {
  site.seed([
    cast.mio.sign({content: '保存される投稿'}),
    cast.mio.sign({kind: 0, content: '{"name":"みお"}'}),
  ])
  await app.open()
  await expect
    .poll(() =>
      page.evaluate(() => localStorage.getItem('kotozute/cache/reader/')),
    )
    .toContain('みお')
  for (const relay of site.relays) relay.switches.silent = true
  await page.reload()
  await expect(shown(page, 'post')).toContainText(/みお.*保存される投稿/)
})

test('a wide window shows a centred column of 600', async ({app, page}) => {
  await page.setViewportSize({width: 1200, height: 800})
  await app.open()
  expect(await shown(page, 'footer').boundingBox()).toMatchObject({
    x: 300,
    width: 600,
  })
})
