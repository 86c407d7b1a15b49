import type { Account, Post, Sentence } from '@iaa/analytics'
import {
  BEST_TIMES,
  bestTimes,
  DAY_MS,
  figure,
  formatHour,
  localTime,
  postingGaps,
  say,
  weekdayName,
  weekdayOf,
} from '@iaa/analytics'
import { maxBy, medianBy, range, uniqBy } from 'es-toolkit'

import type { BriefingFacts } from './facts.ts'

const HABIT_WEEKS = 8
const USUAL_GAP_DAYS = 3

function habitPosts({ posts }: Account, now: number): Post[] {
  return posts.filter(({ postedAt }) => postedAt > now - HABIT_WEEKS * 7 * DAY_MS)
}

/** The weekdays that had a post in at least half of the last eight weeks. */
function habitualWeekdays(account: Account, now: number): number[] {
  const days = uniqBy(habitPosts(account, now), ({ day }) => day)
  return range(1, 8).filter(weekday => days.filter(post => post.weekday === weekday).length >= HABIT_WEEKS / 2)
}

/** One of the creator's usual weekdays; or, for one who has none or has missed them, a day when their usual gap has passed. */
export function isPostingDay({ account, now, lastPost, earlier }: BriefingFacts): boolean {
  const { day, weekday } = localTime(now, account.timeZone)
  if (lastPost?.day === day) return false
  const weekdays = habitualWeekdays(account, now)
  if (weekdays.includes(weekday)) return true
  const gaps = postingGaps(account.posts.slice(0, 20))
  const gap = gaps.length < 3 ? USUAL_GAP_DAYS : Math.min(7, Math.round(medianBy(gaps, ({ days }) => days)))
  const lastIdea = earlier.find(({ hook }) => hook)
  const rested = day - Math.max(lastPost?.day ?? 0, lastIdea ? localTime(lastIdea.at, account.timeZone).day : 0)
  return rested >= (weekdays.length > 0 ? Math.max(4, 2 * gap) : gap)
}

/** When to post next, from today or from tomorrow: a best slot if that day has one, and otherwise the creator's usual hour. */
export function saySlot({ account, now }: BriefingFacts, isForToday: boolean): Sentence {
  const clock = localTime(now, account.timeZone)
  const weekdays = habitualWeekdays(account, now)
  const wait = isForToday ? 0 : (range(1, 8).find(days => weekdays.includes(weekdayOf(clock.day + days))) ?? 1)
  const weekday = weekdayOf(clock.day + wait)
  const dayName = ['today', 'tomorrow'][wait] ?? `on ${weekdayName(weekday)}`
  const isAhead = ({ hour }: { hour: number }): boolean => wait > 0 || hour > clock.hour

  const { top, slots } = bestTimes(account, now)
  const best = top.find(slot => slot.weekday === weekday && isAhead(slot))
  if (best)
    return say`Post it ${dayName} at ${formatHour(best.hour)},
      ${best === top[0] ? 'your best slot' : 'one of your best slots'} over
      ${figure(`posts in that slot in ${BEST_TIMES.days} days`, 'posts', best.posts)} posts.`
  const usual = maxBy(
    slots.filter(slot => slot.posts > 1 && slot.weekday === weekday && isAhead(slot)),
    ({ posts }) => posts,
  )
  if (usual) return say`Post it ${dayName} at ${formatHour(usual.hour)}, your usual time on a ${weekdayName(weekday)}.`
  const byHour = Map.groupBy(habitPosts(account, now).filter(isAhead), ({ hour }) => hour)
  const [hour] = maxBy([...byHour], ([, posts]) => posts.length) ?? []
  return hour === undefined
    ? say`Post it ${dayName}.`
    : say`Post it ${dayName} at ${formatHour(hour)}, a time that you have used before.`
}
