import type { Automation } from '@iaa/contracts'
import { describeTrigger } from '@iaa/contracts'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { Fragment } from 'react'

import { Icon, Row, Toggle } from '@/components'

import { AutomationStatus } from './AutomationStatus'
import { GrowthThreshold } from './GrowthThreshold'
import { iconOf } from './looks'

export interface RowActions {
  isOnline: boolean
  onOpen: (automation: Automation) => void
  onFlip: (id: string, isEnabled: boolean) => void
  onThreshold: (id: string, threshold: number, onFailed?: () => void) => void
}

export function AutomationRows({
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
