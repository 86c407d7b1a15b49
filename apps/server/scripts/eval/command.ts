import process from 'node:process'
import { parseArgs } from 'node:util'

import { SetupProblem } from '../../src/config/settings.ts'

type Options<Name extends string> = Record<Name, string> & Partial<Record<string, string>>

function readOptions<Name extends string>(usage: string, names: Name[], optional: string[]): Options<Name> {
  try {
    const { values } = parseArgs({
      options: Object.fromEntries([...names, ...optional].map(name => [name, { type: 'string' }])),
    })
    const missing = names.find(name => !values[name])
    if (missing) throw new Error(`--${missing} is missing.`)
    return values as Options<Name>
  } catch (error) {
    throw new SetupProblem(`${(error as Error).message}\nUsage: ${usage}`)
  }
}

/** Runs a script that needs the options in `names`. A problem with them or with their files is shown without a stack trace. */
export async function runCommand<const Name extends string>(
  usage: string,
  names: Name[],
  run: (options: Options<Name>) => Promise<void>,
  optional: string[] = [],
): Promise<void> {
  try {
    await run(readOptions(usage, names, optional))
  } catch (error) {
    if (!(error instanceof SetupProblem)) throw error
    console.error(error.message)
    process.exitCode = 2
  }
}
