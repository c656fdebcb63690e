import {t} from '@lingui/core/macro'

import {useAccounts} from './accounts'
import {go} from './navigation'
import {ask, type PromptAction} from './overlays'
import type {Session} from './session'

export async function promptSignIn(): Promise<void> {
  const actions: PromptAction<'KeyCreate' | 'KeyImport' | 'Accounts'>[] = [
    {id: 'KeyCreate', label: t`鍵を作成`, look: 'accent'},
    {id: 'KeyImport', label: t`鍵をインポート`},
  ]
  if (useAccounts.getState().dormant.length > 0)
    actions.push({id: 'Accounts', label: t`この端末に残っている鍵を使う`})
  const choice = await ask({
    title: t`サインインが必要です`,
    body: t`投稿やリアクション、通知には鍵が必要です。はじめての方は鍵を作成し、ほかのアプリの鍵をお持ちの方はインポートしてください。`,
    actions,
  })
  if (choice) go(choice)
}

/** True for an account holder. A reader gets the sign-in prompt instead. */
export function requireAccount(session: Session): boolean {
  if (!session.pubkey) void promptSignIn()
  return session.pubkey !== undefined
}
