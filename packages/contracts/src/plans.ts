import { z } from 'zod'

export const planIdSchema = z.enum(['free', 'pro', 'elite'])
export type PlanId = z.infer<typeof planIdSchema>

export const toolTierSchema = z.enum(['basic', 'advanced', 'all'])
export type ToolTier = z.infer<typeof toolTierSchema>

export const automationTierSchema = z.enum(['core', 'advanced', 'all'])
export type AutomationTier = z.infer<typeof automationTierSchema>

export interface Plan {
  name: string
  /** Higher plans unlock higher tiers. */
  rank: number
  aiCapacity: string
  aiCredits: number
  automationRuns: number
  customTools: number
  customAutomations: number
  /** The custom limits are a fair-use ceiling, which no upgrade raises. */
  isFairUse: boolean
  /** Model calls and background runs go ahead of other plans'. */
  hasPriority: boolean
  support: string
}

export const PLANS: Record<PlanId, Plan> = {
  free: {
    name: 'Free',
    rank: 0,
    aiCapacity: 'Essential',
    aiCredits: 200,
    automationRuns: 50,
    customTools: 3,
    customAutomations: 0,
    isFairUse: false,
    hasPriority: false,
    support: 'Community',
  },
  pro: {
    name: 'Pro',
    rank: 1,
    aiCapacity: 'Advanced',
    aiCredits: 1000,
    automationRuns: 100,
    customTools: 10,
    customAutomations: 3,
    isFairUse: false,
    hasPriority: false,
    support: 'Advanced',
  },
  elite: {
    name: 'Elite',
    rank: 2,
    aiCapacity: 'Premium',
    aiCredits: 5000,
    automationRuns: 500,
    customTools: 100,
    customAutomations: 50,
    isFairUse: true,
    hasPriority: true,
    support: 'Premium',
  },
}

const LOWEST_PLAN_FOR_TIER: Record<ToolTier | AutomationTier, PlanId> = {
  basic: 'free',
  core: 'free',
  advanced: 'pro',
  all: 'elite',
}

export function planIncludes(plan: PlanId, tier: ToolTier | AutomationTier): boolean {
  return PLANS[plan].rank >= PLANS[LOWEST_PLAN_FOR_TIER[tier]].rank
}

export const planLimitSchema = z.enum(['aiCredits', 'automationRuns', 'customTools', 'customAutomations'])
export type PlanLimit = z.infer<typeof planLimitSchema>

/** Why the paywall opens: a limit that was met, or a feature above the user's plan. */
export const paywallReasonSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('limit'), limit: planLimitSchema }),
    z.object({ kind: z.literal('tier'), feature: z.string(), plan: planIdSchema }),
  ])
  .meta({ id: 'PaywallReason' })
export type PaywallReason = z.infer<typeof paywallReasonSchema>

/** Why a plan does not allow a built-in tool or automation, or null if it does. */
export function tierLock(
  plan: PlanId,
  { name, tier }: { name: string; tier: ToolTier | AutomationTier },
): PaywallReason | null {
  return planIncludes(plan, tier) ? null : { kind: 'tier', feature: name, plan: LOWEST_PLAN_FOR_TIER[tier] }
}

const LIMIT_NOUNS: Record<PlanLimit, string> = {
  aiCredits: 'AI credits a month',
  automationRuns: 'automation runs a month',
  customTools: 'custom tools',
  customAutomations: 'custom automations',
}

export function explainPaywall(reason: PaywallReason, planId: PlanId): string {
  if (reason.kind === 'tier') return `${reason.feature} comes with ${PLANS[reason.plan].name}.`
  const plan = PLANS[planId]
  const allowed = plan[reason.limit]
  if (allowed === 0) return `${plan.name} doesn't include ${LIMIT_NOUNS[reason.limit]}.`
  const isFairUse = plan.isFairUse && (reason.limit === 'customTools' || reason.limit === 'customAutomations')
  const limit = `${isFairUse ? 'fair-use ' : ''}limit of ${allowed.toLocaleString('en-US')}`
  return `You've reached ${plan.name}'s ${limit} ${LIMIT_NOUNS[reason.limit]}.`
}

const meterSchema = z.object({ used: z.int(), limit: z.int() })

export const usageSchema = z
  .object({
    plan: planIdSchema,
    /** The period's month, as YYYY-MM. */
    period: z.string(),
    resetsAt: z.iso.datetime(),
    /** The reset day in the user's zone, ready to show. */
    resetsOn: z.string(),
    aiCredits: meterSchema,
    automationRuns: meterSchema,
  })
  .meta({ id: 'Usage' })
export type Usage = z.infer<typeof usageSchema>
