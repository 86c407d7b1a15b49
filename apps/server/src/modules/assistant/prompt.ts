import { formatDateTime, localTime, staleNotice, toIsoDate, weekdayName } from '@iaa/analytics'
import type { Block, Note } from '@iaa/contracts'
import type { ModelMessage } from 'ai'
import { compact, mapValues } from 'es-toolkit'

import { clip, describeBlocks, markAsData } from './describe.ts'
import type { FigureCatalog } from './figures/catalog.ts'
import type { Turn } from './history.ts'
import { recentMessages } from './history.ts'
import { rulesFor } from './rules.ts'
import type { ScopedAccount } from './scoped-account.ts'
import { describeNotes } from './tools/notes.ts'

const FULL_CONTEXT = 48_000
const BUDGETS = { view: 8000, history: 4000, lookUps: 4000, evidence: 4000, toolResult: 10_000 }

export interface PromptParts {
  /** Our own instructions. Never captions. */
  task: string
  /** The creator's words. A reply may repeat their numbers. */
  request: string
  /** What the caller computed. The model can cite its figures. */
  evidence?: Block[]
  /** Captions and the like, sent as quoted data. */
  material?: Record<string, unknown>
  history?: Turn[]
}

interface PromptSetting {
  scoped: ScopedAccount
  view: string
  /** Already marked as data. */
  lookedUp: string
  notes: Note[]
  catalog: FigureCatalog
  hasTools: boolean
  budgets: typeof BUDGETS
}

/** In tokens. They shrink together for a model with a small context. */
export function budgetsFor(contextTokens: number): typeof BUDGETS {
  return mapValues(BUDGETS, tokens => tokens * Math.min(1, contextTokens / FULL_CONTEXT))
}

function quote(title: string, text: string, tokens: number): string {
  return text && `## ${title}\n${markAsData(clip(text, tokens))}`
}

function describeMaterial(material: Record<string, unknown>): string {
  return Object.entries(material)
    .map(([name, value]) => `${name}: ${typeof value === 'string' ? value : JSON.stringify(value)}`)
    .join('\n')
}

function describeNow({ account, now }: ScopedAccount): string {
  const { timeZone } = account
  const { weekday, day } = localTime(now, timeZone)
  const stale = staleNotice(account, now)
  const time = `${weekdayName(weekday)} ${toIsoDate(day)} (${formatDateTime(now, timeZone)}) in ${timeZone}`
  return `It is now ${time}.${stale ? ` The creator has been told: ${stale.text}` : ''}`
}

/** What changes least comes first, since model servers cache a prompt's opening. */
export function composePrompt(
  { task, request, evidence = [], material = {}, history = [] }: PromptParts,
  { scoped, view, lookedUp, notes, catalog, hasTools, budgets }: PromptSetting,
): { instructions: string; messages: ModelMessage[] } {
  const instructions = compact([
    rulesFor(hasTools),
    task,
    quote("The creator's notes, in their words", describeNotes(notes), BUDGETS.evidence),
    view && `# The account\n${view}`,
    describeNow(scoped),
  ])
  const message = compact([
    lookedUp && `## What you looked up for your earlier replies\n${lookedUp}`,
    quote('Computed for this request', describeBlocks(evidence, [], catalog), budgets.evidence),
    quote('Quoted text', describeMaterial(material), budgets.evidence),
    request,
  ])
  return {
    instructions: instructions.join('\n\n'),
    messages: [...recentMessages(history, budgets.history, catalog), { role: 'user', content: message.join('\n\n') }],
  }
}
