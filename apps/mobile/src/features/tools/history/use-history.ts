import type { ToolRunSummary } from '@iaa/contracts'
import { router } from 'expo-router'

import { listToolRuns } from '@/api'
import { getToolRunOptions, listToolRunsInfiniteQueryKey } from '@/api/@tanstack/react-query.gen'
import type { PagedQuery } from '@/lib/use-paged-query'
import { useSummaryList } from '@/lib/use-summary-list'

export function openResult(id: string): void {
  router.push(`/tools/history/${id}`)
}

export function useHistory(filter: 'all' | 'saved'): PagedQuery<ToolRunSummary> {
  return useSummaryList(
    listToolRunsInfiniteQueryKey({ query: { filter } }),
    page => listToolRuns({ query: { ...page, filter }, throwOnError: true }),
    id => getToolRunOptions({ path: { id } }),
  )
}
