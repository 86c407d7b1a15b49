import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Pool } from 'pg'
import type { Logger } from 'pino'

import { PATHS } from '../config/paths.ts'
import { SetupProblem } from '../config/settings.ts'
import type { Connection } from './connection.ts'

export async function openPostgres(url: string, poolSize: number, log: Logger): Promise<Connection> {
  const pool = new Pool({ connectionString: url, max: poolSize, connectionTimeoutMillis: 10_000 })
  // Without listeners, a connection that PostgreSQL drops would end the process.
  pool.on('error', err => log.warn({ err }, 'an idle database connection was lost'))
  pool.on('connect', client => client.on('error', err => log.debug({ err }, 'a database connection failed')))

  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupProblem(`DATABASE_URL: could not connect to PostgreSQL (${error.message || error.code}).`)
  })
  try {
    // Processes that start together take turns. Closing the connection frees the lock.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`)
    await migrate(drizzle(client), { migrationsFolder: PATHS.migrations })
  } finally {
    client.release(true)
  }

  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    pool,
    jobStore: { db: { executeSql: (text, values) => pool.query(text, values) } },
    sweeps: [],
    close: () => pool.end(),
  }
}
