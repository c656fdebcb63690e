import type {BottomTabBarProps} from '@react-navigation/bottom-tabs'
import {getFocusedRouteNameFromRoute} from '@react-navigation/native'
import {useEffect, useRef} from 'react'
import {
  ScrollView,
  type ScrollViewInstance,
  useWindowDimensions,
  View,
} from 'react-native'

import {Icon} from '#/components/Icon'
import {tabInfo} from '#/components/tabInfo'
import {Text} from '#/components/Text'
import {Touchable} from '#/components/Touchable'
import type {RouteName} from '#/lib/routes'
import {useSetting} from '#/state/settings'
import {COLUMN, HAIRLINE, space, themed, useTextScale} from '#/theme'

import {tabRouteName} from './links'
import {screens} from './screens'

const LABEL_SIZE = 10
const LONGEST_LABEL = 5

/** When the tabs do not all fit, the row ends in half of one, which shows that it scrolls. */
function useTabWidth(count: number): number {
  const {width, fontScale} = useWindowDimensions()
  const room = Math.min(width, COLUMN)
  const label = LONGEST_LABEL * LABEL_SIZE * useTextScale() * fontScale
  const least = Math.max(56, label + space.sm)
  if (count * least <= room) return least
  return room / (Math.floor(room / least - 0.5) + 0.5)
}

/** One row of tabs, in the user's order, that scrolls sideways when they do not fit. */
export function Footer({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles()
  const items = useSetting('footerItems').filter(item => item.visible)
  const minWidth = useTabWidth(items.length)
  const current = state.routes[state.index]
  const focused =
    current && (getFocusedRouteNameFromRoute(current) as RouteName | undefined)
  const hidden = !!focused && screens[focused]?.fullScreen

  // The open tab is brought into view, with the two before it.
  const row = useRef<ScrollViewInstance>(null)
  const place = items.findIndex(({id}) => tabRouteName(id) === current?.name)
  useEffect(() => {
    const x = Math.max(0, place - 2) * minWidth
    row.current?.scrollTo({x, animated: false})
  }, [place, minWidth, hidden])
  if (hidden) return null

  function open(name: string) {
    const target = state.routes.find(route => route.name === name)?.key
    // On the open tab, the stack answers this by going to its first screen, and then its list to the top.
    const {defaultPrevented} = navigation.emit({
      type: 'tabPress',
      target,
      canPreventDefault: true,
    })
    if (name !== current?.name && !defaultPrevented) navigation.navigate(name)
  }

  return (
    <View style={[styles.footer, {paddingBottom: insets.bottom}]}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.grow}>
        <View testID="footer" role="tablist" style={styles.row}>
          {items.map(({id}) => {
            const {label, icon} = tabInfo(id)
            const selected = tabRouteName(id) === current?.name
            const color = selected ? 'link' : 'secondary'
            return (
              <Touchable
                key={id}
                role="tab"
                aria-selected={selected}
                onPress={() => open(tabRouteName(id))}
                style={[styles.item, {minWidth}]}>
                <Icon
                  icon={icon}
                  color={color}
                  fill={selected ? 'accentBorder' : undefined}
                />
                <Text size={LABEL_SIZE} bold={selected} color={color}>
                  {label}
                </Text>
              </Touchable>
            )
          })}
        </View>
      </ScrollView>
    </View>
  )
}

const useStyles = themed(colors => ({
  footer: {
    borderTopWidth: HAIRLINE,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  grow: {flexGrow: 1},
  row: {flexGrow: 1, flexDirection: 'row'},
  item: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingTop: 10,
    paddingBottom: 6,
    paddingHorizontal: space.xs,
  },
}))
