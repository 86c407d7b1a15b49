import type { Post, Sentence } from '@iaa/analytics'
import {
  DAY_MS,
  excerptOf,
  figure,
  followerLine,
  formatNumber,
  formatShortDay,
  formatSigned,
  localTime,
  say,
  sayAll,
  sayChange,
  sayCount,
  startOfDay,
} from '@iaa/analytics'
import { maxBy, takeRightWhile } from 'es-toolkit'

import type { DailyChange } from '../measures/daily-change.ts'
import { dailyChangeStep, describeChange, describeLength, describeSpan, isAboutADay } from '../measures/daily-change.ts'
import { dailyGains, PACE, paceChange } from '../measures/follower-pace.ts'
import { namePost } from '../measures/wording.ts'
import type { BriefingFacts } from './facts.ts'
import { followUp } from './ideas.ts'
import type { News, SuggestedAction } from './news.ts'
import { receptionOf } from './reception.ts'

/** The follower change in one sentence, with no claim that the data cannot carry. */
export function sayFollowers(facts: BriefingFacts): Sentence {
  const { account, move, normal } = facts
  const total = figure('followers', 'followers', account.profile.followers)
  if (!move) return say`You have ${sayCount(total, 'follower')}.`
  const span = describeSpan(move, account.timeZone)
  const verdict =
    normal &&
    (surpriseOf(facts, move) === 0
      ? normal.isNew
        ? ', in line with your new pace'
        : ', which is normal for you'
      : say`, against your usual ${figure('normal day', 'followerChange', normal.change)} a day`)
  return move.change === 0
    ? say`Your followers held at ${total} ${span}${verdict}.`
    : say`You ${sayChange(move.change, 'net change')} ${span}${verdict}.`
}

/** The post that went out shortly before a rise, if one did clearly better than its usual. */
function postBefore(facts: BriefingFacts, from: number, until: number): Post | undefined {
  const near = facts.account.posts.filter(({ postedAt }) => postedAt > from - 2 * DAY_MS && postedAt <= until)
  const hits = near.flatMap(post => receptionOf(facts, post) ?? []).filter(({ verdict }) => verdict === 'ahead')
  return maxBy(hits, ({ ratio }) => ratio)?.post
}

function welcome({ now }: BriefingFacts): SuggestedAction {
  return {
    key: 'welcome',
    since: now - 21 * DAY_MS,
    title: 'Say hello to the newcomers in a Story',
    why: say`Tell them who you are and what you post, and point them to one post to start with.`,
  }
}

function checkStatus({ now }: BriefingFacts): SuggestedAction {
  return {
    key: 'account-status',
    since: now - 14 * DAY_MS,
    title: "Open Account Status in Instagram's settings",
    why: say`It shows whether anything was restricted. If nothing was, Instagram may have removed fake accounts, which costs you no real audience.`,
  }
}

/** How far the change is from what was to be expected, or zero if that is nothing to remark on. */
export function surpriseOf({ account, normal }: BriefingFacts, { change, hours }: DailyChange): number {
  const days = Math.max(1, hours / 24)
  const distance = change - (normal?.change ?? 0) * (hours / 24)
  const spread = normal ? normal.spread * days : Math.max(20, account.profile.followers * 0.02) * Math.sqrt(days)
  return Math.abs(distance) > spread ? distance : 0
}

function unusualChange(facts: BriefingFacts): News[] {
  const { account, now, move, normal } = facts
  const surprise = move ? surpriseOf(facts, move) : 0
  if (!move || surprise === 0) return []
  const isUp = surprise > 0
  const isLoss = !isUp && move.change < 0
  const share = (Math.abs(move.change) / Math.max(1, move.start.followers)) * 100
  // Unusual days in a row are one event, which is told once.
  const [firstDay] = normal
    ? takeRightWhile(
        dailyGains(account, now, 7),
        ({ change }) => (change - normal.change) * Math.sign(surprise) > normal.spread / 2,
      )
    : []
  const qualifier = !isAboutADay(move)
    ? ` in ${describeLength(move)}`
    : normal && !isLoss
      ? `, well ${isUp ? 'above' : 'below'} your usual`
      : ' in a day'
  const post = isUp ? postBefore(facts, move.start.takenAt, move.end.takenAt) : undefined
  return [
    {
      key: `followers:${isUp ? 'up' : 'down'}`,
      level: Math.abs(surprise),
      covers: isLoss ? ['finding:slipped:followers'] : [],
      since: firstDay ? startOfDay(firstDay.day, account.timeZone) : now,
      weight: isLoss && share >= 2 ? 100 : isUp || isLoss ? 72 : 30,
      title: `${describeChange(move.change)}${qualifier}`,
      sentence: sayAll(
        sayFollowers(facts),
        share >= 2 &&
          say`That is ${figure('share of your followers', 'percent', share)} of the ${figure('followers before', 'followers', move.start.followers)} you had.`,
        post && say`It came after ${namePost(post, account, now)}.`,
      ),
      post,
      evidence: [],
      isAboutFollowers: true,
      idea: post && followUp(facts, post),
      task: isUp ? welcome(facts) : isLoss ? checkStatus(facts) : null,
      isUrgent: isLoss && share >= 2,
    },
  ]
}

