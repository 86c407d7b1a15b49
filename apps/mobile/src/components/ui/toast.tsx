import type { ReactNode } from 'react'
import { useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useToast } from '@/lib/toast'
import { CORNER, SPACE, themedStyles } from '@/theme'

import { Text } from './text'

const readingTimeMs = (text: string): number => 1800 + text.length * 50

const useStyles = themedStyles(palette => ({
  place: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: 480,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: CORNER.md,
    backgroundColor: palette.text,
  },
}))

/** Toasts appear under the top bar, where neither the keyboard nor a sheet covers them. */
export function ToastHost(): ReactNode {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const { toast } = useToast()

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(() => useToast.setState({ toast: null }), readingTimeMs(toast.text))
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <View role="status" style={[styles.place, { top: top + 68 }]}>
      {toast && (
        <View style={styles.toast}>
          <Text kind="label" tone="inverse">
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  )
}
