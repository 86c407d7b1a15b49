import { z } from 'zod'

import { readAmount } from './typed-input.ts'

export const POST_EXPORT_PATH = '/demo/export'
export const POST_EXPORT_MAX_BYTES = 20 * 1024 * 1024
export const POST_EXPORT_TOO_LARGE = 'A file can be up to 20 MB. Export a shorter period.'

const NOT_A_COUNT = 'Enter your follower count, such as 12,480.'

/** What an export of posts lacks, as the creator types it. */
export const exportDetailsSchema = z.object({
  followers: z.string().max(40, NOT_A_COUNT).transform(readAmount).pipe(z.int32(NOT_A_COUNT).min(0, NOT_A_COUNT)),
  biography: z.string().trim().max(1000, 'That is too long for a bio.').optional(),
})
export type ExportDetails = z.infer<typeof exportDetailsSchema>

export const exportReceiptSchema = z
  .object({
    /** In all the files so far. */
    postCount: z.int(),
    /** What was taken and what was left out, ready to show. */
    summary: z.string(),
  })
  .meta({ id: 'ExportReceipt' })
export type ExportReceipt = z.infer<typeof exportReceiptSchema>
