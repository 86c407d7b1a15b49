import type { JobData } from '../../jobs/queue.ts'
import { declareQueue } from '../../jobs/queue.ts'

/** A first, scheduled or requested sync finished, or the connection's status changed. A sync made for a run is not announced. */
export const accountChangedQueue = declareQueue<JobData & { change: 'synced' | 'status' }>('instagram-changed')

/** A post's 24-hour reading has just been stored. */
export const dayOneReadQueue = declareQueue<JobData & { postId: string }>('instagram-day-one-read')

/** Posts were read, and the history is whole. At most one job exists for each user. */
export const postsReadQueue = declareQueue<JobData>('instagram-posts-read', {
  policy: 'exclusive',
  expireInSeconds: 3600,
})

/** An account's data was erased. */
export const instagramErasedQueue = declareQueue<JobData>('instagram-erased')

/** A simulated account was connected for the first time. Sent only in the demo. */
export const simulatedAccountQueue = declareQueue<JobData>('instagram-simulated-account')

/** At most one job waits for each user. */
export const syncQueue = declareQueue<JobData>('instagram-sync', { policy: 'short' })
