import {
  mediaTypeSchema,
  pageQuerySchema,
  pageSchema,
  postChoicesSchema,
  postCorrectionSchema,
  postDetailsSchema,
  postIdSchema,
  postMeasureSchema,
  postOrderSchema,
  postTileSchema,
} from '@iaa/contracts'
import type { AnyElysia } from 'elysia'
import { z } from 'zod'

import { queryText } from '../../http/input.ts'
import type { Runtime } from '../../runtime.ts'
import { requireAccount } from '../instagram/index.ts'
import { signedInRoutes } from '../users/index.ts'
import { changePost, readPost } from './details.ts'
import { listChoices, listTiles } from './grid.ts'

const params = z.object({ id: postIdSchema })

export function postRoutes(runtime: Runtime): AnyElysia {
  return signedInRoutes(runtime, 'posts')
    .get('/posts', async ({ user, query }) => listTiles(await requireAccount(runtime, user), query), {
      query: pageQuerySchema.extend({
        measure: postMeasureSchema.default('engagement'),
        order: postOrderSchema.default('newest'),
        format: mediaTypeSchema.optional(),
        subject: queryText(2000).optional(),
      }),
      response: pageSchema(postTileSchema),
      detail: { operationId: 'listPostTiles', summary: 'Sort and filter posts, each against what is typical' },
    })
    .get('/posts/choices', async ({ user }) => listChoices(await requireAccount(runtime, user)), {
      response: postChoicesSchema,
      detail: { operationId: 'getPostChoices', summary: 'List the measures, formats and labels that the posts have' },
    })
    .get('/posts/:id', ({ user, params }) => readPost(runtime, user, params.id), {
      params,
      response: postDetailsSchema,
      detail: { operationId: 'getPost', summary: "Read a post's figures, labels and comments" },
    })
    .patch('/posts/:id', ({ user, params, body }) => changePost(runtime, user, params.id, body), {
      params,
      body: postCorrectionSchema,
      response: postDetailsSchema,
      detail: { operationId: 'correctPost', summary: "Correct a post's labels, or whether it is a trial reel" },
    })
}
