import {StyleSheet, useColorScheme} from 'react-native'

import {useSetting} from '#/state/settings'

import {COLORS, type Colors, TEXT_SCALES} from './tokens'

export * from './tokens'

export const HAIRLINE = StyleSheet.hairlineWidth

export function useScheme(): 'light' | 'dark' {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light'
  const chosen = useSetting('appearance')
  return chosen === 'system' ? system : chosen
}

export const useColors = (): Colors => COLORS[useScheme()]

export const useTextScale = (): number => TEXT_SCALES[useSetting('textSize')]

/** Makes a hook that returns the styles for the current scheme. Both sets are built once. */
export function themed<T extends Parameters<typeof StyleSheet.create>[0]>(
  build: (colors: Colors) => T,
) {
  const sheets = {
    light: StyleSheet.create(build(COLORS.light)),
    dark: StyleSheet.create(build(COLORS.dark)),
  }
  return function useStyles() {
    return sheets[useScheme()]
  }
}
