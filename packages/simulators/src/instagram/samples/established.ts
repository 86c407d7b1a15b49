import { memoize, range, sum } from 'es-toolkit'
import type { Temporal } from 'temporal-polyfill'

import type { AccountFile, FilePost } from '../account-file.ts'
import { DAY_MS } from '../account-file.ts'
import { createDice } from '../dice.ts'
import { writePotteryPost } from './pottery-captions.ts'
import { audienceOf, finalCounts, postsAt } from './reception.ts'
import type { Sample, SampleMoment } from './sample.ts'
import { localDate, localInstant, postPageUrl } from './sample.ts'

// Days are counted from the demo's first start.
const ID = '17841400000000101'
const FIRST_DAY = -364
const BREAKOUT_DAY = -4
const HISTORY_DAYS = 120

/** By weekday, from Monday: how often the creator posts then, at what hour, and how well that goes. */
const HABITS = [
  { odds: 0.1, hours: [9, 14, 21], lift: 0.85 },
  { odds: 1, hours: [19], lift: 1.35 },
  { odds: 0.1, hours: [8, 15, 22], lift: 0.85 },
  { odds: 0.9, hours: [12], lift: 0.92 },
  { odds: 0.3, hours: [7, 8, 16, 17], lift: 0.75 },
  { odds: 0.25, hours: [11, 14, 15, 20], lift: 0.85 },
  { odds: 0.9, hours: [10], lift: 1.12 },
]
const FORMATS = ['reel', 'image', 'carousel', 'reel', 'carousel', 'image', 'reel'] as const

/** Since the breakout reel every day brings over 100 followers, so growth tracking has something to report. */
const gainOn = memoize((day: number): number => {
  const dice = createDice(`gain:${day}`)
  if (day >= BREAKOUT_DAY) return Math.round(dice.between(120, 175) + 260 * 0.5 ** (day - BREAKOUT_DAY))
  return Math.round(dice.chance(0.1) ? dice.between(-14, 4) : dice.between(14, 58) + (dice.chance(0.08) ? 55 : 0))
})

const followersAtStartOf = memoize(
  (day: number): number => 12_400 + sum(range(FIRST_DAY, day).map(earlier => gainOn(earlier))),
)

function followersAt(instant: number, startedAt: Date): number {
  const days = (instant - startedAt.getTime()) / DAY_MS
  const day = Math.floor(days)
  return followersAtStartOf(day) + Math.round(gainOn(day) * (days - day))
}

function planPosts({ startedAt, now, timeZone, publicUrl }: SampleMoment): FilePost[] {
  const dayZero = localDate(startedAt, timeZone)
  const turns = { reel: 0, image: 0, carousel: 0 }
  return range(FIRST_DAY, dayZero.until(localDate(now, timeZone)).days + 1).flatMap(day => {
    const dice = createDice(`post:${day}`)
    const habit = HABITS.at((dayZero.dayOfWeek - 1 + day) % 7)!
    const isBreakout = day === BREAKOUT_DAY
    if (!dice.chance(habit.odds) && !isBreakout) return []
    const mediaType = isBreakout ? 'reel' : FORMATS[sum(Object.values(turns)) % FORMATS.length]!
    const asksQuestion = dice.chance(0.35)
    const isSponsored = dice.chance(0.06) && !isBreakout
    const lift = isBreakout ? 3.6 : habit.lift * (isSponsored ? 0.6 : 1)
    const id = `1810100000${String(day - FIRST_DAY).padStart(7, '0')}`
    return {
      id,
      mediaType,
      postedAt: localInstant(
        dayZero.add({ days: day }),
        timeZone,
        dice.pick(habit.hours),
        Math.floor(dice.between(0, 45)),
      ),
      permalink: postPageUrl(publicUrl, ID, id, timeZone),
      ...writePotteryPost(dice, { mediaType, turn: turns[mediaType]++, asksQuestion, isSponsored }),
      ...finalCounts(dice, mediaType, followersAtStartOf(day) * 0.031 * lift, asksQuestion),
    }
  })
}

function dailyFollows({ startedAt, now }: SampleMoment): AccountFile['dailyFollows'] {
  const today = localDate(now, 'America/Los_Angeles')
  const startOf = (date: Temporal.PlainDate): string => localInstant(date, 'America/Los_Angeles')
  return range(32).map(daysAgo => {
    const endsAt = startOf(today.subtract({ days: daysAgo }))
    const net =
      followersAt(Date.parse(endsAt), startedAt) -
      followersAt(Date.parse(startOf(today.subtract({ days: daysAgo + 1 }))), startedAt)
    const unfollows = Math.round(createDice(endsAt).between(15, 30))
    return { endsAt, follows: net + unfollows, unfollows }
  })
}

export const established: Sample = {
  id: ID,
  username: 'slowkiln.studio',
  description: 'An established potter, with a year of posts',
  at(moment) {
    const { now, startedAt } = moment
    const followers = followersAt(now.getTime(), startedAt)
    const today = Math.floor((now.getTime() - startedAt.getTime()) / DAY_MS)
    return {
      profile: {
        name: 'Slow Kiln Studio',
        biography:
          'Small-batch stoneware from a very small studio 🏺\nWheel videos, glaze notes and honest failures\nShop updates on Sundays',
        website: 'https://slowkiln.example',
        followers,
        follows: 486,
      },
      posts: postsAt(now, planPosts(moment)),
      demographics: audienceOf(followers),
      followerHistory: range(today - HISTORY_DAYS, today + 1)
        .map(day => startedAt.getTime() + day * DAY_MS)
        .map(takenAt => ({ takenAt: new Date(takenAt).toISOString(), followers: followersAt(takenAt, startedAt) })),
      dailyFollows: dailyFollows(moment),
    }
  },
}
