import { HOUR_MS } from '@iaa/analytics'
import { stories } from '@iaa/db'
import { and, eq, gt, notInArray } from 'drizzle-orm'
import { sortBy } from 'es-toolkit'

import { GraphFailure } from '../../graph/failure.ts'
import { createStoryReader, listStories } from '../../graph/stories.ts'
import { later } from '../schedule.ts'
import type { Sync } from '../session.ts'
import type { FetchedExtra } from './reading.ts'
import { readEach } from './reading.ts'

/** A story that leaves the listing younger than this was deleted, and did not just expire. */
const SURELY_LIVE_MS = 23 * HOUR_MS

/** A story is kept without figures where Instagram gives none, as it does under five viewers. */
export async function readStories({ runtime, graph, connection }: Sync): Promise<FetchedExtra> {
  // Those about to expire come first.
  const live = sortBy(await listStories(graph, connection.igUserId), ['postedAt'])
  const read = createStoryReader(graph)
  const { results } = await readEach(connection.hasInsightsPermission ? live : [], story => read(story.id))
  return {
    async write() {
      for (const story of live) {
        const figures = results.get(story)
        const row = { ...story, ...(!(figures instanceof GraphFailure) && figures), connectionId: connection.id }
        await runtime.db
          .insert(stories)
          .values(row)
          .onConflictDoUpdate({ target: [stories.connectionId, stories.id], set: row })
      }
      const liveIds = live.map(story => story.id)
      const isYoung = gt(stories.postedAt, later(runtime.clock.now(), -SURELY_LIVE_MS))
      await runtime.db
        .delete(stories)
        .where(and(eq(stories.connectionId, connection.id), isYoung, notInArray(stories.id, liveIds)))
    },
  }
}
