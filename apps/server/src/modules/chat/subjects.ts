import type { QuestionContext } from '@iaa/analytics'
import { contextOf } from '@iaa/analytics'
import type { Result, ThreadSubject } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { chatMessages } from '@iaa/db'
import { eq } from 'drizzle-orm'

import { notFound } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { findAutomationRunResult } from '../automations/index.ts'
import { getInboxItem } from '../inbox/index.ts'
import { introducePost } from '../posts/index.ts'
import { findToolRunResult } from '../tools/index.ts'

/** The result that a thread is to be about, if it is this user's. */
export async function readSubject(
  runtime: Runtime,
  user: UserRow,
  { kind, id }: ThreadSubject,
): Promise<{ title: string; result: Result; createdAt: Date }> {
  if (kind === 'post') return introducePost(runtime, user, id)
  if (kind === 'inboxItem') {
    const { title, body, createdAt } = await getInboxItem(runtime, user, id)
    return { title, result: body, createdAt: new Date(createdAt) }
  }
  const subject = await (kind === 'toolRun' ? findToolRunResult : findAutomationRunResult)(runtime, user.id, id)
  if (!subject) throw notFound('result')
  return subject
}

/** For a thread that opened on one post: the context in which "it" is that post. */
export async function readPostContext({ db }: Runtime, threadId: string): Promise<QuestionContext | null> {
  const [first] = await db
    .select({ result: chatMessages.result })
    .from(chatMessages)
    .where(eq(chatMessages.threadId, threadId))
    .orderBy(chatMessages.position)
    .limit(1)
  const context = first?.result && contextOf(first.result)
  return context?.postIds.length === 1 ? context : null
}
