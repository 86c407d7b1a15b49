import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import { secretStorage } from '@/services/secret-storage'

interface Session {
  token: string
  userId: string
}

export const useSession = create(
  persist<{ session: Session | null }>(() => ({ session: null }), {
    name: 'session',
    storage: createJSONStorage(() => secretStorage),
  }),
)

export function sessionToken(): string | undefined {
  return useSession.getState().session?.token
}

export function beginSession(session: Session): void {
  useSession.setState({ session })
}

/** Forgets the session on this device, which returns the app to Welcome. */
export function endSession(): void {
  useSession.setState({ session: null })
}

/** For whatever holds a user's data on the device and must drop it. */
export function onSessionEnd(forget: () => void): () => void {
  return useSession.subscribe((now, before) => {
    if (before.session && !now.session) forget()
  })
}
