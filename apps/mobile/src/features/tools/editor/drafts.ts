import type { CustomTool, CustomToolDraft, Tool, ToolDetail } from '@iaa/contracts'
import { customToolSchema, NAME_LENGTH, nameKey, scopeSchema, toInputDrafts, visibleLength } from '@iaa/contracts'
import { attempt } from 'es-toolkit'
import type { UseFormReturn } from 'react-hook-form'

export type ToolForm = UseFormReturn<CustomToolDraft, unknown, CustomTool>

/** Each way of starting a tool keeps its own draft, so that starting another overwrites nothing. */
export const NEW_TOOL_DRAFTS = 'new-tool:'

export const BLANK_TOOL: CustomToolDraft = {
  name: '',
  description: '',
  instructions: '',
  scopes: ['profile', 'posts'],
  inputs: [],
}

export function draftOf({ name, description, inputs, custom }: ToolDetail): CustomToolDraft {
  return { ...BLANK_TOOL, name, description, ...custom, inputs: toInputDrafts(inputs) }
}

/** The draft with every field present, under a name that none of the creator's tools has. */
export function asNewTool(draft: CustomToolDraft, tools: Tool[]): CustomToolDraft {
  const taken = new Set(tools.filter(tool => tool.isCustom).map(tool => nameKey(tool.name)))
  let name = draft.name
  for (let copy = 2; taken.has(nameKey(name)); copy++) {
    const room = NAME_LENGTH.max - ` ${copy}`.length
    name = `${visibleLength(draft.name) > room ? [...draft.name].slice(0, room).join('').trim() : draft.name} ${copy}`
  }
  return { ...draft, name, inputs: draft.inputs?.map(input => ({ choices: [], isOptional: false, ...input })) }
}

/** The tool that the assistant proposes, from its offer's values. Nothing, if they are not a whole tool. */
export function toolFromOffer({
  scopes = '',
  inputs = '[]',
  ...words
}: Partial<Record<string, string>>): CustomToolDraft | undefined {
  const [, parsedInputs] = attempt(() => JSON.parse(inputs))
  return customToolSchema.safeParse({ ...words, scopes: scopes.match(/\w+/g) ?? [], inputs: parsedInputs }).data
}

/** A chat message as a tool. It sees what chat saw, and is named by the message's first words. */
export function toolFromMessage(message: string): CustomToolDraft {
  const opening = [...message.trim().split(/[.?!\n。？！]/)[0]!]
  const fitting = opening.slice(0, NAME_LENGTH.max).join('')
  const name = opening.length > NAME_LENGTH.max ? fitting.replace(/\s+\S*$/, '') : fitting
  return {
    ...BLANK_TOOL,
    name: name.replace(/^./u, first => first.toUpperCase()),
    instructions: message,
    scopes: scopeSchema.options,
  }
}
