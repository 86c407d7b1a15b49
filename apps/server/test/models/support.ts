import { randomUUID } from 'node:crypto'

import { isStepCount, streamText, tool } from 'ai'
import { onTestFinished } from 'vitest'
import { z } from 'zod'

import { openModel } from '../../src/modules/assistant/model/session.ts'

export const LOOK_UP = { toolCalls: [{ name: 'look_up', input: { about: 'likes' } }] }
export const refusal = (status, error, headers) => ({ refusal: { status, body: { error }, headers } })

/** For one test, the server's model has this name. By default it is one that the server knows nothing about yet. */
export function setModel({ runtime, simulators }, name = randomUUID(), settings = {}) {
  const before = { model: runtime.services.model, settings: { ...runtime.settings } }
  runtime.services.model = { ...before.model, name, isStandIn: false }
  Object.assign(runtime.settings, settings)
  simulators.model.configure({ firstTokenMs: 0, tokensPerSecond: 1e6 })
  onTestFinished(() => {
    runtime.services.model = before.model
    for (const key of Object.keys(settings)) runtime.settings[key] = before.settings[key]
    simulators.model.reset()
  })
}

/** Runs the SDK's loop on a session, with one tool. */
export async function converse({ runtime }, options = {}) {
  using session = openModel(runtime, { id: randomUUID(), plan: 'free' })
  const outcome = { pieces: [], lookUps: [] }
  const lookUp = tool({
    inputSchema: z.strictObject({ about: z.string() }),
    execute: ({ about }) => outcome.lookUps.push(about) && 'Forty-two',
  })
  const { stream } = streamText({
    model: session.model,
    abortSignal: session.signal,
    instructions: 'Be brief.',
    messages: [{ role: 'user', content: 'My secret glaze recipe' }],
    tools: { look_up: lookUp },
    stopWhen: isStepCount(3),
    maxRetries: 0,
    onError: () => {},
    ...options,
  })
  for await (const part of stream) {
    if (part.type === 'error' || part.type === 'abort') outcome.failure ??= session.failureOf(part.error).kind
    if (part.type === 'text-delta') outcome.pieces.push(part.text)
    if (part.type === 'finish') outcome.ending = part.finishReason
  }
  return { ...outcome, text: outcome.pieces.join('') }
}

export const logged = ({ logLines, runtime }, message) =>
  logLines
    .map(line => JSON.parse(line))
    .filter(({ msg, model }) => msg === message && model === runtime.services.model.name)
