import * as SecureStore from 'expo-secure-store'
import {AppState, Platform} from 'react-native'

import {copySecret, expireCopiedSecret} from '../secretClipboard'

const mockClipboard = {text: '', focused: true}
jest.mock('expo-clipboard', () => ({
  setStringAsync: async text => ((mockClipboard.text = text), true),
  getStringAsync: async () => (mockClipboard.focused ? mockClipboard.text : ''),
}))

const listeners = new Map()
const pass = ms => jest.advanceTimersByTimeAsync(ms)

beforeEach(async () => {
  jest.useFakeTimers()
  jest.replaceProperty(Platform, 'OS', 'android')
  AppState.addEventListener.mockImplementation((type, listener) => {
    listeners.set(type, listener)
    return {remove: () => listeners.delete(type)}
  })
  mockClipboard.focused = true
  await copySecret('nsec1first')
})

afterEach(() => jest.useRealTimers())

test('Android clears the copy after a minute, and keeps no readable note of it', async () => {
  await pass(59_000)
  expect(mockClipboard.text).toBe('nsec1first')
  expect([...SecureStore.entries.values()].join()).not.toContain('nsec1')
  await pass(1000)
  expect(mockClipboard.text).toBe('')
  expect([SecureStore.entries.size, listeners.size]).toEqual([0, 0])
})

test('what the user copied since is left alone', async () => {
  mockClipboard.text = '買い物メモ'
  await pass(60_000)
  expect(mockClipboard.text).toBe('買い物メモ')
  expect(listeners.size).toBe(0)
})

test('a second copy gets a minute of its own', async () => {
  await pass(40_000)
  await copySecret('nsec1second')
  await pass(59_000)
  expect(mockClipboard.text).toBe('nsec1second')
  await pass(1000)
  expect(mockClipboard.text).toBe('')
})

test('in the background it waits until the window has focus again', async () => {
  mockClipboard.focused = false
  await pass(120_000)
  listeners.get('change')('active')
  await pass(0)
  expect(mockClipboard.text).toBe('nsec1first')
  mockClipboard.focused = true
  listeners.get('focus')()
  await pass(0)
  expect(mockClipboard.text).toBe('')
})

test('after a kill it is cleared at the next start', async () => {
  await pass(0)
  jest.clearAllTimers()
  await pass(120_000)
  expect(mockClipboard.text).toBe('nsec1first')
  expireCopiedSecret()
  await pass(0)
  expect(mockClipboard.text).toBe('')
})
