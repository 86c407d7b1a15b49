import type { ViewStyle } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { usePalette } from '@/theme'

/** Pages draw their own top bar. */
export function useStackOptions(): { headerShown: boolean; animation: 'none' | 'default'; contentStyle: ViewStyle } {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: usePalette().content },
  }
}
