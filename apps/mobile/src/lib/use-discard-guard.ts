import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'

import { askToConfirm } from '@/lib/confirm'

/** Asks before a screen with unsaved changes is left. Call the function that it returns before leaving after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation()
  const mayLeaveRef = useRef(false)

  usePreventRemove(hasChanges, async ({ data }) => {
    if (mayLeaveRef.current || await askToConfirm({ title: 'Discard your changes?', message: 'They haven\'t been saved.', confirmLabel: 'Discard', cancelLabel: 'Keep editing', isDestructive: true }))
      navigation.dispatch(data.action)
  })

  return () => {
    mayLeaveRef.current = true
  }
}
