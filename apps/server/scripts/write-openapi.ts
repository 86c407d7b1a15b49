import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import process from 'node:process'

import { composeApi } from '../src/app.ts'
import { locateServices } from '../src/config/services.ts'
import { readSettings } from '../src/config/settings.ts'
import { describeApi } from '../src/http/openapi.ts'
import type { Runtime } from '../src/runtime.ts'

// Declaring routes needs only settings, so no database is opened.
const settings = readSettings({})
const api = composeApi({ settings, services: locateServices(settings, 'http://127.0.0.1:3000') } as Runtime)
const file = process.argv[2]!
mkdirSync(dirname(file), { recursive: true })
writeFileSync(file, JSON.stringify(describeApi(api)))
