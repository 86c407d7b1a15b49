import { explainPaywall, PLANS } from '@iaa/contracts'
import type { AutomationRunRow, UserRow } from '@iaa/db'
import { automationRuns } from '@iaa/db'
import { and, eq, gte, sql } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import { addNotice, deliver, previewOf } from '../inbox/index.ts'
import { loadAccount } from '../instagram/index.ts'
import { chargeRun, readUsage } from '../plans/index.ts'
import { lockUser } from '../users/index.ts'
import { checkThresholds } from './checks.ts'
import { lockOf } from './entries.ts'
import { deliverGrowthAlert } from './growth-delivery.ts'
import { syncUnlessPrepared } from './prepared.ts'
import { faultOf, produce } from './produce.ts'
import type { RunJob } from './queues.ts'
import type { RunOutput } from './run-output.ts'
import { pauseUntilConnected } from './timetable.ts'
import type { RunWithOwner } from './unfinished-run.ts'
import { IS_UNFINISHED, loadWork, updateUnfinished } from './unfinished-run.ts'

// A job may be repeated, even beside a worker that was given up for dead. So each step below changes
// the run only while it is unfinished, in the same transaction as its charge or its delivery.

/** Ends a run that cannot go ahead. One that an earlier try has already charged is a failure instead, since it counts. */
function skip(
  runtime: Runtime,
  run: AutomationRunRow,
  reason: Pick<AutomationRunRow, 'problem' | 'summary'>,
): Promise<void> {
  return runtime.transaction(async () => {
    await lockUser(runtime, run.userId)
    await runtime.db
      .update(automationRuns)
      .set({ ...reason, status: sql`case when ${automationRuns.countsToQuota} then 'failed' else 'skipped' end` })
      .where(and(eq(automationRuns.id, run.id), IS_UNFINISHED))
    await deliverGrowthAlert(runtime, run)
    runtime.realtime.changed(run.userId, 'automations')
  })
}

async function skipForQuota(runtime: Runtime, run: AutomationRunRow, user: UserRow): Promise<void> {
  const {
    period,
    resetsOn,
    automationRuns: { limit },
  } = await readUsage(runtime, user)
  const isExplained =
    (await runtime.db.$count(
      automationRuns,
      and(
        eq(automationRuns.userId, user.id),
        eq(automationRuns.quotaPeriod, period),
        gte(automationRuns.quotaLimit, limit),
      ),
    )) > 0
  const summary = `You had used all ${limit} of this month's automation runs.`
  await updateUnfinished(runtime, run, {
    status: 'skipped',
    problem: 'quota',
    summary,
    startedAt: null,
    countsToQuota: false,
    quotaPeriod: period,
    quotaLimit: limit,
  })
  runtime.realtime.changed(user.id, 'automations')
  await deliverGrowthAlert(runtime, run)
  if (isExplained) return
  const { name, isFairUse } = PLANS[user.plan]
  await addNotice(runtime, {
    userId: user.id,
    connectionId: null,
    occasion: `runs-used-up:${period}:${limit}`,
    title: "You've used this month's automation runs",
    text:
      `“${run.name}” was skipped because you've used all ${limit} runs that ${name} includes each month. ` +
      `Automations start again by themselves on ${resetsOn}${isFairUse ? '' : ', or as soon as you upgrade'}. ` +
      "Skipped runs don't count.",
    blocks: isFairUse ? [] : [{ type: 'offer', opens: 'plan', label: 'Upgrade', values: {} }],
  })
}

/** Charges the run and marks it as running. False if it is not to go on. */
function start(runtime: Runtime, run: AutomationRunRow): Promise<boolean> {
  return runtime.transaction(async () => {
    const user = await lockUser(runtime, run.userId)
    if (
      !(await updateUnfinished(runtime, run, {
        status: 'running',
        countsToQuota: true,
        startedAt: run.startedAt ?? runtime.clock.now(),
      }))
    )
      return false
    const { outcome } = await chargeRun(runtime, user.id, run.id)
    if (outcome === 'exhausted') await skipForQuota(runtime, run, user)
    return outcome !== 'exhausted'
  })
}

/** Call it under the user's lock. */
async function finish(
  runtime: Runtime,
  { run, automation }: RunWithOwner,
  { kind, title, body, memo, failure }: RunOutput,
): Promise<void> {
  // A custom run's title is only its name, which the history already shows.
  const ending = failure
    ? { status: 'failed' as const, ...failure }
    : { status: 'done' as const, summary: run.kind === 'custom' ? previewOf(body) : title, memo }
  if (!(await updateUnfinished(runtime, run, { ...ending, output: body }))) return
  const isGrowthAlert = run.kind === 'growthTracking' && run.cause === 'condition' && !failure
  if (!isGrowthAlert)
    await deliver(
      runtime,
      {
        userId: run.userId,
        connectionId: run.connectionId,
        occasion: `run:${run.id}`,
        runId: run.id,
        kind,
        title,
        body,
      },
      automation?.delivery ?? 'inapp',
    )
  await deliverGrowthAlert(runtime, run)
  runtime.realtime.changed(run.userId, 'automations', 'home')
}

/** For an output that is already at hand: the charge and the delivery are one commit. */
function startAndFinish(runtime: Runtime, work: RunWithOwner, output: RunOutput): Promise<void> {
  return runtime.transaction(async () => {
    if (await start(runtime, work.run)) await finish(runtime, work, output)
  })
}

export async function performRun(runtime: Runtime, { runId }: RunJob): Promise<void> {
  const work = await loadWork(runtime, runId)
  if (!work) return
  const { run, user, automation } = work
  if (!automation)
    return skip(runtime, run, { problem: 'deleted', summary: 'The automation was deleted before its turn came.' })
  const lock = lockOf({ ...work, automation })
  if (lock) return skip(runtime, run, { problem: 'plan', summary: explainPaywall(lock, user.plan) })

  if (run.status === 'queued')
    runtime.metrics.runLateness.observe((runtime.clock.now().getTime() - run.dueAt.getTime()) / 1000)
  const { sync, prepared } = await syncUnlessPrepared(runtime, user.id, run.dueAt)
  const account = sync !== 'disconnected' && (await loadAccount(runtime, user))
  if (!account) {
    await pauseUntilConnected(runtime, user.id, automation.id)
    return skip(runtime, run, {
      problem: 'connection',
      summary: "Instagram wasn't connected, so there was nothing to read.",
    })
  }
  if (account.connectionId !== run.connectionId)
    return skip(runtime, run, { problem: 'connection', summary: 'Another account was connected before its turn came.' })

  // Whatever may wait for the model is charged first, so that the quota bounds its cost. A preparation has checked that.
  const isQuick = prepared && run.kind !== 'custom'
  if (!isQuick && !(await start(runtime, run))) return
  if (run.cause === 'request') runtime.realtime.changed(user.id, 'automations')
  if (work.hasThresholds && run.cause !== 'condition') await checkThresholds(runtime, user.id)
  const isStale = sync === 'stale'
  const output = await produce(runtime, { ...work, automation, account, isStale, wording: prepared?.wording })
  if (isQuick) return startAndFinish(runtime, work, output)
  await runtime.transaction(async () => {
    await lockUser(runtime, user.id)
    await finish(runtime, work, output)
  })
}

/** Ends a run whose every try was cut short. Like any failed run, it counts. */
export async function abandonRun(runtime: Runtime, { runId }: RunJob): Promise<void> {
  const work = await loadWork(runtime, runId)
  if (work) await startAndFinish(runtime, work, faultOf(work.run.name))
}
