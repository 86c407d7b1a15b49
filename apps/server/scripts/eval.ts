import { mkdir, open } from 'node:fs/promises'
import { dirname } from 'node:path'
import process from 'node:process'

import { SetupProblem } from '../src/config/settings.ts'
import { readAccount } from './eval/account.ts'
import { runCommand } from './eval/command.ts'
import { readCases, typedPath } from './eval/files.ts'
import { runCase } from './eval/run-case.ts'
import { openSession } from './eval/session.ts'

await runCommand(
  'npm run eval -- --account ACCOUNT.json --cases CASES.jsonl --out RESULTS.jsonl\nor --account EXPORT.csv --followers N [--zone ZONE]',
  ['account', 'cases', 'out'],
  async options => {
    const [account, cases] = await Promise.all([readAccount(options.account, options), readCases(options.cases)])
    const path = typedPath(options.out)
    await using out = await mkdir(dirname(path), { recursive: true })
      .then(() => open(path, 'w'))
      .catch((error: NodeJS.ErrnoException) => {
        throw new SetupProblem(`Could not write ${options.out} (${error.code}).`)
      })
    await using session = await openSession(account, process.env)
    for (const item of cases) await out.write(`${JSON.stringify(await runCase(session, item))}\n`)
  },
  ['followers', 'zone'],
)
