import type { AutomationList } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import { useRef } from 'react'

import {
  listAutomationsQueryKey,
  runAutomationMutation,
  updateAutomationMutation,
} from '@/api/@tanstack/react-query.gen'
import { queryClient, refreshTopics } from '@/lib/query-client'

type Flip = (id: string, isEnabled: boolean) => void

/** A switch moves at once, and moves back if the server refuses. */
export function useSwitch(): Flip {
  const update = useMutation({
    ...updateAutomationMutation(),
    scope: { id: 'automation-switches' },
    onSettled: () => void refreshTopics('automations'),
  })
  return (id, isEnabled) => {
    const flipped = (automations: AutomationList['custom']): AutomationList['custom'] =>
      automations.map(automation => (automation.id === id ? { ...automation, isEnabled } : automation))
    queryClient.setQueryData<AutomationList>(
      listAutomationsQueryKey(),
      list => list && { ...list, builtIn: flipped(list.builtIn), custom: flipped(list.custom) },
    )
    update.mutate({ path: { id }, body: { isEnabled } })
  }
}

export function openRun(id: string): void {
  router.push({ pathname: '/automations/runs/[id]', params: { id } })
}

/** The request id changes only after a success, so that pressing again after a time-out never makes a second run. */
export function useRunNow(id: string): { start: () => void; isStarting: boolean } {
  const requestIdRef = useRef<string>(undefined)
  const run = useMutation({
    ...runAutomationMutation(),
    onSuccess: started => {
      requestIdRef.current = undefined
      void refreshTopics('automations', 'plans')
      openRun(started.id)
    },
  })
  return {
    isStarting: run.isPending,
    start: () => run.mutate({ path: { id }, body: { requestId: (requestIdRef.current ??= randomUUID()) } }),
  }
}
