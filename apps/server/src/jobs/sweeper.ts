import type { Logger } from 'pino'

/** A look at our own tables for whatever has come due. Every worker runs it, so it must be safe to run side by side. */
export interface Sweep {
  name: string
  everySeconds: number
  run: () => Promise<void>
}

export class Sweeper {
  readonly #sweeps: Sweep[]
  readonly #log: Logger
  readonly #running = new Map<Sweep, Promise<void>>()
  #timers: NodeJS.Timeout[] = []

  constructor(sweeps: Sweep[], log: Logger) {
    this.#sweeps = sweeps
    this.#log = log
  }

  start(): void {
    this.#timers = this.#sweeps.map(sweep => setInterval(() => void this.#run(sweep), sweep.everySeconds * 1000))
    void this.runAll()
  }

  /** Runs each sweep afresh, as after a move of the clock. */
  async runAll(): Promise<void> {
    for (const sweep of this.#sweeps) {
      await this.#running.get(sweep)
      await this.#run(sweep)
    }
  }

  async stop(): Promise<void> {
    this.#timers.forEach(clearInterval)
    while (this.#running.size > 0) await Promise.all(this.#running.values())
  }

  #run(sweep: Sweep): Promise<void> {
    const run =
      this.#running.get(sweep) ??
      sweep
        .run()
        .catch(err => this.#log.error({ err, sweep: sweep.name }, 'sweep failed'))
        .finally(() => this.#running.delete(sweep))
    this.#running.set(sweep, run)
    return run
  }
}
