import { labelsInUse } from '@iaa/analytics'

import { modelKind } from '../../config/services.ts'
import type { Runtime } from '../../runtime.ts'
import { ModelFailure } from '../assistant/index.ts'
import { loadAccount, readLabelSources, storeModelLabels } from '../instagram/index.ts'
import { findUser } from '../users/index.ts'
import { askForLabels } from './ask.ts'

/** Older posts stay without a model's labels. */
const MOST_LABELLED = 1000
const LARGEST_BATCH = 100
/** With its share of the answer, and in a script that takes a token for each character. */
const TOKENS_PER_POST = 320
/** Recent posts that fitted no subject are shown again beside new ones, so that a new series can get its name. */
const MOST_SHOWN_AGAIN = 20

/** Labels the newest posts that no model has read. Returns whether more are waiting. */
async function labelNextBatch(runtime: Runtime, userId: string): Promise<boolean> {
  const user = await findUser(runtime, userId)
  const account = user && (await loadAccount(runtime, user))
  if (!account) return false

  const { connectionId, profile } = account
  const posts = account.posts.slice(0, MOST_LABELLED).filter(post => post.caption?.trim())
  const sources = await readLabelSources(
    runtime,
    connectionId,
    posts.map(post => post.id),
  )
  const unread = posts.filter(post => !sources.get(post.id)?.byModel)
  if (unread.length === 0) return false

  const size = Math.min(LARGEST_BATCH, Math.floor(runtime.settings.AI_CONTEXT_TOKENS / TOKENS_PER_POST))
  const unplaced = posts.slice(0, LARGEST_BATCH).filter(post => sources.get(post.id)?.byModel?.subject === null)
  const batch = [...unread, ...unplaced.slice(0, MOST_SHOWN_AGAIN)].slice(0, size)
  const given = Array.from(sources.values(), ({ byModel, byCreator }) => ({ labels: { ...byModel, ...byCreator } }))
  const lists = { subjects: labelsInUse(given, 'subject'), hooks: labelsInUse(given, 'hook') }
  const labels = await askForLabels(runtime, user, { biography: profile.biography, posts: batch, ...lists })
  await storeModelLabels(runtime, { userId, connectionId }, labels)
  return unread.length > size
}

export async function labelPosts(runtime: Runtime, userId: string): Promise<void> {
  // Not `canWrite`: a scripted stand-in's cues are meant for replies.
  let hasMore = modelKind(runtime) === 'connected'
  try {
    while (hasMore) hasMore = await labelNextBatch(runtime, userId)
  } catch (error) {
    // The model's failure has been logged, and the next sync tries again.
    if (!(error instanceof ModelFailure) || error.kind === 'restarting') throw error
  }
}
