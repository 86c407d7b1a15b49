import type { Account, QuestionContext } from '@iaa/analytics'
import { dataAgeStep, formatDate } from '@iaa/analytics'
import type { Block, EvidenceStep, Figure, PostCard, Scope } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import type { ModelMessage } from 'ai'

import type { Runtime } from '../../runtime.ts'
import { Dossier } from './dossier.ts'
import { briefOf, fetchAhead, joinResults, readAll } from './evidence.ts'
import type { Tally } from './figure-check/check.ts'
import { FigureCheck } from './figure-check/check.ts'
import { queriesForInstructions } from './instructions.ts'
import { Lens } from './lens.ts'
import { lookUpTool } from './look-up-tool.ts'
import type { Call } from './model/call.ts'
import { callModel, writerOf } from './model/call.ts'
import { ModelFailure } from './model/failure.ts'
import type { Turn } from './prompt.ts'
import { instructionsFor, messageFor, recentMessages } from './prompt.ts'

const MOST_REPLY_TOKENS = 1500
const MOST_CALLS = 4

export interface WritingRequest {
  user: Pick<UserRow, 'plan' | 'timeZone'>
  /** With null the model is told only what is passed here. */
  account: Account | null
  /** All of them, unless given. */
  scopes?: Scope[]
  /** Our own instructions. Never captions. */
  task: string
  /** The user's words. Their numbers pass the figure check. */
  request: string
  /** What the caller computed. Its figures pass the figure check. */
  evidence?: Block[]
  /** Captions and the like, sent as quoted data. */
  material?: Record<string, unknown>
  /** Fetches evidence for `request`, and offers the query engine as a tool. */
  mayLookUp?: boolean
  /** `request` is a custom tool's or automation's instructions, not a chat message, so nothing is fetched on a guess. */
  isInstructions?: boolean
  history?: Turn[]
  /** What "it" and "those" in the request refer to. */
  previous?: QuestionContext | null
  maxTokens?: number
  temperature?: number
  /** Aborting rejects with the signal's reason. */
  signal?: AbortSignal
  /** Gets the text piece by piece, after the figure check. */
  onText?: (text: string) => void
}

export interface Writing {
  /** Markdown, after the figure check. */
  text: string
  answeredBy: 'model' | 'stand-in'
  isCut: boolean
  tokens: number
  /** The computed figures that the text states, and the posts that it names or gives figures for. */
  figures: Figure[]
  posts: PostCard[]
  tally: Tally
  lookedUp: Block[]
  steps: EvidenceStep[]
}

/** Calls the model until it answers in words. The cap covers all the calls together. */
async function converse(runtime: Runtime, call: Call): Promise<Pick<Writing, 'isCut' | 'tokens'>> {
  const messages: ModelMessage[] = [...call.messages]
  let tokens = 0
  for (let calls = 1; calls <= MOST_CALLS; calls++) {
    let hasText = false
    const completion = await callModel(runtime, {
      ...call,
      messages,
      maxTokens: call.maxTokens - tokens,
      toolChoice: calls === MOST_CALLS ? 'none' : undefined,
      onText(text) {
        hasText ||= /[^\s\0]/.test(text)
        call.onText(text)
      },
    })
    tokens += completion.replyTokens
    // Some servers report `stop` after a tool call.
    const hasLookedUp = completion.messages.some(({ role }) => role === 'tool')
    const isCut = completion.finishReason === 'length' || (hasLookedUp && tokens >= call.maxTokens)
    if (hasText && (isCut || (completion.finishReason === 'stop' && !hasLookedUp))) return { isCut, tokens }
    if (isCut || !hasLookedUp) break
    messages.push(...completion.messages)
    if (hasText) call.onText('\n\n')
  }
  throw new ModelFailure('empty')
}

/** The one way to get words from the model. Rejects with a `ModelFailure` when there is no usable reply. Never call it inside a transaction. */
export async function writeWithModel(runtime: Runtime, request: WritingRequest): Promise<Writing> {
  const { user, account, history = [] } = request
  const now = runtime.clock.now().getTime()
  const lens = account && new Lens({ account, now }, request.scopes)
  const brief = lens ? briefOf(account, lens) : []
  const mayLookUp = lens && lens.scopes.length > 0 && request.mayLookUp
  const dossier = new Dossier(lens)
  const { facts } = dossier
  const fetched = !mayLookUp
    ? []
    : request.isInstructions
      ? readAll(lens, queriesForInstructions(lens, request.request))
      : fetchAhead(lens, request.request, request.previous)
  const evidence = dossier.present(fetched, request.evidence, request.material)
  facts.addBlocks([...brief, ...history.flatMap(turn => turn.reply.blocks)])
  for (const words of [request.request, ...history.map(turn => turn.question ?? '')]) facts.addGiven(words)

  const check = new FigureCheck(facts)
  let text = ''
  function show(checked: string): void {
    // The database refuses NUL and halves of surrogate pairs.
    const piece = (text ? checked : checked.trimStart()).replaceAll('\0', '').toWellFormed()
    text += piece
    if (piece) request.onText?.(piece)
  }

  const ending = await converse(runtime, {
    plan: user.plan,
    instructions: instructionsFor(request.task, formatDate(now, user.timeZone), brief),
    messages: [...recentMessages(history), messageFor(request.request, evidence)],
    tools: mayLookUp ? lookUpTool(query => dossier.lookUp(query)) : undefined,
    maxTokens: Math.min(request.maxTokens ?? Infinity, MOST_REPLY_TOKENS),
    temperature: request.temperature ?? 0.3,
    signal: request.signal,
    onText: piece => show(check.push(piece)),
  })
  show(check.end())

  const { blocks: lookedUp, evidence: steps } = joinResults(dossier.lookedUp)
  return {
    ...ending,
    text: text.trimEnd(),
    answeredBy: writerOf(runtime),
    figures: check.figures,
    posts: [...check.postIds].flatMap(id => facts.posts.get(id) ?? []),
    tally: check.tally,
    lookedUp,
    steps: [...steps, ...(lens && steps.length === 0 ? [dataAgeStep(account, now)] : [])],
  }
}
