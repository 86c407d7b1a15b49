import { range, sum } from 'es-toolkit'

import type { FilePost } from '../account-file.ts'
import type { Dice } from '../dice.ts'
import { createDice } from '../dice.ts'
import { BREAKOUT_DAY, FIRST_DAY, followersAtStartOf } from './established-followers.ts'
import type { PostKind } from './pottery-captions.ts'
import { writePotteryPost } from './pottery-captions.ts'
import { writeComments } from './pottery-comments.ts'
import { finalAttention, finalCounts } from './reception.ts'
import type { SampleContext } from './sample.ts'
import { localDate, localInstant, postPageUrl } from './sample.ts'

export const ESTABLISHED_ID = '17841400000000101'

/** By weekday, from Monday: how often the creator posts then, at what hour, and how well that goes. */
const HABITS = [
  { odds: 0.1, hours: [9, 14, 21], lift: 0.85 },
  { odds: 1, hours: [19], lift: 1.35 },
  { odds: 0.1, hours: [8, 15, 22], lift: 0.85 },
  { odds: 0.9, hours: [12], lift: 0.85 },
  { odds: 0.3, hours: [7, 8, 16, 17], lift: 0.75 },
  { odds: 0.25, hours: [11, 14, 15, 20], lift: 0.85 },
  { odds: 0.9, hours: [10], lift: 1.12 },
]
const FORMATS = ['reel', 'image', 'carousel', 'reel', 'carousel', 'image', 'reel'] as const
const SERIES_EVERY_REELS = 5
const DAYS_WITH_COMMENTS = 60

/** How a kind of post does against others of its format: in likes, and in how long a reel is watched. */
const PULL: Partial<Record<PostKind, { lift: number; hold: number }>> = {
  series: { lift: 1.7, hold: 1.8 },
  sponsored: { lift: 0.6, hold: 0.8 },
}

interface PostPlan extends Pick<FilePost, 'mediaType' | 'caption' | 'picture' | 'isTrial' | 'isCollab'> {
  day: number
  hour: number
  minute?: number
  lift: number
  hold?: number
  asksQuestion?: boolean
}

/** Outside the usual week: a collab, a paid post, a reel that people skip and a trial reel. */
const ONE_OFFS: PostPlan[] = [
  {
    day: -33,
    hour: 13,
    mediaType: 'carousel',
    caption: 'Two potters, one kiln: a week of swapped glazes with @wildclay.works\n\n#pottery #ceramics',
    picture: 'vase-celadon',
    lift: 2.1,
    isCollab: true,
  },
  {
    day: -23,
    hour: 13,
    mediaType: 'image',
    caption: 'Paid partnership with Fernhill Clay. Their new dark stoneware, fresh from my kiln\n\n#ad #stoneware',
    picture: 'mug-celadon',
    lift: 0.6,
  },
  {
    day: -16,
    hour: 18,
    mediaType: 'reel',
    caption: 'Hi everyone, a few studio updates and some thoughts before we get started\n\n#pottery #studiopottery',
    picture: 'bowl-celadon',
    lift: 0.4,
    hold: 0.32,
  },
  {
    day: -10,
    hour: 6,
    mediaType: 'reel',
    caption: 'Never touched clay? This is what the first ten seconds feel like\n\n#pottery #wheelthrown',
    picture: 'bowl-celadon',
    lift: 0.12,
    isTrial: true,
  },
]

function usualPlans(firstWeekday: number, today: number): (PostPlan & { dice: Dice })[] {
  const formatTurns = { reel: 0, image: 0, carousel: 0 }
  const turns = { reel: 0, image: 0, carousel: 0, series: 0, sponsored: 0 }
  return range(FIRST_DAY, today + 1).flatMap(day => {
    const dice = createDice(`post:${day}`)
    const habit = HABITS.at((firstWeekday - 1 + day) % 7)!
    const isBreakout = day === BREAKOUT_DAY
    if (!dice.chance(habit.odds) && !isBreakout) return []
    const mediaType = isBreakout ? 'reel' : FORMATS[sum(Object.values(formatTurns)) % FORMATS.length]!
    const isEpisode = ++formatTurns[mediaType] % SERIES_EVERY_REELS === 0 && mediaType === 'reel'
    const asksQuestion = dice.chance(0.35)
    const isSponsored = dice.chance(0.06)
    const kind = isBreakout ? 'reel' : isEpisode ? 'series' : isSponsored ? 'sponsored' : mediaType
    const { lift = 1, hold = 1 } = PULL[kind] ?? {}
    return {
      dice,
      day,
      mediaType,
      asksQuestion,
      hour: dice.pick(habit.hours),
      minute: Math.floor(dice.between(0, 45)),
      ...writePotteryPost(dice, { kind, turn: turns[kind]++, asksQuestion }),
      ...(isBreakout ? { lift: 3.6, hold: 2 } : { lift: habit.lift * lift, hold }),
    }
  })
}

/** Every post up to the end of today, with the counts that it ends up with. */
export function planPosts({ startedAt, now, timeZone, publicUrl }: SampleContext): FilePost[] {
  const dayZero = localDate(startedAt, timeZone)
  const today = dayZero.until(localDate(now, timeZone)).days

  function postOf(idPrefix: string, dice: Dice, plan: PostPlan): FilePost {
    const { day, hour, minute, mediaType, caption, picture, isTrial, isCollab } = plan
    const id = `${idPrefix}${String(day - FIRST_DAY).padStart(6, '0')}`
    const post: FilePost = {
      id,
      mediaType,
      caption,
      picture,
      isTrial,
      isCollab,
      postedAt: localInstant(dayZero.add({ days: day }), timeZone, hour, minute),
      permalink: postPageUrl(publicUrl, ESTABLISHED_ID, id, timeZone),
      ...finalCounts(dice, mediaType, followersAtStartOf(day) * 0.031 * plan.lift, plan.asksQuestion ?? false),
    }
    if (isCollab) return { ...post, reach: null, saves: null, shares: null, views: null }
    return {
      ...post,
      ...finalAttention(dice, post, plan.hold ?? 1),
      commentList: today - day <= DAYS_WITH_COMMENTS ? writeComments(dice, post) : undefined,
    }
  }

  return [
    ...usualPlans(dayZero.dayOfWeek, today).map(plan => postOf('18101000000', plan.dice, plan)),
    ...ONE_OFFS.map(plan => postOf('18101000001', createDice(`one-off:${plan.day}`), plan)),
  ]
}
