import type {Screens} from '#/lib/routes'

import {ArticleScreen} from './ArticleScreen'
import {TableScreen} from './TableScreen'

export const readerScreens: Screens = {
  Article: {component: ArticleScreen},
  ArticleTable: {component: TableScreen, fullScreen: true, wide: true},
}
