import { RateLimiterMemory } from 'rate-limiter-flexible'

import type { Settings } from '../config/settings.ts'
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
