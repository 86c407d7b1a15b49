import { RateLimiterMemory } from 'rate-limiter-flexible'

import type { Settings } from '../config/settings.ts'
import { clientOf } from './client-address.ts'
import { Refusal } from './refusal.ts'

export type RateLimit = (key: string) => Promise<void>

/** Refuses a key's calls past `calls` in `seconds`, counted in this process. */
export function createRateLimit(settings: Settings, calls: number, seconds: number): RateLimit {
  const limiter = new RateLimiterMemory({ points: calls, duration: seconds })
  return async key => {
    if (settings.REQUESTS_PER_MINUTE === 0) return
    await limiter.consume(key).catch(({ msBeforeNext }: { msBeforeNext: number }) => {
      throw new Refusal(
        429,
        'too_fast',
        `That's a lot at once. Try again in ${Math.ceil(msBeforeNext / 1000)} seconds.`,
      )
    })
  }
}

/** For each client and route. Roomy, since a mobile network puts many phones behind one address. */
export function createGuestLimit(settings: Settings): (request: Request, route: string) => Promise<void> {
  const [limitReads, limitWrites] = [createRateLimit(settings, 300, 60), createRateLimit(settings, 60, 60)]
  return (request, route) => (request.method === 'GET' ? limitReads : limitWrites)(`${clientOf(request)} ${route}`)
}
