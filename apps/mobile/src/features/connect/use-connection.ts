import type { ErrorBody, InstagramStatus } from '@iaa/contracts'
import type { UseQueryResult } from '@tanstack/react-query'
import { useQuery } from '@tanstack/react-query'

import { getInstagramStatusOptions } from '@/api/@tanstack/react-query.gen'

const POLL_MS = 1500

/** The socket announces changes too, but a phone that has just come back from the browser may have lost it. */
export function useConnection({ mustBeFresh = false } = {}): UseQueryResult<InstagramStatus, ErrorBody> {
  return useQuery({
    ...getInstagramStatusOptions(),
    refetchOnMount: mustBeFresh ? 'always' : true,
    refetchInterval: ({ state: { data } }) => (data?.state === 'syncing' ? POLL_MS : false),
  })
}
