import { uniqBy } from 'es-toolkit'
import { z } from 'zod'

import type { GraphClient } from './client.ts'
import { graphId, graphTime, nextCursor, optionalCount, optionalText } from './shapes.ts'

const PAGE_SIZE = 50
const MOST_PAGES = 5
const FIELDS = 'id,text,timestamp,username,like_count,hidden,replies{username}'

export interface ListedComment {
  id: string
  text: string
  postedAt: Date
  likes: number | null
  isAnswered: boolean
}

const commentSchema = z.object({
  id: graphId,
  text: optionalText,
  timestamp: graphTime,
  username: optionalText,
  like_count: optionalCount,
  hidden: z.boolean().catch(false),
  replies: z.object({ data: z.array(z.object({ username: optionalText })) }).catch({ data: [] }),
})
const pageSchema = z.object({ data: z.array(commentSchema), paging: nextCursor })

/** Other people's newest visible comments. Names are read only to tell which words are the creator's, and go no further. */
export async function readComments(graph: GraphClient, postId: string, creator: string): Promise<ListedComment[]> {
  const comments: z.infer<typeof commentSchema>[] = []
  let after: string | null = null
  for (let pages = 0; pages < MOST_PAGES && (pages === 0 || after); pages++) {
    const page: z.infer<typeof pageSchema> = await graph.get(
      `${postId}/comments`,
      { fields: FIELDS, limit: PAGE_SIZE, after },
      pageSchema,
    )
    comments.push(...page.data)
    after = page.paging
  }
  return uniqBy(comments, comment => comment.id).flatMap(
    ({ id, text, timestamp, username, like_count, hidden, replies }) => {
      if (!text || hidden || username === creator) return []
      const isAnswered = replies.data.some(reply => reply.username === creator)
      return { id, text, postedAt: timestamp, likes: like_count, isAnswered }
    },
  )
}
