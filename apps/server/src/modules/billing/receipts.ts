import type { Receipt } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'

import { Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { recordStanding } from './purchases.ts'
import { localStanding } from './stores/local.ts'

export function redeemReceipt(runtime: Runtime, userId: string, receipt: Receipt): Promise<UserRow> {
  if (receipt.store !== 'local')
    throw new Refusal(503, 'store_unavailable', 'This server is not set up for that store.')
  return recordStanding(runtime, userId, localStanding(runtime, userId, receipt.plan))
}
