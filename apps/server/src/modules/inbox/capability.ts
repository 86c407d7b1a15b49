import { consume } from '../../jobs/queue.ts'
import type { Capability } from '../../runtime.ts'
import { pushItem, pushQueue } from './delivery.ts'
import { inboxRoutes } from './routes.ts'

export const inboxCapability: Capability = {
  routes: inboxRoutes,
  consumers: runtime => [consume(pushQueue, 16, job => pushItem(runtime, job))],
}
