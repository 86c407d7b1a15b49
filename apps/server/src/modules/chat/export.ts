import { chatMessages, chatThreads } from '@iaa/db'
import { eq } from 'drizzle-orm'
import { pick } from 'es-toolkit'

import { readInBatches } from '../../database/batches.ts'
import type { Runtime } from '../../runtime.ts'

export function exportChats(runtime: Runtime, userId: string): AsyncIterable<object> {
  return readInBatches(runtime, chatThreads, {
    where: eq(chatThreads.userId, userId),
    toItem: thread => ({
      ...pick(thread, ['id', 'title', 'updatedAt']),
      messages: readInBatches(runtime, chatMessages, {
        where: eq(chatMessages.threadId, thread.id),
        toItem: message => pick(message, ['role', 'status', 'text', 'result', 'createdAt']),
      }),
    }),
  })
}
