import { starterQuestions } from '@iaa/analytics'
import type { UserRow } from '@iaa/db'

import { modelKind } from '../../config/services.ts'
import type { Runtime } from '../../runtime.ts'
import { loadAccount } from '../instagram/index.ts'

export async function listStarters(runtime: Runtime, user: UserRow): Promise<{ questions: string[] }> {
  const account = await loadAccount(runtime, user)
  const hasModel = modelKind(runtime) === 'connected'
  return { questions: account ? starterQuestions(account, runtime.clock.now().getTime(), undefined, { hasModel }) : [] }
}
