import { once } from 'node:events'

import { serve } from '@hono/node-server'
import type { Simulators } from '@iaa/simulators'
import { createSimulators } from '@iaa/simulators'
import getPort from 'get-port'
import { Pool } from 'pg'

import { createScratchDatabase } from './scratch-database.ts'
import type { ServerProcess } from './server-process.ts'
import { spawnServer } from './server-process.ts'

/** Server processes that share one scratch database and one set of simulators, all on loopback. */
export interface Cluster {
  /** Hosted by the calling process, so they outlive any server. */
  simulators: Simulators
  simulatorsUrl: string
  database: Pool
  start: (role: 'api' | 'worker' | 'all', settings?: Record<string, string>) => Promise<ServerProcess>
  /** Kills every process that it started, and removes the database. */
  close: () => Promise<void>
}

export async function createCluster(
  postgresUrl: string,
  sharedSettings: Record<string, string> = {},
): Promise<Cluster> {
  const scratch = await createScratchDatabase(postgresUrl)
  // Tests drop connections on purpose, and the pool then opens others.
  const database = new Pool({ connectionString: scratch.url }).on('error', () => {})

  const port = await getPort({ host: '127.0.0.1' })
  const simulatorsUrl = `http://127.0.0.1:${port}`
  const simulators = createSimulators({ publicUrl: simulatorsUrl, now: () => new Date(), startedAt: new Date() })
  const listener = serve({ fetch: simulators.routes.fetch, hostname: '127.0.0.1', port })
  await once(listener, 'listening')

  const started: Promise<ServerProcess>[] = []
  return {
    simulators,
    simulatorsUrl,
    database,
    start(role, settings) {
      const server = spawnServer({
        ROLE: role,
        DATABASE_URL: scratch.url,
        SIMULATORS_URL: simulatorsUrl,
        ...sharedSettings,
        ...settings,
      })
      started.push(server)
      return server
    },
    async close() {
      await Promise.allSettled(started.map(async server => (await server).kill()))
      listener.close()
      await database.end()
      await scratch.remove()
    },
  }
}
