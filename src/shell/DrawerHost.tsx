import {createDrawerNavigator} from '@react-navigation/drawer'
import type {ComponentType} from 'react'

import {MAIN} from './links'

const Drawer = createDrawerNavigator()

/** The right-hand drawer around the whole app. */
export function DrawerHost({main}: {main: ComponentType}) {
  return (
    <Drawer.Navigator
      drawerContent={() => null}
      screenOptions={{
        headerShown: false,
        drawerPosition: 'right',
        drawerType: 'front',
        swipeEnabled: false,
      }}>
      <Drawer.Screen name={MAIN} component={main} />
    </Drawer.Navigator>
  )
}
