import type { PostLabels } from '@iaa/analytics'
import { posts } from '@iaa/db'
import { and, eq, inArray, sql } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import type { LabelSources } from './post-labels.ts'
import { changeStoredAccount } from './stored-account.ts'

export async function readLabelSources(
  runtime: Runtime,
  connectionId: string,
  postIds: string[],
): Promise<Map<string, LabelSources>> {
  const rows = await runtime.db
    .select({ id: posts.id, byModel: posts.labels, byCreator: posts.labelCorrections })
    .from(posts)
    .where(and(eq(posts.connectionId, connectionId), inArray(posts.id, postIds)))
  return new Map(rows.map(({ id, ...sources }) => [id, sources]))
}

/** `labels` is keyed by post id. The creator's corrections are kept apart, so this never touches them. */
export function storeModelLabels(
  runtime: Runtime,
  { userId, connectionId }: { userId: string; connectionId: string },
  labels: Record<string, PostLabels>,
): Promise<void> {
  return changeStoredAccount(runtime, userId, async () => {
    await runtime.db.execute(sql`
      update ${posts} set labels = given.value from jsonb_each(${JSON.stringify(labels)}::text::jsonb) given
      where connection_id = ${connectionId} and id = given.key`)
  })
}
