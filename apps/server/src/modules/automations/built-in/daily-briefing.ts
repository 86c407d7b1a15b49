import type { Account, Post, Sentence, Slot } from '@iaa/analytics'
import {
  BEST_TIMES,
  bestTimes,
  countOf,
  DAY_MS,
  figure,
  findPeers,
  FORMAT_NOUNS,
  formatHour,
  formatSigned,
  HOUR_MS,
  localTime,
  pluralOf,
  say,
  sayAll,
  sayAmount,
  sayChange,
  sayCount,
  slotName,
  standingOf,
} from '@iaa/analytics'
import type { EvidenceStep, ListItem } from '@iaa/contracts'
import { listItem } from '@iaa/contracts'
import { minBy, upperFirst } from 'es-toolkit'

import { chooseAdvice } from '../readings/advice.ts'
import { dailyChange, dailyChangeStep, describeSpan, isAboutADay, normalDay } from '../readings/daily-change.ts'
import { namePost, postsBlock, sayGap } from '../readings/wording.ts'
import type { BuiltIn, Report, Situation } from './definition.ts'

const NEWS_FOR_DAYS = 3

interface News {
  sentence: Sentence
  /** What it would add to the headline. */
  title?: string
  verdict?: string
  standsOut?: boolean
  evidence?: EvidenceStep[]
  post?: Post
}

function followerNews(account: Account, now: number): News {
  const total = figure('followers', 'followers', account.profile.followers)
  const day = dailyChange(account, now)
  if (!day) return { sentence: say`You have ${sayCount(total, 'follower')}.` }
  const span = describeSpan(day, account.timeZone)
  const normal = isAboutADay(day) ? normalDay(account, now) : null
  const distance = normal ? day.change - normal.change : 0
  const isNormal = normal !== null && Math.abs(distance) <= normal.margin
  const standsOut = normal !== null && Math.abs(distance) > normal.spread
  const side = distance > 0 ? 'above' : 'below'
  const verdict =
    normal &&
    say`, ${isNormal ? 'close to' : standsOut ? `well ${side}` : side} your usual ${figure('normal day', 'followerChange', normal.change)} a day`
  return {
    sentence:
      day.change === 0
        ? say`Your followers held at ${total} ${span}${!isNormal && verdict}.`
        : say`You ${sayChange(day.change, 'net change')} ${span}${verdict}.`,
    title:
      day.change === 0
        ? 'Followers steady'
        : `${formatSigned(day.change)} ${pluralOf(Math.abs(day.change), 'follower')}`,
    verdict: normal ? (isNormal ? 'a normal day' : `${side} your usual`) : undefined,
    standsOut,
    evidence: [
      dailyChangeStep(day, account.timeZone),
      ...(normal ? [{ label: 'Usual day', detail: `The median change of the last ${normal.days} days` }] : []),
    ],
  }
}

function postNews(account: Account, post: Post, now: number): News {
  const name = namePost(post, account, now)
  if (post.engagement === null)
    return { post, sentence: say`Instagram hides the counts of ${name}, so it can't be compared.` }
  const group = findPeers(account, post)
  const standing = standingOf(group, ({ engagement }) => engagement)
  const amount = sayAmount(
    figure('likes + comments', 'engagement', standing?.value ?? post.engagement, { postId: post.id }),
    'engagement',
  )
  if (!standing) return { post, sentence: say`${upperFirst(name)} has ${amount}.` }

  const noun = group.isSameFormat ? FORMAT_NOUNS[post.mediaType] : 'post'
  const isDayOne = group.basis === 'dayOne'
  const typical = figure(`typical ${noun}`, 'engagement', Math.round(standing.typical))
  const evidence = [
    {
      label: `Typical ${noun}`,
      detail: `The median likes + comments of the ${countOf(standing.peerCount, noun)} nearest in date${isDayOne ? ', each after 24 hours' : ''}`,
    },
  ]
  // A young post that trails finished ones is not behind: it is still collecting.
  if (group.basis === 'early' && standing.verdict !== 'ahead') {
    const hours = Math.floor(group.ageMs / HOUR_MS)
    return {
      post,
      evidence,
      sentence: say`${upperFirst(name)} has ${amount} ${hours < 1 ? 'in its first hour' : `after ${countOf(hours, 'hour')}`}; your typical ${noun} ends at ${typical}.`,
    }
  }
  const gap = sayGap(standing.value, standing.typical)
  return {
    post,
    evidence,
    standsOut: standing.verdict !== 'usual',
    title: `${name} is ${gap.text} your usual`,
    sentence: isDayOne
      ? say`${upperFirst(name)} got ${amount} on its first day, ${gap} your typical ${noun} (${typical}).`
      : say`${upperFirst(name)} has ${amount}, ${group.basis === 'early' && 'already '}${gap} your typical ${noun} (${typical}).`,
  }
}

