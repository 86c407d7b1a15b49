import { z } from 'zod'

export const reportSourceSchema = z.enum(['chat', 'tool', 'automation', 'inbox'])
export type ReportSource = z.infer<typeof reportSourceSchema>

export const reportReasonSchema = z.enum(['wrong', 'offensive', 'other'])
export type ReportReason = z.infer<typeof reportReasonSchema>

export const MAX_REPORTED_LENGTH = 20_000

export const newReportSchema = z.object({
  reason: reportReasonSchema,
  source: reportSourceSchema,
  /** The output as the creator saw it, so that the report outlives its thread or run. */
  text: z.string().min(1).max(MAX_REPORTED_LENGTH),
})
export type NewReport = z.infer<typeof newReportSchema>

export const supportChannelSchema = z
  .object({
    name: z.string(),
    /** A web or mailto address; null if the operator has set none. */
    url: z.string().nullable(),
  })
  .meta({ id: 'SupportChannel' })
export type SupportChannel = z.infer<typeof supportChannelSchema>

export const timeZoneChoiceSchema = z.object({ id: z.string(), label: z.string() }).meta({ id: 'TimeZoneChoice' })
export type TimeZoneChoice = z.infer<typeof timeZoneChoiceSchema>
