import type {ReactNode} from 'react'
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'

import {type Colors, radius, space, TOUCH, useColors} from '#/theme'

import {Icon, type LucideIcon} from './Icon'
import {Text} from './Text'
import {Touchable} from './Touchable'

type Palette = Record<'fill' | 'pressed' | 'label', keyof Colors>

const LOOKS = {
  accent: {fill: 'accent', pressed: 'accentPressed', label: 'onAccent'},
  plain: {fill: 'raised', pressed: 'divider', label: 'secondary'},
  ghost: {fill: 'background', pressed: 'pressed', label: 'link'},
  destructive: {
    fill: 'negativeSolid',
    pressed: 'negativeBorder',
    label: 'onAccent',
  },
} satisfies Record<string, Palette>

const DISABLED: Palette = {fill: 'pressed', pressed: 'pressed', label: 'faint'}

type Props = {
  label: string
  onPress(): unknown
  look?: keyof typeof LOOKS
  /** `small` is a pill, for headers and rows. Both are 44 high to a thumb. */
  size?: 'large' | 'small'
  icon?: LucideIcon
  disabled?: boolean
  busy?: boolean
  /** For screen readers, when the label alone does not say enough. */
  description?: string
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function Button({
  label,
  onPress,
  look = 'accent',
  size = 'large',
  icon,
  busy,
  description,
  style,
  ...props
}: Props) {
  const colors = useColors()
  const palette: Palette = props.disabled ? DISABLED : LOOKS[look]
  const small = size === 'small'
  const inactive = props.disabled || busy
  return (
    <Pressable
      role="button"
      aria-label={description ?? label}
      aria-busy={busy}
      testID={props.testID}
      disabled={inactive}
      onPress={() => onPress()}
      style={[styles.target, style]}>
      {({pressed}) => (
        <View
          style={[
            styles.face,
            small ? styles.small : styles.large,
            {
              backgroundColor:
                look === 'ghost' && !pressed
                  ? undefined
                  : colors[pressed ? palette.pressed : palette.fill],
            },
          ]}>
          {busy ? (
            <ActivityIndicator
              aria-hidden
              size={18}
              color={colors[palette.label]}
            />
          ) : (
            icon && (
              <Icon icon={icon} size={small ? 16 : 20} color={palette.label} />
            )
          )}
          <Text
            bold
            center
            size={small ? 14 : 16}
            color={palette.label}
            style={styles.label}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  )
}

type IconButtonProps = Pick<
  Props,
  'label' | 'onPress' | 'disabled' | 'style' | 'testID'
> & {
  icon: LucideIcon
  size?: number
  color?: keyof Colors
  /** Drawn over the icon, such as a count. */
  children?: ReactNode
}

export function IconButton({
  label,
  icon,
  size = 22,
  color = 'secondary',
  onPress,
  style,
  children,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.round, props.disabled && styles.faded, style]}>
      <Icon icon={icon} size={size} color={color} />
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  large: {
    paddingVertical: 13,
    paddingHorizontal: space.xl,
    borderRadius: radius.sm,
  },
  small: {
    paddingVertical: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.full,
  },
  label: {flexShrink: 1},
  round: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: {opacity: 0.4},
})
