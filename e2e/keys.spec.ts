import {bech32} from '@scure/base'
import {decode} from 'nostr-tools/nip19'
import * as nip49 from 'nostr-tools/nip49'
import {getPublicKey} from 'nostr-tools/pure'

import {cast} from '#sandbox/sample/cast'

import {button, expect, shown, shownText, test} from './support/fixtures'
import {
  answerCheck,
  createKey,
  openAccounts,
  removeActiveAccount,
  shownGroups,
} from './support/keys'

const {hinata, sota, mio, ren} = cast
const following = page => page.getByRole('tab', {name: 'フォロー中'})
const published = site => site.relays.flatMap(relay => relay.published)

test('acceptance 3: a created key posts to both feeds, and the detail lists a relay', async ({
  app,
  page,
  site,
}) => {
  await app.open()
  const nsec = await createKey(page, 'はじめ')
  await app.post('テスト')
  const post = shown(page, 'post').filter({hasText: 'テスト'})
  await page.getByRole('tab', {name: 'グローバル'}).click()
  await expect(post).toContainText('はじめ')
  await following(page).click()
  await post.getByText('テスト').click()
  await expect(shown(page, 'seen-on').first()).toContainText('localhost')
  expect(new Set(published(site).map(event => event.pubkey))).toEqual(
    new Set([getPublicKey(decode(nsec).data)]),
  )
})

test('creation returns to the same key and step, and a wrong group makes no account', async ({
  app,
  page,
}) => {
  await app.open()
  await shown(page, 'compose-open').click()
  await expect(button(page, '鍵をインポート')).toBeVisible()
  await button(page, '鍵を作成').click()
  await shown(page, 'key-create-next').click()
  const groups = await shownGroups(page)
  await app.visit('/')
  expect(await shownGroups(page)).toEqual(groups)

  await button(page, '次へ').click()
  await expect(shown(page, 'key-check-input')).toHaveCount(2)
  await page.reload()
  await answerCheck(
    page,
    groups.map(() => 'bbbbb'),
  )
  await expect(shownText(page, '一致しません')).toHaveCount(2)
  await expect(page.getByTestId('key-group')).toHaveCount(0)
  await button(page, '戻る').click()
  expect(await shownGroups(page)).toEqual(groups)

  // Left on purpose, the key waits without reopening by itself.
  await button(page, '戻る').click()
  await expect(shown(page, 'compose-open')).toBeVisible()
  await app.visit('/accounts')
  await expect(button(page, '鍵の作成を続ける')).toBeVisible()
  await expect(shown(page, 'account-row')).toHaveCount(0)
  await button(page, '鍵の作成を続ける').click()
  expect(await shownGroups(page)).toEqual(groups)
  await button(page, 'この鍵を破棄').click()
  await button(page, '破棄').click()
  await shownText(page, '2つの鍵を作ります').waitFor()
  await shown(page, 'key-create-next').click()
  expect(await shownGroups(page)).not.toEqual(groups)
})

test('acceptance 4: an invalid string shows the error and a hint, and adds no account', async ({
  app,
  page,
}) => {
  await app.open('/accounts/import')
  for (const [text, hint] of [
    ['これは鍵ではありません', 'で始まる鍵'],
    [hinata.npub, 'これは公開鍵です'],
    ['0'.repeat(64), '範囲'],
    [`${hinata.nsec.slice(0, -2)}qq`, 'まちがっています'],
  ]) {
    await shown(page, 'key-import-input').fill(text)
    await shown(page, 'key-import-submit').click()
    await expect(shownText(page, hint)).toBeVisible()
    await expect(page.getByRole('alert')).toHaveText(
      '鍵の形式が正しくありません',
    )
  }
  await app.visit('/accounts')
  await expect(button(page, '鍵を作成')).toBeVisible()
  await expect(shown(page, 'account-row')).toHaveCount(0)
})

