import type { AnyElysia } from 'elysia'
import { Elysia } from 'elysia'
import { once } from 'es-toolkit'

import { findDatabaseProblem } from './database/readiness.ts'
import { respondToError } from './http/errors.ts'
import { checkInput } from './http/input.ts'
import { describeApi } from './http/openapi.ts'
import { createGuestLimit } from './http/rate-limit.ts'
import { Refusal } from './http/refusal.ts'
import { accountCapability } from './modules/account/capability.ts'
import { assistantCapability } from './modules/assistant/capability.ts'
import { automationsCapability } from './modules/automations/capability.ts'
import { billingCapability } from './modules/billing/capability.ts'
import { chatCapability } from './modules/chat/capability.ts'
import { demoCapability } from './modules/demo/capability.ts'
import { homeCapability } from './modules/home/capability.ts'
import { inboxCapability } from './modules/inbox/capability.ts'
import { instagramCapability } from './modules/instagram/capability.ts'
import { labelsCapability } from './modules/labels/capability.ts'
import { notesCapability } from './modules/notes/capability.ts'
import { plansCapability } from './modules/plans/capability.ts'
import { postsCapability } from './modules/posts/capability.ts'
import { toolsCapability } from './modules/tools/capability.ts'
import { usersCapability } from './modules/users/capability.ts'
import type { Capability, Runtime } from './runtime.ts'

/** From the ground up: a module imports only from those before it. */
export const CAPABILITIES: Capability[] = [
  usersCapability,
  plansCapability,
  inboxCapability,
  billingCapability,
  instagramCapability,
  notesCapability,
  assistantCapability,
  labelsCapability,
  postsCapability,
  toolsCapability,
  automationsCapability,
  chatCapability,
  homeCapability,
  accountCapability,
  demoCapability,
]

export function composeApi(runtime: Runtime): AnyElysia {
  const limitGuests = createGuestLimit(runtime.settings)
  const api: AnyElysia = new Elysia()
    .onError({ as: 'global' }, ({ error }) => respondToError(error, runtime.log))
    .onTransform({ as: 'global' }, ({ body }) => checkInput(body))
    .onBeforeHandle({ as: 'global' }, ({ query, params }) => checkInput({ ...query, ...params }))
    .onBeforeHandle({ as: 'global' }, async context =>
      'user' in context || context.route === '/health' ? undefined : limitGuests(context.request, context.route),
    )
  const description = once(() => describeApi(api))

  api.get('/openapi.json', () => description(), { detail: { hide: true } })
  api.get(
    '/health',
    async () => {
      const problem = await findDatabaseProblem(runtime.db, runtime.settings)
      if (problem) throw new Refusal(503, 'not_ready', problem)
      return { status: 'ready' }
    },
    { detail: { hide: true } },
  )

  for (const { routes } of runtime.settings.ROLE === 'worker' ? [] : CAPABILITIES) {
    if (routes) api.use(routes(runtime))
  }
  return api
}
