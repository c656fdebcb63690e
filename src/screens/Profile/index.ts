import type {Screens} from '#/lib/routes'

import {FollowingScreen} from './FollowingScreen'
import {ProfileEditScreen} from './ProfileEditScreen'
import {ProfileScreen} from './ProfileScreen'

export const profileScreens = {
  Profile: {component: ProfileScreen},
  Following: {component: FollowingScreen},
  ProfileEdit: {component: ProfileEditScreen, fullScreen: true},
} satisfies Screens
