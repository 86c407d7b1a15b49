import { z } from 'zod'

import { readAmount, readTimeOfDay } from './typed-input.ts'

export const weekdaySchema = z.literal([1, 2, 3, 4, 5, 6, 7], 'Choose a day of the week.')

const LARGEST_AMOUNT = 1_000_000_000

export const watchedMetricSchema = z.enum(
  [
    'followers',
    'followerChange',
    'engagementRate',
    'likes',
    'comments',
    'reach',
    'saves',
    'daysSincePost',
    'postPace',
    'reachChange',
    'engagementChange',
  ],
  'Choose what to watch.',
)
export type WatchedMetric = z.infer<typeof watchedMetricSchema>

const directionSchema = z.enum(['above', 'below'], 'Choose above or below.')

/** A trigger as it is stored and sent. Only the engagement alert has `afterPost`. */
export const triggerSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('daily'), time: z.string() }),
    z.object({ type: z.literal('weekly'), weekday: z.int(), time: z.string() }),
    z.object({ type: z.literal('threshold'), metric: watchedMetricSchema, op: directionSchema, value: z.number() }),
    z.object({ type: z.literal('afterPost') }),
  ])
  .meta({ id: 'Trigger' })
export type Trigger = z.infer<typeof triggerSchema>
export type Schedule = Extract<Trigger, { time: string }>
export type Threshold = Extract<Trigger, { type: 'threshold' }>

function orIssue<Value>(value: Value | null, context: z.RefinementCtx, message: string): Value {
  if (value === null) context.addIssue(message)
  return value ?? z.NEVER
}

const TIME_HELP = 'Enter a time of day, such as 08:30 or 8:30 am.'
const timeSchema = z
  .string(TIME_HELP)
  .max(20, TIME_HELP)
  .transform((text, context) => orIssue(readTimeOfDay(text), context, TIME_HELP))
  .describe("HH:MM, in the creator's own time zone")

const AMOUNT_HELP = 'Enter a number, such as 500 or 10k.'
const amountSchema = z
  .union([z.number(), z.string().max(30)], AMOUNT_HELP)
  .transform((typed, context) => orIssue(typeof typed === 'number' ? typed : readAmount(typed), context, AMOUNT_HELP))
  .refine(amount => Math.abs(amount) <= LARGEST_AMOUNT, 'Enter a number up to one billion.')

/** Growth tracking's threshold, in followers gained or lost. */
export const growthThresholdSchema = amountSchema.refine(
  amount => Number.isInteger(amount) && amount >= 0,
  'Enter a whole number of followers, 0 or more.',
)

/** Its value is the size of a rise or a fall, in percent. */
export function isShiftMetric(metric: WatchedMetric): metric is 'reachChange' | 'engagementChange' {
  return metric === 'reachChange' || metric === 'engagementChange'
}

function problemWith({ metric, op, value }: Threshold): string | undefined {
  if (metric === 'postPace')
    return op === 'above' && value > 1 && value <= 100
      ? undefined
      : 'Enter how many times its usual, above 1 and up to 100, such as 2.'
  if (isShiftMetric(metric)) {
    if (value <= 0) return 'Enter a percentage above 0 and without a minus sign, such as 20.'
    return op === 'below' && value >= 100 ? 'Nothing falls by more than 100%. Enter a smaller percentage.' : undefined
  }
  if (metric !== 'engagementRate' && !Number.isInteger(value)) return 'Enter a whole number.'
  if (metric === 'engagementRate' && value > 100) return 'Enter a percentage up to 100, such as 3.25.'
  if (metric !== 'followerChange' && value < 0) return 'This is never negative. Enter 0 or more.'
  if (metric !== 'followerChange' && op === 'below' && value === 0)
    return 'This never goes below 0. Enter a higher number.'
}

const METRIC_GUIDE = [
  'followers: the total',
  'followerChange: net followers in a day, negative for a loss',
  'engagementRate: the rate itself, in percent',
  'likes, comments, reach, saves: a count on the latest post',
  'daysSincePost: days without posting',
  'postPace: a new post taking off or going viral; op is above, and value a multiple of its usual at that age, such as 2',
  'reachChange, engagementChange: a rise (above) or drop (below) BY a percentage against the weeks before; value is positive, such as 20',
].join('. ')

/** A trigger as a person types it. Its descriptions are what the assistant reads when it proposes one. */
export const triggerInputSchema = z
  .discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('daily'), time: timeSchema }).describe('Once a day, all seven days'),
      z
        .object({ type: z.literal('weekly'), weekday: weekdaySchema.describe('1 is Monday'), time: timeSchema })
        .describe('Once a week, on one day'),
      z
        .object({
          type: z.literal('threshold'),
          metric: watchedMetricSchema.describe(METRIC_GUIDE),
          op: directionSchema.describe('Strictly above or below the value'),
          value: amountSchema.describe("In the metric's unit"),
        })
        .superRefine((threshold, context) => {
          const message = problemWith(threshold)
          if (message) context.addIssue({ code: 'custom', path: ['value'], message })
        })
        .describe('When a figure crosses a line. It is looked at every few hours, and fires at most once a day'),
    ],
    'Choose daily, weekly or a threshold.',
  )
  .describe(
    'No other schedule exists: not hourly, monthly, one-off, or several chosen weekdays. If asked for one, say so, and name the nearest that does',
  )
export type CustomTrigger = z.infer<typeof triggerInputSchema>
