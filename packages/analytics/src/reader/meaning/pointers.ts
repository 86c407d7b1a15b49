import type { CalendarUnit } from '../../calendar.ts'
import { spanAround } from '../../calendar.ts'
import { calendarUnitOf, spanPeriod } from '../../query/periods.ts'
import type { Period } from '../../query/schema.ts'
import type { Situation } from '../context.ts'
import type { Token } from '../language/tokens.ts'

/** The period that "then" or "that month" means: the last answer's, or else the month of its one post. */
function periodPointedAt(unit: CalendarUnit | undefined, { account, now, previous }: Situation): Period | undefined {
  if (!previous) return undefined
  const { filter, among } = (previous.picked ?? previous).query
  const period = previous.winner ?? filter?.period ?? among?.period
  if (!unit || (period && calendarUnitOf(period, account.timeZone, now) === unit)) return period
  const post = previous.postIds.length === 1 ? account.posts.find(({ id }) => id === previous.postIds[0]) : undefined
  return post && spanPeriod(spanAround(post.day, unit))
}

export function resolveThen(tokens: Token[], situation: Situation): Token[] {
  return tokens.map(token => {
    const period = token.type === 'then' && periodPointedAt(token.unit as CalendarUnit | undefined, situation)
    return period ? { type: 'period', text: '', filter: { period } } : token
  })
}
