import { dataAgeStep, postCard } from '@iaa/analytics'
import type { Block, EvidenceStep, Figure, PostCard, Scope } from '@iaa/contracts'
import type { LookUp } from '@iaa/db'
import type { FilePart } from 'ai'

import type { Runtime } from '../../runtime.ts'
import type { CurrentAccount } from '../instagram/index.ts'
import { listNotes } from '../notes/index.ts'
import type { Conversation } from './converse.ts'
import { converse } from './converse.ts'
import { FigureCatalog } from './figures/catalog.ts'
import type { LinkedReply } from './figures/linked-text.ts'
import { LinkedText } from './figures/linked-text.ts'
import { numbersIn } from './figures/untied.ts'
import { repeatLookUps } from './look-ups.ts'
import { writerOf } from './model/connection.ts'
import { ModelFailure } from './model/failure.ts'
import { LEAST_CONTEXT_FOR_TOOLS } from './model/least-context.ts'
import { openModel } from './model/session.ts'
import type { PromptParts } from './prompt.ts'
import { budgetsFor, composePrompt } from './prompt.ts'
import { askToTie } from './rules.ts'
import { ScopedAccount } from './scoped-account.ts'
import { calculate } from './tools/calculate.ts'
import type { AssistantTool, ToolWorkspace } from './tools/definition.ts'
import { bindTools } from './tools/definition.ts'
import { findPosts } from './tools/find-posts.ts'
import { describeNotes } from './tools/notes.ts'
import { queryAccount } from './tools/query-account.ts'
import { readOtherAccount } from './tools/read-other-account.ts'
import { readPosts } from './tools/read-posts.ts'
import { viewOf } from './view/view.ts'

const MOST_REPLY_TOKENS = 1500

export interface WritingRequest extends PromptParts {
  user: ToolWorkspace['user']
  account: CurrentAccount
  /** All of them, unless given. */
  scopes?: Scope[]
  /** Offers the tools that read the account. */
  mayLookUp?: boolean
  /** Offered beside them. */
  tools?: Record<string, AssistantTool>
  /** Nobody is waiting on a screen for it. */
  isBackground?: boolean
  /** Aborting rejects with the signal's reason. */
  signal?: AbortSignal
  /** Gets the markdown piece by piece, with the figures that it links so far. */
  onText?: (markdown: string, figures: Figure[]) => void
  onActivity?: (label: string) => void
}

export interface Writing extends Pick<LinkedReply, 'markdown' | 'figures' | 'charts' | 'followUps' | 'corrected'> {
  answeredBy: 'model' | 'stand-in'
  isCut: boolean
  tokens: number
  /** The posts that it names. */
  posts: PostCard[]
  /** Sentences left out, since the model would not tie their numbers to a figure. */
  leftOut: number
  offers: Block[]
  steps: EvidenceStep[]
  lookUps: LookUp[]
}

function readingTools(scoped: ScopedAccount): Record<string, AssistantTool> {
  if (scoped.scopes.length === 0) return {}
  return {
    query_account: queryAccount,
    calculate,
    ...(scoped.allows('posts') && {
      find_posts: findPosts,
      read_posts: readPosts,
      read_other_account: readOtherAccount,
    }),
  }
}

/**
 * The one way to get words from the model. Rejects with a `ModelFailure` when there is no usable reply.
 * Never call it inside a transaction.
 */
export async function writeWithModel(runtime: Runtime, request: WritingRequest): Promise<Writing> {
  const { user, account, history = [], onActivity } = request
  using session = openModel(runtime, user, request)
  const budgets = budgetsFor(runtime.settings.AI_CONTEXT_TOKENS)
  const scoped = new ScopedAccount({ account, now: runtime.clock.now().getTime() }, request.scopes)
  const view = viewOf(account, scoped, budgets.view)
  const catalog = new FigureCatalog(scoped, view.catalog)
  const notes = scoped.allows('profile') ? await listNotes(runtime, account.connectionId) : []
  const { signal } = session
  const pictures: FilePart[] = []
  const workspace: ToolWorkspace = {
    runtime,
    user,
    scoped,
    catalog,
    notes,
    signal,
    steps: [],
    offers: [],
    pictures,
    lookUps: [],
  }

  const hasRoomForTools = runtime.settings.AI_CONTEXT_TOKENS >= LEAST_CONTEXT_FOR_TOOLS
  const offered = request.mayLookUp && hasRoomForTools ? { ...readingTools(scoped), ...request.tools } : {}
  const hasTools = Object.keys(offered).length > 0
  const lookedUp = await repeatLookUps(history, offered, workspace, budgets.lookUps)
  const conversation: Conversation = {
    ...composePrompt(request, { scoped, view: view.text, lookedUp, notes, catalog, hasTools, budgets }),
    session,
    pictures,
    tools: hasTools ? bindTools(offered, workspace, { mostTokens: budgets.toolResult, onActivity }) : undefined,
  }

  const given = numbersIn([request.request, describeNotes(notes), ...history.map(turn => turn.question ?? '')])
  const newText = (): LinkedText => new LinkedText(catalog, given, MOST_REPLY_TOKENS)
  let text = newText()
  let ending = await converse(conversation, text, markdown => request.onText?.(markdown, text.figures))
  const { untiedClaims } = text.finish()
  if (untiedClaims.length > 0 && !ending.isCut) {
    onActivity?.('Checking a figure')
    const again = newText()
    conversation.messages.push(...ending.messages, { role: 'user', content: askToTie(untiedClaims) })
    try {
      ending = await converse(conversation, again)
      text = again
    } catch (error) {
      // The first draft still serves, without those sentences.
      if (!(error instanceof ModelFailure)) throw error
    }
  }

  const { posts, untiedClaims: leftOut, ...reply } = text.finish()
  if (!reply.markdown && leftOut.length === 0) throw new ModelFailure('empty')
  return {
    ...reply,
    answeredBy: writerOf(runtime),
    isCut: ending.isCut,
    tokens: text.tokens,
    posts: posts.map(post => postCard(post, scoped.account, ['reach'])),
    leftOut: leftOut.length,
    offers: workspace.offers,
    lookUps: workspace.lookUps,
    steps: [...workspace.steps, dataAgeStep(account, scoped.now)],
  }
}
