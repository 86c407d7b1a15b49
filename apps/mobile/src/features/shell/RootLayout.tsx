// Loaded from the start, so that signing out drops drafts even if no editor was opened.
import '@/lib/drafts'

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import * as SystemUI from 'expo-system-ui'
import { maybeCompleteAuthSession } from 'expo-web-browser'
import type { ReactNode } from 'react'
import { useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { ConfirmDialogHost, ToastHost } from '@/components'
import { queryClient } from '@/lib/query-client'
import { useSession } from '@/lib/session'
import { usePalette } from '@/theme'
import { FONT_FILES } from '@/theme/fonts'

import { useStackOptions } from './use-stack-options'

// In a browser, Google and Instagram return to the app inside a pop-up, which hands their answer to the window that opened it.
maybeCompleteAuthSession()
void SplashScreen.preventAutoHideAsync()

export function RootLayout(): ReactNode {
  const palette = usePalette()
  const stackOptions = useStackOptions()
  const isSignedIn = useSession(state => state.session !== null)
  const [hasFonts, fontError] = useFonts(FONT_FILES)
  const isReady = hasFonts || fontError !== null

  useEffect(() => void SystemUI.setBackgroundColorAsync(palette.content), [palette])
  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  return (
    isReady && (
      <GestureHandlerRootView style={{ flex: 1 }}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <BottomSheetModalProvider>
              <Stack screenOptions={stackOptions}>
                <Stack.Protected guard={isSignedIn}>
                  <Stack.Screen name="(signed-in)" />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn}>
                  <Stack.Screen name="welcome" />
                </Stack.Protected>
              </Stack>
            </BottomSheetModalProvider>
            <ConfirmDialogHost />
            <ToastHost />
            <StatusBar style="auto" />
          </QueryClientProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    )
  )
}
