import type {Screens} from '#/lib/routes'

export const statusScreens: Screens = {}
