import type {Screens} from '#/lib/routes'

import {ArticlesScreen} from './ArticlesScreen'
import {EditorScreen} from './EditorScreen'

export const articleScreens = {
  Articles: {component: ArticlesScreen},
  ArticleEditor: {component: EditorScreen, fullScreen: true},
} satisfies Screens
