import type { Account } from '../../account.ts'
import type { DaySpan } from '../../calendar.ts'
import { dateOf, spanAround } from '../../calendar.ts'
import { spanPeriod } from '../../query/periods.ts'
import type { Bound, Filter } from '../../query/schema.ts'
import type { Token, TokenType } from './tokens.ts'
import { allOf, firstOf, has, shapeOf } from './tokens.ts'
import { hashtagAt, termToken, topicOf } from './topics.ts'

interface Setting {
  account: Account
  today: number
}

/** A pattern over token types, and what replaces the tokens that it matches; null leaves them. */
type Rule = [shape: RegExp, rewrite: (matched: Token[], setting: Setting, clause: Token[]) => Token[] | null]

const AGE_BAND_STARTS = [13, 18, 25, 35, 45, 55, 65]
const OLDEST_AGE = 100

function textOf(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join(' ')
}

function made(type: TokenType, matched: Token[], more: Partial<Token>): Token[] {
  return [{ type, text: textOf(matched), ...more }]
}

/** A date without a year is the latest one that has begun. */
function latestSpan({ date }: Token, today: number): DaySpan {
  const year = dateOf(today).year
  const thisYear = date!.inYear(date!.year ?? year)
  return date!.year === undefined && thisYear.first > today ? date!.inYear(year - 1) : thisYear
}

function dateRange(matched: Token[], { today }: Setting): Token[] | null {
  const [from, to] = allOf(matched, 'date') as [Token, Token]
  let start = latestSpan(from, to.date!.year === undefined ? today : latestSpan(to, today).last)
  let end = latestSpan(to, start.first + 364)
  if (from.date!.year === undefined && to.date!.year === undefined && end.first > spanAround(today, 'month').last)
    [start, end] = [latestSpan(from, start.first - 1), latestSpan(to, today)]
  return end.last < start.first
    ? null
    : made('period', matched, { filter: { period: spanPeriod({ first: start.first, last: end.last }) } })
}

function openRange(matched: Token[], { today }: Setting): Token[] {
  const { first, last } = latestSpan(firstOf(matched, 'date')!, today)
  const spans: Record<string, [number, number]> = {
    after: [last + 1, Infinity],
    before: [-Infinity, first - 1],
    until: [-Infinity, last],
  }
  const [from, to] = spans[firstOf(matched, 'edge')!.code!] ?? [first, Infinity]
  return made('period', matched, { filter: { period: spanPeriod({ first: from, last: to }) } })
}

function limitsOf(matched: Token[]): Pick<Bound, 'is' | 'value'>[] {
  const [low, high] = allOf(matched, 'number').map(({ value }) => value!)
  return high === undefined
    ? [{ is: firstOf(matched, 'orBeyond')?.is ?? firstOf(matched, 'is')?.is ?? 'at least', value: low! }]
    : [
        { is: 'at least', value: low! },
        { is: 'at most', value: high },
      ]
}

function bound(matched: Token[]): Token[] | null {
  const metrics = allOf(matched, 'metric', 'hashtag').map(({ metric }) => metric ?? 'hashtags')
  // In "reached 1,000 likes" the first is only a verb; any other first metric belongs to the rest of the question.
  const kept = metrics.length > 1 && metrics[0] !== 'reach' ? [matched[0]!] : []
  const isBare = !has(matched, 'is', 'orBeyond', 'between', 'to')
  const [limit] = limitsOf(matched)
  if (isBare && limit!.value !== 0 && !(metrics.length > 1 && kept.length === 0)) return null
  const limits = isBare && limit!.value === 0 ? [{ is: 'exactly' as const, value: 0 }] : limitsOf(matched)
  return [
    ...kept,
    ...made('bound', matched, { filter: { bounds: limits.map(each => ({ ...each, metric: metrics.at(-1)! })) } }),
  ]
}

function ages(matched: Token[]): Token[] | null {
  const limits = limitsOf(matched)
  if (limits.some(({ value }) => value < AGE_BAND_STARTS[0]! || value > OLDEST_AGE || !Number.isInteger(value)))
    return null
  // People say "over 45" for the bands that start at 45.
  const ends = limits.map(
    ({ is, value }) =>
      ({
        'over': { minAge: AGE_BAND_STARTS.includes(value) ? value : value + 1 },
        'at least': { minAge: value },
        'under': { maxAge: value - 1 },
        'at most': { maxAge: value },
        'exactly': { minAge: value, maxAge: value },
      })[is],
  )
  return made('age', matched, { segment: Object.assign({}, ...ends) })
}

function position(matched: Token[]): Token[] | null {
  const count = firstOf(matched, 'number')?.value
  const skip = (firstOf(matched, 'ordinal')?.value ?? 1) - 1
  if (count !== undefined && (count < 1 || !Number.isInteger(count) || count > 1e6)) return null
  const filter: Filter = {
    [has(matched, 'oldest') ? 'first' : 'last']: count ?? 1,
    ...(skip > 0 && skip < 1e6 && { skip }),
  }
  return made('position', matched, { filter, value: count })
}

function topics(matched: Token[], { account }: Setting): Token[] | null {
  const words = allOf(matched, 'unknown', 'place')
  const topic = topicOf(textOf(words), account)
  return topic
    ? matched.flatMap(token => (token === words[0] ? [termToken(topic)] : words.includes(token) ? [] : [token]))
    : null
}

function wholePhrase(matched: Token[], { account }: Setting): Token[] | null {
  const topic = topicOf(textOf(matched), account)
  return topic ? [termToken(topic)] : null
}

