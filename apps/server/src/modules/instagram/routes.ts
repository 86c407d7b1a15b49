import type { InstagramStatus } from '@iaa/contracts'
import { instagramStatusSchema, pageQuerySchema, pageSchema, postCardSchema } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import type { AnyElysia } from 'elysia'
import { Elysia } from 'elysia'
import { z } from 'zod'

import { queryText } from '../../http/input.ts'
import { createRateLimit } from '../../http/rate-limit.ts'
import { Refusal } from '../../http/refusal.ts'
import type { Runtime } from '../../runtime.ts'
import { signedInRoutes } from '../users/index.ts'
import { endAccess } from './connections.ts'
import { chooseAccount, confirmConsent, startConsent } from './consent.ts'
import { graphId } from './graph/shapes.ts'
import { metaRoutes } from './meta-routes.ts'
import { searchPosts } from './post-search.ts'
import { readInstagramStatus } from './status.ts'
import { notConnected } from './stored-account.ts'
import { syncOnRequest } from './sync/on-demand.ts'
import { pictureResponse, readAvatar, readPostPicture } from './thumbnails.ts'

export function instagramRoutes(runtime: Runtime): AnyElysia {
  const limitRefreshes = createRateLimit(runtime.settings, 3, 60)
  // Scrolling a grid asks for hundreds, and must not use up the requests that the rest of the app needs.
  const limitPictures = createRateLimit(runtime.settings, 5 * runtime.settings.REQUESTS_PER_MINUTE, 60)

  async function statusAfter(user: UserRow, change: Promise<void>): Promise<InstagramStatus> {
    await change
    return readInstagramStatus(runtime, user)
  }

  const forUsers = signedInRoutes(runtime, 'instagram')
    .get('/ig/status', ({ user }) => readInstagramStatus(runtime, user), {
      response: instagramStatusSchema,
      detail: { operationId: 'getInstagramStatus', summary: 'Read the state of the Instagram connection' },
    })
    .post(
      '/ig/connect/start',
      async ({ user, body }) => ({ url: await startConsent(runtime, user.id, body?.returnUrl) }),
      {
        body: z.object({ returnUrl: z.string().max(500).optional() }).optional(),
        response: z.object({ url: z.string() }),
        detail: { operationId: 'startInstagramConsent', summary: "Get the address of Instagram's consent page" },
      },
    )
    .post('/ig/connect/confirm', ({ user, body }) => statusAfter(user, confirmConsent(runtime, user.id, body.code)), {
      body: z.object({ code: z.string().max(200) }),
      response: instagramStatusSchema,
      detail: {
        operationId: 'confirmInstagramConsent',
        summary: 'Finish connecting with the one-time code that consent returned',
      },
    })
    .post(
      '/ig/connect/choose',
      ({ user, body }) => statusAfter(user, chooseAccount(runtime, user.id, body.accountId)),
      {
        body: z.object({ accountId: graphId }),
        response: instagramStatusSchema,
        detail: { operationId: 'chooseInstagramAccount', summary: 'Connect one of several shared accounts' },
      },
    )
    .delete('/ig/connection', ({ user }) => statusAfter(user, endAccess(runtime, user.id, 'disconnected')), {
      response: instagramStatusSchema,
      detail: {
        operationId: 'disconnectInstagram',
        summary: "Drop the token, and delete the account's data in 30 days",
      },
    })
    .post(
      '/ig/refresh',
      async ({ user }) => {
        await limitRefreshes(user.id)
        const freshness = await syncOnRequest(runtime, user.id)
        const status = await readInstagramStatus(runtime, user)
        if (!status.account) throw notConnected()
        if (freshness === 'stale' && status.account.problem)
          throw new Refusal(503, 'instagram_unavailable', status.account.problem)
        return status
      },
      {
        response: instagramStatusSchema,
        detail: { operationId: 'refreshInstagram', summary: 'Read the profile and the newest posts now' },
      },
    )
    .get('/ig/posts', ({ user, query }) => searchPosts(runtime, user, query), {
      query: pageQuerySchema.extend({ search: queryText(200).default('') }),
      response: pageSchema(postCardSchema),
      detail: { operationId: 'listPosts', summary: 'List posts, newest first, or search their captions' },
    })

  const pictures = signedInRoutes(runtime, 'instagram', limitPictures)
    .get(
      '/ig/posts/:id/thumbnail',
      async ({ user, params }) => pictureResponse(await readPostPicture(runtime, user.id, params.id)),
      {
        params: z.object({ id: graphId }),
        detail: { operationId: 'getPostThumbnail', summary: "Fetch a post's picture" },
      },
    )
    .get('/ig/avatar', async ({ user }) => pictureResponse(await readAvatar(runtime, user.id)), {
      detail: { operationId: 'getAvatar', summary: "Fetch the account's profile picture" },
    })

  return new Elysia().use(metaRoutes(runtime)).use(forUsers).use(pictures)
}
