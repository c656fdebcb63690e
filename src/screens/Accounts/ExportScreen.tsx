import {zodResolver} from '@hookform/resolvers/zod'
import {t} from '@lingui/core/macro'
import Copy from 'lucide-react-native/icons/copy'
import {useState} from 'react'
import {type Control, useController, useForm} from 'react-hook-form'
import {Keyboard} from 'react-native'
import {z} from 'zod'

import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {useAction} from '#/components/useAction'
import {withSecret} from '#/keys/keyStore'
import {prepareLock} from '#/keys/lockedKey'
import type {ScreenProps} from '#/lib/routes'
import {characterCount} from '#/lib/text'
import {attempt} from '#/state/overlays'

import {MaskedField} from './MaskedField'
import {CodeBox, Paragraph} from './parts'
import {confirmOwner, copyPrivately} from './secretAccess'
import {SecretScreen} from './SecretScreen'
import {SlowWork, useSlowWork} from './SlowWork'

const SHORTEST_PASSWORD = 8

function passwordSchema() {
  const normalised = z.string().normalize('NFKC')
  return z
    .object({
      password: normalised.refine(
        text => characterCount(text) >= SHORTEST_PASSWORD,
        t`${SHORTEST_PASSWORD}文字以上にしてください`,
      ),
      again: normalised,
    })
    .refine(({password, again}) => password === again, {
      path: ['again'],
      error: t`パスワードが一致しません`,
    })
}

type Values = z.infer<ReturnType<typeof passwordSchema>>

function PasswordField({
  control,
  name,
  label,
}: {
  control: Control<Values>
  name: keyof Values
  label: string
}) {
  const {field, fieldState} = useController({control, name})
  return (
    <MaskedField
      testID={`key-export-${name}`}
      label={label}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  )
}

function ExportForm({
  pubkey,
  onDone,
}: {
  pubkey: string
  onDone(ncryptsec: string): void
}) {
  const work = useSlowWork()
  const {control, handleSubmit} = useForm<Values>({
    defaultValues: {password: '', again: ''},
    resolver: zodResolver(passwordSchema()),
  })
  const submit = useAction(async ({password}: Values) => {
    Keyboard.dismiss()
    if (!(await confirmOwner())) return
    const done = await work.run(how => prepareLock(password, how))
    if (done) onDone(await withSecret(pubkey, done.result))
  })
  return (
    <>
      <Paragraph>{t`秘密鍵をパスワードで暗号化します。ことづてのほか、ncryptsec に対応したアプリで開けます。パスワードは長いほど安全で、忘れると誰にも開けません。`}</Paragraph>
      <PasswordField control={control} name="password" label={t`パスワード`} />
      <PasswordField
        control={control}
        name="again"
        label={t`パスワード（確認）`}
      />
      {!!submit.error && <Callout tone="error" text={submit.error} />}
      {work.percent === undefined ? (
        <Button
          label={t`書き出す`}
          busy={submit.busy}
          onPress={handleSubmit(values => submit.run(values))}
        />
      ) : (
        <SlowWork
          label={t`暗号化しています`}
          percent={work.percent}
          onCancel={work.cancel}
        />
      )}
    </>
  )
}

function Export({pubkey}: {pubkey: string}) {
  const [ncryptsec, setNcryptsec] = useState<string>()
  if (!ncryptsec) return <ExportForm pubkey={pubkey} onDone={setNcryptsec} />
  return (
    <>
      <CodeBox
        testID="key-ncryptsec"
        label={t`パスワード付きの秘密鍵`}
        code={ncryptsec}
      />
      <Paragraph>{t`この画面を離れる前にコピーして、パスワードとは別の場所に保管してください。公開はしないでください。`}</Paragraph>
      <Button
        icon={Copy}
        label={t`コピー`}
        onPress={() => attempt(() => copyPrivately(ncryptsec))}
      />
    </>
  )
}

export function ExportScreen({route}: ScreenProps<'KeyExport'>) {
  return (
    <SecretScreen
      title={t`鍵を書き出す`}
      code={route.params.code}
      body={Export}
    />
  )
}
