import type { AutomationList, AutomationRunSummary, Usage } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import History from 'lucide-react-native/icons/history'
import Lock from 'lucide-react-native/icons/lock'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import type { Loadable } from '@/components'
import { Button, Column, Meter, Page, PagedList, QueryState, Row, Section, StatusDot, Text } from '@/components'
import type { PagedQuery } from '@/lib/use-paged-query'
import { SPACE } from '@/theme'

import type { RowActions } from './AutomationRows'
import { AutomationRows } from './AutomationRows'
import { RUN_STATUSES } from './looks'
import { hasRoom } from './room'

type RunUsage = Pick<Usage, 'automationRuns' | 'resetsOn'>

function Quota({ usage: { automationRuns, resetsOn } }: { usage: RunUsage }): ReactNode {
  const isUsedUp = automationRuns.used >= automationRuns.limit
  return (
    <Column gap="sm">
      <Meter label="Automation runs" {...automationRuns} />
      <Text kind="detail" tone={isUsedUp ? 'caution' : 'secondary'}>
        {isUsedUp
          ? `All used. Runs are skipped until ${resetsOn}.`
          : `Resets ${resetsOn}. A check that finds nothing is free.`}
      </Text>
    </Column>
  )
}

interface OverviewProps extends RowActions {
  list: AutomationList
  banner?: ReactNode
  usage: RunUsage | undefined
  onCreate: (list: AutomationList) => void
}

/** Everything above the run history. */
function Overview({ list, banner, usage, onCreate, ...actions }: OverviewProps): ReactNode {
  const { builtIn, custom, plan } = list
  const customLimit = PLANS[plan].customAutomations
  return (
    <Column gap="lg" style={{ paddingTop: SPACE.sm }}>
      {banner}
      {usage && <Quota usage={usage} />}
      <Section title="Built in">
        {builtIn.some(({ state }) => state === 'snapshot') && (
          <Text kind="detail" tone="secondary">
            These report what changes, and your export never does. They use no runs until you connect Instagram.
          </Text>
        )}
        <AutomationRows automations={builtIn} {...actions} />
      </Section>
      <Section
        title="My automations"
        action={customLimit > 0 && <Text kind="meta" tone="secondary">{`${custom.length} of ${customLimit}`}</Text>}
      >
        <AutomationRows automations={custom} {...actions} />
        {custom.length === 0 && (
          <Text tone="secondary">
            Have anything you would ask in chat sent to you on a schedule, or when a number crosses a line.
          </Text>
        )}
        <Button
          kind="secondary"
          icon={hasRoom(list) ? Plus : Lock}
          label="New automation"
          onPress={() => onCreate(list)}
          style={{ marginTop: SPACE.md }}
        />
      </Section>
      <Section title="Run history" />
    </Column>
  )
}

function RunRow({
  run: { name, summary, status, happenedOn },
  onPress,
}: {
  run: AutomationRunSummary
  onPress: () => void
}): ReactNode {
  const { label, tone } = RUN_STATUSES[status]
  return (
    <Row title={name} detail={summary ?? undefined} onPress={onPress}>
      <StatusDot tone={tone} label={`${label} · ${happenedOn}`} />
    </Row>
  )
}

interface Props extends Omit<OverviewProps, 'list'> {
  list: Loadable<AutomationList>
  runs: PagedQuery<AutomationRunSummary>
  onOpenRun: (id: string) => void
}

export function AutomationsContent({ list, runs, onOpenRun, ...overview }: Props): ReactNode {
  return (
    <Page kind="root" title="Automations" scrolls={false}>
      <QueryState query={list}>
        {automations => (
          <PagedList
            query={runs}
            header={<Overview list={automations} {...overview} />}
            renderItem={run => <RunRow run={run} onPress={() => onOpenRun(run.id)} />}
            empty={{
              icon: History,
              title: 'No runs yet',
              detail: 'Each run appears here with what it found. Open an automation to run it now.',
            }}
          />
        )}
      </QueryState>
    </Page>
  )
}
