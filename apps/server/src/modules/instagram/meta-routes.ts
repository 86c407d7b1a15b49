import type { AnyElysia } from 'elysia'
import { Elysia } from 'elysia'
import { z } from 'zod'

import type { Runtime } from '../../runtime.ts'
import { receiveConsent } from './consent.ts'
import { CALLBACK_PATH } from './graph/login.ts'
import { deauthorize, deleteOnRequest, DELETION_PATH, isDeletionCode } from './meta-callbacks.ts'

const signedBody = z.object({ signed_request: z.string().max(8192) })

function plainPage(status: number, text: string): Response {
  return new Response(text, {
    status,
    headers: { 'content-type': 'text/plain; charset=utf-8', 'cache-control': 'no-store' },
  })
}

/** What Meta calls, or sends a browser to. None of it takes a session, and the app never calls it. */
export function metaRoutes(runtime: Runtime): AnyElysia {
  return new Elysia({ detail: { hide: true } })
    .get(
      CALLBACK_PATH,
      async ({ query }) => {
        const location = await receiveConsent(runtime, query)
        // An empty fragment of our own keeps browsers from carrying Meta's "#_=_" over.
        return location
          ? new Response(null, { status: 303, headers: { 'location': `${location}#`, 'cache-control': 'no-store' } })
          : plainPage(400, 'This link has been used or has run out. Go back to the app and tap Connect again.')
      },
      {
        query: z.object({
          state: z.string().max(200).optional(),
          code: z.string().max(4096).optional(),
          error: z.string().max(200).optional(),
        }),
      },
    )
    .post('/ig/deauthorize', ({ body }) => deauthorize(runtime, body.signed_request), { body: signedBody })
    .post(DELETION_PATH, ({ body }) => deleteOnRequest(runtime, body.signed_request), { body: signedBody })
    .get(`${DELETION_PATH}/:code`, ({ params }) =>
      isDeletionCode(runtime, params.code)
        ? plainPage(
            200,
            `Request ${params.code} is complete. Everything that we had read from your Instagram account has been deleted.`,
          )
        : plainPage(400, 'We have issued no such confirmation code.'),
    )
}
