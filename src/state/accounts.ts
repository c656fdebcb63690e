import {create} from 'zustand'

import {type Account, listAccounts, storeAccount} from '#/keys/keyStore'

import {openSession} from './session'
import {changeSettings, getSettings} from './settings'

export const useAccounts = create<{accounts: Account[]}>(() => ({accounts: []}))

async function reloadAccounts(): Promise<Account[]> {
  const accounts = await listAccounts()
  useAccounts.setState({accounts})
  return accounts
}

/** Opens the session of the account that was last active, else the reader's. */
export async function resumeAccount(): Promise<void> {
  const accounts = await reloadAccounts()
  const {activePubkey} = getSettings()
  await openSession(
    accounts.find(account => account.pubkey === activePubkey)?.pubkey,
  )
}

export async function switchAccount(pubkey: string): Promise<void> {
  await changeSettings({activePubkey: pubkey})
  await openSession(pubkey)
}

export async function importAccount(secret: Uint8Array): Promise<void> {
  const pubkey = await storeAccount(secret, 'imported')
  await reloadAccounts()
  await switchAccount(pubkey)
}
