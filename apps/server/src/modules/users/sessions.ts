import { DAY_MS } from '@iaa/analytics'
import type { UserRow } from '@iaa/db'
import { sessions, users } from '@iaa/db'
import { and, eq, gt, lte, sql } from 'drizzle-orm'

import type { Runtime } from '../../runtime.ts'
import { perRuntime } from '../../runtime.ts'
import { hashSecret, newSecret } from './secrets.ts'

const LIFETIME_MS = 90 * DAY_MS

export interface Session {
  id: string
  user: UserRow
}

const freshExpiry = (): Date => new Date(Date.now() + LIFETIME_MS)

// Prepared once, since every request runs it.
const sessionByHash = perRuntime(({ db }) =>
  db
    .select({ id: sessions.id, expiresAt: sessions.expiresAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)))
    .prepare('session_by_hash'),
)

/** Returns the bearer token. Only its hash is stored. */
export async function openSession(runtime: Runtime, userId: string): Promise<string> {
  const token = newSecret()
  await runtime.db.insert(sessions).values({ userId, tokenHash: hashSecret(token), expiresAt: freshExpiry() })
  return token
}

export async function findSession(runtime: Runtime, token: string): Promise<Session | null> {
  const [session] = await sessionByHash(runtime).execute({ tokenHash: hashSecret(token) })
  // A session that is in use never runs out.
  if (session && session.expiresAt.getTime() - Date.now() < LIFETIME_MS / 2)
    await runtime.db.update(sessions).set({ expiresAt: freshExpiry() }).where(eq(sessions.id, session.id))
  return session ?? null
}

export async function closeSession(runtime: Runtime, sessionId: string): Promise<void> {
  await runtime.db.delete(sessions).where(eq(sessions.id, sessionId))
  runtime.realtime.disconnect(sessionId)
}

export async function removeExpiredSessions(runtime: Runtime): Promise<void> {
  await runtime.db.delete(sessions).where(lte(sessions.expiresAt, sql`now()`))
}
