import {z} from 'zod'

import {unique} from '#/lib/collections'
import {parseJson} from '#/lib/text'
import {secretStore} from '#/platform/secretStore'

import {fingerprintSchema} from './fingerprint'
import {openSlot, readSlot, type Slot} from './slot'
import {writeChecked} from './writeChecked'

const entrySchema = z.object({
  pubkey: z.string(),
  label: z.string(),
  createdAt: z.number(),
  /** A key made here is known to have no profile or lists elsewhere. */
  origin: z.enum(['created', 'imported']),
  /** Absent when the secret never reached this device. */
  fingerprint: fingerprintSchema.optional(),
  /** Left in the keychain by an earlier installation, and not yet taken back. */
  dormant: z.boolean().optional(),
})

/** The keychain cannot be listed, so every secret in it is named here before it is written and until it is gone. */
const indexSchema = z.object({
  v: z.literal(1),
  accounts: z.array(entrySchema),
  adding: z.array(z.string()).default([]),
  removing: z.array(z.string()).default([]),
})

export type Entry = z.infer<typeof entrySchema>
export type KeyIndex = z.infer<typeof indexSchema>
type Change = (index: KeyIndex) => Partial<KeyIndex>

const NAME = 'accounts'
export const secretName = (pubkey: string): string => `secret.${pubkey}`
const EMPTY: KeyIndex = {v: 1, accounts: [], adding: [], removing: []}

const parse = (stored: string | null) =>
  indexSchema.safeParse(parseJson(stored ?? '')).data

export const readIndex = async (): Promise<KeyIndex> =>
  parse((await readSlot(NAME)).text) ?? EMPTY

/** One write; text that is no index is first set aside. */
async function rewrite(
  {name, text: stored}: Slot,
  change: Change,
): Promise<void> {
  const index = parse(stored) ?? EMPTY
  const text = JSON.stringify({...index, ...change(index)})
  if (text === JSON.stringify(index)) return
  if (stored && index === EMPTY)
    await writeChecked(`${NAME}.unreadable`, stored)
  await writeChecked(name, text)
}

/** The caller holds the `keys` lock. */
export const changeIndex = async (change: Change): Promise<void> =>
  rewrite(await readSlot(NAME), change)

/** What the spare says is newer, except for what it could not know: labels and dates. */
function merge(
  first: KeyIndex,
  spare: KeyIndex,
  removed: string[],
): Partial<KeyIndex> {
  const entries = new Map(first.accounts.map(entry => [entry.pubkey, entry]))
  for (const pubkey of [...removed, ...spare.removing]) {
    if (!spare.accounts.some(entry => entry.pubkey === pubkey))
      entries.delete(pubkey)
  }
  for (const entry of spare.accounts) {
    const old = entries.get(entry.pubkey) ?? entry
    entries.set(entry.pubkey, {
      ...entry,
      label: entry.label || old.label,
      createdAt: old.createdAt,
    })
  }
  return {
    accounts: [...entries.values()],
    adding: unique([...first.adding, ...spare.adding]),
    removing: unique([...first.removing, ...spare.removing]).filter(
      pubkey => !entries.has(pubkey),
    ),
  }
}

/**
 * Goes on in a spare while the index cannot be read, and joins the two once it
 * can. Rejects if storage is locked or broken. The caller holds the `keys` lock.
 */
export async function openIndex(): Promise<void> {
  const slot = await openSlot(NAME, JSON.stringify(EMPTY))
  if (slot.name === NAME) return
  const text = await secretStore.get(NAME).catch(() => undefined)
  if (text === undefined) return
  const spare = parse(slot.text) ?? EMPTY
  // An account removed meanwhile has left no trace but the absence of its secret.
  const removed: string[] = []
  for (const {pubkey} of parse(text)?.accounts ?? []) {
    const hex = await secretStore.get(secretName(pubkey)).catch(() => '')
    if (hex === null) removed.push(pubkey)
  }
  await rewrite({name: NAME, text}, first => merge(first, spare, removed))
  await secretStore.remove(slot.name)
}
