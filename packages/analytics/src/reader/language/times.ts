import { en } from 'chrono-node'
import { range } from 'es-toolkit'

import type { CalendarUnit } from '../../calendar.ts'
import { dateOf, dayOf, spanAround } from '../../calendar.ts'
import type { Calendar } from './dates.ts'
import {
  calendarUnit,
  countedBack,
  DAYS_IN,
  fixed,
  latestWeekday,
  monthNumber,
  months,
  numericDate,
  period,
  writtenDays,
  yearly,
} from './dates.ts'
import type { LexiconEntry } from './lexicon/entry.ts'
import { WEEKDAY, weekdayIndex, WEEKDAYS_AND_HOURS } from './weekdays-and-hours.ts'

const MONTH =
  '(?:january|february|march|april|may(?! i | we )|june|july|august|september|october|november|december|jan|feb|mar|apr|jun|jul|aug|sept|sep|oct|nov|dec)'
const DATE = '(?:[12]\\d|3[01]|0?[1-9])(?:th)?'
const NOT_A_COUNT =
  '(?! (?:or more |or less |or fewer )?(?:likes|comments|views|saves|shares|reach|people|accounts|followers))'
const YEAR = `(?: (?:of |in )?(20[0-4]\\d|(?:last|this) year)${NOT_A_COUNT})?`
const UNIT = '(day|week|month|quarter|year)'
const NORTHERN_SEASON_STARTS: Record<string, number> = { spring: 3, summer: 6, autumn: 9, fall: 9, winter: 12 }
const HOLIDAYS: Record<string, [month: number, date: number]> = {
  'christmas eve': [12, 24],
  'christmas': [12, 25],
  'new year eve': [12, 31],
  'new year': [1, 1],
}
const SOUTHERN_ZONES =
  /^(?:Australia|Pacific\/Auckland|Africa\/Johannesburg|America\/(?:Argentina|Buenos_Aires|Sao_Paulo|Santiago|Montevideo|Lima|Asuncion))/

