import process from 'node:process'

import { signIn } from '@iaa/driver/creator'
import { connectInstagram } from '@iaa/driver/instagram'
import { afterAll } from 'vitest'

import { modelKind } from '../../src/config/services.ts'
import { readSettings } from '../../src/config/settings.ts'
import { changeUser } from '../../src/modules/users/index.ts'
import { startServer } from '../../src/server.ts'
import { createTestDatabase } from './database.ts'

export const HOUR = 3_600_000
export const DAY = 24 * HOUR

/**
 * A real demo server for one test file, with business time stopped at `at`. Await it at the top of the file,
 * and give each test a creator of its own.
 */
export async function serveForTests({ at = '2027-01-20T15:00:00Z', settings = {} } = {}) {
  const database = await createTestDatabase()
  const logLines = []
  const server = await startServer(
    readSettings({ PORT: '0', REQUESTS_PER_MINUTE: '0', ...database.settings, ...settings }),
    {
      stoppedAt: new Date(at),
      logTo: { write: line => (process.env.TEST_LOGS ? process.stderr.write(line) : logLines.push(line)) },
    },
  )
  afterAll(async () => {
    await server.stop()
    await database.remove()
  })

  return {
    ...server,
    logLines,
    /** With `account`, the creator has connected it and its sync has finished. */
    async signIn({ plan = 'free', account = null, ...identity } = {}) {
      const creator = await signIn(server.url, identity)
      if (plan !== 'free') await changeUser(server.runtime, creator.user.id, { plan, planRenewsAt: null })
      if (account) await connectInstagram(creator, account)
      // A connected model labels the posts, and would take the cues that a test scripts next.
      if (account && modelKind(server.runtime) === 'connected') await server.runtime.jobs.drain()
      return creator
    },
    /** Moves business time on, and waits for everything that comes due. */
    async advance(milliseconds) {
      server.runtime.clock.offsetMs += milliseconds
      await server.runtime.catchUp()
    },
  }
}

export async function creditsUsed({ api }) {
  return (await api('/usage')).aiCredits.used
}

/** The status and error body of a request that must fail. */
export function refusalOf(request) {
  return request.then(
    () => Promise.reject(new Error('The request succeeded')),
    error => (error.status ? { status: error.status, ...error.data } : Promise.reject(error)),
  )
}

/** The first page of a list of summaries, with each item read whole. */
export async function readWhole({ api }, path, query = {}) {
  const { items } = await api(path, { query })
  return Promise.all(items.map(({ id }) => api(`${path.split('?')[0]}/${id}`)))
}
