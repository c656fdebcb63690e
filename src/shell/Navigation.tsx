import {t} from '@lingui/core/macro'
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs'
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native'
import {createNativeStackNavigator} from '@react-navigation/native-stack'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import {type ComponentType, useState} from 'react'
import {Platform, View} from 'react-native'

import {Boundary} from '#/components/Boundary'
import {Screen} from '#/components/Screen'
import {EmptyState} from '#/components/States'
import {type RouteName, type Tab, TABS} from '#/lib/routes'
import {rootNavigation} from '#/state/navigation'
import {useSession} from '#/state/session'
import {COLUMN, HAIRLINE, themed, useColors, useScheme} from '#/theme'

import {drawerFirst} from './drawerFirst'
import {DrawerHost} from './DrawerHost'
import {Footer} from './Footer'
import {linking, stateFor, tabRouteName} from './links'
import {screens} from './screens'

const Stack = createNativeStackNavigator()
const BottomTabs = createBottomTabNavigator()

function BrokenScreen() {
  return (
    <Screen title={t`エラー`}>
      <EmptyState
        icon={TriangleAlert}
        message={t`この画面は表示できません`}
        hint={t`前の画面に戻ってください。`}
      />
    </Screen>
  )
}

/** Every tab's stack holds every screen, so any screen can open above any other. */
function TabStack({first}: {first: Tab}) {
  // iOS asks the screen in front, which would follow the system's scheme and not the app's.
  const statusBarStyle = useScheme() === 'dark' ? 'light' : 'dark'
  return (
    <Stack.Navigator
      UNSTABLE_router={drawerFirst}
      initialRouteName={first}
      screenOptions={{headerShown: false, statusBarStyle}}
      screenLayout={({children}) => (
        <Boundary fallback={<BrokenScreen />}>{children}</Boundary>
      )}>
      {Object.entries(screens).map(([name, {component, wide}]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{orientation: wide ? 'all' : 'portrait_up'}}
        />
      ))}
    </Stack.Navigator>
  )
}

function Main() {
  return (
    <BottomTabs.Navigator
      UNSTABLE_router={drawerFirst}
      backBehavior="history"
      screenOptions={{headerShown: false}}
      tabBar={props => <Footer {...props} />}>
      {TABS.map(tab => (
        <BottomTabs.Screen key={tab} name={tabRouteName(tab)}>
          {() => <TabStack first={tab} />}
        </BottomTabs.Screen>
      ))}
    </BottomTabs.Navigator>
  )
}

/** Mounted anew for each session, so that no screen carries anything to the next account. */
export function Navigation() {
  const styles = useStyles()
  const colors = useColors()
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme
  const {serial} = useSession()
  const [firstSerial] = useState(serial)
  const [wide, setWide] = useState(false)
  const onRouteChange = () =>
    setWide(
      !!screens[rootNavigation.getCurrentRoute()?.name as RouteName]?.wide,
    )
  return (
    <View style={[styles.column, wide && styles.wide]}>
      <NavigationContainer
        key={serial}
        ref={rootNavigation}
        linking={linking}
        initialState={
          serial === firstSerial ? undefined : stateFor({name: 'Home'})
        }
        documentTitle={{enabled: false}}
        onReady={onRouteChange}
        onStateChange={onRouteChange}
        theme={{
          ...base,
          colors: {
            ...base.colors,
            background: colors.background,
            card: colors.background,
            primary: colors.accent,
          },
        }}>
        <DrawerHost main={Main} />
      </NavigationContainer>
    </View>
  )
}

/** A browser still scrolls what is `hidden` to bring something into view. The style types lack `clip`. */
const UNSCROLLABLE = (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden'

const useStyles = themed(colors => ({
  // The closed drawer lies beside the column, and would otherwise widen the page.
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    overflow: UNSCROLLABLE,
    boxShadow: `0 0 0 ${HAIRLINE}px ${colors.divider}`,
  },
  wide: {maxWidth: '100%'},
}))
