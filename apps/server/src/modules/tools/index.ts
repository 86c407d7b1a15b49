export { offerTool } from './built-in/index.ts'
export { exportTools } from './export.ts'
export { findToolRunResult } from './history.ts'
