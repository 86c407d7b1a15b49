import { installation } from '@iaa/db'

import type { Settings } from '../config/settings.ts'
import { SetupProblem } from '../config/settings.ts'
import type { Db } from './connection.ts'

/** Stamps a new database with its mode and refuses one of the other mode, so simulated and real data never mix. */
export async function claimInstallation(
  db: Db,
  mode: Settings['APP_MODE'],
  now: Date,
): Promise<typeof installation.$inferSelect> {
  await db.insert(installation).values({ mode, createdAt: now }).onConflictDoNothing()
  const [stamp] = await db.select().from(installation)
  if (stamp?.mode !== mode)
    throw new SetupProblem(`This database was made in ${stamp?.mode} mode and can't be opened in ${mode} mode.`)
  return stamp
}
