import {zodResolver} from '@hookform/resolvers/zod'
import {t} from '@lingui/core/macro'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import {useState} from 'react'
import {type Control, useFieldArray, useForm} from 'react-hook-form'
import {View} from 'react-native'

import {Button, IconButton} from '#/components/Button'
import {CodeScreen} from '#/components/CodeScreen'
import {FormField, LITERAL_INPUT} from '#/components/Field'
import {FormImageField} from '#/components/FormImageField'
import {FormScreen} from '#/components/FormScreen'
import {ScrollBody} from '#/components/Screen'
import {useAction} from '#/components/useAction'
import {useLeaveGuard} from '#/components/useLeaveGuard'
import {randomId} from '#/lib/randomId'
import type {ScreenProps} from '#/lib/routes'
import {nowSeconds} from '#/lib/time'
import type {CustomEmoji} from '#/nostr/customEmoji'
import {
  type EmojiSetFields,
  emojiSetTemplate,
  readEmojiSet,
} from '#/nostr/emojiSet'
import {type NostrEvent, referenceOf} from '#/nostr/event'
import {setEmojiSetUsed} from '#/state/lists'
import {publishVersion} from '#/state/newest'
import {attempt} from '#/state/overlays'
import {useSession} from '#/state/session'
import {HAIRLINE, radius, space, themed} from '#/theme'

import {setSchema} from './emojiForm'
import {EmojiRow} from './EmojiRow'

const UNUSED: CustomEmoji = {shortcode: '', url: ''}

type PairProps = {
  control: Control<EmojiSetFields>
  index: number
  initial: CustomEmoji
  invalid: boolean
  onRemove?(): void
  onUploading(busy: boolean): void
}

/** An emoji that the set already has is one line until it is edited: a set may hold hundreds. */
function Pair({
  control,
  index,
  initial,
  invalid,
  onRemove,
  onUploading,
}: PairProps) {
  const styles = useStyles()
  const [open, setOpen] = useState(!initial.shortcode)
  if (invalid && !open) setOpen(true)
  const number = index + 1
  const remove = onRemove && (
    <IconButton
      icon={X}
      size={20}
      label={t`${number}個目の絵文字を削除`}
      onPress={onRemove}
    />
  )
  if (!open) {
    return (
      <EmojiRow emoji={initial}>
        <IconButton
          icon={Pencil}
          size={20}
          label={t`${number}個目の絵文字を編集`}
          onPress={() => setOpen(true)}
        />
        {remove}
      </EmojiRow>
    )
  }
  return (
    <View testID="emoji-pair" style={styles.pair}>
      <FormField
        {...LITERAL_INPUT}
        control={control}
        name={`emoji.${index}.shortcode`}
        label={t`ショートコード`}
        placeholder="neko"
        after={remove}
      />
      <FormImageField
        control={control}
        name={`emoji.${index}.url`}
        label={t`画像`}
        onBusyChange={onUploading}
      />
    </View>
  )
}

function SetForm({opened}: {opened?: NostrEvent}) {
  const session = useSession()
  const {name = '', emoji = [UNUSED]} = readEmojiSet(opened) ?? {}
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {name, emoji},
    resolver: zodResolver(setSchema()),
  })
  const {fields, append, remove} = useFieldArray({control, name: 'emoji'})
  const [d] = useState(randomId)
  const [uploads, setUploads] = useState(0)
  const leave = useLeaveGuard(formState.isDirty || uploads > 0)
  const save = useAction(async (set: EmojiSetFields) => {
    const event = await publishVersion(session, opened, previous =>
      emojiSetTemplate(set, {d, now: nowSeconds(), previous}),
    )
    if (!event) return
    leave()
    if (!opened)
      await attempt(() => setEmojiSetUsed(session, referenceOf(event), true))
  })
  return (
    <FormScreen
      title={opened ? t`セットを編集` : t`セットを作成`}
      action={save}
      disabled={uploads > 0}
      onSubmit={handleSubmit(set => save.run(set))}>
      <ScrollBody padded>
        <FormField control={control} name="name" label={t`セットの名前`} />
        <View>
          {fields.map((field, index) => (
            <Pair
              key={field.id}
              control={control}
              index={index}
              initial={field}
              invalid={!!formState.errors.emoji?.[index]}
              onRemove={fields.length > 1 ? () => remove(index) : undefined}
              onUploading={busy => setUploads(count => count + (busy ? 1 : -1))}
            />
          ))}
        </View>
        <Button
          look="plain"
          icon={Plus}
          label={t`絵文字を追加`}
          onPress={() => append(UNUSED)}
        />
      </ScrollBody>
    </FormScreen>
  )
}

export function SetEditorScreen({route}: ScreenProps<'EmojiSetEditor'>) {
  const code = route.params?.code
  if (!code) return <SetForm />
  return (
    <CodeScreen editing title={t`セットを編集`} code={code} read={readEmojiSet}>
      {(_, event) => <SetForm opened={event} />}
    </CodeScreen>
  )
}

const useStyles = themed(colors => ({
  pair: {
    gap: space.md,
    marginVertical: space.xs,
    padding: space.md,
    borderWidth: HAIRLINE,
    borderRadius: radius.md,
    borderColor: colors.divider,
  },
}))
