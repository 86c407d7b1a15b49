import type { Post } from '@iaa/analytics'
import {
  countOf,
  excerptOf,
  figure,
  foldText,
  formatDay,
  HASHTAG_PATTERN,
  metricOf,
  rankPosts,
  selectPosts,
  timesTypical,
  toIsoDate,
} from '@iaa/analytics'
import { oneLine } from '@iaa/contracts'
import { median, uniq } from 'es-toolkit'
import { z } from 'zod'

import { markAsData } from '../describe.ts'
import { knownMetrics, postHeading, postRow, tableRow } from '../view/tables.ts'
import type { ToolWorkspace } from './definition.ts'
import { defineAssistantTool } from './definition.ts'

const SHOWN = { newest: 5, best: 3, indexed: 250 }
const AROUND = { before: 60, after: 160 }

function byStanding(posts: Post[], { scoped }: ToolWorkspace): { post: Post; times: number }[] {
  return posts
    .flatMap(post => {
      const times = timesTypical(scoped.account, post, 'engagement')
      return times === null ? [] : { post, times }
    })
    .sort((a, b) => b.times - a.times)
}

/** Where a caption has a word or, whole, a hashtag. */
function placeOf(word: string, { foldedCaption }: Post): number {
  if (!word.startsWith('#')) return foldedCaption.indexOf(word)
  return foldedCaption.matchAll(HASHTAG_PATTERN).find(([tag]) => tag === word)?.index ?? -1
}

function search(alternatives: string, withAddresses: boolean, workspace: ToolWorkspace): string {
  const { scoped, catalog } = workspace
  const words = alternatives
    .split('|')
    .map(word => foldText(word.trim()))
    .filter(Boolean)
  const placeIn = (post: Post): number => Math.max(...words.map(word => placeOf(word, post)))
  const posts =
    words.length > 0 ? selectPosts(scoped.account, { mentionsAny: words }, scoped.now, scoped.visiblePosts) : []
  if (posts.length === 0) return `No caption has “${alternatives}”.`

  const basis = `Captions with “${alternatives}”, ${formatDay(posts.at(-1)!.day)} to ${formatDay(posts[0]!.day)}`
  const ranked = byStanding(posts, workspace)
  const count = catalog.cite(figure('Posts', 'posts', posts.length, { basis }))
  const label = `Median likes + comments ÷ typical of the format at the time, over ${countOf(ranked.length, 'post')}`
  const standing = ranked.length > 0 && figure(label, 'ratio', median(ranked.map(({ times }) => times)), { basis })
  const leaders = (['reach', 'engagement'] as const).flatMap(metric =>
    rankPosts(posts, metric, scoped.account).slice(0, 1),
  )
  const shown = uniq([
    ...posts.slice(0, SHOWN.newest),
    ...[...leaders, ...ranked.slice(0, SHOWN.best)].map(({ post }) => post),
  ])
  const passage = (post: Post): string =>
    (withAddresses ? `${post.permalink} ` : '') +
    post.foldedCaption.slice(Math.max(0, placeIn(post) - AROUND.before), placeIn(post) + AROUND.after).toWellFormed()
  const metrics = knownMetrics(scoped, shown)
  return [
    `${basis}: ${count} posts${standing ? `, median vsTypical ${catalog.cite(standing)}` : ''}.`,
    'The newest and the best, with the top by reach and by engagement:',
    postHeading(metrics),
    ...shown.map(post => `${postRow(scoped, post, metrics)}\n  ${oneLine(passage(post))}`),
  ].join('\n')
}

function index({ scoped: { account, visiblePosts } }: ToolWorkspace): string {
  const rows = visiblePosts
    .slice(0, SHOWN.indexed)
    .map((post, at) =>
      tableRow([
        `p${at + 1}`,
        toIsoDate(post.day),
        post.mediaType,
        excerptOf(post),
        metricOf(post, 'engagement', account),
        timesTypical(account, post, 'engagement'),
      ]),
    )
  return [tableRow(['id', 'posted', 'format', 'opening', 'engagement', 'vsTypical']), ...rows].join('\n')
}

export const findPosts = defineAssistantTool({
  description: `Searches every caption. Each search gives its count, how those posts did against typical, \
and the newest and best with the passage. With no searches, it lists the newest ${SHOWN.indexed} posts, a line each.`,
  input: z.object({
    searches: z.array(z.string().max(200)).max(8).default([]).describe('Each is a phrase, or several: "mug|cup"'),
    withAddresses: z.boolean().optional().describe("Adds each post's web address"),
  }),
  isLookUp: true,
  activity: () => 'Looking through your posts',
  run({ searches, withAddresses = false }, workspace) {
    workspace.steps.push({ label: 'Searched', detail: searches.join('; ') || 'The list of your posts' })
    return markAsData(searches.map(words => search(words, withAddresses, workspace)).join('\n') || index(workspace))
  },
})
