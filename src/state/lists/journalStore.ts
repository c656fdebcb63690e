import {z} from 'zod'
import {create} from 'zustand'

import {MissingSecretError} from '#/keys/keyStore'
import {createSigner, type Signer} from '#/keys/signer'
import {createSerialRunner} from '#/lib/serial'
import {Kind} from '#/nostr/kinds'

import {defineTable, READER} from '../storage/records'
import {type Journal, journalSchema} from './journal'

const rowSchema = journalSchema.extend({
  /** An account's mute edits, encrypted to itself. `edits` is then empty. */
  sealed: z.string().optional(),
})
type Row = z.infer<typeof rowSchema>
type Edits = Journal['edits']

/** Rows are keyed by kind. */
const table = defineTable('listEdits', rowSchema)

const EMPTY: Journal = {edits: [], signed: []}

/** A change that leaves no journal as it found it writes no row. */
const unlessEmpty = (journal: Journal) =>
  journal === EMPTY ? undefined : journal

/** Stands for a journal whose edits have yet to be decrypted. */
export const UNOPENED: Journal = {...EMPTY}

/** By owner, the edits behind its latest ciphertexts. Only ever in memory. */
const useOpened = create<Record<string, Record<string, Edits>>>(() => ({}))

export const forgetOpenedJournals = (): void => useOpened.setState({}, true)

const views = new WeakMap<Row, {edits: Edits; journal: Journal}>()

function withOpened({sealed: _, ...row}: Row, edits: Edits): Journal {
  return {...row, edits}
}

/** The same row and edits give the same object, so that it can be a hook's result. */
function viewOf(row: Row = EMPTY, opened: Record<string, Edits> = {}): Journal {
  if (!row.sealed) return row
  const edits = opened[row.sealed]
  if (!edits) return UNOPENED
  const known = views.get(row)
  if (known?.edits === edits) return known.journal
  const journal = withOpened(row, edits)
  views.set(row, {edits, journal})
  return journal
}

export const journalOf = (owner: string, kind: number): Journal =>
  viewOf(table.get(owner, String(kind)), useOpened.getState()[owner])

export function useJournal(owner: string, kind: number): Journal {
  const row = table.useOne(owner, String(kind))
  return useOpened(opened => viewOf(row, opened[owner]))
}

/** What a missing key leaves to show. The ciphertext stays for when the key is back. */
const LOCKED: Edits = []

async function unseal(signer: Signer, sealed: string): Promise<Edits> {
  const known = useOpened.getState()[signer.pubkey]?.[sealed]
  if (known && known !== LOCKED) return known
  try {
    return journalSchema.shape.edits.parse(
      JSON.parse(await signer.decrypt(sealed)),
    )
  } catch (error) {
    // Damaged text must not block every later mute.
    return error instanceof MissingSecretError ? LOCKED : []
  }
}

const MUTES = String(Kind.Mutes)
const inTurn = createSerialRunner()

/** Decrypts the account's mute edits, so that `journalOf` has them. */
export const openMuteJournal = (signer: Signer): Promise<void> =>
  inTurn(async () => {
    const sealed = table.get(signer.pubkey, MUTES)?.sealed
    if (!sealed) return
    const edits = await unseal(signer, sealed)
    useOpened.setState({[signer.pubkey]: {[sealed]: edits}})
  })

/** Encrypting is asynchronous and a row's change is not, so it starts over if another tab wrote meanwhile. */
async function changeSealed(
  owner: string,
  change: (journal: Journal) => Journal,
): Promise<Journal> {
  const signer = createSigner(owner)
  const before = table.get(owner, MUTES)
  const old = before?.sealed ? await unseal(signer, before.sealed) : []
  if (old === LOCKED) throw new MissingSecretError()
  const journal = change(
    before?.sealed ? withOpened(before, old) : (before ?? EMPTY),
  )
  const text = JSON.stringify(journal.edits)
  const sealed =
    text === JSON.stringify(old) ? before?.sealed : await signer.encrypt(text)
  useOpened.setState({
    [owner]: {[before?.sealed ?? '']: old, [sealed ?? '']: journal.edits},
  })
  let overtaken = false
  await table.update(owner, MUTES, row => {
    overtaken = JSON.stringify(row) !== JSON.stringify(before)
    return overtaken
      ? row
      : unlessEmpty(journal) && {...journal, edits: [], sealed}
  })
  return overtaken ? changeSealed(owner, change) : journal
}

/** Resolves with the journal as written. `change` may be called more than once. */
export async function changeJournal(
  owner: string,
  kind: number,
  change: (journal: Journal) => Journal,
): Promise<Journal> {
  if (kind === Kind.Mutes && owner !== READER)
    return inTurn(() => changeSealed(owner, change))
  let journal = EMPTY
  await table.update(owner, String(kind), row =>
    unlessEmpty((journal = change(row ?? EMPTY))),
  )
  return journal
}
