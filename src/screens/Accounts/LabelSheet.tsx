import {t} from '@lingui/core/macro'
import {useRef} from 'react'

import {Button} from '#/components/Button'
import {Field} from '#/components/Field'
import {useAction} from '#/components/useAction'
import type {Account} from '#/keys/keyStore'
import {UserError} from '#/lib/errors'
import {characterCount} from '#/lib/text'
import {labelAccount} from '#/state/accounts'
import {showSheet} from '#/state/overlays'

const LONGEST_LABEL = 30

function LabelForm({account, onDone}: {account: Account; onDone(): void}) {
  const typed = useRef(account.label)
  const save = useAction(async () => {
    const label = typed.current.trim()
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
        defaultValue={account.label}
        error={save.error}
        onChangeText={text => (typed.current = text)}
      />
      <Button label={t`保存`} busy={save.busy} onPress={save.run} />
    </>
  )
}

export const showLabelSheet = (account: Account): void =>
  showSheet({
    type: 'custom',
    label: t`ラベルを編集`,
    render: close => <LabelForm account={account} onDone={() => close()} />,
  })
