import { create } from 'zustand'

interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

export const useQuestion = create<{ open: (Confirmation & { settle: (isConfirmed: boolean) => void }) | null }>(() => ({
  open: null,
}))

/** Resolves to whether the creator agreed. `Alert.alert` would do nothing in a browser. */
export function askToConfirm(question: Confirmation): Promise<boolean> {
  return new Promise(settle => useQuestion.setState({ open: { ...question, settle } }))
}

export function askToDelete(title: string, message: string): Promise<boolean> {
  return askToConfirm({ title, message, confirmLabel: 'Delete', isDestructive: true })
}
