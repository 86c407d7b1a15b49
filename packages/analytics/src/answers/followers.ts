import type { BlockOf, EvidenceStep, Figure } from '@iaa/contracts'
import { upperFirst } from 'es-toolkit'

import type { Account } from '../account.ts'
import type { CalendarUnit } from '../calendar.ts'
import { formatShortDay, formatSpan, spanAround } from '../calendar.ts'
import { DAYS_PER } from '../formulas/cadence.ts'
import type { FollowerChange, Snapshot } from '../formulas/followers.ts'
import { followerChange, followerLine, followersAtEndOf, trackingSince } from '../formulas/followers.ts'
import { DAY_MS, formatDate, formatDateTime, localTime } from '../local-time.ts'
import { note } from '../present/evidence.ts'
import { figure, trendOf } from '../present/figures.ts'
import { formatNumber, formatPercent, formatSigned } from '../present/numbers.ts'
import type { Sentence } from '../present/say.ts'
import { say, sayAll, sayCount, sayList } from '../present/say.ts'
import { pluralOf } from '../present/words.ts'
import { isCalendarUnit } from '../query/groups.ts'
import { describePeriod, resolvePeriod } from '../query/periods.ts'
import type { Period } from '../query/schema.ts'
import { sayContrast } from './comparison.ts'
import { sayLeaders, sortFigures } from './groups.ts'
import type { Answer, Asked } from './selection.ts'
import { ANSWER } from './selection.ts'

const DEFAULT_PERIOD: Period = { lastDays: 30 }
const GROWTH_FORMULA: EvidenceStep = {
  label: 'Formula',
  detail:
    "The count at the period's end (today's, if it is still running) minus the last snapshot at or before its start",
}

/** "Tracking since Sep 22, 2026" */
export function describeTracking(account: Account): string {
  return `Tracking since ${formatDate(trackingSince(account), account.timeZone)}`
}

/** The follower chart of the last `days` days, or null until it has two points. */
export function followerLineBlock(account: Account, now: number, days = 30): BlockOf<'line'> | null {
  const line = followerLine(account, now, days)
  const [first, last] = [line[0], line.at(-1)]
  if (!first || !last || first === last) return null
  return {
    type: 'line',
    title: 'Followers',
    summary:
      `From ${first.isEstimate ? 'an estimated ' : ''}${formatNumber(first.followers)} on ` +
      `${formatShortDay(first.day)} to ${formatNumber(last.followers)} on ${formatShortDay(last.day)}`,
    points: line.map(({ day, followers, isEstimate }) => ({
      label: formatShortDay(day),
      value: followers,
      ...(isEstimate && { isEstimate }),
    })),
  }
}

/** "gained 1,175 followers" */
export function sayChange(change: number, label: string, more?: Partial<Figure>): Sentence {
  return say`${change < 0 ? 'lost' : 'gained'}
    ${figure(label, 'followerChange', change, { display: formatNumber(Math.abs(change)), ...more })}
    ${pluralOf(Math.abs(change), 'follower')}`
}

function snapshotStep(label: string, { takenAt, followers }: Snapshot, account: Account): EvidenceStep {
  return { label, detail: `${formatNumber(followers)} followers on ${formatDateTime(takenAt, account.timeZone)}` }
}

function untrackedAnswer({ account, now }: Asked, when: string, part: FollowerChange | null): Answer {
  const today = figure('followers', 'followers', account.profile.followers)
  const nearest = part
    ? say`From then to ${formatDate(part.end.takenAt, account.timeZone)} you ${sayChange(part.change, 'change since tracking began')}.`
    : say`You have ${sayCount(today, 'follower')} now.`
  const lead = say`Your follower history ${when} is not available: Instagram gives no past totals, and I only have what
    I have recorded. ${describeTracking(account)}.`
  const line = followerLineBlock(account, now)
  return {
    blocks: [sayAll(lead, nearest), ...(line ? [line] : [])],
    evidence: [{ label: 'Coverage', detail: describeTracking(account) }],
    isUnavailable: true,
  }
}

export function answerFollowers(asked: Asked): Answer {
  const { account, query, now } = asked
  const { period } = query.filter ?? {}
  if (period) {
    const when = describePeriod(period, account.timeZone, now)
    const { last } = resolvePeriod(period, account.timeZone, now)
    const snapshot = followersAtEndOf(account, last, now)
    if (!snapshot) return untrackedAnswer(asked, when, null)
    const count = figure(`followers ${when}`, 'followers', snapshot.followers, ANSWER)
    return {
      blocks: [
        say`You had ${sayCount(count, 'follower')} at my count on ${formatDate(snapshot.takenAt, account.timeZone)}.`,
      ],
      evidence: [snapshotStep('Snapshot', snapshot, account)],
    }
  }
  const month = followerChange(account, DEFAULT_PERIOD, now)
  const lead = say`You have ${sayCount(figure('followers', 'followers', account.profile.followers, ANSWER), 'follower')}.`
  const context = month?.isWhole
    ? say`You ${sayChange(month.change, 'change in the last 30 days')} in the last 30 days.`
    : `${describeTracking(account)}.`
  return { blocks: [sayAll(lead, context)], evidence: [{ label: 'Source', detail: 'Your Instagram profile' }] }
}

