import type { AnyElysia } from 'elysia'
import type { Logger } from 'pino'

import type { Clock } from './clock.ts'
import type { Services } from './config/services.ts'
import type { Settings } from './config/settings.ts'
import type { Db } from './database/connection.ts'
import type { Transactions } from './database/transactions.ts'
import type { Realtime } from './http/realtime.ts'
import type { Background } from './jobs/background.ts'
import type { Jobs } from './jobs/jobs.ts'
import type { Consumer } from './jobs/queue.ts'
import type { Sweep } from './jobs/sweeper.ts'
import type { Metrics } from './logging/metrics.ts'

/** What a running server gives its modules. Services are plain functions that take it first. */
export interface Runtime {
  settings: Settings
  services: Services
  clock: Clock
  log: Logger
  metrics: Metrics
  /** The current transaction, or the database outside of one. Read it anew each time; never keep it. */
  readonly db: Db
  transaction: Transactions['run']
  afterCommit: Transactions['afterCommit']
  jobs: Jobs
  background: Background
  realtime: Realtime
  /** Fires when shutdown begins. */
  stopping: AbortSignal
  /** Runs every sweep, then waits for the work that is due in this process. */
  catchUp: () => Promise<void>
}

/** What a module adds to the server. */
export interface Capability {
  routes?: (runtime: Runtime) => AnyElysia
  /** Runs at start-up, before any job. */
  prepare?: (runtime: Runtime) => Promise<void>
  consumers?: (runtime: Runtime) => Consumer[]
  sweeps?: (runtime: Runtime) => Sweep[]
}

/** State that a module keeps for one running server, such as a cache or a client, made on first use. */
export function perRuntime<State>(create: (runtime: Runtime) => State): (runtime: Runtime) => State {
  const states = new WeakMap<Runtime, State>()
  return runtime => states.get(runtime) ?? states.set(runtime, create(runtime)).get(runtime)!
}
