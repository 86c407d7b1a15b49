import { resolve } from 'node:path'

import { Client } from 'pg'

import type { Diagnosis } from '../../config/diagnosis.ts'
import type { Settings } from '../../config/settings.ts'

const subject = 'Database'

async function inspect(client: Client, mode: Settings['APP_MODE']): Promise<Diagnosis> {
  const { rows } = await client.query<{ version: string; mayCreate: boolean; isStamped: boolean }>(
    `select current_setting('server_version') as version,
       has_database_privilege(current_database(), 'create') and has_schema_privilege('public', 'create') as "mayCreate",
       to_regclass('installation') is not null as "isStamped"`,
  )
  const { version, mayCreate, isStamped } = rows[0]!
  const stamp = isStamped ? (await client.query<{ mode: string }>('select mode from installation')).rows[0] : undefined
  if (stamp && stamp.mode !== mode) {
    const detail = `It was made in ${stamp.mode} mode, and APP_MODE is ${mode}. Point DATABASE_URL at another database.`
    return { subject, verdict: 'failed', detail }
  }
  return mayCreate
    ? { subject, verdict: 'ok', detail: `PostgreSQL ${version} answers, and this user may create the tables.` }
    : {
        subject,
        verdict: 'failed',
        detail: "This user may not create schemas and tables. Make it the database's owner.",
      }
}

/** Only reads, so it is safe beside a running server and before an upgrade. */
export async function checkDatabase({ DATABASE_URL, DATA_DIR, APP_MODE }: Settings): Promise<Diagnosis> {
  if (!DATABASE_URL) {
    const detail = `The demo uses the embedded one in ${resolve(DATA_DIR)}. Set DATABASE_URL to use PostgreSQL.`
    return { subject, verdict: 'skipped', detail }
  }
  const client = new Client({ connectionString: DATABASE_URL, connectionTimeoutMillis: 10_000, query_timeout: 10_000 })
  try {
    await client.connect()
    return await inspect(client, APP_MODE)
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException
    const detail = `Could not use PostgreSQL (${message || code}). Check the host, user, password and name in DATABASE_URL.`
    return { subject, verdict: 'failed', detail }
  } finally {
    await client.end()
  }
}
