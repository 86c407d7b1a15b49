import { useEffect } from 'react'
import { BackHandler } from 'react-native'

/** Android's back button dismisses what is on top instead of leaving the screen. */
export function useDismissKey(dismiss: () => void): void {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss()
      return true
    })
    return () => listener.remove()
  }, [dismiss])
}
