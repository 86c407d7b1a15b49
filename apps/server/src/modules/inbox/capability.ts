import { consume } from '../../jobs/queue.ts'
import type { Capability } from '../../runtime.ts'
import { pushItem, pushQueue, removeUnlistedItems } from './delivery.ts'
import { inboxRoutes } from './routes.ts'

export const inboxCapability: Capability = {
  routes: inboxRoutes,
  consumers: runtime => [consume(pushQueue, 16, job => pushItem(runtime, job))],
  sweeps: runtime => [{ name: 'unlisted-items', everySeconds: 3600, run: () => removeUnlistedItems(runtime) }],
}
