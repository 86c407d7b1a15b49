export { findAutomationRunResult, latestBriefing } from './history.ts'
export { offerAutomation } from './offer.ts'
export { previewBriefing } from './produce.ts'
export { exportAutomations } from './service.ts'
