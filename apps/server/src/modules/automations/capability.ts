import { Refusal } from '../../http/refusal.ts'
import type { Consumer, JobData, Queue } from '../../jobs/queue.ts'
import { consume } from '../../jobs/queue.ts'
import type { Capability, Runtime } from '../../runtime.ts'
import { accountChangedQueue, dayOneReadQueue } from '../instagram/index.ts'
import { userChangedQueue } from '../users/index.ts'
import { checkAfterPost, checkOnSchedule, checkThresholds, forgetOtherAccounts } from './checks.ts'
import { logPosts } from './memory.ts'
import { prepareBriefing, queuePreparations } from './prepare-ahead.ts'
import { abandonedRunQueue, checkQueue, prepareQueue, runQueue } from './queues.ts'
import { automationRoutes } from './routes.ts'
import { abandonRun, performRun } from './run.ts'
import { claimDue } from './sweep.ts'
import { reschedule } from './timetable.ts'

async function followAccount(runtime: Runtime, { userId }: JobData): Promise<void> {
  await forgetOtherAccounts(runtime, userId)
  await reschedule(runtime, userId)
  await logPosts(runtime, userId)
  await checkThresholds(runtime, userId)
  runtime.realtime.changed(userId, 'automations')
}

function consumers(runtime: Runtime): Consumer[] {
  // More than the 54 automations that one user can have, so that a slow account never fills a worker.
  const slots = runtime.settings.DATABASE_URL ? 64 : 8
  const handle = <Data extends JobData>(
    queue: Queue<Data>,
    concurrency: number,
    work: (runtime: Runtime, data: Data) => Promise<unknown>,
  ): Consumer =>
    consume(queue, concurrency, data =>
      work(runtime, data).then(
        () => {},
        (error: unknown) => {
          // The user was deleted meanwhile, which leaves nothing to do.
          if (!(error instanceof Refusal && error.status === 401)) throw error
        },
      ),
    )
  return [
    handle(runQueue, slots + runtime.settings.AI_CONCURRENCY, performRun),
    handle(prepareQueue, runtime.settings.AI_CONCURRENCY + 4, prepareBriefing),
    handle(abandonedRunQueue, 2, abandonRun),
    handle(checkQueue, slots / 2, checkOnSchedule),
    handle(dayOneReadQueue, 4, checkAfterPost),
    handle(accountChangedQueue, 4, followAccount),
    handle(userChangedQueue, 4, (_, { userId }) => reschedule(runtime, userId)),
  ]
}

export const automationsCapability: Capability = {
  routes: automationRoutes,
  consumers,
  sweeps: runtime => [
    { name: 'due-automations', everySeconds: 2, run: () => claimDue(runtime) },
    { name: 'crowded-briefings', everySeconds: 10, run: () => queuePreparations(runtime) },
  ],
}
