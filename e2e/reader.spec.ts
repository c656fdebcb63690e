import AxeBuilder from '@axe-core/playwright'
import {nprofileEncode} from 'nostr-tools/nip19'

import {eventCode} from '#/nostr/codes'
import {referenceOf} from '#/nostr/event'
import {coffeeBeans} from '#sandbox/sample/articleBodies'
import {cast} from '#sandbox/sample/cast'

import {
  articleScroller,
  articleShown,
  seedArticle,
  tablesOf,
} from './support/articles'
import {button, expect, shown, shownText, test} from './support/fixtures'

const {hinata, mio, sota} = cast

const table = (rows, columns) => {
  const line = text =>
    `|${Array.from({length: columns}, (_, c) => text(c)).join('|')}|`
  return [
    line(c => `見出し${c}`),
    line(() => '---'),
    ...Array.from({length: rows}, (_, r) => line(c => `値${r}-${c}`)),
  ].join('\n')
}
const prose = (from, to) =>
  Array.from(
    {length: to - from},
    (_, i) => `段落${from + i}。${'文章'.repeat(20 + (i % 30))}`,
  ).join('\n\n')
const cell = (page, name) => page.getByRole('cell', {name, exact: true})
const heading = (page, name) =>
  page.getByRole('columnheader', {name, exact: true})

for (const [textSize, appearance] of [
  ['xs', 'light'],
  ['s', 'dark'],
  ['m', 'light'],
  ['l', 'dark'],
]) {
  test(`narrow, wide and nested tables hold together at 320, size ${textSize}`, async ({
    app,
    page,
    site,
  }) => {
    await page.setViewportSize({width: 320, height: 4000})
    await app.open(seedArticle(site, coffeeBeans).path, {
      settings: {textSize, appearance},
    })
    await articleShown(page)
    await expect(page.getByRole('table')).toHaveCount(4)
    expect((await tablesOf(page)).flatMap(({faults}) => faults)).toEqual([])
    const {violations} = await new AxeBuilder({page})
      .include('[data-testid=article-body]')
      .analyze()
    expect(violations.map(({id, nodes}) => `${id} ${nodes[0].html}`)).toEqual(
      [],
    )
  })
}

test('acceptance 11: large text scales the article title with no overlap', async ({
  app,
  otherApp,
  site,
}) => {
  const title = '喫茶店の豆を、ぜんぶ並べて飲み比べてみた一週間の記録'
  const {path} = seedArticle(site, '本文', {tags: [['title', title]]})
  const sizes = []
  for (const [{page}, device, textSize] of [
    [app, app, 'm'],
    [otherApp, otherApp, 'l'],
  ]) {
    await page.setViewportSize({width: 320, height: 640})
    await device.open(path, {settings: {textSize}})
    await articleShown(page)
    const box = await shown(page, 'article-title').boundingBox()
    const author = await shown(page, 'article-author').boundingBox()
    expect(box.y + box.height).toBeLessThanOrEqual(author.y)
    expect(box.x + box.width).toBeLessThanOrEqual(320)
    sizes.push(
      await shown(page, 'article-title').evaluate(e =>
        parseFloat(getComputedStyle(e).fontSize),
      ),
    )
  }
  expect(sizes[1] / sizes[0]).toBeCloseTo(1.2)
})

test('ten columns: only the table scrolls, by keyboard too, past a pinned first column', async ({
  app,
  page,
  site,
}) => {
  await app.open(seedArticle(site, `前の文\n\n${table(3, 10)}`).path)
  await articleShown(page)
  await expect(page.getByRole('cell')).toHaveCount(30)
  await expect(shown(page, 'more-right')).toHaveCSS('opacity', '1')
  await expect(shown(page, 'more-left')).toHaveCSS('opacity', '0')
  const still = async () => [
    await cell(page, '値1-0').boundingBox(),
    await shownText(page, '前の文').boundingBox(),
  ]
  const before = await still()
  await shown(page, 'sideways').focus()
  await expect(async () => {
    for (let i = 0; i < 5; i++) await page.keyboard.press('ArrowRight')
    await expect(shown(page, 'more-right')).toHaveCSS('opacity', '0', {
      timeout: 300,
    })
  }).toPass()
  await expect(cell(page, '値1-9')).toBeInViewport({ratio: 0.95})
  await expect(shown(page, 'more-left')).toHaveCSS('opacity', '1')
  expect(await still()).toEqual(before)
})

