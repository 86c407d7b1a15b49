import type { Topic } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { Elysia } from 'elysia'

import type { RateLimit } from '../../http/rate-limit.ts'
import { createRateLimit } from '../../http/rate-limit.ts'
import { Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { perRuntime } from '../../runtime.ts'
import { findSession } from './sessions.ts'

type Caller = { user: UserRow; sessionId: string }
type SignedInRoutes = Elysia<
  '',
  { decorator: Record<never, never>; store: Record<never, never>; derive: Caller; resolve: Record<never, never> }
>

const requestLimit = perRuntime(({ settings }) => createRateLimit(settings, settings.REQUESTS_PER_MINUTE, 60))

async function identify(runtime: Runtime, request: Request, limit: RateLimit): Promise<Caller> {
  const token = request.headers.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1]
  // Elysia would report any other error from here as a body that cannot be read.
  const session =
    token &&
    (await findSession(runtime, token).catch((err: unknown) => {
      runtime.log.error({ err }, 'could not read the session')
      throw new Refusal(503, 'not_ready', "The server's database isn't answering. Please try again in a moment.")
    }))
  if (!session) throw new Refusal(401, 'signed_out', 'Please sign in again.')
  await limit(session.user.id)
  return { user: session.user, sessionId: session.id }
}

/** Routes whose handlers get `user` and `sessionId`. The session is checked before the body is read, so a guest always gets 401. */
export function signedInRoutes(runtime: Runtime, topic: Topic, limit = requestLimit(runtime)): SignedInRoutes {
  const callers = new WeakMap<Request, Caller>()
  return new Elysia({ detail: { tags: [topic], security: [{ session: [] }] } })
    .onParse(async ({ request }) => void callers.set(request, await identify(runtime, request, limit)))
    .derive(
      async ({ request }) => callers.get(request) ?? (await identify(runtime, request, limit)),
    ) as unknown as SignedInRoutes
}
