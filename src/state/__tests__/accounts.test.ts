import {bytesToHex} from '@noble/hashes/utils.js'
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'
import {z} from 'zod'

import {MissingSecretError} from '#/keys/keyStore'
import {groupsOf} from '#/keys/keyText'
import {beginNewKey, checkBackup, findNewKey, readNewKey} from '#/keys/newKey'
import {parseSecret} from '#/keys/parseSecret'
import {SecureWriteError} from '#/keys/writeChecked'
import {followEdit} from '#/nostr/listEdit'
import {muteEdit} from '#/nostr/mutes'
import {person} from '#sandbox/person'
import {eventually, startRelay, startSession} from '#test/world'

import {
  countUnsent,
  importAccount,
  labelAccount,
  removeAccount,
  switchAccount,
  useAccounts,
} from '../accounts'
import {createAccount} from '../createAccount'
import {describeError} from '../errors'
import {withEdits} from '../lists/journal'
import {changeJournal, forgetOpenedJournals} from '../lists/journalStore'
import {showToast, useOverlays} from '../overlays'
import {pendingTable, publish} from '../publish'
import {chosenRelays} from '../relays'
import {closeSession, useSessionStore} from '../session'
import {changeSettings} from '../settings'
import {defineTable} from '../storage/records'
import {allowRowsOf} from '../storage/rows'

const [aoi, beni] = ['aoi', 'beni'].map(person)
const drafts = defineTable('draft', z.string())
const note = content => ({kind: 1, tags: [], content})

const session = () => useSessionStore.getState().session
const pubkeys = () => useAccounts.getState().accounts.map(a => a.pubkey)
const secretKey = ({pubkey}) => `kotozute.secret.${pubkey}`
const keychain = () => JSON.stringify([...SecureStore.entries])
const storedKeys = async () => (await AsyncStorage.getAllKeys()).join()

const WRITES = [
  SecureStore.setItemAsync,
  SecureStore.deleteItemAsync,
  AsyncStorage.multiSet,
  AsyncStorage.multiRemove,
]
const MOCKS = [...WRITES, SecureStore.getItemAsync]
const REAL = new Map(MOCKS.map(mock => [mock, mock.getMockImplementation()]))
const mendStorage = () =>
  REAL.forEach((real, mock) => mock.mockImplementation(real))

afterEach(() => {
  mendStorage()
  for (const {pubkey} of [aoi, beni]) allowRowsOf(pubkey)
})

/** Runs the action as if the app died after this many writes, then starts it again. True if it got to its end. */
async function killAfter(writes, action) {
  let left = writes
  for (const mock of WRITES) {
    mock.mockImplementation((...args) =>
      left-- > 0 ? REAL.get(mock)(...args) : Promise.reject(new Error('dead')),
    )
  }
  await action().catch(() => {})
  await closeSession().catch(() => {})
  mendStorage()
  await startSession()
  return left >= 0
}

test('the same key imported twice is one account, selected, and publishes nothing', async () => {
  const relay = await startRelay()
  await startSession({relays: [relay], people: [aoi, beni]})
  await labelAccount(beni.pubkey, '仕事用')
  await importAccount(beni.secret)
  expect(pubkeys()).toEqual([aoi.pubkey, beni.pubkey])
  expect(useAccounts.getState().accounts[1].label).toBe('仕事用')
  expect((await startSession()).pubkey).toBe(beni.pubkey)
  expect(relay.published).toEqual([])
})

test('secrets are stored for this device only, and without requireAuthentication', async () => {
  await startSession({relays: []})
  await importAccount(aoi.secret)
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    secretKey(aoi),
    bytesToHex(aoi.secret),
    {keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY},
  )
})

test('a secret that does not read back is not listed', async () => {
  await startSession({relays: []})
  SecureStore.setItemAsync.mockImplementation(async (key, value) =>
    SecureStore.entries.set(key, key === secretKey(aoi) ? 'garbled' : value),
  )
  await expect(importAccount(aoi.secret)).rejects.toThrow(SecureWriteError)
  await startSession()
  expect(keychain()).not.toContain(aoi.pubkey)
})

test('a kill at any write of an import leaves a working account or no trace of it', async () => {
  const outcomes = new Set()
  for (let writes = 0, finished = false; !finished; writes++) {
    await startSession({relays: [], people: [aoi]})
    finished = await killAfter(writes, () => importAccount(beni.secret))
    const listed = pubkeys().includes(beni.pubkey)
    outcomes.add(listed)
    expect(useAccounts.getState().accounts.every(a => a.hasSecret)).toBe(true)
    expect(keychain().includes(beni.pubkey)).toBe(listed)
    expect(pubkeys()).toContain(session().pubkey)
    await removeAccount(beni.pubkey)
  }
  expect(outcomes).toEqual(new Set([false, true]))
})

