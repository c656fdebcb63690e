import {t} from '@lingui/core/macro'

import {withSecret} from '#/keys/keyStore'
import {writeNsec} from '#/keys/keyText'
import {UserError} from '#/lib/errors'
import {passDeviceLock} from '#/platform/deviceLock'
import {CAN_HIDE_COPY, copySecret} from '#/platform/secretClipboard'
import {confirm, showToast} from '#/state/overlays'

/** False when the user backs out of the device's prompt. */
export async function confirmOwner(
  promptMessage = t`秘密鍵を取り出すため、本人であることを確認します`,
): Promise<boolean> {
  const result = await passDeviceLock({
    promptMessage,
    cancelLabel: t`キャンセル`,
  })
  if (result === 'failed') {
    throw new UserError(
      t`本人確認ができませんでした。端末のパスコードでもう一度お試しください。`,
    )
  }
  return result === 'passed'
}

export async function copyPrivately(text: string): Promise<void> {
  if (!(await copySecret(text)))
    throw new UserError(t`コピーできませんでした。もう一度お試しください。`)
  showToast({
    message: t`コピーしました`,
    detail: CAN_HIDE_COPY ? t`1分以内に貼り付けてください。` : undefined,
  })
}

/** Copies a key that its owner may see. A browser cannot hide the copy, so there it asks first. */
export async function copyNsec(nsec: string): Promise<void> {
  const agreed =
    CAN_HIDE_COPY ||
    (await confirm({
      title: t`秘密鍵をコピーしますか？`,
      body: t`ブラウザでは、クリップボードの履歴やプレビューから秘密鍵を隠せません。貼り付けたあとは、履歴から消してください。`,
      label: t`コピー`,
    }))
  if (agreed) await copyPrivately(nsec)
}

export const readNsec = (pubkey: string): Promise<string> =>
  withSecret(pubkey, writeNsec)

export async function copyAccountSecret(pubkey: string): Promise<void> {
  if (await confirmOwner()) await copyNsec(await readNsec(pubkey))
}
