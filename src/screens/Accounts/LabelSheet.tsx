import {t} from '@lingui/core/macro'

import {Button} from '#/components/Button'
import {Field} from '#/components/Field'
import {useAction} from '#/components/useAction'
import type {Account} from '#/keys/keyStore'
import {UserError} from '#/lib/errors'
import {characterCount} from '#/lib/text'
import {labelAccount} from '#/state/accounts'
import {type SheetField, showFieldSheet} from '#/state/discard'

const LONGEST_LABEL = 30

function LabelForm({
  account,
  field,
  onDone,
}: {
  account: Account
  field: SheetField
  onDone(): void
}) {
  const save = useAction(async () => {
    const label = field.read().trim()
    if (characterCount(label) > LONGEST_LABEL)
      throw new UserError(t`${LONGEST_LABEL}文字以内にしてください`)
    await labelAccount(account.pubkey, label)
    onDone()
  })
  return (
    <>
      <Field
        autoFocus
        label={t`ラベル`}
        placeholder={t`例：仕事用`}
        hint={t`アカウントを見分けるためのメモです。この端末だけに保存されます。`}
        defaultValue={field.read()}
        error={save.error}
        onChangeText={field.write}
      />
      <Button label={t`保存`} busy={save.busy} onPress={save.run} />
    </>
  )
}

export const showLabelSheet = (account: Account): void =>
  showFieldSheet(t`ラベルを編集`, account.label, (field, close) => (
    <LabelForm account={account} field={field} onDone={close} />
  ))
