import { randomUUID } from 'node:crypto'

import { ledger } from '@iaa/db'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import { and, eq, sql } from 'drizzle-orm'

import { needsUpgrade } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { lockUser } from '../users/index.ts'
import type { LedgerEntry } from './ledger.ts'
import { COUNTS, enter, isEntry, LEASE_END } from './ledger.ts'

const RENEW_EVERY_MS = 5000

/** A reserved credit. This process keeps it alive until it is settled; if the process dies, it lapses uncharged. */
export interface CreditHold {
  /**
   * Charges or frees the credit and records how the work ended, in one transaction. If the hold has lapsed, it does
   * neither: the work `isAbandoned`, and may have been retried.
   */
  settle: (how: 'charge' | 'free', record: () => Promise<void>) => Promise<void>
}

function isNew({ outcome, plan }: LedgerEntry): boolean {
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
  if (!isNew(await enter(runtime, userId, 'aiCredits', requestId, leaseId))) return null

  const isOurs = and(isEntry(userId, 'aiCredits', requestId), eq(ledger.leaseId, leaseId), COUNTS)
  let renewal: NodeJS.Timeout | undefined
  runtime.afterCommit(() => {
    renewal = setInterval(
      () => runtime.background.track(runtime.db.update(ledger).set({ leaseUntil: LEASE_END }).where(isOurs)),
      RENEW_EVERY_MS,
    ).unref()
  })

  return {
    async settle(how, record) {
      clearInterval(renewal)
      await runtime.transaction(async () => {
        await lockUser(runtime, userId)
        const { db } = runtime
        const change = how === 'charge' ? db.update(ledger).set({ leaseId: null, leaseUntil: null }) : db.delete(ledger)
        if ((await change.where(isOurs).returning()).length === 0) return
        await record()
        if (how === 'free') runtime.realtime.changed(userId, 'plans')
      })
    },
  }
}

/** A condition for the sweeps that fail unfinished work: no live process holds its credit, and none has charged it. */
export function isAbandoned({ userId, requestId }: Record<'userId' | 'requestId', SQLWrapper>): SQL {
  const isItsEntry = isEntry(userId, 'aiCredits', sql`${requestId}::text`)
  return sql`not exists (select from ${ledger} where ${isItsEntry} and ${COUNTS})`
}
