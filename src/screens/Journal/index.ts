import type {Screens} from '#/lib/routes'

export const journalScreens: Screens = {}
