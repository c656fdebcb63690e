import type {BottomTabBarProps} from '@react-navigation/bottom-tabs'
import {getFocusedRouteNameFromRoute} from '@react-navigation/native'
import {ScrollView, View} from 'react-native'

import {Icon} from '#/components/Icon'
import {tabInfo} from '#/components/tabInfo'
import {Text} from '#/components/Text'
import {Touchable} from '#/components/Touchable'
import type {RouteName} from '#/lib/routes'
import {useSetting} from '#/state/settings'
import {HAIRLINE, space, themed} from '#/theme'

import {tabRouteName} from './links'
import {screens} from './screens'

/** One row of tabs, in the user's order, that scrolls sideways when they do not fit. */
export function Footer({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles()
  const items = useSetting('footerItems')
  const current = state.routes[state.index]
  const focused =
    current && (getFocusedRouteNameFromRoute(current) as RouteName | undefined)
  if (focused && screens[focused]?.fullScreen) return null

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
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.grow}>
        <View testID="footer" role="tablist" style={styles.row}>
          {items
            .filter(item => item.visible)
            .map(({id}) => {
              const {label, icon} = tabInfo(id)
              const selected = tabRouteName(id) === current?.name
              const color = selected ? 'link' : 'secondary'
              return (
                <Touchable
                  key={id}
                  role="tab"
                  aria-selected={selected}
                  onPress={() => open(tabRouteName(id))}
                  style={styles.item}>
                  <Icon
                    icon={icon}
                    color={color}
                    fill={selected ? 'accentBorder' : undefined}
                  />
                  <Text size={10} bold={selected} color={color}>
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
    minWidth: 60,
    alignItems: 'center',
    gap: space.xxs,
    paddingTop: 10,
    paddingBottom: 6,
    paddingHorizontal: space.xs,
  },
}))
