import process from 'node:process'
import { parseArgs } from 'node:util'

import { SetupProblem } from '../../src/config/settings.ts'

function readOptions<Name extends string>(usage: string, names: Name[]): Record<Name, string> {
  try {
    const { values } = parseArgs({ options: Object.fromEntries(names.map(name => [name, { type: 'string' }])) })
    const missing = names.find(name => !values[name])
    if (missing) throw new Error(`--${missing} is missing.`)
    return values as Record<Name, string>
  } catch (error) {
    throw new SetupProblem(`${(error as Error).message}\nUsage: ${usage}`)
  }
}

/** Runs a script whose options are all required. A problem with them or with their files is shown without a stack trace. */
export async function runCommand<const Name extends string>(
  usage: string,
  names: Name[],
  run: (options: Record<Name, string>) => Promise<void>,
): Promise<void> {
  try {
    await run(readOptions(usage, names))
  } catch (error) {
    if (!(error instanceof SetupProblem)) throw error
    console.error(error.message)
    process.exitCode = 2
  }
}
