import { z } from 'zod'

import { oneLine, visibleText } from './validation.ts'

export const NOTE_LENGTH = { min: 1, max: 200 }

const FOLLOWERS_RULE = 'Give the goal as a whole number of followers, such as 20,000.'
const AMOUNT_RULE = 'Give the rate as an amount above zero, such as 450.'

const dateSchema = z.iso.date('Give a date, such as 2027-06-30.').describe("YYYY-MM-DD, in the creator's calendar")

const amountSchema = z.number(AMOUNT_RULE).min(0.01, AMOUNT_RULE).max(1e12, AMOUNT_RULE)
const currencySchema = z
  .string()
  .trim()
  .regex(/^[A-Z]{3}$/i, 'Give the currency as three letters, such as USD.')
  .toUpperCase()
  .describe('ISO 4217')

/** What a note says, in a form that code can use with no model. */
export const noteDetailSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('followerGoal'),
      followers: z.int(FOLLOWERS_RULE).min(1, FOLLOWERS_RULE).max(1e9, FOLLOWERS_RULE),
      date: dateSchema.optional(),
    }),
    z
      .object({
        kind: z.literal('rate'),
        deliverable: z.enum(['post', 'reel', 'story']),
        amount: amountSchema,
        currency: currencySchema,
      })
      .describe('What the creator really charges for one deliverable; not an offer, an estimate or a bundle'),
    z
      .object({ kind: z.literal('dollarValue'), amount: amountSchema, currency: currencySchema })
      .describe('What one US dollar is worth'),
    z.object({ kind: z.literal('commitment'), date: dateSchema }).describe('A deadline, launch or event'),
  ])
  .meta({ id: 'NoteDetail' })
export type NoteDetail = z.infer<typeof noteDetailSchema>

export const noteDraftSchema = z.object({
  text: visibleText('A note', NOTE_LENGTH)
    .overwrite(oneLine)
    .describe(`One lasting fact in the creator's language, up to ${NOTE_LENGTH.max} characters, with dates in full`),
  detail: noteDetailSchema.nullish().describe('The same fact as data, where it is one of these kinds'),
})
export type NoteDraft = z.infer<typeof noteDraftSchema>

export const noteSchema = z
  .object({
    id: z.uuid(),
    text: z.string(),
    detail: noteDetailSchema.nullable(),
    /** The creator's date when it was last written, which is what "next month" in its text counts from. */
    writtenOn: z.iso.date(),
  })
  .meta({ id: 'Note' })
export type Note = z.infer<typeof noteSchema>

/** "2027-06-30" as "Jun 30, 2027". */
export function formatCalendarDate(date: string): string {
  return new Date(date).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    year: 'numeric',
    timeZone: 'UTC',
  })
}

export function describeNoteDetail(detail: NoteDetail): string {
  switch (detail.kind) {
    case 'followerGoal': {
      const deadline = detail.date ? ` by ${formatCalendarDate(detail.date)}` : ''
      return `Goal: ${detail.followers.toLocaleString('en-US')} followers${deadline}`
    }
    case 'rate':
      return `Rate: ${detail.amount.toLocaleString('en-US')} ${detail.currency} for a ${detail.deliverable}`
    case 'dollarValue':
      return `One US dollar is ${detail.amount.toLocaleString('en-US')} ${detail.currency}`
    case 'commitment':
      return `Date: ${formatCalendarDate(detail.date)}`
  }
}
