import type { UserRow } from '@iaa/db'
import type { JSONSchema7, ModelMessage, ToolSet } from 'ai'
import { jsonSchema, tool } from 'ai'
import { z } from 'zod'

import type { Runtime } from '../../../runtime.ts'
import { ModelFailure } from './failure.ts'
import { objectsIn } from './json-in-text.ts'
import type { SessionOptions } from './session.ts'
import { openModel } from './session.ts'
import { askWhole } from './whole-reply.ts'

const TRIES = 2

export interface ObjectRequest<Value> extends SessionOptions {
  /** Our own words. */
  instructions: string
  /** The material to work on. Messages can hold pictures. */
  prompt: string | ModelMessage[]
  /** An object at its top, as a tool's input must be. */
  schema: z.ZodType<Value>
}

/**
 * Asks for a value that fits a schema. Servers ignore or refuse `response_format` and forced calls, so it offers one
 * tool, takes JSON in text as well, and sends a misfit back once. Rejects as `ModelSession.failureOf` says.
 */
export async function askForObject<Value>(
  runtime: Runtime,
  user: Pick<UserRow, 'id' | 'plan'>,
  { instructions, prompt, schema, ...options }: ObjectRequest<Value>,
): Promise<Value> {
  const inputSchema = jsonSchema(z.toJSONSchema(schema, { target: 'draft-7', io: 'input' }) as JSONSchema7)
  const messages: ModelMessage[] = typeof prompt === 'string' ? [{ role: 'user', content: prompt }] : [...prompt]
  using session = openModel(runtime, user, options)
  for (let tries = 0; tries < TRIES; tries++) {
    const { toolInputs, text } = await askWhole(session, {
      instructions: `${instructions}\n\nGive your answer by calling the tool "answer" once.`,
      messages,
      tools: { answer: tool({ description: 'Hands in the answer.', inputSchema }) } as ToolSet,
    })
    const offered = [...toolInputs, ...objectsIn(text).reverse()]
    const results = offered.map(value => schema.safeParse(value))
    const fit = results.find(result => result.success)
    if (fit) return fit.data
    const problem = results[0]?.error ? z.prettifyError(results[0].error) : 'It held no JSON object.'
    messages.push(
      { role: 'assistant', content: JSON.stringify(offered[0] ?? {}) },
      { role: 'user', content: `That answer does not fit the tool's schema. Call "answer" again.\n${problem}` },
    )
  }
  throw session.failureOf(new ModelFailure('empty'))
}
