import type { Token } from '../language/tokens.ts'
import { allOf, has, isAnyOf, shapeOf, without } from '../language/tokens.ts'

const DEFAULT_RECENT = 10

/** Settles words whose meaning depends on their neighbours. */
export function settle(tokens: Token[]): Token[] {
  const bare = without(tokens, 'mine', 'verb', 'of', 'wh')
  // "Which post got the most followers?" and "how many followers did it get me?"
  const asksForFollows =
    /(?:post|format|one) .*order (?:growth )?followers $|many (?:growth )?followers verb (?:that|mine position (?:post|format)) /.test(
      shapeOf(tokens),
    )
  return tokens.flatMap((token): Token[] => {
    if (asksForFollows && token.type === 'growth' && /^(?:gain|new)/.test(token.text)) return []
    if (asksForFollows && token.type === 'followers') return [{ type: 'metric', text: token.text, metric: 'follows' }]
    const [before, after] = [bare[bare.indexOf(token) - 1], bare[bare.indexOf(token) + 1]]
    if (token.type === 'hashtag') {
      const isCounted =
        isAnyOf(before, ['many', 'statistic']) ||
        (before?.type === 'order' &&
          !before.isQuality &&
          has(tokens, 'post', 'format') &&
          !has(tokens, 'metric') &&
          token.text.endsWith('s') &&
          after?.type !== 'with')
      return [
        isCounted ? { ...token, type: 'metric', metric: 'hashtags' } : { ...token, type: 'unit', unit: 'hashtag' },
      ]
    }
    // "Which post did my followers like most?"
    if (isAnyOf(token, ['followers', 'audience']) && after?.type === 'metric' && !after.text.endsWith('s')) return []
    if (
      token.type === 'position' &&
      token.value === undefined &&
      allOf(tokens.slice(tokens.indexOf(token)), 'post', 'format')[0]?.isPlural
    )
      return [
        {
          ...token,
          value: DEFAULT_RECENT,
          filter: token.filter!.first ? { first: DEFAULT_RECENT } : { last: DEFAULT_RECENT },
        },
      ]
    if (token.type === 'order' && token.metric)
      return [token, { type: 'metric', text: token.text, metric: token.metric }]
    // "How many times", "at the time" and "the day" count nothing.
    return token.unit === 'time' && token.type === 'unit' && has(tokens, 'metric', 'many') && !has(tokens, 'wh', 'by')
      ? []
      : [token]
  })
}
