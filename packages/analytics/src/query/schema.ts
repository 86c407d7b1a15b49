import { mediaTypeSchema, postMetricSchema } from '@iaa/contracts'
import { z } from 'zod'

import { WEEKDAYS } from '../calendar.ts'
import { DELIVERABLES } from '../formulas/price.ts'

// One flat object with few required fields, so that a small model can fill it in as a tool call.

export const MOST_POSTS_SHOWN = 25

const metricSchema = z.enum([
  ...postMetricSchema.options,
  'engagementRate',
  'watchSeconds',
  'skipRate',
  'follows',
  'profileVisits',
  'bioLinkTaps',
  'hashtags',
  'characters',
])
export type Metric = z.infer<typeof metricSchema>

const periodSchema = z.strictObject({
  calendar: z
    .enum(['today', 'yesterday', 'this week', 'last week', 'this month', 'last month', 'this year', 'last year'])
    .optional(),
  lastDays: z.number().positive().max(36_500).optional(),
  endsDaysAgo: z.number().positive().max(36_500).optional().describe('Moves lastDays back'),
  from: z.iso.date().optional(),
  to: z.iso.date().optional().describe('Inclusive'),
})
export type Period = z.infer<typeof periodSchema>

const boundSchema = z.strictObject({
  metric: metricSchema,
  is: z.enum(['over', 'under', 'at least', 'at most', 'exactly']),
  value: z.number(),
})
export type Bound = z.infer<typeof boundSchema>

const termsSchema = z.array(z.string().trim().min(1).max(100)).max(10)

const filterSchema = z.strictObject({
  formats: z.array(mediaTypeSchema).optional(),
  period: periodSchema.optional(),
  exceptPeriod: periodSchema.optional(),
  weekdays: z.array(z.enum(WEEKDAYS)).optional(),
  hours: z.array(z.int().min(0).max(23)).optional(),
  mentions: termsSchema.optional().describe('Words or #hashtags that the caption must all have'),
  mentionsAny: termsSchema.optional(),
  without: termsSchema.optional().describe('Words or #hashtags that the caption must not have'),
  subjects: termsSchema.optional().describe('Subject labels, any of them'),
  hooks: termsSchema.optional().describe('Hook labels, any of them'),
  isSponsored: z.boolean().optional(),
  isTrial: z.boolean().optional(),
  bounds: z.array(boundSchema).max(6).optional(),
  last: z.int().positive().optional().describe('Only the newest N that match'),
  first: z.int().positive().optional().describe('Only the oldest N that match'),
  skip: z.int().nonnegative().optional().describe('Posts to pass over before last or first'),
  postIds: z.array(z.string()).max(MOST_POSTS_SHOWN).optional(),
})
export type Filter = z.infer<typeof filterSchema>

const segmentSchema = z.strictObject({
  gender: z.enum(['F', 'M', 'U']).optional(),
  minAge: z.int().optional(),
  maxAge: z.int().optional(),
  places: termsSchema.optional().describe('Cities or countries, added together'),
  isExcluded: z.boolean().optional().describe('Everyone else instead'),
})
export type Segment = z.infer<typeof segmentSchema>

export const querySchema = z.strictObject({
  ask: z
    .enum([
      'rank',
      'list',
      'count',
      'share',
      'total',
      'mean',
      'median',
      'ratio',
      'lift',
      'frequency',
      'longestGap',
      'averageGap',
      'trend',
      'followers',
      'following',
      'growth',
      'unfollows',
      'audience',
      'engagementRate',
      'bestTimes',
      'price',
      'findings',
      'summary',
      'profile',
      'stories',
      'reachSplit',
      'comments',
    ])
    .describe(
      [
        'rank: best or worst posts by the first metric. list: newest posts.',
        "share: filter's percent of all posts (or of among), or with groupBy each group's percent of the filtered posts.",
        'ratio: first metric ÷ second (default reach); with order, ranks posts by it.',
        'lift: each group against a typical post of the same format, tested against chance; use it for subjects, hooks and sponsored.',
        'frequency: posts per week. growth: followers gained. findings: what works.',
        'reachSplit: reach from non-followers. comments: what people ask under posts',
      ].join(' '),
    ),
  metrics: z
    .array(metricSchema)
    .max(7)
    .optional()
    .describe('Default engagement (likes + comments). hashtags and characters measure the caption'),
  filter: filterSchema.optional(),
  among: filterSchema.optional().describe('The pool that filter picks from'),
  compare: z.array(filterSchema).max(7).optional().describe('Sides to compare, each added to filter'),
  contrast: z.enum(['difference', 'ratio', 'percent']).optional().describe('Of exactly two sides'),
  groupBy: z
    .enum([
      'format',
      'weekday',
      'hour',
      'timeOfDay',
      'day',
      'week',
      'month',
      'quarter',
      'year',
      'hashtag',
      'subject',
      'hook',
      'sponsored',
      'gender',
      'age',
      'ageAndGender',
      'city',
      'country',
    ])
    .optional(),
  order: z.enum(['highest', 'lowest']).optional(),
  limit: z.int().positive().max(MOST_POSTS_SHOWN).optional(),
  place: z.int().positive().optional().describe('2 for the second best'),
  per: z.enum(['day', 'week', 'month']).optional(),
  segments: z.array(segmentSchema).max(7).optional().describe('Parts of the audience'),
  asCount: z.boolean().optional().describe('Followers instead of percent'),
  deliverable: z.enum(DELIVERABLES).optional(),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .optional()
    .describe('ISO 4217'),
  perDollar: z.number().positive().optional().describe('Units to a US dollar, if far from 1'),
})
export type Query = z.infer<typeof querySchema>
