import type { TextStyle } from 'react-native'
import { StyleSheet } from 'react-native'

import { useIsDark } from './use-is-dark'

// Every colour that is used as text has a contrast of 4.5 on the content, recessed and fill grounds.
const LIGHT = {
  content: '#ffffff',
  recessed: '#f5f5f5',
  fill: '#ebebeb',
  text: '#262626',
  secondary: '#686868',
  inverse: '#ffffff',
  hairline: 'rgba(0, 0, 0, 0.08)',
  outline: 'rgba(0, 0, 0, 0.18)',
  scrim: 'rgba(0, 0, 0, 0.32)',
  raised: '#ffffff',
  link: '#1d5bd6',
  good: '#047354',
  caution: '#96540a',
  bad: '#c42020',
}
export type Palette = typeof LIGHT

const DARK: Palette = {
  content: '#141414',
  recessed: '#1a1a1a',
  fill: '#262626',
  text: '#f5f5f5',
  secondary: '#969696',
  inverse: '#141414',
  hairline: 'rgba(255, 255, 255, 0.08)',
  outline: 'rgba(255, 255, 255, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.64)',
  raised: '#1c1c1c',
  link: '#60a5fa',
  good: '#34d399',
  caution: '#fbbf24',
  bad: '#f87171',
}

/** The colours that text, icons and status dots may take. */
export type Tone = 'text' | 'secondary' | 'inverse' | 'link' | 'good' | 'caution' | 'bad'

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const
export const CORNER = { sm: 6, md: 10, lg: 16, round: 999 } as const
export const TOUCH_TARGET = 44
export const COLUMN = { width: '100%', maxWidth: 672, alignSelf: 'center' } as const

export const FONT = {
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
  mono: 'GeistMono-Regular',
} as const

export const TYPE = {
  figure: {
    fontFamily: FONT.semibold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: FONT.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  row: { fontFamily: FONT.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: FONT.mono, fontSize: 12, lineHeight: 16 },
  // Below 16, a phone's browser zooms in on a focused field.
  input: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
} satisfies Record<string, TextStyle>

export function usePalette(): Palette {
  return useIsDark() ? DARK : LIGHT
}

/** Makes a hook that gives these styles in the current colour scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const [light, dark] = [StyleSheet.create(describe(LIGHT)), StyleSheet.create(describe(DARK))]
  return function useStyles() {
    return usePalette() === DARK ? dark : light
  }
}
