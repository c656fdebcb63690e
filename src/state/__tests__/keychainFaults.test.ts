import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

import {holdsSecret} from '#/keys/guard'
import {storeAccount} from '#/keys/keyStore'
import {beginNewKey, discardNewKey, readNewKey} from '#/keys/newKey'
import {SecureWriteError} from '#/keys/writeChecked'
import {person} from '#sandbox/person'
import {diskImage} from '#test/faultyDisk'
import {damageKeychain, lockKeychain} from '#test/keychain'
import {prepareDevice, startSession} from '#test/world'

import {
  importAccount,
  labelAccount,
  removeAccount,
  retryAccounts,
  useAccounts,
} from '../accounts'
import {useSessionStore} from '../session'
import {changeSettings} from '../settings'

const [aoi, beni, chika] = ['aoi', 'beni', 'chika'].map(person)
const session = () => useSessionStore.getState().session
const accounts = () => useAccounts.getState().accounts

test('a locked keychain is not taken for an empty one: nothing changes, and the account returns', async () => {
  await prepareDevice({relays: [], people: [aoi, beni]})
  await changeSettings({activePubkey: beni.pubkey})
  await beginNewKey()
  const before = diskImage()
  const unlock = lockKeychain()
  expect((await startSession()).pubkey).toBeUndefined()
  expect(useAccounts.getState().unreadable).toBe(true)
  expect(await holdsSecret(`検索 ${chika.pubkey}`)).toBe(false)
  expect(await holdsSecret(chika.nsec)).toBe(true)
  await expect(importAccount(chika.secret)).rejects.toThrow(SecureWriteError)
  await expect(beginNewKey()).rejects.toThrow(SecureWriteError)
  expect(await retryAccounts()).toBe(false)
  expect(diskImage()).toEqual(before)

  unlock()
  expect(await retryAccounts()).toBe(true)
  expect(session().pubkey).toBe(beni.pubkey)
  expect(accounts()).toMatchObject([{hasSecret: true}, {hasSecret: true}])
})

test('keys that outlive a reinstall wait to be chosen, also if the keychain was locked at first', async () => {
  await AsyncStorage.clear()
  await storeAccount(aoi.secret, 'imported')
  const unlock = lockKeychain()
  await startSession()
  await changeSettings({consentAccepted: true})
  unlock()
  await retryAccounts()
  expect(session().pubkey).toBeUndefined()
  expect(useAccounts.getState().dormant).toHaveLength(1)
})

test('an index that cannot be decrypted is left alone while keys are imported, and is joined if it returns', async () => {
  await startSession({relays: [], people: [aoi, beni]})
  await labelAccount(beni.pubkey, '仕事用')
  const before = diskImage().keychain
  const mend = damageKeychain()
  expect((await startSession()).pubkey).toBe(aoi.pubkey)
  expect(accounts()).toMatchObject([{hasSecret: false}, {hasSecret: false}])

  await importAccount(chika.secret)
  await importAccount(aoi.secret)
  const {signer} = await startSession()
  const event = await signer.sign({kind: 1, tags: [], content: ''})
  expect(event.pubkey).toBe(aoi.pubkey)
  expect(diskImage().keychain).toMatchObject(before)

  mend()
  await startSession()
  expect(accounts()).toMatchObject([
    {pubkey: aoi.pubkey, hasSecret: true},
    {pubkey: beni.pubkey, hasSecret: true, label: '仕事用'},
    {pubkey: chika.pubkey, hasSecret: true},
  ])
  expect([...SecureStore.entries.keys()].join()).not.toContain('spare')
})

test('an account removed meanwhile does not return with the index', async () => {
  await startSession({relays: [], people: [aoi, person('gone')]})
  const mend = damageKeychain()
  await startSession()
  await removeAccount(accounts()[1].pubkey)
  mend()
  await startSession()
  expect(accounts()).toMatchObject([{pubkey: aoi.pubkey}])
})

test('a spare that cannot be decrypted is not overwritten either', async () => {
  await startSession({relays: [], people: [aoi]})
  damageKeychain()
  await startSession()
  const before = diskImage().keychain
  damageKeychain()
  expect((await startSession()).pubkey).toBeUndefined()
  expect(diskImage().keychain).toEqual(before)
})

test('a waiting key that cannot be decrypted blocks no other, and returns when it can be', async () => {
  await startSession({relays: []})
  await beginNewKey()
  const first = await readNewKey()
  const mend = damageKeychain()
  await startSession()
  await beginNewKey()
  expect(await readNewKey()).not.toBe(first)
  await discardNewKey()
  mend()
  expect(await readNewKey()).toBe(first)
})
