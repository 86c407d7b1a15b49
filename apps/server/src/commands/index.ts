import type { OperatorCommand } from './command.ts'
import { listReports } from './list-reports.ts'
import { setPlan } from './set-plan.ts'

export const OPERATOR_COMMANDS: OperatorCommand[] = [setPlan, listReports]
