import type { RunCause } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { automationRuns, currentAccountOf } from '@iaa/db'

import type { JobData } from '../../jobs/queue.ts'
import { declareQueue } from '../../jobs/queue.ts'
import type { Runtime } from '../../runtime.ts'
import type { AutomationEntry } from './entries.ts'

export interface RunJob extends JobData {
  runId: string
}

export interface CheckJob extends JobData {
  automationId: string
  dueAt: number
}

// Each death of a worker costs its jobs one try, so there are more than usual.
const PATIENT = { retryLimit: 10, retryDelay: 1, retryDelayMax: 60 }

/** A run that has used up its tries lands here, so that none stays unfinished. */
export const abandonedRunQueue = declareQueue<RunJob>('automation-run-abandoned', PATIENT)
export const runQueue = declareQueue<RunJob>('automation-run', {
  ...PATIENT,
  deadLetter: abandonedRunQueue.config.name,
})
export const checkQueue = declareQueue<CheckJob>('automation-check', PATIENT)
/** Never retried: the run does whatever is left. */
export const prepareQueue = declareQueue<CheckJob>('briefing-preparation', { retryLimit: 0 })

export function priorityOf({ plan }: UserRow): number {
  return PLANS[plan].hasPriority ? 1 : 0
}

export interface RunToQueue {
  entry: AutomationEntry
  cause: RunCause
  /** Unique within the automation. */
  occasion: string
  dueAt: number
  postId?: string | null
  countsFrom?: Date | null
}

/** Makes each run and its job together. An occasion that already has its run is passed over. */
export async function enqueueRuns(runtime: Runtime, requests: RunToQueue[]): Promise<void> {
  if (requests.length === 0) return
  const createdAt = runtime.clock.now()
  const priorities = new Map(requests.map(({ entry: { user } }) => [user.id, priorityOf(user)]))
  await runtime.transaction(async () => {
    const made = await runtime.db
      .insert(automationRuns)
      .values(
        requests.map(
          ({
            entry: {
              automation: { id, userId, kind, name },
            },
            dueAt,
            ...request
          }) => ({
            ...request,
            automationId: id,
            userId,
            connectionId: currentAccountOf(userId),
            kind,
            name,
            dueAt: new Date(dueAt),
            createdAt,
          }),
        ),
      )
      .onConflictDoNothing()
      .returning({ userId: automationRuns.userId, runId: automationRuns.id })
    await runtime.jobs.send(runQueue, ...made.map(data => ({ data, priority: priorities.get(data.userId) })))
  })
}
