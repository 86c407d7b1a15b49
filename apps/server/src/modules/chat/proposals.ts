import type { Block } from '@iaa/contracts'
import { customToolSchema, instructionsSchema, nameSchema, triggerInputSchema } from '@iaa/contracts'
import { z } from 'zod'

import type { AssistantTool, ToolWorkspace } from '../assistant/index.ts'
import { defineAssistantTool } from '../assistant/index.ts'
import { automationOffer } from '../automations/index.ts'
import { toolOffer } from '../tools/index.ts'

function offer(block: Block, { offers }: ToolWorkspace): string {
  offers.push(block)
  return 'A button under your reply opens the editor, filled in. Nothing is set up until the creator saves it there.'
}

export const PROPOSAL_TOOLS: Record<string, AssistantTool> = {
  propose_automation: defineAssistantTool({
    description:
      'Proposes a recurring message or an alert, written by you from the account each time. ' +
      'Making one needs Pro or Elite. A daily briefing and growth tracking are built in.',
    input: z.object({ name: nameSchema, trigger: triggerInputSchema, instructions: instructionsSchema }),
    activity: () => 'Preparing an automation',
    run: (draft, workspace) => offer(automationOffer(draft), workspace),
  }),
  propose_tool: defineAssistantTool({
    description: 'Proposes a reusable tool, when the creator asks for one. Its instructions name an input as {Label}.',
    input: customToolSchema,
    activity: () => 'Preparing a tool',
    run: (tool, workspace) => offer(toolOffer(tool), workspace),
  }),
}
