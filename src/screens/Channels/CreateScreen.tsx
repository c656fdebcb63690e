import {zodResolver} from '@hookform/resolvers/zod'
import {t} from '@lingui/core/macro'
import {useState} from 'react'
import {useForm} from 'react-hook-form'
import {z} from 'zod'

import {FormField} from '#/components/Field'
import {FormImageField, imageRule} from '#/components/FormImageField'
import {FormScreen} from '#/components/FormScreen'
import {ScrollBody} from '#/components/Screen'
import {Text} from '#/components/Text'
import {useAction} from '#/components/useAction'
import {useLeaveGuard} from '#/components/useLeaveGuard'
import {characterCount} from '#/lib/text'
import {
  type ChannelDetails,
  MAX_CHANNEL_ABOUT,
  MAX_CHANNEL_NAME,
} from '#/nostr/channel'
import {createChannel} from '#/state/channels'
import {showToast} from '#/state/overlays'
import {useSession} from '#/state/session'

const upTo = (most: number) =>
  z
    .string()
    .trim()
    .refine(text => characterCount(text) <= most, t`${most}文字までです。`)

const channelSchema = () =>
  z.object({
    name: upTo(MAX_CHANNEL_NAME).min(1, t`チャンネル名を入力してください。`),
    about: upTo(MAX_CHANNEL_ABOUT),
    picture: imageRule(),
  })

export function CreateScreen() {
  const session = useSession()
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {name: '', about: '', picture: ''},
    resolver: zodResolver(channelSchema()),
  })
  const [uploading, setUploading] = useState(false)
  const leave = useLeaveGuard(formState.isDirty || uploading)
  const create = useAction(async (details: ChannelDetails) => {
    const {delivered} = await createChannel(session, details)
    // Staying would invite a second channel; one that fails is kept, with a retry.
    leave()
    if (await delivered) showToast(t`チャンネルを作成しました`)
  })
  return (
    <FormScreen
      title={t`チャンネルを作成`}
      label={t`作成`}
      action={create}
      disabled={uploading}
      onSubmit={handleSubmit(details => create.run(details))}>
      <ScrollBody padded>
        <FormField control={control} name="name" label={t`チャンネル名`} />
        <FormField control={control} name="about" label={t`説明`} multiline />
        <FormImageField
          control={control}
          name="picture"
          label={t`アイコン`}
          onBusyChange={setUploading}
        />
        <Text color="secondary" leading="post">
          {t`チャンネルは公開され、だれでも読み書きできます。`}
        </Text>
      </ScrollBody>
    </FormScreen>
  )
}
