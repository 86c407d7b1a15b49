import { z } from 'zod'

import { paywallReasonSchema, planIdSchema } from './plans.ts'
import { resultSchema } from './result.ts'
import { growthThresholdSchema, triggerInputSchema, triggerSchema } from './triggers.ts'
import { instructionsSchema, nameSchema } from './validation.ts'

export const automationKindSchema = z.enum(['briefing', 'growthTracking', 'engagementAlert', 'weeklyReview', 'custom'])
export type AutomationKind = z.infer<typeof automationKindSchema>

export const automationDeliverySchema = z.enum(['push', 'inapp', 'both'], 'Choose push, in-app or both.')
export type AutomationDelivery = z.infer<typeof automationDeliverySchema>

/** A custom automation, as the editor and the server both check it. */
export const automationInputSchema = z.object({
  name: nameSchema,
  trigger: triggerInputSchema,
  instructions: instructionsSchema,
  delivery: automationDeliverySchema,
})
export type AutomationInput = z.infer<typeof automationInputSchema>

/** A built-in keeps its name, its instructions and its kind of trigger. Only growth tracking has a `threshold`. */
export const automationChangeSchema = automationInputSchema
  .extend({ isEnabled: z.boolean(), threshold: growthThresholdSchema })
  .partial()
export type AutomationChange = z.infer<typeof automationChangeSchema>

export const automationSchema = z
  .object({
    id: z.uuid(),
    kind: automationKindSchema,
    name: z.string(),
    /** For a built-in, what it does. */
    instructions: z.string(),
    trigger: triggerSchema,
    threshold: z.int().nullable(),
    /** A threshold that would fire less, once growth tracking's has been passed on most recent days. */
    betterThreshold: z.int().nullable(),
    delivery: automationDeliverySchema,
    /** The user's own switch, which a lock or a lost connection leaves as it is. */
    isEnabled: z.boolean(),
    /** `snapshot`: a built-in one on an account that came from an export, where there is never news. */
    state: z.enum(['on', 'off', 'locked', 'disconnected', 'snapshot']),
    /** Why it is locked. */
    lock: paywallReasonSchema.nullable(),
    /** While the month's runs are used up: the date on which it can run again. */
    resumesOn: z.string().nullable(),
    nextRunAt: z.iso.datetime().nullable(),
    /** In the user's zone, such as "Tomorrow, 8:00 AM". */
    nextRunOn: z.string().nullable(),
    /** The latest look at its condition, and what that found. */
    lastCheck: z.object({ on: z.string(), finding: z.string() }).nullable(),
  })
  .meta({ id: 'Automation' })
export type Automation = z.infer<typeof automationSchema>

export const automationListSchema = z
  .object({
    builtIn: z.array(automationSchema),
    custom: z.array(automationSchema),
    plan: planIdSchema,
  })
  .meta({ id: 'AutomationList' })
export type AutomationList = z.infer<typeof automationListSchema>

export const automationPreviewSchema = z
  .object({
    sentence: z.string(),
    /** A schedule's next three runs, in the user's zone. */
    nextRuns: z.array(z.string()),
    /** Why it will not run as its trigger says, for now. */
    hindrance: z.string().nullable(),
    /** What a threshold would have done over stored history. */
    replay: z.object({ summary: z.string(), notes: z.array(z.string()) }).nullable(),
    forecast: z.object({ summary: z.string(), runsOut: z.boolean() }),
  })
  .meta({ id: 'AutomationPreview' })
export type AutomationPreview = z.infer<typeof automationPreviewSchema>

export const runStatusSchema = z.enum(['queued', 'running', 'done', 'skipped', 'failed'])
export type RunStatus = z.infer<typeof runStatusSchema>

export const runCauseSchema = z.enum(['schedule', 'condition', 'request'])
export type RunCause = z.infer<typeof runCauseSchema>

export const runProblemSchema = z.enum(['quota', 'connection', 'plan', 'deleted', 'model', 'fault'])
export type RunProblem = z.infer<typeof runProblemSchema>

const runSummaryShape = {
  id: z.uuid(),
  /** Null once the automation is deleted. */
  automationId: z.uuid().nullable(),
  kind: automationKindSchema,
  name: z.string(),
  cause: runCauseSchema,
  status: runStatusSchema,
  /** Why it was skipped or failed. */
  problem: runProblemSchema.nullable(),
  /** The output's headline or opening, or the problem in the creator's words. */
  summary: z.string().nullable(),
  countsToQuota: z.boolean(),
  dueAt: z.iso.datetime(),
  startedAt: z.iso.datetime().nullable(),
  /** When it started or was skipped, in the user's zone. */
  happenedOn: z.string(),
  /** When it was due, if that was much earlier, as after downtime. */
  lateFrom: z.string().nullable(),
}

export const automationRunSummarySchema = z.object(runSummaryShape).meta({ id: 'AutomationRunSummary' })
export type AutomationRunSummary = z.infer<typeof automationRunSummarySchema>

export const automationRunSchema = z
  .object({ ...runSummaryShape, output: resultSchema.nullable() })
  .meta({ id: 'AutomationRun' })
export type AutomationRun = z.infer<typeof automationRunSchema>
