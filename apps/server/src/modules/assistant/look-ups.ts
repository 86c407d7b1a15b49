import type { LookUp } from '@iaa/db'
import { uniqBy } from 'es-toolkit'
import { estimateTokenCount } from 'tokenx'

import { clip, markAsData } from './describe.ts'
import type { Turn } from './history.ts'
import type { AssistantTool, ToolWorkspace } from './tools/definition.ts'
import { callTool } from './tools/definition.ts'

const MOST_REPEATED = 6
const INPUT_TOKENS = 150
/** Less would cut a result before it said anything. */
const LEAST_TOKENS = 200

/**
 * What a thread's earlier replies looked up, the latest first and as much as fits. The calls are made again, since the
 * ids in their old results meant something only in those replies.
 */
export async function repeatLookUps(
  history: Turn[],
  tools: Record<string, AssistantTool>,
  workspace: ToolWorkspace,
  tokens: number,
): Promise<string> {
  // A sync can bring a new post, after which "p3" is another one.
  const current = history.filter(turn => turn.repliedAt >= workspace.scoped.account.syncedAt)
  const calls = uniqBy(
    current.toReversed().flatMap((turn): LookUp[] => turn.lookUps),
    call => JSON.stringify(call),
  ).slice(0, MOST_REPEATED)

  const parts: string[] = []
  let room = tokens
  for (const [index, { name, input }] of calls.entries()) {
    const tool = tools[name]
    const checked = tool?.input().schema.safeParse(input)
    if (!tool || !checked?.success || room < LEAST_TOKENS) continue
    const share = Math.max(LEAST_TOKENS, room / (calls.length - index))
    const { text } = await callTool(tool, checked.data, { ...workspace, pictures: undefined }, share)
    const part = `${markAsData(clip(`${name} ${JSON.stringify(input)}`, INPUT_TOKENS))}\n${text}`
    parts.push(part)
    room -= estimateTokenCount(part)
  }
  return parts.join('\n\n')
}
