import {t} from '@lingui/core/macro'
import {AppState} from 'react-native'

import {findNewKey} from '#/keys/newKey'
import {expireCopiedSecret} from '#/platform/secretClipboard'

import {resumeAccount, retryAccounts, useAccounts} from './accounts'
import {syncListsOfEverySession} from './lists/sync'
import {go, rootNavigation} from './navigation'
import {attempt, confirm} from './overlays'
import {useSessionStore} from './session'
import {getSettings} from './settings'
import {loadRows} from './storage/rows'

const offerDormantKeys = async () =>
  (await confirm({
    title: t`以前の鍵が残っています`,
    body: t`この端末で以前使っていた鍵が見つかりました。もう一度使うことも、削除することもできます。`,
    label: t`鍵を確認`,
  })) && go('Accounts')

const offerReimport = async () =>
  (await confirm({
    title: t`秘密鍵を読み出せません`,
    body: t`機種変更やバックアップからの復元では、秘密鍵は引き継がれません。投稿するには、保管してある秘密鍵をもう一度インポートしてください。`,
    label: t`鍵をインポート`,
  })) && go('KeyImport')

const offerRetry = async () =>
  useAccounts.getState().unreadable &&
  (await confirm({
    title: t`鍵を開けません`,
    body: t`端末の鍵の保管場所を読み出せません。鍵やデータは消していません。開けるようになるまでは、読むだけのモードで使えます。`,
    label: t`対処方法を見る`,
  })) &&
  go('Accounts')

/** What the last run left for the user to finish, if anything. */
async function findUnfinished(): Promise<(() => unknown) | undefined> {
  const {accounts, dormant, unreadable} = useAccounts.getState()
  if (unreadable) return getSettings().activePubkey ? offerRetry : undefined
  const pubkey = useSessionStore.getState().session?.pubkey
  if (!getSettings().consentAccepted)
    return dormant.length > 0 ? offerDormantKeys : undefined
  const newKey = await findNewKey()
  if (newKey && !newKey.putAside) return () => go('KeyCreate')
  const active = accounts.find(account => account.pubkey === pubkey)
  return active && !active.hasSecret ? offerReimport : undefined
}

let unfinished: (() => unknown) | undefined

rootNavigation.addListener('ready', () => {
  unfinished?.()
  unfinished = undefined
})

// iOS can start the app behind the lock screen, where the keychain is shut.
AppState.addEventListener('change', state => {
  if (state === 'active') void attempt(retryAccounts)
})

/** Reads what is stored and opens the session. No relay is contacted for a reader until a screen asks. */
export async function startApp(): Promise<void> {
  expireCopiedSecret()
  await loadRows()
  syncListsOfEverySession()
  await resumeAccount()
  unfinished = await findUnfinished()
}
