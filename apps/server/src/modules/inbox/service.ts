import { formatDateTime } from '@iaa/analytics'
import type { InboxItem, InboxKind, Page, PageQuery, Result } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { inboxItems } from '@iaa/db'
import { and, eq } from 'drizzle-orm'

import { readPage } from '../../database/paging.ts'
import type { Runtime } from '../../runtime.ts'

export interface NewInboxItem {
  userId: string
  /** A second item for the same occasion is dropped. */
  occasion: string
  kind: InboxKind
  title: string
  body: Result
}

export async function addInboxItem(runtime: Runtime, item: NewInboxItem): Promise<void> {
  await runtime.db.insert(inboxItems).values({ ...item, createdAt: runtime.clock.now() }).onConflictDoNothing()
  runtime.realtime.changed(item.userId, 'inbox', 'home')
}

/** A few words from the app itself, such as why automations have paused. */
export function addNotice(runtime: Runtime, { text, ...item }: Omit<NewInboxItem, 'kind' | 'body'> & { text: string }): Promise<void> {
  return addInboxItem(runtime, { ...item, kind: 'notice', body: { blocks: [{ type: 'text', text }], evidence: [], answeredBy: 'analyst' } })
}

function toInboxItem({ id, kind, title, body, isRead, createdAt }: typeof inboxItems.$inferSelect, timeZone: string): InboxItem {
  return { id, kind, title, body, isRead, createdAt: createdAt.toISOString(), createdOn: formatDateTime(createdAt, timeZone) }
}

export function listInbox(runtime: Runtime, user: UserRow, page: PageQuery): Promise<Page<InboxItem>> {
  return readPage(runtime.db.select().from(inboxItems), {
    position: inboxItems.position,
    where: eq(inboxItems.userId, user.id),
    page,
    toItem: row => toInboxItem(row, user.timeZone),
  })
}

export function countUnread(runtime: Runtime, userId: string): Promise<number> {
  return runtime.db.$count(inboxItems, and(eq(inboxItems.userId, userId), eq(inboxItems.isRead, false)))
}
