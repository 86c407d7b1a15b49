import { z } from 'zod'

import { usageSchema } from './plans.ts'
import { postTileSchema } from './posts.ts'
import { resultSchema } from './result.ts'

const briefingSchema = z.object({
  /** Null for the free summary that stands in until the first briefing. */
  runId: z.uuid().nullable(),
  /** The day's news in a few words. */
  title: z.string(),
  isToday: z.boolean(),
  /** When it was made, in the user's zone, ready to show. */
  createdOn: z.string(),
  body: resultSchema,
})

export const homeSchema = z
  .object({
    /** Null while no Instagram account is connected. */
    username: z.string().nullable(),
    /** Null until the first sync has finished. */
    overview: z
      .object({
        briefing: briefingSchema,
        /** Followers, the engagement rate and the 30-day line. */
        standing: resultSchema,
        latestPosts: z.array(postTileSchema),
        /** In the user's zone, ready to show. */
        syncedOn: z.string(),
        /** Says what is missing, once syncs have stopped. */
        staleNotice: z.string().nullable(),
      })
      .nullable(),
    usage: usageSchema,
    unreadCount: z.int(),
  })
  .meta({ id: 'Home' })
export type Home = z.infer<typeof homeSchema>
