import { automationRuns, automations, chatMessages, chatThreads, inboxItems, reports, toolRuns } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, between, eq, inArray, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import type { Runtime } from '../../runtime.ts'
import { findUser, lockUser } from '../users/index.ts'

/** Each row of these quotes the account that was connected when it was made. */
const DERIVED_TABLES = [toolRuns, automationRuns, inboxItems, reports]

/** Removes what was made from an Instagram account while it was the connected one. The user's own tools and automations stay. */
export async function eraseDerivedData(
  runtime: Runtime,
  { userId, since, until }: { userId: string; since: string; until: string },
): Promise<void> {
  if (!(await findUser(runtime, userId))) return
  const madeThen = (table: { userId: PgColumn; createdAt: PgColumn }): SQL | undefined =>
    and(eq(table.userId, userId), between(table.createdAt, new Date(since), new Date(until)))

  await runtime.transaction(async () => {
    await lockUser(runtime, userId)
    // Whole threads, since a title and later replies can repeat what earlier ones said.
    await runtime.db
      .delete(chatThreads)
      .where(
        inArray(
          chatThreads.id,
          runtime.db.select({ id: chatMessages.threadId }).from(chatMessages).where(madeThen(chatMessages)),
        ),
      )
    for (const table of DERIVED_TABLES) await runtime.db.delete(table).where(madeThen(table))
    await runtime.db
      .update(automations)
      .set({ lastCheck: null, watch: null })
      .where(
        and(
          eq(automations.userId, userId),
          sql`coalesce((${automations.lastCheck}->>'at')::bigint, 0) <= ${Date.parse(until)}`,
        ),
      )
    runtime.realtime.changed(userId, 'chat', 'tools', 'automations', 'inbox', 'home')
  })
}
