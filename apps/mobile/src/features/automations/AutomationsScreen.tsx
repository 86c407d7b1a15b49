import type { Automation, AutomationList } from '@iaa/contracts'
import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { getUsageOptions, listAutomationRunsInfiniteOptions } from '@/api/@tanstack/react-query.gen'
import { ReconnectBanner } from '@/features/connect/ReconnectBanner'
import { useIsOnline } from '@/lib/connectivity'
import { offerMoreRoom, openPaywall } from '@/lib/paywall'
import { usePagedQuery } from '@/lib/use-paged-query'

import { AutomationsContent } from './AutomationsContent'
import { openRun, useAutomations, useSwitch } from './mutations'
import { hasRoom } from './room'
import { useSetGrowthThreshold } from './use-set-growth-threshold'

function openNew(): void {
  router.push('/automations/new')
}

function create(list: AutomationList): void {
  if (hasRoom(list)) openNew()
  else offerMoreRoom('customAutomations', list.plan, openNew)
}

/** A locked custom one still opens, so that it can be read or deleted. */
function open({ id, lock }: Automation): void {
  if (lock?.kind === 'tier') openPaywall(lock)
  else router.push({ pathname: '/automations/[id]', params: { id } })
}

export function AutomationsScreen(): ReactNode {
  return (
    <AutomationsContent
      list={useAutomations()}
      runs={usePagedQuery(listAutomationRunsInfiniteOptions())}
      usage={useQuery(getUsageOptions()).data}
      banner={<ReconnectBanner />}
      isOnline={useIsOnline()}
      onOpen={open}
      onOpenRun={openRun}
      onFlip={useSwitch()}
      onThreshold={useSetGrowthThreshold().save}
      onConnect={() => router.push({ pathname: '/connect', params: { again: 'yes' } })}
      onCreate={create}
    />
  )
}
