import {t} from '@lingui/core/macro'
import debounce from 'lodash.debounce'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import {useEffect, useEffectEvent, useRef, useState} from 'react'
import type {TextInputInstance} from 'react-native'

import {watchComposition} from '#/platform/composition'

import {IconButton} from './Button'
import {Field, type FieldProps} from './Field'
import {Icon} from './Icon'

const PAUSE_MS = 400

type Props = Pick<
  FieldProps,
  'label' | 'placeholder' | 'autoFocus' | 'defaultValue' | 'error' | 'testID'
> & {
  /** Gets the text after a pause in typing, and at once on submit or clear. */
  onSearch(text: string): void
}

export function SearchField({onSearch, ...props}: Props) {
  const input = useRef<TextInputInstance>(null)
  const [text, setText] = useState(props.defaultValue ?? '')
  const [composing, setComposing] = useState(false)
  const reported = useRef(text)

  function report(value: string) {
    reported.current = value
    onSearch(value)
  }
  const reportChange = useEffectEvent(
    () => text !== reported.current && report(text),
  )
  useEffect(
    () =>
      input.current ? watchComposition(input.current, setComposing) : undefined,
    [],
  )
  useEffect(() => {
    const afterPause = debounce(() => reportChange(), PAUSE_MS)
    if (!composing) afterPause()
    return afterPause.cancel
  }, [text, composing])

  function clear() {
    input.current?.clear()
    setText('')
    report('')
  }
  return (
    <Field
      placeholder={props.label}
      {...props}
      ref={input}
      hideLabel
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="search"
      before={<Icon icon={Search} size={18} color="faint" />}
      after={
        text !== '' && (
          <IconButton
            icon={X}
            size={18}
            label={t`入力を消す`}
            onPress={clear}
          />
        )
      }
      onChangeText={setText}
      onSubmitEditing={() => report(text)}
    />
  )
}
