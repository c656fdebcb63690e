import type {Screens} from '#/lib/routes'

export const badgeScreens: Screens = {}
