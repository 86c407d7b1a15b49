export { automationOffer } from './editor-offer.ts'
export { findAutomationRunResult, latestBriefing } from './history.ts'
export { previewBriefing } from './produce.ts'
export { exportAutomations } from './service.ts'
