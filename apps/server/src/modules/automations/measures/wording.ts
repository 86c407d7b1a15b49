import type { Account, Post, Sentence } from '@iaa/analytics'
import { figure, FORMAT_NOUNS, formatShortDay, localTime, postCard, say, weekdayName } from '@iaa/analytics'
import type { Block } from '@iaa/contracts'
import { round } from 'es-toolkit'

const IN_LINE = 0.05

/** "yesterday's reel", "Tuesday's photo" or "your reel from Jan 3" */
export function namePost({ day, weekday, mediaType }: Post, { timeZone }: Account, now: number): string {
  const daysAgo = localTime(now, timeZone).day - day
  const format = FORMAT_NOUNS[mediaType]
  return daysAgo < 7
    ? `${['today', 'yesterday'][daysAgo] ?? weekdayName(weekday)}'s ${format}`
    : `your ${format} from ${formatShortDay(day)}`
}

/** How far a value is from the usual one, in whole percent; with a decimal where rounding would hide which side of the alert's 50% it is on. */
export function percentGap(value: number, usual: number): number {
  const percent = Math.abs(value / usual - 1) * 100
  return round(percent, Math.round(percent) === 50 ? 1 : 0)
}

/** "42% above", "2.4×" or "in line with", to be followed by what it is compared with. */
export function sayGap(value: number, usual: number): Sentence {
  if (Math.abs(value - usual) <= usual * IN_LINE) return say`in line with`
  if (value >= usual * 2) return usual === 0 ? say`above` : say`${figure('against the usual', 'ratio', value / usual)}`
  return say`${figure('gap', 'percent', percentGap(value, usual))} ${value > usual ? 'above' : 'below'}`
}

export function postsBlock(posts: Post[], account: Account): Block[] {
  return posts.length > 0 ? [{ type: 'posts', posts: posts.map(post => postCard(post, account)) }] : []
}
