import {eventCode} from '#/nostr/codes'
import {cast} from '#sandbox/sample/cast'

import {button, expect, shown, shownText, test} from './support/fixtures'

const {hinata, mio, sota} = cast
const hostOf = relay => relay.url.replace('ws://', '')
const back = page => button(page, '戻る').click()
const textbox = (page, name) => page.getByRole('textbox', {name})
const toggle = (page, name) => page.getByRole('switch', {name})

test('acceptance 7: the NG word "spam" hides a post with "SPAM", privately and on a second device', async ({
  app,
  otherApp,
  page,
  site,
}) => {
  site.seed([
    mio.sign({content: 'Buy SPAM now'}),
    sota.sign({content: 'ふつうの投稿'}),
  ])
  await app.open('/', {as: hinata})
  await expect(shown(page, 'post')).toHaveCount(2)
  await shown(page, 'account-menu').click()
  await button(page, '設定').click()
  await button(page, 'ミュート').click()
  await textbox(page, 'NGワードを追加').fill('spam')
  await button(page, '追加').click()
  await button(page, '作成').click()
  await expect(shown(page, 'mute-row')).toContainText('spam')
  await back(page)
  await back(page)
  await expect(shown(page, 'post')).toHaveText([/ふつうの投稿/])
  await expect
    .poll(() => site.relays[0].published)
    .toMatchObject([{kind: 10000, tags: []}])
  expect(JSON.stringify(site.relays[0].received)).not.toContain('spam')

  const other = otherApp.page
  await other.addInitScript(() => {
    new MutationObserver(() => {
      window.flashed ||= document.body?.textContent.includes('Buy SPAM')
    }).observe(document, {childList: true, subtree: true})
  })
  await otherApp.open('/', {as: hinata})
  await expect(shown(other, 'post')).toHaveText([/ふつうの投稿/])
  await expect
    .poll(() => other.evaluate(() => Object.keys(localStorage).join()))
    .toContain('/list/10000')
  await other.reload()
  await expect(shown(other, 'post')).toHaveText([/ふつうの投稿/])
  expect(await other.evaluate(() => window.flashed)).toBe(false)
})

test('muted users and threads are hidden, listed and unmuted', async ({
  app,
  page,
  site,
}) => {
  const root = sota.sign({content: '長いスレッド'})
  site.seed([
    root,
    sota.sign({content: 'その返信', tags: [['e', root.id, '', 'root']]}),
    mio.sign({content: 'みおの投稿'}),
    hinata.sign({
      kind: 10000,
      created_at: 1,
      tags: [
        ['p', mio.pubkey],
        ['e', root.id],
      ],
    }),
  ])
  await app.open('/settings/mutes', {as: hinata})
  await page.getByRole('tab', {name: 'スレッド'}).click()
  await expect(shown(page, 'mute-row')).toContainText('長いスレッド')
  await page.getByRole('tab', {name: 'ユーザー'}).click()
  await button(page, 'ミュートを解除').click()
  await back(page)
  await expect(shown(page, 'post')).toHaveText([/みおの投稿/])
})

test('acceptance 8: a candidate made write-only is in use with read off after Apply', async ({
  app,
  page,
  site,
}) => {
  const [first, added] = site.relays
  site.settings.relays = [first.url]
  site.seed([
    hinata.sign({kind: 10002, created_at: 1, tags: [['r', first.url]]}),
  ])
  await app.open('/settings/relays', {as: hinata})
  const name = hostOf(added)
  await textbox(page, 'リレーのURL').fill('https://relay.example')
  await button(page, '追加').click()
  await expect(shownText(page, 'wss:// で始まります')).toBeVisible()
  await textbox(page, 'リレーのURL').fill(
    `${added.url.replace('ws://localhost', 'ＷＳ：／／LOCALHOST')}/`,
  )
  await button(page, '追加').click()
  await shown(page, 'relay-candidates')
    .getByRole('checkbox', {name: `${name}の読み込み`})
    .click()
  await back(page)
  await expect(shownText(page, '変更を破棄しますか？')).toBeVisible()
  await button(page, 'キャンセル').click()
  expect(added.connectionCount).toBe(0)

  await button(page, '適用').click()
  await expect
    .poll(() => added.published)
    .toMatchObject([
      {
        kind: 10002,
        tags: [
          ['r', first.url],
          ['r', added.url, 'write'],
        ],
      },
    ])
  await page.reload()
  const row = shown(page, 'relays-in-use')
    .getByTestId('relay-row')
    .filter({hasText: name})
  await expect(row.getByRole('checkbox', {name: '読み込み'})).not.toBeChecked()
  await expect(row.getByRole('checkbox', {name: '書き込み'})).toBeChecked()
  await expect(row).toContainText('接続済み')
})

