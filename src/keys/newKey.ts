import {bytesToHex, hexToBytes, randomBytes} from '@noble/hashes/utils.js'
import {generateSecretKey} from 'nostr-tools/pure'
import {z} from 'zod'

import {parseJson} from '#/lib/text'
import {secretStore} from '#/platform/secretStore'
import {withLock} from '#/platform/sharedStorage'

import {type Fingerprint, fingerprintOf} from './fingerprint'
import {readIndex} from './keyIndex'
import {lend, storeAccount} from './keyStore'
import {
  compact,
  GROUP_LENGTH,
  groupsOf,
  NSEC_LENGTH,
  writeNsec,
} from './keyText'
import {openSlot, readSlot} from './slot'
import {writeChecked} from './writeChecked'

const progressSchema = z.object({
  step: z.enum(['backup', 'check', 'name']),
  /** The numbers, from 1, of the groups that the check asks for. */
  asked: z.array(z.number()),
  /** Whether its screen was left on purpose, and so should not reopen at the next start. */
  putAside: z.boolean(),
})
const storedSchema = z.object({hex: z.string(), progress: progressSchema})

/** How far the making of a key has come. It holds nothing secret. */
export type NewKey = z.infer<typeof progressSchema>
type Stored = z.infer<typeof storedSchema>

export class NoRandomnessError extends Error {}
/** The waiting key was finished or discarded in another tab. */
export class NewKeyGoneError extends Error {}

const NAME = 'unconfirmed'

const exclusively = <T>(task: () => Promise<T>) => withLock('newKey', task)

const parse = (text: string | null | undefined) =>
  storedSchema.safeParse(parseJson(text ?? '')).data

/** A key that cannot be read is left where it is, and is offered again when it can be. */
const findSlot = () => readSlot(NAME).catch(() => undefined)

const read = async () => parse((await findSlot())?.text)

async function remove(): Promise<void> {
  const slot = await findSlot()
  if (slot) await secretStore.remove(slot.name)
}

async function readExisting(): Promise<Stored> {
  const stored = parse((await readSlot(NAME)).text)
  if (!stored) throw new NewKeyGoneError()
  return stored
}

async function write(stored: Stored): Promise<NewKey> {
  await writeChecked((await readSlot(NAME)).name, JSON.stringify(stored))
  return stored.progress
}

/** Two different groups, never `nsec1` or the short last one. */
function chooseGroups(): number[] {
  const whole = Math.floor(NSEC_LENGTH / GROUP_LENGTH)
  const numbers = Array.from({length: whole - 1}, (_, i) => i + 2)
  return [...randomBytes(2)]
    .flatMap(byte => numbers.splice(byte % numbers.length, 1))
    .sort((a, b) => a - b)
}

function generateHex(): string {
  try {
    // A generator that fills nothing in would give everybody the same key.
    if (new Set(randomBytes(32)).size > 8)
      return bytesToHex(generateSecretKey())
  } catch {}
  throw new NoRandomnessError()
}

export const findNewKey = async (): Promise<NewKey | undefined> =>
  (await read())?.progress

/** Makes a key and keeps it in secure storage, unless one is waiting there already. */
export const beginNewKey = (): Promise<NewKey> =>
  exclusively(
    async () =>
      parse((await openSlot(NAME, '{}')).text)?.progress ??
      write({
        hex: generateHex(),
        progress: {step: 'backup', asked: chooseGroups(), putAside: false},
      }),
  )

const update = (change: Partial<NewKey>) =>
  exclusively(async () => {
    const {hex, progress} = await readExisting()
    return write({hex, progress: {...progress, ...change}})
  })

export const goToBackup = (): Promise<NewKey> => update({step: 'backup'})

/** Asks for other groups each time, so that going back to memorise two does not pass. */
export const goToCheck = (): Promise<NewKey> =>
  update({step: 'check', asked: chooseGroups()})

export const putNewKeyAside = (putAside: boolean): Promise<NewKey> =>
  update({putAside})

export const readNewKey = async (): Promise<string> =>
  lend((await readExisting()).hex, writeNsec)

export async function newKeyFingerprint(): Promise<Fingerprint | undefined> {
  const stored = await read()
  return stored && fingerprintOf(stored.hex)
}

/** Compares what was typed, by group number, with the key. Moves on only if no group is wrong. */
export async function checkBackup(
  typed: Record<number, string>,
): Promise<{wrong: number[]; progress: NewKey}> {
  const {hex, progress} = await readExisting()
  const groups = groupsOf(lend(hex, writeNsec))
  const wrong = progress.asked.filter(
    number => compact(typed[number] ?? '') !== groups[number - 1],
  )
  return {
    wrong,
    progress: wrong.length > 0 ? progress : await update({step: 'name'}),
  }
}

/** Turns the checked key into an account, and returns its pubkey. */
export const finishNewKey = (): Promise<string> =>
  exclusively(async () => {
    const {hex, progress} = await readExisting()
    if (progress.step !== 'name') throw new NewKeyGoneError()
    const pubkey = await storeAccount(hexToBytes(hex), 'created')
    await remove()
    return pubkey
  })

export const discardNewKey = (): Promise<void> => exclusively(remove)

/** Once the key is an account, by import or just before a kill, its waiting copy would outlast a removal. */
export const discardNewKeyIfListed = (): Promise<void> =>
  exclusively(async () => {
    const waiting = await newKeyFingerprint()
    if (!waiting) return
    const {accounts} = await readIndex()
    if (accounts.some(entry => entry.fingerprint?.digest === waiting.digest))
      await remove()
  })
