import type { PlanId, Usage } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import { noop } from 'es-toolkit'

import { defineFixtures } from '@/gallery/fixtures'

import { PlanContent } from './PlanContent'

function usageOf(plan: PlanId, credits: number, runs: number): Usage {
  const { aiCredits, automationRuns } = PLANS[plan]
  return {
    plan,
    period: '2027-01',
    resetsAt: '2027-02-01T00:00:00Z',
    resetsOn: 'Feb 1, 2027',
    aiCredits: { used: credits, limit: aiCredits },
    automationRuns: { used: runs, limit: automationRuns },
  }
}

const idle = { demoStore: { outcome: 'succeeds' as const, onOutcome: noop }, isRestoring: false, onRestore: noop }

export default defineFixtures(
  PlanContent,
  {
    freeInDemo: {
      ...idle,
      usage: usageOf('free', 12, 50),
      subscription: undefined,
      upgrading: { store: 'demo', onBuy: noop },
    },
    upgradeRefused: {
      ...idle,
      usage: usageOf('pro', 340, 23),
      subscription: { plan: 'pro', source: 'apple', paidUntil: 'Feb 6, 2027', willRenew: true },
      upgrading: { store: 'real', setback: { text: 'The store refused the payment.', isFailure: true }, onBuy: noop },
    },
  },
  { kind: 'root', title: 'Plan' },
)
