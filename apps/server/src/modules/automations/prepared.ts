import { HOUR_MS } from '@iaa/analytics'
import { currentAccountOf, igConnections, preparedBriefings } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm'

import { prepareQuery } from '../../database/prepared.ts'
import type { Runtime } from '../../runtime.ts'
import type { Freshness } from '../instagram/index.ts'
import { syncBeforeRun } from '../instagram/index.ts'

/** How long before its time a briefing may be prepared. */
export const LONGEST_LEAD_MS = HOUR_MS

type Prepared = typeof preparedBriefings.$inferSelect

export function isPreparedFor(userId: string, dueAt: Date): SQL | undefined {
  return and(eq(preparedBriefings.connectionId, currentAccountOf(userId)), eq(preparedBriefings.dueAt, dueAt))
}

const usablePreparation = prepareQuery('usable_preparation', getTableColumns(preparedBriefings), (db, fields) =>
  db
    .select(fields)
    .from(preparedBriefings)
    .innerJoin(igConnections, eq(igConnections.id, preparedBriefings.connectionId))
    .where(
      and(
        eq(igConnections.userId, sql.placeholder('userId')),
        igConnections.isCurrent,
        eq(igConnections.status, 'active'),
        eq(preparedBriefings.dueAt, sql.placeholder('dueAt')),
        gt(preparedBriefings.readAt, sql.placeholder('oldest')),
      ),
    ),
)

/** Syncs for a run, unless that was done ahead for its moment, which the user's runs share. After downtime that is too old. */
export async function syncUnlessPrepared(
  runtime: Runtime,
  userId: string,
  dueAt: Date,
): Promise<{ sync: Freshness; prepared?: Prepared }> {
  const oldest = new Date(runtime.clock.now().getTime() - 2 * LONGEST_LEAD_MS)
  const [prepared] = await usablePreparation(runtime.db, { userId, dueAt, oldest })
  return { sync: prepared ? 'fresh' : await syncBeforeRun(runtime, userId), prepared }
}
