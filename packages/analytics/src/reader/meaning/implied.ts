import { spanAround, WEEKDAYS } from '../../calendar.ts'
import { localTime } from '../../local-time.ts'
import { summarize } from '../../query/metrics.ts'
import { calendarUnitOf, resolvePeriod } from '../../query/periods.ts'
import type { Period } from '../../query/schema.ts'
import { selectPosts } from '../../query/select.ts'
import type { Situation } from '../context.ts'
import { latestWeekday, spanPeriod } from '../language/times.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, firstOf, GLUE, has, isAnyOf, shapeOf, without } from '../language/tokens.ts'
import { toFilter } from './conditions.ts'

// What people leave unsaid. Each step returns the tokens with it spelled out, or undefined if it does not apply.

type Step = (tokens: Token[], situation: Situation) => Token[] | undefined

function periodToken(period: Period): Token {
  return { type: 'period', text: '', filter: { period } }
}

/** "How did Tuesday's post do?" is about one day, and "how do my Tuesday posts do?" about all of them. */
const oneWeekday: Step = (tokens, { account, now }) => {
  const [day, other] = allOf(tokens, 'weekdays')
  const nouns = allOf(tokens, 'post', 'format')
  const isPast = tokens.some(token => token.isPast || /^how (?:did|was)$/.test(token.text))
  const isGeneral =
    nouns.some(noun => noun.isPlural) ||
    (has(tokens, 'many', 'often') && !has(tokens, 'metric')) ||
    without(tokens, ...GLUE, 'weekdays', 'post', 'posted', 'format', 'metric', 'many', 'doing', 'followers', 'growth')
      .length > 0
  if (!day || other || day.isPlural || day.text.includes(' ') || !isPast || isGeneral || has(tokens, 'ever'))
    return undefined
  const latest = latestWeekday(
    WEEKDAYS.indexOf(day.filter!.weekdays![0]!) + 1,
    localTime(now, account.timeZone).day - 1,
  )
  return tokens.with(tokens.indexOf(day), periodToken(spanPeriod({ first: latest, last: latest })))
}

/** "Reach versus last month" sets this month against it, and "were likes up in May?" sets May against April. */
const otherPeriod: Step = (tokens, { account, now, previous }) => {
  const [only, other] = allOf(tokens, 'period', 'position', 'earlier')
  const period = only?.filter?.period
  if (!period || other || !has(tokens, 'metric') || has(tokens, 'unit', 'that', 'those')) return undefined
  if (
    period.calendar?.startsWith('last') &&
    tokens[tokens.indexOf(only) - 1]?.type === 'versus' &&
    (has(tokens, 'mine') || !previous)
  )
    return [periodToken({ calendar: period.calendar.replace('last', 'this') as Period['calendar'] }), ...tokens]
  const { first } = resolvePeriod(period, account.timeZone, now)
  const unit = calendarUnitOf(period, account.timeZone, now)
  const isUpOrDown = allOf(tokens, 'trend').some(({ text }) => !/^trend|over time/.test(text)) && !has(tokens, 'versus')
  return unit && isUpOrDown
    ? [...tokens, { type: 'versus', text: '' }, periodToken(spanPeriod(spanAround(first, unit, -1)))]
    : undefined
}

/** "Did my last reel get over 500 likes?" asks about the last reel, not for the last one that did. */
const latestPost: Step = tokens => {
  const isJudged =
    /position (?:post|format|one) (?:not )?(?:verb )?(?:metric )?bound /.test(shapeOf(tokens)) &&
    firstOf(tokens, 'position')!.value === undefined &&
    !firstOf(tokens, 'post', 'format', 'one')!.isPlural
  return isJudged && !has(tokens, 'wh', 'when', 'sinceLast')
    ? without(tokens, 'not').map(token =>
        token.type === 'bound' ? { type: 'metric', text: token.text, metric: token.filter!.bounds![0]!.metric } : token,
      )
    : undefined
}

/** In "how many reels beat my average likes?" the average of every reel is a limit. */
const averageAsLimit: Step = (tokens, { account, now }) => {
  const bare = without(tokens, ...GLUE, 'doing', 'posted')
  const [, asking = ''] =
    /^((?:many|percent) (?:period )?(?:post|format) (?:period )?)(?:comparative|unsure) (?:metric )?(?:versus )?statistic (?:metric )?$/.exec(
      shapeOf(bare),
    ) ?? []
  const side = bare.find(token => isAnyOf(token, ['comparative', 'unsure']))?.text ?? ''
  const is = /^(?:above|beats?|better|more|higher|outperform)/.test(side)
    ? 'over'
    : /^(?:below|worse|less|fewer|lower)/.test(side) && 'under'
  const [{ metric = 'engagement' } = {}, other] = allOf(tokens, 'metric')
  const { statistic } = firstOf(tokens, 'statistic') ?? {}
  const filter = toFilter(allOf(tokens, 'format'))
  if (!asking || !is || other || statistic === 'total' || !filter) return undefined
  const { value } = summarize(selectPosts(account, filter, now), metric, statistic!, account)
  return value === null
    ? undefined
    : [
        ...bare.slice(0, asking.split(' ').length - 1),
        { type: 'verb', text: '' },
        { type: 'bound', text: '', filter: { bounds: [{ metric, is, value }] } },
      ]
}

/** "Is Tuesday my best day?" has to look at every day. */
const rivals: Step = tokens => {
  const bare = without(tokens, 'mine', 'again', 'and')
  return /^verb (?:period|weekdays|format|hours|term) (?:verb )?order (?:metric )?unit /.test(shapeOf(bare))
    ? tokens.filter(token => token !== bare[1])
    : undefined
}

export function fillImplied(tokens: Token[], situation: Situation): Token[] {
  return [rivals, oneWeekday, otherPeriod, latestPost, averageAsLimit].reduce(
    (current, step) => step(current, situation) ?? current,
    tokens,
  )
}
