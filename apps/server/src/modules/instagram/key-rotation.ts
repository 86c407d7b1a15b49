import { igConnections } from '@iaa/db'
import { and, eq, notLike } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import { canUnseal, newestKeyPrefix, seal, unseal } from './token-vault.ts'

/** Moves every stored token to the newest key, and logs how far it got. */
export async function resealTokens(runtime: Runtime): Promise<void> {
  const keys = runtime.services.tokenKeys
  const outdated = await runtime.db
    .select({ id: igConnections.id, userId: igConnections.userId, sealed: igConnections.accessTokenEnc })
    .from(igConnections)
    .where(notLike(igConnections.accessTokenEnc, `${newestKeyPrefix(keys)}%`))
  const readable = outdated.filter(({ sealed }) => canUnseal(keys, sealed!))
  for (const { id, userId, sealed } of readable) {
    await runtime.db
      .update(igConnections)
      .set({ accessTokenEnc: seal(keys, userId, unseal(keys, userId, sealed!)) })
      .where(and(eq(igConnections.id, id), eq(igConnections.accessTokenEnc, sealed!)))
  }
  if (readable.length > 0) runtime.log.info({ count: readable.length }, 'tokens moved to the newest key')
  if (readable.length < outdated.length)
    runtime.log.error({ count: outdated.length - readable.length }, 'tokens need a key that TOKEN_KEYS no longer lists')
}
