import {
  inboxItemSchema,
  inboxSummarySchema,
  pushDeviceSchema,
  summaryPageSchema,
  summaryQuerySchema,
} from '@iaa/contracts'
import type { AnyElysia } from 'elysia'
import { z } from 'zod'

import type { Runtime } from '../../runtime.ts'
import { signedInRoutes } from '../users/index.ts'
import { forgetDevice, registerDevice } from './devices.ts'
import { countUnread, getInboxItem, listInbox, markAllRead, setRead } from './items.ts'

const itemParams = z.object({ id: z.uuid() })

export function inboxRoutes(runtime: Runtime): AnyElysia {
  return signedInRoutes(runtime, 'inbox')
    .get('/inbox', ({ user, query }) => listInbox(runtime, user, query), {
      query: summaryQuerySchema,
      response: summaryPageSchema(inboxSummarySchema),
      detail: { operationId: 'listInbox', summary: 'List inbox items, newest first, without their bodies' },
    })
    .get('/inbox/unread', async ({ user }) => ({ count: await countUnread(runtime, user.id) }), {
      response: z.object({ count: z.int() }),
      detail: { operationId: 'countUnread', summary: 'Count unread items' },
    })
    .post('/inbox/read-all', ({ user }) => markAllRead(runtime, user.id), {
      detail: { operationId: 'markAllRead', summary: 'Mark every item as read' },
    })
    .get('/inbox/:id', ({ user, params }) => getInboxItem(runtime, user, params.id), {
      params: itemParams,
      response: inboxItemSchema,
      detail: { operationId: 'getInboxItem', summary: 'Read one item' },
    })
    .patch('/inbox/:id', ({ user, params, body }) => setRead(runtime, user, params.id, body.isRead), {
      params: itemParams,
      body: z.object({ isRead: z.boolean() }),
      response: inboxItemSchema,
      detail: { operationId: 'updateInboxItem', summary: 'Mark an item as read or unread' },
    })
    .put(
      '/me/push-token',
      ({ user, sessionId, body }) => registerDevice(runtime, { userId: user.id, sessionId }, body),
      {
        body: pushDeviceSchema,
        detail: { operationId: 'setPushToken', summary: 'Send pushes to this device until it signs out' },
      },
    )
    .delete('/me/push-token', ({ sessionId }) => forgetDevice(runtime, sessionId), {
      detail: { operationId: 'removePushToken', summary: 'Stop sending pushes to this device' },
    })
}
