import type { Post } from '@iaa/analytics'
import {
  countOf,
  excerptOf,
  figure,
  findPeers,
  METRIC_WORDS,
  metricOf,
  perThousandReached,
  standingOf,
} from '@iaa/analytics'
import { z } from 'zod'

import { readPostPicture } from '../../instagram/index.ts'
import { clip, markAsData } from '../describe.ts'
import { knownMetrics, postHeading, postRow } from '../view/tables.ts'
import type { ToolWorkspace } from './definition.ts'
import { defineAssistantTool } from './definition.ts'

const MOST_POSTS = 6
const MOST_COMMENTS = 25
const RATES = ['engagement', 'saves', 'shares'] as const

function describePeers(post: Post, { scoped, catalog }: ToolWorkspace): string {
  const group = findPeers(scoped.account, post)
  const kind = `${group.isSameFormat ? 'of its format ' : ''}nearest in time`
  const age = { dayOne: ', all at 24 hours', early: ', which have had longer to collect', totals: '' }[group.basis]
  function compare(name: string, valueOf: (post: Post) => number | null, isRate = false): string[] {
    const standing = standingOf(group, valueOf)
    if (!standing?.ratio) return []
    const basis = `“${excerptOf(post)}” against the ${countOf(standing.peerCount, 'post')} ${kind}${age}`
    const cite = (label: string, value: number): string => catalog.cite(figure(label, 'other', value, { basis }))
    const ratio = catalog.cite(figure(`${name} ÷ typical`, 'ratio', standing.ratio, { basis }))
    return [
      `${name} ${isRate ? `${cite(name, standing.value)}, ` : ''}${ratio} of ${cite(`Typical ${name}`, standing.typical)}`,
    ]
  }
  const parts = [
    ...knownMetrics(scoped, [post]).flatMap(metric =>
      compare(METRIC_WORDS[metric].name, peer => metricOf(peer, metric, scoped.account)),
    ),
    ...RATES.flatMap(metric =>
      compare(`${METRIC_WORDS[metric].name} per 1,000 reached`, peer => perThousandReached(peer, metric), true),
    ),
  ]
  return parts.length > 0 ? `Against the median of posts ${kind}${age}: ${parts.join('; ')}` : ''
}

function describePost(post: Post, workspace: ToolWorkspace): string {
  const { scoped } = workspace
  const metrics = knownMetrics(scoped, [post])
  const comments = scoped.account.recentComments
    .filter(({ postId }) => postId === post.id)
    .slice(0, MOST_COMMENTS)
    .map(({ text, isAnswered }) => `- ${isAnswered ? '(answered) ' : ''}${clip(text.replaceAll(/\s+/g, ' '), 60)}`)
  return [
    postHeading(metrics),
    postRow(scoped, post, metrics),
    describePeers(post, workspace),
    `Address: ${post.permalink}`,
    `Caption:\n${post.caption ?? ''}`,
    ...(comments.length > 0 ? ['Latest comments:', ...comments] : []),
  ].join('\n')
}

export const readPosts = defineAssistantTool({
  description: `Up to ${MOST_POSTS} posts in full: caption, address, figures against similar posts, and comments.`,
  input: z.object({
    ids: z.array(z.string()).min(1).max(MOST_POSTS),
    withPicture: z.boolean().optional().describe("Also shows you the first one's picture"),
  }),
  isLookUp: true,
  activity: ({ ids }) => `Reading ${ids.length === 1 ? 'the post' : `${ids.length} posts`}`,
  async run({ ids, withPicture }, workspace) {
    const { runtime, user, catalog, steps, pictures } = workspace
    const posts = ids.flatMap(id => catalog.post(id) ?? [])
    if (posts.length === 0) return 'No such post. Ids look like p1.'
    steps.push(...posts.map(post => ({ label: 'Read', detail: `“${excerptOf(post)}”` })))
    const text = markAsData(posts.map(post => describePost(post, workspace)).join('\n'))
    if (!withPicture || !pictures) return text
    const picture = await readPostPicture(runtime, user.id, posts[0]!.id)
    if (!picture) return `The picture is not available.\n${text}`
    pictures.push({ type: 'file', data: picture.bytes, mediaType: picture.mediaType })
    return text
  },
})
