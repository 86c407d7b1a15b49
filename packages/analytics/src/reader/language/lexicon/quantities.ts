import type { Bound } from '../../../query/schema.ts'
import type { Unit } from '../tokens.ts'
import type { LexiconEntry } from './entry.ts'

const unit = (name: Unit, pattern: string): LexiconEntry => [pattern, { type: 'unit', unit: name }]
const limit = (is: Bound['is'], pattern: string): LexiconEntry => [pattern, { type: 'is', is }]
const currency = (code: string, pattern: string): LexiconEntry => [pattern, { type: 'currency', code }]

export const UNITS: LexiconEntry[] = [
  unit(
    'format',
    '(?:post |content |media )?(?:formats?|types?)(?: of (?:posts?|content|media))?|(?:kinds?|sorts?) of (?:posts?|content|media)',
  ),
  unit('subject', 'subjects?|topics?|themes?'),
  unit('hook', 'hooks?|openings?'),
  unit('weekday', 'days? of (?:the )?week|(?<=(?:which|what|best|worst|by|per|each|top|busiest) )weekday'),
  unit('day', 'days?'),
  unit('hour', 'hours?(?: of (?:the )?day)?'),
  unit('time', 'times?(?: of (?:the )?day)?|(?:time )?slots?|timings?'),
  unit('week', 'weeks?'),
  unit('month', 'months?'),
  unit('quarter', 'quarters?'),
  unit('year', 'years?'),
  unit('city', 'city|cities|towns?'),
  unit(
    'country',
    'country|countries|countrys|nations?|markets?|locations?|geo|geography|whereabouts|' +
      'where(?= (?:are|is|do|does) | my| most| in the world)(?!.*(?:count|number|rate|stand|sit))',
  ),
  unit('gender', 'genders?|sex'),
  unit(
    'age',
    'ages?(?: (?:groups?|ranges?|brackets?|bands?|category))?(?! \\d| of \\d)|how old(?! is (?:my|our|the) (?:account|page|profile))',
  ),
  ['sweet spots?|golden hours?', { type: 'should' }],
  [
    '(daily|weekly|monthly)',
    ([, word]) => ({ type: 'per', unit: ({ daily: 'day', weekly: 'week' } as const)[word!] ?? 'month' }),
  ],
  [
    '(?:per|a|(?:in|on) (?:a|an average|a typical|a normal)) (day|week|month)(?! ago)',
    ([, word]) => ({ type: 'per', unit: word as Unit }),
  ],
  ['month (?:by|to|over|on) month', { type: 'unit', unit: 'month', isPlural: true }],
  ['per|for every|apiece', { type: 'per' }],
]

export const LIMITS: LexiconEntry[] = [
  limit(
    'over',
    '(?:gone|went|got|get|go|made it) past(?= (?:the )?\\d)|' +
      '(?:over|above|beyond|(?:more|higher|greater|bigger|older|better) th[ae]n|more of|in excess of|upwards of|' +
      'north of|exceed(?:s|ed|ing)?|surpass(?:es|ed)?|pass(?:ed)?|cross(?:ed)?|topped|broke|broken|break|cracked|' +
      'crack|cleared|beat)(?= (?:the )?(?:age (?:of )?)?(?:\\d|one ))',
  ),
  limit(
    'under',
    '(?:under|below|beneath|(?:less|fewer|lower|younger|smaller) th[ae]n|less of|short of|sub)(?= (?:the )?(?:age (?:of )?)?(?:\\d|one ))',
  ),
  limit('at least', 'at least|no (?:less|fewer) than|(?:a )?minimum(?: of)?(?= \\d)|hit(?= \\d)'),
  limit('at most', 'at most(?= \\d)|no more than|up to(?= \\d)|(?:a )?maximum(?: of)?(?= \\d)'),
  limit('exactly', 'exactly(?= \\d| one )'),
  [
    '(?:or|and) (?:more|over|above|up|upwards|older|higher|greater)(?! th[ae]n|' +
      ' \\d)(?<=(?:\\d|likes|comments|views|saves|shares|people|accounts|years|old|one) \\w+ \\w+)|' +
      '(?<=\\d )and(?=$| likes| views| comments| saves| shares| followers|' +
      ' years)(?! \\w+ (?:over|under|above|below|at) )',
    { type: 'orBeyond', is: 'at least' },
  ],
  [
    '(?:or|and) (?:less|fewer|under|below|younger|lower)(?! th[ae]n|' +
      ' \\d)(?<=(?:\\d|likes|comments|views|saves|shares|people|accounts|years|old|one) \\w+ \\w+)',
    { type: 'orBeyond', is: 'at most' },
  ],
  ['(\\d+(?:\\.\\d+)?)s?', ([, digits]) => ({ type: 'number', value: Number(digits) })],
  [
    'one(?= (?:likes?|comments?|saves?|shares?|hashtags?|or more)\\b)(?<=(?:least|than|exactly|only|just|with|over) one)',
    { type: 'number', value: 1 },
  ],
  ['(?:a )?dozen', { type: 'number', value: 12 }],
  ['(\\d+)th', ([, digits]) => ({ type: 'ordinal', value: Number(digits) })],
  ['runner up|next(?= best| worst| highest| lowest| most| one|$)', { type: 'ordinal', value: 2 }],
  ['between', { type: 'between' }],
]

export const CURRENCIES: LexiconEntry[] = [
  currency('USD', 'usd|(?:us |usa |american |united states )?dollars?|bucks'),
  currency('EUR', 'eur|euros?'),
  currency('GBP', 'gbp|(?:british |uk )?pounds?(?: sterling)?|sterling|quid'),
  currency('CHF', 'chf|(?:swiss )?francs?'),
  currency('CAD', 'cad|canadian dollars?'),
  currency('AUD', 'aud|(?:australian|aussie) dollars?'),
  currency('NZD', 'nzd|(?:new zealand|nz|kiwi) dollars?'),
  currency('SGD', 'sgd|singapore(?:an)? dollars?'),
  currency(
    'other',
    'jpy|yen|inr|rupees?|pesos?|mxn|brl|reais|krw|yuan|cny|rmb|rand|zar|naira|kron(?:a|e|or|er)|sek|nok|dkk|pln|' +
      'zloty|lira|rubles?|dirhams?|aed|baht|rupiah|ringgit|hkd|hong kong dollars?',
  ),
]
