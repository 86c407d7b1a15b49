import { useEffect } from 'react'

export function useDismissKey(dismiss: () => void): void {
  useEffect(() => {
    function dismissOnEscape({ key }: KeyboardEvent): void {
      if (key === 'Escape') dismiss()
    }
    document.addEventListener('keydown', dismissOnEscape)
    return () => document.removeEventListener('keydown', dismissOnEscape)
  }, [dismiss])
}
