import { randomUUID } from 'node:crypto'

import {
  automationChangeSchema,
  automationInputSchema,
  automationListSchema,
  automationPreviewSchema,
  automationRunSchema,
  automationRunSummarySchema,
  automationSchema,
  pageQuerySchema,
  pageSchema,
  repeatableSchema,
  requestIdSchema,
  triggerInputSchema,
} from '@iaa/contracts'
import type { AnyElysia } from 'elysia'
import { z } from 'zod'

import type { Runtime } from '../../runtime.ts'
import { markRunRead } from '../inbox/index.ts'
import { signedInRoutes } from '../users/index.ts'
import { getRun, listRuns } from './history.ts'
import { previewTrigger } from './preview.ts'
import { createAutomation, deleteAutomation, listAutomations, runNow, updateAutomation } from './service.ts'

const byId = z.object({ id: z.uuid() })

export function automationRoutes(runtime: Runtime): AnyElysia {
  return signedInRoutes(runtime, 'automations')
    .get('/automations', ({ user }) => listAutomations(runtime, user), {
      response: automationListSchema,
      detail: { operationId: 'listAutomations', summary: 'List built-in and custom automations' },
    })
    .post('/automations', ({ user, body, query }) => createAutomation(runtime, user.id, body, query.requestId), {
      query: repeatableSchema,
      body: automationInputSchema,
      response: automationSchema,
      detail: { operationId: 'createAutomation', summary: 'Create a custom automation' },
    })
    .post('/automations/preview', ({ user, body }) => previewTrigger(runtime, user, body), {
      body: z.object({ trigger: triggerInputSchema, automationId: z.uuid().optional() }),
      response: automationPreviewSchema,
      detail: {
        operationId: 'previewAutomation',
        summary: 'See what a trigger would do, and what it would cost in runs',
      },
    })
    .patch('/automations/:id', ({ user, params, body }) => updateAutomation(runtime, user.id, params.id, body), {
      params: byId,
      body: automationChangeSchema,
      response: automationSchema,
      detail: { operationId: 'updateAutomation', summary: 'Edit, pause or resume an automation' },
    })
    .delete('/automations/:id', ({ user, params }) => deleteAutomation(runtime, user.id, params.id), {
      params: byId,
      detail: { operationId: 'deleteAutomation', summary: 'Delete a custom automation, keeping its runs' },
    })
    .post(
      '/automations/:id/run',
      ({ user, params, body }) => runNow(runtime, user.id, params.id, body.requestId ?? randomUUID()),
      {
        params: byId,
        body: z.object({ requestId: requestIdSchema.optional() }),
        response: automationRunSchema,
        detail: { operationId: 'runAutomation', summary: 'Run an automation now, which counts as a run' },
      },
    )
    .get('/automations/runs', ({ user, query }) => listRuns(runtime, user, query), {
      query: pageQuerySchema,
      response: pageSchema(automationRunSummarySchema),
      detail: { operationId: 'listAutomationRuns', summary: 'List runs, newest first' },
    })
    .get('/automations/runs/:id', ({ user, params }) => getRun(runtime, user, params.id), {
      params: byId,
      response: automationRunSchema,
      detail: { operationId: 'getAutomationRun', summary: 'Read a run and its output' },
    })
    .post(
      '/automations/runs/:id/read',
      async ({ user, params }) => markRunRead(runtime, user.id, (await getRun(runtime, user, params.id)).id),
      {
        params: byId,
        detail: { operationId: 'markAutomationRunRead', summary: "Mark a run's inbox item as read" },
      },
    )
}
