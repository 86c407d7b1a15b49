import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import process from 'node:process'

import { openEmbedded } from '../../src/database/embedded/open.ts'
import { createLogger } from '../../src/logging/logger.ts'

/** Creating an embedded database takes seconds, so it is done once and each test server gets a copy. */
export default async function makeTemplate(project) {
  const directory = await mkdtemp(join(tmpdir(), 'iaa-template-'))
  if (!process.env.TEST_DATABASE_URL) await (await openEmbedded(directory, createLogger('silent'))).close()
  project.provide('templateDataDir', directory)
  return () => rm(directory, { recursive: true })
}
