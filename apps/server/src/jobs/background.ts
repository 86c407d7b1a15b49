import type { Logger } from 'pino'

/** Work that outlives its request, such as a streamed reply. Shutdown waits for it. */
export class Background {
  readonly #running = new Set<Promise<unknown>>()
  readonly #log: Logger

  constructor(log: Logger) {
    this.#log = log
  }

  track(work: Promise<unknown>): void {
    const tracked = work
      .catch(err => this.#log.error({ err }, 'background work failed'))
      .finally(() => this.#running.delete(tracked))
    this.#running.add(tracked)
  }

  async drain(): Promise<void> {
    while (this.#running.size > 0) await Promise.all(this.#running)
  }
}
