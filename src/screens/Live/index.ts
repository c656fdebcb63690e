import type {Screens} from '#/lib/routes'

import {LiveEventScreen} from './LiveEventScreen'
import {LiveScreen} from './LiveScreen'

export const liveScreens = {
  Live: {component: LiveScreen},
  LiveEvent: {component: LiveEventScreen, fullScreen: true},
} satisfies Screens
