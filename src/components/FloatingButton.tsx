import {Pressable} from 'react-native'

import {radius, SHADOW, space, themed} from '#/theme'

import {Icon, type LucideIcon} from './Icon'

/** The room that a list leaves at its end, so that the button never covers its last row. */
export const FLOATING_BUTTON_ROOM = 96

type Props = {
  label: string
  icon: LucideIcon
  onPress(): unknown
  testID?: string
}

export function FloatingButton({label, icon, onPress, testID}: Props) {
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      onPress={() => onPress()}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <Icon icon={icon} size={26} color="onAccent" />
    </Pressable>
  )
}

const useStyles = themed(colors => ({
  button: {
    ...SHADOW,
    position: 'absolute',
    right: space.xxl,
    bottom: space.lg,
    width: 60,
    height: 60,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  pressed: {transform: [{scale: 0.9}]},
}))
