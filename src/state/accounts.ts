import {create} from 'zustand'

import {
  type Account,
  changeAccount,
  finishChanges,
  listAccounts,
  openKeyStore,
  recoverAccounts,
  storeAccount,
  unlistAccount,
} from '#/keys/keyStore'
import {discardNewKey, discardNewKeyIfListed} from '#/keys/newKey'
import {createSigner} from '#/keys/signer'
import {unique} from '#/lib/collections'
import {createSerialRunner} from '#/lib/serial'
import {isHex32} from '#/nostr/event'
import {secretStore} from '#/platform/secretStore'

import {isUnsent} from './lists/journal'
import {journalOf, openMuteJournal} from './lists/journalStore'
import {attempt, showSheet, useOverlays} from './overlays'
import {DEFAULT_RELAYS, relayRecord} from './relays'
import {openSession, useSessionStore} from './session'
import {changeSettings, getSettings} from './settings'
import {READER} from './storage/records'
import {allowRowsOf, eraseRowsOf, useRows} from './storage/rows'

export const useAccounts = create<{
  accounts: Account[]
  /** Keys that an earlier installation left in the keychain. */
  dormant: Account[]
  /** Secure storage is locked or broken, so the lists say nothing of what it holds. */
  unreadable: boolean
}>(() => ({accounts: [], dormant: [], unreadable: false}))

/** Keeps a switch from overtaking a removal, or one reading of the list another. */
const inTurn = createSerialRunner()

const listed = (pubkey: string | null | undefined) =>
  useAccounts.getState().accounts.find(account => account.pubkey === pubkey)

async function reload(): Promise<void> {
  const all = await listAccounts()
  for (const {pubkey} of all) allowRowsOf(pubkey)
  useAccounts.setState({
    accounts: all.filter(account => !account.dormant),
    dormant: all.filter(account => account.dormant),
    unreadable: false,
  })
}

async function activate(pubkey: string | undefined): Promise<void> {
  // A retry button or a menu belongs to the account that it was shown for.
  showSheet(undefined)
  useOverlays.setState({toast: undefined})
  await openSession(pubkey)
}

/** The account that was last active, else the first, else none: the reader. */
const preferredPubkey = () =>
  (listed(getSettings().activePubkey) ?? useAccounts.getState().accounts[0])
    ?.pubkey

async function leaveIfUnlisted(): Promise<void> {
  const pubkey = useSessionStore.getState().session?.pubkey
  if (!pubkey || listed(pubkey)) return
  const next = preferredPubkey()
  // Full storage must not keep a removed account open, and the next start chooses the same one anyway.
  await changeSettings({activePubkey: next ?? null}).catch(() => {})
  await activate(next)
}

/** Nothing was stored when the app started. It outlasts a locked keychain, while the reader stores settings. */
let isNewInstallation = false

/** Brings storage to a consistent state, however the last run ended. */
async function openAccounts(): Promise<void> {
  isNewInstallation ||= Object.keys(useRows.getState()).length === 0
  await openKeyStore()
  await finishChanges(eraseRowsOf)
  const owners = Object.keys(useRows.getState()).map(key => key.split('/')[0])
  await recoverAccounts(unique(owners).filter(isHex32))
  // Keys on such an installation are an earlier one's, and perhaps another person's.
  if (isNewInstallation) {
    await discardNewKey()
    for (const {pubkey} of await listAccounts())
      await changeAccount(pubkey, {dormant: true})
    isNewInstallation = false
  }
  await discardNewKeyIfListed()
  await reload()
}

/** Opens the session: the reader's, with nothing changed, if secure storage cannot be opened. */
export const resumeAccount = (): Promise<void> =>
  inTurn(async () => {
    await openAccounts().catch(() =>
      useAccounts.setState({accounts: [], dormant: [], unreadable: true}),
    )
    await openSession(preferredPubkey())
  })

/** Tries secure storage again if it could not be opened, and rejects if it still cannot. */
export const reopenAccounts = (): Promise<void> =>
  inTurn(async () => {
    if (useAccounts.getState().unreadable) await openAccounts()
  })

/** The same, and then returns to the account that was active. False if storage is still shut. */
export const retryAccounts = (): Promise<boolean> =>
  inTurn(async () => {
    if (!useAccounts.getState().unreadable) return true
    await openAccounts().catch(() => {})
    const pubkey = preferredPubkey()
    if (pubkey) await activate(pubkey)
    return !useAccounts.getState().unreadable
  })

/** Whoever signs in while reading keeps the relays they chose. Nothing passes from one account to another. */
async function keepReadersRelays(pubkey: string): Promise<void> {
  const chosen = relayRecord.get(READER)
  if (
    useSessionStore.getState().session?.owner === READER &&
    chosen !== DEFAULT_RELAYS &&
    relayRecord.get(pubkey) === DEFAULT_RELAYS
  )
    await relayRecord.update(pubkey, () => chosen)
}

/** Makes a stored key the active account, also one that has only just been stored or found. */
export const switchAccount = (pubkey: string): Promise<void> =>
  inTurn(async () => {
    await changeAccount(pubkey, {dormant: undefined})
    await reload()
    if (!listed(pubkey)) return
    await keepReadersRelays(pubkey)
    await changeSettings({activePubkey: pubkey})
    await activate(pubkey)
  })

/** Adds the account, or mends it if it is listed already, and selects it. Publishes nothing. */
export async function importAccount(secret: Uint8Array): Promise<void> {
  await reopenAccounts()
  const pubkey = await storeAccount(secret, 'imported')
  await discardNewKeyIfListed()
  await switchAccount(pubkey)
}

export const labelAccount = (pubkey: string, label: string): Promise<void> =>
  inTurn(async () => {
    await changeAccount(pubkey, {label})
    await reload()
  })

/** Erases the key and everything that the account kept on this device. */
export const removeAccount = (pubkey: string): Promise<void> =>
  inTurn(async () => {
    await unlistAccount(pubkey)
    await reload()
    await leaveIfUnlisted()
    await finishChanges(eraseRowsOf)
  })

/** What exists only on this device, and would go with the account. */
export async function countUnsent(
  owner: string,
): Promise<Record<'posts' | 'drafts' | 'lists', number>> {
  await openMuteJournal(createSigner(owner))
  const idsIn = (table: string) => {
    const prefix = `${owner}/${table}/`
    return Object.keys(useRows.getState())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length))
  }
  return {
    posts: idsIn('pending').length + idsIn('unsent').length,
    drafts: idsIn('draft').length,
    lists: idsIn('listEdits').filter(kind =>
      isUnsent(journalOf(owner, Number(kind))),
    ).length,
  }
}

/** Another tab may have removed an account that this one has open, and is still saving for. */
async function followOtherTab(): Promise<void> {
  const before = useAccounts.getState().accounts
  await reload()
  await leaveIfUnlisted()
  const {accounts, dormant} = useAccounts.getState()
  const remaining = [...accounts, ...dormant].map(account => account.pubkey)
  for (const {pubkey} of before)
    if (!remaining.includes(pubkey)) await eraseRowsOf(pubkey)
}

secretStore.onChangeElsewhere(() => void attempt(() => inTurn(followOtherTab)))
