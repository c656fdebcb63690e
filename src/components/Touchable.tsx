import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

import {useColors} from '#/theme'

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>
  /** How it shows a press: a tinted background, or fading. */
  feedback?: 'fill' | 'fade'
}

/** Anything that can be tapped. It is a button unless given another role. */
export function Touchable({style, feedback = 'fill', ...props}: Props) {
  const colors = useColors()
  const whilePressed =
    feedback === 'fill' ? {backgroundColor: colors.pressed} : {opacity: 0.6}
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [style, pressed && whilePressed]}
    />
  )
}

/** A tappable area that holds controls of its own. Screen readers reach those, so one must lead where this does. */
export function TouchableArea({style, ...props}: Omit<Props, 'feedback'>) {
  const colors = useColors()
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      {...props}
      style={({pressed}) => [
        style,
        pressed && {backgroundColor: colors.raised},
      ]}
    />
  )
}
