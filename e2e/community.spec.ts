import {naddrEncode, neventEncode} from 'nostr-tools/nip19'

import {cast} from '#sandbox/sample/cast'

import {button, expect, shown, shownText, test} from './support/fixtures'

const {hinata, sota, mio, kaede} = cast
const now = () => Math.floor(Date.now() / 1000)
const published = (site, kind) =>
  site.relays[0].published.filter(event => event.kind === kind)
const field = (page, name) => page.getByRole('textbox', {name, exact: true})
const tab = (page, name) => page.getByRole('tab', {name, exact: true})

const channel = (name, created_at = now() - 9000) =>
  mio.sign({kind: 40, created_at, content: JSON.stringify({name})})
const message = (room, content, created_at = now() - 60) =>
  mio.sign({kind: 42, created_at, content, tags: [['e', room.id, '', 'root']]})
const roomPath = ({id}) => `/channel/${neventEncode({id, kind: 40})}`

/** Returns the send box. */
async function enterEmptyRoom(app, site) {
  const room = channel('部屋')
  site.seed([room])
  await app.open(roomPath(room), {as: hinata})
  return shown(app.page, 'chat-text')
}

test('one account creates a channel and posts; another sees the preview, answers live and pins it', async ({
  app,
  otherApp,
  page,
  site,
}) => {
  const older = channel('古いチャンネル')
  site.seed([
    older,
    mio.sign({kind: 40, content: '{broken'}),
    mio.sign({kind: 40, content: '{"name":7}'}),
    mio.sign({kind: 42, content: '宛先なし', tags: [['e', 'xyz']]}),
  ])
  await app.open('/channels', {as: hinata})
  await button(page, 'チャンネルを作成').click()
  await button(page, '作成').click()
  await expect(
    shownText(page, 'チャンネル名を入力してください。'),
  ).toBeVisible()
  await field(page, 'チャンネル名').fill('喫茶部')
  await field(page, '説明').fill('お茶の話')
  await button(page, '作成').click()
  await shown(page, 'channel-row').getByText('喫茶部').click()
  await shown(page, 'chat-text').fill('いらっしゃいませ')
  await shown(page, 'chat-send').click()
  await expect(shown(page, 'chat-message')).toContainText('いらっしゃいませ')
  await expect(shown(page, 'chat-text')).toHaveValue('')
  expect(published(site, 42)[0].tags).toEqual([
    ['e', published(site, 40)[0].id, expect.stringMatching(/^ws:/), 'root'],
  ])

  const other = otherApp.page
  await otherApp.open('/channels', {as: sota})
  const top = async () => {
    const rows = await shown(other, 'channel-row').evaluateAll(all =>
      all.map(row => [row.getBoundingClientRect().top, row.textContent]),
    )
    return rows.sort((a, b) => a[0] - b[0])[0]?.[1]
  }
  await expect.poll(top).toMatch(/喫茶部.*いらっしゃいませ/)
  await expect(shown(other, 'channel-row')).toHaveCount(2)
  await button(other, '古いチャンネルをお気に入りに追加').click()
  await expect.poll(top).toContain('古いチャンネル')
  await other.reload()
  await expect(shown(other, 'channel-row')).toHaveCount(2)
  await expect.poll(top).toContain('古いチャンネル')
  await shownText(other, '喫茶部').click()
  await shown(other, 'chat-text').fill('おじゃまします')
  await shown(other, 'chat-send').click()
  await expect(shownText(page, 'おじゃまします')).toBeInViewport()
})

test('a reader’s room opens at the newest message, pages back, and keeps its place when more arrive', async ({
  app,
  page,
  site,
}) => {
  const room = channel('長い部屋')
  site.seed([
    room,
    ...Array.from({length: 120}, (_, i) =>
      message(room, `第${i}話`, now() - 1000 + i),
    ),
  ])
  await app.open(roomPath(room))
  await expect(shownText(page, '第119話')).toBeInViewport()
  await expect(button(page, 'サインインして参加')).toBeVisible()
  site.seed([message(room, '続きの話', now())])
  await expect(shownText(page, '続きの話')).toBeInViewport()

  await page.mouse.move(150, 400)
  await expect(async () => {
    await page.mouse.wheel(0, -2000)
    await expect(shownText(page, '第0話')).toBeInViewport({timeout: 300})
  }).toPass()
  site.seed([message(room, 'さらに続き', now() + 1)])
  await page.waitForTimeout(700)
  await expect(shownText(page, '第0話')).toBeInViewport()
})

test('arriving and sent messages leave the focus in the send box', async ({
  app,
  page,
  site,
}) => {
  const room = channel('部屋')
  const history = Array.from({length: 30}, (_, n) =>
    message(room, `第${n}話`, now() - 100 + n),
  )
  site.seed([room, ...history])
  await app.open(roomPath(room), {as: hinata})
  await expect(shownText(page, '第29話')).toBeInViewport()
  const box = shown(page, 'chat-text')
  await box.click()
  await page.keyboard.insertText('書きかけ')
  site.seed([message(room, '割り込み', now())])
  await expect(shownText(page, '割り込み')).toBeInViewport()
  await expect(box).toBeFocused()

  await page.keyboard.insertText('の続き')
  await page.keyboard.press('Enter')
  const sent = shown(page, 'chat-message').filter({hasText: '書きかけの続き'})
  await expect(sent).toBeInViewport()
  await expect(box).toBeFocused()
})

