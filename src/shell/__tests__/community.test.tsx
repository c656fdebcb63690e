import {act, fireEvent, screen} from '@testing-library/react-native'

import {go} from '#/state/navigation'
import {cast} from '#sandbox/sample/cast'
import {renderApp} from '#test/renderApp'
import {startRelay} from '#test/world'

const {hinata, mio} = cast
const press = async name =>
  fireEvent.press(await screen.findByRole('button', {name}))
const open = name => act(async () => go(name))

test('channels, live, status and the journal work on a phone', async () => {
  const relay = await startRelay({}, [
    mio.sign({kind: 40, content: '{"name":"猫の部屋"}'}),
    mio.sign({
      kind: 30311,
      tags: [
        ['d', 'a'],
        ['title', 'ラジオ'],
        ['status', 'live'],
        ['streaming', 'http://127.0.0.1:9/a.m3u8'],
      ],
    }),
    hinata.sign({content: '今日の日記'}),
  ])
  await renderApp({relays: [relay], people: [hinata]}, 'ChannelCreate')
  expect(await screen.findByLabelText('チャンネル名')).toBeOnTheScreen()

  await open('Channels')
  await fireEvent.press(await screen.findByText('猫の部屋'))
  await fireEvent.changeText(await screen.findByTestId('chat-text'), 'にゃあ')
  await press('送信')
  expect(await screen.findByTestId('chat-message')).toHaveTextContent(/にゃあ/)

  await open('Live')
  await fireEvent.press(await screen.findByText('ラジオ'))
  await press('再生')
  expect(await screen.findByTestId('video')).toBeOnTheScreen()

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
