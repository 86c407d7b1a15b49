import type { Result } from '@iaa/contracts'
import type { LookUp } from '@iaa/db'
import type { ModelMessage } from 'ai'
import { estimateTokenCount } from 'tokenx'

import { clip, describeBlocks, markAsData } from './describe.ts'
import type { FigureCatalog } from './figures/catalog.ts'

/** An earlier question and its reply. A thread that is about a result opens with no question. */
export interface Turn {
  question: string | null
  /** Null if it failed. */
  reply: Result | null
  repliedAt: number
  lookUps: LookUp[]
}

/** Computed blocks can quote a bio or a caption, so they stay data when they come back as something that we said. */
function describeReply(reply: Result | null, catalog: FigureCatalog): string {
  if (!reply) return '(This reply failed.)'
  return reply.blocks
    .map(block => {
      const text = describeBlocks([block], block.type === 'prose' ? [] : reply.evidence, catalog)
      return block.type === 'prose' ? text : markAsData(text)
    })
    .join('\n')
}

/** The latest turns that fit, as strictly alternating messages, which some chat templates insist on. */
export function recentMessages(history: Turn[], tokens: number, catalog: FigureCatalog): ModelMessage[] {
  const messages: ModelMessage[] = []
  let room = tokens
  for (const { question, reply } of history.toReversed()) {
    const asked = clip(question ?? 'Show me this result.', tokens / 3)
    const answered = clip(describeReply(reply, catalog), tokens / 2)
    room -= estimateTokenCount(asked + answered)
    if (room < 0) break
    messages.unshift({ role: 'user', content: asked }, { role: 'assistant', content: answered })
  }
  return messages
}
