import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type {ReactNode} from 'react'
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native'

import {HAIRLINE, radius, space, useColors} from '#/theme'

import {Icon} from './Icon'
import {Text} from './Text'

const TONES = {
  info: {icon: Info, color: 'link', fill: 'raised'},
  warning: {icon: TriangleAlert, color: 'warning', fill: 'warningFill'},
  error: {icon: CircleAlert, color: 'negative', fill: 'negativeFill'},
} as const

type Props = {
  text: string
  tone?: keyof typeof TONES
  /** Buttons under the text. */
  children?: ReactNode
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function Callout({text, tone = 'info', children, style, testID}: Props) {
  const colors = useColors()
  const {icon, color, fill} = TONES[tone]
  return (
    <View
      testID={testID}
      style={[
        styles.box,
        {backgroundColor: colors[fill], borderColor: colors.divider},
        style,
      ]}>
      <Icon icon={icon} size={20} color={color} />
      <View style={styles.body}>
        <Text role={tone === 'error' ? 'alert' : undefined} leading="post">
          {text}
        </Text>
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderWidth: HAIRLINE,
    borderRadius: radius.sm,
  },
  body: {flex: 1, gap: space.xs},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
})
