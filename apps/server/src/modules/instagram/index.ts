export { connectionStatus, findConnection } from './connections.ts'
export { correctPost } from './corrections.ts'
export { exportInstagramData } from './export.ts'
export { GraphFailure } from './graph/failure.ts'
export { checkAppCredentials } from './graph/login.ts'
export { readLabelSources, storeModelLabels } from './label-store.ts'
export { readPublicAccount } from './public-account.ts'
export {
  accountChangedQueue,
  dayOneReadQueue,
  instagramErasedQueue,
  postsReadQueue,
  simulatedAccountQueue,
} from './queues.ts'
export { connectSnapshot } from './snapshot.ts'
export { readInstagramStatus } from './status.ts'
export type { CurrentAccount } from './stored-account.ts'
export { importFollowerHistory, loadAccount, notConnected, requireAccount } from './stored-account.ts'
export type { Freshness } from './sync/on-demand.ts'
export { syncBeforeRun } from './sync/on-demand.ts'
export { takeDueReadings } from './sync/scheduled.ts'
export type { Picture } from './thumbnails.ts'
export { readAvatar, readPostPicture } from './thumbnails.ts'
