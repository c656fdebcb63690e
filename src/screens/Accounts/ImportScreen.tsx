import {t} from '@lingui/core/macro'
import {useRef} from 'react'

import {Button} from '#/components/Button'
import {Field, LITERAL_INPUT} from '#/components/Field'
import {Screen, ScrollBody} from '#/components/Screen'
import {useAction} from '#/components/useAction'
import {parseSecret} from '#/keys/parseSecret'
import {UserError} from '#/lib/errors'
import {importAccount} from '#/state/accounts'

export function ImportScreen() {
  const typed = useRef('')
  const submit = useAction(async () => {
    const secret = parseSecret(typed.current)
    if (!secret) throw new UserError(t`鍵の形式が正しくありません`)
    await importAccount(secret)
  })
  return (
    <Screen title={t`鍵をインポート`}>
      <ScrollBody padded>
        <Field
          {...LITERAL_INPUT}
          testID="key-import-input"
          label={t`秘密鍵`}
          secureTextEntry
          error={submit.error}
          onChangeText={text => (typed.current = text)}
        />
        <Button
          testID="key-import-submit"
          label={t`インポート`}
          busy={submit.busy}
          onPress={submit.run}
        />
      </ScrollBody>
    </Screen>
  )
}
