import { spawnSync } from 'node:child_process'
import process from 'node:process'

import { startPostgres } from '@iaa/harness/postgres-server'

await using postgres = await startPostgres()
const { status } = spawnSync('vitest', ['run', '--project', 'api', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
})
process.exitCode = status ?? 1
