import type {Screens} from '#/lib/routes'

export const liveScreens: Screens = {}
