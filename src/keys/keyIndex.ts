import {z} from 'zod'

import {parseJson} from '#/lib/text'
import {secretStore} from '#/platform/secretStore'

import {fingerprintSchema} from './fingerprint'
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

const NAME = 'accounts'
const EMPTY: KeyIndex = {v: 1, accounts: [], adding: [], removing: []}

const parse = (stored: string | null) =>
  indexSchema.safeParse(parseJson(stored ?? '')).data

export const readIndex = async (): Promise<KeyIndex> =>
  parse(await secretStore.get(NAME)) ?? EMPTY

/** Changes the index in one write; one that cannot be read is first set aside. The caller holds the `keys` lock. */
export async function changeIndex(
  change: (index: KeyIndex) => Partial<KeyIndex>,
): Promise<void> {
  const stored = await secretStore.get(NAME)
  const index = parse(stored) ?? EMPTY
  const text = JSON.stringify({...index, ...change(index)})
  if (text === JSON.stringify(index)) return
  if (stored && index === EMPTY)
    await writeChecked(`${NAME}.unreadable`, stored)
  await writeChecked(NAME, text)
}
