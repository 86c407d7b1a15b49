// Loaded from the start, so that signing out drops drafts even if no editor was opened.
import '@/lib/drafts'

import { Stack } from 'expo-router'
import { maybeCompleteAuthSession } from 'expo-web-browser'
import type { ReactNode } from 'react'

import { ActionBlocksProvider } from '@/features/results/ActionBlocksProvider'
import { useSession } from '@/lib/session'
import { useUnfinishedSignOuts } from '@/lib/sign-out'

import { AppProviders } from './AppProviders'
import { useStackOptions } from './use-stack-options'

// In a browser, Google and Instagram return to the app inside a pop-up, which hands their answer to the window that opened it.
maybeCompleteAuthSession()

export function RootLayout(): ReactNode {
  const stackOptions = useStackOptions()
  const isSignedIn = useSession(state => state.session !== null)
  useUnfinishedSignOuts()
  return (
    // Above the providers, since sheets are drawn there.
    <ActionBlocksProvider>
      <AppProviders>
        <Stack screenOptions={stackOptions}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(signed-in)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
      </AppProviders>
    </ActionBlocksProvider>
  )
}
