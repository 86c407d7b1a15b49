import { note, say, sayAll } from '@iaa/analytics'
import type { Block, Result, Scope, Threshold } from '@iaa/contracts'
import { describeTrigger } from '@iaa/contracts'
import { differenceBy, lowerFirst } from 'es-toolkit'

import type { Runtime } from '../../runtime.ts'
import {
  canWrite,
  figuresForInstructions,
  illustrate,
  ModelFailure,
  noModelNote,
  writeWithModel,
  writingToResult,
} from '../assistant/index.ts'
import type { Observed } from './measures/watched.ts'
import { measure } from './measures/watched.ts'
import { postsBlock } from './measures/wording.ts'
import { readEarlierOutputs, readPostLog } from './memory.ts'
import type { RunInput, RunOutput } from './run-output.ts'

const CUSTOM_TASK = `The creator set up an automation with these instructions, and it is running now. Carry them out for today, in at most 150 words.
Your first sentence is the notification, so make it the finding or the idea itself: no greeting, heading or account summary.
They cannot reply, so ask nothing. What it sent them before is quoted: say what has changed since, and never offer the same idea twice.`

/** When the instructions ask nothing that code can answer, the overview opens with what has moved. */
const SCOPES_BY_NEWS: Scope[] = ['insights', 'posts', 'demographics', 'profile']

function describeCrossing(threshold: Threshold, observed: Observed, now: number, postId: string | null): Block[] {
  const { account } = observed
  const seen = measure(threshold, observed, now, ({ id }) => !postId || id === postId)
  return seen
    ? [
        sayAll(seen.sentence, say`You asked to hear ${lowerFirst(describeTrigger(threshold))}.`),
        ...postsBlock(seen.post ? [seen.post] : [], account),
      ]
    : []
}

export async function produceCustom(
  runtime: Runtime,
  { run, automation: { name, trigger, instructions }, user, account }: RunInput,
): Promise<RunOutput> {
  const now = runtime.clock.now().getTime()
  const crossing =
    trigger.type === 'threshold'
      ? describeCrossing(trigger, { account, postLog: await readPostLog(runtime, account) }, now, run.postId)
      : []
  const output = (result: Result, ...after: Block[]): RunOutput => ({
    kind: trigger.type === 'threshold' ? 'alert' : 'report',
    title: name,
    body: { ...result, blocks: [...crossing, ...result.blocks, ...after] },
  })
  const computed = (): Result => figuresForInstructions({ account, now }, SCOPES_BY_NEWS, instructions)
  if (!(await canWrite(runtime))) return output(computed(), noModelNote(runtime))

  try {
    const writing = await writeWithModel(runtime, {
      user,
      account,
      task: CUSTOM_TASK,
      request: instructions,
      evidence: crossing,
      material: { sentBefore: await readEarlierOutputs(runtime, run, user.timeZone) },
      mayLookUp: true,
      isBackground: true,
    })
    const shown = crossing.flatMap(block => (block.type === 'posts' ? block.posts : []))
    return output(
      writingToResult(writing, {
        blocks: illustrate({ ...writing, posts: differenceBy(writing.posts, shown, post => post.id) }),
        evidence: [],
      }),
    )
  } catch (error) {
    if (!(error instanceof ModelFailure) || error.kind === 'restarting') throw error
    const summary =
      error.kind === 'ceiling'
        ? "The AI model had reached this server's limit for the day."
        : "The AI model didn't answer."
    const failed = output(
      computed(),
      note(`${summary} These are the figures behind your instructions, without a written answer.`, 'caution'),
    )
    return { ...failed, failure: { problem: 'model', summary } }
  }
}
