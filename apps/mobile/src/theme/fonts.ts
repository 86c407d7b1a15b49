import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular'

import { FONT } from '.'

export const FONT_FILES = {
  [FONT.regular]: Geist_400Regular,
  [FONT.medium]: Geist_500Medium,
  [FONT.semibold]: Geist_600SemiBold,
  [FONT.mono]: GeistMono_400Regular,
}
