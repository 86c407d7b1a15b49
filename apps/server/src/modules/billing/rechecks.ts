import { DAY_MS, HOUR_MS } from '@iaa/analytics'
import { PLANS } from '@iaa/contracts'
import type { PurchaseRow, UserRow } from '@iaa/db'
import { purchases } from '@iaa/db'
import { lte } from 'drizzle-orm'
import { uniq } from 'es-toolkit'

import type { JobData } from '../../jobs/queue.ts'
import { declareQueue } from '../../jobs/queue.ts'
import type { Runtime } from '../../runtime.ts'
import { addNotice } from '../inbox/index.ts'
import { findUser } from '../users/index.ts'
import { listPurchases, recordStanding } from './purchases.ts'
import { isRefusedReceipt } from './refusals.ts'
import { askAboutPurchase, logStoreFailure } from './stores/ask.ts'
import type { PurchaseStanding } from './stores/standing.ts'

const ASK_AGAIN_MS = HOUR_MS
/** How long past its expiry a plan is kept while its store cannot be reached. */
const OUTAGE_GRACE_MS = 3 * DAY_MS

// The sweep asks again by itself, so the queue need not.
export const recheckQueue = declareQueue<JobData>('purchase-recheck', { retryLimit: 0 })

/** Records a standing, then tells the store. Play allows three days for that, so the daily check makes up for a failure. */
export async function settle(runtime: Runtime, userId: string, standing: PurchaseStanding): Promise<UserRow> {
  const user = await recordStanding(runtime, userId, standing)
  await standing.acknowledge?.().catch((error: unknown) => logStoreFailure(runtime, error))
  return user
}

function currentStanding(runtime: Runtime, purchase: PurchaseRow): Promise<PurchaseStanding> {
  return askAboutPurchase(runtime, purchase).catch((error: unknown) => {
    const isLongExpired = runtime.clock.now().getTime() - purchase.expiresAt!.getTime() > OUTAGE_GRACE_MS
    if (isRefusedReceipt(error) || isLongExpired) return { ...purchase, isActive: false }
    throw error
  })
}

function announceDowngrade(runtime: Runtime, before: UserRow, after: UserRow): Promise<void> {
  return addNotice(runtime, {
    userId: after.id,
    connectionId: null,
    occasion: `plan-ended:${before.plan}:${runtime.clock.now().toISOString().slice(0, 10)}`,
    title: `Your ${PLANS[before.plan].name} plan has ended`,
    text: `You're now on ${PLANS[after.plan].name}. Nothing was deleted: tools and automations past its limits are locked until there is room for them again.`,
  })
}

/** Asks about each of the user's purchases that can still change. One store's outage does not hold up the other's answer. */
export async function recheckPurchases(runtime: Runtime, userId: string): Promise<void> {
  const before = await findUser(runtime, userId)
  const open = (await listPurchases(runtime, userId)).filter(purchase => purchase.checkAt !== null)
  const outcomes = await Promise.allSettled(
    open.map(async purchase => settle(runtime, userId, await currentStanding(runtime, purchase))),
  )
  const after = await findUser(runtime, userId)
  if (before && after && PLANS[after.plan].rank < PLANS[before.plan].rank)
    await announceDowngrade(runtime, before, after)
  const failure = outcomes.find(outcome => outcome.status === 'rejected')
  if (failure) throw failure.reason
}

/** Moving `checkAt` claims a purchase for this worker, and is also the retry if its check fails. */
export function queueDueRechecks(runtime: Runtime): Promise<void> {
  const now = runtime.clock.now()
  return runtime.transaction(async () => {
    const due = await runtime.db
      .update(purchases)
      .set({ checkAt: new Date(now.getTime() + ASK_AGAIN_MS) })
      .where(lte(purchases.checkAt, now))
      .returning({ userId: purchases.userId })
    await runtime.jobs.send(
      recheckQueue,
      ...uniq(due.map(({ userId }) => userId)).map(userId => ({ data: { userId } })),
    )
  })
}
