import type {Screens} from '#/lib/routes'

export const readerScreens: Screens = {}
