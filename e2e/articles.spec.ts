import {eventCode} from '#/nostr/codes'
import {cast} from '#sandbox/sample/cast'

import {button, expect, shown, shownText, test} from './support/fixtures'

const {hinata, mio, sota} = cast
const TABLE = '| 豆 | 値段 |\n|---|---:|\n| モカ | 800 |'

const field = (page, name) => page.getByRole('textbox', {name, exact: true})
const tab = (page, name) => page.getByRole('tab', {name, exact: true})
const article = (who, title, ...tags) =>
  who.sign({
    kind: 30023,
    content: '本文',
    created_at: Math.floor(Date.now() / 1000) - 60,
    tags: [['d', title], ['title', title], ...tags],
  })

async function write(page, title, body) {
  await shown(page, 'article-write').click()
  await field(page, 'タイトル').fill(title)
  await field(page, '本文').fill(body)
}

test('acceptance 9: a draft with a table stays private, and once published it is a table', async ({
  app,
  page,
  otherApp,
  site,
}) => {
  await app.open('/articles', {as: hinata})
  await write(page, '豆の値段', TABLE)
  await field(page, 'タグ').fill('＃珈琲、Ｍｅｎｕ')
  await page.getByRole('switch', {name: 'まとめ記事にする'}).click()
  await tab(page, 'プレビュー').click()
  await expect(page.getByRole('cell')).toHaveText(['モカ', '800'])
  await shown(page, 'draft-save').click()
  await expect(shown(page, 'draft-state')).toHaveText('リレーに保存済み')
  expect(JSON.stringify(site.relays[0].published)).not.toMatch(/モカ|豆|珈琲/)
  await button(page, '戻る').click()
  await expect(shownText(page, 'まだ記事がありません')).toBeVisible()
  await tab(page, '自分の下書き').click()
  await expect(shown(page, 'draft-row')).toContainText('豆の値段')

  // The same account, on another device.
  const other = otherApp.page
  await otherApp.open('/articles', {as: hinata})
  await expect(shownText(other, 'まだ記事がありません')).toBeVisible()
  await tab(other, '自分の下書き').click()
  await shownText(other, '豆の値段').click()
  await expect(field(other, '本文')).toHaveValue(TABLE)
  await shown(other, 'article-publish').click()
  await expect(other).toHaveURL(/\/article\/naddr1/)
  await expect(other.getByRole('columnheader')).toHaveText(['豆', '値段'])
  await expect(other.getByRole('cell')).toHaveText(['モカ', '800'])

  await expect(shownText(page, '下書きはありません')).toBeVisible()
  await tab(page, 'まとめ記事').click()
  await expect(shown(page, 'article-row')).toContainText(/豆の値段.*#珈琲#menu/)
})

test('typing survives a reload, going back at once, and being offline', async ({
  app,
  page,
  context,
}) => {
  await app.open('/articles', {as: hinata})
  await write(page, '書きかけ', '｜豆｜値段｜\n｜---｜---｜')
  await expect(shown(page, 'table-hint')).toContainText('全角')
  await expect(page).toHaveURL(/draft=/)
  await expect(shown(page, 'draft-state')).toHaveText('この端末に保存済み')
  await page.reload()
  await expect(field(page, '本文')).toHaveValue(/値段/)

  await context.setOffline(true)
  await shown(page, 'draft-save').click()
  await expect(shown(page, 'editor-error')).toContainText(
    /オフライン.*この端末に保存されています/,
  )
  await field(page, '本文').fill('最後の一行')
  await button(page, '戻る').click()
  await shown(page, 'footer').getByText('記事').click()
  await tab(page, '自分の下書き').click()
  await expect(shown(page, 'draft-row')).toContainText(
    /最後の一行.*この端末のみ/,
  )
  await button(page, '下書き「書きかけ」を削除').click()
  await button(page, '削除').click()
  await expect(shown(page, 'draft-row')).toHaveCount(0)
})

test('the last key is kept when the app is hidden, and a tab asks before closing on it', async ({
  app,
  page,
}) => {
  await page.clock.install()
  await app.open('/articles/edit', {as: hinata})
  const body = field(page, '本文')
  const saves = () =>
    page.evaluate(() =>
      Object.entries(localStorage).find(([key]) => key.includes('/draft/')),
    )
  await body.click()
  // No timer runs from here on, so only the first key is saved by itself.
  await page.clock.pauseAt(Date.now() + 60_000)
  await page.keyboard.insertText('一')
  await expect.poll(saves).toBeDefined()
  const first = await saves()
  await page.keyboard.insertText('二')
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  )
  await expect.poll(saves).not.toEqual(first)

  await page.keyboard.insertText('三')
  const asked = page.waitForEvent('dialog')
  await page.close({runBeforeUnload: true})
  await (await asked).dismiss()
  await page.clock.resume()
  await expect(shown(page, 'draft-state')).toHaveText('この端末に保存済み')
  page.on('dialog', dialog => dialog.dismiss())
  await page.reload()
  await expect(body).toHaveValue('一二三')
})

