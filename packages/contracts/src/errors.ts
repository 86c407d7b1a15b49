import { z } from 'zod'

import { paywallReasonSchema } from './plans.ts'

/** The body of every failed request. */
export const errorBodySchema = z
  .object({
    code: z.string(),
    /** Written for the creator; safe to show as it is. */
    message: z.string(),
    /** A message for each invalid field, keyed by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    /** Present on every 402. */
    paywall: paywallReasonSchema.optional(),
  })
  .meta({ id: 'ErrorBody' })
export type ErrorBody = z.infer<typeof errorBodySchema>

/** For an id that cannot be one. */
export const BROKEN_LINK = "That link doesn't lead anywhere. Part of it may be missing."

/** Sending a Save again with the same `requestId`, as after a lost reply, updates what the first one created. */
export const repeatableSchema = z.object({ requestId: z.uuid().optional() })
