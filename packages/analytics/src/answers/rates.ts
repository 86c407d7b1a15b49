import type { Block, Figure } from '@iaa/contracts'

import type { Account } from '../account.ts'
import type { EngagementRate } from '../formulas/engagement-rate.ts'
import { engagementRate, RATE_POSTS, ratePosts } from '../formulas/engagement-rate.ts'
import type { Deliverable } from '../formulas/price.ts'
import { DELIVERABLES, isTokenPrice, needsDollarValue, priceRange } from '../formulas/price.ts'
import { note } from '../present/evidence.ts'
import { excerptOf, figure } from '../present/figures.ts'
import { formatMoney, formatNumber, formatRate } from '../present/numbers.ts'
import { say, sayAll, sayCount, sayList } from '../present/say.ts'
import type { Answer, Asked, Selection } from './selection.ts'
import { ANSWER, postsBlock, selectFor, withWorking } from './selection.ts'

function noRateAnswer(account: Account, subject: string): Answer {
  const reason =
    account.profile.followers === 0
      ? 'you have no followers yet'
      : 'it needs at least one recent post with a like count'
  return { blocks: [say`Your ${subject} is not available: ${reason}.`], evidence: [], isUnavailable: true }
}

function rateSelection(asked: Asked): Selection {
  return { ...selectFor(asked, { last: RATE_POSTS }), posts: ratePosts(asked.account.posts) }
}

function sayBasis(account: Account, { posts, leftOut }: EngagementRate): ReturnType<typeof say> {
  const size = posts.length + leftOut
  const followers = sayCount(figure('followers', 'followers', account.profile.followers), 'follower')
  return say`${size < RATE_POSTS ? 'the' : 'your last'}
    ${sayCount(figure('posts counted', 'posts', size), 'post')}${size < RATE_POSTS && ' you have so far'} and
    ${followers}`
}

export function answerEngagementRate(asked: Asked): Answer {
  const { account } = asked
  const selection = rateSelection(asked)
  const engagement = engagementRate(account, selection.posts)
  if (!engagement) return noRateAnswer(account, 'engagement rate')
  const { rate, medianRate, outlier, leftOut } = engagement
  const caveat =
    outlier &&
    say`“${excerptOf(outlier)}” lifts it: the median post gets ${figure('median engagement rate', 'engagementRate', medianRate)}.`
  return withWorking(
    asked,
    selection,
    [
      sayAll(
        say`Your engagement rate is ${figure('engagement rate', 'engagementRate', rate, ANSWER)}, from ${sayBasis(account, engagement)}.`,
        caveat,
      ),
      outlier !== null && postsBlock(account, [outlier]),
    ],
    {
      formula: `The mean of (likes + comments) ÷ ${formatNumber(account.profile.followers)} followers, over the last ${RATE_POSTS} posts`,
      leftOut: [['engagement', leftOut]],
    },
  )
}

export function answerPrice(asked: Asked): Answer {
  const {
    account,
    query: { deliverable, currency = 'USD', perDollar = 1 },
  } = asked
  const isConverted = needsDollarValue(currency)
  const engagement = engagementRate(account)
  if (!engagement) return noRateAnswer(account, 'price')
  const { followers } = account.profile
  const money = (label: string, value: number, more?: Partial<Figure>): Figure =>
    figure(label, 'price', value, { display: formatMoney(value, currency), ...more })
  const sayRange = (item: Deliverable, rate: number, more?: Partial<Figure>): ReturnType<typeof say> => {
    const { low, high } = priceRange(followers, rate, item, perDollar)
    if (high === 0) return say`under ${formatMoney(1, currency)} for a ${item}`
    if (low === high) return say`about ${money(item, high, more)} for a ${item}`
    return say`${money(`${item}, low end`, low, more)}–${money(`${item}, high end`, high, more)} for a ${item}`
  }
  const items = deliverable ? [deliverable] : DELIVERABLES
  const isToken = items.every(item => isTokenPrice(priceRange(followers, engagement.rate, item).high, 1))
  const conversion = isConverted && ` at ${formatNumber(perDollar)} to the US dollar`
  const lead = say`${isToken ? 'At your size the formula gives only' : 'Charge'}
    ${sayList(items.map(item => sayRange(item, engagement.rate, ANSWER)))}, in ${currency}${conversion}.
    That rests on a ${figure('engagement rate', 'engagementRate', engagement.rate)} engagement rate, from
    ${sayBasis(account, engagement)}.`
  const caveat: Block | false =
    engagement.outlier !== null &&
    say`One post, “${excerptOf(engagement.outlier)}”, lifts that rate. At your median of
      ${figure('median engagement rate', 'engagementRate', engagement.medianRate)} it would be
      ${sayList(items.map(item => sayRange(item, engagement.medianRate)))}.`
  const formula = items
    .map(item => {
      const { base, multiplier, factor, middle } = priceRange(followers, engagement.rate, item, perDollar)
      return (
        `${formatNumber(base)} (followers ÷ 1,000 × 10) × ${multiplier} (for a ${formatRate(engagement.rate)} rate) ` +
        `× ${factor} ` +
        `(${item})${isConverted ? ` × ${formatNumber(perDollar)} (${currency} to the US dollar)` : ''} = ` +
        `${formatNumber(middle)}, ± 20%`
      )
    })
    .join('. ')
  const blocks = [
    lead,
    caveat,
    isToken
      ? note(
          'The formula prices your audience, not your work. At this size, charge for your time or agree on a product in return.',
          'caution',
        )
      : note('A starting point: usage rights, exclusivity and production are extra.'),
  ]
  return withWorking(asked, rateSelection(asked), blocks, {
    formula,
    leftOut: [['engagement', engagement.leftOut]],
  })
}
