import type { Story } from '@iaa/analytics'
import { mapValues } from 'es-toolkit'
import { z } from 'zod'

import type { GraphClient } from './client.ts'
import { MetricReader } from './insights.ts'
import { graphId, graphTime, optionalText } from './shapes.ts'

/** Instagram lets an account have this many at once. */
const MOST_STORIES = 100

const storySchema = z.object({ id: graphId, caption: optionalText, timestamp: graphTime })

export interface ListedStory {
  id: string
  caption: string | null
  postedAt: Date
}

export async function listStories(graph: GraphClient, igUserId: string): Promise<ListedStory[]> {
  const { data } = await graph.get(
    `${igUserId}/stories`,
    { fields: Object.keys(storySchema.shape).join(','), limit: MOST_STORIES },
    z.object({ data: z.array(storySchema) }),
  )
  return data.map(({ timestamp, ...story }) => ({ ...story, postedAt: timestamp }))
}

const METRICS = {
  reach: 'reach',
  views: 'views',
  replies: 'replies',
  shares: 'shares',
  follows: 'follows',
  profileVisits: 'profile_visits',
  linkTaps: 'link_clicks',
}

/** A figure that Instagram did not give is absent. */
export type StoryFigures = Partial<Pick<Story, keyof typeof METRICS>>

export function createStoryReader(graph: GraphClient): (storyId: string) => Promise<StoryFigures> {
  const reader = new MetricReader(graph, Object.values(METRICS))
  return async storyId => {
    const metrics = await reader.read(storyId)
    return mapValues(METRICS, name => metrics[name] ?? undefined)
  }
}
