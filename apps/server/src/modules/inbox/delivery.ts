import { DAY_MS } from '@iaa/analytics'
import type { InboxKind, Result } from '@iaa/contracts'
import { inboxItems, pushTokens } from '@iaa/db'
import { and, eq, exists, lt, not, sql } from 'drizzle-orm'

import type { JobData } from '../../jobs/queue.ts'
import { declareQueue } from '../../jobs/queue.ts'
import type { Runtime } from '../../runtime.ts'
import { phonesOf } from './devices.ts'
import type { Push } from './gateway.ts'
import { pushToDevice } from './gateway.ts'
import { previewOf, shorten } from './preview.ts'

const PUSH_TITLE_LENGTH = 80
/** Longer than a push's job can wait, since a push that fails lists its item after all. */
const UNLISTED_KEPT_MS = 30 * DAY_MS

export interface NewInboxItem {
  userId: string
  /** The Instagram account that it is about, or null if it is about none. */
  connectionId: string | null
  /** A second item for the same occasion is dropped, and is not pushed. */
  occasion: string
  kind: InboxKind
  title: string
  body: Result
  /** The automation run that holds the same text. A tap on a push-only delivery opens it. */
  runId?: string
}

interface PushJob extends JobData {
  itemId: string
}

export const pushQueue = declareQueue<PushJob>('push', { retryLimit: 4 })

/**
 * Joins the caller's transaction; the push follows in a job. A push-only item is stored unlisted, and is listed
 * after all when there is no gateway, no phone to push to, no run to open, or the push fails.
 */
export function deliver(runtime: Runtime, item: NewInboxItem, method: 'push' | 'inapp' | 'both'): Promise<void> {
  return runtime.transaction(async () => {
    const willPush =
      method !== 'inapp' && runtime.services.pushGatewayUrl
        ? exists(
            runtime.db
              .select({ one: sql`1` })
              .from(pushTokens)
              .where(phonesOf(item.userId)),
          )
        : sql`false`
    const [stored] = await runtime.db
      .insert(inboxItems)
      .values({
        ...item,
        preview: previewOf(item.body),
        isListed: method === 'push' && item.runId ? not(willPush) : true,
        createdAt: runtime.clock.now(),
      })
      .onConflictDoNothing()
      .returning({ id: inboxItems.id, isListed: inboxItems.isListed, willPush: sql<boolean>`${willPush}` })
    if (stored?.willPush) await runtime.jobs.send(pushQueue, { data: { userId: item.userId, itemId: stored.id } })
    if (stored?.isListed) runtime.realtime.changed(item.userId, 'inbox', 'home')
  })
}

/** A few words from the app itself, such as why automations have paused. They go to the inbox and to the user's phones. */
export function addNotice(
  runtime: Runtime,
  { text, blocks = [], ...item }: Omit<NewInboxItem, 'kind' | 'body'> & { text: string; blocks?: Result['blocks'] },
): Promise<void> {
  return deliver(
    runtime,
    {
      ...item,
      kind: 'notice',
      body: { blocks: [{ type: 'text', text }, ...blocks], evidence: [], answeredBy: 'analyst' },
    },
    'both',
  )
}

/** A push counts as delivered once any of the user's phones takes it. */
export async function pushItem(runtime: Runtime, { userId, itemId }: PushJob): Promise<void> {
  const [item] = await runtime.db.select().from(inboxItems).where(eq(inboxItems.id, itemId))
  if (!item || item.isRead) return
  const push: Push = {
    title: shorten(item.title, PUSH_TITLE_LENGTH),
    message: item.preview,
    target:
      item.isListed || !item.runId ? { opens: 'inboxItem', id: item.id } : { opens: 'automationRun', id: item.runId },
  }
  const phones = await runtime.db.select().from(pushTokens).where(phonesOf(userId))
  const outcomes = await Promise.all(
    phones.map(async phone => {
      const outcome = await pushToDevice(runtime, phone, push)
      if (outcome === 'gone') await runtime.db.delete(pushTokens).where(eq(pushTokens.token, phone.token))
      return outcome
    }),
  )
  if (outcomes.includes('sent')) return
  if (!item.isListed) {
    await runtime.db.update(inboxItems).set({ isListed: true }).where(eq(inboxItems.id, itemId))
    runtime.realtime.changed(userId, 'inbox', 'home')
  }
  if (outcomes.includes('failed')) throw new Error('No phone took the push')
}

/** A push-only item can't be opened: its text stays with its run. */
export async function removeUnlistedItems(runtime: Runtime): Promise<void> {
  const oldest = new Date(runtime.clock.now().getTime() - UNLISTED_KEPT_MS)
  await runtime.db.delete(inboxItems).where(and(not(inboxItems.isListed), lt(inboxItems.createdAt, oldest)))
}
