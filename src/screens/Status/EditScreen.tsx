import {zodResolver} from '@hookform/resolvers/zod'
import {t} from '@lingui/core/macro'
import {useState} from 'react'
import {useController, useForm} from 'react-hook-form'
import {View} from 'react-native'

import {Button} from '#/components/Button'
import {FormField, LITERAL_INPUT} from '#/components/Field'
import {FormScreen} from '#/components/FormScreen'
import {Screen, ScrollBody} from '#/components/Screen'
import {Skeleton} from '#/components/States'
import {Text} from '#/components/Text'
import {Toggle} from '#/components/Toggle'
import {useAction} from '#/components/useAction'
import {useLeaveGuard} from '#/components/useLeaveGuard'
import {UserError} from '#/lib/errors'
import {nowSeconds} from '#/lib/time'
import {isCurrent, type NostrEvent} from '#/nostr/event'
import {readStatus, statusAddress} from '#/nostr/status'
import {confirm} from '#/state/overlays'
import {useCustomEmoji} from '#/state/queries/emoji'
import {useEvent} from '#/state/queries/events'
import {useSession} from '#/state/session'
import {clearStatus, setStatus} from '#/state/status'

import {
  expirationOf,
  expiryChoices,
  type StatusForm,
  statusSchema,
} from './statusForm'

function Form({event}: {event: NostrEvent | undefined}) {
  const session = useSession()
  const emoji = useCustomEmoji().flatMap(group => group.emoji)
  const [opened] = useState(() =>
    event && isCurrent(event, nowSeconds()) ? readStatus(event) : undefined,
  )
  const kept = opened?.expiration
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {
      content: opened?.content ?? '',
      link: opened?.link ?? '',
      expiry: kept ? ('kept' as const) : ('never' as const),
    },
    resolver: zodResolver(statusSchema()),
  })
  const {field: expiry} = useController({control, name: 'expiry'})
  const leave = useLeaveGuard(formState.isDirty)

  const save = useAction(async (form: StatusForm) => {
    const now = nowSeconds()
    const expiration = expirationOf(form.expiry, now, kept)
    if (expiration && expiration <= now)
      throw new UserError(t`表示期限が過ぎています。選び直してください。`)
    await setStatus(session, {...form, expiration}, emoji)
    leave()
  })
  const clear = useAction(async () => {
    const title = t`ステータスを消去しますか？`
    if (!(await confirm({title, label: t`消去`, destructive: true}))) return
    await clearStatus(session)
    leave()
  })

  return (
    <FormScreen
      title={t`ステータスを設定`}
      action={{busy: save.busy, error: save.error ?? clear.error}}
      onSubmit={handleSubmit(form => save.run(form))}>
      <ScrollBody padded>
        <FormField
          control={control}
          name="content"
          label={t`いまの様子`}
          placeholder={t`例：散歩中`}
          multiline
        />
        <FormField
          {...LITERAL_INPUT}
          control={control}
          name="link"
          label={t`リンク（任意）`}
          placeholder="https://"
          inputMode="url"
        />
        <View role="radiogroup" aria-label={t`表示期限`}>
          <Text bold color="secondary">{t`表示期限`}</Text>
          {expiryChoices(kept).map(({id, label}) => (
            <Toggle
              key={id}
              type="radio"
              label={label}
              value={expiry.value === id}
              onChange={() => expiry.onChange(id)}
            />
          ))}
        </View>
        {opened && (
          <Button
            look="plain"
            label={t`ステータスを消去`}
            onPress={clear.run}
          />
        )}
      </ScrollBody>
    </FormScreen>
  )
}

export function EditScreen() {
  const {pubkey} = useSession()
  const {event, status} = useEvent(pubkey && statusAddress(pubkey), 'status')
  return status === 'loading' ? (
    <Screen title={t`ステータスを設定`}>
      <Skeleton rows={2} />
    </Screen>
  ) : (
    <Form event={event} />
  )
}
