// Runs jest with a demo server for the app to talk to. Arguments are passed on.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import process from 'node:process'

import { spawnDemoServer } from '@iaa/harness/demo-server'

const server = await spawnDemoServer()
const jest = spawn('jest', ['--forceExit', '--maxWorkers=2', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_SERVER_URL: server.url },
})
const [code] = await once(jest, 'exit').finally(server.remove)
process.exitCode = code ?? 1
