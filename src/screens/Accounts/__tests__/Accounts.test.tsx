import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native'
import * as Lock from 'expo-local-authentication'
import * as Capture from 'expo-screen-capture'
import * as SecureStore from 'expo-secure-store'
import {encrypt} from 'nostr-tools/nip49'
import {AppState, Platform} from 'react-native'

import {storeAccount} from '#/keys/keyStore'
import {groupsOf} from '#/keys/keyText'
import {beginNewKey, goToCheck, readNewKey} from '#/keys/newKey'
import {App} from '#/shell/App'
import {useAccounts} from '#/state/accounts'
import {rootNavigation} from '#/state/navigation'
import {useOnline} from '#/state/online'
import {useSessionStore} from '#/state/session'
import {cast} from '#sandbox/sample/cast'
import {lockKeychain} from '#test/keychain'
import {choose, press} from '#test/phone'
import {renderApp} from '#test/renderApp'
import {eventually, prepareDevice, startRelay} from '#test/world'

// The native module itself, so that the tests see what crosses to Kotlin and Swift.
const mockClipboard = {
  text: '',
  setStringAsync: jest.fn(async text => ((mockClipboard.text = text), true)),
  getStringAsync: jest.fn(async () => mockClipboard.text),
}
jest.mock(
  '../../../../node_modules/expo-clipboard/build/ExpoClipboard',
  () => ({
    __esModule: true,
    default: {
      setStringAsync: (...args) => mockClipboard.setStringAsync(...args),
      getStringAsync: () => mockClipboard.getStringAsync(),
    },
  }),
)
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: {NONE: 0, SECRET: 1},
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}))
jest.mock('expo-screen-capture', () => {
  const state = {blocked: false, blurred: false}
  const setter = (name, value) => async () => void (state[name] = value)
  return {
    state,
    preventScreenCaptureAsync: setter('blocked', true),
    allowScreenCaptureAsync: setter('blocked', false),
    enableAppSwitcherProtectionAsync: setter('blurred', true),
    disableAppSwitcherProtectionAsync: setter('blurred', false),
  }
})

const {hinata} = cast
const PROTECTED = {blocked: true, blurred: Platform.OS === 'ios'}
const listeners = new Set()
const emit = (type, value?) =>
  act(async () =>
    [...listeners].forEach(one => one.type === type && one.listener(value)),
  )

const shownKey = async () =>
  (await screen.findAllByTestId('key-group'))
    .map(group => group.props.children)
    .join('')

beforeEach(() => {
  mockClipboard.text = ''
  mockClipboard.setStringAsync.mockClear()
  Lock.getEnrolledLevelAsync.mockResolvedValue(Lock.SecurityLevel.SECRET)
  Lock.authenticateAsync.mockReset().mockResolvedValue({success: true})
  AppState.addEventListener.mockImplementation((type, listener) => {
    const entry = {type, listener}
    listeners.add(entry)
    return {remove: () => listeners.delete(entry)}
  })
})

const device = async () => ({relays: [await startRelay()], people: [hinata]})

test('acceptance 10: after the device lock, the key is copied as sensitive, or local and expiring', async () => {
  await renderApp(await device(), 'Accounts')
  Lock.authenticateAsync.mockResolvedValueOnce({
    success: false,
    error: 'lockout',
  })
  await press('秘密鍵をコピー')
  await screen.findByText(/本人確認ができませんでした/)
  expect(mockClipboard.setStringAsync).not.toHaveBeenCalled()

  const before = Date.now()
  await press('秘密鍵をコピー')
  await screen.findByText('コピーしました')
  const [[text, options], ...others] = mockClipboard.setStringAsync.mock.calls
  expect([text, others]).toEqual([hinata.nsec, []])
  if (Platform.OS === 'android') expect(options).toEqual({isSensitive: true})
  else {
    expect(options).toEqual({localOnly: true, expiresAt: expect.any(Number)})
    expect(options.expiresAt).toBeGreaterThanOrEqual(before + 60_000)
    expect(options.expiresAt).toBeLessThanOrEqual(Date.now() + 60_000)
  }
})

test('the key shows only after the lock, on a protected screen, and hides on leaving', async () => {
  await renderApp(await device(), 'KeyShow', {code: hinata.npub})
  Lock.authenticateAsync.mockResolvedValueOnce({
    success: false,
    error: 'user_cancel',
  })
  await press('秘密鍵を表示')
  expect(Capture.state).toEqual(PROTECTED)
  expect(screen.queryByTestId('key-group')).toBeNull()

  await press('秘密鍵を表示')
  expect(await shownKey()).toBe(hinata.nsec)
  await emit('change', 'background')
  expect(screen.queryByTestId('key-group')).toBeNull()

  await press('秘密鍵を表示')
  await shownKey()
  await press('パスワード付きで書き出す')
  for (const name of ['password', 'again'])
    await fireEvent.changeText(
      await screen.findByTestId(`key-export-${name}`),
      'ながいあいことば',
    )
  expect(Capture.state).toEqual(PROTECTED)
  Lock.authenticateAsync.mockResolvedValueOnce({
    success: false,
    error: 'lockout',
  })
  await press('書き出す')
  await screen.findByText(/本人確認ができませんでした/)
  expect(JSON.stringify(rootNavigation.getRootState())).not.toContain('nsec')

  await act(async () => rootNavigation.goBack())
  await screen.findByRole('button', {name: '秘密鍵を表示'})
  expect(
    screen.queryByTestId('key-group', {includeHiddenElements: true}),
  ).toBeNull()
  await act(async () => rootNavigation.goBack())
  await eventually(() =>
    expect(Capture.state).toEqual({blocked: false, blurred: false}),
  )
})

