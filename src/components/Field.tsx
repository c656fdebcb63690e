import {type ReactNode, type Ref, useState} from 'react'
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form'
import {
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
} from 'react-native'

import {
  type FontSize,
  radius,
  space,
  themed,
  TOUCH,
  useColors,
  useScheme,
} from '#/theme'

import {Text, useTextStyle} from './Text'

/**
 * There is no `value` and no `maxLength`: either can rewrite text that an IME
 * is still composing. To replace the text, change `defaultValue` and `key`.
 */
export type InputProps = Omit<TextInputProps, 'value' | 'maxLength'> & {
  label: string
  size?: FontSize
  ref?: Ref<TextInputInstance>
}

/** A bare text input in the app's font. */
export function Input({
  label,
  size = 16,
  style,
  defaultValue,
  ...props
}: InputProps) {
  const colors = useColors()
  const {lineHeight, ...font} = useTextStyle(size, 'post')
  // A phone treats a changed `defaultValue` as new text, so only the first one is passed on.
  const [initial] = useState(defaultValue)
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.faint}
      cursorColor={colors.accent}
      keyboardAppearance={useScheme()}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      defaultValue={initial}
      {...props}
      style={[
        font,
        props.multiline && {lineHeight},
        {
          color: colors.text,
          includeFontPadding: false,
          outlineWidth: 0,
          outlineStyle: 'solid',
        },
        style,
      ]}
    />
  )
}

export type FieldProps = InputProps & {
  error?: string
  hint?: string
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean
  before?: ReactNode
  after?: ReactNode
}

/** A labelled input with its error beside it. */
export function Field({
  error,
  hint,
  hideLabel,
  before,
  after,
  style,
  ...props
}: FieldProps) {
  const styles = useStyles()
  const [focused, setFocused] = useState(false)
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text bold color="secondary">
          {props.label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}>
        {!!before && <View style={styles.before}>{before}</View>}
        <Input
          {...props}
          style={[styles.input, props.multiline && styles.multiline, style]}
          onFocus={event => {
            setFocused(true)
            props.onFocus?.(event)
          }}
          onBlur={event => {
            setFocused(false)
            props.onBlur?.(event)
          }}
        />
        {after}
      </View>
      {!!error && (
        <Text role="alert" color="negative" leading="post">
          {error}
        </Text>
      )}
      {!!hint && (
        <Text color="secondary" leading="post">
          {hint}
        </Text>
      )}
    </View>
  )
}

/** Keyboard settings for URLs, identifiers and codes. */
export const LITERAL_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const

/** A `Field` bound to a text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Result>({
  control,
  name,
  ...props
}: FieldProps & {
  control: Control<Values, unknown, Result>
  name: FieldPath<Values>
}) {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name})
  return (
    <Field
      {...props}
      ref={ref}
      defaultValue={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  )
}

const useStyles = themed(colors => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: radius.sm,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  focused: {borderColor: colors.accent},
  invalid: {
    borderColor: colors.negativeBorder,
    backgroundColor: colors.negativeFill,
  },
  before: {paddingLeft: space.md},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  multiline: {minHeight: 80},
}))
