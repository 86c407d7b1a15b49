import type { Query } from '@iaa/analytics'
import { querySchema } from '@iaa/analytics'
import type { JSONSchema7, ToolSet } from 'ai'
import { jsonSchema, tool } from 'ai'
import { z } from 'zod'

// The schema goes with every call, so it leaves out bounds that only validation needs, and fields that a second call can stand in for.
const DESCRIBED = z.toJSONSchema(querySchema.omit({ among: true, compare: true, contrast: true }), {
  target: 'draft-7',
  override: ({ jsonSchema: node }) =>
    ['pattern', 'minimum', 'maximum', 'exclusiveMinimum', 'minLength', 'maxLength', 'maxItems'].forEach(
      key => delete node[key],
    ),
}) as JSONSchema7

const inputSchema = jsonSchema<Query>(DESCRIBED, {
  validate(input) {
    const { data, error } = querySchema.safeParse(input)
    return data ? { success: true, value: data } : { success: false, error: new Error(z.prettifyError(error)) }
  },
})

/** The query engine as a model's tool. A query cannot name an account: it reads the one that `lookUp` is bound to. */
export function lookUpTool(lookUp: (query: Query) => string): ToolSet {
  return {
    query_account: tool({
      description:
        "Computes exact figures about this creator's account. Use it only for figures that the data given to you lacks.",
      inputSchema,
      execute: lookUp,
    }),
  }
}
