export { hashSecret, newSecret } from './secrets.ts'
export { changeUser, findUser, findUsersNamed, lockUser, userChangedQueue } from './service.ts'
export { findSession } from './sessions.ts'
export { signedInRoutes } from './signed-in.ts'
