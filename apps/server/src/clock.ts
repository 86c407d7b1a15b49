/** Business time: posts, periods and due dates. Sessions, leases, retries and rate limits use real time. */
export class Clock {
  /** How far the demo or a test has moved it. */
  offsetMs: number
  readonly #stoppedAt: Date | undefined

  /** With `stoppedAt` it moves only when told to. */
  constructor(offsetMs: number, stoppedAt?: Date) {
    this.offsetMs = offsetMs
    this.#stoppedAt = stoppedAt
  }

  now(): Date {
    return new Date((this.#stoppedAt?.getTime() ?? Date.now()) + this.offsetMs)
  }
}