/** In order: each sees what the earlier ones made. */
const RULES: Rule[] = [
  // Caption words and hashtags
  [
    /(?:unknown ){1,3}hashtag /g,
    (matched, { account }) => {
      const found = hashtagAt(
        matched.slice(0, -1).map(({ text }) => text),
        account,
      )
      return found?.length === matched.length - 1 ? [termToken(`#${found.tag}`)] : null
    },
  ],
  [/term (?:unknown ){1,3}/g, wholePhrase],
  [
    /(?:(?:weekdays|hours|date|metric|story|price) (?:unknown|unit) |unknown (?:unit|weekdays|hours|story) )(?=(?:post|format|one) )/g,
    wholePhrase,
  ],
  [/(?:(?:unknown|place) ){1,3}(?=(?:post|format|one|caption) )/g, topics],
  [
    /(?<=(?:posted|post|format|one|those) (?:verb )?(?:not )?with |(?:post|format|one) not )(?:(?:unknown|place) ){1,3}/g,
    topics,
  ],
  [/(?<=term (?:post |format )?(?:and|or|versus) (?:with )?)(?:(?:unknown|place) ){1,3}/g, topics],
  [/(?:unknown ){1,3}(?=(?:and|or|versus) (?:mine )?term )/g, topics],
  [/(?<=term versus )unknown /g, topics],
  [
    /hashtag term |term hashtag /g,
    matched => {
      const { text } = firstOf(matched, 'term')!
      return [termToken(text.startsWith('#') ? text : `#${text}`)]
    },
  ],
  [/format post /g, ([format, noun]) => [{ ...format!, isPlural: noun!.isPlural }]],

  // Dates. "The difference between April and May" names two sides, unless something else is being compared.
  [
    /between date and date /g,
    (matched, _, clause) =>
      has(clause, 'versus', 'contrast') && !/\b(format|term|weekdays|hours) .*\b(?:\1|not|rest) /.test(shapeOf(clause))
        ? matched.slice(1)
        : null,
  ],
  [
    /between date and date |date (?:to|edge) date /g,
    (matched, setting) =>
      [undefined, 'until'].includes(firstOf(matched, 'edge')?.code) ? dateRange(matched, setting) : null,
  ],
  [
    /(?:edge|versus) (?:mine |verb |that )*date /g,
    matched => {
      const { daysAgo } = matched.at(-1)!
      const isStart = matched[0]!.code === 'since' || /^(?:than|compared)/.test(matched[0]!.text)
      return daysAgo && isStart
        ? [
            ...allOf(matched, 'versus'),
            ...made('period', matched, { filter: { period: { lastDays: daysAgo } }, daysAgo }),
          ]
        : null
    },
  ],
  [
    /edge date |date edge (?!date )/g,
    (matched, setting) =>
      matched[0]!.type === 'edge' || matched[1]!.code === 'onward' ? openRange(matched, setting) : null,
  ],
  [
    /date /g,
    ([date], { today }) => [
      { ...date!, type: 'period', filter: date!.filter ?? { period: spanPeriod(latestSpan(date!, today)) } },
    ],
  ],
  // "Posts by May" could be in it, before it or up to its end.
  [/by period /g, matched => (matched[0]!.text === 'by' ? made('unsure', matched, {}) : null)],
  [/between period (?!and )/g, matched => matched.slice(1)],

  // Limits on a metric, and ages
  [/(?<=not (?:verb )?)number (?=metric )/g, ([number]) => [{ type: 'is', text: '', is: 'at least' }, number!]],
  [
    /(?:metric )?(?:between number and number |(?:is )?number (?:to number |orBeyond )?)(?:percent )?(?:people )?(?:metric |hashtag )(?:orBeyond )?/g,
    bound,
  ],
  [
    /metric (?:many |verb |of |by )*(?:between number and number |is number |number (?:people )?orBeyond )(?:percent |people |unit )?/g,
    bound,
  ],
  [
    /(?:years )?(?:between (?:years )?number and number |number (?:to|edge) number |is (?:years )?number |number (?:years )?orBeyond )(?:years )*(?:unit $)?/g,
    ages,
  ],

  // Which posts, and how many
  [
    /ordinal (?:to )?(?:newest|oldest) |(?:newest|oldest) number |(?<!order )number (?:newest|oldest) |(?:newest|oldest) (?!unit )/g,
    position,
  ],
  [/ordinal (?=order )/g, ([ordinal]) => [{ ...ordinal!, type: 'rank' }]],
]

function applyRule(tokens: Token[], rule: Rule, setting: Setting): Token[] {
  const [shape, rewrite] = rule
  const text = shapeOf(tokens)
  const indexAt = (offset: number): number => text.slice(0, offset).split(' ').length - 1
  const matches = [...text.matchAll(shape)].filter(({ index }) => index === 0 || text[index - 1] === ' ')
  return matches.reduceRight((result, { 0: matched, index }) => {
    const [start, end] = [indexAt(index), indexAt(index + matched.length)]
    const replacement = rewrite(tokens.slice(start, end), setting, tokens)
    return replacement ? result.toSpliced(start, end - start, ...replacement) : result
  }, tokens)
}

/** Joins the tokens of a clause into conditions: "over", 500 and "likes" become one bound. */
export function combine(tokens: Token[], setting: Setting): Token[] {
  return RULES.reduce((current, rule) => applyRule(current, rule, setting), tokens)
}
