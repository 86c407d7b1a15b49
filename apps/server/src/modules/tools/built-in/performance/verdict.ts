import type { PeerGroup, Sentence, Standing } from '@iaa/analytics'
import {
  figure,
  FORMAT_NOUNS,
  METRIC_WORDS,
  ordinalOf,
  perThousandReached,
  say,
  sayAll,
  sayAmount,
  standingOf,
  trendOf,
} from '@iaa/analytics'
import type { Figure } from '@iaa/contracts'

import { ANSWER } from '../shared/report.ts'

/** What a post is judged on: the first of these that Instagram gives for it and its peers. */
const YARDSTICKS = ['engagement', 'reach', 'comments'] as const

export interface Verdict extends Standing {
  metric: (typeof YARDSTICKS)[number]
}

export function judgePost(group: PeerGroup): Verdict | undefined {
  return YARDSTICKS.flatMap(metric => {
    const standing = standingOf(group, post => post[metric])
    return standing ? [{ ...standing, metric }] : []
  })[0]
}

export function peerNoun({ post, isSameFormat }: PeerGroup): string {
  return isSameFormat ? FORMAT_NOUNS[post.mediaType] : 'post'
}

export function isTooEarly({ basis }: PeerGroup, { verdict }: Standing): boolean {
  return basis === 'early' && verdict !== 'ahead'
}

export function sayVerdict(group: PeerGroup, standing: Verdict): Sentence {
  const { metric, value, typical, ratio, verdict, place, peerCount } = standing
  const [format, noun] = [FORMAT_NOUNS[group.post.mediaType], peerNoun(group)]
  const amount = sayAmount(
    figure(METRIC_WORDS[metric].name, metric, value, { ...ANSWER, postId: group.post.id }),
    metric,
  )
  const usual = figure(`typical ${METRIC_WORDS[metric].name}`, metric, Math.round(typical))
  if (isTooEarly(group, standing))
    return say`It is too early for a verdict. This ${format} has ${amount} so far, and your ${noun}s typically finish at ${usual}.`
  const headline = {
    ahead: 'did better than usual',
    usual: 'is within your usual range',
    behind: 'did worse than usual',
  }[verdict]
  const when = { dayOne: ' in its first 24 hours', early: ' already', totals: '' }[group.basis]
  return sayAll(
    say`This ${format} ${headline}: ${amount}${when}, against ${usual} for a typical
      ${noun}${group.basis === 'dayOne' && ' at that age'}${ratio !== null && say` (${figure('against typical', 'ratio', ratio)})`}.`,
    say`It ranks ${ordinalOf(place)} of ${figure('posts compared', 'posts', peerCount + 1)} ${noun}s from around the same time.`,
  )
}

/** Likes and comments are reach times response, so a change in them comes from one, the other or both. */
export function sayWhatMoved(group: PeerGroup): Sentence {
  const reach = standingOf(group, post => post.reach)
  const response = standingOf(group, post => perThousandReached(post, 'engagement'))
  if (!reach?.ratio || !response?.ratio)
    return say`Instagram gives too few reach or like counts here to separate the two.`
  const seen = {
    ahead: 'More people saw it than usual',
    usual: 'About as many people saw it as usual',
    behind: group.basis === 'early' ? 'It is still reaching people' : 'Fewer people saw it than usual',
  }[reach.verdict]
  const responded = { ahead: 'more readily', usual: 'at about the usual rate', behind: 'less readily' }[
    response.verdict
  ]
  const hasMoved = [
    reach.verdict === 'ahead' || (reach.verdict === 'behind' && group.basis !== 'early'),
    response.verdict !== 'usual',
  ]
  const summary = hasMoved[0]
    ? hasMoved[1]
      ? 'Both moved.'
      : 'Reach moved.'
    : hasMoved[1]
      ? 'Response moved.'
      : 'Neither moved much.'
  return say`${summary} ${seen} (${figure('reach against typical', 'ratio', reach.ratio)}), and they liked or commented
    ${responded} (${figure('response against typical', 'ratio', response.ratio)}).`
}

export function responseFigures(group: PeerGroup): Figure[] {
  // Up is drawn as good, which a skip rate is not, and a young post's totals are not yet low.
  const hasGoodDirection = (measure: Figure['measure'], standing: Standing): boolean =>
    measure !== 'skipRate' && !((measure === 'reach' || measure === 'follows') && isTooEarly(group, standing))
  const shown = (
    label: string,
    measure: Figure['measure'],
    standing: Standing | null,
    value: number | null,
  ): Figure[] => {
    const round = (amount: number): number => Math.round(amount * 10) / 10
    const trend =
      standing && standing.verdict !== 'usual' && hasGoodDirection(measure, standing)
        ? trendOf(standing.value - standing.typical)
        : {}
    return value === null
      ? []
      : [
          figure(label, measure, round(value), {
            ...trend,
            ...(standing && { note: `typically ${figure(label, measure, round(standing.typical)).display}` }),
          }),
        ]
  }
  return [
    ...(['reach', 'watchSeconds', 'skipRate', 'follows'] as const).flatMap(metric =>
      shown(
        METRIC_WORDS[metric][metric === 'skipRate' ? 'name' : 'units'],
        metric,
        standingOf(group, post => post[metric]),
        group.post[metric],
      ),
    ),
    ...(['saves', 'comments', 'shares'] as const).flatMap(metric =>
      shown(
        `${metric} per 1,000 reached`,
        metric,
        standingOf(group, post => perThousandReached(post, metric)),
        perThousandReached(group.post, metric),
      ),
    ),
  ]
}
