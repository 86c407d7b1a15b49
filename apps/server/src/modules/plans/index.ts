export type { CreditHold } from './credits.ts'
export { chargeCredit, creditHasLapsed, holdCredit } from './credits.ts'
export { chargeRun, readUsage } from './ledger.ts'
export { noRoomFor } from './limits.ts'
