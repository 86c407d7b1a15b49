import type { Account, Metric, Sentence } from '@iaa/analytics'
import {
  answerQuery,
  baselinePosts,
  excerptOf,
  figure,
  patternPosts,
  perAccount,
  postFigure,
  rankPosts,
  say,
  sayAll,
  sayAmount,
  typicalOf,
} from '@iaa/analytics'
import type { Block, MediaType } from '@iaa/contracts'

import { section } from '../shared/report.ts'

export const subjectsSection = perAccount((account): Block[] => {
  const filter = { last: Math.max(1, patternPosts(account).length) }
  const { blocks } = answerQuery(account, { ask: 'lift', groupBy: 'subject', filter }, account.syncedAt)
  return section('Subjects', ...blocks.filter(block => block.type === 'bars'))
})

function sayTypicalAndBest(account: Account, metric: Metric, format?: MediaType): Sentence | null {
  const typical = typicalOf(account, metric, format)
  const [best] = rankPosts(baselinePosts(account, format), metric, account)
  if (!typical || !best?.value) return null
  const usual = sayAmount(
    figure(`typical ${metric === 'follows' ? metric : 'watch time'}`, metric, typical.value),
    metric,
  )
  return say`Over ${typical.basis}, the typical one had ${usual}, and “${excerptOf(best.post)}” led with ${postFigure(best.post, metric, account)}.`
}

/** Only where Instagram gives these: watch time for reels, and follows for feed posts. */
export const attentionSection = perAccount((account): Block[] => {
  const skipRate = typicalOf(account, 'skipRate', 'reel')
  const watching = sayAll(
    sayTypicalAndBest(account, 'watchSeconds', 'reel'),
    skipRate &&
      say`Typically ${figure('typical skip rate', 'skipRate', skipRate.value)} of plays end within three seconds.`,
  )
  return section(
    'Watch time and follows',
    watching.text !== '' && watching,
    sayTypicalAndBest(account, 'follows', 'carousel') ?? sayTypicalAndBest(account, 'follows', 'image'),
  )
})
