import type {Screens} from '#/lib/routes'

import {ProfileScreen} from './ProfileScreen'

export const profileScreens: Screens = {
  Profile: {component: ProfileScreen},
}
