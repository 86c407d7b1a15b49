import type { PushTarget } from '@iaa/contracts'
import { skipToken, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect } from 'react'

import { removePushToken, setPushToken } from '@/api/sdk.gen'
import { refreshTopics } from '@/lib/query-client'
import { pushService } from '@/services/push'
import type { PushPermission } from '@/services/push/push-service'

import { usePushPermission } from './use-push-permission'

/** Without a token on the server, push deliveries go to the inbox. */
async function tellServer(permission: PushPermission): Promise<null> {
  const device = permission === 'granted' ? await pushService.getToken() : null
  await (device ? setPushToken({ body: device, throwOnError: true }) : removePushToken({ throwOnError: true }))
  return null
}

function open({ opens, id }: PushTarget): void {
  router.push(opens === 'inboxItem' ? `/inbox/${id}` : `/automations/runs/${id}`)
}

/** Keeps this device's token on the server, and opens what a tapped notification is about. Call it once, while signed in. */
export function usePushNotifications(): void {
  const { permission } = usePushPermission()
  // As a query it waits for a connection and runs again at each return to the app, which also catches a token that has changed.
  useQuery({
    queryKey: ['pushToken', permission],
    queryFn: permission ? () => tellServer(permission) : skipToken,
    gcTime: 0,
  })
  useEffect(() => pushService.onReceive(() => void refreshTopics('inbox', 'automations')), [])
  useEffect(() => pushService.onOpen(open), [])
}
