import type {Screens} from '#/lib/routes'

import {TableScreen} from './TableScreen'

export const readerScreens: Screens = {
  ArticleTable: {component: TableScreen, fullScreen: true, wide: true},
}
