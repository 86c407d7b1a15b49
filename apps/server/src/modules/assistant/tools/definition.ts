import type { Block, EvidenceStep, Note, Result } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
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
  /** To go with the model's next call, since a tool's result can only be text. */
  pictures: FilePart[]
}

export interface AssistantTool<Input = never> {
  description: string
  input: () => { schema: z.ZodType; described: JSONSchema7 }
  /** What the creator sees while it runs. */
  activity: (input: Input) => string
  /** A `Refusal`'s message goes back to the model. */
  run: (input: Input, workspace: ToolWorkspace) => string | Promise<string>
}

/** The schema goes with every call, so it leaves out the bounds that only validation needs. */
const UNSENT = ['additionalProperties', 'pattern', 'minimum', 'exclusiveMinimum', 'minLength', 'maxLength', 'maxItems']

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

export function bindTools(
  tools: Record<string, AssistantTool>,
  workspace: ToolWorkspace,
  { mostTokens, onActivity }: { mostTokens: number; onActivity?: (label: string) => void },
): ToolSet {
  return mapValues(tools, ({ description, input, activity, run }) =>
    tool({
      description,
      inputSchema: jsonSchema<unknown>(input().described, {
        validate(value) {
          const { data, error } = input().schema.safeParse(value)
          return error ? { success: false, error: new Error(z.prettifyError(error)) } : { success: true, value: data }
        },
      }),
      async execute(checked): Promise<string> {
        onActivity?.(activity(checked as never))
        try {
          return clip(await run(checked as never, workspace), mostTokens)
        } catch (err) {
          if (err instanceof Refusal) return err.body.fields ? JSON.stringify(err.body.fields) : err.message
          if (!workspace.signal.aborted) workspace.runtime.log.error({ err }, "an assistant's tool failed")
          return 'The tool failed. Answer without it, and say what you could not check.'
        }
      },
    }),
  )
}
