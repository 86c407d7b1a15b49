import type { Capability } from '../../runtime.ts'
import { postRoutes } from './routes.ts'

export const postsCapability: Capability = { routes: postRoutes }
