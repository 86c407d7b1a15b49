import type { Capability } from '../../runtime.ts'
import { billingRoutes } from './routes.ts'

export const billingCapability: Capability = { routes: billingRoutes }
