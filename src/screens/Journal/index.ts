import type {Screens} from '#/lib/routes'

import {JournalScreen} from './JournalScreen'
import {MembersScreen} from './MembersScreen'

export const journalScreens = {
  Journal: {component: JournalScreen},
  JournalMembers: {component: MembersScreen, fullScreen: true},
} satisfies Screens
