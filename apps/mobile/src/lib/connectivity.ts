import NetInfo from '@react-native-community/netinfo'
import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

// NetInfo would otherwise ping Google, and the app talks only to its own server.
NetInfo.configure({ reachabilityShouldRun: () => false })
onlineManager.setEventListener(setOnline =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
)

export function isOnline(): boolean {
  return onlineManager.isOnline()
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline)
}