test('alignment holds for the header and wrapped lines; a mention in a cell opens its profile', async ({
  app,
  page,
  site,
}) => {
  site.seed([sota.sign({kind: 0, content: '{"name":"そうた"}'})])
  const long = '長い文章'.repeat(20)
  const mention = `nostr:${nprofileEncode({pubkey: sota.pubkey})}`
  await app.open(
    seedArticle(
      site,
      `|中|右|\n|:-:|--:|\n|${long}|右${long}|\n|${mention}|\`a\\|b\`|`,
    ).path,
  )
  await articleShown(page)
  for (const [text, align] of [
    ['中', 'center'],
    [long, 'center'],
    ['右', 'right'],
    [`右${long}`, 'right'],
  ])
    await expect(page.getByText(text, {exact: true})).toHaveCSS(
      'text-align',
      align,
    )
  await expect(cell(page, 'a|b')).toBeVisible()
  expect((await tablesOf(page))[0].faults).toEqual([])
  await page.getByRole('link', {name: '@そうた'}).click()
  await expect(page).toHaveURL(new RegExp(`/profile/${sota.npub}`))
})

test('200 rows show inline; more open full screen with the header and first column pinned', async ({
  app,
  page,
  site,
}) => {
  await app.open(seedArticle(site, table(200, 2)).path)
  await expect(page.getByRole('row')).toHaveCount(201)
  await expect(button(page, '全画面で表示')).toBeVisible()

  await app.visit(seedArticle(site, table(500, 10)).path)
  await expect(page.getByRole('row')).toHaveCount(11)
  await button(page, '全500行を表示').click()
  await expect(shown(page, 'table-viewer')).toBeVisible()
  await page.reload()
  await expect(cell(page, '値0-0')).toBeVisible()
  await page.mouse.move(200, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 30_000)
    await shown(page, 'sideways').evaluate(
      element => (element.scrollLeft = 5000),
    )
    await expect(cell(page, '値499-9')).toBeInViewport({timeout: 500})
  }).toPass()
  await expect(cell(page, '値499-0')).toBeInViewport({ratio: 0.95})
  await expect(heading(page, '見出し0')).toBeInViewport({ratio: 0.95})
  await expect(heading(page, '見出し9')).toBeInViewport({ratio: 0.95})
  expect(await page.getByRole('row').count()).toBeLessThan(80)

  await page.setViewportSize({width: 1000, height: 390})
  await expect(shown(page, 'more-right')).toHaveCount(0)
  expect((await tablesOf(page))[0].faults).toEqual([])
})

test('100 columns are drawn as the scroll nears them, and no row changes height', async ({
  app,
  page,
  site,
}) => {
  await app.open(seedArticle(site, table(3, 100)).path)
  await articleShown(page)
  await expect(page.getByRole('columnheader')).toHaveCount(100)
  expect(await page.getByRole('cell').count()).toBeLessThan(100)
  const {height} = await page.getByRole('table').boundingBox()
  await shown(page, 'sideways').evaluate(element => (element.scrollLeft = 1e5))
  await expect(cell(page, '値2-99')).toBeInViewport({ratio: 0.95})
  await expect(page.getByRole('cell')).toHaveCount(300)
  expect(await page.getByRole('table').boundingBox()).toMatchObject({height})
})

