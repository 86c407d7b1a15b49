import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { getSubscriptionOptions, getUsageOptions } from '@/api/@tanstack/react-query.gen'
import { refreshTopics } from '@/lib/query-client'
import { setLocalPlan, useLocalStore } from '@/services/billing/local-billing'

import type { DemoStore } from './DemoStoreControls'
import { PlanContent } from './PlanContent'
import { useRestoring, useUpgrading } from './use-billing'

export function PlanScreen(): ReactNode {
  const usage = useQuery(getUsageOptions())
  const { data: subscription } = useQuery(getSubscriptionOptions())
  const upgrading = useUpgrading()
  const restoring = useRestoring()
  const demoStore: DemoStore = {
    outcome: useLocalStore(store => store.outcome),
    onOutcome: outcome => useLocalStore.setState({ outcome }),
    onUnsubscribe: subscription?.source === 'local' ? () => setLocalPlan('free') : undefined,
  }
  return (
    <PlanContent
      usage={usage}
      subscription={subscription}
      upgrading={upgrading}
      demoStore={demoStore}
      onRefresh={() => refreshTopics('plans', 'users')}
      {...restoring}
    />
  )
}
