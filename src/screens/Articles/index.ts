import type {Screens} from '#/lib/routes'

import {ArticlesScreen} from './ArticlesScreen'
import {EditorScreen} from './EditorScreen'

export const articleScreens: Screens = {
  Articles: {component: ArticlesScreen},
  ArticleEditor: {component: EditorScreen, fullScreen: true},
}
