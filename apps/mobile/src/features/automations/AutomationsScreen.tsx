import type { Automation } from '@iaa/contracts'
import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import History from 'lucide-react-native/icons/history'
import type { ReactNode } from 'react'

import { getUsageOptions, listAutomationRunsInfiniteOptions } from '@/api/@tanstack/react-query.gen'
import { Column, Page, PagedList, QueryState, Section, useSetGrowthThreshold } from '@/components'
import { ReconnectBanner } from '@/features/connect/ReconnectBanner'
import { useIsOnline } from '@/lib/connectivity'
import { offerMoreRoom, openPaywall } from '@/lib/paywall'
import { usePagedQuery } from '@/lib/use-paged-query'
import { SPACE } from '@/theme'

import { AutomationsContent, RunRow } from './AutomationsContent'
import { openRun, useAutomations, useSwitch } from './mutations'
import { hasRoom } from './room'

function openNew(): void {
  router.push('/automations/new')
}

/** A locked custom one still opens, so that it can be read or deleted. */
function open({ id, lock }: Automation): void {
  if (lock?.kind === 'tier') openPaywall(lock)
  else router.push({ pathname: '/automations/[id]', params: { id } })
}

export function AutomationsScreen(): ReactNode {
  const list = useAutomations()
  const usage = useQuery(getUsageOptions()).data
  const runs = usePagedQuery(listAutomationRunsInfiniteOptions())
  const isOnline = useIsOnline()
  const flip = useSwitch()
  const threshold = useSetGrowthThreshold()

  return (
    <Page kind="root" title="Automations" scrolls={false}>
      <QueryState query={list}>
        {automations => (
          <PagedList
            query={runs}
            renderItem={run => <RunRow run={run} onPress={() => openRun(run.id)} />}
            empty={{
              icon: History,
              title: 'No runs yet',
              detail: 'Each run appears here with what it found. Open an automation to run it now.',
            }}
            header={
              <Column gap="lg" style={{ paddingTop: SPACE.sm }}>
                <ReconnectBanner />
                <AutomationsContent
                  list={automations}
                  usage={usage}
                  isOnline={isOnline}
                  onOpen={open}
                  onFlip={flip}
                  onThreshold={threshold.save}
                  onCreate={() =>
                    hasRoom(automations) ? openNew() : offerMoreRoom('customAutomations', automations.plan, openNew)
                  }
                />
                <Section title="Run history" />
              </Column>
            }
          />
        )}
      </QueryState>
    </Page>
  )
}