test('messages typed while the last is being signed are each sent once, in order', async ({
  app,
  page,
  site,
}) => {
  const box = await enterEmptyRoom(app, site)
  // All in one task, so that no signing can finish in between.
  const rush = text =>
    box.evaluate((input, keys) => {
      input.focus()
      for (const key of keys) {
        if (key !== '\n') document.execCommand('insertText', false, key)
        else
          input.dispatchEvent(
            new KeyboardEvent('keydown', {key: 'Enter', bubbles: true}),
          )
      }
    }, text)
  await rush('一\n二\n二\n書きかけ')
  await expect
    .poll(() => published(site, 42).map(e => e.content))
    .toEqual(['一', '二', '二'])
  await expect(box).toHaveValue('書きかけ')

  await page.context().setOffline(true)
  await expect(shownText(page, 'オフラインです')).toBeVisible()
  await rush('\n三\n四')
  await expect(shownText(page, 'オフラインのため')).toBeVisible()
  await expect(box).toBeFocused()
  await page.keyboard.insertText('の続き')
  await expect(box).toHaveValue('書きかけ\n三\n四の続き')
})

test('the send box waits for the IME, and loses nothing when sending fails', async ({
  app,
  context,
  page,
  site,
}) => {
  const box = await enterEmptyRoom(app, site)
  await box.click()
  const ime = await context.newCDPSession(page)
  const draft = {text: 'へんかん', selectionStart: 4, selectionEnd: 4}
  await ime.send('Input.imeSetComposition', draft)
  await ime.send('Input.dispatchKeyEvent', {type: 'rawKeyDown', key: 'Enter'})
  await ime.send('Input.insertText', {text: '変換'})
  // Safari's order: the composition has ended by the time the key arrives.
  await box.dispatchEvent('keydown', {key: 'Enter', keyCode: 229})
  await box.press('Shift+Enter')
  await page.keyboard.insertText('二行目')
  await box.press('Enter')
  await expect(shown(page, 'chat-message')).toContainText('二行目')
  expect(published(site, 42).map(e => e.content)).toEqual(['変換\n二行目'])

  await box.fill(hinata.nsec)
  await box.press('Enter')
  await expect(shownText(page, '秘密鍵が含まれているため')).toBeVisible()
  await expect(box).toHaveValue(hinata.nsec)

  for (const relay of site.relays) relay.switches.refuse = 'blocked: no'
  await box.fill('消えないで')
  await box.press('Enter')
  await expect(shown(page, 'pending-post')).toContainText(/未送信.*消えないで/)
  await page.reload()
  await expect(shown(page, 'pending-post')).toContainText('消えないで')
  for (const relay of site.relays) relay.switches.refuse = undefined
  await shown(page, 'pending-post').getByText('再試行').click()
  await expect(shown(page, 'chat-message')).toHaveCount(2)
  await expect(shown(page, 'pending-post')).toHaveCount(0)
})

test('live events are listed by state; a tap plays the stream, and two accounts chat', async ({
  app,
  otherApp,
  page,
  site,
}) => {
  const broadcast = (d, status, stream, created_at = now() - 60) =>
    kaede.sign({
      kind: 30311,
      created_at,
      tags: [
        ['d', d],
        ['title', d],
        ['status', status],
        ['streaming', `${site.origin}/sample/stream/${stream}.m3u8`],
        ['p', mio.pubkey, '', 'Speaker'],
        ['p', 'nobody'],
      ],
    })
  site.seed([
    broadcast('ラジオ', 'live', 'radio'),
    broadcast('映らない', 'live', 'absent'),
    broadcast('来週', 'planned', 'radio'),
    broadcast('切り忘れ', 'live', 'radio', now() - 7200),
    kaede.sign({kind: 30311, tags: [['d'], ['status', 'live']]}),
  ])
  const requests = []
  page.on('request', request => requests.push(request.url()))
  await app.open('/live', {as: hinata})
  await expect(shown(page, 'live-row')).toHaveCount(2)
  await tab(page, '配信予定').click()
  await expect(shown(page, 'live-row')).toContainText('来週')
  await tab(page, '終了').click()
  await expect(shown(page, 'live-row')).toContainText('切り忘れ')
  await tab(page, '配信中').click()

  await shownText(page, '映らない').click()
  await expect(button(page, '再生')).toBeVisible()
  expect(requests.filter(url => url.includes('/stream/'))).toEqual([])
  await button(page, '再生').click()
  await expect(shown(page, 'stream')).toContainText('再生できません')
  await button(page, '戻る').click()

  await shownText(page, 'ラジオ').click()
  await expect(shown(page, 'participant')).toHaveText([/ホスト/, /スピーカー/])
  await button(page, '再生').click()
  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0)
  await shown(page, 'chat-text').fill('聞こえています')
  await shown(page, 'chat-send').click()

  const code = naddrEncode({
    kind: 30311,
    pubkey: kaede.pubkey,
    identifier: 'ラジオ',
  })
  await otherApp.open(`/live/${code}`, {as: sota})
  await expect(shown(otherApp.page, 'chat-message')).toContainText(
    '聞こえています',
  )
  expect(published(site, 1311)[0].tags).toEqual([
    ['a', `30311:${kaede.pubkey}:ラジオ`, expect.any(String), 'root'],
  ])
  site.seed([broadcast('ラジオ', 'ended', 'radio', now())])
  await expect(shown(page, 'stream')).toContainText('配信は終了しました')
})

