import {bytesToHex} from '@noble/hashes/utils.js'
import * as SecureStore from 'expo-secure-store'
import * as fc from 'fast-check'
import {
  neventEncode,
  noteEncode,
  npubEncode,
  nsecEncode,
} from 'nostr-tools/nip19'
import {encrypt} from 'nostr-tools/nip49'

import * as digest from '#/lib/digest'
import {person} from '#sandbox/person'

import {containsKey, fingerprintOf} from '../fingerprint'
import {holdsSecret} from '../guard'
import {storeAccount} from '../keyStore'
import {groupsOf} from '../keyText'
import {findTraces} from '../keyTraces'
import {beginNewKey, readNewKey} from '../newKey'
import {parseSecret} from '../parseSecret'

const [first, second, stranger] = ['first', 'second', 'stranger'].map(person)
const hex = bytesToHex(first.secret)
const body = ({nsec}) => nsec.slice(5)
const numbered = ({nsec}, mark, between) =>
  groupsOf(nsec)
    .map((group, i) => `${i + 1}${mark}${group}`)
    .slice(1)
    .join(between)
const mistyped = (text, at) =>
  text.slice(0, at) + (text[at] === 'a' ? 'c' : 'a') + text.slice(at + 1)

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
  ['without its prefix', `これ→${body(stranger)}`],
  ['without its prefix, inside other letters', `key${body(stranger)}then`],
  ['with nsecl for nsec1', `nsecl${body(stranger)}`],
  ['with npub1 for nsec1', `npub1${body(stranger)}`],
  ['as groups 2 to 13', groupsOf(body(stranger)).join(', ').toUpperCase()],
  ['as numbered groups 2 to 13', numbered(stranger, '. ', '\n')],
  ['as the screen lays them out', numbered(stranger, '\n', '\n')],
  [
    'numbered, after a mistyped first',
    `1番 nsecI、${numbered(stranger, '番 ', '、')}`,
  ],
  ['hex without its first digits', hex.slice(3)],
  ['hex without its last digit', `メモ ${hex.slice(0, -1)}`],
  ['hex with a typo', mistyped(hex, 31)],
  ['hex typed as far as its middle', hex.slice(0, 32)],
  ['hex in pairs', hex.match(/../g).join(':')],
  ['hex as the value of a tag', `+\0e\0${hex}\0wss://example.com`],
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
  ['an npub without its prefix', first.npub.slice(5)],
  ['a long number', `1${'0'.repeat(80)}円`],
  ['a row of one letter', 'q'.repeat(200)],
])('lets through %s', async (_, text) => {
  expect(await holdsSecret(text)).toBe(false)
})

test('stops the hex of a key that is still being created', async () => {
  await beginNewKey()
  const {secret} = parseSecret(await readNewKey())
  expect(await holdsSecret(bytesToHex(secret))).toBe(true)
  expect(await holdsSecret(bytesToHex(secret).slice(5))).toBe(true)
})

test('stops the hex of a stored key with any one digit lost or wrong', async () => {
  for (let at = 0; at < hex.length; at++) {
    expect(await holdsSecret(mistyped(hex, at))).toBe(true)
    expect(await holdsSecret(hex.slice(0, at) + hex.slice(at + 1))).toBe(true)
  }
})

test("finds any key's body anywhere, and takes no other code for one", async () => {
  const letters = fc.string({unit: fc.constantFrom(...'qpzry9x8gf2tvdw0s3jn')})
  const bytes = fc.uint8Array({minLength: 32, maxLength: 32})
  await fc.assert(
    fc.property(letters, bytes, letters, (before, key, after) => {
      const id = bytesToHex(key)
      const codes = [
        npubEncode(id),
        noteEncode(id),
        neventEncode({id, author: id}),
        id,
      ]
      expect(findTraces(codes.join(' ') + after).hasCode).toBe(false)
      const bare = nsecEncode(key).slice(5)
      expect(findTraces(before + bare + after).hasCode).toBe(true)
    }),
    {seed: 1, numRuns: 500},
  )
})

test("reads no account's secret", async () => {
  SecureStore.getItemAsync.mockClear()
  expect(await holdsSecret(`おはよう\0p\0${second.pubkey}`)).toBe(false)
  expect(await holdsSecret(`https://example.com/${hex}.jpg`)).toBe(true)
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

test('hashes fewer than one window in a thousand in a long run of hex', () => {
  const ids = Array.from({length: 5000}, (_, i) => digest.digestOf(`${i}`))
  const run = ids.join('')
  // How many windows match depends on the keys, so these are fixed ones.
  const keys = [fingerprintOf(hex)]
  const hashing = jest.spyOn(digest, 'digestOf')
  expect(containsKey(run, keys)).toBe(false)
  expect(hashing.mock.calls.length).toBeGreaterThan(0)
  expect(hashing.mock.calls.length).toBeLessThan(run.length / 1000)
  expect(containsKey(run + hex, keys)).toBe(true)
})
