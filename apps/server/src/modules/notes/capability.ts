import type { Capability } from '../../runtime.ts'
import { notesRoutes } from './routes.ts'
import { purgeRemovedNotes } from './service.ts'

export const notesCapability: Capability = {
  routes: notesRoutes,
  sweeps: runtime => [{ name: 'removed-notes', everySeconds: 3600, run: () => purgeRemovedNotes(runtime) }],
}
