import type { ServerEvents } from '@iaa/contracts'
import { onlineManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import type { Socket } from 'socket.io-client'
import { io } from 'socket.io-client'

import { refreshEverything, refreshTopics } from './query-client'
import { SERVER_URL } from './server-url'
import { sessionToken } from './session'

const RETRY_AFTER_REFUSAL_MS = 5000

export const socket: Socket<{ [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void }> = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket'],
  auth: send => send({ token: sessionToken() }),
})

socket.on('changed', ({ topics }) => void refreshTopics(...topics))
// Events are not replayed, so whatever was missed has to be read.
socket.on('connect', () => void refreshEverything())

/** Holds the socket open, and the cache current, for as long as someone is signed in. */
export function useLiveUpdates(): void {
  useEffect(() => {
    let retry: ReturnType<typeof setTimeout> | undefined

    // socket.io retries by itself unless the server turned it away. A request tells whether the session has ended.
    function recoverFromRefusal(): void {
      if (socket.active) return
      void refreshTopics('users')
      retry = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL_MS)
    }

    socket.on('connect_error', recoverFromRefusal).on('disconnect', recoverFromRefusal).connect()
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') void refreshEverything()
    })
    // After a change of network the old connection can look open for most of a minute.
    const stopWatchingNetwork = onlineManager.subscribe(isOnline => {
      if (isOnline) socket.io.engine.close()
    })

    return () => {
      clearTimeout(retry)
      foreground.remove()
      stopWatchingNetwork()
      socket.off('connect_error', recoverFromRefusal).off('disconnect', recoverFromRefusal).disconnect()
    }
  }, [])
}
