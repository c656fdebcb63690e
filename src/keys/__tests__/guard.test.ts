import {bytesToHex} from '@noble/hashes/utils.js'
import * as SecureStore from 'expo-secure-store'
import * as fc from 'fast-check'
import {encrypt} from 'nostr-tools/nip49'

import * as digest from '#/lib/digest'
import {person} from '#sandbox/person'

import {containsKey, fingerprintOf} from '../fingerprint'
import {holdsSecret} from '../guard'
import {storeAccount} from '../keyStore'
import {groupsOf} from '../keyText'
import {beginNewKey, readNewKey} from '../newKey'
import {parseSecret} from '../parseSecret'

const [first, second, stranger] = ['first', 'second', 'stranger'].map(person)
const hex = bytesToHex(first.secret)

beforeAll(async () => {
  await storeAccount(first.secret, 'imported')
  await storeAccount(second.secret, 'imported')
})

test.each([
  ["anybody's nsec", `鍵は${stranger.nsec}です`],
  ['in upper case', stranger.nsec.toUpperCase()],
  ['in groups over lines', groupsOf(stranger.nsec).join(' \n')],
  ['over lines in JSON', JSON.stringify(groupsOf(stranger.nsec).join('\n'))],
  ['in groups in a URL', encodeURI(groupsOf(stranger.nsec).join(' '))],
  [
    'with its group numbers',
    groupsOf(stranger.nsec)
      .map((group, i) => `${i + 1}. ${group}`)
      .join('\n'),
  ],
  ['with its end cut off', stranger.nsec.slice(0, 55)],
  ['typed as far as its fifth group', stranger.nsec.slice(0, 25)],
  ['an exported ncryptsec', encrypt(stranger.secret, 'password', 1)],
  ['with a typo', `${stranger.nsec.slice(0, 12)}o${stranger.nsec.slice(13)}`],
  ['in a URL', `https://example.com/?key=${stranger.nsec}&x=1`],
  ['after a placeholder', `nsec1${'x'.repeat(58)} ${stranger.nsec}`],
  ["a stored key's hex", `メモ：${hex}。`],
  ["another stored account's hex", bytesToHex(second.secret)],
  ['hex in upper case and groups', groupsOf(hex.toUpperCase()).join(' ')],
  ['hex between other hex', `cafe${hex}babe`],
  [
    'hex in full width',
    hex.replace(/./g, c => String.fromCharCode(c.charCodeAt(0) + 0xfee0)),
  ],
])('stops %s', async (_, text) => {
  expect(await holdsSecret(text)).toBe(true)
})

test.each([
  [
    'talk about keys',
    'nsec1 is the prefix of a secret key, and nobody should ever see yours',
  ],
  ['a placeholder', `nsec1${'x'.repeat(58)}`],
  ['public keys', `${first.npub} ${first.pubkey}`],
  ['an event id', first.sign({}).id],
])('lets through %s', async (_, text) => {
  expect(await holdsSecret(text)).toBe(false)
})

test('stops the hex of a key that is still being created', async () => {
  await beginNewKey()
  const {secret} = parseSecret(await readNewKey())
  expect(await holdsSecret(bytesToHex(secret))).toBe(true)
})

test("reads no account's secret to do so", async () => {
  SecureStore.getItemAsync.mockClear()
  expect(await holdsSecret(hex)).toBe(true)
  expect(SecureStore.getItemAsync.mock.calls.join()).not.toContain('secret.')
})

test('finds a key at any place in a run of hex', async () => {
  const digits = size =>
    fc.string({unit: fc.constantFrom(...'0123456789abcdef'), ...size})
  const key = digits({minLength: 64, maxLength: 64})
  const padding = digits({maxLength: 200, size: 'max'})
  await fc.assert(
    fc.property(padding, key, padding, (before, found, after) =>
      containsKey(before + found + after, [fingerprintOf(found)]),
    ),
    {seed: 1, numRuns: 500},
  )
})

test('hashes few of the windows in a long run of hex', async () => {
  const ids = Array.from({length: 5000}, (_, i) => digest.digestOf(`${i}`))
  const hashing = jest.spyOn(digest, 'digestOf')
  expect(await holdsSecret(ids.join(''))).toBe(false)
  expect(hashing.mock.calls.length).toBeGreaterThan(0)
  expect(hashing.mock.calls.length).toBeLessThan(500)
  expect(await holdsSecret(ids.join('') + hex)).toBe(true)
})
