import {seedSample} from '#sandbox/sample'
import {cast} from '#sandbox/sample/cast'

import {button, expect, shown, shownText, test} from './support/fixtures'

const {hinata, mio, sota, kaede} = cast
const now = () => Math.floor(Date.now() / 1000)
const held = (relay, kind) =>
  relay.events.find(
    event => event.kind === kind && event.pubkey === hinata.pubkey,
  )
const follows = (people, age) =>
  hinata.sign({
    kind: 3,
    created_at: now() - age,
    tags: people.map(({pubkey}) => ['p', pubkey]),
  })

test('a profile shows the person, with tabs for notes, articles and status, and mutes', async ({
  app,
  page,
  site,
}) => {
  site.seed([
    mio.sign({
      kind: 0,
      content: JSON.stringify({
        name: 'mio',
        display_name: 'みお',
        about: '校正者です',
        nip05: 'mio@kotozute.example',
      }),
    }),
    mio.sign({content: '今日の投稿'}),
    mio.sign({
      kind: 30023,
      tags: [
        ['d', 'a'],
        ['title', '校正の話'],
      ],
    }),
    mio.sign({kind: 30315, content: '読書中', tags: [['d', 'general']]}),
  ])
  await app.open(`/profile/${mio.npub}`)
  const header = shown(page, 'profile-header')
  await expect(header).toContainText(/みお@miomio@kotozute.example校正者です/)
  await expect(shown(page, 'post')).toContainText('今日の投稿')
  for (const [name, text] of [
    ['記事', '校正の話'],
    ['ステータス', '読書中'],
  ]) {
    await page.getByRole('tab', {name}).first().click()
    await expect(shownText(page, text)).toBeVisible()
  }
  await button(page, 'ミュート').click()
  await expect(shownText(page, 'この人をミュートしています')).toBeVisible()
  await button(page, 'ミュートを解除').click()
  await expect(shown(page, 'post')).toBeVisible()
  await shown(page, 'follow-toggle').click()
  await expect(shownText(page, 'サインインが必要です')).toBeVisible()
})

test('a follow builds on the newest list, and the following list unfollows', async ({
  app,
  page,
  site,
}) => {
  const [fast, slow] = site.relays
  site.seed([follows([], 2000)])
  await app.open(`/profile/${mio.npub}`, {as: hinata})
  slow.seed([follows([sota], 1000)])
  slow.switches.delay = 1000
  await shown(page, 'follow-toggle').click()
  await expect(shown(page, 'follow-toggle')).toHaveText('フォロー中')
  await expect
    .poll(() => held(fast, 3).tags)
    .toEqual([
      ['p', sota.pubkey],
      ['p', mio.pubkey],
    ])

  slow.switches.delay = 0
  await app.visit(`/profile/${hinata.npub}`)
  await button(page, '2人をフォロー').click()
  for (const left of [1, 0]) {
    await button(page, 'フォローを解除').first().click()
    await expect(button(page, 'フォローを解除')).toHaveCount(left)
  }
  await expect(shownText(page, 'フォローしている人がいません')).toBeVisible()
  await expect.poll(() => held(fast, 3).tags).toEqual([])
})

test('follows that another app wiped can be brought back', async ({
  app,
  page,
  site,
}) => {
  site.relays[0].seed([follows([mio, sota], 2000)])
  site.relays[1].seed([follows([kaede], 1000)])
  await app.open(`/profile/${hinata.npub}/following`, {as: hinata})
  await button(page, '以前のフォローを戻す').click()
  await page.getByRole('button', {name: /の2人$/}).click()
  await expect(shown(page, 'following-row')).toHaveCount(3)
  await expect.poll(() => held(site.relays[1], 3).tags.length).toBe(3)
})

test('all eight fields are edited, and unknown ones are kept', async ({
  app,
  page,
  site,
}) => {
  seedSample(site)
  site.seed([
    hinata.sign({
      kind: 0,
      created_at: now() - 10,
      content: '{"name":"old","pronouns":"she"}',
    }),
  ])
  await app.open(`/profile/${hinata.npub}`, {as: hinata})
  await button(page, 'プロフィールを編集').click()
  const field = name => page.getByRole('textbox', {name, exact: true})
  await expect(field('ユーザー名')).toHaveValue('old')
  const picture = `${site.origin}/sample/avatar/hinata.png`
  const fields = [
    ['表示名', 'display_name', 'ひなた☕'],
    ['ユーザー名', 'name', 'hinata'],
    ['自己紹介', 'about', '一行目\n二行目'],
    ['アイコン画像', 'picture', picture],
    ['バナー画像', 'banner', picture],
    ['ウェブサイト', 'website', 'https://kotozute.example'],
    ['認証ID（NIP-05）', 'nip05', 'hinata@kotozute.example'],
    ['ライトニングアドレス', 'lud16', 'tips@kotozute.example'],
  ]
  await field('ウェブサイト').fill('なし')
  await button(page, '保存').click()
  await expect(shownText(page, 'のようなURLを入力してください')).toBeVisible()
  for (const [label, , value] of fields) await field(label).fill(value)
  await button(page, '保存').click()
  await expect(shown(page, 'profile-header')).toContainText('ひなた☕')
  expect(JSON.parse(held(site.relays[0], 0).content)).toEqual({
    pronouns: 'she',
    ...Object.fromEntries(fields.map(([, ...entry]) => entry)),
  })
})