export const TIMES: LexiconEntry<Calendar>[] = [
  [
    'today|todays|tonight|this (?:morning|afternoon|evening)',
    (_, { today }) => fixed({ first: today, last: today }, 'today'),
  ],
  ['yesterday|yesterdays|last night', (_, { today }) => fixed({ first: today - 1, last: today - 1 }, 'yesterday')],
  [
    `(?:last|past|previous|preceding|prior|trailing|recent|latest|most recent) (\\d+|one|couple of|couple) (hour|day|week|month|quarter|year)s?`,
    countedBack,
  ],
  [
    `(?:past|(?:in|over|during|within|for|across) the last|last(?= fortnight)) (?:(one) )?(day|week|fortnight|month|year)s?(?! of)`,
    countedBack,
  ],
  [`(\\d+) (day|week|month)s?(?! ago| before| prior| old)`, countedBack],
  ['(?:last|past) half (?:a )?year', countedBack(['', '6', 'month'])!],
  [
    `(?<=(?:on|since|after|before|until) )(christmas(?: day| eve)?|new years?(?: day| eve)?)(?! posts?| reels?)${YEAR}`,
    ([, name, year], calendar) =>
      yearly(
        value => spanAround(dayOf(value, ...HOLIDAYS[name!.replace('years', 'year').replace(' day', '')]!), 'day'),
        year,
        calendar,
      ),
  ],
  [`since (\\d+) (day|week|month)s?(?! ago)`, countedBack],
  ['recently|lately|of late', period({ lastDays: 30 })],
  [`(this|current|last|previous|prior|preceding) (?:calendar |full )?${UNIT}s?(?! of ${MONTH}| of 20)`, calendarUnit],
  [
    '(?:(week|month|year) to date)|(ytd|mtd)',
    ([, unit, short], calendar) => calendarUnit(['', 'this', unit ?? (short === 'ytd' ? 'year' : 'month')], calendar),
  ],
  [`the ${UNIT} (?:so far|to date)`, ([, unit], calendar) => calendarUnit(['', 'this', unit!], calendar)],
  [
    `since (?:the )?(?:start|beginning) of (?:the|this) ${UNIT}`,
    ([, unit], calendar) => calendarUnit(['', 'this', unit!], calendar),
  ],
  [
    `(\\d{1,3}|a|one) ${UNIT}s? (?:ago|back)`,
    ([, count, unit], { today }) => {
      const daysAgo = (Number(count) || 1) * DAYS_IN[unit as CalendarUnit]
      return { ...fixed(spanAround(today - daysAgo, 'day')), daysAgo }
    },
  ],
  [`${UNIT} before (?:last|yesterday)`, ([, unit], { today }) => fixed(spanAround(today, unit as CalendarUnit, -2))],
  [
    '(?:(\\d+) )?(?:day|week|month|quarter|year|period|one|post)s? (?:before|prior|earlier)(?: that| it| them|' +
      ' those| to that)?(?=$| and| or| versus)|(\\d+) before(?: that| them| those)?$|before that|' +
      '(?<=this (?:week|month|year) (?:versus|or|than|compared to|compared with) )last$|' +
      '(?:previous|prior) (?:period|one)',
    ([text, count, bare]) => ({
      type: 'earlier',
      value: Number(count ?? bare) || undefined,
      code: /day|week|month|quarter|year/.exec(text!)?.[0],
    }),
  ],
  [
    `(?:last|this past|this) (${WEEKDAY})`,
    ([, name], { today }) => fixed(spanAround(latestWeekday(weekdayIndex(name!) + 1, today - 1), 'day')),
  ],
  [
    '(last|this past|past|this|over the) weekend',
    ([, which], { today }) => {
      const first = latestWeekday(6, which === 'last' ? today - 2 : today)
      return fixed({ first, last: first + 1 })
    },
  ],
  [
    `(?:(?:(?:in the )?last )?month of )?(${MONTH})(?: month)?${YEAR}`,
    ([, name, year], calendar) => yearly(months(monthNumber(name!), 1), year, calendar),
  ],
  [
    `(1th|2th|last|final) (?:(\\d+) )?(half|weeks?|days) of (${MONTH})${YEAR}`,
    ([, end, count = '1', unit, name, year], calendar) =>
      yearly(
        value => {
          const { first, last } = months(monthNumber(name!), 1)(value)
          const length = Math.min(unit === 'half' ? 15 : Number(count) * (unit === 'days' ? 1 : 7), 28)
          if (end === '2th') return { first: first + length, last: unit === 'half' ? last : first + length * 2 - 1 }
          return end === '1th' ? { first, last: first + length - 1 } : { first: last - length + 1, last }
        },
        year,
        calendar,
      ),
  ],
  [
    `(?:last|this past) (${MONTH})`,
    ([, name], calendar) => {
      const { year, month } = dateOf(calendar.today)
      return yearly(months(monthNumber(name!), 1), `${monthNumber(name!) < month ? year : year - 1}`, calendar)
    },
  ],
  [
    `(${MONTH}) (?:the )?(${DATE})(?: (?:to|through|until|and) (?:the )?(${DATE})(?! (?:of )?${MONTH}))?(?! (?:posts|reels|best|worst|most))${YEAR}`,
    ([text, month, from, to = from, year], calendar) =>
      text!.includes(' and ') && !calendar.text.includes('between')
        ? null
        : writtenDays(`${month} ${from}`, `${month} ${to}`, year, calendar, en.casual),
  ],
  [
    `(?<!top |bottom |last )(?:(${DATE}) (?:to|through|until|` +
      `(?<=between (?:the )?\\w+ )and) (?:the )?)?(${DATE}) (?:of )?(${MONTH})(?! (?:posts|reels))${YEAR}`,
    ([, from, to, month, year], calendar) =>
      writtenDays(`${month} ${from ?? to}`, `${month} ${to}`, year, calendar, en.casual),
  ],
  ['(\\d\\d?)/(\\d\\d?)(?:/(?:20)?\\d\\d)?', numericDate],
  ['20\\d\\d/\\d\\d/\\d\\d', ([text], calendar) => writtenDays(text!, text!, undefined, calendar)],
  [
    '(20\\d\\d)/(0[1-9]|1[0-2])|(0?[1-9]|1[0-2])/(20\\d\\d)',
    ([, year, month, monthFirst, yearLast], calendar) =>
      yearly(months(Number(month ?? monthFirst), 1), year ?? yearLast, calendar),
  ],
  [
    '(?<!(?:than|above|under|below|least|most|exactly|hit|' +
      '(?:likes|views|reach|comments|saves|' +
      `shares) over) )(?:year )?(20[0-4]\\d)(?<!2000)(?: (?:calendar )?year)?${NOT_A_COUNT}`,
    ([, year], calendar) => yearly(months(1, 12), year, calendar),
  ],
  [
    `(?:q([1-4])|([1-4])th quarter)${YEAR}`,
    ([, short, long, year], calendar) => yearly(months(Number(short ?? long) * 3 - 2, 3), year, calendar),
  ],
  [
    `(?:h([12])|([12])th half(?: of the year|(?= of (?:20|last year|this year))))${YEAR}`,
    ([, short, long, year], calendar) => yearly(months(Number(short ?? long) * 6 - 5, 6), year, calendar),
  ],
  [
    `(?:last|this|the|in|during|over) (spring|summer|autumn|fall|winter)${YEAR}|(spring|summer|autumn|fall) (?:of )?(20\\d\\d)`,
    ([text, season, year, bareSeason, bareYear], calendar) => {
      const first =
        ((NORTHERN_SEASON_STARTS[season ?? bareSeason!]! + (SOUTHERN_ZONES.test(calendar.timeZone) ? 5 : -1)) % 12) + 1
      const finished = range(0, -3, -1)
        .map(back => dateOf(calendar.today).year + back)
        .find(value => months(first, 3)(value).last < calendar.today)
      return yearly(
        months(first, 3),
        year ?? bareYear ?? (text!.startsWith('last') ? `${finished}` : undefined),
        calendar,
      )
    },
  ],
  [
    '(since|starting(?: from| in| on)?|on or after)(?: the (?:start|beginning) of)?|from the (?:start|beginning) of',
    { type: 'edge', code: 'since' },
  ],
  ['after(?: the end of)?|later than', { type: 'edge', code: 'after' }],
  ['(?:before|prior to|earlier than|pre)(?: the (?:start|beginning) of)?', { type: 'edge', code: 'before' }],
  [
    '(?:until|through|up (?:to|until)(?! \\d)|on or before)(?: and including)?(?: the end of)?|(?:at|by|to) the end of|as of',
    { type: 'edge', code: 'until' },
  ],
  ['onwards?|(?:or|and) later|(?:and|or) after$', { type: 'edge', code: 'onward' }],
  ...WEEKDAYS_AND_HOURS,
]
