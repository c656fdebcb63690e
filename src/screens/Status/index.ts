import type {Screens} from '#/lib/routes'

import {EditScreen} from './EditScreen'
import {StatusScreen} from './StatusScreen'

export const statusScreens = {
  Status: {component: StatusScreen},
  StatusEdit: {component: EditScreen, fullScreen: true},
} satisfies Screens
