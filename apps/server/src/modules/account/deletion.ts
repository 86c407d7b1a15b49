import { users } from '@iaa/db'
import { eq } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'

/** Every table cascades from the user's row, sessions and tokens included. Jobs and sockets do not. */
export function deleteAccount(runtime: Runtime, userId: string): Promise<void> {
  return runtime.transaction(async () => {
    await runtime.db.delete(users).where(eq(users.id, userId))
    await runtime.jobs.removeAllOf(userId)
    runtime.realtime.disconnect(userId)
  })
}
