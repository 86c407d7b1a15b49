import { randomUUID } from 'node:crypto'

import { ledger } from '@iaa/db'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import { and, eq, sql } from 'drizzle-orm'

import { needsUpgrade } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import type { Entry } from './ledger.ts'
import { COUNTS, enter, isEntry } from './ledger.ts'

const LEASE_END = sql`clock_timestamp() + interval '20 seconds'`
const RENEW_EVERY_MS = 5000

/** A reserved credit. This process keeps it alive until one of these is called; if the process dies, it lapses uncharged. */
export interface CreditHold {
  /** False if the lease had lapsed, in which case the work counts as failed. */
  charge: () => Promise<boolean>
  release: () => Promise<void>
}

function isNew({ outcome, plan }: Entry): boolean {
  if (outcome === 'exhausted') throw needsUpgrade({ kind: 'limit', limit: 'aiCredits' }, plan)
  return outcome === 'entered'
}

/** Charges for work that is already done. False if this request was charged before; refuses with 402 when none is left. */
export async function chargeCredit(runtime: Runtime, userId: string, requestId: string): Promise<boolean> {
  return isNew(await enter(runtime, userId, 'aiCredits', requestId))
}

/** Reserves a credit for work that takes a while. Null if this request is already charged or under way; refuses with 402 when none is left. */
export async function holdCredit(runtime: Runtime, userId: string, requestId: string): Promise<CreditHold | null> {
  const leaseId = randomUUID()
  if (!isNew(await enter(runtime, userId, 'aiCredits', requestId, { id: leaseId, until: LEASE_END }))) return null

  const isOurs = and(isEntry(userId, 'aiCredits', requestId), eq(ledger.leaseId, leaseId), COUNTS)
  let renewal: NodeJS.Timeout | undefined
  runtime.afterCommit(() => {
    renewal = setInterval(
      () => runtime.background.track(runtime.db.update(ledger).set({ leaseUntil: LEASE_END }).where(isOurs)),
      RENEW_EVERY_MS,
    ).unref()
  })

  return {
    async charge() {
      clearInterval(renewal)
      const charged = await runtime.db
        .update(ledger)
        .set({ leaseId: null, leaseUntil: null })
        .where(isOurs)
        .returning({ key: ledger.key })
      return charged.length > 0
    },
    async release() {
      clearInterval(renewal)
      await runtime.db.delete(ledger).where(isOurs)
      runtime.realtime.changed(userId, 'plans')
    },
  }
}

/** A condition for sweeps: no live process holds or has charged this request's credit, so its work was abandoned. */
export function creditHasLapsed(userId: SQLWrapper, requestId: SQLWrapper): SQL {
  return sql`not exists (select from ${ledger} where ${isEntry(userId, 'aiCredits', sql`${requestId}::text`)} and ${COUNTS})`
}
