import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type {ReactNode} from 'react'
import {View} from 'react-native'

import {HAIRLINE, space, themed} from '#/theme'

import {Icon, type LucideIcon} from './Icon'
import {Text} from './Text'
import {Touchable} from './Touchable'

type Props = {
  label: string
  icon: LucideIcon
  onPress(): unknown
  destructive?: boolean
  /** False for a row that acts instead of leading somewhere. */
  chevron?: boolean
  testID?: string
}

/** A row of a settings list or a menu. */
export function Row({
  label,
  icon,
  onPress,
  destructive,
  chevron = true,
  testID,
}: Props) {
  const styles = useStyles()
  return (
    <Touchable testID={testID} onPress={() => onPress()} style={styles.row}>
      <Icon icon={icon} color={destructive ? 'negative' : 'secondary'} />
      <Text
        size={16}
        color={destructive ? 'negative' : 'text'}
        style={styles.label}>
        {label}
      </Text>
      {chevron && <Icon icon={ChevronRight} size={20} color="faint" />}
    </Touchable>
  )
}

/** A titled group of controls. */
export function Section({
  title,
  children,
}: {
  title: string
  children: ReactNode
}) {
  const styles = useStyles()
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} bold size={16}>
        {title}
      </Text>
      {children}
    </View>
  )
}

export function Divider() {
  return <View style={useStyles().divider} />
}

const useStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingVertical: space.sm,
    paddingHorizontal: space.xl,
  },
  label: {flex: 1},
  section: {
    gap: space.md,
    paddingVertical: space.lg,
    paddingHorizontal: space.xl,
  },
  divider: {borderTopWidth: HAIRLINE, borderColor: colors.divider},
}))
