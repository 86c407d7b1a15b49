import { automations, igConnections, preparedBriefings } from '@iaa/db'
import { sql } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import { loadAccount, syncBeforeRun } from '../instagram/index.ts'
import { readUsage } from '../plans/index.ts'
import { findEntry, isActive } from './entries.ts'
import { isPreparedFor, LONGEST_LEAD_MS } from './prepared.ts'
import { wordAhead } from './produce.ts'
import type { CheckJob } from './queues.ts'
import { prepareQueue } from './queues.ts'

// Most creators keep 08:00, so a zone's briefings are all due at once. Their syncs and model calls are done beforehand.
// Nothing is charged or shown early, and a briefing that was not prepared simply does this work at its time.

const MOST_AT_ONCE = 5000

/**
 * Picks only the briefings that could not be out within a minute of their time, at `BRIEFINGS_PER_MINUTE`, if they
 * waited any longer. So each starts as late as it can, and a second worker finds nothing more to pick.
 */
export function queuePreparations(runtime: Runtime): Promise<void> {
  const now = runtime.clock.now()
  const horizon = new Date(now.getTime() + LONGEST_LEAD_MS)
  return runtime.transaction(async () => {
    const { rows } = await runtime.db.execute<CheckJob & Record<string, unknown>>(sql`
      with waiting as (
        select briefing.id, briefing.user_id, account.id as connection_id, next_run_at as due_at,
          row_number() over (order by next_run_at, briefing.id) as place
        from ${automations} briefing
        join ${igConnections} account on account.user_id = briefing.user_id and is_current
        where kind = 'briefing' and next_run_at > ${now} and next_run_at <= ${horizon}
          and not exists (select from ${preparedBriefings} where connection_id = account.id and due_at = next_run_at)
      ), excess as (
        select max(place - ${runtime.settings.BRIEFINGS_PER_MINUTE} * (1 + date_part('epoch', due_at - ${now}) / 60))
        from waiting
      ), picked as (
        insert into ${preparedBriefings} as old (connection_id, due_at)
        select connection_id, due_at from waiting, excess where place <= least(max, ${MOST_AT_ONCE}) order by place
        on conflict (connection_id) do update set due_at = excluded.due_at, read_at = null, wording = null
          where old.due_at <> excluded.due_at
        returning connection_id
      )
      select user_id as "userId", id as "automationId", round(date_part('epoch', due_at) * 1000) as "dueAt"
      from picked join waiting using (connection_id)`)
    await runtime.jobs.send(prepareQueue, ...rows.map(data => ({ data })))
  })
}

export async function prepareBriefing(runtime: Runtime, { userId, automationId, dueAt }: CheckJob): Promise<void> {
  const entry = await findEntry(runtime, userId, { id: automationId })
  if (!entry || !isActive(entry) || entry.automation.nextRunAt?.getTime() !== dueAt) return
  const { used, limit } = (await readUsage(runtime, entry.user)).automationRuns
  if (used >= limit) return

  const readAt = runtime.clock.now()
  const account = (await syncBeforeRun(runtime, userId)) === 'fresh' && (await loadAccount(runtime, entry.user))
  if (!account) return
  const wording = await wordAhead(runtime, { ...entry, account }, dueAt)
  await runtime.db
    .update(preparedBriefings)
    .set({ readAt, wording })
    .where(isPreparedFor(userId, new Date(dueAt)))
}
