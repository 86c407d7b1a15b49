import { range, sumBy } from 'es-toolkit'

import type { AccountFile, FilePost } from '../account-file.ts'
import { DAY_MS } from '../account-file.ts'
import { createDice } from '../dice.ts'
import { followersAt } from './established-followers.ts'
import { ESTABLISHED_ID, planPosts } from './established-posts.ts'
import { storiesAt } from './pottery-stories.ts'
import { audienceOf, postsAt } from './reception.ts'
import type { Sample, SampleContext } from './sample.ts'
import { localDate, localInstant } from './sample.ts'

const HISTORY_DAYS = 120

/** The last of Instagram's days, newest first. */
function instagramDays(now: Date, count: number): { startsAt: number; endsAt: string }[] {
  const today = localDate(now, 'America/Los_Angeles')
  const midnights = range(count + 1).map(days => localInstant(today.subtract({ days }), 'America/Los_Angeles'))
  return range(count).map(daysAgo => ({ startsAt: Date.parse(midnights[daysAgo + 1]!), endsAt: midnights[daysAgo]! }))
}

function dailyFollows({ startedAt, now }: SampleContext): AccountFile['dailyFollows'] {
  return instagramDays(now, 32).map(({ startsAt, endsAt }) => {
    const net = followersAt(Date.parse(endsAt), startedAt) - followersAt(startsAt, startedAt)
    const unfollows = Math.round(createDice(endsAt).between(15, 30))
    return { endsAt, follows: net + unfollows, unfollows }
  })
}

/** Each post counts on its own day, over a trickle from stories and older posts. Reels bring most of the strangers. */
function dailyReach({ now }: SampleContext, posts: FilePost[]): AccountFile['dailyReach'] {
  const strangersOf = ({ reach, mediaType, isTrial }: FilePost): number =>
    (reach ?? 0) * (isTrial ? 1 : mediaType === 'reel' ? 0.68 : 0.16)
  return instagramDays(now, 60).map(({ startsAt, endsAt }) => {
    const ofDay = posts.filter(post => Date.parse(post.postedAt) > startsAt && post.postedAt <= endsAt)
    const strangers = Math.round(sumBy(ofDay, strangersOf))
    return {
      endsAt,
      followers: 1500 + sumBy(ofDay, post => post.reach ?? 0) - strangers,
      nonFollowers: 200 + strangers,
    }
  })
}

export const established: Sample = {
  id: ESTABLISHED_ID,
  username: 'slowkiln.studio',
  description: 'An established potter, with a year of posts',
  at(moment) {
    const { now, startedAt } = moment
    const followers = followersAt(now.getTime(), startedAt)
    const today = Math.floor((now.getTime() - startedAt.getTime()) / DAY_MS)
    const posts = postsAt(now, planPosts(moment))
    return {
      profile: {
        name: 'Slow Kiln Studio',
        biography:
          'Small-batch stoneware from a very small studio 🏺\nWheel videos, glaze notes and honest failures\nShop updates on Sundays',
        website: 'https://slowkiln.example',
        followers,
        follows: 486,
      },
      posts,
      stories: storiesAt(moment, followers),
      demographics: audienceOf(followers),
      followerHistory: range(today - HISTORY_DAYS, today + 1)
        .map(day => startedAt.getTime() + day * DAY_MS)
        .map(takenAt => ({ takenAt: new Date(takenAt).toISOString(), followers: followersAt(takenAt, startedAt) })),
      dailyFollows: dailyFollows(moment),
      dailyReach: dailyReach(moment, posts),
    }
  },
}
