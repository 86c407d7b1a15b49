import type { LexiconEntry } from './entry.ts'

export const AUDIENCE: LexiconEntry[] = [
  ['women|womens|woman|females?|girls|ladies|gals|girlies', { type: 'gender', segment: { gender: 'F' } }],
  [
    'men|mens|(?<=(?:is|are) )man|males?|guys|boys|dudes|blokes|lads|gents|gentlemen',
    { type: 'gender', segment: { gender: 'M' } },
  ],
  ['(?:unspecified|unknown|undisclosed)(?: gender)?', { type: 'gender', segment: { gender: 'U' } }],
  ['teens|teenagers|minors|underage', { type: 'age', segment: { maxAge: 17 } }],
  ['adults', { type: 'age', segment: { minAge: 18 } }],
  [
    '(?:years?|y) (?:olds?|of age)|aged|ages?(?: of)?|(?:age )?(?:group|bracket|band|segment|category|cohort)',
    { type: 'years' },
  ],
]
