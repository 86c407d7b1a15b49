import type { Automation, AutomationList } from '@iaa/contracts'
import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { router, useFocusEffect } from 'expo-router'
import { useCallback, useRef } from 'react'

import {
  deleteAutomationMutation,
  listAutomationsQueryKey,
  runAutomationMutation,
  updateAutomationMutation,
} from '@/api/@tanstack/react-query.gen'
import { askToConfirm } from '@/components'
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
export function useRunNow(): { start: (id: string) => void; isStarting: boolean } {
  const requestIdRef = useRef<string>(undefined)
  // A second tap can come before the button is redrawn, or while the run's screen is still sliding in.
  const isTakenRef = useRef(false)
  useFocusEffect(
    useCallback(() => {
      isTakenRef.current = false
    }, []),
  )
  const run = useMutation({
    ...runAutomationMutation(),
    onSuccess: started => {
      requestIdRef.current = undefined
      void refreshTopics('automations', 'plans')
      openRun(started.id)
    },
    onError: () => {
      isTakenRef.current = false
    },
  })

  function start(id: string): void {
    if (isTakenRef.current) return
    isTakenRef.current = true
    run.mutate({ path: { id }, body: { requestId: (requestIdRef.current ??= randomUUID()) } })
  }
  return { start, isStarting: run.isPending }
}

export function useDelete(onDeleted: () => void): {
  confirm: (automation: Automation) => Promise<void>
  isDeleting: boolean
} {
  const remove = useMutation({
    ...deleteAutomationMutation(),
    onSuccess: () => {
      onDeleted()
      router.dismissTo('/automations')
      void refreshTopics('automations')
    },
  })

  async function confirm({ id, name }: Automation): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: `Delete “${name}”?`,
      message: 'Its past runs stay in the history.',
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (isConfirmed) remove.mutate({ path: { id } })
  }
  return { confirm, isDeleting: remove.isPending }
}
