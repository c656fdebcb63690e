import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js'
import {getPublicKey} from 'nostr-tools/pure'
import {z} from 'zod'

import {nowSeconds} from '#/lib/time'
import {secretStore} from '#/platform/secretStore'
import {withLock} from '#/platform/sharedStorage'

const accountSchema = z.object({
  pubkey: z.string(),
  label: z.string(),
  createdAt: z.number(),
  /** A key made here is known to have no profile or lists elsewhere. */
  origin: z.enum(['created', 'imported']),
})
const indexSchema = z.object({
  v: z.literal(1),
  accounts: z.array(accountSchema),
})

export type Account = z.infer<typeof accountSchema>

/** The account is listed but its secret cannot be read, as after restoring a backup. */
export class MissingSecretError extends Error {}

const INDEX = 'accounts'
const secretName = (pubkey: string) => `secret.${pubkey}`

export async function listAccounts(): Promise<Account[]> {
  const stored = await secretStore.get(INDEX)
  return stored ? indexSchema.parse(JSON.parse(stored)).accounts : []
}

/** Lends the secret to one operation and wipes the copy afterwards. */
export async function withSecret<T>(
  pubkey: string,
  operation: (secret: Uint8Array) => T,
): Promise<T> {
  const stored = await secretStore.get(secretName(pubkey)).catch(() => null)
  if (!stored) throw new MissingSecretError()
  const secret = hexToBytes(stored)
  try {
    return operation(secret)
  } finally {
    secret.fill(0)
  }
}

/** Stores the secret and reads it back before the account is listed. Returns the pubkey. */
export function storeAccount(
  secret: Uint8Array,
  origin: Account['origin'],
): Promise<string> {
  return withLock('keys', async () => {
    const pubkey = getPublicKey(secret)
    const hex = bytesToHex(secret)
    await secretStore.set(secretName(pubkey), hex)
    if ((await secretStore.get(secretName(pubkey))) !== hex)
      throw new MissingSecretError()
    const accounts = await listAccounts()
    if (!accounts.some(account => account.pubkey === pubkey)) {
      accounts.push({pubkey, label: '', createdAt: nowSeconds(), origin})
      await secretStore.set(INDEX, JSON.stringify({v: 1, accounts}))
    }
    return pubkey
  })
}
