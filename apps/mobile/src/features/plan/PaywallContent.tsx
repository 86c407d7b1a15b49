import type { PaywallReason, Usage } from '@iaa/contracts'
import { explainPaywall } from '@iaa/contracts'
import type { ReactNode } from 'react'

import type { Loadable } from '@/components'
import { Button, QueryState, Sheet, Text } from '@/components'

import { upgradesFrom } from './plan-features'
import { UpgradeOffers } from './UpgradeOffers'
import type { Upgrading } from './use-billing'

function describeWayOut(reason: PaywallReason, usage: Usage, canUpgrade: boolean): string {
  if (reason.kind === 'limit' && (reason.limit === 'aiCredits' || reason.limit === 'automationRuns'))
    return ` They reset on ${usage.resetsOn}.`
  return canUpgrade ? '' : ' Delete one to make room.'
}

interface Props {
  reason: PaywallReason
  usage: Loadable<Usage>
  upgrading: Upgrading
  isOnline: boolean
  onClose: () => void
}

export function PaywallContent({ reason, usage, upgrading, isOnline, onClose }: Props): ReactNode {
  const plans = upgradesFrom(usage.data?.plan ?? 'free', reason)
  return (
    <Sheet isOpen title={plans.length > 0 ? 'Upgrade your plan' : 'Limit reached'} onClose={onClose}>
      <QueryState query={usage}>
        {data => (
          <>
            <Text>{explainPaywall(reason, data.plan) + describeWayOut(reason, data, plans.length > 0)}</Text>
            {!isOnline && (
              <Text role="alert" kind="label" tone="caution">
                You're offline
              </Text>
            )}
            <UpgradeOffers plans={plans} upgrading={upgrading} />
            {plans.length === 0 && <Button kind="secondary" label="OK" onPress={onClose} />}
          </>
        )}
      </QueryState>
    </Sheet>
  )
}
