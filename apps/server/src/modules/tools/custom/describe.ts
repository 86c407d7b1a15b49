import { say } from '@iaa/analytics'
import type { Block, CustomTool } from '@iaa/contracts'
import { customToolSchema, INSTRUCTIONS_LENGTH, SCOPE_WORDS, TOOL_MAKER_ID } from '@iaa/contracts'

import { tryModel } from '../built-in/shared/model-part.ts'
import type { ToolContext, ToolDefinition, ToolOutcome } from '../definition.ts'

const SCOPES = Object.entries(SCOPE_WORDS).map(([scope, { detail }]) => `${scope}: ${detail}.`)

const INSTRUCTIONS = `An Instagram creator describes a tool that they want to reuse. Fill in its editor, in the \
language that they write in. If you get several of their chat messages, the last is what the tool should do, and the \
earlier ones only say what it refers to.
- name: two to four words. description: one short line.
- instructions: what they would tell an assistant that already knows their account and voice, in the first person and \
standing alone: the job, the data to use, and the form and length of the result. Name each input as {Label}.
- inputs: only what changes from run to run, often none. Leave out "key". A "post" input picks one of their posts, and \
a "choice" needs choices.
- scopes: those that the job needs. ${SCOPES.join(' ')}`

/** A button that opens the editor with this tool filled in. */
export function toolOffer({ scopes, inputs, ...words }: CustomTool): Block {
  return {
    type: 'offer',
    label: `Review “${words.name}”`,
    opens: 'toolEditor',
    values: { ...words, scopes: scopes.join(','), inputs: JSON.stringify(inputs) },
  }
}

async function run(context: ToolContext): Promise<ToolOutcome> {
  const description = context.inputs.description!
  const { value: tool, shortfall } = await tryModel(context, 'Your own words will be its instructions.', () =>
    context.ask({ instructions: INSTRUCTIONS, prompt: description, schema: customToolSchema }),
  )
  if (tool)
    return {
      blocks: [{ type: 'heading', text: tool.name }, say`${tool.instructions}`, toolOffer(tool)],
      evidence: [{ label: 'Written by', detail: 'A model. Nothing is saved until you save it in the editor' }],
      answeredBy: 'model',
    }
  const values = { instructions: description }
  return {
    blocks: [shortfall.notice, { type: 'offer', label: 'Open the editor', opens: 'toolEditor', values }],
    evidence: [],
    answeredBy: 'analyst',
    isFree: true,
  }
}

/** Runs like any tool, but is reached from New tool and is not listed. */
export const toolMaker: ToolDefinition = {
  id: TOOL_MAKER_ID,
  name: 'Describe a tool',
  description: 'The assistant drafts its name, instructions and inputs for you to review.',
  group: 'custom',
  tier: 'basic',
  inputs: [
    {
      key: 'description',
      label: 'What should it do?',
      type: 'text',
      isLong: true,
      isOneOff: true,
      maxLength: INSTRUCTIONS_LENGTH.max,
      placeholder: 'Turn one of my posts into a five-slide story with a poll',
    },
  ],
  run,
}
