import { FORMAT_NAMES, mediaTypeSchema } from '@iaa/contracts'

import type { Post } from '../account.ts'
import type { CalendarUnit } from '../calendar.ts'
import { formatSpan, spanAround, weekdayName } from '../calendar.ts'
import { formatHour } from '../present/words.ts'
import type { Query } from './schema.ts'

export interface Group {
  label: string
  posts: Post[]
}

interface Grouping {
  name: string
  /** The plural, where adding an s will not do. */
  names?: string
  /** Keys sort into the grouping's natural order. */
  keysOf: (post: Post) => (number | string)[]
  labelOf: (key: never) => string
}

export const BAND_HOURS = 3

function calendarGrouping(unit: CalendarUnit): Grouping {
  return {
    name: unit,
    keysOf: post => [spanAround(post.day, unit).first],
    labelOf: (first: number) => formatSpan(spanAround(first, unit)),
  }
}

function labelGrouping(kind: 'subject' | 'hook'): Grouping {
  return { name: kind, keysOf: ({ labels }) => (labels[kind] ? [labels[kind]] : []), labelOf: (label: string) => label }
}

const BY_NAME = {
  format: {
    name: 'format',
    keysOf: post => [mediaTypeSchema.options.indexOf(post.mediaType)],
    labelOf: (index: number) => `${FORMAT_NAMES[mediaTypeSchema.options[index]!]}s`,
  },
  weekday: { name: 'weekday', keysOf: post => [post.weekday], labelOf: weekdayName },
  hour: { name: 'hour', keysOf: post => [post.hour], labelOf: formatHour },
  timeOfDay: {
    name: 'time of day',
    names: 'times of day',
    keysOf: post => [post.hour - (post.hour % BAND_HOURS)],
    labelOf: (hour: number) => `${formatHour(hour)} to ${formatHour(hour + BAND_HOURS)}`,
  },
  hashtag: { name: 'hashtag', keysOf: post => post.hashtags, labelOf: (tag: string) => `#${tag}` },
  subject: labelGrouping('subject'),
  hook: labelGrouping('hook'),
  sponsored: {
    name: 'kind of post',
    names: 'kinds of post',
    keysOf: ({ labels }) => (labels.isSponsored === null ? [] : [labels.isSponsored ? 'Sponsored' : 'Not sponsored']),
    labelOf: (label: string) => label,
  },
  day: calendarGrouping('day'),
  week: calendarGrouping('week'),
  month: calendarGrouping('month'),
  quarter: calendarGrouping('quarter'),
  year: calendarGrouping('year'),
} satisfies Record<string, Grouping>
export type PostGrouping = keyof typeof BY_NAME
export const GROUPINGS: Record<PostGrouping, Grouping> = BY_NAME

export function isPostGrouping(groupBy: Query['groupBy']): groupBy is PostGrouping {
  return groupBy !== undefined && groupBy in GROUPINGS
}

export function isCalendarUnit(groupBy: Query['groupBy']): groupBy is CalendarUnit {
  return ['day', 'week', 'month', 'quarter', 'year'].includes(groupBy ?? '')
}

/** Groups that have posts, in their natural order. A post belongs to each of its hashtags, and to no group for a label that it lacks. */
export function groupPosts(posts: Post[], by: PostGrouping): Group[] {
  const { keysOf, labelOf } = GROUPINGS[by]
  const groups = new Map<number | string, Post[]>()
  for (const post of posts) {
    for (const key of keysOf(post)) {
      const members = groups.get(key) ?? []
      members.push(post)
      groups.set(key, members)
    }
  }
  return [...groups]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([key, members]) => ({ label: labelOf(key as never), posts: members }))
}
