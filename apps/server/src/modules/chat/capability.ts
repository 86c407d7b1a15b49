import type { Capability } from '../../runtime.ts'
import { chatRoutes } from './routes.ts'
import { failAbandonedReplies } from './settle.ts'
import { removeEmptyThreads } from './threads.ts'

export const chatCapability: Capability = {
  routes: chatRoutes,
  sweeps: runtime => [
    { name: 'abandoned-replies', everySeconds: 5, run: () => failAbandonedReplies(runtime) },
    { name: 'empty-threads', everySeconds: 3600, run: () => removeEmptyThreads(runtime) },
  ],
}
