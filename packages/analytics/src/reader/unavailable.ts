import { ASK_DOLLAR_VALUE } from '../formulas/price.ts'
import type { Clause } from './language/clauses.ts'
import { firstOf, GLUE, has, without } from './language/tokens.ts'

const PERSON = '(?:people|followers?|accounts?|person|fans?)'
const DID =
  '(?:unfollow\\w*|stopped following|blocked|muted|stalk\\w*|lik(?:ed|es)|saved|shared|commented|viewed|watched|saw|visited)'
const AMOUNT = '\\b(?:how many|how much|total|number of) (?:\\w+ )?'

/** Questions for data that no one can give us. Anything else that is unknown is left to a model. */
const MISSING: [wording: RegExp, reason: string][] = [
  [
    new RegExp(`^(?:who|which (?:of my )?${PERSON}) (?:\\w+ ){0,3}?${DID}\\b`),
    'Instagram gives counts, never the people behind them.',
  ],
  [/^(?:what|how many) .*@\w/, "I hold only your own account's figures."],
  [new RegExp(`${AMOUNT}(?:dms|messages)\\b`), 'I have no access to your messages.'],
  [new RegExp(`${AMOUNT}(?:sales|orders|revenue)\\b`), 'I have no sales or earnings data.'],
  [/\bimpressions\b/, 'Instagram has replaced impressions with views.'],
]

/** Why the data that a question asks for does not exist, if it is of a kind that never does. */
export function whyUnavailable({ text, tokens }: Clause, username: string): string | undefined {
  if (has(tokens, 'should', 'unsure')) return undefined
  if (firstOf(tokens, 'currency')?.code === 'other' && (has(tokens, 'price') || without(tokens, ...GLUE).length === 1))
    return ASK_DOLLAR_VALUE
  const wording = text.replaceAll(`@${username.toLowerCase()}`, 'me')
  return MISSING.find(([pattern]) => pattern.test(wording))?.[1]
}
