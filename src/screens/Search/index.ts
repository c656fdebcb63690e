import type {Screens} from '#/lib/routes'

import {HashtagScreen} from './HashtagScreen'
import {SearchScreen} from './SearchScreen'

export const searchScreens = {
  Search: {component: SearchScreen},
  Hashtag: {component: HashtagScreen},
} satisfies Screens
