import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js'
import {getPublicKey} from 'nostr-tools/pure'

import {unique} from '#/lib/collections'
import {digestOf} from '#/lib/digest'
import {nowSeconds} from '#/lib/time'
import {secretStore} from '#/platform/secretStore'
import {withLock} from '#/platform/sharedStorage'

import {fingerprintOf} from './fingerprint'
import {
  changeIndex,
  type Entry,
  openIndex,
  readIndex,
  secretName,
} from './keyIndex'
import {parseSecret} from './parseSecret'
import {writeChecked} from './writeChecked'

export type Account = Omit<Entry, 'fingerprint'> & {
  /** False when the secret must be imported again. */
  hasSecret: boolean
}

/** The account is listed but its secret cannot be read, as after restoring a backup. */
export class MissingSecretError extends Error {}

const exclusively = <T>(task: () => Promise<T>) => withLock('keys', task)
const without = (list: string[], pubkey: string) =>
  list.filter(other => other !== pubkey)

const readHex = (pubkey: string) =>
  secretStore.get(secretName(pubkey)).catch(() => null)

/** The pubkey of each secret seen, by digest, because working one out is slow on a phone. */
const owners = new Map<string, string>()

function belongsTo(hex: string, pubkey: string): boolean {
  const digest = digestOf(hex)
  const secret = owners.has(digest) ? undefined : parseSecret(hex).secret
  if (secret) owners.set(digest, getPublicKey(secret))
  secret?.fill(0)
  return owners.get(digest) === pubkey
}

/** Lends a secret to one synchronous operation and wipes the copy afterwards. */
export function lend<T>(hex: string, operation: (secret: Uint8Array) => T): T {
  const secret = hexToBytes(hex)
  try {
    return operation(secret)
  } finally {
    secret.fill(0)
  }
}

export async function withSecret<T>(
  pubkey: string,
  operation: (secret: Uint8Array) => T,
): Promise<T> {
  const hex = await readHex(pubkey)
  if (!hex || !belongsTo(hex, pubkey)) throw new MissingSecretError()
  return lend(hex, operation)
}

export const openKeyStore = (): Promise<void> => exclusively(openIndex)

export async function listAccounts(): Promise<Account[]> {
  const {accounts} = await readIndex()
  return Promise.all(
    accounts.map(async ({fingerprint, ...account}) => {
      const hex = await readHex(account.pubkey)
      const hasSecret = !!hex && digestOf(hex) === fingerprint?.digest
      return {...account, hasSecret}
    }),
  )
}

const newEntry = (pubkey: string, origin: Entry['origin']): Entry => ({
  pubkey,
  label: '',
  createdAt: nowSeconds(),
  origin,
})

/** Stores the secret and reads it back before the account is listed. Returns the pubkey. */
export function storeAccount(
  secret: Uint8Array,
  origin: Account['origin'],
): Promise<string> {
  const pubkey = getPublicKey(secret)
  const hex = bytesToHex(secret)
  return exclusively(async () => {
    await changeIndex(({adding}) => ({adding: unique([...adding, pubkey])}))
    await writeChecked(secretName(pubkey), hex)
    await changeIndex(({accounts, adding, removing}) => {
      const known = accounts.find(entry => entry.pubkey === pubkey)
      const entry = {
        ...(known ?? newEntry(pubkey, origin)),
        // Whoever imports a key has had it outside this app, where it may have gained lists.
        origin,
        fingerprint: fingerprintOf(hex),
        dormant: undefined,
      }
      return {
        accounts: known
          ? accounts.map(other => (other === known ? entry : other))
          : [...accounts, entry],
        adding: without(adding, pubkey),
        removing: without(removing, pubkey),
      }
    })
    return pubkey
  })
}

export const changeAccount = (
  pubkey: string,
  change: Partial<Pick<Entry, 'label' | 'dormant'>>,
): Promise<void> =>
  exclusively(() =>
    changeIndex(({accounts}) => ({
      accounts: accounts.map(entry =>
        entry.pubkey === pubkey ? {...entry, ...change} : entry,
      ),
    })),
  )

/** The one write that removes an account. `finishChanges` erases it, now or at the next start. */
export const unlistAccount = (pubkey: string): Promise<void> =>
  exclusively(() =>
    changeIndex(({accounts, removing}) => ({
      accounts: accounts.filter(entry => entry.pubkey !== pubkey),
      removing: unique([...removing, pubkey]),
    })),
  )

/** Completes removals, and undoes additions that were cut short. Safe to repeat. */
export const finishChanges = (
  eraseData: (pubkey: string) => Promise<void>,
): Promise<void> =>
  exclusively(async () => {
    const {accounts, adding, removing} = await readIndex()
    for (const pubkey of [...adding, ...removing]) {
      if (!accounts.some(entry => entry.pubkey === pubkey))
        await secretStore.remove(secretName(pubkey))
    }
    for (const pubkey of removing) await eraseData(pubkey)
    await changeIndex(() => ({adding: [], removing: []}))
  })

/**
 * Lists those of these accounts that the index lacks: a backup restores their
 * data but not the keychain. A secret that could not be read is tried each time.
 */
export const recoverAccounts = (pubkeys: string[]): Promise<void> =>
  exclusively(async () => {
    const {accounts, removing} = await readIndex()
    const known = [...accounts.map(entry => entry.pubkey), ...removing]
    const found = pubkeys
      .filter(pubkey => !known.includes(pubkey))
      .map(pubkey => newEntry(pubkey, 'imported'))
    const all = [...accounts, ...found]
    for (const entry of all) {
      entry.fingerprint ??= await withSecret(entry.pubkey, secret =>
        fingerprintOf(bytesToHex(secret)),
      ).catch(() => undefined)
    }
    await changeIndex(() => ({accounts: all}))
  })
