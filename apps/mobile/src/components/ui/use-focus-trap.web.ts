import { createFocusTrap } from 'focus-trap'
import type { RefObject } from 'react'
import { useEffect, useRef } from 'react'
import type { View } from 'react-native'

/** Keeps the keyboard's focus inside the view that is given this ref, and hands it back when that view goes. */
export function useFocusTrap(): RefObject<View | null> {
  const viewRef = useRef<View & HTMLElement>(null)
  useEffect(() => {
    const trap = createFocusTrap(viewRef.current!, {
      allowOutsideClick: true,
      escapeDeactivates: false,
      preventScroll: true,
      tabbableOptions: { displayCheck: 'none' },
    }).activate()
    return () => void trap.deactivate()
  }, [])
  return viewRef
}
