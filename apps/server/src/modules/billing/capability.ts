import { consume } from '../../jobs/queue.ts'
import type { Capability } from '../../runtime.ts'
import { queueDueRechecks, recheckPurchases, recheckQueue } from './rechecks.ts'
import { billingRoutes } from './routes.ts'

export const billingCapability: Capability = {
  routes: billingRoutes,
  consumers: runtime => [consume(recheckQueue, 4, ({ userId }) => recheckPurchases(runtime, userId))],
  sweeps: runtime => [{ name: 'purchase-rechecks', everySeconds: 60, run: () => queueDueRechecks(runtime) }],
}
