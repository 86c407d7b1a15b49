import { randomUUID } from 'node:crypto'

import type { QuestionContext } from '@iaa/analytics'
import type { ChatMessage, Exchange, NewMessage } from '@iaa/contracts'
import { toPlainText } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { chatMessages, chatThreads, currentAccountOf } from '@iaa/db'
import { and, eq, sql, TransactionRollbackError } from 'drizzle-orm'

import { Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { requireAccount } from '../instagram/index.ts'
import type { CreditHold } from '../plans/index.ts'
import { chargeCredit, holdCredit } from '../plans/index.ts'
import { lockUser } from '../users/index.ts'
import type { ReplyPlan } from './computed-reply.ts'
import { planReply } from './computed-reply.ts'
import { findExchange, isOwnMessage, requireMessage, toMessage } from './messages.ts'
import { interruptReplies } from './reply-stream.ts'
import { requireThread } from './threads.ts'
import { titleFrom } from './title.ts'
import { startWrittenReply } from './written-reply.ts'

/** Stores both messages and brings their thread to the top, in one statement. False if the request is a repeat or the thread has gone. */
async function storeExchange(
  runtime: Runtime,
  userId: string,
  requestId: string,
  { question, reply }: Exchange,
  context: QuestionContext | null,
): Promise<boolean> {
  const { rows } = (await runtime.db.execute(sql`
    with thread as (
      update ${chatThreads}
      set position = default, title = coalesce(title, ${titleFrom(question.text)}), updated_at = ${question.createdAt},
        context = ${JSON.stringify(context)}::jsonb,
        -- An old thread whose account is in doubt stays so, or it would be purged with this one.
        connection_id = coalesce(connection_id, case when title is null then ${currentAccountOf(userId)} end)
      where id = ${question.threadId}
      returning id, updated_at
    )
    insert into ${chatMessages} (id, user_id, thread_id, request_id, role, status, text, result, created_at)
    select message.id, ${userId}, thread.id, ${requestId}, role, status, text, result, thread.updated_at
    from thread, (values
      (${question.id}::uuid, 'user', 'done', ${question.text}, null),
      (${reply.id}::uuid, 'assistant', ${reply.status}, ${reply.text}, ${reply.result && JSON.stringify(reply.result)}::json)
    ) as message (id, role, status, text, result)
    order by role desc
    on conflict do nothing
    returning id`)) as { rows: unknown[] }
  return rows.length > 0
}

async function repeatExchange(
  runtime: Runtime,
  userId: string,
  threadId: string,
  requestId: string,
): Promise<Exchange> {
  const [exchange] = await Promise.all([
    findExchange(runtime, userId, requestId),
    requireThread(runtime, userId, threadId),
  ])
  if (!exchange)
    throw new Refusal(409, 'request_used', 'That request id has already been used. Send the message with a new one.')
  return exchange
}

/** A computed reply is charged at once, and a model's holds its credit until it ends. Each way takes the user's lock. */
async function payFor(
  runtime: Runtime,
  userId: string,
  requestId: string,
  { result, isFree }: ReplyPlan,
): Promise<{ isNew: boolean; credit?: CreditHold | null }> {
  if (isFree) {
    await lockUser(runtime, userId)
    return { isNew: true }
  }
  if (result) return { isNew: await chargeCredit(runtime, userId, requestId) }
  const credit = await holdCredit(runtime, userId, requestId)
  return { isNew: credit !== null, credit }
}

export async function sendMessage(
  runtime: Runtime,
  user: UserRow,
  threadId: string,
  { text, requestId }: NewMessage,
): Promise<Exchange> {
  const [thread, account] = await Promise.all([
    requireThread(runtime, user.id, threadId),
    requireAccount(runtime, user),
  ])
  const now = runtime.clock.now()
  const previous = thread.context as QuestionContext | null
  const plan = await planReply(runtime, { account, now: now.getTime() }, text, thread)
  const { result, context } = plan
  const blank = {
    threadId,
    status: 'done',
    text: '',
    nextDelta: 0,
    result: null,
    failure: null,
    createdAt: now.toISOString(),
  } as const
  const exchange: Exchange = {
    question: { ...blank, id: randomUUID(), role: 'user', text },
    reply: {
      ...blank,
      id: randomUUID(),
      role: 'assistant',
      ...(result ? { result, text: toPlainText(result) } : { status: 'sending' }),
    },
  }

  try {
    await runtime.transaction(async () => {
      const { isNew, credit } = await payFor(runtime, user.id, requestId, plan)
      if (!isNew || !(await storeExchange(runtime, user.id, requestId, exchange, context)))
        throw new TransactionRollbackError()
      if (credit)
        startWrittenReply(runtime, {
          user,
          reply: { id: exchange.reply.id, threadId, userId: user.id, attempt: 0 },
          credit,
          previous,
        })
      else runtime.realtime.send(user.id, 'done', { threadId, messageId: exchange.reply.id })
    })
    return exchange
  } catch (error) {
    if (error instanceof TransactionRollbackError) return repeatExchange(runtime, user.id, threadId, requestId)
    throw error
  }
}

/** Writes a failed reply again, under its first request's id. Any other message comes back as it is, so asking twice does no harm. */
export function retryMessage(runtime: Runtime, user: UserRow, id: string): Promise<ChatMessage> {
  return runtime.transaction(async () => {
    await lockUser(runtime, user.id)
    const message = await requireMessage(runtime, user.id, id)
    const credit = message.status === 'failed' && (await holdCredit(runtime, user.id, message.requestId!))
    if (!credit) return toMessage(message)
    const [reply] = await runtime.db
      .update(chatMessages)
      .set({ status: 'sending', failure: null, isStopped: false, attempt: message.attempt + 1 })
      .where(eq(chatMessages.id, id))
      .returning()
    const { context } = await requireThread(runtime, user.id, message.threadId)
    startWrittenReply(runtime, { user, reply: reply!, credit, previous: context as QuestionContext | null })
    return toMessage(reply!)
  })
}

/** Whichever process is writing the reply then ends it. */
export async function stopMessage(runtime: Runtime, userId: string, id: string): Promise<void> {
  await requireMessage(runtime, userId, id)
  await runtime.db
    .update(chatMessages)
    .set({ isStopped: true })
    .where(and(isOwnMessage(userId, id), eq(chatMessages.status, 'sending')))
  interruptReplies(runtime, reply => reply.id === id)
}
