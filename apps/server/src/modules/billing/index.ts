export { exportPurchases, grantPlan } from './purchases.ts'
