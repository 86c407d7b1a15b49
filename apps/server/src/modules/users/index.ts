export { changeUser, findUser, lockUser, userChangedQueue } from './service.ts'
export { findSession } from './sessions.ts'
export { signedInRoutes } from './signed-in.ts'
