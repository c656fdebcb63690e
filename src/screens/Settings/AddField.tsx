import {t} from '@lingui/core/macro'
import {useRef, useState} from 'react'
import type {TextInputInstance} from 'react-native'

import {Button} from '#/components/Button'
import {Field, type FieldProps} from '#/components/Field'
import {useAction} from '#/components/useAction'

type Props = FieldProps & {
  /** Throws a `UserError` to refuse the text, which then stays in the field. */
  onAdd(text: string): Promise<unknown>
}

/** A field whose text is added to a list. */
export function AddField({onAdd, onChangeText, ...props}: Props) {
  const input = useRef<TextInputInstance>(null)
  const [text, setText] = useState('')
  const type = (typed: string) => {
    setText(typed)
    onChangeText?.(typed)
  }
  const add = useAction(async () => {
    await onAdd(text)
    input.current?.clear()
    type('')
  })
  return (
    <Field
      {...props}
      ref={input}
      error={add.error}
      enterKeyHint="done"
      onChangeText={typed => {
        type(typed)
        add.clearError()
      }}
      onSubmitEditing={() => add.run()}
      after={
        <Button size="small" look="ghost" label={t`追加`} onPress={add.run} />
      }
    />
  )
}
