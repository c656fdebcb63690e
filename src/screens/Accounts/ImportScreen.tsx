import {t} from '@lingui/core/macro'
import {getStringAsync} from 'expo-clipboard'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import {getPublicKey} from 'nostr-tools/pure'
import {useRef, useState} from 'react'
import {Keyboard} from 'react-native'

import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {Screen} from '#/components/Screen'
import {useAction} from '#/components/useAction'
import {type LockedKey, unlockKey} from '#/keys/lockedKey'
import {
  checkSecret,
  type KeyProblem,
  type ParsedKey,
  parseSecret,
} from '#/keys/parseSecret'
import {importAccount} from '#/state/accounts'
import {showToast} from '#/state/overlays'

import {hintFor} from './keyProblems'
import {MaskedField, VISIBLE_KEY_KEYBOARD} from './MaskedField'
import {BrowserWarning, Paragraph, PublicKey} from './parts'
import {Protected} from './Protected'
import {SlowWork, useSlowWork} from './SlowWork'

/** What is known of the typed key, with nothing secret in it. */
type Reading = {pubkey?: string; isLocked?: boolean; problem?: KeyProblem}

function ImportForm() {
  const typed = useRef('')
  const password = useRef('')
  const [pasted, setPasted] = useState({times: 0, text: ''})
  const [{pubkey, isLocked, problem}, setReading] = useState<Reading>({})
  const [wrongPassword, setWrongPassword] = useState(false)
  const work = useSlowWork()

  function read(text: string) {
    work.cancel()
    typed.current = text
    const {secret, locked} = parseSecret(text)
    if (!locked) password.current = ''
    setReading({pubkey: secret && getPublicKey(secret), isLocked: !!locked})
    setWrongPassword(false)
    secret?.fill(0)
  }

  async function paste() {
    const text = await getStringAsync().catch(() => '')
    if (!text) {
      return showToast({
        message: t`クリップボードから読み取れませんでした。入力欄に直接貼り付けてください。`,
        tone: 'error',
      })
    }
    setPasted(({times}) => ({times: times + 1, text}))
    read(text)
  }

  async function unlock(locked: LockedKey): Promise<ParsedKey | undefined> {
    Keyboard.dismiss()
    setWrongPassword(false)
    const done = await work.run(how => unlockKey(locked, password.current, how))
    if (done && !done.result) setWrongPassword(true)
    return done?.result && checkSecret(done.result)
  }

  const submit = useAction(async () => {
    const parsed = parseSecret(typed.current)
    const key = parsed.locked ? await unlock(parsed.locked) : parsed
    if (key?.problem) setReading({isLocked, problem: key.problem})
    if (!key?.secret) return
    await importAccount(key.secret).finally(() => key.secret.fill(0))
  })

  return (
    <>
      <Paragraph>{t`ほかのアプリで使っている鍵や、バックアップした鍵でサインインします。鍵はこの端末だけに保存され、どこにも送信されません。`}</Paragraph>
      <MaskedField
        key={pasted.times}
        testID="key-import-input"
        label={t`秘密鍵`}
        placeholder="nsec1…"
        defaultValue={pasted.text}
        keyboardType={VISIBLE_KEY_KEYBOARD}
        error={problem && t`鍵の形式が正しくありません`}
        hint={
          problem
            ? hintFor(problem)
            : t`nsec、64桁の16進数、パスワード付きの ncryptsec が使えます。`
        }
        onChangeText={read}
        onSubmitEditing={() => submit.run()}
      />
      {!pubkey && !isLocked && (
        <Button
          look="plain"
          icon={ClipboardPaste}
          label={t`貼り付け`}
          onPress={paste}
        />
      )}
      {!!pubkey && <PublicKey pubkey={pubkey} />}
      {isLocked && (
        <MaskedField
          testID="key-import-password"
          label={t`パスワード`}
          error={wrongPassword ? t`パスワードが違います` : undefined}
          hint={t`この鍵を書き出したときに決めたパスワードです。`}
          onChangeText={text => (password.current = text)}
          onSubmitEditing={() => submit.run()}
        />
      )}
      {!!submit.error && <Callout tone="error" text={submit.error} />}
      {work.percent === undefined ? (
        <Button
          testID="key-import-submit"
          label={t`インポート`}
          busy={submit.busy}
          onPress={submit.run}
        />
      ) : (
        <SlowWork
          label={t`鍵を開いています`}
          percent={work.percent}
          onCancel={work.cancel}
        />
      )}
      <BrowserWarning />
    </>
  )
}

export function ImportScreen() {
  return (
    <Screen title={t`鍵をインポート`}>
      <Protected>
        <ImportForm />
      </Protected>
    </Screen>
  )
}
