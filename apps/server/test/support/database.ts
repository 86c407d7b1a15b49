import { randomUUID } from 'node:crypto'
import { cp, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import process from 'node:process'

import { Client } from 'pg'
import { inject } from 'vitest'

/** With TEST_DATABASE_URL, the API tests run on that PostgreSQL server, each file in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL

async function administer(statement) {
  const client = new Client(POSTGRES_URL)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** An empty database: the settings that open it, and a way to remove it. */
export async function createTestDatabase() {
  if (POSTGRES_URL) {
    const name = `test_${randomUUID().replaceAll('-', '')}`
    await administer(`create database ${name}`)
    return { settings: { DATABASE_URL: new URL(name, POSTGRES_URL).href }, remove: () => administer(`drop database ${name} with (force)`) }
  }
  const directory = await mkdtemp(join(tmpdir(), 'iaa-test-'))
  await cp(inject('templateDataDir'), directory, { recursive: true })
  return { settings: { DATA_DIR: directory }, remove: () => rm(directory, { recursive: true }) }
}
