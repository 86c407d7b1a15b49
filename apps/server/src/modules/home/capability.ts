import type { Capability } from '../../runtime.ts'
import { homeRoutes } from './routes.ts'

export const homeCapability: Capability = { routes: homeRoutes }
