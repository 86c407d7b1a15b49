import type { QuestionContext } from '@iaa/analytics'
import {
  contextOf,
  followUpsFor,
  isDataChip,
  readQuestion,
  relatedFigures,
  say,
  starterQuestions,
} from '@iaa/analytics'
import type { Result } from '@iaa/contracts'
import type { ThreadRow } from '@iaa/db'

import { modelKind } from '../../config/services.ts'
import type { Runtime } from '../../runtime.ts'
import type { AccountAtTime } from '../assistant/index.ts'
import { canWrite, noModelNote } from '../assistant/index.ts'
import { readPostContext } from './subjects.ts'

export interface ReplyPlan {
  /** Null when the model must write the reply. */
  result: Result | null
  /** For the next question in the thread. */
  context: QuestionContext | null
  isFree?: boolean
}

function withoutModel(
  runtime: Runtime,
  { account, now }: AccountAtTime,
  text: string,
  previous: QuestionContext | null,
): ReplyPlan {
  const related = relatedFigures(account, text, previous, now)
  if (related) {
    const blocks = [{ type: 'heading' as const, text: 'Related figures' }, ...related.blocks, noModelNote(runtime)]
    return { result: { ...related, blocks, answeredBy: 'stand-in' }, context: contextOf(related, previous) }
  }
  const blocks = [
    say`I have no figures for that. Tools has captions, prices and pitches, and Automations has schedules and alerts.`,
    noModelNote(runtime),
  ]
  const followUps = starterQuestions(account, now, 3)
  return { result: { blocks, followUps, evidence: [], answeredBy: 'stand-in' }, context: previous, isFree: true }
}

/** With a model, code answers only what is plain or one of its own chips. With none, it answers what it can. */
export async function planReply(
  runtime: Runtime,
  at: AccountAtTime,
  text: string,
  thread: Pick<ThreadRow, 'id' | 'context'>,
): Promise<ReplyPlan> {
  const { account, now } = at
  const previous = thread.context as QuestionContext | null
  const reading = readQuestion(text, previous, account, now)
  // When no other post is being talked about, a thread that opened on one comes back to it.
  const mayMeanPost = !reading.result || reading.queries[0]?.ask === 'comments'
  const opening = mayMeanPost && !previous?.postIds.length && (await readPostContext(runtime, thread.id))
  const { result, context, isPlain } = opening ? readQuestion(text, opening, account, now) : reading
  const hasModel = modelKind(runtime) === 'connected'
  if (result && !hasModel) return { result, context }
  if (result && context && (isPlain || isDataChip(text, account, now)))
    return { result: { ...result, followUps: followUpsFor(account, context.query, now, { hasModel }) }, context }
  return (await canWrite(runtime)) ? { result: null, context: previous } : withoutModel(runtime, at, text, context)
}
