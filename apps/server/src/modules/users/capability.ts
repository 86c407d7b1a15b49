import type { Capability } from '../../runtime.ts'
import { userRoutes } from './routes.ts'
import { removeExpiredSessions } from './sessions.ts'

export const usersCapability: Capability = {
  routes: userRoutes,
  sweeps: runtime => [{ name: 'expired-sessions', everySeconds: 3600, run: () => removeExpiredSessions(runtime) }],
}
