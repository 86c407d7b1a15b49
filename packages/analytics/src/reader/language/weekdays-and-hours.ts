import { range } from 'es-toolkit'

import { WEEKDAYS } from '../../calendar.ts'
import type { LexiconEntry } from './lexicon/entry.ts'
import type { Meaning } from './tokens.ts'

export const WEEKDAY =
  '(?:mondays?|tuesdays?|wednesdays?|thursdays?|fridays?|saturdays?|sundays?|mon|tues|tue|weds|wed|thurs|thur|thu|fri|sat|sun)'
const CLOCK = '(\\d{1,2})(?::00)?(?: ?([ap]m)| oclock)?|(noon|midday|midnight)'
const EXACT_CLOCK = '(?=\\d{1,2}(?::00| ?[ap]m)|noon|midday|midnight)'
const PARTS_OF_DAY: Record<string, [number, number]> = {
  morning: [5, 12],
  lunchtime: [11, 14],
  afternoon: [12, 17],
  evening: [17, 22],
  night: [21, 5],
}

export function weekdayIndex(name: string): number {
  return WEEKDAYS.findIndex(weekday => weekday.toLowerCase().startsWith(name.slice(0, 3)))
}

function hourOf([hour, half, name]: (string | undefined)[], impliedHalf?: string): number {
  if (name) return name === 'midnight' ? 0 : 12
  const side = half ?? impliedHalf
  return side && Number(hour) <= 12 ? (Number(hour) % 12) + (side === 'pm' ? 12 : 0) : Number(hour)
}

function hours(from: number, until: number): Meaning | null {
  return from > 23 || until > 24 || from === until
    ? null
    : { type: 'hours', filter: { hours: range(from, until > from ? until : until + 24).map(hour => hour % 24) } }
}

function weekdays(from: number, to: number): Meaning {
  return {
    type: 'weekdays',
    filter: { weekdays: range(from, (to < from ? to + 7 : to) + 1).map(index => WEEKDAYS[index % 7]!) },
  }
}

export const WEEKDAYS_AND_HOURS: LexiconEntry[] = [
  [
    `(?:(?:a|any) )?(${WEEKDAY})(?: (?:to|through) (${WEEKDAY}))?`,
    ([text, from, to = from]) => ({
      ...weekdays(weekdayIndex(from!), weekdayIndex(to!)),
      isPlural: text!.endsWith('days'),
    }),
  ],
  ['weekends?(?: days?)?|week ends?', { ...weekdays(5, 6), isPlural: true }],
  [
    '(?<!(?:which|what|best|worst|by|per|each|top|busiest) )weekday|weekdays|week days?|workdays?|' +
      '(?:working|work|business) days?|during the week(?! of)|midweek',
    { ...weekdays(0, 4), isPlural: true },
  ],
  ['(morning|lunchtime|afternoon|evening|night)s?', ([, part]) => hours(...PARTS_OF_DAY[part!]!)],
  [
    `(?:between |from )?(?:${CLOCK}) (?:and|to|until) ${EXACT_CLOCK}(?:${CLOCK})`,
    ([, ...parts]) => {
      const until = hourOf(parts.slice(3))
      const from = hourOf(parts, parts[4])
      return hours(!parts[1] && from > until && from >= 12 && until > 0 ? from - 12 : from, until)
    },
  ],
  [
    `(after|from|before|until) ${EXACT_CLOCK}(?:${CLOCK})`,
    ([, side, ...parts]) => (side === 'after' || side === 'from' ? hours(hourOf(parts), 24) : hours(0, hourOf(parts))),
  ],
  [
    `${EXACT_CLOCK}(?:${CLOCK})(?: (or later|onwards?|or after))?`,
    ([, ...parts]) => hours(hourOf(parts), parts[3] ? 24 : hourOf(parts) + 1),
  ],
]
