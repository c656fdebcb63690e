import type {Screens} from '#/lib/routes'

import {AwardScreen} from './AwardScreen'
import {BadgeEditorScreen} from './BadgeEditorScreen'
import {BadgeScreen} from './BadgeScreen'
import {BadgesScreen} from './BadgesScreen'

export const badgeScreens = {
  Badges: {component: BadgesScreen},
  Badge: {component: BadgeScreen},
  BadgeEditor: {component: BadgeEditorScreen, fullScreen: true},
  BadgeAward: {component: AwardScreen, fullScreen: true},
} satisfies Screens
