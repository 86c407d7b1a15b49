import type { Account, Finding, Metric } from '@iaa/analytics'
import {
  DAY_MS,
  excerptOf,
  figure,
  findFindings,
  postingGaps,
  rankPosts,
  say,
  sayAmount,
  sayCount,
  settledPosts,
} from '@iaa/analytics'
import type { EvidenceStep, ListItem } from '@iaa/contracts'
import { listItem } from '@iaa/contracts'
import { lowerFirst, maxBy, medianBy, upperFirst } from 'es-toolkit'

import { namePost } from './wording.ts'

/** Advice about today may come back after this many other pieces. The rest waits until everything else has had its turn. */
const TIMELY_REST = 3
const FEWEST_TO_RANK = 5
const SMALLEST_TO_CITE = 5
/** With fewer pieces of its own than this, an account also gets the general ones. */
const ENOUGH_ADVICE = 6

export interface Advice {
  key: string
  item: ListItem
  evidence?: EvidenceStep[]
}

function timelyAdvice(account: Account, now: number): Advice[] {
  const [latest] = account.posts
  if (!latest) return []
  const age = (now - latest.postedAt) / DAY_MS
  if (age < 1.5 && latest.comments !== null && latest.comments > 1) {
    const comments = sayCount(figure('comments', 'comments', latest.comments, { postId: latest.id }), 'comment')
    return [
      {
        key: 'reply',
        item: listItem(
          'Reply to your comments',
          say`${upperFirst(namePost(latest, account, now))} has ${comments}, and people are still finding it.`,
        ),
      },
    ]
  }
  const gaps = postingGaps(account.posts.slice(0, 20))
  const usual = Math.max(1, Math.round(medianBy(gaps, gap => gap.days)))
  if (gaps.length < FEWEST_TO_RANK || Math.floor(age) <= usual * 1.5) return []
  return [
    {
      key: 'post',
      item: listItem(
        'Get a post out today',
        say`You usually leave ${sayCount(figure('usual gap', 'days', usual), 'day')} between posts.`,
      ),
    },
  ]
}

const FROM_PAST_POSTS: { metric: Metric; title: string; claim: string }[] = [
  { metric: 'saves', title: 'Make a sequel to your most saved post', claim: 'People keep it to come back to' },
  {
    metric: 'comments',
    title: 'Turn a comment into your next post',
    claim: 'Look there for a question that you can answer',
  },
  { metric: 'engagement', title: 'Pin your best recent post', claim: 'Let it be the first thing that visitors see' },
  { metric: 'shares', title: 'Reuse the opening of your most shared post', claim: 'It is what people pass on' },
  {
    metric: 'reach',
    title: 'Bring your widest-reaching post back in a Story',
    claim: 'Your newest followers may have missed it',
  },
]

function pastPostAdvice(account: Account, now: number): Advice[] {
  const recent = settledPosts(account.posts, now).filter(post => post.postedAt > now - 90 * DAY_MS)
  return FROM_PAST_POSTS.flatMap(({ metric, title, claim }) => {
    const ranked = rankPosts(recent, metric, account)
    const [best] = ranked
    if (!best || best.value < SMALLEST_TO_CITE || ranked.length < FEWEST_TO_RANK) return []
    const amount = sayAmount(figure(metric, metric, best.value, { postId: best.post.id }), metric)
    return [
      {
        key: `past:${metric}`,
        item: listItem(title, say`“${excerptOf(best.post)}” leads your last 90 days with ${amount}. ${claim}.`),
      },
    ]
  })
}

function fromFinding({ id, kind, action, detail, figures, evidence }: Finding): Advice {
  // Two formats can each lead, so the advice says what this one is good for.
  const goal = kind === 'works' && id.includes(':format:') && id.split(':').at(-1)
  const title = (goal ? `For ${goal}, ${lowerFirst(action)}` : action).replace(/\.$/, '')
  // A silence is the timely advice to post, in other words.
  return { key: id === 'slipped:silence' ? 'post' : id, item: listItem(title, { text: detail, figures }), evidence }
}

const GENERAL_ADVICE: Advice[] = [
  {
    key: 'poll',
    item: listItem(
      'Ask your followers what they want next',
      say`A poll in your Story takes a minute, and the answer is your next post.`,
    ),
  },
  {
    key: 'neighbours',
    item: listItem(
      'Comment on a few accounts in your niche',
      say`A thoughtful comment puts your name in front of people who already like the subject.`,
    ),
  },
  {
    key: 'bio',
    item: listItem(
      'Read your bio as a stranger would',
      say`Its first line should say what someone gets by following you.`,
    ),
  },
]

/** The most useful thing to do that was not advised lately, and never the one advised last. `recent` is newest first. */
export function chooseAdvice(account: Account, now: number, recent: string[]): Advice {
  const timely = timelyAdvice(account, now).find(({ key }) => !recent.slice(0, TIMELY_REST).includes(key))
  if (timely) return timely
  const own = [...findFindings(account, now).map(fromFinding), ...pastPostAdvice(account, now)]
  const lasting = own.length < ENOUGH_ADVICE ? [...own, ...GENERAL_ADVICE] : own
  return maxBy(lasting, ({ key }) => (recent.includes(key) ? recent.indexOf(key) : recent.length))!
}
