// Run at each release that changes a table. It saves a small, well-used database, with what the API read from it,
// so that a test can show that every later version still opens it whole.
import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { gzipSync } from 'node:zlib'

import { POSTGRES_PATH, startPostgres } from '@iaa/harness/postgres-server'

import { readSettings } from '../apps/server/src/config/settings.ts'
import { startServer } from '../apps/server/src/server.ts'
import manifest from '../package.json' with { type: 'json' }
import { buyPlan } from '../packages/driver/src/billing.ts'
import { sendMessage, startThread } from '../packages/driver/src/chat.ts'
import { signIn } from '../packages/driver/src/creator.ts'
import { connectInstagram } from '../packages/driver/src/instagram.ts'
import { runTool } from '../packages/driver/src/tools.ts'

const FOLDER = 'apps/server/test/releases'
const EMAIL = 'creator@example.com'

await using postgres = await startPostgres()
const { url, runtime, stop } = await startServer(readSettings({ PORT: '0', DATABASE_URL: postgres.url }), {
  stoppedAt: new Date('2027-01-20T15:00:00Z'),
})
const creator = await signIn(url, { email: EMAIL, timeZone: 'Europe/Lisbon' })
const create = (path: string, body: object): Promise<{ id: string }> => creator.api(path, { method: 'POST', body })

await buyPlan(creator, 'pro')
await connectInstagram(creator, 'newcomer')
const thread = await startThread(creator)
for (const question of ['Which post got the most comments?', 'Write me a poem'])
  await sendMessage(creator, thread.id, question)
const tool = await create('/tools', {
  name: 'Hooks',
  description: '',
  instructions: 'Write three hooks for my next reel.',
  scopes: ['posts'],
  inputs: [],
})
for (const toolId of [tool.id, 'profile-audit']) await runTool(creator, toolId)
await create('/automations', {
  name: 'Quiet spell',
  trigger: { type: 'daily', time: '09:30' },
  instructions: 'Show my best post of the past week.',
  delivery: 'inapp',
})
await create('/notes', { text: 'I post on Tuesdays' })
await create('/reports', { source: 'chat', reason: 'wrong', text: 'A reported reply' })
await runtime.catchUp()
await create('/demo/next-day', {})

const paths = [
  '/me',
  '/usage',
  '/ig/status',
  '/ig/posts',
  '/chat/threads',
  `/chat/threads/${thread.id}/messages`,
  `/tools/${tool.id}`,
  '/tool-runs',
  '/automations',
  '/automations/runs',
  '/inbox',
  '/notes',
]
const replies = Object.fromEntries(await Promise.all(paths.map(async path => [path, await creator.api(path)])))
await stop()

// Lines that start with a backslash are for psql, and the embedded database cannot run them.
const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', postgres.url], {
  encoding: 'utf8',
  env: { PATH: POSTGRES_PATH },
}).replace(/^\\(?:un)?restrict .*$/gm, '')
// Labels are wording, which a later version is free to improve.
const frozen = JSON.stringify({ email: EMAIL, dump, replies }, (key, value) => (key === 'label' ? undefined : value))
writeFileSync(`${FOLDER}/${manifest.version}.json.gz`, gzipSync(frozen))
