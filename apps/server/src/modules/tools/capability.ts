import type { Capability } from '../../runtime.ts'
import { toolRoutes } from './routes.ts'
import { failAbandonedRuns } from './run-record.ts'

export const toolsCapability: Capability = {
  routes: toolRoutes,
  sweeps: runtime => [{ name: 'abandoned tool runs', everySeconds: 10, run: () => failAbandonedRuns(runtime) }],
}
