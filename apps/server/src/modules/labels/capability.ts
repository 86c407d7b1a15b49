import { consume } from '../../jobs/queue.ts'
import type { Capability } from '../../runtime.ts'
import { postsReadQueue } from '../instagram/index.ts'
import { labelPosts } from './batches.ts'

// Nobody waits for labels, so they leave most of the model's slots to replies and automations.
const ACCOUNTS_AT_ONCE = 2

export const labelsCapability: Capability = {
  consumers: runtime => [consume(postsReadQueue, ACCOUNTS_AT_ONCE, ({ userId }) => labelPosts(runtime, userId))],
}
