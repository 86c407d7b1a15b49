import process from 'node:process'

import { readSettings, SetupProblem } from './config/settings.ts'
import { startServer } from './server.ts'

try {
  const { runtime, stop } = await startServer(readSettings(process.env))
  console.log(`Instagram AI Assistant (${runtime.settings.APP_MODE}) is ready at ${runtime.services.publicUrl}`)
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void stop().then(() => process.exit()))
}
catch (error) {
  console.error(error instanceof SetupProblem ? error.message : error)
  process.exit(1)
}
