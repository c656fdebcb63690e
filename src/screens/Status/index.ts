import type {Screens} from '#/lib/routes'

import {EditScreen} from './EditScreen'
import {StatusScreen} from './StatusScreen'

export const statusScreens: Screens = {
  Status: {component: StatusScreen},
  StatusEdit: {component: EditScreen, fullScreen: true},
}
