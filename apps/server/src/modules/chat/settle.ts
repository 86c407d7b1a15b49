import type { Result } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import type { LookUp } from '@iaa/db'
import { chatDeltas, chatMessages } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import type { CreditHold } from '../plans/index.ts'
import { isAbandoned } from '../plans/index.ts'
import type { ReplyAttempt } from './reply-stream.ts'
import { isUnderWay } from './reply-stream.ts'

export type ReplyEnding = { result: Result; tokens: number; lookUps?: LookUp[] } | { failure: string }

export const INTERRUPTED = 'This reply was interrupted on our side. Please try again.'

async function endReplies(runtime: Runtime, where: SQL | undefined, outcome: ReplyEnding): Promise<void> {
  const ended = await runtime.db
    .update(chatMessages)
    .set(
      'failure' in outcome
        ? { ...outcome, status: 'failed', text: '' }
        : { ...outcome, status: 'done', text: toPlainText(outcome.result) },
    )
    .where(where)
    .returning({ userId: chatMessages.userId, threadId: chatMessages.threadId, messageId: chatMessages.id })
  for (const { userId, ...reply } of ended) {
    await runtime.db.delete(chatDeltas).where(eq(chatDeltas.messageId, reply.messageId))
    if ('failure' in outcome) runtime.realtime.send(userId, 'error', { ...reply, reason: outcome.failure })
    else runtime.realtime.send(userId, 'done', reply)
  }
}

/** Ends an attempt, and its credit with it. The charge stands even if the thread is gone, since its text was shown. */
export function settleReply(
  runtime: Runtime,
  reply: ReplyAttempt,
  credit: CreditHold,
  outcome: ReplyEnding,
): Promise<void> {
  return credit.settle('failure' in outcome ? 'free' : 'charge', () => endReplies(runtime, isUnderWay(reply), outcome))
}

export function failAbandonedReplies(runtime: Runtime): Promise<void> {
  const where = and(eq(chatMessages.status, 'sending'), isAbandoned(chatMessages))
  return runtime.transaction(() => endReplies(runtime, where, { failure: INTERRUPTED }))
}
