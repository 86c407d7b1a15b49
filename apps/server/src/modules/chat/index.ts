export { exportChats } from './export.ts'
