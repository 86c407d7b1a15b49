import { Refusal } from './refusal.ts'

export type Handler = (request: Request) => Response | Promise<Response>

/** Lets shutdown turn new requests away, health checks included, and wait for those under way. */
export class Gate {
  readonly #handle: Handler
  readonly #underWay = new Set<Promise<Response>>()
  #isClosed = false

  constructor(handle: Handler) {
    this.#handle = handle
  }

  pass(request: Request): Response | Promise<Response> {
    if (this.#isClosed)
      return new Refusal(503, 'restarting', 'The server is restarting. Please try again in a moment.').respond({
        'connection': 'close',
        'retry-after': '1',
      })
    const response = Promise.resolve(this.#handle(request)).finally(() => this.#underWay.delete(response))
    this.#underWay.add(response)
    return response
  }

  async close(): Promise<void> {
    this.#isClosed = true
    await Promise.allSettled(this.#underWay)
  }
}
