import {
  chatMessageSchema,
  chatThreadSchema,
  exchangeSchema,
  newMessageSchema,
  newThreadSchema,
  pageQuerySchema,
  pageSchema,
  startersSchema,
} from '@iaa/contracts'
import type { AnyElysia } from 'elysia'
import { z } from 'zod'

import type { Runtime } from '../../runtime.ts'
import { signedInRoutes } from '../users/index.ts'
import { listMessages, requireMessage, toMessage } from './messages.ts'
import { retryMessage, sendMessage, stopMessage } from './send.ts'
import { listStarters } from './starters.ts'
import { createThread, deleteThread, getThread, listThreads } from './threads.ts'

const params = z.object({ id: z.uuid().toLowerCase() })

export function chatRoutes(runtime: Runtime): AnyElysia {
  return signedInRoutes(runtime, 'chat')
    .get('/chat/starters', ({ user }) => listStarters(runtime, user), {
      response: startersSchema,
      detail: { operationId: 'listStarters', summary: 'Suggest first questions for this account' },
    })
    .get('/chat/threads', ({ user, query }) => listThreads(runtime, user, query), {
      query: pageQuerySchema,
      response: pageSchema(chatThreadSchema),
      detail: { operationId: 'listThreads', summary: 'List threads, latest activity first' },
    })
    .post('/chat/threads', ({ user, body }) => createThread(runtime, user, body), {
      body: newThreadSchema,
      response: chatThreadSchema,
      detail: { operationId: 'createThread', summary: 'Start a thread, empty or about a result' },
    })
    .get('/chat/threads/:id', ({ user, params }) => getThread(runtime, user, params.id), {
      params,
      response: chatThreadSchema,
      detail: { operationId: 'getThread', summary: "Read a thread's title" },
    })
    .delete('/chat/threads/:id', ({ user, params }) => deleteThread(runtime, user.id, params.id), {
      params,
      detail: { operationId: 'deleteThread', summary: 'Delete a thread and its messages' },
    })
    .get('/chat/threads/:id/messages', ({ user, params, query }) => listMessages(runtime, user.id, params.id, query), {
      params,
      query: pageQuerySchema,
      response: pageSchema(chatMessageSchema),
      detail: { operationId: 'listMessages', summary: "List a thread's messages, newest first" },
    })
    .post('/chat/threads/:id/messages', ({ user, params, body }) => sendMessage(runtime, user, params.id, body), {
      params,
      body: newMessageSchema,
      response: exchangeSchema,
      detail: {
        operationId: 'sendMessage',
        summary: "Ask something; a model's reply follows on the socket as delta events, then done or error",
      },
    })
    .get(
      '/chat/messages/:id',
      async ({ user, params }) => toMessage(await requireMessage(runtime, user.id, params.id)),
      {
        params,
        response: chatMessageSchema,
        detail: { operationId: 'getMessage', summary: 'Read one message as it stands' },
      },
    )
    .post('/chat/messages/:id/retry', ({ user, params }) => retryMessage(runtime, user, params.id), {
      params,
      response: chatMessageSchema,
      detail: { operationId: 'retryMessage', summary: 'Write a failed reply again' },
    })
    .post('/chat/messages/:id/stop', ({ user, params }) => stopMessage(runtime, user.id, params.id), {
      params,
      detail: { operationId: 'stopMessage', summary: 'Stop a reply, keeping what has been shown' },
    })
}
