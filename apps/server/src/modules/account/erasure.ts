import { automationRuns, chatThreads, igConnections, inboxItems, reports, toolRuns } from '@iaa/db'
import { and, eq, isNull, notExists } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import { findUser, lockUser } from '../users/index.ts'

/** An account's own rows go with it in the database. A row of no one account may quote any, so it goes with the last. */
export async function eraseUnownedRows(runtime: Runtime, userId: string): Promise<void> {
  if (!(await findUser(runtime, userId))) return
  const hasNoAccount = notExists(runtime.db.select().from(igConnections).where(eq(igConnections.userId, userId)))
  await runtime.transaction(async () => {
    await lockUser(runtime, userId)
    for (const table of [chatThreads, toolRuns, automationRuns, inboxItems, reports])
      await runtime.db.delete(table).where(and(eq(table.userId, userId), isNull(table.connectionId), hasNoAccount))
    runtime.realtime.changed(userId, 'chat', 'tools', 'automations', 'inbox', 'home')
  })
}