function changedPace(facts: BriefingFacts): News[] {
  const { account, now, lastPost } = facts
  const pace = paceChange(account, now)
  if (!pace) return []
  const { firstDay, days, before, after } = pace
  const isUp = after > before
  const start = startOfDay(firstDay, account.timeZone)
  const post = isUp ? postBefore(facts, start, start + DAY_MS) : undefined
  const wentQuiet = !isUp && lastPost && lastPost.day < firstDay
  return [
    {
      key: `pace:${isUp ? 'up' : 'down'}`,
      since: start,
      weight: 85,
      title: `Growth has ${isUp ? 'stepped up' : after < 0 ? 'turned' : 'slowed'}: ${formatSigned(after)} a day, from ${formatSigned(before)}`,
      sentence: sayAll(
        say`A typical day is now ${figure('typical day now', 'followerChange', after)} followers, against
          ${figure('typical day before', 'followerChange', before)} before ${formatShortDay(firstDay)}, and it has
          stayed ${isUp ? 'higher' : 'lower'} for ${sayCount(figure('days at this pace', 'days', days), 'day')}.`,
        post && say`It began just after ${namePost(post, account, now)}, “${excerptOf(post)}”.`,
        wentQuiet && say`You haven't posted since ${formatShortDay(lastPost.day)}.`,
      ),
      post,
      evidence: [
        {
          label: 'Change of pace',
          detail:
            `The median of the later half of the days since then, against that of up to ${PACE.daysBefore} days ` +
            'before. A post that came first may not be the cause',
        },
      ],
      idea: post && followUp(facts, post),
      task: isUp ? welcome(facts) : null,
    },
  ]
}

/** Each hundred, then each thousand to 10,000, then each 5,000 to 100,000, and so on. */
function milestoneUnder(followers: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(100, followers)))
  const step = magnitude >= 10_000 ? magnitude / 2 : magnitude
  return Math.floor(followers / step) * step
}

function milestone(facts: BriefingFacts): News[] {
  const { account, now } = facts
  const mark = milestoneUnder(account.profile.followers)
  const today = localTime(now, account.timeZone).day
  // It stays news for a few days, in case something bigger leads first.
  const earlier = followerLine(account, now, 90).filter(({ day }) => day < today - 3)
  const highest = Math.max(
    ...(earlier.length > 0 ? earlier : account.followerHistory.slice(0, 1)).map(({ followers }) => followers),
  )
  if (mark === 0 || highest >= mark) return []
  return [
    {
      key: `milestone:${mark}`,
      since: 0,
      weight: 70,
      title: `You passed ${formatNumber(mark)} followers`,
      sentence: say`You have ${sayCount(figure('followers', 'followers', account.profile.followers), 'follower')} now.`,
      evidence: [],
      task: {
        key: `thank:${mark}`,
        since: 0,
        title: `Thank your ${formatNumber(mark)} in a Story`,
        why: say`Add a question box that asks what they want to see next, and update the figure in your pitches.`,
      },
    },
  ]
}

export function followerNews(facts: BriefingFacts): News[] {
  return [...unusualChange(facts), ...changedPace(facts), ...milestone(facts)]
}

export function followerEvidence({ account, move, normal }: BriefingFacts): News['evidence'] {
  return [
    ...(move ? [dailyChangeStep(move, account.timeZone)] : []),
    ...(move && normal ? [{ label: 'Usual day', detail: `The median change of the last ${normal.days} days` }] : []),
  ]
}
