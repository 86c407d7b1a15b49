import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import type { Pool } from 'pg'
import type { ConstructorOptions } from 'pg-boss'

import type { Sweep } from '../jobs/sweeper.ts'

interface Rows<Row> {
  rows: Row[]
}

/** What both drivers give for a raw query. */
interface RawRows extends PgQueryResultHKT {
  type: Rows<this['row']>
}

export type Db = PgDatabase<RawRows>

/** An open, migrated database of either kind. */
export interface Connection {
  db: Db
  /** Null for the embedded database. */
  pool: Pool | null
  /** How pg-boss reaches the same database. */
  jobStore: Pick<ConstructorOptions, 'db' | 'backend'>
  /** Upkeep that the database does not do for itself. */
  sweeps: Sweep[]
  close: () => Promise<void>
}
