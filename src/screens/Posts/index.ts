import type {Screens} from '#/lib/routes'

import {ComposeScreen} from './ComposeScreen'
import {HomeScreen} from './HomeScreen'
import {PostScreen} from './PostScreen'

export const postScreens = {
  Home: {component: HomeScreen},
  Post: {component: PostScreen},
  Compose: {component: ComposeScreen, fullScreen: true},
} satisfies Screens
