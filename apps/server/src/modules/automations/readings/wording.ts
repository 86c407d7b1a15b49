import type { Account, Post, Sentence } from '@iaa/analytics'
import { figure, FORMAT_NOUNS, formatShortDay, localTime, postCard, say, weekdayName } from '@iaa/analytics'
import type { Block, BlockOf } from '@iaa/contracts'

/** "yesterday's reel", "Tuesday's photo" or "your reel from Jan 3" */
export function namePost({ day, weekday, mediaType }: Post, { timeZone }: Account, now: number): string {
  const daysAgo = localTime(now, timeZone).day - day
  const format = FORMAT_NOUNS[mediaType]
  return daysAgo < 7 ? `${['today', 'yesterday'][daysAgo] ?? weekdayName(weekday)}'s ${format}` : `your ${format} from ${formatShortDay(day)}`
}

/** "42% above", or "2.4× " once it is more than double; to be followed by what it is compared with. */
export function sayGap(value: number, usual: number): Sentence {
  if (usual === 0 || value >= usual * 2)
    return usual === 0 ? say`${value > 0 ? 'above' : 'level with'}` : say`${figure('against the usual', 'ratio', value / usual)}`
  const percent = Math.round(Math.abs(value / usual - 1) * 100)
  return percent === 0 ? say`level with` : say`${figure('gap', 'percent', percent)} ${value > usual ? 'above' : 'below'}`
}

export function postsBlock(posts: Post[], account: Account): Block[] {
  return posts.length > 0 ? [{ type: 'posts', posts: posts.map(post => postCard(post, account)) }] : []
}

export type ListItem = BlockOf<'list'>['items'][number]

export function listItem(title: string, { text, figures }: Pick<Sentence, 'text' | 'figures'>): ListItem {
  return { title, detail: text, figures }
}
