import type { Automation, AutomationRun } from '@iaa/contracts'

export function sampleAutomation(more: Partial<Automation> & Pick<Automation, 'name'>): Automation {
  return {
    id: more.name,
    kind: 'custom',
    instructions: 'Tell me what to do in the next few hours to make the most of it.',
    trigger: { type: 'daily', time: '08:00' },
    threshold: null,
    betterThreshold: null,
    delivery: 'both',
    isEnabled: true,
    state: 'on',
    lock: null,
    resumesOn: null,
    nextRunAt: null,
    nextRunOn: 'Tomorrow, 8:00 AM',
    lastCheck: null,
    ...more,
  }
}

export const TAKING_OFF = sampleAutomation({
  name: 'Taking off',
  trigger: { type: 'threshold', metric: 'postPace', op: 'above', value: 2 },
  lastCheck: { on: 'Today, 2:10 PM', finding: '1.2× its usual' },
})

export function sampleRun(summary: string, more?: Partial<AutomationRun>): AutomationRun {
  return {
    id: summary,
    automationId: null,
    kind: 'briefing',
    name: 'Daily briefing',
    cause: 'schedule',
    status: 'done',
    problem: null,
    summary,
    countsToQuota: true,
    dueAt: '2027-01-06T08:00:00Z',
    startedAt: '2027-01-06T08:00:00Z',
    happenedOn: 'Jan 6, 8:00 AM',
    lateFrom: null,
    output: null,
    ...more,
  }
}
