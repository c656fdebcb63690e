import * as SecureStore from 'expo-secure-store'
import {getPublicKey} from 'nostr-tools/pure'

import {listAccounts} from '../keyStore'
import {groupsOf} from '../keyText'
import {
  beginNewKey,
  checkBackup,
  findNewKey,
  finishNewKey,
  goToCheck,
  NoRandomnessError,
  readNewKey,
} from '../newKey'
import {parseSecret} from '../parseSecret'

afterEach(() => SecureStore.entries.clear())

test('no account exists until both groups have been typed correctly', async () => {
  await beginNewKey()
  const nsec = await readNewKey()
  const {asked} = await goToCheck()
  const [a, b] = asked
  const group = number => groupsOf(nsec)[number - 1]

  expect((await checkBackup({})).wrong).toEqual(asked)
  expect((await checkBackup({[a]: group(a), [b]: 'bbbbb'})).wrong).toEqual([b])
  await expect(finishNewKey()).rejects.toThrow()
  expect(await listAccounts()).toEqual([])

  await checkBackup({[a]: ` ${group(a).toUpperCase()}\u3000`, [b]: group(b)})
  await finishNewKey()
  expect(await listAccounts()).toMatchObject([
    {pubkey: getPublicKey(parseSecret(nsec).secret), origin: 'created'},
  ])
  expect(await findNewKey()).toBeUndefined()
})

test('beginning again, even twice at once, returns to the waiting key and its step', async () => {
  SecureStore.setItemAsync.mockClear()
  await Promise.all([beginNewKey(), beginNewKey()])
  expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(1)
  const nsec = await readNewKey()
  const progress = await goToCheck()
  expect(await beginNewKey()).toEqual(progress)
  expect(await readNewKey()).toBe(nsec)
})

test('the check asks for two different groups, among all the full ones after the first', async () => {
  await beginNewKey()
  const seen = new Set()
  for (let i = 0; i < 300; i++) {
    const [a, b] = (await goToCheck()).asked
    expect(a).toBeLessThan(b)
    seen.add(a).add(b)
  }
  expect(seen).toEqual(new Set([2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]))
})

test.each([
  ['is absent', undefined],
  ['throws', () => JSON.parse('')],
  ['fills nothing in', bytes => bytes],
])('no key is made when the OS generator %s', async (_, getRandomValues) => {
  const real = Object.getOwnPropertyDescriptor(globalThis, 'crypto')
  const weak = jest.spyOn(Math, 'random')
  Object.defineProperty(globalThis, 'crypto', {
    value: {getRandomValues},
    configurable: true,
  })
  const outcome = await beginNewKey().catch(error => error)
  const weakCalls = weak.mock.calls.length
  Object.defineProperty(globalThis, 'crypto', real)
  weak.mockRestore()
  expect(outcome).toBeInstanceOf(NoRandomnessError)
  expect(weakCalls).toBe(0)
  expect(SecureStore.entries.size).toBe(0)
})
