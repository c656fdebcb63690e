import type {Screens} from '#/lib/routes'

export const emojiScreens: Screens = {}
