import { sumBy } from 'es-toolkit'

import { formatSpan } from '../calendar.ts'
import { DAY_MS, localTime } from '../local-time.ts'
import { figure } from '../present/figures.ts'
import { say, sayCount } from '../present/say.ts'
import { describePeriod, resolvePeriod } from '../query/periods.ts'
import { answerGrowth } from './followers.ts'
import type { Answer, Asked } from './selection.ts'
import { ANSWER } from './selection.ts'

/** Instagram counts follows and unfollows by its own days, each of which goes with the local day that holds its middle. */
export function answerUnfollows(asked: Asked): Answer {
  const { account, query, now } = asked
  const period = query.filter?.period ?? { lastDays: 30 }
  const { first, last, since, until } = resolvePeriod(period, account.timeZone, now)
  const days = account.dailyFollows
    .map(counts => ({ ...counts, day: localTime(counts.endsAt - DAY_MS / 2, account.timeZone).day }))
    .filter(({ day, endsAt }) => day >= first && day <= last && endsAt > since && endsAt <= until)
  if (!days[0]) {
    const net = answerGrowth(asked)
    return {
      ...net,
      blocks: [
        say`Unfollows ${describePeriod(period, account.timeZone, now)} are not available: Instagram has reported none of those days.`,
        ...net.blocks,
      ],
      isUnavailable: true,
    }
  }
  const unfollows = figure(
    'unfollows',
    'followerChange',
    sumBy(days, day => day.unfollows),
    ANSWER,
  )
  const follows = figure(
    'follows',
    'followerChange',
    sumBy(days, day => day.follows),
  )
  const [lost, gained] = [unfollows, follows].map(count => ({ ...count, display: count.display.replace('+', '') }))
  const reported = sayCount(figure('days reported', 'days', days.length), 'day')
  return {
    blocks: [
      say`Instagram counted ${sayCount(lost!, 'unfollow')} and ${sayCount(gained!, 'follow')} on the ${reported} that
        it has reported ${describePeriod(period, account.timeZone, now)}
        (${formatSpan({ first: days[0].day, last: days.at(-1)!.day })}).`,
    ],
    evidence: [{ label: 'Formula', detail: "The sum of Instagram's daily follows and unfollows" }],
  }
}
