export { readReports } from './reports.ts'
