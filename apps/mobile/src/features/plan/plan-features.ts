import type { AutomationTier, PaidPlan, PaywallReason, PlanId, PlanLimit, ToolTier } from '@iaa/contracts'
import { planIdSchema, planIncludes, PLANS } from '@iaa/contracts'

export const PLAN_IDS: PlanId[] = planIdSchema.options

const count = (plan: PlanId, limit: PlanLimit): string => PLANS[plan][limit].toLocaleString('en-US')
const yesOrNo = (isIncluded: boolean): string => (isIncluded ? 'Yes' : 'No')

function highestTier(plan: PlanId, lowest: ToolTier | AutomationTier): string {
  const tier = (['all', 'advanced'] as const).find(tier => planIncludes(plan, tier)) ?? lowest
  return tier.charAt(0).toUpperCase() + tier.slice(1)
}

function customCount(plan: PlanId, limit: PlanLimit): string {
  return `${count(plan, limit)}${PLANS[plan].isFairUse ? '\nfair use' : ''}`
}

/** The rows of the comparison. Every value is read from the plan table that the server enforces. */
export const PLAN_FEATURES: { label: string; of: (plan: PlanId) => string }[] = [
  { label: 'AI capacity', of: plan => PLANS[plan].aiCapacity },
  { label: 'AI credits a month', of: plan => count(plan, 'aiCredits') },
  { label: 'Built-in tools', of: plan => highestTier(plan, 'basic') },
  { label: 'Custom tools', of: plan => customCount(plan, 'customTools') },
  { label: 'Built-in automations', of: plan => highestTier(plan, 'core') },
  { label: 'Custom automations', of: plan => customCount(plan, 'customAutomations') },
  { label: 'Runs a month', of: plan => count(plan, 'automationRuns') },
  { label: 'Priority AI', of: plan => yesOrNo(PLANS[plan].hasPriority) },
  { label: 'Early access', of: plan => yesOrNo(planIncludes(plan, 'all')) },
  { label: 'Support', of: plan => PLANS[plan].support },
]

const HIGHLIGHTS: Record<PaidPlan, string[]> = {
  pro: ['Deal check, media kit and brand pitches', 'Post analysis and engagement alerts'],
  elite: ['Everything in Pro, with priority AI', 'A weekly content plan and review'],
}

export function benefitsOf(plan: PaidPlan): string[] {
  return [
    ...HIGHLIGHTS[plan],
    `${count(plan, 'aiCredits')} AI credits and ${count(plan, 'automationRuns')} runs a month`,
    `${count(plan, 'customTools')} tools and ${count(plan, 'customAutomations')} automations of your own`,
  ]
}

/** The plans above this one, lowest first, without any that would not lift the paywall. */
export function upgradesFrom(current: PlanId, reason?: PaywallReason): PaidPlan[] {
  const lowestRank = Math.max(PLANS[current].rank + 1, reason?.kind === 'tier' ? PLANS[reason.plan].rank : 0)
  return PLAN_IDS.filter((plan): plan is PaidPlan => PLANS[plan].rank >= lowestRank)
}
