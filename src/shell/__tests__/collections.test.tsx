import {act, fireEvent, screen} from '@testing-library/react-native'

import {eventCode} from '#/nostr/codes'
import {go} from '#/state/navigation'
import {cast} from '#sandbox/sample/cast'
import {collections} from '#sandbox/sample/collections'
import {renderApp} from '#test/renderApp'
import {startRelay} from '#test/world'

const press = async name =>
  fireEvent.press(await screen.findByRole('button', {name}))
const openTab = async name =>
  fireEvent.press(await screen.findByRole('tab', {name}))
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text)
const seen = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen()

test('an article is listed, written, previewed and kept as a draft', async () => {
  const article = cast.mio.sign({kind: 30023, tags: [['title', '猫の話']]})
  const relay = await startRelay({}, [article])
  await renderApp({relays: [relay], people: [cast.hinata]}, 'Articles')
  await seen('猫の話')
  await press('記事を書く')
  await type('タイトル', '豆の話')
  await type('本文', '浅煎りの香り')
  await openTab('プレビュー')
  await seen('浅煎りの香り')
  await press('下書き保存')
  await seen('リレーに保存済み')
  await press('戻る')
  await openTab('自分の下書き')
  await seen('豆の話')
})

test('every emoji and badge screen shows the sample', async () => {
  const now = Math.floor(Date.now() / 1000)
  const events = collections({
    minutesAgo: minutes => now - minutes * 60,
    picture: (kind, name) => `http://127.0.0.1/${kind}/${name}.png`,
  })
  const own = kind => ({
    code: eventCode(
      events.find(e => e.kind === kind && e.pubkey === cast.hinata.pubkey),
    ),
  })
  const relay = await startRelay({}, events)
  await renderApp({relays: [relay], people: [cast.hinata]}, 'Emoji')
  await seen('ゆずのどうぶつ')
  for (const [route, params, text] of [
    ['EmojiAdd', undefined, 'ショートコード'],
    ['EmojiSet', own(30030), ':okawari:'],
    ['EmojiSetEditor', own(30030), 'セットの名前'],
    ['Badge', own(30009), '授与された人'],
    ['BadgeEditor', own(30009), '説明'],
    ['BadgeAward', own(30009), '授与'],
    ['Badges', undefined, '喫茶ひなたの常連さん'],
  ]) {
    await act(async () => go(route, params))
    await seen(text)
  }
  await openTab('受け取り')
  await seen('新作の味見係')
  await seen('プロフィールから外す')
})
