import {zodResolver} from '@hookform/resolvers/zod'
import {t} from '@lingui/core/macro'
import {useState} from 'react'
import {useForm} from 'react-hook-form'
import {z} from 'zod'

import {CodeScreen} from '#/components/CodeScreen'
import {FormField} from '#/components/Field'
import {FormImageField, imageRule} from '#/components/FormImageField'
import {FormScreen} from '#/components/FormScreen'
import {ScrollBody} from '#/components/Screen'
import {useAction} from '#/components/useAction'
import {useLeaveGuard} from '#/components/useLeaveGuard'
import {randomId} from '#/lib/randomId'
import type {ScreenProps} from '#/lib/routes'
import {nowSeconds} from '#/lib/time'
import {type BadgeFields, badgeTemplate, readBadge} from '#/nostr/badge'
import type {NostrEvent} from '#/nostr/event'
import {publishVersion} from '#/state/newest'
import {useSession} from '#/state/session'

const schema = () =>
  z.object({
    name: z
      .string()
      .trim()
      .min(1, t`名前を入力してください。`),
    description: z.string().trim(),
    image: imageRule(),
  })

function BadgeForm({opened}: {opened?: NostrEvent}) {
  const session = useSession()
  const {name = '', description = '', image = ''} = readBadge(opened) ?? {}
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {name, description, image},
    resolver: zodResolver(schema()),
  })
  const [d] = useState(randomId)
  const [uploading, setUploading] = useState(false)
  const leave = useLeaveGuard(formState.isDirty || uploading)
  const save = useAction(async (fields: BadgeFields) => {
    const build = (previous?: NostrEvent) =>
      badgeTemplate(fields, {d, now: nowSeconds(), previous})
    if (await publishVersion(session, opened, build)) leave()
  })
  return (
    <FormScreen
      title={opened ? t`バッジを編集` : t`バッジを作成`}
      action={save}
      disabled={uploading}
      onSubmit={handleSubmit(fields => save.run(fields))}>
      <ScrollBody padded>
        <FormField control={control} name="name" label={t`名前`} />
        <FormField
          control={control}
          name="description"
          label={t`説明`}
          multiline
        />
        <FormImageField
          control={control}
          name="image"
          label={t`画像`}
          onBusyChange={setUploading}
        />
      </ScrollBody>
    </FormScreen>
  )
}

export function BadgeEditorScreen({route}: ScreenProps<'BadgeEditor'>) {
  const code = route.params?.code
  if (!code) return <BadgeForm />
  return (
    <CodeScreen editing title={t`バッジを編集`} code={code} read={readBadge}>
      {(_, event) => <BadgeForm opened={event} />}
    </CodeScreen>
  )
}