test('a kill at any write of a removal leaves the whole account or nothing of it', async () => {
  const outcomes = new Set()
  for (let writes = 0, finished = false; !finished; writes++) {
    allowRowsOf(aoi.pubkey)
    await startSession({relays: [], people: [aoi, beni]})
    await drafts.put(aoi.pubkey, 'one', 'sealed')
    finished = await killAfter(writes, () => removeAccount(aoi.pubkey))
    const listed = pubkeys().includes(aoi.pubkey)
    outcomes.add(listed)
    expect(keychain().includes(aoi.pubkey)).toBe(listed)
    expect(SecureStore.entries.has(secretKey(aoi))).toBe(listed)
    expect((await storedKeys()).includes(aoi.pubkey)).toBe(listed)
    expect(session().pubkey).toBe((listed ? aoi : beni).pubkey)
  }
  expect(outcomes).toEqual(new Set([false, true]))
})

test('removal counts what is unsent, and nothing in flight writes it back', async () => {
  const relay = await startRelay({intercept: ([type]) => type === 'EVENT'})
  const old = await startSession({relays: [relay], people: [aoi]})
  const {event, delivered} = await publish(old, note('届かない'))
  await drafts.put(aoi.pubkey, 'one', 'sealed')
  old.cache.remember('lists', 'feed', [event.id])
  expect(await countUnsent(aoi.pubkey)).toEqual({posts: 1, drafts: 1, lists: 0})
  await changeJournal(aoi.pubkey, 3, journal =>
    withEdits(journal, [followEdit(beni.pubkey, true)]),
  )
  await changeJournal(aoi.pubkey, 10000, journal =>
    withEdits(journal, [muteEdit({type: 'word', value: '納豆'}, true)]),
  )
  forgetOpenedJournals()
  expect((await countUnsent(aoi.pubkey)).lists).toBe(2)

  await removeAccount(aoi.pubkey)
  await delivered
  await drafts.put(aoi.pubkey, 'late', 'an autosave')
  await pendingTable.put(aoi.pubkey, event.id, {
    event,
    purpose: 'feed',
    alsoTo: [],
  })
  await old.cache.save()
  expect(await storedKeys()).not.toContain(aoi.pubkey)
  expect(session().pubkey).toBeUndefined()
  await expect(old.signer.sign(note('あとから'))).rejects.toThrow(
    MissingSecretError,
  )

  await importAccount(aoi.secret)
  await drafts.put(aoi.pubkey, 'new', 'sealed')
  expect(drafts.all(aoi.pubkey)).toEqual(['sealed'])
})

test('switching closes the sockets, and an action begun before it keeps its own key', async () => {
  const [near, far] = [await startRelay(), await startRelay()]
  await startSession({relays: [far], people: [beni]})
  const old = await startSession({relays: [near], people: [aoi]})
  await (
    await publish(old, note('あおいです'))
  ).delivered
  showToast({message: '投稿失敗', action: {label: '再試行', onPress() {}}})

  const signing = old.signer.sign(note('切り替えの前'))
  await switchAccount(beni.pubkey)
  expect((await signing).pubkey).toBe(aoi.pubkey)
  expect((await old.signer.sign(note('切り替えの後'))).pubkey).toBe(aoi.pubkey)
  expect(useOverlays.getState().toast).toBeUndefined()
  await eventually(() => expect(near.clients.size).toBe(0))

  await (
    await publish(session(), note('べにです'))
  ).delivered
  expect(near.events).toMatchObject([{pubkey: aoi.pubkey}])
  expect(far.events).toMatchObject([{pubkey: beni.pubkey}])
})

test.each([
  ['reads as null', () => SecureStore.entries.delete(secretKey(aoi))],
  [
    "is another key's",
    () => SecureStore.entries.set(secretKey(aoi), bytesToHex(beni.secret)),
  ],
  [
    'throws',
    () =>
      SecureStore.getItemAsync.mockImplementation(async key => {
        if (key === secretKey(aoi)) throw new Error('Could not decrypt')
        return SecureStore.entries.get(key) ?? null
      }),
  ],
  ['is gone with the whole keychain', () => SecureStore.entries.clear()],
])(
  'an account whose secret %s asks for re-import and keeps its data',
  async (_, lose) => {
    const relay = await startRelay()
    await startSession({relays: [relay], people: [aoi]})
    await drafts.put(
      aoi.pubkey,
      'one',
      await session().signer.encrypt('下書き'),
    )
    lose()
    await startSession()
    expect(useAccounts.getState().accounts).toMatchObject([
      {pubkey: aoi.pubkey, hasSecret: false},
    ])
    const error = await publish(session(), note('署名')).catch(thrown => thrown)
    expect(describeError(error)).toContain('もう一度インポート')
    await expect(session().signer.encrypt('x')).rejects.toThrow(
      MissingSecretError,
    )
    expect(relay.published).toEqual([])

    mendStorage()
    await importAccount(aoi.secret)
    expect(useAccounts.getState().accounts).toMatchObject([{hasSecret: true}])
    expect(await session().signer.decrypt(drafts.get(aoi.pubkey, 'one'))).toBe(
      '下書き',
    )
  },
)

