import {t} from '@lingui/core/macro'

import {MissingSecretError} from '#/keys/keyStore'
import {NewKeyGoneError, NoRandomnessError} from '#/keys/newKey'
import {SecureWriteError} from '#/keys/writeChecked'
import {UserError} from '#/lib/errors'

/** What to tell the user. Other errors' own text is never shown: it may be English, or quote a key. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) return error.message
  if (error instanceof MissingSecretError) {
    return t`この端末で秘密鍵を読み出せません。アカウント画面から秘密鍵をもう一度インポートしてください。`
  }
  if (error instanceof SecureWriteError) {
    return t`鍵の保管場所に書き込めませんでした。端末の空き容量を確かめて、もう一度お試しください。`
  }
  if (error instanceof NoRandomnessError) {
    return t`この端末で安全な乱数を得られないため、鍵を作成できません。アプリを起動し直してからお試しください。`
  }
  if (error instanceof NewKeyGoneError) {
    return t`作成中の鍵は、別の画面で完了または破棄されました。アカウント画面に戻ってください。`
  }
  return t`処理を完了できませんでした。端末の空き容量を確かめて、もう一度お試しください。`
}
