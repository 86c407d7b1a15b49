import type { AutomationRun } from '@iaa/contracts'
import { useMutation, useQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useEffect } from 'react'

import { getAutomationRunOptions, markAutomationRunReadMutation } from '@/api/@tanstack/react-query.gen'
import { ReconnectBanner } from '@/features/connect/ReconnectBanner'
import { openReport } from '@/features/results/report'
import { refreshTopics } from '@/lib/query-client'

import { AutomationRunContent } from './AutomationRunContent'

// The socket announces a finished run; this covers a socket that is down.
const POLL_MS = 3000

function remedyFor({ problem, automationId }: AutomationRun): { label: string; onPress: () => void } | undefined {
  if (problem === 'quota' || problem === 'plan') return { label: 'See your plan', onPress: () => router.push('/plan') }
  if (automationId && (problem === 'model' || problem === 'fault'))
    return {
      label: 'Open the automation',
      onPress: () => router.dismissTo({ pathname: '/automations/[id]', params: { id: automationId } }),
    }
}

export function AutomationRunScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useQuery({
    ...getAutomationRunOptions({ path: { id } }),
    refetchInterval: ({ state }) => (state.data?.status === 'queued' || state.data?.status === 'running') && POLL_MS,
  })
  // Its inbox item holds the same text. Offline, the server is told when the connection returns.
  const { mutate: markRead } = useMutation({
    ...markAutomationRunReadMutation(),
    networkMode: 'online',
    meta: { showsOwnError: true },
    onSuccess: () => void refreshTopics('inbox', 'home'),
  })
  const hasOutput = Boolean(query.data?.output)
  useEffect(() => {
    if (hasOutput) markRead({ path: { id } })
  }, [hasOutput, id, markRead])

  return (
    <AutomationRunContent
      run={query}
      banner={<ReconnectBanner />}
      remedy={query.data && remedyFor(query.data)}
      onAsk={() => router.push({ pathname: '/chat/new', params: { about: 'automationRun', id } })}
      onReport={result => openReport('automation', result)}
    />
  )
}
