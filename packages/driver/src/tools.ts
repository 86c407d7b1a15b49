import type { ToolOutput, TypedInputs } from '@iaa/contracts'

import type { Creator } from './creator.ts'

/** Runs a tool and waits for its output. */
export function runTool(
  { api }: Creator,
  toolId: string,
  inputs: TypedInputs = {},
  requestId?: string,
): Promise<ToolOutput> {
  return api(`/tools/${toolId}/run`, { method: 'POST', body: { inputs, requestId } })
}
