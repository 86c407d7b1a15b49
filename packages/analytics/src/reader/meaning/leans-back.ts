import type { Token } from '../language/tokens.ts'
import { allOf, CONDITIONS, firstOf, has, shapeOf } from '../language/tokens.ts'
import { metricsIn } from './measures.ts'

/** Whether a question about posts leans on the one before it. */
export function leansBack(tokens: Token[]): boolean {
  // In "how many were reels?" the subject is left to the last question.
  if (
    /many verb (?:not |posted )?(?:format|period|weekdays|hours|term|bound|with) /.test(shapeOf(tokens)) &&
    !has(tokens, 'metric')
  )
    return true
  const hasNoun = has(tokens, 'post', 'format', 'posted')
  const asksOwn =
    has(tokens, 'order', 'statistic', 'many', 'often', 'gap', 'percent', 'trend', 'sinceLast', 'doing', 'when') ||
    (has(tokens, 'metric') && hasNoun) ||
    (has(tokens, 'versus', 'comparative') && allOf(tokens, ...CONDITIONS).length > 1)
  const isOwnRate =
    metricsIn(tokens).includes('engagementRate') && !has(tokens, 'order', 'that', 'those', 'by', 'again')
  if (
    isOwnRate ||
    (has(tokens, 'versus', 'comparative') && allOf(tokens, ...CONDITIONS).length > 1 && has(tokens, 'metric'))
  )
    return false
  if (!asksOwn && !(has(tokens, 'wh') && has(tokens, 'position'))) return true
  const isSelfContained =
    hasNoun ||
    (has(tokens, 'mine') && has(tokens, 'metric', 'unit', 'doing')) ||
    has(tokens, 'often') ||
    (has(tokens, 'unit') && has(tokens, 'wh'))
  const isPointing =
    has(tokens, 'that', 'those') &&
    !has(tokens.slice(0, tokens.indexOf(firstOf(tokens, 'that', 'those')!)), 'post', 'format')
  const continues =
    has(tokens.slice(0, 2), 'and', 'again') &&
    (!has(tokens, 'wh', 'many') || !has(tokens, 'period', 'term', 'weekdays', 'position', 'bound'))
  return (
    !isSelfContained ||
    isPointing ||
    (continues && !has(tokens, 'position')) ||
    (has(tokens, 'again') && !has(tokens, 'wh', 'many'))
  )
}
