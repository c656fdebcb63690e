import {readFileSync} from 'node:fs'
import path from 'node:path'

import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js'
import * as nip44 from 'nostr-tools/nip44'
import {encrypt} from 'nostr-tools/nip49'
import {getPublicKey} from 'nostr-tools/pure'

import {storeAccount} from '#/keys/keyStore'
import {writeNsec} from '#/keys/keyText'
import {unlockKey} from '#/keys/lockedKey'
import {parseSecret} from '#/keys/parseSecret'
import {createSigner} from '#/keys/signer'
import {digestOf} from '#/lib/digest'
import {personCode, readCode} from '#/nostr/codes'

const vectors = name =>
  JSON.parse(
    readFileSync(path.join(process.env.CORPUS_DIR, 'vectors', name), 'utf8'),
  )
const {nip19, nip49, nip06} = vectors('nip19-nip49-nip06.json')
const {valid, invalid} = vectors('nip44.vectors.json').v2

test('NIP-19', () => {
  const {npub, nsec, nprofile} = nip19
  const pairs = [
    {nsec: nsec.bech32, hex: nsec.hex, npub: npub.bech32, pubkey: npub.hex},
    ...nip06,
  ]
  for (const pair of pairs) {
    const {secret} = parseSecret(pair.nsec)
    expect(bytesToHex(secret)).toBe(pair.hex)
    expect(writeNsec(parseSecret(pair.hex).secret)).toBe(pair.nsec)
    expect(personCode(getPublicKey(secret))).toBe(pair.npub)
    expect(readCode(pair.npub).pubkey).toBe(pair.pubkey)
  }
  expect(readCode(nprofile.bech32)).toMatchObject({
    pubkey: nprofile.pubkey,
    hints: nprofile.relays,
  })
})

describe('NIP-49', () => {
  test('the example opens', async () => {
    const {locked} = parseSecret(nip49.ncryptsec)
    expect(locked.cost).toBe(nip49.log_n)
    expect(bytesToHex(await unlockKey(locked, nip49.password))).toBe(nip49.hex)
  })

  test('the password is normalised', async () => {
    const text = points =>
      String.fromCodePoint(...points.map(point => parseInt(point, 16)))
    const {inputCodepoints, outputCodepoints} = nip49.nfkc
    const secret = hexToBytes(nip49.hex)
    const {locked} = parseSecret(encrypt(secret, text(outputCodepoints), 4))
    expect(await unlockKey(locked, text(inputCodepoints))).toEqual(secret)
  })
})

describe('NIP-44', () => {
  const conversationKey = (secret, pubkey) =>
    bytesToHex(nip44.getConversationKey(hexToBytes(secret), pubkey))
  const seal = ({conversation_key, nonce}, text) =>
    nip44.encrypt(text, hexToBytes(conversation_key), hexToBytes(nonce))
  const open = ({conversation_key}, payload) =>
    nip44.decrypt(payload, hexToBytes(conversation_key))

  test.each(valid.get_conversation_key)('conversation key %#', vector => {
    expect(conversationKey(vector.sec1, vector.pub2)).toBe(
      vector.conversation_key,
    )
  })

  test.each(valid.encrypt_decrypt)('message %#', async vector => {
    expect(seal(vector, vector.plaintext)).toBe(vector.payload)
    expect(open(vector, vector.payload)).toBe(vector.plaintext)

    // The app only writes to itself, which no vector does.
    const pubkey = await storeAccount(hexToBytes(vector.sec1), 'imported')
    const own = {
      ...vector,
      conversation_key: conversationKey(vector.sec1, pubkey),
    }
    const signer = createSigner(pubkey)
    expect(open(own, await signer.encrypt(vector.plaintext))).toBe(
      vector.plaintext,
    )
    expect(await signer.decrypt(seal(own, vector.plaintext))).toBe(
      vector.plaintext,
    )
  })

  test.each(valid.encrypt_decrypt_long_msg)('long message %#', vector => {
    const text = vector.pattern.repeat(vector.repeat)
    const payload = seal(vector, text)
    expect(digestOf(payload)).toBe(vector.payload_sha256)
    expect(open(vector, payload)).toBe(text)
  })

  test('padding', () => {
    for (const [length, padded] of valid.calc_padded_len)
      expect(nip44.v2.utils.calcPaddedLen(length)).toBe(padded)
  })

  test.each(invalid.get_conversation_key)('refuses $note', vector => {
    expect(() => conversationKey(vector.sec1, vector.pub2)).toThrow()
  })

  test.each(invalid.decrypt)('refuses $note', vector => {
    expect(() => open(vector, vector.payload)).toThrow()
  })

  // The file's other invalid lengths are obsolete: NIP-44 now permits more than 65,535 bytes.
  test('refuses an empty message', () => {
    expect(() => seal(valid.encrypt_decrypt[0], '')).toThrow()
  })
})
