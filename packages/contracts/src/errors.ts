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
