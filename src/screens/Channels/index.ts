import type {Screens} from '#/lib/routes'

export const channelScreens: Screens = {}
