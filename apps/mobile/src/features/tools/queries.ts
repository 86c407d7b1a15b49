import type { ToolDetail, ToolList } from '@iaa/contracts'
import type { UseQueryResult } from '@tanstack/react-query'
import { useQuery } from '@tanstack/react-query'

import { getToolOptions, listToolsOptions } from '@/api/@tanstack/react-query.gen'

export function useTools(): UseQueryResult<ToolList> {
  return useQuery(listToolsOptions())
}

/** Never a copy from an earlier visit, because forms take their first values from it. */
export function useTool(id: string): UseQueryResult<ToolDetail> {
  return useQuery({ ...getToolOptions({ path: { id } }), gcTime: 0 })
}
