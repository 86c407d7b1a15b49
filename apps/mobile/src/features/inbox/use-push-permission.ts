import { useMutation, useQuery } from '@tanstack/react-query'

import { queryClient } from '@/lib/query-client'
import { pushService } from '@/services/push'
import type { PushPermission } from '@/services/push/push-service'

const queryKey = ['pushPermission']

/** Read again whenever the app comes to the front, so a change made in the device's settings shows. */
export function usePushPermission(): { permission: PushPermission | undefined; request: () => void } {
  const { data: permission } = useQuery({ queryKey, queryFn: pushService.getPermission, networkMode: 'always' })
  const { mutate } = useMutation({
    mutationFn: pushService.requestPermission,
    onSuccess: answer => queryClient.setQueryData(queryKey, answer),
  })
  return { permission, request: () => mutate() }
}
