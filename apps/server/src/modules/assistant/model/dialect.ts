import type { Logger } from 'pino'

import type { Adaptation } from './adaptations.ts'
import { ADAPTATIONS } from './adaptations.ts'
import type { WireRequest } from './protocol.ts'
import type { ServerError } from './server-error.ts'
import { isTooLong } from './server-error.ts'

const REFUSALS_TO_BELIEVE = 3
const BELIEF_MS = 600_000
// Some servers give 404 or 500 for a feature that they lack, and then say which.
const REFUSING_STATUSES = [400, 404, 415, 422, 500, 501]
const GUESSING_STATUSES = [400, 422]

function adapt(request: WireRequest, chosen: Set<Adaptation>): WireRequest {
  return ADAPTATIONS.filter(adaptation => chosen.has(adaptation)).reduce((sent, { apply }) => apply(sent), request)
}

/** One call's search for a request that the server takes. */
export interface Negotiation {
  adapt: (request: WireRequest) => WireRequest
  /** Changes the next request in answer to a refusal of the last. False when nothing is left to try. */
  concede: (error: ServerError) => boolean
  /** The last request was answered, so what was conceded is worth remembering. */
  conclude: () => void
}

/**
 * What one model's server has been found to need. A harmless change that the server asked for is kept for good.
 * A loss or a guess is kept only once several calls in a row have needed it, and is questioned again later.
 */
export class Dialect {
  readonly #lessons = new Map<Adaptation, { refusals: number; keptUntil: number }>()
  readonly #logged = new Set<Adaptation>()
  readonly #log: Logger

  constructor(log: Logger) {
    this.#log = log
  }

  /** Everything that the latest calls have needed. */
  get needs(): Adaptation[] {
    return [...this.#lessons.keys()]
  }

  negotiate(): Negotiation {
    const chosen = new Set(this.needs.filter(adaptation => this.#lessons.get(adaptation)!.keptUntil > Date.now()))
    const conceded = new Map<Adaptation, { error: ServerError; isGuess: boolean }>()
    let usual: WireRequest = { messages: [] }
    const wouldChange = (adaptation: Adaptation): boolean =>
      JSON.stringify(adapt(usual, new Set([...chosen, adaptation]))) !== JSON.stringify(adapt(usual, chosen))

    return {
      adapt: request => adapt((usual = request), chosen),
      concede(error) {
        if (!REFUSING_STATUSES.includes(error.status ?? 0)) return false
        const open = ADAPTATIONS.filter(wouldChange)
        const named = open.find(({ signs }) => signs.every(sign => sign.test(error.words)))
        const mayGuess = GUESSING_STATUSES.includes(error.status!) && !isTooLong(error)
        const round = Math.min(...open.map(({ guessRound = Infinity }) => guessRound))
        const next = named ? [named] : open.filter(({ guessRound }) => mayGuess && guessRound === round)
        for (const adaptation of next) {
          chosen.add(adaptation)
          conceded.set(adaptation, { error, isGuess: !named })
        }
        return next.length > 0
      },
      conclude: () => {
        for (const adaptation of this.needs.filter(wouldChange)) this.#lessons.delete(adaptation)
        for (const [adaptation, { error, isGuess }] of conceded) this.#learn(adaptation, error, isGuess)
      },
    }
  }

  #learn(adaptation: Adaptation, { status, code, param }: ServerError, isGuess: boolean): void {
    const refusals = (this.#lessons.get(adaptation)?.refusals ?? 0) + 1
    const forNow = refusals >= REFUSALS_TO_BELIEVE ? Date.now() + BELIEF_MS : 0
    this.#lessons.set(adaptation, { refusals, keptUntil: adaptation.isLoss || isGuess ? forNow : Infinity })
    if (!this.#logged.has(adaptation))
      this.#log.info({ adaptation: adaptation.name, status, code, param }, "adapted to the model's server")
    this.#logged.add(adaptation)
  }
}
