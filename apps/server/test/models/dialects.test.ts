import { ask } from '@iaa/driver/chat'
import { openSocket } from '@iaa/driver/creator'
import { runTool } from '@iaa/driver/tools'
import { DIALECTS } from '@iaa/simulators/model'
import { afterAll, describe, expect, it } from 'vitest'
import { z } from 'zod'

import { askForObject } from '../../src/modules/assistant/index.ts'
import { serveForTests } from '../support/server.ts'
import { setModel } from './support.ts'

const server = await serveForTests()
const { model } = server.simulators
const creator = await server.signIn({ plan: 'elite', account: 'newcomer' })
const socket = await openSocket(creator)
afterAll(() => socket.close())

const post = (path, body) => creator.api(path, { method: 'POST', body })
const instructions = 'Write a poem about my week.'
const tool = await post('/tools', { name: 'Poem', instructions, scopes: ['profile', 'posts', 'insights'] })
const trigger = { type: 'weekly', weekday: 1, time: '09:00' }
const automation = await post('/automations', { name: 'Poem', instructions, trigger, delivery: 'both' })

// Longer than what a thinking model would leave of 1,500 tokens.
const POEM = `${'Crumb by crumb, we rise. '.repeat(50)}The end.`
const WAYS_IN = {
  'a chat': async () => (await ask(creator, socket, instructions)).result,
  'a tool': async () => (await runTool(creator, tool.id)).result,
  'an automation': async () => {
    const run = await post(`/automations/${automation.id}/run`, {})
    await server.advance(0)
    return (await creator.api(`/automations/runs/${run.id}`)).output
  },
}

// No request can mend a context that is too small, so that dialect is the doctor's to find.
const names = Object.keys(DIALECTS).filter(name => !DIALECTS[name].contextTokens)

describe.each(names)('on %s', name => {
  it.each(Object.keys(WAYS_IN))('%s looks a figure up and gets the whole answer, and nothing else', async way => {
    setModel(server, name)
    model.script({ toolCalls: [{ name: 'query_account', input: { ask: 'followers' } }] }, { text: POEM })
    const result = await WAYS_IN[way]()
    expect(result.blocks.filter(({ type }) => type === 'prose')).toMatchObject([{ markdown: POEM }])
    expect(result.isCut).toBeFalsy()
    expect(model.requests.at(-1).messages.at(-1).content).toMatch(/You have \S+ followers/)
  })

  it('gives structured output', async () => {
    setModel(server, name)
    model.script({ toolCalls: [{ name: 'answer', input: { topic: 'bread' } }] })
    const request = { instructions: 'Label it.', prompt: 'A loaf', schema: z.strictObject({ topic: z.string() }) }
    expect(await askForObject(server.runtime, creator.user, request)).toEqual({ topic: 'bread' })
  })
})
