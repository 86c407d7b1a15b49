import type { Account } from '../../account.ts'
import { foldText } from '../../captions.ts'
import { localTime } from '../../local-time.ts'
import { combine } from './grammar.ts'
import { normalize } from './normalize.ts'
import { respell, scan } from './scan.ts'
import type { Token } from './tokens.ts'

export interface Clause {
  /** A request asks; a statement tells ("a brand emailed me"); a fragment does neither ("only reels"). */
  kind: 'request' | 'statement' | 'fragment'
  /** Its respelled words, with caption searches blanked. */
  text: string
  tokens: Token[]
  /** The words that were passed over as filler. */
  skipped: string[]
}

/** A longer message is more than a question. */
export const LONGEST_QUESTION = 700

const WANTING =
  '(?:i|we) (?:just |really |would |also |still )*(?:want|need|like|love|wish|have|require|trying|' +
  'am trying) to (?:know|see|find|check|understand|ask|figure|confirm)|' +
  '(?:i|we) (?:just |really |would |also )*(?:need|want|like|require) (?:the|my|our|' +
  'a (?:list|count|total|breakdown|figure|number))|(?:i|we) (?:would )?(?:need|want|like) you to'
const OPENER = `what|which|how|who|whose|why|(?:can|could|would|will) (?:you|i|we)|(?:tell|show|give|remind) (?:me|us)|let (?:me|us) know|${WANTING}`
const INVERTED =
  '(?:do|does|did|is|are|was|were|am|have|has|should) (?:i|we|my|our|the|there|it|that|they|you|people|more|most)|' +
  'when(?! i | we | it comes| posted)|where(?! i | we )|list|show|compare|rank|calculate|find|provide|identify|' +
  'please|kindly|pull'
const LEAD_IN =
  '(?:(?:and|but|so|ok|okay|well|anyway|also|oh|hey|hi|um|uh|like|honestly|basically|actually|just|now|then|right|yeah|lol|sorry|wait|ugh|yo) )*'

/** Speech and hurried typing have no punctuation, so a clause also ends before a question word or a reason. */
const BREAK = new RegExp(
  ` ?\\| ?| (?=(?:and |but |so )?(?:${OPENER})\\b)(?<!\\b(?:by|and|but|so|in|on|at|for|of|to|from|how|what|when|` +
    'much|many) )(?!(?<=(?:everyone|people|those|anyone|followers|accounts) )who )(?!(?<=(?:posts|reels|photos|' +
    'carousels|ones) )which (?:mention|use|contain|say|include))|' +
    ' (?=because |so (?:that |i |we )|(?<!(?:days|long|time|been|it) )since (?:i|we|my|a|they) (?!started|began|' +
    'joined|last|1th)|as (?:i|we) |(?:lol|lmao|haha) (?:i|my) )|' +
    '(?<!\\b(?:did|do)) (?=i (?:need (?:it|this|that)|think|feel|keep|forgot|can not|bet|swear|have (?:a|an|no)|' +
    'got (?:a|an))\\b)|(?<=\\b(?:(?:asking|askin|asked|asks)(?: me| us)? (?:for|about)|' +
    '(?:wants|needs|wanted)(?: to know| to see)?|requested|requesting)) (?=my |our |the )|' +
    ' (?=(?:so|but|and) (?:do|does|did|is|are|when|where) )',
)
const REQUEST = new RegExp(`^${LEAD_IN}(?:(?:by|in|on|at|for|of|to|from) )?(?:${OPENER}|${INVERTED})\\b`)
const STATEMENT = new RegExp(
  `^${LEAD_IN}(?:i|we|she|he|they|someone|somebody|everyone|people|it|there|this is|that is|because|` +
    'as (?:i|we|a(?! (?:general )?rule| percent| share| proportion| fraction| ratio| total| median| mean|' +
    ' (?:daily|weekly|monthly) )|my|you)|need(?:s|ed)? (?:it|this|that|to)|trying|working|putting|doing|got|been|' +
    '(?:my|our|a|an|the|this|some) (?:\\w+ ){1,3}?(?:is|are|was|were|has|have|had|keeps?|kept|wants?|needs?|' +
    'requires|expects|says?|said|thinks?|reckons?|told|asks?|askin|asking|just|' +
    '\\w{3,}ed (?:me|us|out|for|to|about|that)))\\b',
)

function kindOf(text: string): Clause['kind'] {
  if (REQUEST.test(text)) return 'request'
  return STATEMENT.test(text) ? 'statement' : 'fragment'
}

export function readClauses(typedText: string, account: Account, now: number): Clause[] {
  const { text, quotes } = normalize(typedText)
  const typed = text.split(' ').filter(word => word !== '|')
  const today = localTime(now, account.timeZone).day
  const scanning = { account, quotes, text, original: foldText(typedText), today, timeZone: account.timeZone }
  return respell(text.split(' '), account)
    .join(' ')
    .split(BREAK)
    .filter(Boolean)
    .map(clause => {
      const spelled = clause.split(' ')
      const scanned = scan(typed.splice(0, spelled.length), spelled, scanning)
      const tokens = combine(scanned.tokens, scanning)
      const blanked = tokens.reduce(
        (rest, token) => (token.type === 'term' ? rest.replace(token.text, '_') : rest),
        clause,
      )
      return { kind: kindOf(clause), text: blanked, tokens, skipped: scanned.skipped }
    })
}
