export { offerTool } from './built-in/index.ts'
export { findToolRunResult } from './history.ts'
export { exportTools } from './export.ts'
