import type {LucideIcon} from 'lucide-react-native'

import {type Colors, useColors} from '#/theme'

export type {LucideIcon}

type Props = {
  icon: LucideIcon
  size?: number
  color?: keyof Colors
  fill?: keyof Colors
}

/** Decoration only: the control around it carries the label. */
export function Icon({icon: Shape, size = 24, color = 'text', fill}: Props) {
  const colors = useColors()
  return (
    <Shape
      aria-hidden
      size={size}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      style={{flexShrink: 0}}
    />
  )
}