function latestPostNews({ account, now, recentAdvice = [] }: Situation): News {
  const [latest] = account.posts
  if (!latest) return { sentence: say`You have no posts yet.` }
  const days = localTime(now, account.timeZone).day - latest.day
  const isFirstBriefing = recentAdvice.length === 0
  return now - latest.postedAt < NEWS_FOR_DAYS * DAY_MS || isFirstBriefing
    ? postNews(account, latest, now)
    : { sentence: say`Your last post was ${figure('days since the last post', 'days', days)} days ago.` }
}

function slotToday(account: Account, now: number): ListItem | null {
  const { hasEnoughPosts, top, byBand } = bestTimes(account, now)
  const { weekday, hour } = localTime(now, account.timeZone)
  const basis = (slot: Slot): Sentence =>
    say`${slot === top[0] ? 'Your best slot' : 'One of your best slots'}, going by ${figure(`posts on ${slotName(slot)}`, 'posts', slot.posts)} posts.`
  const hoursUntil = (slot: Slot): number => ((slot.weekday - weekday) * 24 + slot.hour - hour + 168) % 168
  const today = top.find(slot => hoursUntil(slot) < 24 - hour)
  if (today) return listItem(`Best time today: ${formatHour(today.hour)}`, basis(today))
  const next = minBy(top, hoursUntil)
  if (hasEnoughPosts && byBand.leader)
    return listItem(
      `Best time of day: ${byBand.leader}`,
      next
        ? say`Your next top slot is ${slotName(next)}.`
        : say`It clearly led in the last ${String(BEST_TIMES.days)} days.`,
    )
  return next ? listItem(`Next best time: ${slotName(next)}`, basis(next)) : null
}

function headline(followers: News, post: News): string {
  if (post.standsOut) return upperFirst(followers.standsOut ? `${followers.title}, and ${post.title}` : post.title!)
  if (!followers.title) return 'Your account today'
  return followers.standsOut || post.post
    ? [followers.title, followers.verdict].filter(Boolean).join(', ')
    : `A quiet day: ${followers.title.toLowerCase()}`
}

function report(situation: Situation): Report {
  const { account, now, recentAdvice = [] } = situation
  const followers = followerNews(account, now)
  const post = latestPostNews(situation)
  const advice = chooseAdvice(account, now, recentAdvice)
  const slot = slotToday(account, now)
  return {
    title: headline(followers, post),
    lead: sayAll(
      ...(post.standsOut && !followers.standsOut ? [post, followers] : [followers, post]).map(
        ({ sentence }) => sentence,
      ),
    ),
    blocks: [
      ...postsBlock(post.post ? [post.post] : [], account),
      { type: 'list', isRanked: false, items: [...(slot ? [slot] : []), advice.item] },
    ],
    evidence: [
      ...[followers, post, advice].flatMap(({ evidence }) => evidence ?? []),
      {
        label: 'Best time',
        detail: slot
          ? `Posts of the last ${BEST_TIMES.days} days, scored as in the Best posting times tool`
          : `None is named, since the posts of the last ${BEST_TIMES.days} days don't show one`,
      },
    ],
    followUps: ['How many followers did I gain this month?', 'When should I post?'],
    advice: advice.key,
  }
}

export const dailyBriefing: BuiltIn = {
  kind: 'briefing',
  name: 'Daily briefing',
  description:
    'A 20-second read: your followers against a normal day, your latest post against its peers, the best time to post, and one thing to do.',
  tier: 'core',
  inboxKind: 'briefing',
  defaults: { trigger: { type: 'daily', time: '08:00' } },
  report,
}
