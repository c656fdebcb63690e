import {eventCode} from '#/nostr/codes'
import {deletionTemplate} from '#/nostr/deletion'
import {LIKE, reactionTemplate} from '#/nostr/reaction'
import {repostTemplate} from '#/nostr/repost'
import {person} from '#sandbox/person'
import {cast} from '#sandbox/sample/cast'

import {button, expect, shown, shownText, test} from './support/fixtures'
import {ago, published, row, sign} from './support/posts'

const {hinata, mio, ren, sota} = cast

for (const fault of ['dead', 'silent']) {
  test(`acceptance 6: with one fast relay and one ${fault}, a like is done within 2 s`, async ({
    app,
    page,
    site,
  }) => {
    site.seed([sign(mio, 'おはよう', 5)])
    site.relays[1].switches[fault] = true
    await app.open('/', {as: hinata})
    await shown(page, 'post-like').click()
    await expect(
      button(page, 'いいねを取り消す 1件').and(
        page.locator(':not([aria-busy=true])'),
      ),
    ).toBeVisible({timeout: 2000})
    expect(site.relays[0].events.filter(e => e.kind === 7)).toHaveLength(1)
  })
}

test('a like shows before any relay answers, and is taken back when all refuse', async ({
  app,
  page,
  site,
}) => {
  site.seed([sign(mio, 'おはよう', 5)])
  await app.open('/', {as: hinata})
  const refusals = []
  for (const relay of site.relays) {
    relay.switches.intercept = ([type, event], reply) =>
      type === 'EVENT' &&
      refusals.push(() => reply(['OK', event.id, false, 'blocked: no'])) > 0
  }
  await shown(page, 'post-like').click()
  await expect(button(page, 'いいねを取り消す 1件')).toHaveAttribute(
    'aria-busy',
    'true',
  )
  await expect.poll(() => refusals.length).toBe(2)
  for (const refuse of refusals) refuse()
  await expect(button(page, 'いいねする')).toBeVisible()
  await expect(shown(page, 'toast')).toContainText('投稿失敗')
})

test('an emoji and a repost are put on, remembered and taken off', async ({
  app,
  page,
  site,
}) => {
  site.seed([sign(mio, 'おはよう', 5)])
  await app.open('/', {as: hinata})
  const picker = shown(page, 'emoji-picker')
  await shown(page, 'post-react').click()
  await picker.getByRole('textbox').fill('👋🏽')
  await button(page, '👋🏽').click()
  expect((await published(site, 7)).content).toBe('👋🏽')
  await shown(page, 'post-repost').click()
  await shown(page, 'repost-toggle').click()
  await expect(shown(page, 'repost-credit')).toBeVisible()

  await page.reload()
  await button(page, 'リポスト済み 1件').last().click()
  await button(page, 'リポストを取り消す').click()
  await expect(shown(page, 'post')).toHaveCount(1)
  await button(page, 'リアクション済み 1件').click()
  await button(page, '👋🏽 を取り消す').click()
  await button(page, '絵文字でリアクション').click()
  await expect(picker.getByRole('button').nth(1)).toHaveAccessibleName('👋🏽')
  await button(page, '絵文字セット').click()
  await expect(page).toHaveURL(/\/emoji$/)
  expect(site.relays[0].events.filter(e => [6, 7].includes(e.kind))).toEqual([])
})

test('rows count people in a few requests, without withdrawn reactions; a reader is asked to sign in', async ({
  app,
  page,
  site,
}) => {
  const posts = Array.from({length: 6}, (_, i) => sign(mio, `第${i}話`, i + 5))
  const like = (who, minutes = 1) =>
    who.sign({...reactionTemplate(posts[0], LIKE), created_at: ago(minutes)})
  const withdrawn = like(sota)
  site.seed([
    ...posts,
    like(ren),
    like(ren, 2),
    like(hinata),
    ren.sign(reactionTemplate(posts[0], '🎉')),
    ren.sign({...repostTemplate(posts[0]), created_at: ago(60)}),
  ])
  site.relays[0].seed([withdrawn])
  site.relays[1].seed([sota.sign(deletionTemplate([withdrawn], ago(0)))])
  await app.open()
  const first = row(page, '第0話').first()
  await expect(first.getByTestId('post-like')).toHaveText('2')
  await expect(first.getByTestId('post-react')).toHaveText('1')
  await expect(first.getByTestId('post-repost')).toHaveText('1')
  const asked = site.relays[0].received.filter(
    ([type, , ...filters]) =>
      type === 'REQ' && filters.some(f => f.kinds?.includes(7)),
  )
  expect(asked.length).toBeLessThan(posts.length)
  await first.getByTestId('post-like').click()
  await expect(shownText(page, 'サインインが必要です')).toBeVisible()
})

test('the detail counts past the cap of 500, lists who reacted, and follows a withdrawal', async ({
  app,
  page,
  site,
}) => {
  const post = sign(mio, '人気の投稿', 600)
  const emoji = [...'😀😃😄😁😆😅🤣😂🙂🙃']
  const fans = Array.from({length: 620}, (_, i) => person(`fan ${i}`))
  const reactions = fans.map((fan, i) =>
    fan.sign({
      ...reactionTemplate(post, i < 520 ? LIKE : emoji[i % 10]),
      created_at: ago(1) - i,
    }),
  )
  site.seed([post, ...reactions])
  await app.open(`/post/${eventCode(post)}`)
  await expect(button(page, 'いいね 520件')).toBeVisible({timeout: 40_000})
  await expect(shownText(page, '集計しています…')).toHaveCount(0)
  await expect(shown(page, 'reaction-chip')).toHaveCount(8)
  await button(page, 'ほか3種類').click()
  await expect(shown(page, 'reaction-chip')).toHaveCount(11)

  site.seed([fans[0].sign(deletionTemplate([reactions[0]], ago(0)))])
  await button(page, 'いいね 519件').click()
  await expect(shown(page, 'reactor').first()).toBeVisible()
  expect(await shown(page, 'reactor').count()).toBeLessThan(60)
  await page.getByRole('dialog').getByRole('button', {name: '😀 10件'}).click()
  await expect(shown(page, 'reactor').first()).toHaveAccessibleName(/😀$/)
  await shown(page, 'reactor').first().click()
  await expect(page).toHaveURL(/\/profile\/npub1/)

  // A row does not page past the cap, so it says that there may be more.
  await shown(page, 'footer').getByRole('tab', {name: 'ホーム'}).click()
  await expect(shown(page, 'post-like')).toHaveText('519+')
})
