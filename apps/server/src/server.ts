import type { IncomingMessage } from 'node:http'
import { createServer } from 'node:http'

import { getRequestListener } from '@hono/node-server'
import type { Simulators } from '@iaa/simulators'
import type { Hono } from 'hono'
import type { DestinationStream } from 'pino'

import { CAPABILITIES, composeApi } from './app.ts'
import { Clock } from './clock.ts'
import { locateServices } from './config/services.ts'
import type { Settings } from './config/settings.ts'
import { claimInstallation } from './database/installation.ts'
import { openPostgres } from './database/postgres.ts'
import { Transactions } from './database/transactions.ts'
import { clientStamper } from './http/client-address.ts'
import { behindDemoKey } from './http/demo-key.ts'
import { Gate } from './http/gate.ts'
import { createHost } from './http/host.ts'
import { listen } from './http/listen.ts'
import { Realtime } from './http/realtime.ts'
import { Background } from './jobs/background.ts'
import { Jobs } from './jobs/jobs.ts'
import { Sweeper } from './jobs/sweeper.ts'
import { createLogger } from './logging/logger.ts'
import { createMetrics, serveMetrics } from './logging/metrics.ts'
import { findSession } from './modules/users/index.ts'
import type { Runtime } from './runtime.ts'

export interface RunningServer {
  /** Where this machine reaches it. */
  url: string
  runtime: Runtime
  /** Present in the demo, unless another process hosts them. */
  simulators: Simulators | undefined
  /** Finishes the work that is under way, then closes everything. */
  stop: () => Promise<void>
}

export interface StartOptions {
  /** Stops business time here. Things then come due only through `runtime.catchUp()`. */
  stoppedAt?: Date
  logTo?: DestinationStream
}

export async function startServer(settings: Settings, { stoppedAt, logTo }: StartOptions = {}): Promise<RunningServer> {
  const log = createLogger(settings.LOG_LEVEL, logTo)
  // Closes what has been opened, in reverse, both when a later step fails and at shutdown.
  await using opening = new AsyncDisposableStack()

  const connection = settings.DATABASE_URL
    ? await openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log)
    : await (await import('./database/embedded/open.ts')).openEmbedded(settings.DATA_DIR, log)
  opening.defer(connection.close)
  const installation = await claimInstallation(connection.db, settings.APP_MODE, stoppedAt ?? new Date())
  const clock = new Clock(installation.clockOffsetMs, stoppedAt)
  const transactions = new Transactions(connection.db)

  const host = Promise.withResolvers<Hono>()
  const stampClient = clientStamper(settings.TRUSTED_PROXIES)
  const httpServer = createServer(
    getRequestListener(async (request, node) =>
      (await host.promise).fetch(stampClient(request, node.incoming as IncomingMessage), node),
    ),
  )
  const url = await listen(httpServer, settings.HOST, settings.PORT)
  const realtime = new Realtime(connection.pool, transactions, log)
  const jobs = new Jobs(connection, transactions, realtime, log)
  const background = new Background(log)
  const services = locateServices(settings, url)
  const stopping = new AbortController()
  const runtime: Runtime = {
    settings,
    services,
    clock,
    log,
    metrics: createMetrics(jobs),
    jobs,
    background,
    realtime,
    get db() {
      return transactions.db
    },
    transaction: work => transactions.run(work),
    afterCommit: effect => transactions.afterCommit(effect),
    stopping: stopping.signal,
    catchUp,
  }
  const sweeper = new Sweeper(
    [...CAPABILITIES.flatMap(capability => capability.sweeps?.(runtime) ?? []), ...connection.sweeps],
    log,
  )

  realtime.accept(httpServer, token =>
    findSession(runtime, token).then(session => session && { userId: session.user.id, sessionId: session.id }),
  )
  opening.defer(() => realtime.close())
  await jobs.open()
  opening.defer(() => jobs.close())
  opening.defer(() => background.drain())
  opening.defer(() => sweeper.stop())
  const gate = new Gate(composeApi(runtime).fetch)
  opening.defer(() => gate.close())
  if (settings.METRICS_PORT !== undefined)
    opening.use(await serveMetrics(runtime.metrics, settings.METRICS_HOST, settings.METRICS_PORT))

  async function catchUp(): Promise<void> {
    await sweeper.runAll()
    await jobs.drain()
    await background.drain()
  }

  const simulators =
    settings.APP_MODE === 'demo' && !settings.SIMULATORS_URL
      ? (await import('@iaa/simulators')).createSimulators({
          publicUrl: `${services.publicUrl}/simulators`,
          now: () => clock.now(),
          startedAt: installation.createdAt,
        })
      : undefined
  const routes = createHost({
    api: request => gate.pass(request),
    appOrigins: services.appOrigins,
    simulators: simulators?.routes,
    takesExports: settings.APP_MODE === 'demo',
  })
  host.resolve(settings.DEMO_KEY ? behindDemoKey(routes, settings.DEMO_KEY, url) : routes)

  for (const capability of CAPABILITIES) await capability.prepare?.(runtime)
  if (settings.ROLE !== 'api') {
    jobs.startConsuming(CAPABILITIES.flatMap(capability => capability.consumers?.(runtime) ?? []))
    if (!stoppedAt) sweeper.start()
  }

  opening.defer(() => {
    stopping.abort()
    // A job taken from here on could not call the model, and would only use up its tries.
    void jobs.stopConsuming()
  })
  const opened = opening.move()
  return { url, runtime, simulators, stop: () => opened.disposeAsync() }
}
