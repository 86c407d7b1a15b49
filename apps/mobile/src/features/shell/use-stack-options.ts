import type { ViewStyle } from 'react-native'

import { usePalette } from '@/theme'

/** Pages draw their own top bar. */
export function useStackOptions(): { headerShown: boolean, contentStyle: ViewStyle } {
  return { headerShown: false, contentStyle: { backgroundColor: usePalette().content } }
}
