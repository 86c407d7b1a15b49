import type { Automation, AutomationList, AutomationRunSummary, Usage } from '@iaa/contracts'
import { describeTrigger, PLANS } from '@iaa/contracts'
import Lock from 'lucide-react-native/icons/lock'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { Fragment } from 'react'

import { Button, Column, Icon, Meter, Row, Section, StatusDot, Text, Toggle } from '@/components'
import { SPACE } from '@/theme'

import { AutomationStatus } from './AutomationStatus'
import { GrowthThreshold } from './GrowthThreshold'
import { iconOf, RUN_STATUSES } from './looks'
import { hasRoom } from './room'

interface RowActions {
  isOnline: boolean
  onOpen: (automation: Automation) => void
  onFlip: (id: string, isEnabled: boolean) => void
  onThreshold: (id: string, threshold: number, onFailed?: () => void) => void
}

function AutomationRows({
  automations,
  isOnline,
  onOpen,
  onFlip,
  onThreshold,
}: RowActions & { automations: Automation[] }): ReactNode {
  return automations.map(automation => {
    const { id, name, trigger, lock, isEnabled, threshold, betterThreshold } = automation
    return (
      <Fragment key={id}>
        <Row
          icon={iconOf(automation)}
          title={name}
          detail={describeTrigger(trigger)}
          onPress={() => onOpen(automation)}
          trailing={lock ? <Icon icon={Lock} size={16} tone="secondary" /> : undefined}
          control={
            !lock && <Toggle label={name} isOn={isEnabled} disabled={!isOnline} onChange={isOn => onFlip(id, isOn)} />
          }
        >
          <AutomationStatus automation={automation} />
        </Row>
        {threshold !== null && !lock && (
          <GrowthThreshold
            key={threshold}
            threshold={threshold}
            better={betterThreshold}
            isEditable={isOnline}
            onChange={(next, onFailed) => onThreshold(id, next, onFailed)}
          />
        )}
      </Fragment>
    )
  })
}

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

interface Props extends RowActions {
  list: AutomationList
  usage: RunUsage | undefined
  onCreate: () => void
}

/** Everything above the run history. */
export function AutomationsContent({ list, usage, onCreate, ...actions }: Props): ReactNode {
  const { builtIn, custom, plan } = list
  const customLimit = PLANS[plan].customAutomations
  return (
    <Column gap="lg">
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
          onPress={onCreate}
          style={{ marginTop: SPACE.md }}
        />
      </Section>
    </Column>
  )
}

export function RunRow({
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
