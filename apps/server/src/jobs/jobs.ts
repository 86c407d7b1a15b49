import { sql } from 'drizzle-orm'
import type { JobOptions } from 'pg-boss'
import { fromDrizzle, PgBoss } from 'pg-boss'
import type { Logger } from 'pino'

import type { Connection } from '../database/connection.ts'
import type { Transactions } from '../database/transactions.ts'
import type { Realtime } from '../http/realtime.ts'
import type { Consumer, JobData, Queue } from './queue.ts'
import { DECLARED_QUEUES } from './queue.ts'
import { QueueWorker } from './queue-worker.ts'

/** `startAfter` is in real seconds. `singletonKey` removes duplicates only on an `exclusive` or `stately` queue. */
export type JobRequest<Data> = { data: Data } & Pick<JobOptions, 'priority' | 'singletonKey' | 'startAfter'>

/** Durable background work, on pg-boss. */
export class Jobs {
  readonly #boss: PgBoss
  readonly #transactions: Transactions
  readonly #realtime: Realtime
  readonly #log: Logger
  readonly #workers = new Map<string, QueueWorker>()

  constructor(connection: Connection, transactions: Transactions, realtime: Realtime, log: Logger) {
    this.#transactions = transactions
    this.#realtime = realtime
    this.#log = log
    // Supervision is what hands a dead worker's jobs to another.
    this.#boss = new PgBoss({
      ...connection.jobStore,
      schedule: false,
      superviseIntervalSeconds: 5,
      monitorIntervalSeconds: 5,
      // Finished jobs are otherwise deleted only once a day.
      maintenanceIntervalSeconds: 600,
    })
    this.#boss.on('error', err => log.warn({ err }, 'job upkeep failed'))
    realtime.onJobs(name => this.#workers.get(name)?.wake())
  }

  async open(): Promise<void> {
    await this.#boss.start()
    for (const {
      config: { name, ...options },
    } of DECLARED_QUEUES)
      await this.#boss.createQueue(name, options)
    // A queue that pg-boss has not cached is looked up outside the caller's transaction, which deadlocks the embedded database.
    for (const { config } of DECLARED_QUEUES) await this.#boss.findJobs(config.name, { key: 'none' })
  }

  startConsuming(consumers: Consumer[]): void {
    for (const consumer of consumers)
      this.#workers.set(consumer.queue.config.name, new QueueWorker(this.#boss, consumer, this.#log))
  }

  /** Enqueues in the current transaction, so the jobs exist only if it commits. */
  async send<Data extends JobData>(queue: Queue<Data>, ...requests: JobRequest<Data>[]): Promise<void> {
    if (requests.length === 0) return
    const { name } = queue.config
    await this.#boss.insert(name, requests, { db: fromDrizzle(this.#transactions.db, sql) })
    const worker = this.#workers.get(name)
    this.#transactions.afterCommit(() => (worker ? worker.wake() : this.#realtime.announceJobs(name)))
  }

  async removeAllOf(userId: string): Promise<void> {
    await this.#transactions.db.execute(sql`delete from pgboss.job where data->>'userId' = ${userId}`)
  }

  /** How many jobs are due and waiting, in each queue that has any. */
  async countWaiting(): Promise<{ queue: string; waiting: number }[]> {
    const { rows } = await this.#transactions.db.execute<{ queue: string; waiting: number }>(
      sql`select name as queue, count(*)::int as waiting from pgboss.job where state < 'active' and start_after <= now() group by name`,
    )
    return rows
  }

  /** Resolves once this process has worked off every job that is due, and the jobs that those made. */
  async drain(): Promise<void> {
    const workers = [...this.#workers.values()]
    workers.forEach(worker => worker.wake())
    while (workers.some(worker => worker.isBusy)) await Promise.all(workers.map(worker => worker.finishCurrent()))
  }

  /** Takes no more jobs. Resolves when those under way have ended. */
  async stopConsuming(): Promise<void> {
    await Promise.all(Array.from(this.#workers.values(), worker => worker.stop()))
  }

  async close(): Promise<void> {
    await this.stopConsuming()
    await this.#boss.stop()
  }
}
