import { cp, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import process from 'node:process'

import { createScratchDatabase } from '@iaa/harness/scratch-database'
import { inject } from 'vitest'

/** With TEST_DATABASE_URL, the API tests run on that PostgreSQL server, each file in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL

/** An empty database: the settings that open it, and a way to remove it. */
export async function createTestDatabase() {
  if (POSTGRES_URL) {
    const { url, remove } = await createScratchDatabase(POSTGRES_URL)
    return { settings: { DATABASE_URL: url }, remove }
  }
  const directory = await mkdtemp(join(tmpdir(), 'iaa-test-'))
  await cp(inject('templateDataDir'), directory, { recursive: true })
  return { settings: { DATA_DIR: directory }, remove: () => rm(directory, { recursive: true }) }
}
