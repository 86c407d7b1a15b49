import type { PaywallReason, Usage } from '@iaa/contracts'
import { explainPaywall } from '@iaa/contracts'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { getUsageOptions } from '@/api/@tanstack/react-query.gen'
import { Button, QueryPlaceholder, Sheet, Text } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { closePaywall, usePaywall } from '@/lib/paywall'

import { upgradesFrom } from './plan-features'
import { UpgradeOffers } from './UpgradeOffers'
import { useStoreChanges, useUpgrading } from './use-billing'

function describeWayOut(reason: PaywallReason, usage: Usage, canUpgrade: boolean): string {
  if (reason.kind === 'limit' && (reason.limit === 'aiCredits' || reason.limit === 'automationRuns'))
    return ` They reset on ${usage.resetsOn}.`
  return canUpgrade ? '' : ' Delete one to make room.'
}

/** If the sheet was closed while the store was working, there is no request left: the creator has moved on. */
function resumeAfterUpgrade(): void {
  const { request } = usePaywall.getState()
  closePaywall()
  request?.onUpgraded?.()
}

function OpenPaywall({ reason }: { reason: PaywallReason }): ReactNode {
  const isOnline = useIsOnline()
  const upgrading = useUpgrading(resumeAfterUpgrade)
  const latest = useQuery(getUsageOptions())
  // The new plan arrives a moment before the sheet closes, and its limits are not the ones that were met.
  const [usage, setUsage] = useState(latest.data)
  if (usage !== latest.data && !upgrading.pending) setUsage(latest.data)

  const plans = upgradesFrom(usage?.plan ?? 'free', reason)
  return (
    <Sheet isOpen title={plans.length > 0 ? 'Upgrade your plan' : 'Limit reached'} onClose={closePaywall}>
      {usage ? (
        <>
          <Text>{explainPaywall(reason, usage.plan) + describeWayOut(reason, usage, plans.length > 0)}</Text>
          {!isOnline && (
            <Text role="alert" kind="label" tone="caution">
              You're offline
            </Text>
          )}
          <UpgradeOffers plans={plans} upgrading={upgrading} />
          {plans.length === 0 && <Button kind="secondary" label="OK" onPress={closePaywall} />}
        </>
      ) : (
        <QueryPlaceholder query={latest} />
      )}
    </Sheet>
  )
}

/** Mounted once for the signed-in app. `openPaywall` shows it. */
export function PaywallSheet(): ReactNode {
  useStoreChanges()
  const { request } = usePaywall()
  return request && <OpenPaywall reason={request.reason} />
}
