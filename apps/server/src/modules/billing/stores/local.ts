import type { PlanId } from '@iaa/contracts'
import { Temporal } from 'temporal-polyfill'

import type { Runtime } from '../../../runtime.ts'
import { receiptRefused } from '../refusals.ts'
import type { PurchaseStanding } from './standing.ts'

/** The demo's store: every plan is free of charge, and renews a month from now. */
export function localStanding(runtime: Runtime, userId: string, plan: PlanId): PurchaseStanding {
  if (runtime.settings.APP_MODE !== 'demo') throw receiptRefused('Test purchases work only in the demo.')
  const renewal = Temporal.Instant.fromEpochMilliseconds(runtime.clock.now().getTime())
    .toZonedDateTimeISO('UTC')
    .add({ months: 1 })
  const isActive = plan !== 'free'
  return {
    source: 'local',
    key: userId,
    plan,
    isActive,
    willRenew: isActive,
    isSandbox: true,
    expiresAt: isActive ? new Date(renewal.epochMilliseconds) : null,
  }
}
