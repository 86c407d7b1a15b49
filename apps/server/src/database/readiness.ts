import fs from 'node:fs/promises'

import { sql } from 'drizzle-orm'

import type { Settings } from '../config/settings.ts'
import type { Db } from './connection.ts'

/** One file of PostgreSQL's log. */
const LEAST_FREE_BYTES = 16 * 2 ** 20

/** Why the database can't serve, or undefined if it can. The embedded one still answers reads on a full disk. */
export async function findDatabaseProblem(db: Db, { DATABASE_URL, DATA_DIR }: Settings): Promise<string | undefined> {
  if (!DATABASE_URL) {
    const { bavail, bsize } = await fs.statfs(DATA_DIR)
    if (bavail * bsize < LEAST_FREE_BYTES) return "The database's disk is full."
  }
  return db.execute(sql`select 1`).then(
    () => undefined,
    () => 'The database is not answering.',
  )
}
