import { z } from 'zod'

import { customToolSchema } from './custom-tools.ts'
import { paywallReasonSchema, planIdSchema, toolTierSchema } from './plans.ts'
import { resultSchema, scopeSchema } from './result.ts'
import { toolFieldSchema, toolInputsSchema, typedInputsSchema } from './tool-fields.ts'
import { requestIdSchema } from './validation.ts'

export const toolGroupSchema = z.enum(['analyze', 'create', 'earn', 'custom'])
export type ToolGroup = z.infer<typeof toolGroupSchema>

export const toolSchema = z
  .object({
    /** A slug for a built-in tool, a UUID for a custom one. */
    id: z.string(),
    name: z.string(),
    description: z.string(),
    group: toolGroupSchema,
    tier: toolTierSchema,
    isCustom: z.boolean(),
    inputs: z.array(toolFieldSchema),
    /** Why this user cannot run it now. */
    lock: paywallReasonSchema.nullable(),
  })
  .meta({ id: 'Tool' })
export type Tool = z.infer<typeof toolSchema>

export const toolListSchema = z
  .object({
    items: z.array(toolSchema),
    plan: planIdSchema,
    customTools: z.object({ used: z.int(), limit: z.int() }),
  })
  .meta({ id: 'ToolList' })
export type ToolList = z.infer<typeof toolListSchema>

export const toolDetailSchema = toolSchema
  .extend({
    /** Null for a built-in tool. */
    custom: z.object({ instructions: z.string(), scopes: z.array(scopeSchema) }).nullable(),
    /** What the latest run in History was given. */
    lastInputs: toolInputsSchema,
    /** That run, while it is still under way. */
    runningId: z.uuid().nullable(),
  })
  .meta({ id: 'ToolDetail' })
export type ToolDetail = z.infer<typeof toolDetailSchema>

export const runRequestSchema = z.object({
  inputs: typedInputsSchema.default({}),
  /** Sending the same id again rejoins that run, or retries it if it failed. */
  requestId: requestIdSchema.optional(),
  /** The run that this one regenerates. It is free if it could only repeat that one. */
  regenerates: z.uuid().optional(),
  /** Answer with the run still `running` after this long. Without it, the answer waits for the end. */
  waitSeconds: z.number().min(0).max(60).optional(),
})
export type RunRequest = z.infer<typeof runRequestSchema>

export const trialRequestSchema = runRequestSchema.extend({
  draft: customToolSchema,
  /** The saved tool that this draft edits. Without one, the plan must have room for a new tool. */
  toolId: z.string().optional(),
})
export type TrialRequest = z.infer<typeof trialRequestSchema>

export const toolRunSchema = z
  .object({
    id: z.uuid(),
    requestId: z.uuid(),
    /** Null for a trial of an unsaved tool. The tool may since have been deleted. */
    toolId: z.string().nullable(),
    toolName: z.string(),
    inputs: toolInputsSchema,
    /** The inputs on one line, ready to show. */
    summary: z.string(),
    status: z.enum(['running', 'done', 'failed']),
    result: resultSchema.nullable(),
    /** Why it failed, written for the creator. */
    failure: z.string().nullable(),
    isSaved: z.boolean(),
    createdAt: z.iso.datetime(),
    /** The date and time in the user's zone, ready to show. */
    createdOn: z.string(),
  })
  .meta({ id: 'ToolRun' })
export type ToolRun = z.infer<typeof toolRunSchema>

/** A row of History. Its `position` serves as a page's `before`. */
export const toolRunSummarySchema = toolRunSchema
  .omit({ requestId: true, inputs: true, result: true, failure: true })
  .extend({ position: z.int() })
  .meta({ id: 'ToolRunSummary' })
export type ToolRunSummary = z.infer<typeof toolRunSummarySchema>

export const toolOutputSchema = toolRunSchema
  .extend({
    /** The result as plain text; empty while it is running. */
    output: z.string(),
  })
  .meta({ id: 'ToolOutput' })
export type ToolOutput = z.infer<typeof toolOutputSchema>
