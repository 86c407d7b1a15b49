import type { ReactNode } from 'react'
import { Modal } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

interface Props {
  label: string
  onClose: () => void
  children: ReactNode
}

/** Slides a whole page over the screen, for a choice that needs the keyboard. */
export function FullScreenModal({ label, onClose, children }: Props): ReactNode {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'slide'}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  )
}
