import { usageSchema } from '@iaa/contracts'
import type { AnyElysia } from 'elysia'

import type { Runtime } from '../../runtime.ts'
import { signedInRoutes } from '../users/index.ts'
import { readUsage } from './ledger.ts'

export function planRoutes(runtime: Runtime): AnyElysia {
  return signedInRoutes(runtime, 'plans').get('/usage', ({ user }) => readUsage(runtime, user), {
    response: usageSchema,
    detail: { operationId: 'getUsage', summary: "Read this period's credits and runs" },
  })
}
