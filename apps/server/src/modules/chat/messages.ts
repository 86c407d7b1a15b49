import type { ChatMessage, Exchange, Page, PageQuery } from '@iaa/contracts'
import type { MessageRow } from '@iaa/db'
import { chatDeltas, chatMessages } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, getTableColumns, sql } from 'drizzle-orm'

import { readPage } from '../../database/paging.ts'
import { notFound } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { requireThread } from './threads.ts'

/** A message's columns, with the text so far of a reply that is being written. */
const WITH_DELTAS = {
  ...getTableColumns(chatMessages),
  text: sql<string>`case when status = 'sending'
    then (select coalesce(string_agg(text, '' order by index), '') from ${chatDeltas} where message_id = id)
    else text end`,
}

export function toMessage({
  id,
  threadId,
  role,
  status,
  text,
  nextDelta,
  result,
  failure,
  createdAt,
}: Pick<MessageRow, keyof ChatMessage>): ChatMessage {
  return { id, threadId, role, status, text, nextDelta, result, failure, createdAt: createdAt.toISOString() }
}

export function isOwnMessage(userId: string, id: string): SQL {
  return and(eq(chatMessages.id, id), eq(chatMessages.userId, userId))!
}

export async function requireMessage(runtime: Runtime, userId: string, id: string): Promise<MessageRow> {
  const [message] = await runtime.db.select(WITH_DELTAS).from(chatMessages).where(isOwnMessage(userId, id))
  if (!message) throw notFound('message')
  return message
}

export async function listMessages(
  runtime: Runtime,
  userId: string,
  threadId: string,
  page: PageQuery,
): Promise<Page<ChatMessage>> {
  await requireThread(runtime, userId, threadId)
  return readPage(runtime.db.select(WITH_DELTAS).from(chatMessages), {
    position: chatMessages.position,
    where: and(eq(chatMessages.threadId, threadId), eq(chatMessages.userId, userId)),
    page,
    toItem: toMessage,
  })
}

export async function findExchange(runtime: Runtime, userId: string, requestId: string): Promise<Exchange | undefined> {
  const [question, reply] = await runtime.db
    .select(WITH_DELTAS)
    .from(chatMessages)
    .where(and(eq(chatMessages.userId, userId), eq(chatMessages.requestId, requestId)))
    .orderBy(chatMessages.position)
  return question && reply && { question: toMessage(question), reply: toMessage(reply) }
}
