import { HOUR_MS } from '@iaa/analytics'
import type { UserRow } from '@iaa/db'
import { LRUCache } from 'lru-cache'
import { RateLimiterMemory } from 'rate-limiter-flexible'

import type { Runtime } from '../../runtime.ts'
import { perRuntime } from '../../runtime.ts'
import { findConnection, graphFor } from './connections.ts'
import type { PublicAccount } from './graph/discovery.ts'
import { discoverAccount } from './graph/discovery.ts'
import { GraphFailure, orFailure } from './graph/failure.ts'

export type PublicLookup = { account: PublicAccount; readAt: number } | { whyMissing: string }

const KEPT_FOR_MS = 6 * HOUR_MS
// These calls count toward a limit that the whole app shares.
const LOOKUPS_AN_HOUR = 20
const BUSY = 'Instagram limits how often other accounts can be looked up. Try again in an hour.'

const cache = perRuntime(() => new LRUCache<string, { readAt: number; reading: Promise<PublicLookup> }>({ max: 500 }))
const limiter = perRuntime(() => new RateLimiterMemory({ points: LOOKUPS_AN_HOUR, duration: 3600 }))

/** From a name as people give it: with or without its "@", or as a link to the profile. */
function usernameIn(text: string): string | undefined {
  return /^(?:@|(?:https?:\/\/)?(?:www\.)?instagram\.com\/)?([\w.]{1,30})\/?(?:\?\S*)?$/.exec(
    text.trim().toLowerCase(),
  )?.[1]
}

function explain({ kind }: GraphFailure, username: string): string {
  if (kind === 'throttled') return BUSY
  if (kind === 'unavailable') return "Instagram isn't answering right now. Try again in a few minutes."
  if (kind === 'refused' || kind === 'gone')
    return `Instagram shows no public business or creator account called @${username}. Check the spelling: personal accounts can't be read.`
  return "Instagram didn't let this app look up other accounts."
}

/** Another account, read only when asked for and kept in memory for six hours. Call it outside a transaction. */
export async function readPublicAccount(
  runtime: Runtime,
  user: Pick<UserRow, 'id'>,
  name: string,
): Promise<PublicLookup> {
  const username = usernameIn(name)
  if (!username) return { whyMissing: 'An Instagram username has up to 30 letters, digits, dots and underscores.' }
  const connection = await findConnection(runtime, user.id)
  if (connection?.status !== 'active') return { whyMissing: 'Reconnect Instagram to look up other accounts.' }

  const key = `${connection.id} ${username}`
  const readAt = runtime.clock.now().getTime()
  const cached = cache(runtime).get(key)
  if (cached && readAt - cached.readAt < KEPT_FOR_MS) return cached.reading

  async function lookUp({ igUserId, problem, ...access }: NonNullable<typeof connection>): Promise<PublicAccount> {
    if (problem === 'throttled') throw new GraphFailure('throttled')
    await limiter(runtime)
      .consume(user.id)
      .catch(() => Promise.reject(new GraphFailure('throttled')))
    return discoverAccount(graphFor(runtime, access), igUserId, username!)
  }
  const reading = orFailure(lookUp(connection)).then((account): PublicLookup => {
    if (!(account instanceof GraphFailure)) return { account, readAt }
    cache(runtime).delete(key)
    return { whyMissing: explain(account, username) }
  })
  cache(runtime).set(key, { readAt, reading })
  return reading
}
