import type { Queue as QueueConfig } from 'pg-boss'

/** Every job names its user, so that deleting an account can remove its jobs. Payloads hold ids, never text or tokens. */
export interface JobData {
  userId: string
}

export interface Queue<Data extends JobData = JobData> {
  config: QueueConfig
  /** Only carries the payload's type. */
  readonly payload?: Data
}

export const DECLARED_QUEUES: Queue[] = []

const DEFAULTS = { retryLimit: 5, retryDelay: 5, retryBackoff: true, heartbeatSeconds: 10, deleteAfterSeconds: 3600 }

/** Call it at the top level of a file: queues are created when the server starts. */
export function declareQueue<Data extends JobData>(name: string, options: Omit<QueueConfig, 'name'> = {}): Queue<Data> {
  const queue = { config: { name, ...DEFAULTS, ...options } }
  DECLARED_QUEUES.push(queue)
  return queue
}

export interface JobAttempt {
  /** Throwing now gives up on the job. */
  isLast: boolean
}

export interface Consumer {
  queue: Queue
  /** How many of its jobs one process works on at a time. */
  concurrency: number
  work: (data: JobData, attempt: JobAttempt) => Promise<void>
}

/** A job runs at least once, so `work` must be safe to repeat. Throwing retries it later. */
export function consume<Data extends JobData>(
  queue: Queue<Data>,
  concurrency: number,
  work: (data: Data, attempt: JobAttempt) => Promise<void>,
): Consumer {
  return { queue, concurrency, work: work as Consumer['work'] }
}
