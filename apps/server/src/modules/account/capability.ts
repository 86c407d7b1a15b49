import { consume } from '../../jobs/queue.ts'
import type { Capability } from '../../runtime.ts'
import { instagramErasedQueue } from '../instagram/index.ts'
import { eraseUnownedRows } from './erasure.ts'
import { accountRoutes } from './routes.ts'

export const accountCapability: Capability = {
  routes: accountRoutes,
  consumers: runtime => [consume(instagramErasedQueue, 2, ({ userId }) => eraseUnownedRows(runtime, userId))],
}
