import {
  DAY_MS,
  figure,
  formatDay,
  formatNumber,
  formatShortDay,
  fromIsoDate,
  localTime,
  say,
  sayAll,
  sayCount,
} from '@iaa/analytics'
import type { Note } from '@iaa/contracts'

import type { BriefingFacts } from './facts.ts'
import type { News } from './news.ts'

const NOTICE_DAYS = 4
const FURTHEST_FORECAST_DAYS = 3 * 365
const FROM_NOTES = { label: 'Your note', detail: 'From About me, where you can change or remove it' }

function goalNews({ account, now, normal }: BriefingFacts, target: number, date: string | undefined): News[] {
  const goal = formatNumber(target)
  const followers = figure('followers', 'followers', account.profile.followers)
  const left = target - account.profile.followers
  if (left <= 0)
    return [
      {
        key: `goal:${target}:reached`,
        covers: [`milestone:${target}`],
        since: 0,
        weight: 92,
        title: `You reached your goal of ${goal} followers`,
        sentence: say`You have ${followers} now.`,
        evidence: [FROM_NOTES],
        task: {
          key: `next-goal:${target}`,
          since: 0,
          title: 'Set your next goal',
          why: say`Tell the assistant, or add it under About me, and your briefings will follow it.`,
        },
      },
    ]
  if (!normal) return []

  const today = localTime(now, account.timeZone).day
  const deadline = date && fromIsoDate(date) > today ? fromIsoDate(date) : null
  const days = normal.change > 0 ? Math.ceil(left / normal.change) : Infinity
  const state = deadline === null ? 'open' : today + days <= deadline ? 'on-track' : 'behind'
  const usual = figure('normal day', 'followerChange', normal.change)
  const titles = {
    'open': `${formatNumber(left)} to go to ${goal} followers`,
    'on-track': `You're on track for ${goal} followers`,
    'behind': `${goal} followers will take a faster pace`,
  }
  return [
    {
      key: `goal:${target}:${state}`,
      since: now - 14 * DAY_MS,
      weight: 52,
      title: titles[state],
      sentence: sayAll(
        say`You are ${sayCount(figure('to go', 'followers', left), 'follower')} short.`,
        days > FURTHEST_FORECAST_DAYS
          ? say`At ${usual} a day it is out of reach.`
          : say`At ${usual} a day you get there around ${(days > 300 ? formatDay : formatShortDay)(today + days)}.`,
        deadline !== null &&
          (state === 'behind'
            ? say`To make ${formatShortDay(deadline)} takes ${figure('needed each day', 'followerChange', Math.ceil(left / (deadline - today)))} a day.`
            : say`You were aiming for ${formatShortDay(deadline)}.`),
      ),
      evidence: [FROM_NOTES, { label: 'Forecast', detail: 'The followers still to go, divided by your usual day' }],
    },
  ]
}

/** A date is told a few days ahead, the day before, and on the day. */
function dateNews({ account, now }: BriefingFacts, { id, text }: Note, date: string): News[] {
  const day = fromIsoDate(date)
  const daysLeft = day - localTime(now, account.timeZone).day
  if (daysLeft < 0 || daysLeft > NOTICE_DAYS) return []
  const stage = [
    { weight: 95, when: 'Today', task: 'See it through before anything else' },
    { weight: 94, when: 'Tomorrow', task: 'Get it ready today' },
  ][daysLeft] ?? { weight: 62, when: `In ${daysLeft} days`, task: 'Set aside the time for it now' }
  const key = `date:${id}:${date}:${Math.min(daysLeft, 2)}`
  return [
    {
      key,
      since: 0,
      weight: stage.weight,
      title: `${stage.when}: ${text.replace(/\.$/, '')}`,
      sentence: say`You noted this for ${formatShortDay(day)}.`,
      evidence: [FROM_NOTES],
      task: { key: `do:${key}`, since: 0, title: stage.task, why: say`` },
      isUrgent: daysLeft <= 1,
    },
  ]
}

/** The creator's own goals and dates. */
export function noteNews(facts: BriefingFacts): News[] {
  return facts.notes.flatMap(note => {
    const { detail } = note
    if (detail?.kind === 'followerGoal') return goalNews(facts, detail.followers, detail.date)
    return detail?.kind === 'commitment' ? dateNews(facts, note, detail.date) : []
  })
}
