import { z } from 'zod'

import { BROKEN_LINK } from './errors.ts'
import { mediaTypeSchema, postCardSchema, postMetricSchema } from './result.ts'
import { NAME_LENGTH, oneLine, visibleText } from './validation.ts'

export const postIdSchema = z.string().regex(/^[\w-]{1,64}$/, BROKEN_LINK)

/** A subject, or a kind of hook. */
export const labelNameSchema = visibleText('A label', NAME_LENGTH).overwrite(oneLine)

export const postMeasureSchema = z.enum([
  'engagement',
  ...postMetricSchema.exclude(['engagement']).options,
  'watchSeconds',
  'skipRate',
  'follows',
  'profileVisits',
  'bioLinkTaps',
])
export type PostMeasure = z.infer<typeof postMeasureSchema>

/** `standouts` ranks by the multiple of what is typical; `highest` and `lowest` by the measure itself. */
export const postOrderSchema = z.enum(['newest', 'standouts', 'highest', 'lowest'])
export type PostOrder = z.infer<typeof postOrderSchema>

export interface PostSelection {
  measure: PostMeasure
  order: PostOrder
  format?: z.infer<typeof mediaTypeSchema>
  subject?: string
}

/** One measure of one post, against what is typical of its format. */
const readingSchema = z.object({
  /** Null when Instagram did not say. */
  display: z.string().nullable(),
  /** "4.1×". Null with nothing to compare, and for a post that is behind only because it is still collecting. */
  times: z.string().nullable(),
  /** Null for an ordinary result. A low skip rate is a better one. */
  verdict: z.enum(['better', 'worse']).nullable(),
})
export type PostComparison = z.infer<typeof readingSchema>

export const postTileSchema = postCardSchema
  .omit({ figures: true, permalink: true })
  .extend({ ...readingSchema.shape, isTrial: z.boolean(), isCollecting: z.boolean() })
  .meta({ id: 'PostTile' })
export type PostTile = z.infer<typeof postTileSchema>

/** What the account's posts have, to sort, filter and label them by. Labels come commonest first. */
export const postChoicesSchema = z
  .object({
    count: z.int(),
    measures: z.array(z.object({ value: postMeasureSchema, label: z.string() })),
    formats: z.array(mediaTypeSchema),
    subjects: z.array(z.string()),
    hooks: z.array(z.string()),
  })
  .meta({ id: 'PostChoices' })
export type PostChoices = z.infer<typeof postChoicesSchema>

const labelsSchema = z.object({
  subject: labelNameSchema.nullable(),
  hook: labelNameSchema.nullable(),
  isSponsored: z.boolean(),
})

export const postCorrectionSchema = labelsSchema.extend({ isTrial: z.boolean() }).partial()
export type PostCorrection = z.infer<typeof postCorrectionSchema>

export const postDetailsSchema = z
  .object({
    /** Its reading is of likes + comments. */
    tile: postTileSchema,
    caption: z.string().nullable(),
    permalink: z.string(),
    /** The known measures. `typical` is the value that `times` divides by. */
    figures: z.array(readingSchema.extend({ label: z.string(), typical: z.string().nullable() })),
    /** What the figures are compared with, and why some are missing. */
    notes: z.array(z.string()),
    labels: z.object({ subject: z.string().nullable(), hook: z.string().nullable(), isSponsored: z.boolean() }),
    /** Where the labels that the creator has not corrected come from. */
    labelledBy: z.enum(['model', 'caption']),
    comments: z.array(
      z.object({
        id: z.string(),
        text: z.string(),
        postedOn: z.string(),
        likes: z.int().nullable(),
        isAnswered: z.boolean(),
      }),
    ),
    /** Why there are none, when there are none. */
    whyNoComments: z.string(),
  })
  .meta({ id: 'PostDetails' })
export type PostDetails = z.infer<typeof postDetailsSchema>
