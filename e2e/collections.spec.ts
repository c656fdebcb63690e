import {eventCode} from '#/nostr/codes'
import {cast} from '#sandbox/sample/cast'

import {button, expect, shown, shownText, test} from './support/fixtures'

const {hinata, sota, mio, yuzu} = cast

const field = (page, name) => page.getByRole('textbox', {name, exact: true})
const tab = (page, name) => page.getByRole('tab', {name, exact: true})
const image = (site, name) => `${site.origin}/sample/emoji/${name}.png`
const ofKind = (site, kind) =>
  site.relays[0].events.filter(event => event.kind === kind)

/** A name, and lists that exist but are empty, so that editing them asks nothing. */
const settled = (who, name) => {
  const created_at = Math.floor(Date.now() / 1000) - 600
  return [
    who.sign({kind: 0, created_at, content: JSON.stringify({name})}),
    who.sign({kind: 10008, created_at}),
    who.sign({kind: 10030, created_at}),
  ]
}
const follows = (who, ...people) =>
  who.sign({kind: 3, tags: people.map(({pubkey}) => ['p', pubkey])})

test("acceptance 12: an awarded badge is in the recipient's drawer, and leaves it and the profile when revoked", async ({
  app,
  page,
  otherApp,
  site,
}) => {
  site.seed([
    ...settled(sota, 'そうた'),
    ...settled(mio, 'みお'),
    follows(hinata, sota, mio),
  ])
  await app.open('/badges', {as: hinata})
  await button(page, 'バッジを作成').click()
  await button(page, '保存').click()
  await expect(shownText(page, '名前を入力してください。')).toBeVisible()
  await field(page, '名前').fill('常連さん')
  await field(page, '画像').fill(image(site, 'star'))
  await button(page, '保存').click()
  await shown(page, 'badge-row').click()
  await button(page, '授与').click()
  for (const name of ['そうた', 'みお'])
    await page.getByRole('checkbox', {name}).click()
  await button(page, '2人に授与').click()
  await expect(shown(page, 'badge-holder')).toHaveCount(2)
  await expect
    .poll(() =>
      ofKind(site, 8).map(({tags}) => tags.map(([name]) => name).join()),
    )
    .toEqual(['a,p', 'a,p'])

  const other = otherApp.page
  await otherApp.open(`/profile/${sota.npub}`, {as: sota})
  await shown(other, 'notifications-open').click()
  await expect(shown(other, 'notification-item')).toContainText('常連さん')
  await expect(other.getByTestId('profile-badge')).toHaveCount(0)
  await button(other, 'プロフィールに表示').click()
  await expect(button(other, 'プロフィールから外す')).toBeVisible()
  await expect
    .poll(() => ofKind(site, 10008).flatMap(list => list.tags))
    .toHaveLength(2)
  await other.reload()
  await expect(button(other, 'バッジ「常連さん」')).toBeVisible()

  await button(page, 'そうたさんへの授与を取り消す').click()
  await button(page, '取り消し').click()
  await expect(shown(page, 'badge-holder')).toHaveText([/みお/])
  await shown(other, 'notifications-open').click()
  await expect(shownText(other, '通知はありません')).toBeVisible()
  await expect(other.getByTestId('profile-badge')).toHaveCount(0)

  await button(page, 'バッジを削除').click()
  await button(page, '削除').click()
  await expect(shownText(page, 'まだバッジがありません')).toBeVisible()
  await expect
    .poll(() => [...ofKind(site, 30009), ...ofKind(site, 8)])
    .toEqual([])
})

test('a profile shows no badge that was forged, given to another, or never accepted', async ({
  app,
  page,
  site,
}) => {
  const pairs = [
    ['本物', yuzu, sota],
    ['偽造', sota, sota],
    ['他人あて', yuzu, mio],
    ['未承認', yuzu, sota],
  ].map(([name, signer, to]) => {
    const a = ['a', `30009:${yuzu.pubkey}:${name}`]
    const award = signer.sign({kind: 8, tags: [a, ['p', to.pubkey]]})
    site.seed([award, yuzu.sign({kind: 30009, tags: [['d', name]]})])
    return [a, ['e', award.id]]
  })
  site.seed([
    sota.sign({
      kind: 30008,
      tags: [
        ['d', 'profile_badges'],
        ['a'],
        ['e', 'x'],
        ...pairs.slice(0, 3).flat(),
      ],
    }),
    sota.sign({kind: 10008, created_at: 1000, tags: pairs[3]}),
    mio.sign({kind: 30009, tags: [[], ['image']]}),
  ])
  await app.open(`/profile/${sota.npub}`)
  await expect(button(page, 'バッジ「本物」')).toBeVisible()
  await expect(shown(page, 'profile-badge')).toHaveCount(1)
  await button(page, 'バッジ「本物」').click()
  await expect(shown(page, 'badge-holder')).toHaveCount(1)
  await app.visit('/badges')
  await expect(shown(page, 'badge-row')).toHaveCount(4)
})