test('a reader switches every feed relay off, is prompted, and switches one back on', async ({
  app,
  page,
  site,
}) => {
  site.seed([mio.sign({content: '届いた投稿'})])
  await app.open()
  await expect(shown(page, 'post')).toBeVisible()
  await shown(page, 'account-menu').click()
  await button(page, '設定').click()
  await button(page, 'リレー').click()
  const [kept, dropped] = site.relays
  await toggle(page, hostOf(kept)).click()
  for (const name of [
    'フィード',
    'チャンネル',
    '記事',
    'ライブ',
    'ステータス',
    '検索',
  ]) {
    await page.getByRole('tab', {name}).click()
    await button(page, `${hostOf(dropped)}を削除`).click()
  }
  await button(page, '適用').click()
  await expect.poll(() => dropped.clients.size).toBe(0)
  const connections = dropped.connectionCount
  await back(page)
  await back(page)
  await button(page, 'リレーの設定を開く').click()
  await shown(page, 'relay-candidates').getByRole('switch').click()
  await button(page, '適用').click()
  await expect(button(page, '適用')).toBeDisabled()
  await back(page)
  await expect(shown(page, 'post')).toContainText('届いた投稿')
  expect(dropped.connectionCount).toBe(connections)
})

for (const [source, listOf] of Object.entries({
  'relay list': url => ({kind: 10002, tags: [['r', url, 'read']]}),
  'old follow list': url => ({
    kind: 3,
    content: JSON.stringify({[url]: {read: true, write: false}}),
  }),
})) {
  test(`the relays in an imported account's ${source} are adopted in one tap`, async ({
    app,
    page,
    site,
  }) => {
    const [first, own] = site.relays
    site.settings.relays = [first.url]
    first.seed([hinata.sign(listOf(own.url))])
    own.seed([mio.sign({content: '昔のリレーの投稿'})])
    await app.open('/settings/relays', {as: hinata})
    await expect(shown(page, 'relay-offer')).toContainText(hostOf(own))
    expect(own.connectionCount).toBe(0)
    await button(page, '追加する').click()
    await expect(
      shown(page, 'relays-in-use').getByTestId('relay-row'),
    ).toHaveCount(2)
    await back(page)
    await expect(shown(page, 'post')).toContainText('昔のリレーの投稿')
    expect([...first.published, ...own.published]).toEqual([])
  })
}

/** Texts on the top screen that lie over one another or leave the window. */
const overlaps = page =>
  page.evaluate(() => {
    const isShown = (element, {x, y, width, height}) =>
      element.closest('[role=tablist], [aria-hidden=true]') === null &&
      x < innerWidth &&
      y + height < innerHeight - 160 &&
      width > 0
    const texts = [...document.querySelectorAll('[dir=auto]')]
      .map(element => ({element, box: element.getBoundingClientRect()}))
      .filter(({element, box}) => element.textContent && isShown(element, box))
    const cross = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1
    return texts
      .filter(
        a =>
          a.box.right > innerWidth + 1 ||
          texts.some(
            b =>
              !a.element.contains(b.element) &&
              !b.element.contains(a.element) &&
              cross(a.box, b.box),
          ),
      )
      .map(({element}) => element.textContent)
  })

