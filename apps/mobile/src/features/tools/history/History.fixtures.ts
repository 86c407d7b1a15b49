import type { ToolRunSummary } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import { defineFixtures, loadedPage } from '@/gallery/fixtures'

import { HistoryContent } from './HistoryContent'

function runOf(toolId: string, toolName: string, summary: string, more?: Partial<ToolRunSummary>): ToolRunSummary {
  const times = { createdAt: '2027-01-20T09:00:00Z', createdOn: 'Jan 20, 9:00 AM' }
  return { id: toolId, position: 1, toolId, toolName, summary, status: 'done', isSaved: false, ...times, ...more }
}

const RUNS = [
  runOf('weekly-content-plan', 'Weekly content plan', 'Only time for two posts', { status: 'running' }),
  runOf('deal-check', 'Deal check', 'One reel and three stories for the spring range', { isSaved: true }),
  runOf('caption-generator', 'Caption generator', 'The first bowls out of the new kiln', { status: 'failed' }),
  runOf('profile-audit', 'Profile audit', ''),
]

const ACTIONS = { onFilter: noop, onOpen: noop, onChooseTool: noop }

export default defineFixtures(HistoryContent, {
  full: { filter: 'all', runs: loadedPage(RUNS), ...ACTIONS },
  empty: { filter: 'all', runs: loadedPage([]), ...ACTIONS },
  nothingSaved: { filter: 'saved', runs: loadedPage([]), ...ACTIONS },
})
