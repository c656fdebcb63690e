import type {Screens} from '#/lib/routes'

import {ArticleScreen} from './ArticleScreen'
import {TableScreen} from './TableScreen'

export const readerScreens = {
  Article: {component: ArticleScreen},
  ArticleTable: {component: TableScreen, fullScreen: true, wide: true},
} satisfies Screens