test('a table is copied as Markdown and for a spreadsheet', async ({
  app,
  page,
  site,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await app.open(seedArticle(site, '式|値\n---|--:\n**=1+1**|-5').path)
  await expect(button(page, '表をコピー')).toBeVisible()
  await expect(button(page, '全画面で表示')).toHaveCount(0)
  for (const [choice, copied] of [
    ['Markdownでコピー', '| 式 | 値 |\n| --- | ---: |\n| **=1+1** | -5 |'],
    ['表計算ソフト用にコピー', "式\t値\n'=1+1\t-5"],
  ]) {
    await button(page, '表をコピー').click()
    await button(page, choice).click()
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(copied)
  }
})

test('a heading link jumps, and the position survives a table, leaving and a restart', async ({
  app,
  page,
  site,
}) => {
  const body = `[先へ](#まん中)\n\n${prose(0, 150)}\n\n## まん中\n\n${table(2, 10)}\n\n${prose(150, 300)}`
  await app.open(seedArticle(site, body).path)
  await articleShown(page)
  await page.getByRole('link', {name: '先へ'}).click()
  const middle = page.getByRole('heading', {name: 'まん中'})
  await expect(middle).toBeInViewport()
  await page.waitForTimeout(600)
  await (
    await articleScroller(page)
  ).evaluate(element => (element.scrollTop -= 90))
  await page.waitForTimeout(1200)
  const {y} = await middle.boundingBox()
  const isBack = () =>
    expect
      .poll(async () => Math.abs((await middle.boundingBox()).y - y))
      .toBeLessThan(4)

  await button(page, '全画面で表示').click()
  const viewer = shown(page, 'table-viewer')
  await expect(viewer.getByRole('row').last()).toBeInViewport({ratio: 0.2})
  const frame = await viewer.boundingBox()
  // Clear of the drawer's swipe, which starts in the last 14 points.
  expect(frame.x + frame.width).toBeLessThan(390 - 14)
  // A short table's frame ends with its last row.
  await expect
    .poll(async () => (await viewer.getByRole('table').boundingBox()).height)
    .toBeLessThan(130)
  await button(page, '戻る').click()
  await isBack()
  await page.waitForTimeout(1200)
  await isBack()
  await page.reload()
  await isBack()
})

test('HTML stays text, and references become cards', async ({
  app,
  page,
  site,
}) => {
  const note = sota.sign({content: '引用される投稿'})
  site.seed([note])
  const other = seedArticle(site, '別の本文').event
  const html = '<img src=x onerror=alert(1)>'
  await app.open(
    seedArticle(
      site,
      `${html}<!-- 隠す -->\n\nnostr:${eventCode(note)}\n\nnostr:${eventCode(other)}`,
    ).path,
  )
  await expect(page.getByText(html, {exact: true})).toBeVisible()
  await expect(shown(page, 'quote-card')).toContainText('引用される投稿')
  await shown(page, 'article-card').click()
  await expect(shownText(page, '別の本文')).toBeVisible()
})

test('a table past the limit, and an article behind a warning, say so', async ({
  app,
  page,
  site,
}) => {
  const tags = [['content-warning', 'ネタバレ']]
  await app.open(seedArticle(site, table(2, 101), {tags}).path)
  await expect(shownText(page, 'ネタバレ')).toBeVisible()
  await expect(shown(page, 'article-body')).toHaveCount(0)
  await button(page, '内容を表示').click()
  await expect(
    shownText(page, '100列または50,000セルを超えている'),
  ).toBeVisible()
  await expect(shownText(page, '|値1-100|')).toBeVisible()
})

test('reactions outlast an edit, and a comment is sent and shown', async ({
  app,
  page,
  site,
}) => {
  const {event, path} = seedArticle(site, '旧版')
  const address = referenceOf(event)
  site.seed([
    sota.sign({kind: 0, content: '{"name":"そうた"}'}),
    sota.sign({
      kind: 7,
      content: '👍',
      tags: [
        ['e', event.id],
        ['a', address],
        ['p', mio.pubkey],
      ],
    }),
    mio.sign({
      kind: 30023,
      content: '新版',
      tags: event.tags,
      created_at: event.created_at + 1,
    }),
  ])
  await app.open(path, {as: hinata})
  await expect(shownText(page, '新版')).toBeVisible()
  await expect(shown(page, 'reaction-chip')).toHaveAttribute(
    'aria-label',
    '👍 1件',
  )
  await expect(shown(page, 'reactor')).toContainText('そうた')
  await expect(shown(page, 'article-edit')).toHaveCount(0)
  await shown(page, 'article-comment').click()
  await shown(page, 'compose-text').fill('参考になりました')
  await shown(page, 'compose-send').click()
  await expect(shown(page, 'post')).toContainText('参考になりました')
  await shown(page, 'article-author').click()
  await expect(page).toHaveURL(new RegExp(`/articles\\?author=${mio.npub}`))
})

test('an author deletes their article', async ({app, page, site}) => {
  await app.open(seedArticle(site, '本文', {author: hinata}).path, {as: hinata})
  await expect(shown(page, 'article-edit')).toBeVisible()
  await shown(page, 'article-menu').click()
  await button(page, '記事を削除').click()
  await button(page, '削除').click()
  await expect(shownText(page, '削除されています')).toBeVisible()
})

test('an opened article is still readable when no relay answers', async ({
  app,
  page,
  site,
}) => {
  await app.open(seedArticle(site, `手元に残る本文\n\n${table(1, 2)}`).path)
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({...localStorage})))
    .toContain('手元に残る本文')
  await page.routeWebSocket(/.*/, socket => socket.close())
  await page.reload()
  await expect(cell(page, '値0-1')).toBeVisible()
})

test("a table in the editor's preview opens full screen, and the text is kept", async ({
  app,
  page,
}) => {
  await app.open('/articles/edit', {as: hinata})
  const body = page.getByRole('textbox', {name: '本文'})
  await body.fill(table(2, 10))
  await page.getByRole('tab', {name: 'プレビュー'}).click()
  await button(page, '全画面で表示').click()
  await expect(shown(page, 'table-viewer')).toContainText('値1-9')
  await expect(page).toHaveURL(/\/table\/1$/)
  await button(page, '戻る').click()
  await expect(cell(page, '値1-0')).toBeVisible()
})
