import type {Screens} from '#/lib/routes'

import {ImportScreen} from './ImportScreen'

export const accountScreens: Screens = {
  KeyImport: {component: ImportScreen, fullScreen: true},
}
