import type {Screens} from '#/lib/routes'

import {SettingsScreen} from './SettingsScreen'

export const settingsScreens: Screens = {
  Settings: {component: SettingsScreen},
}
