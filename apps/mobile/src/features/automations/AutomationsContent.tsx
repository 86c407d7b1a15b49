import type { AutomationList, AutomationRunSummary, Usage } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import FileText from 'lucide-react-native/icons/file-text'
import History from 'lucide-react-native/icons/history'
import Lock from 'lucide-react-native/icons/lock'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import type { Loadable } from '@/components'
import { Banner, Button, Column, Meter, Page, PagedList, QueryState, Row, Section, StatusDot, Text } from '@/components'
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
  onConnect: () => void
  onCreate: (list: AutomationList) => void
}

/** Everything above the run history. */
function Overview({ list, banner, usage, onCreate, onConnect, ...actions }: OverviewProps): ReactNode {
  const { builtIn, custom, plan } = list
  const customLimit = PLANS[plan].customAutomations
  return (
    <Column gap="lg" style={{ paddingTop: SPACE.sm }}>
      {banner}
      {builtIn.some(({ state }) => state === 'snapshot') && (
        <Banner
          icon={FileText}
          text="Your export never changes, so briefings and alerts have nothing to report."
          action={{ label: 'Connect', onPress: onConnect }}
        />
      )}
      {usage && <Quota usage={usage} />}
      <Section title="Built in">
        <AutomationRows automations={builtIn} {...actions} />
      </Section>
      <Section
        title="My automations"
        action={customLimit > 0 && <Text kind="meta" tone="secondary">{`${custom.length} of ${customLimit}`}</Text>}
      >
        <AutomationRows automations={custom} {...actions} />
        {custom.length === 0 && (
          <Text tone="secondary">Get an answer on a schedule, or an alert when a number crosses a line.</Text>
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
              detail: 'Each run appears here, with what it found.',
            }}
          />
        )}
      </QueryState>
    </Page>
  )
}
