import type { ReactElement } from 'react'
import { useState } from 'react'
import type { RefreshControlProps } from 'react-native'
import { RefreshControl } from 'react-native'

import { isOnline } from '@/lib/connectivity'
import { usePalette } from '@/theme'

/** Spins only for a refresh that was pulled, not for those in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false)
  const palette = usePalette()

  async function pull(): Promise<void> {
    setIsRefreshing(true)
    await Promise.allSettled([isOnline() && refresh?.()])
    setIsRefreshing(false)
  }

  return refresh && <RefreshControl refreshing={isRefreshing} onRefresh={pull} tintColor={palette.secondary} />
}