test('acceptance 11: at Large, the feed, an article title and relay names scale with no overlap', async ({
  app,
  page,
  site,
}) => {
  const title = '小さな喫茶店で十年続けてきた浅煎りコーヒーの淹れ方について'
  const article = mio.sign({
    kind: 30023,
    content: '本文',
    tags: [
      ['d', 'a'],
      ['title', title],
    ],
  })
  site.seed([
    article,
    mio.sign({
      kind: 0,
      content: JSON.stringify({name: 'とても長い名前の'.repeat(4)}),
    }),
    mio.sign({content: '長めの投稿です。'.repeat(12)}),
  ])
  await page.setViewportSize({width: 320, height: 800})
  await app.open()
  const places = [
    ['/', () => shownText(page, '長めの投稿です')],
    [`/article/${eventCode(article)}`, () => shown(page, 'article-title')],
    ['/settings/relays', () => shown(page, 'relay-name').first()],
  ]
  async function measure() {
    const sizes = []
    for (const [path, find] of places) {
      await app.visit(path)
      sizes.push(
        await find().evaluate(text =>
          parseFloat(getComputedStyle(text).fontSize),
        ),
      )
      await expect.poll(() => overlaps(page)).toEqual([])
    }
    return sizes
  }
  const standard = await measure()
  await app.visit('/settings')
  await expect(page.getByRole('heading', {level: 2}).first()).toHaveText(
    '文字サイズ',
  )
  await page.getByRole('radio', {name: '大', exact: true}).click()
  await expect(page.getByRole('radio', {name: '大', exact: true})).toBeChecked()
  expect(await measure()).toEqual(
    standard.map(size => expect.closeTo(size * 1.2)),
  )
})

test('the footer is reordered by drag and by menu, and never emptied', async ({
  app,
  page,
}) => {
  await app.open('/settings/footer')
  const tabs = shown(page, 'footer').getByRole('tab')
  await shown(page, 'footer-handle').first().hover()
  const {x, y, height} = await shown(page, 'footer-handle')
    .first()
    .boundingBox()
  await page.mouse.down()
  await page.waitForTimeout(300)
  await page.mouse.move(x + 38, y + height * 2.6, {steps: 20})
  await page.waitForTimeout(300)
  await page.mouse.up()
  await expect(tabs).toHaveText([
    'ジャーナル',
    '記事',
    'ホーム',
    'チャンネル',
    'ステータス',
    '絵文字',
  ])
  await button(page, '記事を移動').click()
  await button(page, '上へ移動').click()
  await expect(tabs.first()).toHaveText('記事')
  for (const name of [
    'ジャーナル',
    'ホーム',
    'チャンネル',
    'ステータス',
    '絵文字',
    '記事',
  ])
    await toggle(page, name).click()
  await expect(shown(page, 'toast')).toContainText('少なくとも1つ')
  await page.reload()
  await expect(tabs).toHaveText(['記事'])
})

test('the theme and the preview switch are kept, and the terms and licences open', async ({
  app,
  page,
}) => {
  await app.open('/settings')
  await page.getByRole('radio', {name: 'ダーク'}).click()
  await toggle(page, 'リンクのプレビュー').click()
  await expect(toggle(page, 'リンクのプレビュー')).not.toBeChecked()
  await page.reload()
  await expect(shown(page, 'footer')).toBeVisible()
  await expect(toggle(page, 'リンクのプレビュー')).not.toBeChecked()
  await expect(shownText(page, '文字サイズ')).toHaveCSS(
    'color',
    'rgb(244, 241, 245)',
  )
  await button(page, '利用規約').click()
  await expect(shownText(page, '秘密鍵は再発行できません')).toBeVisible()
  await back(page)
  await button(page, 'ライセンス').click()
  await button(page, '@expo-google-fonts/noto-sans-jp').click()
  await expect(shownText(page, /SIL OPEN FONT LICENSE/i)).toBeVisible()
})

test('going back asks before a typed NG word is dropped', async ({
  app,
  page,
}) => {
  await app.open('/settings/mutes')
  await textbox(page, 'NGワードを追加').fill('書きかけ')
  await back(page)
  await button(page, 'キャンセル').click()
  await expect(textbox(page, 'NGワードを追加')).toHaveValue('書きかけ')
})
