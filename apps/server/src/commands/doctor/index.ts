import { mkdtempDisposable } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import type { Diagnosis } from '../../config/diagnosis.ts'
import type { Settings } from '../../config/settings.ts'
import { checkModels } from '../../modules/assistant/index.ts'
import { startServer } from '../../server.ts'
import { checkDatabase } from './database.ts'
import { checkMeta } from './meta.ts'
import { checkPush } from './push.ts'

async function* examine(settings: Settings): AsyncGenerator<Diagnosis> {
  yield await checkDatabase(settings)
  yield await checkPush(settings)
  // The server's own clients do the rest, on a database of their own, so that the operator's is never migrated.
  await using scratch = await mkdtempDisposable(join(tmpdir(), 'iaa-doctor-'))
  const { runtime, stop } = await startServer({
    ...settings,
    DATABASE_URL: undefined,
    DATA_DIR: scratch.path,
    LOG_LEVEL: 'silent',
  })
  try {
    yield await checkMeta(runtime)
    yield* checkModels(runtime)
  } finally {
    await stop()
  }
}

/** Prints each finding as it comes. Resolves to whether nothing failed. */
export async function runDoctor(settings: Settings, print: (line: string) => void): Promise<boolean> {
  let failures = 0
  for await (const { subject, verdict, detail } of examine(settings)) {
    if (verdict === 'failed') failures++
    const label = verdict === 'failed' ? 'FAILED' : verdict
    print(`${label.padEnd(9)}${subject}: ${detail.replaceAll('\n', `\n${' '.repeat(9)}`)}`)
  }
  print(failures === 0 ? '\nNothing failed.' : `\n${failures} failed.`)
  return failures === 0
}
