import type { PushDevice } from '@iaa/contracts'
import { pushTokens } from '@iaa/db'
import type { SQL } from 'drizzle-orm'
import { and, eq, ne } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import { lockUser } from '../users/index.ts'

/** Selects the user's tokens that a gateway can push to. */
export function phonesOf(userId: string): SQL | undefined {
  return and(eq(pushTokens.userId, userId), ne(pushTokens.platform, 'local'))
}

export async function forgetDevice(runtime: Runtime, sessionId: string): Promise<void> {
  await runtime.db.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId))
}

/** The token replaces this session's last one, and leaves whoever held it before. */
export function registerDevice(
  runtime: Runtime,
  holder: { userId: string; sessionId: string },
  device: PushDevice,
): Promise<void> {
  return runtime.transaction(async () => {
    await lockUser(runtime, holder.userId)
    await forgetDevice(runtime, holder.sessionId)
    await runtime.db
      .insert(pushTokens)
      .values({ ...device, ...holder })
      .onConflictDoUpdate({ target: pushTokens.token, set: { ...device, ...holder } })
  })
}
