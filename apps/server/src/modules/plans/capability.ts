import type { Capability } from '../../runtime.ts'
import { planRoutes } from './routes.ts'

export const plansCapability: Capability = { routes: planRoutes }
