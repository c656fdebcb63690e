import AxeBuilder from '@axe-core/playwright'

import {seedSample} from '#sandbox/sample'
import {cast} from '#sandbox/sample/cast'

import {button, expect, shown, shownText, test} from './support/fixtures'
import {
  chipsOf,
  expectClosed,
  openDrawer,
  quickFan,
  reaction,
  toHinata,
} from './support/inbox'
import {named} from './support/posts'

const {hinata, mio, ren, sota} = cast
const now = () => Math.floor(Date.now() / 1000)
const post = hinata.sign({content: '新作のプリン', created_at: 1_700_000_000})
const NAMES = [named(mio, 'みお'), named(ren, '蓮'), named(sota, 'そうた')]

async function scrollTo(page, locator) {
  await page.mouse.move(200, 500)
  await expect(async () => {
    await expect(locator)
      .toBeInViewport({timeout: 250})
      .catch(async error => {
        await page.mouse.wheel(0, 450)
        throw error
      })
  }).toPass({intervals: [0]})
}

test('two accounts: react, badge, open, breakdown, undo, gone', async ({
  app,
  otherApp,
  page,
  site,
}) => {
  site.seed([post, ...NAMES])
  await app.open('/', {as: hinata})
  await otherApp.open('/', {as: mio})
  const other = otherApp.page
  await shown(other, 'post-like').click()
  await expect(shown(page, 'notification-banner')).toHaveText(
    'みおさんがリアクションしました',
  )
  await expect(shown(page, 'notifications-unread')).toHaveText('1')
  await shown(other, 'post-react').click()
  await button(other, '😂').first().click()

  const drawer = await openDrawer(page)
  const group = shown(page, 'notification-group')
  await expect(shown(page, 'notification-day')).toHaveText('今日')
  await expect(group).toContainText(
    'みおさんがリアクションしました新作のプリン',
  )
  await expect.poll(() => chipsOf(group)).toEqual(['いいね 1件', '😂 1件'])
  await shown(page, 'notification-expand').click()
  await expect(shown(page, 'reactor')).toHaveAccessibleName(/みお.*😂/)

  await shown(other, 'post-like').click()
  await expect.poll(() => chipsOf(group)).toEqual(['😂 1件'])
  await shown(other, 'post-react').click()
  await button(other, '😂 を取り消す').click()
  await expect(drawer).toContainText('通知はありません')
  await page.keyboard.press('Escape')
  await expectClosed(page)
  await expect(shown(page, 'notifications-unread')).toHaveCount(0)
})

test('a reader is asked to sign in; the drawer closes by scrim, back and its button, inside the column', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 1200, height: 800})
  await app.open()
  await shown(page, 'notifications-open').click()
  await expect(shownText(page, 'サインインが必要です')).toBeVisible()
  await expectClosed(page)

  await app.importKey(hinata)
  await app.visit('/settings')
  for (const close of [
    () => page.mouse.click(350, 400),
    () => page.goBack(),
    () => button(page, '閉じる').click(),
  ]) {
    const drawer = await openDrawer(page)
    await expect
      .poll(async () => {
        const {x, width} = await drawer.boundingBox()
        return Math.round(x + width)
      })
      .toBe(900)
    await close()
    await expectClosed(page)
    await expect(page).toHaveURL(/\/settings$/)
  }
})

test('unread survives a restart, a read group says what is new, and all of it shows while relays are silent', async ({
  app,
  page,
  site,
}) => {
  const hidden = ren.sign({
    kind: 42,
    content: '隠した発言',
    created_at: now() - 3600,
    tags: [['e', post.id, '', 'root'], toHinata],
  })
  const hiding = hinata.sign({kind: 43, tags: [['e', hidden.id]]})
  site.seed([post, ...NAMES, hidden, hiding])
  await app.open('/', {as: hinata})
  site.seed([reaction(mio, post)])
  const unread = shown(page, 'notifications-unread')
  await expect(unread).toHaveText('1')
  await page.reload()
  await expect(unread).toHaveText('1')
  await openDrawer(page)
  await expect(page.getByTestId('notifications-unread')).toHaveCount(0)
  await expect(shown(page, 'notification-new')).toHaveText('新着')
  await page.keyboard.press('Escape')
  await expectClosed(page)

  site.seed([reaction(ren, post, '🎉'), reaction(sota, post, '🎉')])
  await shown(page, 'notification-banner').click()
  await expect(shown(page, 'notification-new')).toHaveText('新着2件')
  await button(page, 'すべて既読').click()
  await expect(shown(page, 'notification-new')).toHaveCount(0)
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(
      new RegExp(
        `(?=.*そうた)(?=.*${hiding.sig})(?=.*people[^}]*${sota.pubkey})`,
      ),
    )

  for (const relay of site.relays) relay.switches.silent = true
  await page.reload()
  await openDrawer(page)
  const group = shown(page, 'notification-group')
  await expect(group).toContainText(/ほか1人がリアクションしました新作のプリン/)
  expect(await chipsOf(group)).toEqual(['🎉 2件', 'いいね 1件'])
  await expect(shown(page, 'notification-new')).toHaveCount(0)
  await expect(shown(page, 'notification-item')).toHaveCount(0)
})

