import { randomUUID } from 'node:crypto'

import type { ChatMessage, ErrorBody, Note, Result, TypedInputs } from '@iaa/contracts'
import { figuresOf, toPlainText } from '@iaa/contracts'
import { ask, startThread } from '@iaa/driver/chat'
import { runTool } from '@iaa/driver/tools'
import { uniq } from 'es-toolkit'
import { FetchError } from 'ofetch'

import { readModelUsage } from '../../src/modules/assistant/index.ts'
import type { Case } from './files.ts'
import type { Session } from './session.ts'

interface Reply {
  status: 'done' | 'failed' | 'refused'
  text: string
  postIds: string[]
  figures: number[]
  answeredBy: Result['answeredBy'] | null
  unavailable: boolean
}

export interface CaseResult extends Reply {
  id: Case['id']
  ms: number
  modelCalls: number
  promptTokens: number
}

function describeResult(result: Result): Reply {
  const { blocks, answeredBy, isUnavailable = false } = result
  const marked = blocks.flatMap(figuresOf).filter(figure => figure.isAnswer)
  // A model's reply answers with the figures that its words state, not with the evidence shown under them.
  const lead = blocks.find(block => block.type !== 'note')
  const figures = lead?.type === 'prose' ? figuresOf(lead) : marked
  const postIds = uniq(blocks.flatMap(block => (block.type === 'posts' ? block.posts.map(post => post.id) : [])))
  return {
    status: 'done',
    text: toPlainText(result),
    postIds,
    figures: figures.map(figure => figure.value),
    answeredBy,
    unavailable: isUnavailable,
  }
}

function describeFailure(status: Reply['status'], text: string): Reply {
  return { status, text, postIds: [], figures: [], answeredBy: null, unavailable: false }
}

async function describe(request: Promise<Pick<ChatMessage, 'result' | 'failure'>>): Promise<Reply> {
  try {
    const { result, failure } = await request
    return result ? describeResult(result) : describeFailure('failed', failure ?? 'It gave no result.')
  } catch (error) {
    if (!(error instanceof FetchError)) throw error
    return describeFailure(
      [400, 404, 413].includes(error.status ?? 0) ? 'refused' : 'failed',
      (error.data as ErrorBody | undefined)?.message ?? error.message,
    )
  }
}

/** Sets the case up, and returns the request whose reply counts. */
async function prepare({ creator, socket }: Session, item: Case): Promise<() => Promise<Reply>> {
  // Cases stand alone, so none may inherit what another told the assistant.
  for (const { id } of (await creator.api<{ items: Note[] }>('/notes')).items)
    await creator.api(`/notes/${id}`, { method: 'DELETE' })
  if ('tool' in item)
    return () => describe(runTool(creator, encodeURIComponent(item.tool), item.inputs as TypedInputs, randomUUID()))
  const thread = await startThread(creator)
  const send = (text: string): Promise<Reply> => describe(ask(creator, socket, text, thread.id))
  for (const text of item.ask.slice(0, -1)) await send(text)
  return () => send(item.ask.at(-1)!)
}

export async function runCase(session: Session, item: Case): Promise<CaseResult> {
  const request = await prepare(session, item)
  const before = await readModelUsage(session.server.runtime)
  const startedAt = performance.now()
  const reply = await request()
  const ms = Math.round((performance.now() - startedAt) * 10) / 10
  const after = await readModelUsage(session.server.runtime)
  return {
    id: item.id,
    ...reply,
    ms,
    modelCalls: after.calls - before.calls,
    promptTokens: after.promptTokens - before.promptTokens,
  }
}
