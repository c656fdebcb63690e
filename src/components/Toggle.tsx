import Check from 'lucide-react-native/icons/check'
import {type StyleProp, View, type ViewStyle} from 'react-native'

import {radius, space, themed, TOUCH} from '#/theme'

import {Icon} from './Icon'
import {Text} from './Text'
import {Touchable} from './Touchable'

type Props = {
  type: 'checkbox' | 'switch' | 'radio'
  label: string
  /** For screen readers, when the label alone does not say enough. */
  description?: string
  hideLabel?: boolean
  value: boolean
  onChange(value: boolean): unknown
  disabled?: boolean
  style?: StyleProp<ViewStyle>
  testID?: string
}

/** A checkbox or radio before its label, or a switch after it. */
export function Toggle({
  type,
  label,
  description,
  hideLabel,
  value,
  onChange,
  style,
  ...props
}: Props) {
  const styles = useStyles()
  return (
    <Touchable
      {...props}
      role={type}
      aria-checked={value}
      aria-label={description ?? label}
      feedback="fade"
      onPress={() => onChange(!value)}
      style={[
        styles.row,
        type === 'switch' && styles.reversed,
        props.disabled && styles.faded,
        style,
      ]}>
      <View style={[styles.frame, styles[type], value && styles.on]}>
        {type === 'checkbox' && value && (
          <Icon icon={Check} size={18} color="accent" />
        )}
        {(type === 'switch' || (type === 'radio' && value)) && (
          <View
            style={[
              styles.dot,
              value && styles.dotOn,
              type === 'switch' && {marginLeft: value ? 12 : -12},
            ]}
          />
        )}
      </View>
      {!hideLabel && (
        <Text size={16} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  )
}

const useStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH,
    minWidth: TOUCH,
  },
  reversed: {flexDirection: 'row-reverse'},
  faded: {opacity: 0.5},
  label: {flexGrow: 1, flexShrink: 1},
  frame: {
    height: 24,
    borderWidth: 1,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: {width: 24, borderRadius: radius.xs},
  radio: {width: 24, borderRadius: radius.full},
  switch: {width: 36, borderRadius: radius.full},
  on: {borderColor: colors.accent, backgroundColor: colors.accentFill},
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  dotOn: {backgroundColor: colors.accent},
}))
