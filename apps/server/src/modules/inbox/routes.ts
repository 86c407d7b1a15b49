import { inboxItemSchema, pageQuerySchema, pageSchema } from '@iaa/contracts'
import type { AnyElysia } from 'elysia'

import type { Runtime } from '../../runtime.ts'
import { signedInRoutes } from '../users/index.ts'
import { listInbox } from './service.ts'

export function inboxRoutes(runtime: Runtime): AnyElysia {
  return signedInRoutes(runtime, 'inbox')
    .get('/inbox', ({ user, query }) => listInbox(runtime, user, query), {
      query: pageQuerySchema,
      response: pageSchema(inboxItemSchema),
      detail: { operationId: 'listInbox', summary: 'List inbox items, newest first' },
    })
}
