import type { Automation, AutomationList, AutomationRunSummary, Usage } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import type { Loadable } from '@/components'
import { defineFixtures, loaded, loadedPage } from '@/gallery/fixtures'
import { sampleAutomation, sampleRun, TAKING_OFF } from '@/gallery/sample-automations'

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

const runs: AutomationRunSummary[] = [
  sampleRun('Growth has stepped up: +160 a day, from +39'),
  sampleRun("The AI model didn't answer.", { name: 'Idea of the day', status: 'failed', problem: 'model' }),
].map((run, position) => ({ ...run, position }))
const locked = { state: 'locked', lock: { kind: 'tier', plan: 'pro', feature: 'Engagement alert' } } as const

const idle = {
  runs: loadedPage(runs.slice(0, 1)),
  isOnline: true,
  onOpen: noop,
  onOpenRun: noop,
  onFlip: noop,
  onThreshold: noop,
  onConnect: noop,
  onCreate: noop,
}
const onFree = (...builtIn: Automation[]): Loadable<AutomationList> => loaded({ plan: 'free', builtIn, custom: [] })

export default defineFixtures(AutomationsContent, {
  full: {
    ...idle,
    usage: usageOf(23, 100),
    list: loaded<AutomationList>({ plan: 'pro', builtIn: [briefing, growth, engagement], custom: [TAKING_OFF, ideas] }),
    runs: loadedPage(runs),
  },
  noisyThreshold: {
    ...idle,
    usage: usageOf(31, 50),
    list: onFree(briefing, { ...growth, betterThreshold: 250 }, { ...engagement, ...locked }),
  },
  snapshot: {
    ...idle,
    runs: loadedPage([]),
    usage: usageOf(0, 50),
    list: onFree({ ...briefing, state: 'snapshot' }, { ...growth, state: 'snapshot', lastCheck: null }),
  },
  disconnected: {
    ...idle,
    usage: usageOf(12, 50),
    list: onFree({ ...briefing, state: 'disconnected' }, { ...growth, state: 'disconnected' }),
  },
  outOfRuns: {
    ...idle,
    usage: usageOf(50, 50),
    list: onFree({ ...briefing, resumesOn: 'Feb 1, 2027' }, { ...growth, resumesOn: 'Feb 1, 2027' }),
  },
})
