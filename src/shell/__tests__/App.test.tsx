import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native'
import {Linking, Platform} from 'react-native'

import {eventCode} from '#/nostr/codes'
import {openLightbox} from '#/state/lightbox'
import {ask, showSheet, showToast} from '#/state/overlays'
import {changeSettings} from '#/state/settings'
import {cast} from '#sandbox/sample/cast'
import {
  choose,
  closeSheet,
  currentRoute,
  goBack,
  isType,
  open,
  press,
} from '#test/phone'
import {renderApp} from '#test/renderApp'
import {prepareDevice, startRelay} from '#test/world'

import {App} from '../App'

const mockPlayers = []
jest.mock('expo-video', () => {
  const video = jest.requireActual('expo-video')
  const useVideoPlayer = source =>
    video.useVideoPlayer(source, player => {
      player.status = 'loading'
      jest.spyOn(player, 'release')
      mockPlayers.push(player)
    })
  return {...video, useVideoPlayer}
})

const {hinata, mio} = cast
const openTab = async name =>
  fireEvent.press(await screen.findByRole('tab', {name}))
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text)
const seen = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen()
const modals = () => screen.container.queryAll(isType('Modal'))
const PICTURE = {url: 'http://127.0.0.1:9/a.png'}

test('consent leads to the feed', async () => {
  await prepareDevice({
    relays: [await startRelay({}, [cast.mio.sign({content: 'こんにちは'})])],
  })
  await changeSettings({consentAccepted: false})
  await render(<App />)
  expect(await screen.findByTestId('consent-continue')).toBeDisabled()
  await fireEvent.press(screen.getByTestId('consent-agree'))
  await fireEvent.press(screen.getByTestId('consent-continue'))
  expect(await screen.findByText('こんにちは')).toBeOnTheScreen()
})

test('an account holder posts, and opens the post to see its relay', async () => {
  const relay = await startRelay()
  await renderApp({relays: [relay], people: [cast.hinata]})
  await fireEvent.press(await screen.findByTestId('compose-open'))
  await fireEvent.changeText(
    await screen.findByTestId('compose-text'),
    'テスト',
  )
  await fireEvent.press(screen.getByTestId('compose-send'))
  await fireEvent.press(await screen.findByTestId('post'))
  expect(await screen.findByTestId('seen-on')).toHaveTextContent(/127\.0\.0\.1/)
  expect(relay.events).toMatchObject([
    {content: 'テスト', pubkey: cast.hinata.pubkey},
  ])
})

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

test('channels, status and the journal work on a phone', async () => {
  const relay = await startRelay({}, [
    mio.sign({kind: 40, content: '{"name":"猫の部屋"}'}),
    hinata.sign({content: '今日の日記'}),
  ])
  await renderApp({relays: [relay], people: [hinata]}, 'Channels')
  await fireEvent.press(await screen.findByText('猫の部屋'))
  await fireEvent.changeText(await screen.findByTestId('chat-text'), 'にゃあ')
  await press('送信')
  expect(await screen.findByTestId('chat-message')).toHaveTextContent(/にゃあ/)

  await open('Status')
  await press('ステータスを設定')
  await fireEvent.changeText(
    await screen.findByLabelText('いまの様子'),
    '散歩中',
  )
  await press('保存')
  expect(await screen.findByTestId('status')).toHaveTextContent(/散歩中/)

  await open('Journal')
  await press('メンバーを選ぶ')
  await fireEvent.press(await screen.findByRole('checkbox'))
  await press('完了')
  expect(await screen.findByTestId('journal-day')).toHaveTextContent(/1件/)
})

test('a stream plays when it is ready, says when it fails, and stops beneath another screen', async () => {
  const uri = 'http://127.0.0.1:9/radio.isml/Manifest'
  const live = mio.sign({
    kind: 30311,
    tags: [
      ['d', 'a'],
      ['status', 'live'],
      ['streaming', uri],
    ],
  })
  const relay = await startRelay({}, [live])
  await renderApp({relays: [relay]}, 'LiveEvent', {code: eventCode(live)})
  const report = (player, status) =>
    act(async () => player.emit('statusChange', {status}))

  await screen.findByRole('button', {name: '再生'})
  expect(mockPlayers).toEqual([])
  await press('再生')
  const [first] = mockPlayers
  expect(first.source).toEqual({uri, contentType: 'hls'})
  await report(first, 'error')
  await seen(/再生できません/)
  await waitFor(() => expect(first.release).toHaveBeenCalled())

  await press('再試行')
  const [, second] = mockPlayers
  expect(second.playing).toBe(false)
  await report(second, 'readyToPlay')
  expect(second.playing).toBe(true)
  await open('Terms')
  await waitFor(() => expect(second.release).toHaveBeenCalled())
})

