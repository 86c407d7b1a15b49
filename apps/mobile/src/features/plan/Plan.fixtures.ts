import type { PlanId, Usage } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import { asyncNoop, noop } from 'es-toolkit'

import { defineFixtures, loaded } from '@/gallery/fixtures'

import { PaywallContent } from './PaywallContent'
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

const idle = {
  demoStore: { outcome: 'succeeds' as const, onOutcome: noop },
  isRestoring: false,
  onRestore: noop,
  onRefresh: asyncNoop,
}

const paywall = { upgrading: { store: 'demo', onBuy: noop }, isOnline: true, onClose: noop } as const
const NO_CREDITS = { kind: 'limit', limit: 'aiCredits' } as const

export default {
  ...defineFixtures(PlanContent, {
    freeInDemo: {
      ...idle,
      usage: loaded(usageOf('free', 12, 50)),
      subscription: undefined,
      upgrading: { store: 'demo', onBuy: noop },
    },
    upgradeRefused: {
      ...idle,
      usage: loaded(usageOf('pro', 340, 23)),
      subscription: { plan: 'pro', source: 'apple', paidUntil: 'Feb 6, 2027', willRenew: true },
      upgrading: { store: 'real', setback: { text: 'The store refused the payment.', isFailure: true }, onBuy: noop },
    },
  }),
  ...defineFixtures(
    PaywallContent,
    {
      paywallSheet: { ...paywall, reason: NO_CREDITS, usage: loaded(usageOf('free', 200, 12)) },
      paywallSheetOnElite: { ...paywall, reason: NO_CREDITS, usage: loaded(usageOf('elite', 5000, 12)) },
    },
    { kind: 'root', title: 'Chat' },
  ),
}
