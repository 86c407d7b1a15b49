import { DAY_MS, formatDate } from '@iaa/analytics'
import type { PlanId, Subscription } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import type { PurchaseRow, UserRow } from '@iaa/db'
import { purchases } from '@iaa/db'
import { eq } from 'drizzle-orm'
import { orderBy, pick } from 'es-toolkit'

import type { Runtime } from '../../runtime.ts'
import { changeUser, lockUser } from '../users/index.ts'
import { purchaseTaken } from './refusals.ts'
import type { PurchaseStanding } from './stores/standing.ts'

// Both stores keep retrying a failed payment for up to 60 days, and may revive the purchase in that time.
const REVIVAL_MS = 60 * DAY_MS
const PURCHASE_ID = [purchases.source, purchases.key]

function nextCheck({ source, expiresAt }: PurchaseStanding, now: Date): Date | null {
  if (!expiresAt || now.getTime() - expiresAt.getTime() > REVIVAL_MS) return null
  const tomorrow = new Date(now.getTime() + DAY_MS)
  return source === 'local' || (expiresAt > now && expiresAt < tomorrow) ? expiresAt : tomorrow
}

export function listPurchases(runtime: Runtime, userId: string): Promise<PurchaseRow[]> {
  return runtime.db.select().from(purchases).where(eq(purchases.userId, userId))
}

/** Of two purchases of one plan, the one that is being paid for is the one to show. */
async function bestPurchase(runtime: Runtime, userId: string): Promise<PurchaseRow | undefined> {
  const active = (await listPurchases(runtime, userId)).filter(purchase => purchase.isActive && !purchase.isReplaced)
  return orderBy(
    active,
    [purchase => PLANS[purchase.plan].rank, purchase => purchase.expiresAt?.getTime() ?? 0],
    ['desc', 'desc'],
  )[0]
}

export async function readSubscription(runtime: Runtime, user: UserRow): Promise<Subscription> {
  const best = await bestPurchase(runtime, user.id)
  return {
    plan: user.plan,
    source: best?.source ?? null,
    paidUntil: best?.expiresAt ? formatDate(best.expiresAt, user.timeZone) : null,
    willRenew: best?.willRenew ?? false,
  }
}

async function applyBestPurchase(runtime: Runtime, user: UserRow): Promise<UserRow> {
  const best = await bestPurchase(runtime, user.id)
  const change = { plan: best?.plan ?? 'free', planRenewsAt: best?.willRenew ? best.expiresAt : null }
  const isSame = change.plan === user.plan && change.planRenewsAt?.getTime() === user.planRenewsAt?.getTime()
  return isSame ? user : changeUser(runtime, user.id, change)
}

/** A store's test purchases cost nothing, so they count only for the users whom the operator names. */
export function isUnpaid({ settings }: Runtime, { email }: UserRow, { source, isSandbox }: PurchaseStanding): boolean {
  return (
    isSandbox && source !== 'local' && !settings.SANDBOX_BUYERS.some(name => name.toLowerCase() === email.toLowerCase())
  )
}

/** Stores what a store said, and moves the user to the plan that follows. The first user to present a purchase keeps it. */
export function recordStanding(runtime: Runtime, userId: string, standing: PurchaseStanding): Promise<UserRow> {
  const now = runtime.clock.now()
  return runtime.transaction(async () => {
    const user = await lockUser(runtime, userId)
    const state = {
      ...pick(standing, ['source', 'key', 'plan', 'willRenew', 'isSandbox', 'expiresAt']),
      isActive: standing.isActive && !isUnpaid(runtime, user, standing),
      checkAt: nextCheck(standing, now),
    }
    const saved = await runtime.db
      .insert(purchases)
      .values({ ...state, userId })
      .onConflictDoUpdate({ target: PURCHASE_ID, set: state, setWhere: eq(purchases.userId, userId) })
      .returning({ key: purchases.key })
    if (saved.length === 0) throw purchaseTaken()
    if (standing.replaces) {
      // If another user holds the old purchase, the check that this makes due moves their plan.
      const withdrawal = { isReplaced: true, checkAt: now }
      await runtime.db
        .insert(purchases)
        .values({ ...state, ...withdrawal, key: standing.replaces, userId })
        .onConflictDoUpdate({ target: PURCHASE_ID, set: withdrawal, setWhere: eq(purchases.isReplaced, false) })
    }
    return applyBestPurchase(runtime, user)
  })
}

/** Gives a plan with no end, which no store's answer undoes. `free` takes the grant back. */
export function grantPlan(runtime: Runtime, userId: string, plan: PlanId): Promise<UserRow> {
  return recordStanding(runtime, userId, {
    source: 'operator',
    key: userId,
    plan,
    isActive: plan !== 'free',
    willRenew: false,
    isSandbox: false,
    expiresAt: null,
  })
}

/** Without the keys: a Play purchase token is all that it takes to present a purchase. */
export async function exportPurchases(runtime: Runtime, userId: string): Promise<object[]> {
  return (await listPurchases(runtime, userId)).map(purchase =>
    pick(purchase, ['source', 'plan', 'isActive', 'willRenew', 'expiresAt']),
  )
}
