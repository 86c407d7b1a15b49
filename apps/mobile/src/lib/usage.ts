import type { Usage } from '@iaa/contracts'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { create } from 'zustand'

import { getUsageOptions } from '@/api/@tanstack/react-query.gen'

const useUsage = create<{ usage?: Usage }>(() => ({}))

/** Keeps this period's usage at hand while someone is signed in, so that a control can read it without a request of its own. */
export function useUsageTracking(): void {
  const { data: usage } = useQuery(getUsageOptions())
  useEffect(() => useUsage.setState({ usage }), [usage])
}

export function useCreditsLeft(): number | undefined {
  return useUsage(({ usage }) => usage && Math.max(usage.aiCredits.limit - usage.aiCredits.used, 0))
}
