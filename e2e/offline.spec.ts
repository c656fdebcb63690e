import {seedSample} from '#sandbox/sample'
import {cast} from '#sandbox/sample/cast'

import {button, expect, shown, shownText, test} from './support/fixtures'
import {shownGroups} from './support/keys'

const {hinata, mio} = cast
const BANNER = 'オフラインです。保存済み'

/** The browser's offline switch leaves open sockets alone, so the relays go away too. */
async function setNetwork(context, site, up) {
  for (const relay of site.relays) {
    relay.switches.dead = !up
    if (!up) relay.disconnect()
  }
  await context.setOffline(!up)
}

test('offline, what was read still reads, typing and backup work, sending waits, and all recovers', async ({
  app,
  page,
  context,
  site,
}) => {
  const mine = hinata.sign({content: '私の投稿'})
  site.seed([
    mine,
    mio.sign({
      kind: 7,
      content: '+',
      tags: [
        ['e', mine.id],
        ['p', hinata.pubkey],
      ],
    }),
    mio.sign({
      kind: 30023,
      content: '記事の本文です',
      tags: [
        ['d', 'a'],
        ['title', '読んだ記事'],
      ],
    }),
  ])
  await app.open('/articles', {as: hinata})
  await shownText(page, '読んだ記事').click()
  await expect(shown(page, 'article-body')).toContainText('記事の本文です')
  const cache = () =>
    page.evaluate(
      key => localStorage.getItem(key),
      `kotozute/cache/${hinata.pubkey}/`,
    )
  await button(page, '戻る').click()
  await shown(page, 'footer').getByText('ホーム').click()
  await expect(shown(page, 'post')).toBeVisible()
  await expect.poll(cache).toMatch(/^(?=.*私の投稿)(?=.*記事の本文です)/)

  for (const relay of site.relays) relay.switches.dead = true
  await page.reload()
  await expect(shown(page, 'post')).toContainText('私の投稿')
  await setNetwork(context, site, false)
  await expect(shownText(page, BANNER)).toBeVisible()
  await shown(page, 'notifications-open').click()
  await expect(shown(page, 'notification-group')).toContainText('私の投稿')
  await page.keyboard.press('Escape')
  await shown(page, 'footer').getByText('記事').click()
  await shownText(page, '読んだ記事').click()
  await expect(shown(page, 'article-body')).toContainText('記事の本文です')
  await button(page, '戻る').click()
  await shown(page, 'footer').getByText('ホーム').click()
  await button(page, 'メニュー').click()
  await button(page, 'アカウント').click()
  await page.getByRole('button', {name: /バックアップ/}).click()
  await button(page, '秘密鍵を表示').click()
  expect((await shownGroups(page)).join('')).toBe(hinata.nsec)
  await button(page, '戻る').click()
  await button(page, '戻る').click()

  await shown(page, 'compose-open').click()
  await shown(page, 'compose-text').fill('圏外で書いた')
  await shown(page, 'compose-send').click({force: true})
  await expect(shownText(page, /オフラインのため/)).toBeVisible()
  site.seed([
    mio.sign({content: '留守中の投稿', created_at: mine.created_at - 1}),
  ])
  await setNetwork(context, site, true)
  await expect(shownText(page, BANNER)).toHaveCount(0)
  expect(site.relays[0].published).toEqual([])
  await shown(page, 'compose-send').click()
  for (const text of ['圏外で書いた', '留守中の投稿'])
    await expect(shown(page, 'post').filter({hasText: text})).toBeVisible()
})

test('an NG word added offline holds at once and is sent when the network returns', async ({
  app,
  page,
  context,
  site,
}) => {
  site.seed([hinata.sign({kind: 10000, created_at: 1})])
  await app.open('/settings/mutes', {as: hinata})
  const field = page.getByRole('textbox', {name: 'NGワードを追加'})
  await field.fill('ネタバレ')
  await setNetwork(context, site, false)
  await field.press('Enter')
  await expect(shown(page, 'mute-row')).toContainText('ネタバレ')
  await expect(shown(page, 'unsent-list')).toBeVisible()
  await setNetwork(context, site, true)
  await expect(shown(page, 'unsent-list')).toHaveCount(0)
  expect(site.relays.flatMap(relay => relay.published)[0].kind).toBe(10000)
})

test('sockets that died silently in the background are replaced on return', async ({
  app,
  page,
  site,
}) => {
  site.seed([mio.sign({content: '前の投稿'})])
  await app.open()
  await expect(shown(page, 'post')).toBeVisible()
  for (const relay of site.relays)
    for (const client of relay.clients) {
      client.subscriptions.clear()
      client.socket.removeAllListeners('message')
    }
  site.seed([mio.sign({content: '後の投稿'})])
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  )
  await expect(button(page, '新着1件')).toBeVisible({timeout: 30_000})
})

test('offline, channels, live, statuses and the journal show what was read, and keep what is typed', async ({
  app,
  page,
  context,
  site,
}) => {
  const oldest = seedSample(site).find(e =>
    e.content.includes('桃みたいな香り'),
  )
  const tab = name => shown(page, 'footer').getByText(name).click()
  const expectText = text => expect(shownText(page, text).first()).toBeVisible()
  async function readAll() {
    await tab('ジャーナル')
    await expect(shown(page, 'journal-month')).toBeVisible()
    await expectText('みなさんの家のお雑煮')
    await tab('ステータス')
    await expectText('締め切り前につき')
    await button(page, 'メニュー').click()
    await button(page, 'ライブ').click()
    await shownText(page, '夜ふかしラジオ 第42夜').click()
    await expectText('毛布も二枚')
    await button(page, '戻る').click()
    await button(page, '戻る').click()
    await tab('チャンネル')
    await expectText('三杯目のカフェオレ')
    await shownText(page, '今日の一杯').click()
    await expectText('桃みたいな香り')
  }
  await app.open('/journal/members', {as: hinata})
  await shown(page, 'people-search').fill('ＫＡＥＤＥ')
  await page.getByRole('checkbox', {name: 'かえで'}).click()
  await button(page, '完了').click()
  await readAll()
  await expect(button(page, '以前のメッセージを表示')).toHaveCount(0)
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toMatch(
      new RegExp(`\\[[^\\]]*${oldest.id}[^[]*\\["cached","lists","chat `),
    )

  for (const relay of site.relays) relay.switches.dead = true
  await app.visit()
  await expect(shown(page, 'post').first()).toBeVisible()
  await setNetwork(context, site, false)
  await readAll()
  await expectText(BANNER)
  await shown(page, 'chat-text').fill('圏外から')
  await shown(page, 'chat-send').click()
  await expectText('オフラインのため')
  await setNetwork(context, site, true)
  await expect(shownText(page, BANNER)).toHaveCount(0)
  await shown(page, 'chat-send').click()
  await expect(
    shown(page, 'chat-message').filter({hasText: '圏外から'}),
  ).toBeVisible()
})
