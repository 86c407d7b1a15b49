import { homeSchema } from '@iaa/contracts'
import type { AnyElysia } from 'elysia'

import type { Runtime } from '../../runtime.ts'
import { signedInRoutes } from '../users/index.ts'
import { readHome } from './service.ts'

export function homeRoutes(runtime: Runtime): AnyElysia {
  return signedInRoutes(runtime, 'home').get('/home', ({ user }) => readHome(runtime, user), {
    response: homeSchema,
    detail: { operationId: 'getHome', summary: 'Read everything that Home shows' },
  })
}
