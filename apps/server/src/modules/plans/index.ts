export type { CreditHold } from './credits.ts'
export { chargeCredit, holdCredit, isAbandoned } from './credits.ts'
export { chargeRun, readUsage } from './ledger.ts'
export { noRoomFor } from './limits.ts'
