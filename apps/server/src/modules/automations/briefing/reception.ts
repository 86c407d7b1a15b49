import type { Post, Sentence } from '@iaa/analytics'
import { countOf, figure, findPeers, FORMAT_NOUNS, say, sayAmount, standingOf } from '@iaa/analytics'
import type { EvidenceStep } from '@iaa/contracts'
import { upperFirst } from 'es-toolkit'

import { describePace, paceStep, postPace, youngPosts } from '../measures/post-pace.ts'
import { namePost, sayGap } from '../measures/wording.ts'
import type { BriefingFacts } from './facts.ts'

const AHEAD = 1.5
const BEHIND = 0.55

export interface Reception {
  post: Post
  ratio: number
  verdict: 'ahead' | 'usual' | 'behind'
  sentence: Sentence
  evidence: EvidenceStep[]
}

/** How a post is doing against its usual. Null when that cannot be told yet. */
export function receptionOf({ account, now, postLog }: BriefingFacts, post: Post): Reception | null {
  const name = upperFirst(namePost(post, account, now))
  const group = findPeers(account, post)
  if (group.basis === 'early') {
    const pace = youngPosts([post], account.syncedAt).length > 0 && postPace(account, postLog, post, account.syncedAt)
    // A young post that trails later figures is not behind: it is still collecting.
    if (!pace || (pace.isLowerBound && pace.ratio < AHEAD)) return null
    const { ratio } = pace
    const verdict = ratio >= AHEAD ? 'ahead' : ratio <= BEHIND ? 'behind' : 'usual'
    return { post, ratio, verdict, sentence: describePace(pace, name), evidence: [paceStep(pace)] }
  }

  const standing = standingOf(group, ({ engagement }) => engagement)
  if (!standing?.ratio) return null
  const { value, typical, ratio, verdict } = standing
  const noun = group.isSameFormat ? FORMAT_NOUNS[post.mediaType] : 'post'
  const isDayOne = group.basis === 'dayOne'
  const amount = sayAmount(figure('likes + comments', 'engagement', value, { postId: post.id }), 'engagement')
  const usual = figure(`typical ${noun}${isDayOne ? ' after 24 hours' : ''}`, 'engagement', Math.round(typical))
  return {
    post,
    ratio,
    verdict: ratio >= AHEAD || ratio <= BEHIND ? verdict : 'usual',
    sentence: say`${name} ${isDayOne ? say`got ${amount} on its first day` : say`has ${amount}`},
      ${sayGap(value, typical)} your typical ${noun}${isDayOne && "'s first day"} (${usual}).`,
    evidence: [
      {
        label: `Typical ${noun}`,
        detail: `The median likes + comments of your last ${countOf(group.baseline.length, noun)}${isDayOne ? ', each after 24 hours' : ''}`,
      },
    ],
  }
}
