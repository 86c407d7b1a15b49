// Each file here is a pg_dump of a released version, made by scripts/freeze-release.ts. Never remake one.
import { globSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'

import { PGlite } from '@electric-sql/pglite'
import { signIn } from '@iaa/driver/creator'
import { Client } from 'pg'
import { expect, it, onTestFinished } from 'vitest'

import { readSettings } from '../../src/config/settings.ts'
import { startServer } from '../../src/server.ts'
import { createTestDatabase } from '../support/database.ts'
import { readWhole } from '../support/server.ts'

async function restore({ DATABASE_URL, DATA_DIR }, dump) {
  const script = `drop schema if exists drizzle, pgboss, public cascade; create schema public; ${dump}`
  if (DATABASE_URL) {
    const client = new Client(DATABASE_URL)
    await client.connect()
    await client.query(script).finally(() => client.end())
  } else {
    const embedded = await PGlite.create(join(DATA_DIR, 'database'))
    await embedded.exec(script).finally(() => embedded.close())
  }
}

const releases = globSync('*.json.gz', { cwd: import.meta.dirname })

it.each(releases)(
  'a restored backup of %s opens whole, and its Instagram token still works',
  async file => {
    const { email, dump, replies } = JSON.parse(gunzipSync(readFileSync(join(import.meta.dirname, file))))
    const { settings, remove } = await createTestDatabase()
    onTestFinished(remove)
    await restore(settings, dump)

    const server = await startServer(readSettings({ ...settings, PORT: '0', LOG_LEVEL: 'silent' }), {
      stoppedAt: new Date('2027-01-20T15:00:00Z'),
    })
    onTestFinished(server.stop)
    const { api } = await signIn(server.url, { email })
    for (const [path, reply] of Object.entries(replies)) {
      const read = await api(path)
      // 0.1.0 listed these whole.
      if (file.startsWith('0.1.0') && ['/inbox', '/tool-runs'].includes(path))
        read.items = await readWhole({ api }, path)
      // A built-in's description is wording, not stored data.
      for (const builtIn of reply.builtIn ?? []) delete builtIn.instructions
      expect(read, path).toMatchObject(reply)
    }

    server.runtime.clock.offsetMs += 86_400_000
    await server.runtime.catchUp()
    expect((await api('/automations/runs')).items.slice(0, 2)).toMatchObject([{ status: 'done' }, { status: 'done' }])
    expect((await api('/ig/status')).account.lastSyncAt).not.toBe(replies['/ig/status'].account.lastSyncAt)
  },
  60_000,
)
