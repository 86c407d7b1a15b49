import { dataAgeStep, lastReadNote, say, withNotice } from '@iaa/analytics'
import type { Result } from '@iaa/contracts'
import type { KeptWording } from '@iaa/db'
import { uniqBy } from 'es-toolkit'

import { modelKind } from '../../config/services.ts'
import type { Runtime } from '../../runtime.ts'
import type { AccountAtTime } from '../assistant/index.ts'
import { listNotes } from '../notes/index.ts'
import { wordIdea } from './briefing/word-idea.ts'
import { dailyBriefing } from './built-in/daily-briefing.ts'
import type { AutomationReport, BriefingContext, BuiltIn } from './built-in/definition.ts'
import { builtInOf } from './built-in/index.ts'
import { produceCustom } from './custom-output.ts'
import { growthDueWith } from './growth-delivery.ts'
import { readMemos, readPostLog } from './memory.ts'
import type { RunInput, RunOutput } from './run-output.ts'

const NO_CONTEXT: BriefingContext = { earlier: [], notes: [], postLog: {} }

function toResult({ lead, blocks, evidence, followUps }: AutomationReport): Result {
  return { blocks: [lead, ...blocks], evidence, followUps, answeredBy: 'analyst' }
}

/** What Home shows until the first briefing has run. */
export function previewBriefing({ account, now }: AccountAtTime): { title: string; body: Result } {
  const report = dailyBriefing.report({ account, now, ...NO_CONTEXT })
  return { title: report.title, body: toResult(report) }
}

type RunSubject = Pick<RunInput, 'automation' | 'user' | 'account'>

async function readBriefingContext(
  runtime: Runtime,
  { automation, user, account }: RunSubject,
  isScheduled: boolean,
): Promise<BriefingContext> {
  const owner = {
    userId: user.id,
    kind: automation.kind,
    automationId: automation.id,
    connectionId: account.connectionId,
  }
  return {
    earlier: await readMemos(runtime, owner, user.timeZone),
    notes: await listNotes(runtime, account.connectionId),
    postLog: await readPostLog(runtime, account),
    growthTracking: isScheduled ? await growthDueWith(runtime, automation, user.id) : undefined,
  }
}

/** Asks the model now about the idea that the briefing due at `dueAt` will have, if nothing changes meanwhile. */
export async function wordAhead(
  runtime: Runtime,
  subject: RunSubject,
  dueAt: number,
): Promise<KeptWording | undefined> {
  if (modelKind(runtime) !== 'connected') return
  const input = { account: subject.account, now: dueAt, ...(await readBriefingContext(runtime, subject, true)) }
  const { idea } = dailyBriefing.report(input)
  return idea && wordIdea(runtime, subject.user, idea, input)
}

async function produceBuiltIn(runtime: Runtime, builtIn: BuiltIn, runInput: RunInput): Promise<RunOutput> {
  const { run, automation, user, account } = runInput
  const input = {
    account,
    now: runtime.clock.now().getTime(),
    automationId: automation.id,
    threshold: automation.threshold,
    countsFrom: run.countsFrom?.getTime(),
    postId: run.postId,
    runId: run.id,
    ...(builtIn === dailyBriefing
      ? await readBriefingContext(runtime, runInput, run.cause === 'schedule')
      : NO_CONTEXT),
  }
  const computed = builtIn.report(input)
  const ideaWording =
    computed.idea &&
    modelKind(runtime) === 'connected' &&
    (await wordIdea(runtime, user, computed.idea, input, runInput.wording))
  const report = ideaWording ? builtIn.report({ ...input, ideaWording }) : computed
  const { title, memo } = report
  return {
    kind: builtIn.inboxKind,
    title,
    body: { ...toResult(report), answeredBy: ideaWording ? 'model' : 'analyst' },
    // Only a scheduled run's count is where the next one starts.
    memo: memo && { ...memo, at: input.now, countedAt: run.cause === 'request' ? undefined : memo.countedAt },
  }
}

export function faultOf(name: string): RunOutput {
  const summary = 'Something went wrong on our side.'
  const body: Result = {
    blocks: [say`${summary} “${name}” will run again as usual, or you can run it now from Automations.`],
    evidence: [],
    answeredBy: 'analyst',
  }
  return { kind: 'notice', title: `“${name}” couldn't finish`, body, failure: { problem: 'fault', summary } }
}

/** Works out a run's output. It writes nothing, so it can be repeated. */
export async function produce(runtime: Runtime, input: RunInput): Promise<RunOutput> {
  const builtIn = builtInOf(input.automation.kind)
  try {
    const output = await (builtIn ? produceBuiltIn(runtime, builtIn, input) : produceCustom(runtime, input))
    const now = runtime.clock.now().getTime()
    const age = dataAgeStep(input.account, now)
    const { blocks, evidence } = withNotice(output.body, input.isStale ? lastReadNote(input.account, now) : null)
    return {
      ...output,
      body: {
        ...output.body,
        blocks,
        evidence: uniqBy([...evidence, age], step => step.label === age.label || step),
      },
    }
  } catch (err) {
    // The job runs again after the restart.
    if (runtime.stopping.aborted) throw err
    runtime.log.error({ err, runId: input.run.id }, 'an automation run failed')
    return faultOf(input.run.name)
  }
}