test('a status is set, read by another account, expires on screen and is cleared', async ({
  app,
  otherApp,
  page,
  site,
}) => {
  const status = (who, d, content, created_at = now() + 60) =>
    who.sign({kind: 30315, created_at, content, tags: [['d', d]]})
  site.seed([
    status(mio, 'general', '校正中'),
    status(mio, 'music', '子守唄'),
    status(kaede, 'general', ' '),
    kaede.sign({kind: 30315, content: '種類なし'}),
  ])
  await app.open('/status', {as: hinata})
  await expect(shown(page, 'status-group')).toContainText(/校正中.*子守唄/)
  await button(page, 'ステータスを設定').click()
  await field(page, 'いまの様子').fill('散歩中')
  await field(page, 'リンク（任意）').fill('javascript:1')
  await button(page, '保存').click()
  await expect(shownText(page, 'で始まるURLを入力')).toBeVisible()
  await field(page, 'リンク（任意）').fill('ｅｘａｍｐｌｅ．ｃｏｍ／walk ')
  await page.getByRole('radio', {name: '1時間'}).click()
  await button(page, '保存').click()
  const topOf = async text => (await shownText(page, text).boundingBox()).y
  await expect(shown(page, 'status-group')).toHaveCount(2)
  await expect(async () =>
    expect(await topOf('散歩中')).toBeLessThan(await topOf('校正中')),
  ).toPass()
  await expect(shownText(page, '散歩中')).toBeInViewport()

  const other = otherApp.page
  await other.clock.install()
  await otherApp.open('/status', {as: sota})
  await expect(shownText(other, '散歩中')).toBeVisible()
  await expect(
    other.getByRole('link', {name: 'example.com/walk'}),
  ).toBeVisible()
  await other.clock.fastForward('01:01:00')
  await expect(shownText(other, '散歩中')).toHaveCount(0)
  await expect(shownText(other, '校正中')).toBeVisible()

  await button(page, 'ステータスを設定').click()
  await expect(field(page, 'いまの様子')).toHaveValue('散歩中')
  await button(page, 'ステータスを消去').click()
  await button(page, '消去').click()
  await expect(shown(page, 'status-group')).toHaveCount(1)
  expect(published(site, 30315).at(-1)).toMatchObject({
    content: '',
    tags: [['d', 'general']],
  })
})

test('the journal shows a member’s posts by local day, and a whole month past the relay’s cap', async ({
  app,
  otherApp,
  page,
  site,
}) => {
  const JAPAN = 9 * 3600
  const today = new Date((now() + JAPAN) * 1000)
  const monthStart =
    Date.UTC(today.getUTCFullYear(), today.getUTCMonth()) / 1000 - JAPAN
  const post = (content, created_at) => hinata.sign({content, created_at})
  site.relays[0].seed([
    hinata.sign({kind: 0, content: '{"name":"ひなた"}'}),
    post('月初の投稿', monthStart),
    ...Array.from({length: 520}, (_, i) =>
      post(`月末${i}`, monthStart - 1 - i),
    ),
    mio.sign({content: 'メンバー以外'}),
  ])
  await otherApp.open('/', {as: hinata})
  await otherApp.post('今日の日記')

  await app.open('/journal', {as: sota})
  await button(page, 'メンバーを選ぶ').click()
  await shown(page, 'people-search').fill(mio.npub.slice(0, -3))
  await expect(shownText(page, '公開鍵を読み取れません')).toBeVisible()
  await shown(page, 'people-search').fill(` nostr:${hinata.npub}`)
  await page.getByRole('checkbox', {name: 'ひなた'}).click()
  site.relays[0].switches.delay = site.relays[1].switches.delay = 1000
  await button(page, '完了').click()
  await expect(shown(page, 'journal-skeleton')).toBeVisible()
  site.relays[0].switches.delay = site.relays[1].switches.delay = 0
  await expect(shownText(page, '今日の日記')).toBeVisible()
  await expect(shownText(page, '月初の投稿')).toBeVisible()
  await expect(shown(page, 'post')).toHaveCount(2)
  await expect(button(page, '次の月')).toBeDisabled()

  await button(page, '前の月').click()
  await expect(shown(page, 'journal-day')).toHaveText([/520件/], {
    timeout: 40_000,
  })
  await button(page, '前の月').click()
  await expect(shownText(page, 'この月の投稿はありません')).toBeVisible()
})
