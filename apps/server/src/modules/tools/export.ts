import type { UserRow } from '@iaa/db'
import { customTools, toolRuns } from '@iaa/db'
import { eq } from 'drizzle-orm'
import { omit } from 'es-toolkit'

import { readInBatches } from '../../database/batches.ts'
import type { Runtime } from '../../runtime.ts'
import { toToolRun } from './history.ts'

export async function exportTools(
  runtime: Runtime,
  user: UserRow,
): Promise<{ custom: object[]; runs: AsyncIterable<object> }> {
  const custom = await runtime.db
    .select()
    .from(customTools)
    .where(eq(customTools.userId, user.id))
    .orderBy(customTools.position)
  return {
    custom: custom.map(tool => omit(tool, ['userId', 'position', 'nameKey'])),
    runs: readInBatches(runtime, toolRuns, {
      where: eq(toolRuns.userId, user.id),
      toItem: run => toToolRun(run, user.timeZone),
    }),
  }
}
