import { onlineManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import { signOut } from '@/api'
import { secretStorage } from '@/services/secret-storage'

import { isOnline } from './connectivity'
import { endSession, sessionToken } from './session'

const TRY_AGAIN_MS = 30_000

/** Sessions that were left on this device and that the server, which still pushes to them, has yet to end. */
const useLeftSessions = create(
  persist<{ tokens: string[] }>(() => ({ tokens: [] }), {
    name: 'left-sessions',
    storage: createJSONStorage(() => secretStorage),
  }),
)

async function endLeftSessions(): Promise<void> {
  if (!isOnline()) return
  for (const token of useLeftSessions.getState().tokens) {
    const { error } = await signOut({ auth: token })
    if (!error || error.code === 'signed_out')
      useLeftSessions.setState(({ tokens }) => ({ tokens: tokens.filter(other => other !== token) }))
  }
}

/** Always clears the device, since a creator must be able to leave a shared one with no network. */
export async function leaveSession(): Promise<void> {
  useLeftSessions.setState(({ tokens }) => ({ tokens: [...tokens, sessionToken()!] }))
  await endLeftSessions()
  endSession()
}

/** Call it once, signed in or not. */
export function useUnfinishedSignOuts(): void {
  useEffect(() => {
    const finish = (): void => void endLeftSessions()
    finish()
    const timer = setInterval(finish, TRY_AGAIN_MS)
    const stopWatching = onlineManager.subscribe(finish)
    return () => {
      clearInterval(timer)
      stopWatching()
    }
  }, [])
}
