export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const
export const radius = {xs: 4, sm: 8, md: 12, sheet: 20, full: 999} as const

export type FontSize = 10 | 12 | 14 | 16 | 18 | 20 | 22 | 26 | 32

/** Multiplies every font size, by the text-size setting. */
export const TEXT_SCALES = {xs: 0.8125, s: 0.875, m: 0.9375, l: 1.125} as const

export const LEADING = {label: 1.35, post: 1.5, article: 1.7} as const

/** The smallest thing a thumb can hit. */
export const TOUCH = 44

/** The app's width in a wide window. */
export const COLUMN = 600

const light = {
  background: '#FFFFFF',
  raised: '#F4F1F5',
  pressed: '#E9E2EC',
  divider: '#DED4E2',
  outline: '#926F9F',
  text: '#110B14',
  secondary: '#60426C',
  faint: '#7B548A',
  /** Fills and marks. */
  accent: '#BB10FE',
  accentPressed: '#9901D5',
  onAccent: '#FFFFFF',
  /** Accent text, which keeps a contrast of 4.5 on every fill here. */
  link: '#9901D5',
  accentFill: '#FBF0FF',
  accentBorder: '#F0CCFF',
  negative: '#CD0A37',
  negativeSolid: '#CD0A37',
  negativeFill: '#FEF0F4',
  negativeBorder: '#F86D8D',
  positive: '#0C7946',
  like: '#C81E74',
  warning: '#6B5900',
  warningFill: '#FFF8D6',
  inverted: '#472E51',
  onInverted: '#FFFFFF',
  scrim: 'rgba(17, 11, 20, 0.5)',
}

export type Colors = Record<keyof typeof light, string>

const dark: Colors = {
  background: '#000000',
  raised: '#1F1423',
  pressed: '#2C1C32',
  divider: '#392542',
  outline: '#7B548A',
  text: '#F4F1F5',
  secondary: '#BDA9C5',
  faint: '#A78CB2',
  accent: '#BB10FE',
  accentPressed: '#9901D5',
  onAccent: '#FFFFFF',
  link: '#D367FE',
  accentFill: '#1A0024',
  accentBorder: '#42005B',
  negative: '#F86D8D',
  negativeSolid: '#CD0A37',
  negativeFill: '#220209',
  negativeBorder: '#A6082D',
  positive: '#45ED9F',
  like: '#EC4899',
  warning: '#DFBC00',
  warningFill: '#262000',
  inverted: '#D3C5D9',
  onInverted: '#110B14',
  scrim: 'rgba(31, 26, 35, 0.75)',
}

export const COLORS = {light, dark}

export const SHADOW = {boxShadow: '0 4px 16px rgba(0, 0, 0, 0.16)'} as const

/** Stands for a person who has no picture. Any hue keeps a contrast of 3 with white. */
export const personColor = (pubkey: string): string =>
  `hsl(${parseInt(pubkey.slice(-4), 16) % 360}, 48%, 40%)`
