import type { Result, ThreadSubject } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'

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
