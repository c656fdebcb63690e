import {fireEvent, render, screen} from '@testing-library/react-native'

import {changeSettings} from '#/state/settings'
import {cast} from '#sandbox/sample/cast'
import {renderApp} from '#test/renderApp'
import {prepareDevice, startRelay} from '#test/world'

import {App} from '../App'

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
