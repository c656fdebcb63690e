import {t} from '@lingui/core/macro'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import {useEffect, useState} from 'react'
import {AppState, Platform} from 'react-native'

import {IconButton} from '#/components/Button'
import {Field, type FieldProps, LITERAL_INPUT} from '#/components/Field'

/** Keeps what is typed out of the keyboard's dictionary and out of autofill. */
export const UNLEARNED_INPUT = {
  ...LITERAL_INPUT,
  autoComplete: 'off',
  importantForAutofill: 'no',
} as const

/** Android's keyboards learn from any visible field but this kind. Neither offers kana. */
export const VISIBLE_KEY_KEYBOARD = Platform.select({
  android: 'visible-password',
  ios: 'ascii-capable',
} as const)

/** Something shown on request, and forgotten when the app is left. */
export function useRevealed<T>() {
  const [value, setValue] = useState<T>()
  useEffect(() => {
    const listener = AppState.addEventListener('change', state => {
      // Not `inactive`, which iOS also reports around its Face ID prompt.
      if (state === 'background') setValue(undefined)
    })
    return () => listener?.remove()
  }, [])
  return [value, setValue] as const
}

/** `keyboardType` applies while the text is revealed. Without one, a password can then be typed in Japanese. */
export function MaskedField({keyboardType, ...props}: FieldProps) {
  const [revealed, setRevealed] = useRevealed<boolean>()
  const {label} = props
  return (
    <Field
      {...UNLEARNED_INPUT}
      {...props}
      secureTextEntry={!revealed}
      keyboardType={revealed ? keyboardType : undefined}
      after={
        <IconButton
          icon={revealed ? EyeOff : Eye}
          size={20}
          label={revealed ? t`${label}を隠す` : t`${label}を表示`}
          onPress={() => setRevealed(!revealed)}
        />
      }
    />
  )
}
