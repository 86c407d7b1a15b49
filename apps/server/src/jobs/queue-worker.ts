import type { JobWithMetadata, PgBoss } from 'pg-boss'
import type { Logger } from 'pino'

import type { Consumer, JobData } from './queue.ts'

const POLL_MS = 1000
const HEARTBEAT_MS = 3000

/**
 * Keeps one queue's slots full, with one fetch for all that are free and one commit for all that have ended.
 * pg-boss's own workers each fetch for themselves, or wait for the slowest job of a batch (bench/suites/jobs.ts).
 */
export class QueueWorker {
  readonly #boss: PgBoss
  readonly #consumer: Consumer
  readonly #log: Logger
  readonly #name: string
  readonly #running = new Map<JobWithMetadata<JobData>, Promise<void>>()
  readonly #done: JobWithMetadata<JobData>[] = []
  readonly #timers: NodeJS.Timeout[]
  #filling: Promise<void> | undefined
  #mayHaveMore = false
  #isStopped = false

  constructor(boss: PgBoss, consumer: Consumer, log: Logger) {
    this.#boss = boss
    this.#consumer = consumer
    this.#name = consumer.queue.config.name
    this.#log = log.child({ queue: this.#name })
    this.#timers = [setInterval(() => this.wake(), POLL_MS), setInterval(() => void this.#heartbeat(), HEARTBEAT_MS)]
    this.wake()
  }

  get isBusy(): boolean {
    return this.#filling !== undefined || this.#running.size > 0
  }

  wake(): void {
    this.#mayHaveMore = true
    if (this.#filling) return
    this.#filling = this.#fill()
      .catch(err => this.#log.warn({ err }, 'could not complete or fetch jobs'))
      .finally(() => {
        this.#filling = undefined
        if (this.#mayHaveMore) this.wake()
      })
  }

  /** Resolves when the work that is under way now has ended. */
  async finishCurrent(): Promise<void> {
    await this.#filling
    await Promise.all(this.#running.values())
  }

  async stop(): Promise<void> {
    this.#isStopped = true
    while (this.isBusy) await this.finishCurrent()
    this.#timers.forEach(clearInterval)
  }

  async #fill(): Promise<void> {
    this.#mayHaveMore = false
    if (this.#done.length > 0) await this.#boss.complete(this.#name, this.#done.splice(0))
    const batchSize = this.#consumer.concurrency - this.#running.size
    if (this.#isStopped || batchSize === 0) return
    for (const job of await this.#boss.fetch<JobData>(this.#name, { batchSize, includeMetadata: true })) {
      this.#running.set(
        job,
        this.#run(job)
          .catch(err => this.#log.warn({ err }, "could not record a job's failure"))
          .finally(() => {
            this.#running.delete(job)
            this.wake()
          }),
      )
    }
  }

  async #run(job: JobWithMetadata<JobData>): Promise<void> {
    try {
      await this.#consumer.work(job.data, { isLast: job.retryCount >= job.retryLimit })
      this.#done.push(job)
    } catch (err) {
      this.#log.warn({ err, attempt: job.retryCount + 1 }, 'job failed')
      await this.#boss.fail(this.#name, job)
    }
  }

  async #heartbeat(): Promise<void> {
    if (this.#running.size > 0)
      await this.#boss
        .touch(this.#name, [...this.#running.keys()])
        .catch(err => this.#log.warn({ err }, 'could not renew running jobs'))
  }
}
