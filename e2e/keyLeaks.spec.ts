import {decode} from 'nostr-tools/nip19'

import {cast} from '#sandbox/sample/cast'

import {button, expect, shown, shownText, test} from './support/fixtures'
import {createKey, openAccounts, removeActiveAccount} from './support/keys'
import {watchForLeaks} from './support/leaks'

const {hinata} = cast
const hex = Buffer.from(hinata.secret).toString('hex')

async function importHere(page, text) {
  await shown(page, 'key-import-input').fill(text)
  await shown(page, 'key-import-submit').click()
}

test('no secret is stored, sent or logged while keys are created, imported, used, switched and removed', async ({
  app,
  page,
  site,
}) => {
  site.settings.apiUrl = `${site.origin}/api`
  const leaks = watchForLeaks(page)
  const post = async text => {
    await app.post(text)
    await expect(shown(page, 'post').filter({hasText: text})).toBeVisible()
    await leaks.snapshot()
  }
  await app.open()
  const created = await createKey(page, 'つくった人', leaks.snapshot)
  await post('作った鍵から')

  await openAccounts(page)
  await button(page, '鍵をインポート').click()
  await importHere(page, `${hinata.nsec.slice(0, -2)}qq`)
  await expect(shownText(page, '鍵の形式が正しくありません')).toBeVisible()
  await importHere(page, hinata.nsec)
  await post('入れた鍵から')

  // The user pastes the keys where they do not belong.
  await shown(page, 'compose-open').click()
  for (const text of [hex, `https://example.com/${created}`]) {
    await shown(page, 'compose-text').fill(text)
    await shown(page, 'compose-send').click()
    await expect(
      shownText(page, '秘密鍵が含まれているため').first(),
    ).toBeVisible()
    await leaks.snapshot()
  }
  for (const text of [created, hex]) {
    await app.visit('/search')
    await page.locator('input:visible').fill(text)
    await expect(shownText(page, '秘密鍵が含まれているため')).toBeVisible()
    await leaks.snapshot()
  }
  // Pictures are requested by the preview, and by the form when its draft is reopened.
  await app.visit('/articles/edit')
  const field = name => page.getByRole('textbox', {name, exact: true})
  await field('本文').fill(`![](${site.origin}/${created}.png)`)
  await field('カバー画像').fill(`${site.origin}/${hex}.png`)
  await expect(page).toHaveURL(/draft=/)
  await expect(shown(page, 'draft-state')).toHaveText('この端末に保存済み')
  await page.reload()
  await expect(field('カバー画像')).toHaveValue(new RegExp(hex))
  await page.getByRole('tab', {name: 'プレビュー'}).click()
  await expect(shown(page, 'toast')).toContainText('秘密鍵が含まれているため')

  await app.visit()
  await openAccounts(page)
  await shown(page, 'account-row').filter({hasText: 'つくった人'}).click()
  await post('切り替えたあと')
  await removeActiveAccount(page)
  await leaks.snapshot()
  await removeActiveAccount(page)

  expect(await leaks.find(hinata.secret)).toEqual([])
  expect(await leaks.find(decode(created).data)).toEqual([])
  // The search did cover the places where the app's data goes.
  const {frames, indexedDB, localStorage, requests, urls} = leaks.places
  expect(frames.join()).toContain('入れた鍵から')
  expect(localStorage.join()).toContain(hinata.pubkey)
  expect(requests.join()).toContain(site.origin)
  expect(urls.join()).toContain('/accounts/import')
  expect(indexedDB.join()).toContain(`secret.${hinata.pubkey}`)
  expect(indexedDB.join()).not.toContain('extractable:true')
  expect(indexedDB.at(-1)).not.toContain('secret.')
  expect(localStorage.at(-1)).not.toContain(`/${hinata.pubkey}/`)
})

test('the same search finds a leak planted in each place', async ({
  app,
  page,
  site,
}) => {
  // A faulty secret store: whenever the app encrypts a key, it also spills it.
  await page.addInitScript(relay => {
    const encrypt = crypto.subtle.encrypt.bind(crypto.subtle)
    crypto.subtle.encrypt = (algorithm, key, data) => {
      const text = new TextDecoder().decode(data)
      if (/^[0-9a-f]{64}$/.test(text)) {
        const bytes = Uint8Array.from(text.match(/../g), pair =>
          parseInt(pair, 16),
        )
        localStorage.setItem(
          'spilt',
          `x${btoa(`?${String.fromCharCode(...bytes)}`)}`,
        )
        sessionStorage.setItem('spilt', BigInt(`0x${text}`).toString())
        console.debug({key: [...bytes]})
        location.hash = text.toUpperCase()
        void fetch('/api/spilt', {method: 'POST', body: bytes})
        const socket = new WebSocket(relay)
        socket.onopen = () => socket.send(document.body.dataset.typed)
        const opening = indexedDB.open('spilt')
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('all').put(bytes, 'key')
      }
      return encrypt(algorithm, key, data)
    }
    addEventListener(
      'input',
      ({target}) => (document.body.dataset.typed = target.value),
    )
  }, site.relays[0].url)
  const leaks = watchForLeaks(page)
  await app.open('/accounts/import')
  await importHere(page, hinata.nsec)
  await expect
    .poll(() => leaks.find(hinata.secret))
    .toEqual([
      'console: bytes',
      'frames: nsec',
      'indexedDB: hex',
      'localStorage: base64',
      'requests: bytes',
      'sessionStorage: integer',
      'urls: hex',
    ])
})
