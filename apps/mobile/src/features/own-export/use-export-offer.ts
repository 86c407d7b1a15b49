import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'

import { getServerInfoOptions } from '@/api/@tanstack/react-query.gen'

/** Opens the screen that takes an export. Only the demo has one. */
export function useExportOffer(): (() => void) | undefined {
  return useQuery(getServerInfoOptions()).data?.mode === 'demo' ? () => router.push('/own-export') : undefined
}
