export { findToolRunResult } from './history.ts'
