import type {Screens} from '#/lib/routes'

export const searchScreens: Screens = {}
