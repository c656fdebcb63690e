import {Text as NativeText, type TextProps} from 'react-native'

import {FONTS} from '#/platform/fonts'
import {
  type Colors,
  type FontSize,
  LEADING,
  useColors,
  useTextScale,
} from '#/theme'

type Look = {bold?: boolean; color?: keyof Colors}

export type Props = TextProps &
  Look & {size?: FontSize; leading?: keyof typeof LEADING; center?: boolean}

/** The font, size and line height of text, scaled by the text-size setting. */
export function useTextStyle(
  size: FontSize,
  leading: keyof typeof LEADING = 'label',
  bold = false,
) {
  const fontSize = size * useTextScale()
  return {
    ...FONTS[bold ? 'bold' : 'regular'],
    fontSize,
    lineHeight: Math.round(fontSize * LEADING[leading]),
  }
}

/** All text goes through here. */
export function Text({
  size = 14,
  leading,
  bold,
  color = 'text',
  center,
  style,
  ...props
}: Props) {
  const font = useTextStyle(size, leading, bold)
  const colors = useColors()
  return (
    <NativeText
      {...props}
      style={[
        font,
        {color: colors[color], includeFontPadding: false},
        center && {textAlign: 'center'},
        style,
      ]}
    />
  )
}

/** A run inside a `Text`, which inherits whatever it does not set. */
export function Span({bold, color, style, ...props}: TextProps & Look) {
  const colors = useColors()
  return (
    <NativeText
      {...props}
      style={[bold && FONTS.bold, color && {color: colors[color]}, style]}
    />
  )
}

/** A link inside a `Text`. It is underlined, as not everyone can tell it by its colour. */
export function TextLink({
  onPress,
  style,
  ...props
}: Omit<TextProps, 'onPress'> & Look & {onPress(): void}) {
  return (
    <Span
      color="link"
      role="link"
      {...props}
      {...activateByKeyboard(onPress)}
      style={[{textDecorationLine: 'underline'}, style]}
      onPress={event => {
        event.stopPropagation()
        onPress()
      }}
    />
  )
}

/** A browser gives a link without an address no Enter key of its own. */
function activateByKeyboard(onPress: () => void): object {
  return {onKeyDown: ({key}: {key?: string}) => key === 'Enter' && onPress()}
}
