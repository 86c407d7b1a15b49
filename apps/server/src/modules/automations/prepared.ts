import { HOUR_MS } from '@iaa/analytics'
import { currentAccountOf, preparedBriefings } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, gt } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'

/** How long before its time a briefing may be prepared. */
export const LONGEST_LEAD_MS = HOUR_MS

export type Prepared = typeof preparedBriefings.$inferSelect

export function isPreparedFor(userId: string, dueAt: Date): SQL | undefined {
  return and(eq(preparedBriefings.connectionId, currentAccountOf(userId)), eq(preparedBriefings.dueAt, dueAt))
}

/** What was done ahead for this moment, which the user's other runs of that moment share. After downtime it is too old. */
export async function findPrepared(runtime: Runtime, userId: string, dueAt: Date): Promise<Prepared | undefined> {
  const oldest = new Date(runtime.clock.now().getTime() - 2 * LONGEST_LEAD_MS)
  const [prepared] = await runtime.db
    .select()
    .from(preparedBriefings)
    .where(and(isPreparedFor(userId, dueAt), gt(preparedBriefings.readAt, oldest)))
  return prepared
}
