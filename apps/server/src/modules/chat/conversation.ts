import { chatMessages } from '@iaa/db'
import { and, desc, eq, lt } from 'drizzle-orm'

import { notFound } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import type { Turn } from '../assistant/index.ts'
import type { ReplyAttempt } from './reply-stream.ts'

const MOST_MESSAGES = 17

/** The question that a reply answers, and the turns before it, oldest first. */
export async function readConversation(
  { db }: Runtime,
  { id, threadId }: ReplyAttempt,
): Promise<{ question: string; history: Turn[] }> {
  const own = db.select({ position: chatMessages.position }).from(chatMessages).where(eq(chatMessages.id, id))
  const [question, ...earlier] = await db
    .select({
      role: chatMessages.role,
      text: chatMessages.text,
      result: chatMessages.result,
      lookUps: chatMessages.lookUps,
      createdAt: chatMessages.createdAt,
    })
    .from(chatMessages)
    .where(and(eq(chatMessages.threadId, threadId), lt(chatMessages.position, own)))
    .orderBy(desc(chatMessages.position))
    .limit(MOST_MESSAGES)
  if (!question) throw notFound('chat')
  const history = earlier.flatMap(({ role, result, lookUps, createdAt }, index) =>
    role === 'assistant'
      ? [
          {
            question: earlier[index + 1]?.text ?? null,
            reply: result,
            repliedAt: createdAt.getTime(),
            lookUps: lookUps ?? [],
          },
        ]
      : [],
  )
  return { question: question.text, history: history.reverse() }
}
