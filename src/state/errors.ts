import {t} from '@lingui/core/macro'

import {MissingSecretError} from '#/keys/keyStore'
import {UserError} from '#/lib/errors'

/** What to tell the user. Other errors' own text is never shown: it may be English, or quote a key. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) return error.message
  if (error instanceof MissingSecretError) {
    return t`この端末で秘密鍵を読み出せません。アカウント画面から秘密鍵をもう一度インポートしてください。`
  }
  return t`処理を完了できませんでした。端末の空き容量を確かめて、もう一度お試しください。`
}
