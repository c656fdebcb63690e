import {NotoSansJP_400Regular} from '@expo-google-fonts/noto-sans-jp/400Regular'
import {NotoSansJP_700Bold} from '@expo-google-fonts/noto-sans-jp/700Bold'
import {Asset} from 'expo-asset'
import type {TextStyle} from 'react-native'

const FAMILY = 'Kotozute Sans'

/** The system's Japanese font shows until these arrive. */
export function loadFonts(): void {
  for (const [weight, font] of [
    ['400', NotoSansJP_400Regular],
    ['700', NotoSansJP_700Bold],
  ] as const) {
    const source = `url("${Asset.fromModule(font).uri}")`
    document.fonts.add(new FontFace(FAMILY, source, {weight, display: 'swap'}))
  }
}

const fontFamily = `"${FAMILY}", "Hiragino Sans", "Noto Sans JP", Meiryo, sans-serif`

export const FONTS = {
  regular: {fontFamily, fontWeight: '400'},
  bold: {fontFamily, fontWeight: '700'},
} satisfies Record<string, TextStyle>