test('an import shows its npub at once, publishes nothing, and offers its own relays', async ({
  app,
  page,
  site,
}) => {
  site.settings.relays = [site.relays[0].url]
  site.seed([
    hinata.sign({kind: 0, content: '{"name":"ひなた"}'}),
    hinata.sign({kind: 10002, tags: [['r', site.relays[1].url]]}),
  ])
  await app.open('/', {as: hinata})
  await app.visit('/accounts/import')
  await expect(shownText(page, 'スマートフォンのアプリより弱く')).toBeVisible()
  await expect(shown(page, 'key-import-input')).toHaveAttribute(
    'type',
    'password',
  )
  await shown(page, 'key-import-input').fill(
    ` ${Buffer.from(hinata.secret).toString('hex').toUpperCase()} `,
  )
  await expect(shown(page, 'key-npub')).toHaveText(hinata.npub)
  await shown(page, 'key-import-submit').click()
  await openAccounts(page)
  await expect(shown(page, 'account-row')).toContainText(['ひなた'])
  await expect(shown(page, 'account-row')).toHaveCount(1)
  await expect(shown(page, 'relay-offer')).toBeVisible()
  expect(site.relays[1].connectionCount).toBe(0)
  expect(published(site)).toEqual([])
})

test('acceptance 5: switching changes the header avatar and the Following feed', async ({
  app,
  page,
  site,
}) => {
  const profile = (who, name) =>
    who.sign({
      kind: 0,
      content: JSON.stringify({
        name,
        picture: `${site.origin}/sample/avatar/${name}.png`,
      }),
    })
  site.seed([
    profile(hinata, 'hinata'),
    profile(sota, 'sota'),
    hinata.sign({kind: 3, tags: [['p', mio.pubkey]]}),
    sota.sign({kind: 3, tags: [['p', ren.pubkey]]}),
    mio.sign({content: 'みおの投稿'}),
    ren.sign({content: 'れんの投稿'}),
  ])
  const expectAccount = async (name, text) => {
    await expect(
      shown(page, 'account-menu').locator('img').last(),
    ).toHaveAttribute('src', new RegExp(`/${name}.png`))
    await following(page).click()
    await expect(shown(page, 'post')).toHaveText([new RegExp(text)])
  }
  await app.open('/', {as: sota})
  await app.importKey(hinata)
  await expectAccount('hinata', 'みおの投稿')
  await openAccounts(page)
  await expect(shown(page, 'account-row')).toHaveCount(2)
  await shown(page, 'account-row').filter({hasText: 'sota'}).click()
  await expectAccount('sota', 'れんの投稿')
  await page.reload()
  await expectAccount('sota', 'れんの投稿')
})

test('an account is labelled, and its keys are copied: the secret one only after asking', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText())
  await app.open('/accounts', {as: hinata})
  await shown(page, 'account-actions').click()
  await button(page, 'ラベルを編集').click()
  await page.getByRole('textbox', {name: 'ラベル'}).fill(' 仕事用 ')
  await page.keyboard.press('Escape')
  await expect(shownText(page, '変更を破棄しますか？')).toBeVisible()
  await button(page, 'キャンセル').click()
  await button(page, '保存').click()
  await expect(shown(page, 'account-row')).toContainText('仕事用')

  await expect(shownText(page, '公開鍵（人に教えてよい鍵）')).toBeVisible()
  await button(page, '公開鍵をコピー').click()
  await expect.poll(clipboard).toBe(hinata.npub)
  await button(page, '秘密鍵をコピー').click()
  await expect(shownText(page, '秘密鍵を隠せません')).toBeVisible()
  expect(await clipboard()).toBe(hinata.npub)
  await button(page, 'コピー').click()
  await expect.poll(clipboard).toBe(hinata.nsec)
})

test('an exported ncryptsec opens in nostr-tools and on another device, with the right password only', async ({
  app,
  page,
  otherApp,
}) => {
  const password = 'ながい あいことば'
  await app.open('/accounts', {as: hinata})
  await button(page, '秘密鍵をバックアップ').click()
  await button(page, '秘密鍵を表示').click()
  expect((await shownGroups(page)).join('')).toBe(hinata.nsec)
  await button(page, 'パスワード付きで書き出す').click()
  await shown(page, 'key-export-password').fill('short')
  await expect(page.getByTestId('key-group')).toHaveCount(0)
  await button(page, '書き出す').click()
  await expect(page.getByRole('alert')).toHaveText([
    '8文字以上にしてください',
    'パスワードが一致しません',
  ])
  await shown(page, 'key-export-password').fill(password)
  await shown(page, 'key-export-again').fill(password)
  await button(page, '書き出す').click()
  const ncryptsec = await shown(page, 'key-ncryptsec').textContent()
  expect(nip49.decrypt(ncryptsec, password)).toEqual(hinata.secret)

  const other = otherApp.page
  await otherApp.open('/accounts/import')
  await shown(other, 'key-import-input').fill(ncryptsec)
  await shown(other, 'key-import-password').fill('ちがう')
  await shown(other, 'key-import-submit').click()
  await expect(other.getByRole('alert')).toHaveText('パスワードが違います')
  await shown(other, 'key-import-password').fill(password)
  await shown(other, 'key-import-submit').click()
  await openAccounts(other)
  await expect(shown(other, 'key-npub')).toHaveText(hinata.npub)
})

