import { readAmount } from '@iaa/contracts'
import numbered from 'numbered'

import { foldText } from '../../captions.ts'
import { LONGHAND } from './shorthand.ts'

/** Stands in a clause for each quoted phrase, which is searched for exactly as typed. */
export const QUOTE = '"'

const SMALL =
  'zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|' +
  'seventeen|eighteen|nineteen|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety'
const LARGE = 'hundred|thousand|million'
const NUMBER_WORDS = new RegExp(
  `\\b(?:${SMALL}|(?:a )?(?:${LARGE}))\\b(?: (?:${SMALL}|${LARGE}|point)\\b|(?<=hundred|thousand) and(?= (?:${SMALL})\\b(?! hundred| thousand)))*`,
  'g',
)
const ORDINALS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth ' +
  'fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'
).split(' ')
const ORDINAL_WORDS = new RegExp(`\\b(?:(twenty|thirty) )?(${ORDINALS.join('|')}|thirtieth)\\b`, 'g')
const MULTIPLES: Record<string, number> = {
  k: 1e3,
  thousand: 1e3,
  grand: 1e3,
  lakh: 1e5,
  m: 1e6,
  mil: 1e6,
  million: 1e6,
  crore: 1e7,
}

const MONTHS = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec'
const LEAVING_OUT =
  /\b(?:leaving|leave|putting|setting|take|taking|filter|strip|cut) ((?:[^ |]+ ){1,3})(?:out(?: of (?:it|this))?|aside|to one side)\b/
const LEFT_OUT = /(?<=^|\| )([^ |]+ )(?:aside|excluded|excepted)\b(?! from)/

type Rewrite = [RegExp, string | ((...groups: string[]) => string)]

