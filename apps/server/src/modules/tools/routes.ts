import {
  customToolSchema,
  mediaKitSchema,
  repeatableSchema,
  resultSchema,
  runRequestSchema,
  scopeSchema,
  summaryPageSchema,
  summaryQuerySchema,
  toolDetailSchema,
  toolListSchema,
  toolOutputSchema,
  toolRunSchema,
  toolRunSummarySchema,
  toolSchema,
  trialRequestSchema,
} from '@iaa/contracts'
import type { AnyElysia } from 'elysia'
import { z } from 'zod'

import type { Runtime } from '../../runtime.ts'
import { signedInRoutes } from '../users/index.ts'
import { renderKitPage } from './built-in/media-kit/page.ts'
import { customEntry, listTools, readTool, toTool } from './catalog.ts'
import { previewTool } from './custom/definition.ts'
import { deleteCustomTool, saveCustomTool } from './custom/store.ts'
import { deleteRun, listRuns, readRun, setRunSaved } from './history.ts'
import { runTool, tryDraft } from './runner.ts'

const params = z.object({ id: z.string() })
// A query parameter arrives as a list only when it has several values.
const scopeList = z.union([z.array(scopeSchema), scopeSchema.transform(scope => [scope])]).default([])

export function toolRoutes(runtime: Runtime): AnyElysia {
  return signedInRoutes(runtime, 'tools')
    .get('/tools', ({ user }) => listTools(runtime, user), {
      response: toolListSchema,
      detail: { operationId: 'listTools', summary: "List the built-in tools and the user's own" },
    })
    .post(
      '/tools',
      async ({ user, body, query }) => toTool(customEntry(await saveCustomTool(runtime, user.id, body, query))),
      {
        query: repeatableSchema,
        body: customToolSchema,
        response: toolSchema,
        detail: { operationId: 'createTool', summary: 'Create a custom tool' },
      },
    )
    .get('/tools/preview', ({ user, query }) => previewTool(runtime, user, query.scopes), {
      query: z.object({ scopes: scopeList }),
      response: resultSchema,
      detail: { operationId: 'previewTool', summary: 'Show, free, the data that these scopes give the model' },
    })
    .post('/tools/try', ({ user, body }) => tryDraft(runtime, user, body), {
      body: trialRequestSchema,
      response: toolOutputSchema,
      detail: { operationId: 'tryTool', summary: 'Run an unsaved custom tool, for one credit' },
    })
    .get('/tools/:id', ({ user, params }) => readTool(runtime, user, params.id), {
      params,
      response: toolDetailSchema,
      detail: { operationId: 'getTool', summary: 'Read a tool, with its last inputs' },
    })
    .put(
      '/tools/:id',
      async ({ user, params, body }) => toTool(customEntry(await saveCustomTool(runtime, user.id, body, params))),
      {
        params,
        body: customToolSchema,
        response: toolSchema,
        detail: { operationId: 'updateTool', summary: 'Replace a custom tool' },
      },
    )
    .delete('/tools/:id', ({ user, params }) => deleteCustomTool(runtime, user.id, params.id), {
      params,
      detail: { operationId: 'deleteTool', summary: 'Delete a custom tool; its results stay in History' },
    })
    .post('/tools/:id/run', ({ user, params, body }) => runTool(runtime, user, params.id, body), {
      params,
      body: runRequestSchema,
      response: toolOutputSchema,
      detail: { operationId: 'runTool', summary: 'Run a tool and return its output' },
    })
    .post('/media-kit/page', async ({ user, body }) => ({ html: await renderKitPage(runtime, user.id, body) }), {
      body: mediaKitSchema,
      response: z.object({ html: z.string() }),
      detail: { operationId: 'renderMediaKit', summary: "Lay out a result's media kit, with its pictures, to print" },
    })
    .get('/tool-runs', ({ user, query }) => listRuns(runtime, user, query), {
      query: summaryQuerySchema.extend({
        filter: z.enum(['all', 'saved']).default('all'),
        toolId: z.string().max(100).optional(),
      }),
      response: summaryPageSchema(toolRunSummarySchema),
      detail: { operationId: 'listToolRuns', summary: 'List History, newest first, without the results' },
    })
    .get('/tool-runs/:id', ({ user, params }) => readRun(runtime, user, params.id), {
      params,
      response: toolRunSchema,
      detail: { operationId: 'getToolRun', summary: 'Read a run' },
    })
    .patch('/tool-runs/:id', ({ user, params, body }) => setRunSaved(runtime, user, params.id, body.isSaved), {
      params,
      body: z.object({ isSaved: z.boolean() }),
      response: toolRunSchema,
      detail: { operationId: 'updateToolRun', summary: 'Save a result, or stop saving it' },
    })
    .delete('/tool-runs/:id', ({ user, params }) => deleteRun(runtime, user.id, params.id), {
      params,
      detail: { operationId: 'deleteToolRun', summary: 'Delete a result from History' },
    })
}
