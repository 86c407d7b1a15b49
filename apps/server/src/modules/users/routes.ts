import type { ServerInfo } from '@iaa/contracts'
import { googleProofSchema, serverInfoSchema, userSchema } from '@iaa/contracts'
import type { AnyElysia } from 'elysia'
import { Elysia } from 'elysia'
import { z } from 'zod'

import { modelKind } from '../../config/services.ts'
import type { Runtime } from '../../runtime.ts'
import { verifyGoogleToken } from './google.ts'
import { exchangeRelayedCode, relayRoutes, relayUrl } from './google-relay.ts'
import { changeUser, registerUser, toUser } from './service.ts'
import { closeSession, openSession } from './sessions.ts'
import { signedInRoutes } from './signed-in.ts'
import { timeZoneSchema } from './time-zones.ts'

function describeServer(runtime: Runtime): ServerInfo {
  const { google } = runtime.services
  return {
    mode: runtime.settings.APP_MODE,
    model: modelKind(runtime),
    google: {
      authorizationEndpoint: google.authorizationEndpoint,
      tokenEndpoint: google.tokenEndpoint,
      relayUrl: relayUrl(runtime.services),
      clientIds: google.clientIds,
    },
  }
}

export function userRoutes(runtime: Runtime): AnyElysia {
  const forGuests = new Elysia({ detail: { tags: ['users'] } })
    .get('/server-info', () => describeServer(runtime), {
      response: serverInfoSchema,
      detail: { operationId: 'getServerInfo', summary: 'Describe this server' },
    })
    .post(
      '/auth/google',
      async ({ body }) => {
        const idToken = 'idToken' in body ? body.idToken : await exchangeRelayedCode(runtime.services, body)
        const user = await registerUser(runtime, await verifyGoogleToken(runtime, idToken), body.timeZone)
        return { token: await openSession(runtime, user.id), user: toUser(user) }
      },
      {
        // A device that reports a zone we don't know must still get in; Settings can correct it.
        body: z.union(googleProofSchema.options.map(proof => proof.extend({ timeZone: timeZoneSchema.catch('UTC') }))),
        response: z.object({ token: z.string(), user: userSchema }),
        detail: {
          operationId: 'signInWithGoogle',
          summary: 'Trade a Google ID token, or a relayed code, for a session',
        },
      },
    )

  const forUsers = signedInRoutes(runtime, 'users')
    .get('/me', ({ user }) => toUser(user), {
      response: userSchema,
      detail: { operationId: 'getMe', summary: 'Read the signed-in user' },
    })
    .patch('/me', async ({ user, body }) => toUser(await changeUser(runtime, user.id, body)), {
      body: z.object({ timeZone: timeZoneSchema }),
      response: userSchema,
      detail: { operationId: 'updateMe', summary: 'Change the time zone' },
    })
    .post('/auth/sign-out', ({ sessionId }) => closeSession(runtime, sessionId), {
      detail: { operationId: 'signOut', summary: 'End this session' },
    })

  return new Elysia().use(forGuests).use(relayRoutes()).use(forUsers)
}
