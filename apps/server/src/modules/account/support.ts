import type { PlanId, SupportChannel } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'

import type { Settings } from '../../config/settings.ts'

/** A plan with no address of its own uses that of the plan below. */
export function supportChannel(settings: Settings, plan: PlanId): SupportChannel {
  const byRank = [settings.SUPPORT_URL_FREE, settings.SUPPORT_URL_PRO, settings.SUPPORT_URL_ELITE]
  return {
    name: `${PLANS[plan].support} support`,
    url: byRank.slice(0, PLANS[plan].rank + 1).findLast(Boolean) ?? null,
  }
}
