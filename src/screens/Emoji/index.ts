import type {Screens} from '#/lib/routes'

import {AddEmojiScreen} from './AddEmojiScreen'
import {EmojiScreen} from './EmojiScreen'
import {SetEditorScreen} from './SetEditorScreen'
import {SetScreen} from './SetScreen'

export const emojiScreens = {
  Emoji: {component: EmojiScreen},
  EmojiSet: {component: SetScreen},
  EmojiSetEditor: {component: SetEditorScreen, fullScreen: true},
  EmojiAdd: {component: AddEmojiScreen, fullScreen: true},
} satisfies Screens