test('the bell stops at 99+, older days load on scroll under a pinned heading, and arrivals move nothing', async ({
  app,
  page,
  site,
}) => {
  const mention = (content, created_at) =>
    mio.sign({content, created_at, tags: [toHinata]})
  for (const relay of site.relays) relay.switches.maxResults = 10
  site.seed(
    Array.from({length: 25}, (_, i) =>
      mention(`昔の話${i}。`, now() - (i + 1) * 3 * 86_400),
    ),
  )
  await app.open('/settings', {as: hinata})
  const drawer = await openDrawer(page)
  const reading = drawer.getByText('昔の話20。')
  await scrollTo(page, reading)
  await expect(shown(page, 'notification-pinned-day')).toContainText(
    /月\d+日\(/,
  )
  await page.waitForTimeout(500)
  const before = await reading.boundingBox()
  site.seed(Array.from({length: 110}, (_, i) => mention(`新しい話${i}`, now())))
  await expect(page.getByTestId('notifications-unread').last()).toHaveText(
    '99+',
  )
  await page.waitForTimeout(500)
  expect((await reading.boundingBox()).y).toBeCloseTo(before.y, -1)
  await button(page, '新着99件以上').click()
  await expect(
    shown(page, 'notification-item').filter({hasText: '新しい話'}).first(),
  ).toBeVisible()
  await expect(drawer.getByRole('heading', {name: '今日'})).toBeInViewport()
})

for (const [timezoneId, lastSecond] of [
  ['Asia/Tokyo', '2025-11-02T14:59:59Z'],
  ['America/New_York', '2025-11-03T04:59:59Z'],
]) {
  test.describe(timezoneId, () => {
    test.use({timezoneId})
    test('a post that is not cached has a placeholder, and 今日 becomes 昨日 in the open drawer', async ({
      app,
      page,
      site,
    }) => {
      const time = Date.parse(lastSecond)
      // The clock must run: a frozen one would hold back every debounced redraw.
      await page.clock.setSystemTime(time - 600_000)
      site.seed([reaction(mio, post, '+', {created_at: time / 1000 - 3600})])
      let answer
      const asked = new Promise(resolve => (answer = resolve))
      await app.open('/settings', {as: hinata})
      for (const relay of site.relays) {
        relay.switches.intercept = ([type, id, filter], reply) =>
          type === 'REQ' &&
          filter.ids?.includes(post.id) &&
          !!asked.then(() => reply(['EVENT', id, post]))
      }
      await page.reload()
      await openDrawer(page)
      const group = shown(page, 'notification-group')
      await expect(group).toContainText(/投稿を読み込み中|投稿を取得できません/)
      await expect(group).not.toContainText(/note1|nevent1|[0-9a-f]{12}/)
      answer()
      await expect(group).toContainText('新作のプリン')

      await expect(shown(page, 'notification-day')).toHaveText('今日')
      await page.clock.setSystemTime(time + 1000)
      await expect(shown(page, 'notification-day')).toHaveText('昨日')
    })
  })
}

test('the sample inbox: tabs, follows only, chips, muting, and where each item leads', async ({
  app,
  page,
  site,
}) => {
  seedSample(site)
  await app.open('/', {as: hinata})
  const drawer = await openDrawer(page)
  const pudding = shown(page, 'notification-group')
    .filter({hasText: '固めのプリン'})
    .filter({hasText: 'リアクション'})
  await expect(pudding).toContainText('ほか11人')
  const {violations} = await new AxeBuilder({page})
    .include('[data-testid=notifications]')
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze()
  expect(violations).toEqual([])

  await page.getByRole('tab', {name: 'リアクション'}).click()
  await expect(shown(page, 'notification-item')).toHaveCount(0)
  await drawer.getByRole('switch').click()
  await expect(pudding).toContainText('ほか3人')
  await drawer.getByRole('switch').click()
  await pudding.getByLabel(':niko: 2件').click()
  await expect(shown(page, 'reactor')).toHaveCount(2)
  await shown(page, 'reactor').filter({hasText: 'ゆず'}).click()
  await expect(page).toHaveURL(`${site.origin}/profile/${cast.yuzu.npub}`)

  for (const [text, path] of [
    ['みおさんが返信しました', /\/post\/nevent1/],
    ['さんからバッジが届きました', /\/badge\/naddr1/],
    ['そうたさんがチャンネルで返信しました', /\/channel\/nevent1/],
    [/^記事「/, /\/article\/naddr1/],
  ]) {
    await expectClosed(page)
    await openDrawer(page)
    await scrollTo(page, drawer.getByText(text).first())
    await drawer.getByText(text).first().click()
    await expect(page).toHaveURL(path)
  }

  await expectClosed(page)
  await openDrawer(page)
  await pudding.getByTestId('notification-menu').click()
  await button(page, 'この投稿の通知をミュート').click()
  await button(page, 'ミュート').click()
  await expect(drawer.getByText('三周年').first()).toBeVisible()
  await expect(drawer.getByText(/固めのプリン|開店と同時/)).toHaveCount(0)
})

test('5,000 reactions in 80 emoji are counted exactly, and the drawer answers meanwhile', async ({
  app,
  page,
  site,
}) => {
  test.slow()
  const fans = Array.from({length: 1250}, (_, i) => quickFan(i))
  const noon = Date.parse('2025-06-10T03:00:00Z') / 1000
  const face = n => String.fromCodePoint(0x1f600 + n)
  // Everyone uses the first; the other 79 share the rest.
  const faces = Array.from({length: 5000}, (_, i) =>
    face(i % 4 === 0 ? 0 : 1 + (i % 79)),
  )
  site.seed([
    post,
    ...faces.map((content, i) =>
      reaction(fans[i >> 2], post, content, {created_at: noon + i}),
    ),
  ])
  await app.open('/', {as: hinata})
  const drawer = await openDrawer(page)
  const group = shown(page, 'notification-group')
  await expect(group).toBeVisible()
  await page.getByRole('tab', {name: 'リアクション'}).click()
  await expect(group).toContainText('ほか1248人', {timeout: 120_000})
  await expect(drawer).not.toContainText('集計中', {timeout: 60_000})
  await expect(shown(page, 'reaction-chip')).toHaveCount(8)

  await group.getByLabel('😀 1250件').click()
  await scrollTo(page, button(page, '残り1240人を表示'))
  await button(page, '残り1240人を表示').click()
  await expect.poll(() => shown(page, 'reactor').count()).toBeGreaterThan(10)
  expect(await shown(page, 'reactor').count()).toBeLessThan(80)

  await page.getByRole('tab', {name: 'すべて'}).click()
  await button(page, 'ほか72種類').click()
  const recount = Object.entries(Object.groupBy(faces, each => each)).map(
    ([each, all]) => `${each} ${all.length}件`,
  )
  expect((await chipsOf(group)).sort()).toEqual(recount.sort())
})

test('opening finds what was sent late while the app was closed, and today says when a relay is down', async ({
  app,
  page,
  site,
}) => {
  const noon = Date.parse('2025-06-10T03:00:00Z') / 1000
  const like = (who, created_at) => reaction(who, post, '+', {created_at})
  site.seed([post, ...NAMES, like(mio, noon), like(mio, now())])
  await app.open('/', {as: hinata})
  const drawer = await openDrawer(page)
  const groups = shown(page, 'notification-group')
  await expect(groups).toHaveCount(2)
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, text]) =>
        key.endsWith('/inbox') && text.split('"since":0').length === 3,
    ),
  )
  await app.visit('/sample/emoji/niko.png')
  site.seed([like(ren, noon + 60), like(sota, noon - 30 * 86_400)])
  site.relays[1].switches.dead = true
  await app.visit()
  await openDrawer(page)
  await expect(groups).toContainText([/みお/, /蓮さん、みおさん/, /そうた/])
  await expect(drawer).toContainText('今日一部を取得できません')
  await expect(drawer).not.toContainText(/\)一部を取得できません/)
})