test('a costly ncryptsec shows progress and can be cancelled, and one past the limit is refused', async ({
  app,
  page,
  context,
}) => {
  const withCost = cost => {
    const payload = bech32.fromWords(
      bech32.decode(nip49.encrypt(hinata.secret, 'x', 1), false).words,
    )
    payload[1] = cost
    return bech32.encode('ncryptsec', bech32.toWords(payload), false)
  }
  await app.open('/accounts/import')
  await shown(page, 'key-import-input').fill(withCost(19))
  await shown(page, 'key-import-submit').click()
  await expect(shownText(page, '上限（2の18乗）')).toBeVisible()

  await shown(page, 'key-import-input').fill(withCost(18))
  const devtools = await context.newCDPSession(page)
  await devtools.send('Emulation.setCPUThrottlingRate', {rate: 6})
  await shown(page, 'key-import-submit').click()
  await expect(shown(page, 'key-progress')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d?$/,
  )
  const {x, y} = await button(page, 'キャンセル').boundingBox()
  await page.mouse.click(x + 20, y + 20)
  await expect(shown(page, 'key-import-submit')).toBeEnabled()
  await expect(page.getByRole('alert')).toHaveCount(0)
})

test('removal warns, names what is unsent, offers a backup, and ends in reader mode in every tab', async ({
  app,
  page,
  site,
  context,
}) => {
  await app.open('/', {as: hinata})
  for (const relay of site.relays) relay.switches.refuse = 'blocked: no'
  await app.post('届かない投稿')
  await expect(shown(page, 'toast')).toContainText('投稿失敗')
  const tab = await context.newPage()
  await tab.goto(site.origin)
  await expect(following(tab)).toBeEnabled()
  // A tab in the background draws a frame a second, and every click waits for several.
  await page.bringToFront()

  await app.visit('/accounts')
  await button(page, 'この端末から削除').click()
  await expect(shownText(page, /鍵は失われ[^]*未送信の投稿1件/)).toBeVisible()
  await button(page, '先にバックアップ').click()
  await expect(button(page, '秘密鍵を表示')).toBeVisible()
  await app.visit()
  await removeActiveAccount(page)
  await expect(following(page)).toBeDisabled()
  await expect(following(tab)).toBeDisabled()
  await expect
    .poll(() => tab.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain(hinata.pubkey)
  await app.visit('/accounts')
  await expect(shownText(page, '読むだけのモード')).toBeVisible()
})

test('storage that cannot be decrypted asks for the key again, and the account then posts', async ({
  app,
  page,
}) => {
  await app.open('/', {as: hinata})
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain(`record/${hinata.pubkey}`)
  await app.visit('/sample/emoji/niko.png')
  await page.evaluate(async () => {
    const opening = indexedDB.open('kotozute-secrets')
    await new Promise(done => (opening.onsuccess = done))
    const transaction = opening.result.transaction('secrets', 'readwrite')
    transaction.objectStore('secrets').openCursor().onsuccess = ({target}) => {
      const cursor = target.result
      cursor?.update({...cursor.value, iv: new Uint8Array(12)})
      cursor?.continue()
    }
    await new Promise(done => (transaction.oncomplete = done))
  })
  await app.visit()
  await expect(shownText(page, '秘密鍵を読み出せません')).toBeVisible()
  await button(page, '鍵をインポート').click()
  await shown(page, 'key-import-input').fill(hinata.nsec)
  await shown(page, 'key-import-submit').click()
  await expect(shown(page, 'compose-open')).toBeVisible()
  await app.visit()
  await app.post('戻りました')
  await expect(shown(page, 'post')).toContainText('戻りました')
})
