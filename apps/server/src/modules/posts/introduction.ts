import type { Post } from '@iaa/analytics'
import { answerQuery, excerptOf, staleNotice, withNotice } from '@iaa/analytics'
import type { Result } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { compact } from 'es-toolkit'

import { modelKind } from '../../config/services.ts'
import type { Runtime } from '../../runtime.ts'
import { requireAccount } from '../instagram/index.ts'
import { requirePost } from './details.ts'

const FOR_A_MODEL = ['What explains its result?', 'What are people saying under it?', 'Suggest a follow-up post']

function dataQuestions({ reach, saves, engagement }: Post): string[] {
  return compact([
    reach !== null && 'What was its reach?',
    saves !== null && 'How many saves did it get?',
    engagement !== null && 'What was its engagement rate?',
  ])
}

/** What a chat about a post opens with. */
export async function introducePost(
  runtime: Runtime,
  user: UserRow,
  id: string,
): Promise<{ title: string; result: Result; createdAt: Date }> {
  const account = await requireAccount(runtime, user)
  const post = requirePost(account, id)
  const now = runtime.clock.now().getTime()
  const answer = answerQuery(account, { ask: 'list', filter: { postIds: [id] } }, now)
  const followUps = modelKind(runtime) === 'connected' ? FOR_A_MODEL : dataQuestions(post)
  const result = withNotice({ ...answer, followUps }, staleNotice(account, now))
  return { title: `“${excerptOf(post)}”`, result, createdAt: new Date(now) }
}
