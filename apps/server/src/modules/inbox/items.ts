import { formatDateTime } from '@iaa/analytics'
import type { InboxItem, InboxSummary, SummaryPage, SummaryQuery } from '@iaa/contracts'
import type { InboxRow, UserRow } from '@iaa/db'
import { inboxItems, shownTo } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, getTableColumns, not } from 'drizzle-orm'
import { omit } from 'es-toolkit'

import { readInBatches } from '../../database/batches.ts'
import { readPage, unlessHeld } from '../../database/paging.ts'
import { notFound } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'

const SUMMARY_COLUMNS = omit(getTableColumns(inboxItems), ['body'])

function listedFor(userId: string, ...conditions: SQL[]): SQL | undefined {
  return and(shownTo(inboxItems, userId), eq(inboxItems.isListed, true), ...conditions)
}

function toHeading(row: Omit<InboxRow, 'body'>, { timeZone }: UserRow): Omit<InboxItem, 'body'> {
  const { id, kind, title, preview, runId, isRead, createdAt } = row
  const createdOn = formatDateTime(createdAt, timeZone)
  return { id, kind, title, preview, runId, isRead, createdAt: createdAt.toISOString(), createdOn }
}

function toInboxItem(row: InboxRow, user: UserRow): InboxItem {
  return { ...toHeading(row, user), body: row.body }
}

function found(row: InboxRow | undefined): InboxRow {
  if (!row) throw notFound('inbox item')
  return row
}

export async function listInbox(
  runtime: Runtime,
  user: UserRow,
  page: SummaryQuery,
): Promise<SummaryPage<InboxSummary>> {
  const items = await readPage(runtime.db.select(SUMMARY_COLUMNS).from(inboxItems), {
    position: inboxItems.position,
    where: listedFor(user.id),
    page,
    toItem: row => ({ ...toHeading(row, user), position: row.position }),
  })
  return unlessHeld(items, page)
}

/** Refuses with 404 unless the item is in this user's inbox. */
export async function getInboxItem(runtime: Runtime, user: UserRow, id: string): Promise<InboxItem> {
  const [row] = await runtime.db
    .select()
    .from(inboxItems)
    .where(listedFor(user.id, eq(inboxItems.id, id)))
  return toInboxItem(found(row), user)
}

export function exportInbox(runtime: Runtime, user: UserRow): AsyncIterable<InboxItem> {
  return readInBatches(runtime, inboxItems, {
    where: and(eq(inboxItems.userId, user.id), inboxItems.isListed),
    newestFirst: true,
    toItem: row => toInboxItem(row, user),
  })
}

export function countUnread(runtime: Runtime, userId: string): Promise<number> {
  return runtime.db.$count(inboxItems, listedFor(userId, not(inboxItems.isRead)))
}

export async function setRead(runtime: Runtime, user: UserRow, id: string, isRead: boolean): Promise<InboxItem> {
  const [row] = await runtime.db
    .update(inboxItems)
    .set({ isRead })
    .where(listedFor(user.id, eq(inboxItems.id, id)))
    .returning()
  const item = toInboxItem(found(row), user)
  runtime.realtime.changed(user.id, 'inbox', 'home')
  return item
}

/** For when a run's own page is read, which holds the same text. */
export async function markRunRead(runtime: Runtime, userId: string, runId: string): Promise<void> {
  await runtime.db
    .update(inboxItems)
    .set({ isRead: true })
    .where(listedFor(userId, eq(inboxItems.runId, runId)))
  runtime.realtime.changed(userId, 'inbox', 'home')
}

export async function markAllRead(runtime: Runtime, userId: string): Promise<void> {
  await runtime.db
    .update(inboxItems)
    .set({ isRead: true })
    .where(listedFor(userId, not(inboxItems.isRead)))
  runtime.realtime.changed(userId, 'inbox', 'home')
}
