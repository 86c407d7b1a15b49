import { answerQuery, excerptOf, followUpsFor } from '@iaa/analytics'
import type { Query } from '@iaa/analytics'
import type { Result } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'

import { modelKind } from '../../config/services.ts'
import type { Runtime } from '../../runtime.ts'
import { requireAccount } from '../instagram/index.ts'
import { requirePost } from './details.ts'

/** What a chat about a post opens with. */
export async function introducePost(
  runtime: Runtime,
  user: UserRow,
  id: string,
): Promise<{ title: string; result: Result; createdAt: Date }> {
  const account = await requireAccount(runtime, user)
  const post = requirePost(account, id)
  const createdAt = runtime.clock.now()
  const query: Query = { ask: 'list', filter: { postIds: [id] } }
  const hasModel = modelKind(runtime) === 'connected'
  const followUps = followUpsFor(account, query, createdAt.getTime(), { hasModel })
  const result = { ...answerQuery(account, query, createdAt.getTime()), followUps }
  return { title: `“${excerptOf(post)}”`, result, createdAt }
}
