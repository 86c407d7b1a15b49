import type { ToolField } from '@iaa/contracts'
import { tierLock } from '@iaa/contracts'
import { mapValues } from 'es-toolkit'
import { z } from 'zod'

import { modelKind } from '../../config/services.ts'
import { askForObject, defineAssistantTool, showResult, writeWithModel } from '../assistant/index.ts'
import { requireAccount } from '../instagram/index.ts'
import { dealCheck } from './built-in/deal-check.ts'
import { BUILT_IN_TOOLS } from './built-in/index.ts'
import { checkInputs, summarizeInputs } from './inputs.ts'

const MOST_CHOICES_LISTED = 6
// Its long form would go with every call, and `pricePackage` does its sums.
const OFFERED = BUILT_IN_TOOLS.filter(tool => tool !== dealCheck)
const INPUT_KEYS = OFFERED.flatMap(tool => tool.inputs.map(field => field.key))

function describeField({ key, choices = [] }: ToolField): string {
  const values = choices.slice(0, MOST_CHOICES_LISTED).map(choice => choice.value)
  return values.length > 0 ? `${key}: ${values.join('|')}${choices.length > values.length ? '|…' : ''}` : key
}

function named(id: string): (typeof OFFERED)[number] {
  return OFFERED.find(tool => tool.id === id)!
}

/** The built-in tools, for a chat reply. The run is part of the reply's credit, and leaves nothing in History. */
export const runBuiltInTool = defineAssistantTool({
  description: [
    "Runs one of the app's tools, and adds a button that opens it; nothing else of it is shown. Captions, pitches and plans are quicker to write yourself.",
    ...OFFERED.map(({ id, description, inputs }) => `${id}(${inputs.map(describeField).join(', ')}): ${description}`),
  ].join('\n'),
  input: z.object({
    id: z.enum(OFFERED.map(tool => tool.id)),
    inputs: z.object(Object.fromEntries(INPUT_KEYS.map(key => [key, z.coerce.string().optional()]))).default({}),
  }),
  activity: ({ id }) => `Running ${named(id).name}`,
  async run({ id, inputs: typed }, workspace) {
    const { runtime, user, scoped, catalog, signal, offers } = workspace
    const account = await requireAccount(runtime, user)
    const tool = named(id)
    if (tierLock(user.plan, tool)) return `${tool.name} is not in the creator's plan. Answer from the data instead.`
    const inputs = checkInputs(
      tool.inputs,
      mapValues(typed, value => catalog.post(value ?? '')?.id ?? value ?? ''),
    )
    summarizeInputs(tool.inputs, inputs, account)
    const result = await tool.run({
      account,
      now: scoped.now,
      inputs,
      previous: () => Promise.resolve(null),
      notes: () => Promise.resolve(workspace.notes),
      // These inputs are the model's words, and a note holds only the creator's.
      remember: () => Promise.resolve(null),
      model: modelKind(runtime),
      withoutModel: () => Promise.resolve(null),
      write: request => writeWithModel(runtime, { account, ...request, user, signal }),
      ask: request => askForObject(runtime, user, { ...request, signal }),
    })
    offers.push({ type: 'offer', label: `Open ${tool.name}`, opens: 'tool', toolId: id, values: inputs })
    return showResult(result, workspace)
  },
})
