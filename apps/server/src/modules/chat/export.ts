import { chatMessages, chatThreads } from '@iaa/db'
import { eq } from 'drizzle-orm'
import { groupBy, pick } from 'es-toolkit'

import type { Runtime } from '../../runtime.ts'

export async function exportChats(runtime: Runtime, userId: string): Promise<object[]> {
  const threads = await runtime.db
    .select()
    .from(chatThreads)
    .where(eq(chatThreads.userId, userId))
    .orderBy(chatThreads.position)
  const messages = await runtime.db
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.userId, userId))
    .orderBy(chatMessages.position)
  const byThread = groupBy(messages, message => message.threadId)
  return threads.map(thread => ({
    ...pick(thread, ['id', 'title', 'updatedAt']),
    messages: (byThread[thread.id] ?? []).map(message =>
      pick(message, ['role', 'status', 'text', 'result', 'createdAt']),
    ),
  }))
}
