import type { Capability } from '../../runtime.ts'
import { inboxRoutes } from './routes.ts'

export const inboxCapability: Capability = { routes: inboxRoutes }
