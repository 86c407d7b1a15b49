import type { RefObject } from 'react'
import { useRef } from 'react'
import type { View } from 'react-native'

/** A phone has no Tab order to hold: `aria-modal` speaks to its screen reader. */
export function useFocusTrap(): RefObject<View | null> {
  return useRef(null)
}
