import {t} from '@lingui/core/macro'
import {useNavigation} from '@react-navigation/native'
import KeyRound from 'lucide-react-native/icons/key-round'
import {useState} from 'react'
import {Controller, useForm, useWatch} from 'react-hook-form'

import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {FormField, LITERAL_INPUT} from '#/components/Field'
import {ImageField} from '#/components/media/ImageField'
import {Screen, ScrollBody} from '#/components/Screen'
import {EmptyState, Skeleton} from '#/components/States'
import {useAction} from '#/components/useAction'
import {useLeaveGuard} from '#/components/useLeaveGuard'
import {Kind} from '#/nostr/kinds'
import {profileAddress, profileTexts} from '#/nostr/profile'
import {saveProfile, useOwnList} from '#/state/lists'
import {assertOnline} from '#/state/online'
import {showToast} from '#/state/overlays'
import {useEvent} from '#/state/queries/events'
import {useSession} from '#/state/session'
import {promptSignIn} from '#/state/signIn'
import {space} from '#/theme'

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
    const {sending} = await saveProfile(session, changes)
    setSaved(true)
    const {status} = await sending
    // Declining to start a profile drops the edits, so the form is all that holds them.
    if (status === 'declined') return setSaved(false)
    if (status === 'sent')
      showToast(t`プロフィールを保存しました`)
    if (navigation.isFocused()) leave()
  })

  const image = (name: 'picture' | 'banner', label: string) => (
    <Controller
      control={control}
      name={name}
      render={({field, fieldState}) => (
        <ImageField
          label={label}
          defaultValue={initial[name]}
          error={fieldState.error?.message}
          onChange={field.onChange}
          onBusyChange={busy => setUploading(all => ({...all, [name]: busy}))}
        />
      )}
    />
  )
  const address = {
    control,
    inputMode: 'email',
    placeholder: 'name@example.com',
    ...LITERAL_INPUT,
  } as const

  return (
    <Screen
      title={t`プロフィールを編集`}
      actions={
        <Button
          size="small"
          label={t`保存`}
          busy={save.busy}
          disabled={!touched || uploading.picture || uploading.banner}
          onPress={handleSubmit(() => save.run())}
        />
      }>
      {!!save.error && (
        <Callout tone="error" text={save.error} style={{margin: space.md}} />
      )}
      <ScrollBody padded>
        <FormField
          control={control}
          name="displayName"
          label={t`表示名`}
          readOnly={save.busy}
        />
        <FormField
          control={control}
          name="name"
          label={t`ユーザー名`}
          hint={t`名前の下に@を付けて表示されます。`}
          readOnly={save.busy}
          {...LITERAL_INPUT}
        />
        <FormField
          control={control}
          name="about"
          label={t`自己紹介`}
          multiline
          readOnly={save.busy}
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
          readOnly={save.busy}
          {...LITERAL_INPUT}
        />
        <FormField
          {...address}
          name="nip05"
          label={t`認証ID（NIP-05）`}
          hint={t`ドメイン側に公開鍵が登録されていると、チェックが付きます。`}
          readOnly={save.busy}
        />
        <FormField
          {...address}
          name="lud16"
          label={t`ライトニングアドレス`}
          readOnly={save.busy}
        />
      </ScrollBody>
    </Screen>
  )
}

export function ProfileEditScreen() {
  const {pubkey} = useSession()
  const {status} = useEvent(pubkey && profileAddress(pubkey))
  if (pubkey && status !== 'loading') return <Form />
  return (
    <Screen title={t`プロフィールを編集`}>
      {pubkey ? (
        <Skeleton rows={3} />
      ) : (
        <EmptyState
          icon={KeyRound}
          message={t`サインインが必要です`}
          action={{label: t`サインイン`, onPress: promptSignIn}}
        />
      )}
    </Screen>
  )
}
