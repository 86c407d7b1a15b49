import { formatDay, fromIsoDate, spanAround } from '@iaa/analytics'
import type { PlanId, Usage } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { ledger, users } from '@iaa/db'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import { and, count, eq, lt, sql } from 'drizzle-orm'

import { prepareQuery } from '../../database/prepared.ts'
import type { Runtime } from '../../runtime.ts'
import { lockUser } from '../users/index.ts'
import { currentPeriod } from './period.ts'

export type Meter = typeof ledger.$inferSelect.meter

export interface LedgerEntry {
  /** `repeat`: this key is already charged or reserved. `exhausted`: the plan's limit is reached. */
  outcome: 'entered' | 'repeat' | 'exhausted'
  plan: PlanId
  period: string
}

/** Charged, or reserved under a lease that has not lapsed. */
export const COUNTS: SQL = sql`(${ledger.leaseUntil} is null or ${ledger.leaseUntil} > clock_timestamp())`

export function isEntry(userId: string | SQLWrapper, meter: Meter | SQLWrapper, key: string | SQLWrapper): SQL {
  return and(eq(ledger.userId, userId), eq(ledger.meter, meter), eq(ledger.key, key))!
}

async function beginPeriod(runtime: Runtime, user: UserRow): Promise<string> {
  const { label, endsAt } = currentPeriod(user, runtime.clock.now())
  if (label === user.usagePeriod) return label
  await runtime.db.update(users).set({ usagePeriod: label, usagePeriodEndsAt: endsAt }).where(eq(users.id, user.id))
  // The period that just ended stays, for work that is still under way and for requests that are sent again.
  await runtime.db.delete(ledger).where(and(eq(ledger.userId, user.id), lt(ledger.period, user.usagePeriod ?? '')))
  return label
}

export const LEASE_END: SQL = sql`clock_timestamp() + interval '20 seconds'`

// Counts and writes in one round trip, since every answer waits for this.
const writeEntry = prepareQuery('write_entry', { outcome: sql<LedgerEntry['outcome']>`outcome` }, () => {
  const given = sql.placeholder
  const [userId, meter, key, period] = [given('userId'), given('meter'), given('key'), given('period')]
  return sql`
    with verdict as (
      select case
        when exists (select from ${ledger} where ${isEntry(userId, meter, key)} and ${COUNTS}) then 'repeat'
        when count(*) >= ${given('limit')} then 'exhausted'
        else 'entered' end as outcome
      from ${ledger} where user_id = ${userId} and period = ${period} and meter = ${meter} and ${COUNTS}
    ), written as (
      insert into ${ledger} (user_id, meter, key, period, lease_id, lease_until)
      select ${userId}, ${meter}, ${key}, ${period}, ${given('leaseId')},
        case when ${given('leaseId')}::uuid is not null then ${LEASE_END} end
      from verdict where outcome = 'entered'
      on conflict (user_id, meter, key) do update
        set period = excluded.period, lease_id = excluded.lease_id, lease_until = excluded.lease_until
    )
    select outcome from verdict`
})

/** Charges one credit or run, or with a `leaseId` only reserves it. Atomic, and it joins the caller's transaction. */
export function enter(
  runtime: Runtime,
  userId: string,
  meter: Meter,
  key: string,
  leaseId: string | null = null,
): Promise<LedgerEntry> {
  return runtime.transaction(async () => {
    const user = await lockUser(runtime, userId)
    const period = await beginPeriod(runtime, user)
    const limit = PLANS[user.plan][meter]
    const [verdict] = await writeEntry(runtime.db, { userId, meter, key, period, limit, leaseId })
    const { outcome } = verdict!
    if (outcome === 'entered') runtime.realtime.changed(userId, 'plans')
    return { outcome, plan: user.plan, period }
  })
}

/** Counts an automation run. A run counts from its start, since failed runs count too. */
export function chargeRun(runtime: Runtime, userId: string, occurrence: string): Promise<LedgerEntry> {
  return enter(runtime, userId, 'automationRuns', occurrence)
}

const tally = prepareQuery('tally', { meter: ledger.meter, used: count() }, (db, fields) =>
  db
    .select(fields)
    .from(ledger)
    .where(and(eq(ledger.userId, sql.placeholder('userId')), eq(ledger.period, sql.placeholder('period')), COUNTS))
    .groupBy(ledger.meter),
)

export async function readUsage(runtime: Runtime, user: UserRow): Promise<Usage> {
  const period = currentPeriod(user, runtime.clock.now())
  const tallies = await tally(runtime.db, { userId: user.id, period: period.label })
  const read = (meter: Meter): Usage[Meter] => ({
    used: tallies.find(row => row.meter === meter)?.used ?? 0,
    limit: PLANS[user.plan][meter],
  })
  return {
    plan: user.plan,
    period: period.label,
    resetsAt: period.endsAt.toISOString(),
    // From the label: after a change of zone, the fixed end can fall on the evening before.
    resetsOn: formatDay(spanAround(fromIsoDate(`${period.label}-01`), 'month', 1).first),
    aiCredits: read('aiCredits'),
    automationRuns: read('automationRuns'),
  }
}
