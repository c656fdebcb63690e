import {act, fireEvent, screen, waitFor} from '@testing-library/react-native'

import {go} from '#/state/navigation'
import {getSettings} from '#/state/settings'
import {cast} from '#sandbox/sample/cast'
import {renderApp} from '#test/renderApp'
import {startRelay} from '#test/world'

const {hinata, mio} = cast
const open = (...route) => act(async () => go(...route))

test('the footer is reordered by accessibility action, and every other settings screen renders', async () => {
  await renderApp({relays: [await startRelay()]}, 'Settings')
  await fireEvent.press(await screen.findByText('フッター'))
  await fireEvent(
    await screen.findByLabelText('ホームを移動'),
    'accessibilityAction',
    {nativeEvent: {actionName: 'down'}},
  )
  await waitFor(() => expect(getSettings().footerItems[1].id).toBe('Home'))

  await open('Mutes')
  await fireEvent.changeText(
    await screen.findByLabelText('NGワードを追加'),
    'ＳＰＡＭ',
  )
  await fireEvent.press(screen.getByText('追加'))
  expect(await screen.findByTestId('mute-row')).toHaveTextContent(/spam/)
  for (const [name, text] of [
    ['Terms', '秘密鍵は再発行できません'],
    ['Licences', 'kotozute'],
    ['Relays', '使用中'],
  ]) {
    await open(name)
    expect(await screen.findByText(text)).toBeOnTheScreen()
  }
})

test('a profile is followed, listed, and the own one edited', async () => {
  const relay = await startRelay({}, [
    hinata.sign({kind: 0, content: '{"name":"hinata"}', created_at: 1}),
    hinata.sign({kind: 3, created_at: 1}),
  ])
  await renderApp({relays: [relay], people: [hinata]}, 'Profile', {
    code: mio.npub,
  })
  await fireEvent.press(await screen.findByTestId('follow-toggle'))
  await open('Following', {code: hinata.npub})
  expect(await screen.findByTestId('following-row')).toBeOnTheScreen()
  await open('ProfileEdit')
  await fireEvent.changeText(await screen.findByLabelText('表示名'), 'ひなた')
  await fireEvent.press(screen.getByText('保存'))
  expect(
    await screen.findByText('プロフィールを保存しました'),
  ).toBeOnTheScreen()
  expect(relay.published.map(event => event.kind).sort()).toEqual([0, 3])
})
