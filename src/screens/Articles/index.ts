import type {Screens} from '#/lib/routes'

export const articleScreens: Screens = {}
