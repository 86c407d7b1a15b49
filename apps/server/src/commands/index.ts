import type { OperatorCommand } from './command.ts'

export const OPERATOR_COMMANDS: OperatorCommand[] = [
]
