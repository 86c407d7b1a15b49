export { runBuiltInTool } from './assistant-tool.ts'
export { exportTools } from './export.ts'
export { findToolRunResult } from './history.ts'
export { pricePackage } from './price-package.ts'
