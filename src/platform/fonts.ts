import type {TextStyle} from 'react-native'

/** The font is linked into the app by the expo-font plugin, so there is nothing to load. */
export function loadFonts(): void {}

export const FONTS = {
  regular: {fontFamily: 'Noto Sans JP', fontWeight: '400'},
  bold: {fontFamily: 'Noto Sans JP', fontWeight: '700'},
} satisfies Record<string, TextStyle>
