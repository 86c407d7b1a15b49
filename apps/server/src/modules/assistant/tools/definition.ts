import type { Block, EvidenceStep, Note, Result } from '@iaa/contracts'
import type { LookUp, UserRow } from '@iaa/db'
import type { FilePart, JSONSchema7, ToolSet } from 'ai'
import { jsonSchema, tool } from 'ai'
import { mapValues, once, pick } from 'es-toolkit'
import { z } from 'zod'

import { Refusal } from '../../../http/refusal.ts'
import type { Runtime } from '../../../runtime.ts'
import { clip, describeBlocks, markAsData } from '../describe.ts'
import type { FigureCatalog } from '../figures/catalog.ts'
import type { ScopedAccount } from '../scoped-account.ts'

/** What the tools of one reply share. */
export interface ToolWorkspace {
  runtime: Runtime
  user: Pick<UserRow, 'id' | 'plan' | 'timeZone'>
  scoped: ScopedAccount
  catalog: FigureCatalog
  notes: Note[]
  signal: AbortSignal
  /** For "How I got this". */
  steps: EvidenceStep[]
  /** Buttons to show under the reply. */
  offers: Block[]
  /** To go with the model's next call, since a tool's result can only be text. Absent when none can be sent. */
  pictures?: FilePart[]
  /** The calls that a follow-up can make again. */
  lookUps: LookUp[]
}

export interface AssistantTool<Input = never> {
  description: string
  input: () => { schema: z.ZodType; described: JSONSchema7 }
  /** It only reads the stored account, so a follow-up can call it again. */
  isLookUp?: boolean
  /** What the creator sees while it runs. */
  activity: (input: Input) => string
  /** A `Refusal`'s message goes back to the model. */
  run: (input: Input, workspace: ToolWorkspace) => string | Promise<string>
}

/** The schema goes with every call, so it leaves out the bounds that a model is unlikely to pass. */
const UNSENT = ['additionalProperties', 'pattern', 'minimum', 'exclusiveMinimum', 'minLength', 'maxLength']

/** Descriptions without the API's type names, which would turn into references that model servers refuse. */
class DescriptionsOnly extends z.core.$ZodRegistry<{ description?: string }> {
  override get: z.core.$ZodRegistry<{ description?: string }>['get'] = schema =>
    pick(z.globalRegistry.get(schema) ?? {}, ['description'])
}

export function defineAssistantTool<Input>({
  input,
  ...rest
}: Omit<AssistantTool<Input>, 'input'> & { input: z.ZodType<Input> }): AssistantTool<Input> {
  const describe = (): JSONSchema7 =>
    z.toJSONSchema(input, {
      target: 'draft-7',
      io: 'input',
      metadata: new DescriptionsOnly(),
      override({ jsonSchema: node }) {
        UNSENT.forEach(key => delete node[key])
        if (node.maximum === Number.MAX_SAFE_INTEGER) delete node.maximum
      },
    }) as JSONSchema7
  return { ...rest, input: once(() => ({ schema: input, described: describe() })) }
}

/** A computed result as a tool's output. */
export function showResult({ blocks, evidence }: Result, { catalog, steps }: ToolWorkspace): string {
  steps.push(...evidence)
  return markAsData(describeBlocks(blocks, evidence, catalog))
}

/** What the model is told of a call, whether or not it worked. */
export async function callTool(
  { run }: AssistantTool,
  input: unknown,
  workspace: ToolWorkspace,
  mostTokens: number,
): Promise<{ text: string; hasWorked?: boolean }> {
  try {
    return { text: clip(await run(input as never, workspace), mostTokens), hasWorked: true }
  } catch (err) {
    if (err instanceof Refusal)
      return { text: clip(err.body.fields ? JSON.stringify(err.body.fields) : err.message, mostTokens) }
    if (!workspace.signal.aborted) workspace.runtime.log.error({ err }, "an assistant's tool failed")
    return { text: 'The tool failed. Answer without it, and say what you could not check.' }
  }
}

export function bindTools(
  tools: Record<string, AssistantTool>,
  workspace: ToolWorkspace,
  { mostTokens, onActivity }: { mostTokens: number; onActivity?: (label: string) => void },
): ToolSet {
  return mapValues(tools, (offered, name) =>
    tool({
      description: offered.description,
      inputSchema: jsonSchema<unknown>(offered.input().described, {
        validate(value) {
          const { data, error } = offered.input().schema.safeParse(value)
          return error ? { success: false, error: new Error(z.prettifyError(error)) } : { success: true, value: data }
        },
      }),
      async execute(input): Promise<string> {
        onActivity?.(offered.activity(input as never))
        const { text, hasWorked } = await callTool(offered, input, workspace, mostTokens)
        if (hasWorked && offered.isLookUp) workspace.lookUps.push({ name, input })
        return text
      },
    }),
  )
}
