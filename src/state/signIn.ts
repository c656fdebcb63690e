import {t} from '@lingui/core/macro'

import {go} from './navigation'
import {ask} from './overlays'
import type {Session} from './session'

export async function promptSignIn(): Promise<void> {
  const choice = await ask({
    title: t`サインインが必要です`,
    body: t`投稿やリアクション、通知には鍵が必要です。読むだけなら、このまま使えます。`,
    actions: [{id: 'KeyImport', label: t`鍵をインポート`, look: 'accent'}],
  })
  if (choice) go(choice)
}

/** True for an account holder. A reader gets the sign-in prompt instead. */
export function requireAccount(session: Session): boolean {
  if (!session.pubkey) void promptSignIn()
  return session.pubkey !== undefined
}