test('Back closes a prompt, the lightbox and the drawer before the screen', async () => {
  await renderApp({relays: [await startRelay()], people: [hinata]}, 'Terms')
  const answered = jest.fn()
  await act(async () => void ask({title: '質問', actions: []}).then(answered))
  expect(modals()).toHaveLength(1)
  await goBack()
  await waitFor(() => expect(answered).toHaveBeenCalledWith(undefined))

  await act(async () => openLightbox([PICTURE]))
  expect(modals()).toHaveLength(1)
  await goBack()
  expect(modals()).toEqual([])

  const drawer = () =>
    screen.queryByTestId('notifications', {includeHiddenElements: true})
  await press(/^通知/)
  await waitFor(() => expect(drawer()).not.toBeNull())
  await goBack()
  await waitFor(() => expect(drawer()).toBeNull())

  expect(currentRoute()).toBe('Terms')
  await goBack()
  expect(currentRoute()).toBe('Home')
})

test.each([
  [
    'Accounts',
    'ラベル',
    async () => {
      await fireEvent.press(await screen.findByTestId('account-actions'))
      await choose('ラベルを編集')
    },
  ],
  ['Compose', '投稿や記事のID', () => press('引用を追加')],
])(
  'the sheet in %s asks before its typed text is dropped',
  async (route, field, openSheet) => {
    await renderApp({relays: [await startRelay()], people: [hinata]}, route)
    await openSheet()
    await closeSheet(goBack)
    expect(modals()).toEqual([])

    await openSheet()
    await type(field, '書きかけ')
    await closeSheet(goBack)
    await seen('変更を破棄しますか？')
    await closeSheet(goBack)
    expect(screen.getByLabelText(field)).toHaveDisplayValue('書きかけ')
    await closeSheet(goBack)
    await choose('破棄')
    expect(modals()).toEqual([])

    // A link or a change of account takes the question away, and the sheet must not follow.
    await openSheet()
    await type(field, '書きかけ')
    await closeSheet(goBack)
    await act(async () => showSheet(undefined))
    expect(modals()).toEqual([])
  },
)

test('a link opens its screen after a slow start, and from under a sheet or the lightbox', async () => {
  const link = `NOSTR:${mio.npub.toUpperCase()}`
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 300, link)),
  )
  await renderApp({relays: [await startRelay()]})
  expect(currentRoute()).toBe('Profile')

  const [, onLink] = Linking.addEventListener.mock.lastCall
  for (const [cover, url, route] of [
    [() => void ask({title: '質問', actions: []}), 'kotozute://live', 'Live'],
    [() => openLightbox([PICTURE]), `nostr:${hinata.npub}`, 'Profile'],
  ]) {
    await act(async () => cover())
    await act(async () => onLink({url}))
    expect([currentRoute(), modals()]).toEqual([route, []])
  }
})

test("the status bar follows the app's own scheme, and a toast lets taps through", async () => {
  await changeSettings({appearance: 'dark'})
  await renderApp({relays: [await startRelay()]})
  const front = screen.container.queryAll(isType('RNSScreen')).at(-1)
  expect(front.props.statusBarStyle).toBe('light')

  const onPress = jest.fn()
  await act(async () =>
    showToast({message: '完了', action: {label: '元に戻す', onPress}}),
  )
  expect(screen.getByTestId('toast')).toHaveStyle({pointerEvents: 'box-none'})
  await press('元に戻す')
  expect(onPress).toHaveBeenCalled()
})

test('the lightbox asks Android for no larger a bitmap than it can draw', async () => {
  await renderApp({relays: [await startRelay()]})
  await act(async () => openLightbox([{...PICTURE, alt: '山'}]))
  expect(screen.getByLabelText('山').props).toMatchObject({
    source: [{width: 4096, height: 4096}],
    allowDownscaling: Platform.OS === 'android',
  })
})
