import type { Account } from '@iaa/analytics'
import { dataAgeStep, formatDateTime, localTime, postCard, staleNotice, toIsoDate, weekdayName } from '@iaa/analytics'
import type { Block, EvidenceStep, Figure, PostCard, Scope } from '@iaa/contracts'
import { FIGURE_LINK } from '@iaa/contracts'
import type { ModelMessage } from 'ai'

import type { Runtime } from '../../runtime.ts'
import type { CurrentAccount } from '../instagram/index.ts'
import { listNotes } from '../notes/index.ts'
import type { Conversation } from './converse.ts'
import { converse } from './converse.ts'
import { clip, describeBlocks, markAsData } from './describe.ts'
import { FigureCatalog } from './figures/catalog.ts'
import type { LinkedReply } from './figures/linked-text.ts'
import { LinkedText } from './figures/linked-text.ts'
import { numbersIn } from './figures/untied.ts'
import type { Turn } from './history.ts'
import { recentMessages } from './history.ts'
import { writerOf } from './model/connection.ts'
import { ModelFailure } from './model/failure.ts'
import { openModel } from './model/session.ts'
import { askToTie, rulesFor } from './rules.ts'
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
/** In tokens. They shrink together for a model whose context is smaller than `context`. */
const BUDGETS = { context: 48_000, view: 8000, history: 4000, evidence: 4000, toolResult: 10_000 }

export interface WritingRequest {
  user: ToolWorkspace['user']
  /** With null the model is told only what is passed here. */
  account: CurrentAccount | null
  /** All of them, unless given. */
  scopes?: Scope[]
  /** Our own instructions. Never captions. */
  task: string
  /** The creator's words. A reply may repeat their numbers. */
  request: string
  /** What the caller computed. The model can cite its figures. */
  evidence?: Block[]
  /** Captions and the like, sent as quoted data. */
  material?: Record<string, unknown>
  /** Offers the tools that read the account. */
  mayLookUp?: boolean
  /** Offered beside them. */
  tools?: Record<string, AssistantTool>
  history?: Turn[]
  /** Of what the creator reads; 1,500 at most. */
  maxTokens?: number
  /** Nobody is waiting on a screen for it. */
  isBackground?: boolean
  /** Aborting rejects with the signal's reason. */
  signal?: AbortSignal
  /** Gets the markdown piece by piece, with the figures that it links so far. */
  onText?: (markdown: string, figures: Figure[]) => void
  onActivity?: (label: string) => void
}

export interface Writing extends Pick<LinkedReply, 'markdown' | 'figures' | 'charts' | 'followUps' | 'corrected'> {
  /** The markdown without its figures' links. */
  text: string
  answeredBy: 'model' | 'stand-in'
  isCut: boolean
  tokens: number
  /** The posts that it names. */
  posts: PostCard[]
  /** Sentences left out, since the model would not tie their numbers to a figure. */
  leftOut: number
  offers: Block[]
  steps: EvidenceStep[]
}

function quote(title: string, text: string, tokens: number): string {
  return text && `## ${title}\n${markAsData(clip(text, tokens))}`
}

function describeMaterial(material: Record<string, unknown> = {}): string {
  return Object.entries(material)
    .map(([name, value]) => `${name}: ${typeof value === 'string' ? value : JSON.stringify(value)}`)
    .join('\n')
}

function describeNow(now: number, timeZone: string, account: Account | null): string {
  const { weekday, day } = localTime(now, timeZone)
  const stale = account && staleNotice(account, now)
  const time = `${weekdayName(weekday)} ${toIsoDate(day)} (${formatDateTime(now, timeZone)}) in ${timeZone}`
  return `It is now ${time}.${stale ? ` The creator has been told: ${stale.text}` : ''}`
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

/** The one way to get words from the model. Rejects with a `ModelFailure` when there is no usable reply. Never call it inside a transaction. */
export async function writeWithModel(runtime: Runtime, request: WritingRequest): Promise<Writing> {
  const { user, account, history = [] } = request
  using session = openModel(runtime, user, request)
  const now = runtime.clock.now().getTime()
  const scale = Math.min(1, runtime.settings.AI_CONTEXT_TOKENS / BUDGETS.context)
  const scoped = account && new ScopedAccount({ account, now }, request.scopes)
  const view = scoped && viewOf(account, scoped, BUDGETS.view * scale)
  const catalog = new FigureCatalog(scoped, view?.catalog)
  const notes = scoped?.allows('profile') ? await listNotes(runtime, account!.connectionId) : []

  const gathered: Pick<ToolWorkspace, 'steps' | 'offers' | 'pictures'> = { steps: [], offers: [], pictures: [] }
  const offered = scoped && request.mayLookUp ? { ...readingTools(scoped), ...request.tools } : {}
  const hasTools = Object.keys(offered).length > 0
  const evidence = [
    quote('Computed for this request', describeBlocks(request.evidence ?? [], [], catalog), BUDGETS.evidence * scale),
    quote('Quoted text', describeMaterial(request.material), BUDGETS.evidence * scale),
  ].filter(Boolean)
  const messages: ModelMessage[] = [
    ...recentMessages(history, BUDGETS.history * scale, catalog),
    { role: 'user', content: [...evidence, request.request].join('\n\n') },
  ]
  const conversation: Conversation = {
    session,
    instructions: [
      rulesFor({ hasAccount: scoped !== null, hasTools }),
      request.task,
      quote("The creator's notes, in their words", describeNotes(notes), BUDGETS.evidence),
      view?.text && `# The account\n${view.text}`,
      describeNow(now, user.timeZone, account),
    ]
      .filter(Boolean)
      .join('\n\n'),
    messages,
    pictures: gathered.pictures,
    tools: hasTools
      ? bindTools(
          offered,
          { runtime, user, scoped: scoped!, catalog, notes, signal: session.signal, ...gathered },
          { mostTokens: BUDGETS.toolResult * scale, onActivity: request.onActivity },
        )
      : undefined,
  }

  const given = numbersIn([request.request, describeNotes(notes), ...history.map(turn => turn.question ?? '')])
  const newText = (): LinkedText =>
    new LinkedText(catalog, given, Math.min(request.maxTokens ?? Infinity, MOST_REPLY_TOKENS))
  let text = newText()
  let ending = await converse(conversation, text, markdown => request.onText?.(markdown, text.figures))
  const { untiedClaims } = text.finish()
  if (untiedClaims.length > 0 && !ending.isCut) {
    request.onActivity?.('Checking a figure')
    const again = newText()
    messages.push(...ending.messages, { role: 'user', content: askToTie(untiedClaims) })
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
    text: reply.markdown.replaceAll(new RegExp(String.raw`\[([^[\]]*)\]\(${FIGURE_LINK}\d+\)`, 'g'), '$1'),
    answeredBy: writerOf(runtime),
    isCut: ending.isCut,
    tokens: text.tokens,
    posts: posts.map(post => postCard(post, scoped!.account, ['reach'])),
    leftOut: leftOut.length,
    offers: gathered.offers,
    steps: [...gathered.steps, ...(account ? [dataAgeStep(account, now)] : [])],
  }
}
