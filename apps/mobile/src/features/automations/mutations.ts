import type { Automation, AutomationList } from '@iaa/contracts'
import type { UseQueryResult } from '@tanstack/react-query'
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { router, useFocusEffect } from 'expo-router'
import { useCallback, useRef } from 'react'

import { updateAutomation } from '@/api'
import {
  deleteAutomationMutation,
  listAutomationsOptions,
  listAutomationsQueryKey,
  runAutomationMutation,
} from '@/api/@tanstack/react-query.gen'
import { askToDelete } from '@/components'
import { queryClient, refreshTopics } from '@/lib/query-client'

type Flip = (id: string, isEnabled: boolean) => void

const SWITCHES = ['automation-switches']

function changed(list: AutomationList, id: string, change: Partial<Automation>): AutomationList {
  const apply = (automation: Automation): Automation =>
    automation.id === id ? { ...automation, ...change } : automation
  return { ...list, builtIn: list.builtIn.map(apply), custom: list.custom.map(apply) }
}

/** A switch shows its new side while that is being saved. The cache holds only what the server said, so a failure moves it back. */
export function useAutomations(): UseQueryResult<AutomationList> {
  const flips = useMutationState({
    filters: { mutationKey: SWITCHES, status: 'pending' },
    select: ({ state }) => state.variables as Pick<Automation, 'id' | 'isEnabled'>,
  })
  return useQuery({
    ...listAutomationsOptions(),
    select: stored => flips.reduce((list, flip) => changed(list, flip.id, flip), stored),
  })
}

export function useSwitch(): Flip {
  const { mutate } = useMutation({
    mutationKey: SWITCHES,
    mutationFn: ({ id, isEnabled }: Pick<Automation, 'id' | 'isEnabled'>) =>
      updateAutomation({ path: { id }, body: { isEnabled }, throwOnError: true }),
    scope: { id: 'automation-switches' },
    onSuccess: ({ data }) =>
      void queryClient.setQueryData<AutomationList>(
        listAutomationsQueryKey(),
        list => list && changed(list, data.id, data),
      ),
    onSettled: () => void refreshTopics('automations'),
  })
  return (id, isEnabled) => mutate({ id, isEnabled })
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
    const isConfirmed = await askToDelete(`Delete “${name}”?`, 'Its past runs stay in the history.')
    if (isConfirmed) remove.mutate({ path: { id } })
  }
  return { confirm, isDeleting: remove.isPending }
}
