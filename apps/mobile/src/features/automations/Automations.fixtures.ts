import type { Usage } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import { defineFixtures } from '@/gallery/fixtures'
import { sampleAutomation, TAKING_OFF } from '@/gallery/sample-automations'

import { AutomationsContent } from './AutomationsContent'

const briefing = sampleAutomation({ name: 'Daily briefing', kind: 'briefing' })
const growth = sampleAutomation({
  name: 'Growth tracking',
  kind: 'growthTracking',
  threshold: 100,
  lastCheck: { on: 'Today, 8:00 AM', finding: '+128 followers' },
})
const engagement = sampleAutomation({
  name: 'Engagement alert',
  kind: 'engagementAlert',
  trigger: { type: 'afterPost' },
  lastCheck: { on: 'Yesterday, 6:05 PM', finding: '12% above average' },
})
const ideas = sampleAutomation({
  name: 'Idea of the day',
  trigger: { type: 'daily', time: '10:00' },
  nextRunOn: 'Tomorrow, 10:00 AM',
})

function usageOf(used: number, limit: number): Pick<Usage, 'automationRuns' | 'resetsOn'> {
  return { automationRuns: { used, limit }, resetsOn: 'Feb 1, 2027' }
}

const actions = { isOnline: true, onOpen: noop, onFlip: noop, onThreshold: noop, onCreate: noop }

export default defineFixtures(
  AutomationsContent,
  {
    full: {
      ...actions,
      usage: usageOf(23, 100),
      list: { plan: 'pro', builtIn: [briefing, growth, engagement], custom: [TAKING_OFF, ideas] },
    },
    noisyThreshold: {
      ...actions,
      usage: usageOf(31, 50),
      list: {
        plan: 'free',
        builtIn: [
          briefing,
          { ...growth, betterThreshold: 250 },
          { ...engagement, state: 'locked', lock: { kind: 'tier', plan: 'pro', feature: 'Engagement alert' } },
        ],
        custom: [],
      },
    },
    snapshot: {
      ...actions,
      usage: usageOf(0, 50),
      list: {
        plan: 'free',
        builtIn: [briefing, growth].map(automation => ({ ...automation, state: 'snapshot' as const })),
        custom: [],
      },
    },
    outOfRuns: {
      ...actions,
      usage: usageOf(50, 50),
      list: {
        plan: 'free',
        builtIn: [briefing, growth].map(automation => ({ ...automation, resumesOn: 'Feb 1, 2027' })),
        custom: [],
      },
    },
  },
  { kind: 'root', title: 'Automations' },
)
