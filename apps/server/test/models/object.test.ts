import { afterEach, expect, it } from 'vitest'
import { z } from 'zod'

import { askForObject } from '../../src/modules/assistant/index.ts'
import { serveForTests } from '../support/server.ts'

const { runtime, simulators } = await serveForTests()
const { model } = simulators
const schema = z.object({ topic: z.enum(['bread', 'clay']), count: z.int().default(1) })
const ask = signal =>
  askForObject(runtime, { id: 'a', plan: 'free' }, { instructions: 'Label it.', prompt: 'A loaf', schema, signal })

afterEach(() => model.reset())

it.each([
  ['a tool call', { toolCalls: [{ name: 'answer', input: { topic: 'bread' } }] }],
  ['bare JSON', { text: '{"topic": "bread"}' }],
  ['JSON in a fence, among prose', { text: 'A 9" loaf, so:\n```json\n{"topic": "bread"}\n```\nEnjoy {it}.' }],
  ['JSON after reasoning', { text: '<think>{"topic": "clay"}?</think>{"topic": "bread"}' }],
  ['a call written as text', { text: '<tool_call>{"name": "answer", "arguments": {"topic": "bread"}}</tool_call>' }],
])('reads %s', async (_, cue) => {
  model.script(cue)
  expect(await ask()).toEqual({ topic: 'bread', count: 1 })
  expect(model.requests).toHaveLength(1)
})

it('sends a misfit back with what was wrong', async () => {
  model.script({ toolCalls: [{ name: 'answer', input: { topic: 'cake' } }] }, { text: '{"topic": "clay"}' })
  expect(await ask()).toMatchObject({ topic: 'clay' })
  expect(model.requests[1].prompt).toMatch(/cake[\s\S]*at topic/)
})

it('fails after two misfits', async () => {
  await expect(ask()).rejects.toMatchObject({ kind: 'empty' })
  expect(model.requests).toHaveLength(2)
})

it("rejects with the caller's reason when it is given up", async () => {
  model.script({ pausesAfter: '' })
  await expect(ask(AbortSignal.timeout(100))).rejects.toMatchObject({ name: 'TimeoutError' })
})

it('fails when the stream breaks, whatever came before', async () => {
  model.script({ text: 'Here: {"topic": "bread"}', failure: 'connectionCut' })
  await expect(ask()).rejects.toMatchObject({ kind: 'unreachable' })
})
