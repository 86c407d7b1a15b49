import type { Figure } from '@iaa/contracts'
import { uniqBy } from 'es-toolkit'

import type { ReachSplit } from '../account.ts'
import { DAY_MS, formatDate } from '../local-time.ts'
import { figure } from '../present/figures.ts'
import { say, sayAll } from '../present/say.ts'
import type { Answer, Asked } from './selection.ts'
import { ANSWER, missingDataAnswer } from './selection.ts'

/** How much of the account's reach was people who do not follow it, in each window that Instagram gave. */
export function answerReachSplit({ account }: Asked): Answer {
  const splits = account.reachSplits.filter(({ followers, nonFollowers }) => followers + nonFollowers > 0)
  if (splits.length === 0)
    return missingDataAnswer('reach from non-followers', account.whyMissing.reachSplit ?? 'Instagram has given none.')

  const windowOf = ({ days, endsAt }: ReachSplit): string =>
    `the ${days} days to ${formatDate(endsAt, account.timeZone)}`
  const shareOf = (split: ReachSplit, more?: Partial<Figure>): Figure => {
    const percent = (split.nonFollowers / (split.followers + split.nonFollowers)) * 100
    return figure(`non-followers' share of reach in ${windowOf(split)}`, 'percent', percent, more)
  }
  const sentences = uniqBy(splits, ({ days }) => days).map((split, index) => {
    const { days, endsAt, followers, nonFollowers } = split
    const before = splits.find(other => other.days === days && Math.round((endsAt - other.endsAt) / DAY_MS) === days)
    const [part, whole] = [
      figure(`non-followers reached in ${windowOf(split)}`, 'reach', nonFollowers),
      figure(`accounts reached in ${windowOf(split)}`, 'reach', followers + nonFollowers),
    ]
    const stated =
      index === 0
        ? say`${shareOf(split, ANSWER)} of the accounts that you reached in ${windowOf(split)} did not follow you`
        : say`In ${windowOf(split)} it was ${shareOf(split)}`
    return say`${stated} (${part} of ${whole})${before && say`, against ${shareOf(before)} in the ${String(days)} days before`}.`
  })
  const detail = 'Distinct accounts that saw anything of yours, ads included. Instagram does not split this by post'
  return { blocks: [sayAll(...sentences)], evidence: [{ label: 'Source', detail }] }
}
