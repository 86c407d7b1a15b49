import type { Result } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import { chatMessages } from '@iaa/db'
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

async function failReplies(runtime: Runtime, where: SQL | undefined, failure: string): Promise<void> {
  const failed = await runtime.db
    .update(chatMessages)
    .set({ status: 'failed', text: '', failure })
    .where(where)
    .returning({ userId: chatMessages.userId, threadId: chatMessages.threadId, messageId: chatMessages.id })
  for (const { userId, ...reply } of failed) runtime.realtime.send(userId, 'error', { ...reply, reason: failure })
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
        return failReplies(runtime, isUnderWay(reply), 'failure' in outcome ? outcome.failure : INTERRUPTED)
      }
      const finished = await runtime.db
        .update(chatMessages)
        .set({ ...outcome, status: 'done', text: toPlainText(outcome.result) })
        .where(isUnderWay(reply))
        .returning({ threadId: chatMessages.threadId, messageId: chatMessages.id })
      finished.forEach(event => runtime.realtime.send(reply.userId, 'done', event))
    })
    .catch(async (error: unknown) => {
      // Otherwise this process would keep the reservation alive for good.
      await credit.release()
      throw error
    })
}

/** A reply whose process died stops renewing its credit. */
export function failAbandonedReplies(runtime: Runtime): Promise<void> {
  return failReplies(
    runtime,
    and(eq(chatMessages.status, 'sending'), creditHasLapsed(chatMessages.userId, chatMessages.requestId)),
    INTERRUPTED,
  )
}