test('an unreadable index is set aside and rebuilt', async () => {
  await startSession({relays: [], people: [aoi]})
  SecureStore.entries.set('kotozute.accounts', '{"v":1,"accou')
  expect((await startSession()).pubkey).toBe(aoi.pubkey)
  expect(useAccounts.getState().accounts).toMatchObject([{hasSecret: true}])
  expect(SecureStore.entries.get('kotozute.accounts.unreadable')).toBe(
    '{"v":1,"accou',
  )
})

test('keys that outlive a reinstall are used only once chosen', async () => {
  await startSession({relays: [], people: [aoi, beni]})
  await beginNewKey()
  await closeSession()
  await AsyncStorage.clear()
  await startSession()
  expect(await findNewKey()).toBeUndefined()
  await changeSettings({consentAccepted: true})
  expect((await startSession()).pubkey).toBeUndefined()
  expect(pubkeys()).toEqual([])

  await switchAccount(beni.pubkey)
  expect((await session().signer.sign(note(''))).pubkey).toBe(beni.pubkey)
  expect(useAccounts.getState().dormant).toMatchObject([{pubkey: aoi.pubkey}])
  await removeAccount(aoi.pubkey)
  expect(keychain()).not.toContain(aoi.pubkey)
})

test('unreadable settings are not taken for a reinstall', async () => {
  await startSession({relays: [], people: [aoi]})
  await AsyncStorage.setItem('kotozute/record/device/settings/', '{"v":1,"da')
  expect((await startSession()).pubkey).toBe(aoi.pubkey)
  expect(useAccounts.getState().dormant).toEqual([])
})

test('a secret that was unreadable while the index was rebuilt is found again', async () => {
  await startSession({relays: [], people: [aoi]})
  SecureStore.entries.clear()
  await startSession()
  SecureStore.entries.set(secretKey(aoi), bytesToHex(aoi.secret))
  await startSession()
  expect(useAccounts.getState().accounts).toMatchObject([{hasSecret: true}])
})

test('an account is removed even when storage is full', async () => {
  await startSession({relays: [], people: [aoi]})
  AsyncStorage.multiSet.mockImplementation(() =>
    Promise.reject(new Error('full')),
  )
  await removeAccount(aoi.pubkey)
  expect(session().pubkey).toBeUndefined()
  expect(keychain()).not.toContain(aoi.pubkey)
})

test('a key imported while it is being created leaves no copy after its removal', async () => {
  await startSession({relays: []})
  await beginNewKey()
  const {secret} = parseSecret(await readNewKey())
  await importAccount(aoi.secret)
  expect(await findNewKey()).toBeDefined()
  await importAccount(secret)
  await removeAccount(session().pubkey)
  expect(keychain()).not.toContain(bytesToHex(secret))
})

test('a kill at any write of a creation leaves the key once: waiting, or as an account', async () => {
  const outcomes = new Set()
  await startSession({relays: []})
  for (let writes = 0, finished = false; !finished; writes++) {
    await beginNewKey()
    const nsec = await readNewKey()
    await checkBackup(['', ...groupsOf(nsec)])
    finished = await killAfter(writes, () => createAccount(''))
    const hex = bytesToHex(parseSecret(nsec).secret)
    expect(keychain().split(hex)).toHaveLength(2)
    const [pubkey] = pubkeys()
    expect(!!(await findNewKey())).toBe(!pubkey)
    outcomes.add(!pubkey)
    if (pubkey) await removeAccount(pubkey)
  }
  expect(outcomes).toEqual(new Set([false, true]))
})

test("a reader who signs in keeps their relays, and the next account takes nobody's", async () => {
  const relay = await startRelay()
  await startSession({relays: [relay]})
  await importAccount(aoi.secret)
  expect(chosenRelays(aoi.pubkey)).toEqual([relay.url])
  await importAccount(beni.secret)
  expect(chosenRelays(beni.pubkey)).not.toContain(relay.url)
})

test('a secret in any field of an event is stopped, but can still be saved encrypted', async () => {
  const relay = await startRelay()
  const {signer} = await startSession({relays: [relay], people: [aoi, beni]})
  for (const secret of [aoi.nsec, bytesToHex(beni.secret)]) {
    for (const template of [
      note(`控え ${secret}`),
      {kind: 0, tags: [], content: JSON.stringify({about: `a\n${secret}`})},
      {kind: 30023, tags: [['title', secret]], content: '本文'},
    ])
      await expect(publish(session(), template)).rejects.toThrow(
        '秘密鍵が含まれて',
      )
    expect(await signer.decrypt(await signer.encrypt(secret))).toBe(secret)
  }
  expect(relay.published).toEqual([])
  expect(pendingTable.all(aoi.pubkey)).toEqual([])
})
