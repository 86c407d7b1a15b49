import type { QuestionContext } from '@iaa/analytics'
import { contextOf, DAY_MS, formatDateTime } from '@iaa/analytics'
import type { ChatThread, NewThread, Page, PageQuery } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import type { ThreadRow, UserRow } from '@iaa/db'
import { chatMessages, chatThreads, currentAccountOf, shownTo } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, isNotNull, isNull, lt } from 'drizzle-orm'

import { readPage } from '../../database/paging.ts'
import { notFound } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { lockUser } from '../users/index.ts'
import { interruptReplies } from './reply-stream.ts'
import { readSubject } from './subjects.ts'
import { titleFrom } from './title.ts'

function toThread({ id, title, updatedAt }: ThreadRow, timeZone: string): ChatThread {
  return {
    id,
    title: title ?? 'New chat',
    updatedAt: updatedAt.toISOString(),
    updatedOn: formatDateTime(updatedAt, timeZone),
  }
}

function isOwnThread(userId: string, id: string): SQL {
  return and(eq(chatThreads.id, id), shownTo(chatThreads, userId))!
}

export async function requireThread(runtime: Runtime, userId: string, id: string): Promise<ThreadRow> {
  const [thread] = await runtime.db.select().from(chatThreads).where(isOwnThread(userId, id))
  if (!thread) throw notFound('chat')
  return thread
}

export async function getThread(runtime: Runtime, user: UserRow, id: string): Promise<ChatThread> {
  return toThread(await requireThread(runtime, user.id, id), user.timeZone)
}

export function listThreads(runtime: Runtime, user: UserRow, page: PageQuery): Promise<Page<ChatThread>> {
  return readPage(runtime.db.select().from(chatThreads), {
    position: chatThreads.position,
    where: and(shownTo(chatThreads, user.id), isNotNull(chatThreads.title)),
    page,
    toItem: row => toThread(row, user.timeZone),
  })
}

/** A thread about a result opens with a copy of it, which outlives the original and costs nothing. */
export async function createThread(runtime: Runtime, user: UserRow, { about }: NewThread): Promise<ChatThread> {
  const now = runtime.clock.now()
  async function insert(title: string | null, context: QuestionContext | null = null): Promise<ChatThread> {
    const [thread] = await runtime.db
      .insert(chatThreads)
      .values({ userId: user.id, connectionId: currentAccountOf(user.id), title, context, updatedAt: now })
      .returning()
    return toThread(thread!, user.timeZone)
  }
  if (!about) return insert(null)

  const { title, result, createdAt } = await readSubject(runtime, user, about)
  return runtime.transaction(async () => {
    const thread = await insert(titleFrom(`About ${title}`), contextOf(result))
    await runtime.db.insert(chatMessages).values({
      userId: user.id,
      threadId: thread.id,
      role: 'assistant',
      status: 'done',
      text: toPlainText(result),
      result,
      createdAt,
    })
    return thread
  })
}

export async function deleteThread(runtime: Runtime, userId: string, id: string): Promise<void> {
  await runtime.transaction(async () => {
    await lockUser(runtime, userId)
    const deleted = await runtime.db
      .delete(chatThreads)
      .where(isOwnThread(userId, id))
      .returning({ id: chatThreads.id })
    if (deleted.length === 0) throw notFound('chat')
  })
  interruptReplies(runtime, reply => reply.threadId === id)
}

/** A thread whose first message was refused is never listed, so nobody could delete it. */
export async function removeEmptyThreads(runtime: Runtime): Promise<void> {
  await runtime.db
    .delete(chatThreads)
    .where(
      and(isNull(chatThreads.title), lt(chatThreads.updatedAt, new Date(runtime.clock.now().getTime() - 7 * DAY_MS))),
    )
}

/** What "it" and "those" mean to the question reader from here on. */
export async function setThreadContext(runtime: Runtime, id: string, context: QuestionContext | null): Promise<void> {
  await runtime.db.update(chatThreads).set({ context }).where(eq(chatThreads.id, id))
}
