import type { PlanId, User } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { users } from '@iaa/db'
import { eq, getTableColumns, sql } from 'drizzle-orm'

import { prepareQuery } from '../../database/prepared.ts'
import { Refusal } from '../../http/refusal.ts'
import type { JobData } from '../../jobs/queue.ts'
import { declareQueue } from '../../jobs/queue.ts'
import type { Runtime } from '../../runtime.ts'
import type { GoogleIdentity } from './google.ts'

/** The user's plan or time zone changed, which moves what is scheduled for them. */
export const userChangedQueue = declareQueue<JobData>('user-changed')

export function toUser({ id, googleSub, email, displayName, timeZone, plan, planRenewsAt }: UserRow): User {
  return { id, googleSub, email, displayName, timeZone, plan, planRenewsAt: planRenewsAt?.toISOString() ?? null }
}

/** The device's zone counts only at sign-up; after that it is the user's setting. */
export async function registerUser(
  runtime: Runtime,
  { sub, email, name }: GoogleIdentity,
  timeZone: string,
): Promise<UserRow> {
  const profile = { email, displayName: name ?? email.split('@')[0]! }
  const [user] = await runtime.db
    .insert(users)
    .values({ ...profile, googleSub: sub, timeZone, createdAt: runtime.clock.now() })
    .onConflictDoUpdate({ target: users.googleSub, set: profile })
    .returning()
  return user!
}

export async function findUser(runtime: Runtime, userId: string): Promise<UserRow | undefined> {
  return (await runtime.db.select().from(users).where(eq(users.id, userId)))[0]
}

/** By id or email address. Google's id is the key, so an address that changed hands can match several. */
export function findUsersNamed(runtime: Runtime, name: string): Promise<UserRow[]> {
  return runtime.db
    .select()
    .from(users)
    .where(sql`${name.trim().toLowerCase()} in (lower(${users.email}), ${users.id}::text)`)
}

function stillExisting(user: UserRow | undefined): UserRow {
  if (!user) throw new Refusal(401, 'signed_out', 'This account was deleted.')
  return user
}

const lockedUser = prepareQuery('locked_user', getTableColumns(users), db =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update'),
)

/** Makes this user's other transactions wait for the current one, so that a limit holds under simultaneous requests. Take it before any other lock. */
export async function lockUser(runtime: Runtime, userId: string): Promise<UserRow> {
  return stillExisting((await lockedUser(runtime.db, { userId }))[0])
}

export function changeUser(
  runtime: Runtime,
  userId: string,
  change: { timeZone: string } | { plan: PlanId; planRenewsAt: Date | null },
): Promise<UserRow> {
  return runtime.transaction(async () => {
    const [user] = await runtime.db.update(users).set(change).where(eq(users.id, userId)).returning()
    await runtime.jobs.send(userChangedQueue, { data: { userId } })
    runtime.realtime.changed(userId, 'users', 'plans', 'home', 'tools', 'automations')
    return stillExisting(user)
  })
}
