import type { Capability } from '../../runtime.ts'
import { accountRoutes } from './routes.ts'

export const accountCapability: Capability = { routes: accountRoutes }