function answerGrowthComparison(asked: Asked, periods: Period[]): Answer {
  const { account, query, now } = asked
  const sides = periods.map(period => ({
    when: describePeriod(period, account.timeZone, now),
    growth: followerChange(account, period, now),
  }))
  const untracked = sides.find(({ growth }) => !growth?.isWhole)
  if (untracked) return untrackedAnswer(asked, untracked.when, untracked.growth)
  const bars = sides.map(({ when, growth }) => figure(when, 'followerChange', growth!.change, trendOf(growth!.change)))
  const listing = say`Net new followers: ${sayList(
    bars.map((bar, index) => say`${{ ...bar, ...ANSWER }} ${sides[index]!.when}`),
    ', and ',
  )}.`
  return {
    blocks: [
      sayAll(query.contrast && bars[1] && sayContrast(bars[0]!, bars[1], query.contrast), listing),
      { type: 'bars', title: 'Net new followers', bars },
    ],
    evidence: [GROWTH_FORMULA],
  }
}

/** The change in each calendar unit whose start was tracked, from the last snapshot of the unit before. */
function answerGrowthGroups(asked: Asked, unit: CalendarUnit): Answer {
  const { account, query, now } = asked
  const period = query.filter?.period ?? {}
  const { first, last, since } = resolvePeriod(period, account.timeZone, now)
  const closings = [
    ...new Map(
      account.followerHistory.map(snapshot => [
        spanAround(localTime(snapshot.takenAt, account.timeZone).day, unit).first,
        snapshot,
      ]),
    ),
  ]
  const changes = closings.flatMap(([start, snapshot], index) => {
    const [previousStart, previous] = closings[index - 1] ?? []
    const isCounted =
      previous &&
      previousStart === spanAround(start, unit, -1).first &&
      start >= first &&
      start <= last &&
      snapshot.takenAt >= since
    return isCounted
      ? [figure(formatSpan(spanAround(start, unit)), 'followerChange', snapshot.followers - previous.followers)]
      : []
  })
  const when = describePeriod(period, account.timeZone, now)
  if (changes.length === 0) return untrackedAnswer(asked, `by ${unit} ${when}`.trim(), null)
  return {
    blocks: [
      sayLeaders(
        sortFigures(changes, query.order),
        query,
        { noun: unit, by: 'net new followers' },
        value => say`${value}`,
      ),
      { type: 'bars', title: `Net new followers by ${unit}`, bars: changes.slice(-12) },
      note(`${when && `${upperFirst(when)}. `}${describeTracking(account)}.`),
    ],
    evidence: [GROWTH_FORMULA],
  }
}

export function answerGrowth(asked: Asked): Answer {
  const { account, query, now } = asked
  if (query.compare?.length)
    return answerGrowthComparison(
      asked,
      query.compare.map(side => side.period ?? query.filter?.period ?? DEFAULT_PERIOD),
    )
  if (isCalendarUnit(query.groupBy)) return answerGrowthGroups(asked, query.groupBy)
  const period = query.filter?.period ?? (trackingSince(account) <= now - 30 * DAY_MS ? DEFAULT_PERIOD : {})
  const when =
    describePeriod(period, account.timeZone, now) || `since ${formatDate(trackingSince(account), account.timeZone)}`
  const growth = followerChange(account, period, now)
  if (!growth?.isWhole) return untrackedAnswer(asked, when, growth)
  const { change, start, end } = growth
  const days = Math.max(1, Math.round((end.takenAt - start.takenAt) / DAY_MS))
  const percent =
    start.followers > 0 &&
    figure(`growth ${when}`, 'percent', (change / start.followers) * 100, {
      display: formatSigned((change / start.followers) * 100, formatPercent),
    })
  const rate =
    query.per &&
    say`On average you ${sayChange((change / days) * DAYS_PER[query.per], `change a ${query.per}`, ANSWER)} a ${query.per}.`
  const asPercent =
    query.contrast === 'percent' && percent && say`Your following changed by ${{ ...percent, ...ANSWER }}.`
  const ends = say`from ${figure('followers at the start', 'followers', start.followers)} to ${figure('followers at the end', 'followers', end.followers)}`
  const lead = say`You ${sayChange(change, `change ${when}`, ANSWER)} ${when}, net of unfollows: ${ends}${!asPercent && percent && say` (${percent})`}.`
  const line = end.takenAt === account.syncedAt && followerLineBlock(account, now, Math.max(7, days))
  return {
    blocks: [sayAll(rate, asPercent, lead), ...(line ? [line] : [])],
    evidence: [GROWTH_FORMULA, snapshotStep('Start', start, account), snapshotStep('End', end, account)],
  }
}
