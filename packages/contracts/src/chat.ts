import { z } from 'zod'

import { BROKEN_LINK } from './errors.ts'
import { postIdSchema } from './posts.ts'
import { resultSchema } from './result.ts'
import { requestIdSchema, visibleText } from './validation.ts'

export const MESSAGE_LENGTH = { min: 1, max: 2000 }

/** A result or a post that a thread discusses. */
export const threadSubjectSchema = z
  .object({ kind: z.enum(['toolRun', 'automationRun', 'inboxItem', 'post']), id: postIdSchema })
  .refine(({ kind, id }) => kind === 'post' || z.uuid().safeParse(id).success, { path: ['id'], error: BROKEN_LINK })
  .meta({ id: 'ThreadSubject' })
export type ThreadSubject = z.infer<typeof threadSubjectSchema>

export const newThreadSchema = z.object({ about: threadSubjectSchema.optional() })
export type NewThread = z.infer<typeof newThreadSchema>

export const chatThreadSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    updatedAt: z.iso.datetime(),
    /** The date and time in the user's zone, ready to show. */
    updatedOn: z.string(),
  })
  .meta({ id: 'ChatThread' })
export type ChatThread = z.infer<typeof chatThreadSchema>

export const chatMessageSchema = z
  .object({
    id: z.uuid(),
    threadId: z.uuid(),
    role: z.enum(['user', 'assistant']),
    status: z.enum(['sending', 'done', 'failed']),
    /** The user's words; a finished reply as Copy gives it; or the markdown of a reply so far. */
    text: z.string(),
    /** While sending, `text` holds every delta before this index. A delta is stored before it is sent, so one fetch after a reconnect leaves no gap. */
    nextDelta: z.int(),
    /** A finished reply. */
    result: resultSchema.nullable(),
    /** Why a reply failed, written for the creator. */
    failure: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'ChatMessage' })
export type ChatMessage = z.infer<typeof chatMessageSchema>

export const messageTextSchema = visibleText('A message', MESSAGE_LENGTH)

export const newMessageSchema = z.object({ text: messageTextSchema, requestId: requestIdSchema })
export type NewMessage = z.infer<typeof newMessageSchema>

/** A computed reply is already done here. A model's is still sending, and its events may arrive before this does. */
export const exchangeSchema = z
  .object({ question: chatMessageSchema, reply: chatMessageSchema })
  .meta({ id: 'Exchange' })
export type Exchange = z.infer<typeof exchangeSchema>

export const startersSchema = z.object({ questions: z.array(z.string()) })

export interface ChatEvents {
  /** Numbered, since deltas can overtake each other between server processes. A retried reply carries on from its `nextDelta`. */
  delta: { threadId: string; messageId: string; index: number; text: string }
  /** What the assistant is looking at while its tools run. It is not stored, and the next delta replaces it. */
  activity: { threadId: string; messageId: string; label: string }
  done: { threadId: string; messageId: string }
  error: { threadId: string; messageId: string; reason: string }
}
