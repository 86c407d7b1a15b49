import { consume } from '../../jobs/queue.ts'
import type { Capability } from '../../runtime.ts'
import { purgeEndedConnections } from './connections.ts'
import { removeExpiredConsents } from './consent.ts'
import { resealTokens } from './key-rotation.ts'
import { syncQueue } from './queues.ts'
import { instagramRoutes } from './routes.ts'
import { requestDueSyncs } from './sync/schedule.ts'
import { syncNextStep } from './sync/scheduled.ts'

// A sync spends nearly all of its time waiting for Instagram.
const SYNCS_AT_ONCE = 32

export const instagramCapability: Capability = {
  routes: instagramRoutes,
  consumers: runtime => [consume(syncQueue, SYNCS_AT_ONCE, ({ userId }) => syncNextStep(runtime, userId))],
  sweeps: runtime => [
    { name: 'instagram-due-syncs', everySeconds: 10, run: () => requestDueSyncs(runtime) },
    { name: 'instagram-purges', everySeconds: 600, run: () => purgeEndedConnections(runtime) },
    { name: 'instagram-expired-consents', everySeconds: 600, run: () => removeExpiredConsents(runtime) },
    { name: 'instagram-token-keys', everySeconds: 600, run: () => resealTokens(runtime) },
  ],
}
