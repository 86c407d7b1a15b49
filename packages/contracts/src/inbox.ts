import { z } from 'zod'

import { resultSchema } from './result.ts'

export const inboxKindSchema = z.enum(['briefing', 'alert', 'report', 'notice'])
export type InboxKind = z.infer<typeof inboxKindSchema>

export const inboxItemSchema = z.object({
  id: z.uuid(),
  kind: inboxKindSchema,
  title: z.string(),
  body: resultSchema,
  isRead: z.boolean(),
  createdAt: z.iso.datetime(),
  /** The date and time in the user's zone, ready to show. */
  createdOn: z.string(),
}).meta({ id: 'InboxItem' })
export type InboxItem = z.infer<typeof inboxItemSchema>
