import type { PaywallReason } from '@iaa/contracts'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { getUsageOptions } from '@/api/@tanstack/react-query.gen'
import { useIsOnline } from '@/lib/connectivity'
import { closePaywall, usePaywall } from '@/lib/paywall'

import { PaywallContent } from './PaywallContent'
import { useStoreChanges, useUpgrading } from './use-billing'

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

  return (
    <PaywallContent
      reason={reason}
      usage={{ ...latest, data: usage }}
      upgrading={upgrading}
      isOnline={isOnline}
      onClose={closePaywall}
    />
  )
}

/** Mounted once for the signed-in app. `openPaywall` shows it. */
export function PaywallSheet(): ReactNode {
  useStoreChanges()
  const { request } = usePaywall()
  return request && <OpenPaywall reason={request.reason} />
}