test('one account makes a set; another adds it, sees who uses it, and picks from it', async ({
  app,
  page,
  otherApp,
  site,
}) => {
  site.seed([
    ...settled(yuzu, 'ゆず'),
    ...settled(sota, 'そうた'),
    follows(sota, yuzu, mio),
    mio.sign({kind: 30030, tags: [['d', '壊れたセット'], ['emoji', 'x'], []]}),
  ])
  await app.open('/emoji', {as: yuzu})
  await button(page, 'セットを作成').click()
  await field(page, 'セットの名前').fill('どうぶつ')
  await button(page, '絵文字を追加').click()
  for (const [i, code] of ['neko', '：ｎｅｋｏ：'].entries()) {
    await field(page, 'ショートコード').nth(i).fill(code)
    await field(page, '画像')
      .nth(i)
      .fill(image(site, `no${i}`))
  }
  await button(page, '保存').click()
  await expect(
    shownText(page, '同じショートコードがすでにあります。'),
  ).toBeVisible()
  await field(page, 'ショートコード').nth(1).fill('いぬ')
  await expect(shownText(page, '使えるのは、英数字')).toBeVisible()
  await field(page, 'ショートコード').nth(1).fill('ｉｎｕ')
  await button(page, '保存').click()
  await expect(shown(page, 'emoji-set')).toContainText(/どうぶつ2個/)

  const other = otherApp.page
  await otherApp.open('/emoji', {as: sota})
  await button(other, 'セットをさがす').click()
  await expect(shown(other, 'emoji-set')).toHaveCount(1)
  await shownText(other, 'どうぶつ').click()
  await expect(shown(other, 'emoji-row')).toHaveText([':neko:', ':inu:'])
  await expect(button(other, '絵文字セットを削除')).toHaveCount(0)
  await button(other, '「どうぶつ」を追加').click()
  await tab(other, 'フォロー中の利用者').click()
  await expect(shown(other, 'set-user')).toHaveText([/ゆず/])

  await otherApp.visit('/compose')
  await other.getByRole('button', {name: /絵文字/}).click()
  await expect(button(other, ':inu:')).toBeVisible()
  await button(other, '絵文字セット').click()
  await button(other, '「どうぶつ」を外す').click()
  await expect(shownText(other, '使用中のセットはありません')).toBeVisible()

  await shownText(page, 'どうぶつ').click()
  await button(page, '絵文字セットを削除').click()
  await button(page, '削除').click()
  await expect(shownText(page, '使用中のセットはありません')).toBeVisible()
  await tab(page, '作成済み').click()
  await expect(shownText(page, 'まだセットがありません')).toBeVisible()
  expect(ofKind(site, 30030).map(set => set.pubkey)).toEqual([mio.pubkey])
})

test('a large set is edited without losing unknown tags, and single emoji come and go', async ({
  app,
  page,
  site,
}) => {
  const emoji = Array.from({length: 300}, (_, i) => [
    'emoji',
    `e${i}`,
    image(site, 'same'),
  ])
  const set = yuzu.sign({
    kind: 30030,
    tags: [['d', 'big'], ['title', '大'], ...emoji, ['license', 'CC0']],
  })
  site.seed([set, ...settled(yuzu, 'ゆず')])
  await app.open(`/emoji/set/${eventCode(set)}`, {as: yuzu})
  await button(page, '編集').click()
  await page.getByLabel('1個目の絵文字を削除', {exact: true}).click()
  await page.getByLabel('1個目の絵文字を編集', {exact: true}).click()
  await page.getByLabel('ショートコード', {exact: true}).fill('renamed')
  await page.getByLabel('保存', {exact: true}).click()
  await expect
    .poll(() => ofKind(site, 30030)[0].tags)
    .toEqual([
      ...set.tags.slice(0, 2),
      ['emoji', 'renamed', emoji[1][2]],
      ...set.tags.slice(4),
    ])

  await expect(page).toHaveURL(/\/emoji\/set\//)
  await app.visit('/emoji')
  await button(page, '絵文字を登録').click()
  await field(page, 'ショートコード').fill('hitori')
  await field(page, '画像').fill(image(site, 'hitori'))
  await button(page, '保存').click()
  await button(page, ':hitori: を削除').click()
  await button(page, '削除').click()
  await expect(shown(page, 'emoji-row')).toHaveCount(0)
})