/** In order. They leave lower-case words, digits, and "|" between clauses. */
const REWRITES: Rewrite[] = [
  // An emoji is usually a mood, but here it would be what to search for.
  [
    /(?<=\b(?:(?:posts|reels) have|with|use|mention|contain) )\p{Extended_Pictographic}|\p{Extended_Pictographic}(?= ?(?:posts|reels)\b)/gu,
    'emoji ',
  ],
  [/\bcan't\b/g, 'can not'],
  [/n't\b/g, ' not'],
  [/\b(how|what)'d\b/g, '$1 did'],
  [/'(?:[smd]|ve|ll|re)\b|'/g, ''],
  [/\b([ap])(?:\.m\b\.?| m\b)/g, '$1m'],
  [/\b(?:i\.e|e\.g|tl;dr)\b\.?/g, ' '],
  [/\bu\.([sk])\b\.?(?:a\b\.?)?/g, (_, letter) => (letter === 's' ? 'usa' : 'uk')],
  [/(?<=\bthe )u ([sk])\b(?: a\b)?/g, (_, letter) => (letter === 's' ? 'usa' : 'uk')],
  [/\bno\.(?= ?of)|#(?![\p{L}\p{N}_])/gu, ' number '],
  [/#1\b|\bnumber (?:one|1)\b/g, 'top'],
  [/\b(vs|avg|approx|excl|incl|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\./g, '$1 '],
  [/\bv\/s\b/g, 'versus'],
  [/\bw\/o(?:ut)?\b/g, 'without'],
  [/\bw\//g, 'with '],
  [/\bm ?\/ ?f\b/g, 'male versus female'],
  [/\bf ?\/ ?m\b/g, 'female versus male'],
  [/(?<=[a-z]) ?\/ ?(?=(?:post|reel|photo|carousel|video|day|week|wk|month|mo)\b)/g, ' per '],
  [/(?<=\d)[, ](?=000\b)|(?<=\d),(?=\d{3}\b)/g, ''],
  // Much of the world writes 1.500 and 1,5k.
  [/(?<![\d.])[1-9]\d{0,2}(?:\.\d{3})+(?![\d.]*\d| ?(?:%|percent|[km]\b))/g, number => String(readAmount(number))],
  [/(?<=\d),(?=\d\d? ?(?:%|[km]\b))/g, '.'],
  [/\b(\d{1,2}(?:st|nd|rd|th)?),(?= ?20\d\d\b)/g, '$1 '],
  // Where dates are written with dots, the day comes first.
  [
    /\b(\d{1,2})\.(\d{1,2})\.(20\d\d)\b/g,
    (_, date, month, year) =>
      Number(month) > 12 ? `${date}/${month}/${year}` : `${year}/${month.padStart(2, '0')}/${date.padStart(2, '0')}`,
  ],
  [/\b(20\d\d)-(\d\d)\b(?:-(\d\d))?/g, (_, year, month, date) => [year, month, date].filter(Boolean).join('/')],
  [
    /(?<=\d(?:[ap]m|st|nd|rd|th|k)?) ?[-–] ?(?=\d|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* \d)/g,
    ' to ',
  ],
  [
    new RegExp(`\\b((?:${MONTHS}|mon|tue|wed|thu|fri|sat)[a-z]*)[-–](?=${MONTHS}|tue|wed|thu|fri|sat|sun)`, 'g'),
    '$1 to ',
  ],
  [/(?<=\dk?)\+/g, ' or more '],
  [/>=|≥/g, ' at least '],
  [/<=|≤/g, ' at most '],
  [/<3(?!\d)/g, ' '],
  [/(?<![a-z])\$|\bus\$/g, ' usd '],
  [
    /[%<>&+€£¥]/g,
    sign => ` ${{ '%': 'percent', '<': 'under', '>': 'over', '€': 'eur', '£': 'gbp', '¥': 'jpy' }[sign] ?? 'and'} `,
  ],
  [/(?<!\d)\/|\/(?!\d)/g, ' or '],
  [/(?<!@[\w.]{0,30})\.(?!\d)|\.\B|:(?!\d\d)|[,;!?()\n—。、]| [-–]+ /g, ' | '],
  [/[^\p{L}\p{M}\p{N}#@_|"/:.]+|\uFE0F/gu, ' '],
  [/(?<![#@]\S*)([a-z])\1{2,}/g, '$1$1'],
  [/\bl(\d+[dwm])\b/g, 'last $1'],
  [new RegExp(`${LEAVING_OUT.source}|${LEFT_OUT.source}`, 'g'), 'excluding $1$2'],
  [/\b(top|last|past|bottom)(?=\d)/g, '$1 '],
  [/(?<=\b(?:after|before|at|from) )(\d\d?) ?h\b/g, '$1:00'],
  [/(?<=\b(?:charge|ask|likes|views|reach|price|rate) )4(?= (?:an?|my|the) )/g, 'for'],
  [
    /(?<![#@]\S*)\b(\d+) ?([dwh]|wks?|mos?|hrs?|days?|weeks?|months?)\b(?<! w)/g,
    (_, count, unit) => `${count} ${{ d: 'days', w: 'weeks', m: 'months', h: 'hours' }[unit[0]!]}`,
  ],
  [/(?<=^| )[a-z][a-z4]*(?= |$)/g, word => LONGHAND.get(word) ?? word],
  [
    /(?<![#@]\S*)\b(\d+(?:\.\d+)?) ?(k|m|mil|thousand|grand|lakh|million|crore)\b/g,
    (_, size, multiple) => `${Math.round(Number(size) * MULTIPLES[multiple]!)}`,
  ],
  [ORDINAL_WORDS, (_, tens, word) => `${(tens ? numbered.parse(tens) : 0) + (ORDINALS.indexOf(word) + 1 || 30)}th`],
  [/\b(\d+)(?:st|nd|rd)\b/g, '$1th'],
  [
    NUMBER_WORDS,
    words =>
      words === 'one' ? words : `${numbered.parse(words.replace(/^(?:a )?(?=hundred|thousand|million)/, 'one '))}`,
  ],
  [/\b(\d+(?:\.\d+)?|one) k\b/g, (_, size) => `${Math.round((Number(size) || 1) * 1000)}`],
  [/ (?:question mark|full stop|exclamation (?:mark|point)|comma)\b/g, ' | '],
  [/\b(post|reel|photo|carousel|video|one) before (?:the )?last\b(?! week| month| year| \d| \w+day)/g, '2th last $1'],
  [/\b(?:from|between) ((?:[^ |]+ ){1,4}?)(?:to|until|up to|and) (?:now|today|date|the present)\b/g, 'since $1'],
  [/\b +(?:\| +)?sorry +(?:\| +)?(?!to |for |about |if )(?=\w+(?: \w+)?[ |]*$)/g, ' i mean '],
  [/\bbetween (?:now|today) and\b/g, 'since'],
  [/\bper cent\b/g, 'percent'],
  [/\bhash tag/g, 'hashtag'],
]

export interface NormalText {
  /** Words with single spaces between, and "|" where punctuation was. */
  text: string
  quotes: string[]
}

/** Brings the many ways of typing the same thing to one. */
export function normalize(typed: string): NormalText {
  const quotes: string[] = []
  const unquoted = foldText(typed).replaceAll(
    /["“”«「『]([^"“”»」』]{1,100})["“”»」』]|(?<![\p{L}\p{N}])'([^']{1,100})'(?![\p{L}\p{N}])|(#\p{Extended_Pictographic}[^\s,.?!]*)|["“”]/gu,
    (_, double?: string, single?: string, emojiTag?: string) => {
      const quote = (double ?? single ?? emojiTag)?.replace(/[,.?]$/, '').trim()
      return quote && quotes.push(quote) ? ` ${QUOTE} ` : ' '
    },
  )
  const text = REWRITES.reduce(
    (current, [pattern, replacement]) => current.replaceAll(pattern, replacement as string),
    unquoted,
  )
  return { text: text.replaceAll(/ +/g, ' ').trim(), quotes }
}
