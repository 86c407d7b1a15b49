import { z } from 'zod'

import { SetupProblem } from '../config/settings.ts'
import { readReports } from '../modules/account/index.ts'
import type { OperatorCommand } from './command.ts'

export const listReports: OperatorCommand = {
  usage: 'list-reports [count]',
  description: 'print the latest reports of AI output, as JSON (50 unless told)',
  async run(runtime, count = '50') {
    const limit = z.coerce.number().int().min(1).safeParse(count).data
    if (!limit) throw new SetupProblem(`"${count}" is not a count. Use a whole number such as 100.`)
    // JSON also keeps a creator's text from being read as terminal codes.
    return JSON.stringify(await readReports(runtime, limit), null, 2)
  },
}
