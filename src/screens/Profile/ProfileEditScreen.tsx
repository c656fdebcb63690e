import {t} from '@lingui/core/macro'
import {useNavigation} from '@react-navigation/native'
import {useState} from 'react'
import {useForm, useWatch} from 'react-hook-form'
import {Keyboard} from 'react-native'

import {FormField, LITERAL_INPUT} from '#/components/Field'
import {FormImageField} from '#/components/FormImageField'
import {FormScreen} from '#/components/FormScreen'
import {Screen, ScrollBody} from '#/components/Screen'
import {SignInState, Skeleton} from '#/components/States'
import {useAction} from '#/components/useAction'
import {useLeaveGuard} from '#/components/useLeaveGuard'
import {Kind} from '#/nostr/kinds'
import {profileAddress, profileTexts} from '#/nostr/profile'
import {saveProfile, useOwnList} from '#/state/lists'
import {assertOnline} from '#/state/online'
import {showToast} from '#/state/overlays'
import {useEvent} from '#/state/queries/events'
import {useSession} from '#/state/session'

import {type ProfileValues, readChanges} from './profileForm'

function Form() {
  const session = useSession()
  const [initial] = useState(profileTexts(useOwnList(Kind.Profile)))
  const [uploading, setUploading] = useState({picture: false, banner: false})
  const {control, handleSubmit} = useForm<ProfileValues>({
    defaultValues: initial,
    resolver(values) {
      const {errors} = readChanges(values, initial)
      if (errors.length === 0) return {values, errors: {}}
      const entries = errors.map(([field, message]) => [
        field,
        {type: 'format', message},
      ])
      return {values: {}, errors: Object.fromEntries(entries)}
    },
  })
  const {changes, touched} = readChanges(useWatch({control}), initial)
  const [saved, setSaved] = useState(false)
  const leave = useLeaveGuard(touched && !saved)
  const navigation = useNavigation()

  const save = useAction(async () => {
    assertOnline()
    Keyboard.dismiss()
    const {sending} = await saveProfile(session, changes)
    setSaved(true)
    const {status} = await sending
    // Declining to start a profile drops the edits, so the form is all that holds them.
    if (status === 'declined') return setSaved(false)
    if (status === 'sent') showToast(t`プロフィールを保存しました`)
    if (navigation.isFocused()) leave()
  })

  const image = (name: 'picture' | 'banner', label: string) => (
    <FormImageField
      control={control}
      name={name}
      label={label}
      onBusyChange={busy => setUploading(all => ({...all, [name]: busy}))}
    />
  )
  const address = {
    control,
    inputMode: 'email',
    placeholder: 'name@example.com',
    ...LITERAL_INPUT,
  } as const

  return (
    <FormScreen
      title={t`プロフィール編集`}
      action={save}
      disabled={!touched || uploading.picture || uploading.banner}
      onSubmit={handleSubmit(() => save.run())}>
      <ScrollBody padded style={save.busy && {pointerEvents: 'none'}}>
        <FormField control={control} name="displayName" label={t`表示名`} />
        <FormField
          control={control}
          name="name"
          label={t`ユーザー名`}
          hint={t`名前の下に@を付けて表示されます。空欄なら表示名を使います。`}
          {...LITERAL_INPUT}
        />
        <FormField
          control={control}
          name="about"
          label={t`自己紹介`}
          multiline
          style={{minHeight: 120}}
        />
        {image('picture', t`アイコン画像`)}
        {image('banner', t`バナー画像`)}
        <FormField
          control={control}
          name="website"
          label={t`ウェブサイト`}
          inputMode="url"
          placeholder="https://"
          {...LITERAL_INPUT}
        />
        <FormField
          {...address}
          name="nip05"
          label={t`認証ID（NIP-05）`}
          hint={t`ドメイン側に公開鍵が登録されていると、チェックが付きます。`}
        />
        <FormField {...address} name="lud16" label={t`ライトニングアドレス`} />
      </ScrollBody>
    </FormScreen>
  )
}

export function ProfileEditScreen() {
  const {pubkey} = useSession()
  const {status} = useEvent(pubkey && profileAddress(pubkey))
  if (pubkey && status !== 'loading') return <Form />
  return (
    <Screen title={t`プロフィール編集`}>
      {pubkey ? <Skeleton rows={3} /> : <SignInState />}
    </Screen>
  )
}
