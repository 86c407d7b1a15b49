import type { Runtime } from '../runtime.ts'

/** Something that an operator does from the shell, on the server's own settings and database. */
export interface OperatorCommand {
  /** Its name and arguments, such as `set-plan <email> <plan>`. */
  usage: string
  description: string
  /** Resolves to what is printed. Throw a `SetupProblem` for a mistake of the operator's. */
  run: (runtime: Runtime, ...values: string[]) => Promise<string>
}
