import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import * as SystemUI from 'expo-system-ui'
import type { ReactNode } from 'react'
import { useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { ConfirmDialogHost, ToastHost } from '@/components'
import { queryClient } from '@/lib/query-client'
import { usePalette } from '@/theme'
import { FONT_FILES } from '@/theme/fonts'

void SplashScreen.preventAutoHideAsync()

/** What every screen stands on: fonts, gestures, the keyboard, the query cache, sheets, dialogs and toasts. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette()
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
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            <ConfirmDialogHost />
            <ToastHost />
            <StatusBar style="auto" />
          </QueryClientProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    )
  )
}
