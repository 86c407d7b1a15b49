import AsyncStorage from '@react-native-async-storage/async-storage'
import type { ReactNode } from 'react'
import { useSyncExternalStore } from 'react'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import { Button, Inline, Panel, Text } from '@/components'
import { pushService } from '@/services/push'

import { usePushPermission } from './use-push-permission'

const usePrompt = create(
  persist(() => ({ isAnswered: false }), {
    name: 'notification-prompt',
    storage: createJSONStorage(() => AsyncStorage),
  }),
)

/** Gives the reason before the system asks, since iOS asks only once. Home shows it after the first sync. */
export function NotificationPrompt(): ReactNode {
  const { permission, request } = usePushPermission()
  const { isAnswered } = usePrompt()
  const isRemembered = useSyncExternalStore(usePrompt.persist.onFinishHydration, usePrompt.persist.hasHydrated)
  if (permission !== 'undecided' || isAnswered || !isRemembered) return null

  function answer(wantsThem: boolean): void {
    usePrompt.setState({ isAnswered: true })
    if (wantsThem) request()
  }

  return (
    <Panel>
      <Text role="heading" kind="row">
        Hear when something changes
      </Text>
      <Text kind="detail" tone="secondary">
        Get your daily briefing, and an alert when your numbers jump or drop.
        {pushService.isReal
          ? ' Without notifications they wait in your Inbox.'
          : ' In a browser they arrive in your Inbox.'}
      </Text>
      <Inline wraps>
        <Button sharesRow label="Turn on notifications" onPress={() => answer(true)} />
        <Button kind="quiet" label="Not now" onPress={() => answer(false)} />
      </Inline>
    </Panel>
  )
}
