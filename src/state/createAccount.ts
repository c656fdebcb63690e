import {t} from '@lingui/core/macro'

import {finishNewKey} from '#/keys/newKey'
import {UserError} from '#/lib/errors'
import {characterCount} from '#/lib/text'

import {switchAccount} from './accounts'
import {saveProfile} from './lists'
import {attempt, showToast} from './overlays'
import {assertNoSecret} from './secretGuard'
import {useSessionStore} from './session'

const LONGEST_NAME = 50

/** Turns the key whose backup was checked into the active account. Offline, the name is sent later. */
export async function createAccount(displayName: string): Promise<void> {
  await assertNoSecret(displayName)
  if (characterCount(displayName) > LONGEST_NAME)
    throw new UserError(t`表示名は${LONGEST_NAME}文字以内にしてください。`)
  const pubkey = await finishNewKey()
  await switchAccount(pubkey)
  showToast(t`アカウントを作成しました`)
  const {session} = useSessionStore.getState()
  // The form has gone with the old session, so a failure is shown as a toast.
  if (displayName && session?.pubkey === pubkey)
    await attempt(() => saveProfile(session, {displayName}))
}
