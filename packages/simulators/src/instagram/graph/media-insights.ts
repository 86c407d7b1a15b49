import type { FilePost, FileStory } from '../account-file.ts'
import { DAY_MS, predatesInsights } from '../account-file.ts'
import type { Call } from './call.ts'
import { breakdownOf, requireInsightsPermission } from './call.ts'
import { refuse } from './errors.ts'

/** The metrics that one piece of media supports. Null or undefined is left out of a reply. */
type Figures = Record<string, number | null | undefined>

const FADES_AFTER_MS = 720 * DAY_MS
const FEWEST_STORY_VIEWERS = 5

function figuresOf({ world }: Call, post: FilePost): Figures {
  const { reach, saves, shares, views, likes, comments, watchSeconds } = post
  const figures: Figures = {
    reach,
    saved: saves,
    shares,
    views,
    ...(post.mediaType === 'reel'
      ? { ig_reels_avg_watch_time: watchSeconds && Math.round(watchSeconds * 1000), reels_skip_rate: post.skipRate }
      : { follows: post.follows, profile_visits: post.profileVisits, profile_activity: post.bioLinkTaps }),
  }
  // Meta forgets what happened over two years ago, and reports the few views since as if they were all.
  if (world.now().getTime() - Date.parse(post.postedAt) > FADES_AFTER_MS)
    for (const name in figures) figures[name] &&= name === 'reach' ? 2 + (reach! % 20) : 0
  return { ...figures, likes, comments }
}

function requireSupported({ faults }: Call, id: string, figures: Figures, metrics: string[]): void {
  const unsupported = metrics.find(
    name =>
      !Object.hasOwn(figures, name) ||
      faults.refusedMetrics?.some(({ metric, postId = id }) => metric === name && postId === id),
  )
  if (unsupported !== undefined)
    refuse(100, `(#100) The Media Insights API does not support the ${unsupported} metric for this media product type.`)
}

function describe({ url }: Call, id: string, figures: Figures, metrics: string[]): object {
  const breakdown = url.searchParams.get('breakdown')
  if (breakdown && (breakdown !== 'action_type' || metrics.some(name => name !== 'profile_activity')))
    refuse(1, 'An unknown error has occurred.', { status: 500 })
  return {
    data: metrics.flatMap(name => {
      const value = figures[name] ?? null
      if (value === null) return []
      const total = breakdown && breakdownOf([breakdown], value > 0 ? [[['bio_link_clicked'], value]] : [])
      return {
        name,
        period: 'lifetime',
        values: [{ value }],
        ...(total || {}),
        title: name,
        id: `${id}/insights/${name}/lifetime`,
      }
    }),
  }
}

export function postInsights(call: Call, post: FilePost, metricList: string): object {
  requireInsightsPermission(call)
  if (post.isCollab) refuse(10, '(#10) Application does not have permission for this action')
  const figures = figuresOf(call, post)
  requireSupported(call, post.id, figures, metricList.split(','))
  if (predatesInsights(post)) refuse(100, 'Invalid parameter', { subcode: 2108006 })
  return describe(call, post.id, figures, metricList.split(','))
}

export function storyInsights(call: Call, story: FileStory, metricList: string): object {
  requireInsightsPermission(call)
  const { id, reach, views, replies, shares, follows } = story
  const figures = {
    reach,
    views,
    replies,
    shares,
    follows,
    profile_visits: story.profileVisits,
    link_clicks: story.linkTaps,
  }
  requireSupported(call, id, figures, metricList.split(','))
  if ((reach ?? 0) < FEWEST_STORY_VIEWERS) refuse(10, '(#10) Not enough viewers for the media to show insights')
  return describe(call, id, figures, metricList.split(','))
}
