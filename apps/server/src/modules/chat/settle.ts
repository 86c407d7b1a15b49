import type { Result } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import { chatDeltas, chatMessages } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import type { CreditHold } from '../plans/index.ts'
import { creditHasLapsed } from '../plans/index.ts'
import { lockUser } from '../users/index.ts'
import type { Attempt } from './relay.ts'
import { isUnderWay } from './relay.ts'

export type Outcome = { result: Result; tokens: number } | { failure: string }

export const INTERRUPTED = 'This reply was interrupted on our side. Please try again.'

async function endReplies(runtime: Runtime, where: SQL | undefined, outcome: Outcome): Promise<void> {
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
export async function settleReply(
  runtime: Runtime,
  reply: Attempt,
  credit: CreditHold,
  outcome: Outcome,
): Promise<void> {
  await runtime
    .transaction(async () => {
      await lockUser(runtime, reply.userId)
      if ('failure' in outcome || !(await credit.charge())) {
        await credit.release()
        return endReplies(runtime, isUnderWay(reply), 'failure' in outcome ? outcome : { failure: INTERRUPTED })
      }
      await endReplies(runtime, isUnderWay(reply), outcome)
    })
    .catch(async (error: unknown) => {
      // Otherwise this process would keep the reservation alive for good.
      await credit.release()
      throw error
    })
}

/** A reply whose process died stops renewing its credit. */
export function failAbandonedReplies(runtime: Runtime): Promise<void> {
  const isAbandoned = and(
    eq(chatMessages.status, 'sending'),
    creditHasLapsed(chatMessages.userId, chatMessages.requestId),
  )
  return runtime.transaction(() => endReplies(runtime, isAbandoned, { failure: INTERRUPTED }))
}
