import { omit } from 'es-toolkit'

import type { Query } from '../../query/schema.ts'
import { mergeFilters } from '../../query/select.ts'
import type { QuestionContext, Situation } from '../context.ts'
import type { Token } from '../language/tokens.ts'
import { allOf, GLUE, has, TRAITS, without } from '../language/tokens.ts'
import { termToken, topicOf } from '../language/topics.ts'
import { audienceUnits, readAudience, readGrowth, readPrice } from './account-questions.ts'
import { leansBack } from './leans-back.ts'
import { extentOf } from './measures.ts'
import { revisePostQuery } from './post-follow-ups.ts'
import { changed } from './revise-ask.ts'
import type { Subject } from './subjects.ts'
import { accountsFor, POSTS, readFiltered, SUBJECTS } from './subjects.ts'

/** Fills in what only the last question can: the unit of "the last 60", and "brioche" after "focaccia". */
export function completeTokens(tokens: Token[], { previous, account }: Situation): Token[] {
  const { filter } = previous?.query ?? {}
  const isShort = without(tokens, ...GLUE).length === 1
  return tokens.map(token => {
    const count =
      token.type === 'position' || (token.type === 'number' && previous?.query.ask !== 'rank') ? token.value : undefined
    if (isShort && count && count <= 1000 && filter?.period?.lastDays && !has(tokens, 'one'))
      return {
        type: 'period',
        text: token.text,
        value: previous!.unitDays,
        filter: { period: { lastDays: count * (previous!.unitDays ?? 1) } },
      }
    const topic = isShort && token.type === 'unknown' && filter?.mentions && topicOf(token.text, account)
    return topic ? termToken(topic) : token
  })
}

function reviseAudience(tokens: Token[], before: Query): Query[] | null {
  const extent = extentOf(tokens)
  if (before.groupBy && extent && has(tokens, 'number', 'ordinal', 'order') && !has(tokens, 'unit', ...TRAITS))
    return [changed({ ...before, place: undefined }, extent)]
  const [own, ...others] = readAudience(tokens) ?? []
  if (!own || others.length > 0) return null
  const asCount = has(tokens, 'percent') ? undefined : (own.asCount ?? before.asCount)
  if (audienceUnits(tokens).length > 0 && own.groupBy)
    return [
      {
        ...own,
        segments: has(tokens, 'those') && !own.segments?.length ? before.segments : own.segments,
        asCount,
        order: own.order ?? before.order,
        limit: has(tokens, 'number', 'order') ? own.limit : (before.limit ?? own.limit),
      },
    ]
  if (!own.segments?.length) return [{ ...before, asCount }]
  const [earlier, second] = before.segments ?? []
  const narrows = has(tokens, 'those', 'only')
  // "What percent of them" has another denominator, and "of them" after a ranking has no one group.
  if (narrows && (second || earlier?.isExcluded || before.groupBy || (has(tokens, 'those') && earlier && !asCount)))
    return null
  if (
    narrows &&
    earlier &&
    own.segments.some(segment => Object.keys(segment).some(key => key in earlier || key === 'isExcluded'))
  )
    return null
  // "And men?" after "women aged 18 to 24" keeps the ages.
  const keepsRest = earlier?.gender && !second && !has(tokens, 'place') && (earlier.minAge ?? earlier.maxAge)
  const base = narrows ? earlier : keepsRest ? omit(earlier, has(tokens, 'age') ? ['minAge', 'maxAge'] : []) : {}
  return [{ ask: 'audience', asCount, segments: own.segments.map(segment => ({ ...base, ...segment })) }]
}

function reviseGrowth(tokens: Token[], before: Query): Query[] | null {
  const earlier: Token[] =
    before.filter?.period &&
    (!has(tokens, 'period', 'ever') || (has(tokens, 'versus', 'comparative') && allOf(tokens, 'period').length === 1))
      ? [{ type: 'period', text: '', filter: before.filter }]
      : []
  const unit: Token[] =
    before.groupBy && !has(tokens, 'unit', 'per') ? [{ type: 'unit', text: '', unit: before.groupBy }] : []
  const [own] = readGrowth([...earlier, ...unit, ...tokens]) ?? []
  if (own?.ask === 'unfollows') return [own]
  return own
    ? [
        {
          ...own,
          per: own.per ?? (own.groupBy ? undefined : before.per),
          contrast: own.contrast ?? before.contrast,
          order: own.order ?? before.order,
        },
      ]
    : null
}

/** While one post is being talked about, "the comments" are its comments, and "my comments" are everyone's. */
function commentsOnPost(tokens: Token[], { postIds }: QuestionContext): Query[] | undefined {
  const [asked, ...rest] = without(tokens, ...GLUE)
  const isAboutIt = postIds.length === 1 && rest.length === 0 && asked!.text.endsWith('the comments')
  return isAboutIt && !has(tokens, 'those') ? [{ ask: 'comments', filter: { postIds } }] : undefined
}

/** The reading of a question that leans on the last one: undefined if it does not, and null if it does but is unclear. */
export function readFollowUp(tokens: Token[], own: Subject, previous: QuestionContext): Query[] | null | undefined {
  if (own.asks.includes('comments')) return commentsOnPost(tokens, previous)
  const { query: before } = previous
  const subject = SUBJECTS.find(({ asks }) => asks.includes(before.ask))
  const isUnplaced =
    own === POSTS &&
    !has(tokens, 'metric', 'posted') &&
    !(has(tokens, 'post', 'format') && has(tokens, 'order', 'many', 'position'))
  if (!subject || (own !== subject && !isUnplaced && !(before.ask === 'price' && has(tokens, 'story'))))
    return undefined
  if (subject === POSTS) {
    if (!leansBack(tokens)) return undefined
    const query = accountsFor(POSTS, without(tokens, 'ordinal')) && revisePostQuery(tokens, previous)
    return query ? [query] : null
  }
  if (
    !accountsFor(
      before.ask === 'followers' ? SUBJECTS.find(({ asks }) => asks.includes('growth'))! : subject,
      tokens,
    ) ||
    (own !== subject && has(tokens, 'unknown'))
  )
    return undefined
  const isComplete =
    own === subject &&
    has(tokens, 'followers', 'audience') &&
    has(tokens, 'wh', 'many', 'percent') &&
    !has(tokens, 'those')
  switch (before.ask) {
    case 'price':
      if (!has(tokens, 'price', 'currency', 'post', 'format', 'story')) return undefined
      return readPrice(tokens)?.map(query => changed(before, query)) ?? null
    case 'audience':
      return isComplete || !has(tokens, ...TRAITS, 'unit', 'order', 'number', 'many', 'percent', 'ordinal')
        ? undefined
        : reviseAudience(tokens, before)
    case 'growth':
      return isComplete || !has(tokens, 'period', 'ever', 'percent', 'per', 'order', 'many')
        ? undefined
        : reviseGrowth(tokens, before)
    case 'unfollows':
      return own !== subject && has(tokens, 'period')
        ? subject.read([...tokens, { type: 'growth', text: '', code: 'unfollows' }])
        : undefined
    case 'followers':
      return own !== subject && has(tokens, 'period')
        ? subject.read([...tokens, { type: 'followers', text: '' }])
        : undefined
    case 'stories':
      return own !== subject && has(tokens, 'period') ? readFiltered('stories', tokens) : undefined
    case 'bestTimes':
      return own !== subject && has(tokens, 'format', 'weekdays')
        ? (subject.read(tokens)?.map(query => ({ ...query, filter: mergeFilters(before.filter, query.filter) })) ??
            null)
        : undefined
    default:
      return undefined
  }
}
