import type { Account } from '@iaa/analytics'
import { dataAgeStep, lastReadNote, note, say, sayAll, withNotice } from '@iaa/analytics'
import type { Block, InboxKind, Result, RunProblem, Threshold } from '@iaa/contracts'
import { describeTrigger, scopeSchema } from '@iaa/contracts'
import type { AutomationRow, AutomationRunRow, UserRow } from '@iaa/db'
import { differenceBy, lowerFirst, uniqBy } from 'es-toolkit'

import { modelKind } from '../../config/services.ts'
import type { Runtime } from '../../runtime.ts'
import type { AccountAtTime } from '../assistant/index.ts'
import {
  canWrite,
  figuresForInstructions,
  illustrate,
  ModelFailure,
  noModelNote,
  writeWithModel,
  writingToResult,
} from '../assistant/index.ts'
import type { CurrentAccount } from '../instagram/index.ts'
import { dailyBriefing } from './built-in/daily-briefing.ts'
import type { BuiltIn, Report } from './built-in/definition.ts'
import { builtInOf } from './built-in/index.ts'
import { postsBlock } from './readings/wording.ts'
import { measure } from './thresholds.ts'

/** A built-in is complete without the model, so it waits only this long for better words. */
const REWORDING_DEADLINE_MS = 60_000
const REWORDING_TASK =
  'You write the opening of a notification. Keep every figure exactly as it is written. Add no fact, advice, greeting or list.'
const CUSTOM_TASK =
  'The creator set up an automation with the instructions below, and it is running now. Carry them out for today: lead with the answer, in at most 150 words. They cannot reply, so ask nothing.'

export interface Outcome {
  kind: InboxKind
  title: string
  body: Result
  advice?: string
  failure?: { problem: RunProblem; summary: string }
}

interface Order {
  run: AutomationRunRow
  automation: AutomationRow
  user: UserRow
  account: CurrentAccount
  recentAdvice: string[]
  /** The sync before this run failed, so the data is from an earlier one. */
  isStale: boolean
}

function toResult({ lead, blocks, evidence, followUps }: Report): Result {
  return { blocks: [lead, ...blocks], evidence, followUps, answeredBy: 'analyst' }
}

/** What Home shows until the first briefing has run. */
export function previewBriefing({ account, now }: AccountAtTime): { title: string; body: Result } {
  const report = dailyBriefing.report({ account, now })
  return { title: report.title, body: toResult(report) }
}

/** The model's opening is used only if it keeps every computed figure and gets none wrong. */
async function reword(runtime: Runtime, user: UserRow, report: Report): Promise<Result> {
  const computed = toResult(report)
  const figures = report.lead.figures ?? []
  if (modelKind(runtime) !== 'connected' || figures.length === 0) return computed
  const signal = AbortSignal.timeout(REWORDING_DEADLINE_MS)
  const request = 'Say this to me in two or three warm, plain sentences, with the news first.'
  const writing = await writeWithModel(runtime, {
    user,
    account: null,
    task: REWORDING_TASK,
    request,
    evidence: [report.lead],
    maxTokens: 160,
    isBackground: true,
    signal,
  }).catch((error: unknown) => {
    if (!(error instanceof ModelFailure) && !signal.aborted) throw error
  })
  const isFaithful =
    writing &&
    !writing.isCut &&
    writing.corrected + writing.leftOut === 0 &&
    figures.every(({ display }) => writing.text.includes(display))
  return isFaithful ? { ...computed, ...writingToResult(writing, report) } : computed
}

async function produceBuiltIn(
  runtime: Runtime,
  builtIn: BuiltIn,
  { run, automation, user, account, recentAdvice }: Order,
): Promise<Outcome> {
  const report = builtIn.report({
    account,
    now: runtime.clock.now().getTime(),
    threshold: automation.threshold,
    postId: run.postId,
    recentAdvice,
  })
  return {
    kind: builtIn.inboxKind,
    title: report.title,
    advice: report.advice,
    body: await reword(runtime, user, report),
  }
}

function describeCrossing(threshold: Threshold, account: Account, now: number): Block[] {
  const reading = measure(threshold, account, now)
  return reading
    ? [
        sayAll(reading.sentence, say`You asked to hear ${lowerFirst(describeTrigger(threshold))}.`),
        ...postsBlock(reading.post ? [reading.post] : [], account),
      ]
    : []
}

async function produceCustom(
  runtime: Runtime,
  { automation: { name, trigger, instructions }, user, account }: Order,
): Promise<Outcome> {
  const now = runtime.clock.now().getTime()
  const crossing = trigger.type === 'threshold' ? describeCrossing(trigger, account, now) : []
  const outcome = (result: Result, ...after: Block[]): Outcome => ({
    kind: trigger.type === 'threshold' ? 'alert' : 'report',
    title: name,
    body: { ...result, blocks: [...crossing, ...result.blocks, ...after] },
  })
  const computed = (): Result => figuresForInstructions({ account, now }, scopeSchema.options, instructions)
  if (!(await canWrite(runtime))) return outcome(computed(), noModelNote(runtime))

  try {
    const writing = await writeWithModel(runtime, {
      user,
      account,
      task: CUSTOM_TASK,
      request: instructions,
      evidence: crossing,
      mayLookUp: true,
      isBackground: true,
    })
    const shown = crossing.flatMap(block => (block.type === 'posts' ? block.posts : []))
    return outcome(
      writingToResult(writing, {
        blocks: illustrate({ ...writing, posts: differenceBy(writing.posts, shown, post => post.id) }),
        evidence: [],
      }),
    )
  } catch (error) {
    if (!(error instanceof ModelFailure)) throw error
    const summary =
      error.kind === 'ceiling'
        ? "The AI model had reached this server's limit for the day."
        : "The AI model didn't answer."
    const failed = outcome(
      computed(),
      note(`${summary} These are the figures behind your instructions, without a written answer.`, 'caution'),
    )
    return { ...failed, failure: { problem: 'model', summary } }
  }
}

export function faultOf(name: string): Outcome {
  const summary = 'Something went wrong on our side.'
  const body: Result = {
    blocks: [say`${summary} “${name}” will run again as usual, or you can run it now from Automations.`],
    evidence: [],
    answeredBy: 'analyst',
  }
  return { kind: 'notice', title: `“${name}” couldn't finish`, body, failure: { problem: 'fault', summary } }
}

/** Works out a run's output. It writes nothing, so it can be repeated. */
export async function produce(runtime: Runtime, order: Order): Promise<Outcome> {
  const builtIn = builtInOf(order.automation.kind)
  try {
    const outcome = await (builtIn ? produceBuiltIn(runtime, builtIn, order) : produceCustom(runtime, order))
    const now = runtime.clock.now().getTime()
    const age = dataAgeStep(order.account, now)
    const { blocks, evidence } = withNotice(outcome.body, order.isStale ? lastReadNote(order.account, now) : null)
    return {
      ...outcome,
      body: {
        ...outcome.body,
        blocks,
        evidence: uniqBy([...evidence, age], step => step.label === age.label || step),
      },
    }
  } catch (err) {
    runtime.log.error({ err, runId: order.run.id }, 'an automation run failed')
    return faultOf(order.run.name)
  }
}