test('a key made before a kill returns at its step, behind the lock, and its name outlasts being offline', async () => {
  const relay = await startRelay()
  await beginNewKey()
  await goToCheck()
  const nsec = await readNewKey()
  await renderApp({relays: [relay]})
  await screen.findByText('控えを確かめる')
  await act(async () => useOnline.setState(false, true))

  // Android's back button, and the header's.
  Lock.authenticateAsync.mockResolvedValueOnce({
    success: false,
    error: 'lockout',
  })
  await act(async () => rootNavigation.goBack())
  await screen.findByText(/本人確認ができませんでした/)
  expect(screen.queryByTestId('key-group')).toBeNull()
  expect(screen.queryByText('秘密鍵をコピー')).toBeNull()
  await press('秘密鍵を表示')
  expect(await shownKey()).toBe(nsec)
  expect(Capture.state).toEqual(PROTECTED)
  await press('次へ')
  for (const input of await screen.findAllByTestId('key-check-input')) {
    const number = parseInt(
      input.props['aria-label'] ?? input.props.accessibilityLabel,
    )
    await fireEvent.changeText(input, groupsOf(nsec)[number - 1])
  }
  await press('次へ')
  await fireEvent.changeText(
    await screen.findByTestId('key-create-name'),
    'あたらしい人',
  )
  await press('完了')
  await screen.findByTestId('compose-open')
  await eventually(() =>
    expect(SecureStore.entries.has('kotozute.unconfirmed')).toBe(false),
  )
  expect(relay.published).toEqual([])

  await act(async () => useOnline.setState(true, true))
  await eventually(() =>
    expect(relay.events.find(event => event.kind === 0).content).toContain(
      'あたらしい人',
    ),
  )
})

test('a missing secret asks for re-import, which takes a pasted ncryptsec', async () => {
  const {relays} = await device()
  await renderApp({relays, people: [hinata]})
  await screen.unmount()
  SecureStore.entries.clear()
  await render(<App />)
  await screen.findByText('秘密鍵を読み出せません')
  await choose('鍵をインポート')

  const input = await screen.findByTestId('key-import-input')
  expect(input.props).toMatchObject({
    secureTextEntry: true,
    autoCorrect: false,
    autoComplete: 'off',
  })
  await press('秘密鍵を表示')
  expect(screen.getByTestId('key-import-input').props).toMatchObject({
    secureTextEntry: false,
    keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password',
  })
  mockClipboard.text = encrypt(hinata.secret, 'あいことば', 4)
  await press('貼り付け')
  await fireEvent.changeText(
    await screen.findByTestId('key-import-password'),
    'あいことば',
  )
  await fireEvent.press(screen.getByTestId('key-import-submit'))
  await screen.findByTestId('compose-open')
  expect(useAccounts.getState().accounts).toMatchObject([
    {pubkey: hinata.pubkey, hasSecret: true},
  ])
})

test('after a reinstall, the keys still in the keychain are offered back', async () => {
  await storeAccount(hinata.secret, 'imported')
  await render(<App />)
  await fireEvent.press(await screen.findByTestId('consent-agree'))
  await fireEvent.press(screen.getByTestId('consent-continue'))
  await choose('鍵を確認')
  await screen.findByTestId('dormant-key')
  expect(useAccounts.getState().accounts).toEqual([])
  await fireEvent.press(screen.getByHintText('このアカウントに切り替えます'))
  await screen.findByText(/に切り替えました/)
  expect(useAccounts.getState().accounts).toMatchObject([
    {pubkey: hinata.pubkey},
  ])
})

test('an account is removed only after the device lock', async () => {
  await renderApp(await device(), 'Accounts')
  // Not `fireEvent`, which would wait for the question's answer.
  const askToRemove = async () =>
    userEvent.press(
      await screen.findByRole('button', {name: 'この端末から削除'}),
    )
  const isKept = () =>
    SecureStore.entries.has(`kotozute.secret.${hinata.pubkey}`)
  for (const error of ['user_cancel', 'lockout']) {
    Lock.authenticateAsync.mockResolvedValueOnce({success: false, error})
    await askToRemove()
    await choose('削除')
  }
  await screen.findByText(/本人確認ができませんでした/)
  expect(isKept()).toBe(true)

  await askToRemove()
  await choose('削除')
  await screen.findByText('この端末から削除しました')
  expect(isKept()).toBe(false)
})

test('a keychain that will not open leaves a reader, told why, until a retry opens it', async () => {
  await prepareDevice(await device())
  const unlock = lockKeychain()
  await render(<App />)
  await choose('対処方法を見る')
  await press('再試行')
  await screen.findByText('まだ開けません')
  expect(screen.queryByTestId('account-row')).toBeNull()
  unlock()
  await press('再試行')
  await screen.findByTestId('compose-open')
  expect(useSessionStore.getState().session.pubkey).toBe(hinata.pubkey)
})