test('a draft that another device replaced unseen is listed beside the winner', async ({
  app,
  page,
  site,
}) => {
  await app.open('/articles', {as: hinata})
  await tab(page, '自分の下書き').click()
  await write(page, '題', 'あちらの文')
  const save = async () => {
    await shown(page, 'draft-save').click()
    await expect(shown(page, 'draft-state')).toHaveText('リレーに保存済み')
  }
  await save()
  await field(page, '本文').fill('こちらの文')
  await save()
  await button(page, '戻る').click()
  // The first text again, from a device that never read the second.
  const first = site.relays.flatMap(relay => relay.published)[0]
  site.seed([hinata.sign({...first, created_at: first.created_at + 120})])
  await expect(shown(page, 'draft-row')).toHaveText([
    /あちらの文.*リレーに保存済み.*両方を残しています/,
    /こちらの文.*この端末のみ.*両方を残しています/,
  ])
})

test('a refused article keeps its draft until the retry is accepted', async ({
  app,
  page,
  site,
}) => {
  await app.open('/articles', {as: hinata})
  await write(page, '', '長い本文')
  await shown(page, 'article-publish').click()
  await expect(shownText(page, 'タイトルを入力してください。')).toBeVisible()
  await field(page, 'タイトル').fill('長編')
  for (const relay of site.relays) relay.switches.maxEventBytes = 100
  await shown(page, 'article-publish').click()
  await expect(shown(page, 'editor-error')).toContainText('大きすぎる')
  await expect(field(page, '本文')).toHaveValue('長い本文')

  for (const relay of site.relays) relay.switches.maxEventBytes = undefined
  await shown(page, 'toast').getByRole('button', {name: '再試行'}).click()
  await expect(page).toHaveURL(/\/article\/naddr1/)
  await button(page, '戻る').click()
  await tab(page, '自分の下書き').click()
  await expect(shownText(page, '下書きはありません')).toBeVisible()
})

test('an update replaces the article at its address', async ({
  app,
  page,
  site,
}) => {
  const old = article(
    hinata,
    '初版',
    ['published_at', '1000'],
    ['t', 'two words'],
    ['x', 'y'],
  )
  site.seed([old])
  await app.open(`/articles/edit?code=${eventCode(old)}`, {as: hinata})
  await field(page, '本文').fill('書き直しました')
  await button(page, '更新').click()
  await expect(shown(page, 'article-body')).toContainText('書き直しました')
  await expect
    .poll(() => site.relays[0].events)
    .toMatchObject([{content: '書き直しました', tags: old.tags}])
})

test('a reader narrows the list by tag and by author', async ({
  app,
  page,
  site,
}) => {
  site.seed([
    article(mio, '猫の本', ['t', 'books']),
    article(mio, '猫の餌', ['t', '猫']),
    article(sota, '山の本', ['t', 'books']),
  ])
  const titles = shown(page, 'article-row-title')
  await app.open('/articles')
  await expect(titles).toHaveCount(3)
  await shown(page, 'article-tag-filter').fill('　＃ＢＯＯＫＳ')
  await expect(titles).toHaveText([/の本/, /の本/])
  await shown(page, 'article-tag-filter').fill(hinata.nsec)
  await expect(shownText(page, '秘密鍵が含まれている')).toBeVisible()
  expect(JSON.stringify(site.relays[0].received)).not.toContain('nsec')

  await app.visit(`/articles?author=${mio.npub}`)
  await expect(titles).toHaveText([/猫の/, /猫の/])
  await page.getByRole('link', {name: '#猫'}).click()
  await expect(titles).toHaveText(['猫の餌'])
})
