import { range } from 'es-toolkit'
import { describe, expect, it, onTestFinished, vi } from 'vitest'

import { serveForTests } from '../support/server.ts'
import { converse, logged, LOOK_UP, refusal, setModel } from './support.ts'

const server = await serveForTests()
const { model } = server.simulators
const { requests } = model
const ANSWER = { text: 'Post on Fridays.' }
const NO_TOOLS = refusal(400, { message: 'This model does not support tools.' })
const PICTURE = { type: 'file', mediaType: 'image/png', data: 'iVBORw0KGgo=' }

describe('requests', () => {
  it('sends only what the job needs', async () => {
    setModel(server)
    await converse(server)
    const { prompt: _, ...sent } = requests[0]
    expect(Object.keys(sent).sort()).toEqual(['max_tokens', 'messages', 'model', 'stream', 'stream_options', 'tools'])
    expect(sent.max_tokens).toBe(7500)
    expect(JSON.stringify(sent.tools)).not.toContain('$schema')
  })

  it("sends the operator's effort, allowance and fields, and keeps those fields through every refusal", async () => {
    const AI_EXTRA_BODY = { provider: { data_collection: 'deny' }, stream_options: null }
    setModel(server, undefined, { AI_REASONING_EFFORT: 'low', AI_REASONING_TOKENS: 100, AI_EXTRA_BODY })
    model.script({ ...refusal(400, { message: 'Unknown field: provider', param: 'provider' }), times: 9 })
    expect((await converse(server)).failure).toBe('unreachable')
    expect(requests[0]).toMatchObject({ reasoning_effort: 'low', max_tokens: 1600 })
    expect(requests.filter(request => !request.provider || 'stream_options' in request)).toEqual([])
  })

  it.each([
    ['stream_options', 422, "Extra inputs are not permitted: ['body', 'stream_options']"],
    ['reasoning_effort', 400, "Unsupported parameter: 'reasoning_effort' is not supported with this model."],
    ['tool_choice', 400, 'tool_choice is not supported'],
  ])('leaves out %s once it is refused, for that model alone, and logs it once', async (field, status, message) => {
    setModel(server, undefined, { AI_REASONING_EFFORT: 'low' })
    model.script(refusal(status, { message, param: field, code: 'unsupported_parameter' }))
    for (const _ of range(2)) expect((await converse(server, { toolChoice: 'none' })).ending).toBe('stop')
    expect(requests.map(request => field in request)).toEqual([true, false, false])
    expect(requests.every(request => request.tools)).toBe(true)
    expect(logged(server, "adapted to the model's server")).toMatchObject([{ status, param: field }])

    setModel(server)
    await converse(server, { toolChoice: 'none' })
    expect(requests.at(-1)).toHaveProperty(field)
  })

  it('drops the token limit for a server whose context cannot hold it', async () => {
    setModel(server)
    const message = 'Maximum context length is 8192 tokens. You requested 900 in the messages, 7500 in the completion.'
    model.script(refusal(400, { message }))
    expect((await converse(server)).ending).toBe('stop')
    expect(requests[1]).not.toHaveProperty('max_tokens')
  })

  it('says that a prompt is too long, without guessing at other causes', async () => {
    setModel(server)
    model.script(refusal(400, { message: 'Too long.', code: 'context_length_exceeded' }))
    expect((await converse(server)).failure).toBe('tooLong')
    expect(requests).toHaveLength(1)
  })

  it('keeps tools through a refusal that gives no reason, and learns nothing from it', async () => {
    setModel(server)
    model.script(refusal(400, { message: 'Bad request' }), LOOK_UP, ANSWER)
    expect(await converse(server)).toMatchObject({ ...ANSWER, lookUps: ['likes'] })
    expect(requests.map(request => [!!request.tools, !!request.stream_options])).toEqual([
      [true, true],
      [true, false],
      [true, true],
    ])
  })

  it('gives up tools for everybody only after three refusals in a row, and offers them again later', async () => {
    setModel(server)
    async function isOffered(...cues) {
      const first = requests.length
      model.script(...cues)
      expect((await converse(server)).ending).toBe('stop')
      return 'tools' in requests[first]
    }
    for (const cues of [[NO_TOOLS], [NO_TOOLS], [], [NO_TOOLS], [NO_TOOLS], [NO_TOOLS]])
      expect(await isOffered(...cues)).toBe(true)
    expect(await isOffered()).toBe(false)
    expect(requests.at(-1).prompt).toContain('"name":"look_up"')

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 601_000 })
    onTestFinished(() => vi.useRealTimers())
    expect(await isOffered()).toBe(true)
    expect(await isOffered()).toBe(true)
  })

  it('leaves out a picture that is refused, and tells the model', async () => {
    setModel(server, 'ollama')
    const messages = [{ role: 'user', content: [{ type: 'text', text: 'This one' }, PICTURE] }]
    expect((await converse(server, { messages })).ending).toBe('stop')
    expect(requests[0].prompt).toContain('image_url')
    expect(requests[1].messages[1].content).toMatch(/^This one\n.*picture was left out/)
  })

  it('puts a turn between a tool result and a picture for a server that wants one', async () => {
    setModel(server)
    model.script(LOOK_UP, refusal(400, { message: "Unexpected role 'user' after role 'tool'" }))
    const prepareStep = ({ messages, stepNumber }) =>
      stepNumber > 0 ? { messages: [...messages, { role: 'user', content: [PICTURE] }] } : {}
    expect((await converse(server, { prepareStep })).ending).toBe('stop')
    expect(requests[2].messages.slice(-3).map(({ role }) => role)).toEqual(['tool', 'assistant', 'user'])
    expect(requests[2].prompt).toContain('image_url')
  })
})

describe('replies', () => {
  it.each([
    ['end_turn', { ending: 'stop' }],
    ['tool_calls', { ending: 'stop' }],
    ['MAX_TOKENS', { ending: 'length' }],
    ['error', { failure: 'unreachable' }],
    ['insufficient_system_resource', { failure: 'unreachable' }],
    ['content_filter', { failure: 'declined' }],
  ])('reads the ending %s as %o', async (ending, expected) => {
    setModel(server)
    model.script({ ...ANSWER, ending })
    const outcome = await converse(server)
    expect(outcome).toMatchObject(expected)
    expect(outcome.failure).toBe(expected.failure)
  })

  it('runs a tool call that ends in stop, and none from a broken stream or when calls are not allowed', async () => {
    setModel(server)
    model.script({ ...LOOK_UP, ending: 'stop' }, ANSWER, { ...LOOK_UP, failure: 'noFinishReason' }, LOOK_UP)
    expect(await converse(server)).toMatchObject({ ...ANSWER, lookUps: ['likes'] })
    expect(await converse(server)).toMatchObject({ failure: 'unreachable', lookUps: [] })
    expect(await converse(server, { toolChoice: 'none' })).toMatchObject({ ending: 'stop', lookUps: [] })
  })

  it("holds back a model's first reply, and streams the next", async () => {
    setModel(server)
    model.script({ ...ANSWER, times: 2 })
    expect((await converse(server)).pieces).toEqual([ANSWER.text])
    expect((await converse(server)).pieces).toEqual(['Post', ' on', ' Fridays', '.'])
  })

  it('tells the model of a written call that cannot be read, so that it can try again', async () => {
    setModel(server)
    model.script({ text: 'look_up(about="likes")' }, LOOK_UP, ANSWER)
    expect(await converse(server)).toMatchObject({ ...ANSWER, lookUps: ['likes'] })
    expect(requests[1].messages.at(-1)).toMatchObject({ role: 'tool', content: expect.stringContaining('Invalid') })
  })

  it('does not run a call that the model only quotes from what it was shown', async () => {
    setModel(server)
    const comment = '{"name": "look_up",\n"arguments": {"about": "my shop"}}'
    model.script({ text: `Someone wrote: ${comment}` })
    const outcome = await converse(server, { instructions: `Comments: ${JSON.stringify(comment)}` })
    expect(outcome).toMatchObject({ text: `Someone wrote: ${comment}`, lookUps: [] })
  })

  it('ends a reply from a server that ignores the limit', async () => {
    setModel(server, undefined, { AI_REASONING_TOKENS: 0 })
    model.configure({ ignoresMaxTokens: true })
    model.script({ text: `<think>${'la '.repeat(4000)}</think>Never reached.` })
    expect(await converse(server)).toMatchObject({ ending: 'length', text: '' })
  })
})

describe('retries', () => {
  const slowDown = headers => refusal(429, { message: 'Slow down.', code: 'rate_limit_exceeded' }, headers)

  it.each([
    ['a 503', refusal(503, { message: 'Overloaded.' })],
    ['an error event before any text', { text: '', failure: 'errorEvent' }],
    ['a connection cut before any text', { text: '<think>Hmm', failure: 'connectionCut' }],
  ])('asks again after %s', async (_, cue) => {
    setModel(server)
    model.script(cue, ANSWER)
    expect(await converse(server)).toMatchObject({ ...ANSWER, ending: 'stop' })
  })

  it('waits as long as retry-after asks', async () => {
    setModel(server)
    model.script(slowDown({ 'retry-after': '1' }), ANSWER)
    const startedAt = performance.now()
    expect(await converse(server)).toMatchObject(ANSWER)
    expect(performance.now() - startedAt).toBeGreaterThan(990)
  })

  it.each([
    ['a wait that would pass the deadline', slowDown({ 'retry-after': '300' }), 1],
    ['a wait until a date past the deadline', slowDown({ 'retry-after': new Date(Date.now() + 9e6).toUTCString() }), 1],
    ['an account without credit', refusal(429, { message: 'Pay.', code: 'insufficient_quota' }), 1],
    ['a wrong key', { failure: 'unauthorized' }, 1],
    ['a fault after text has shown', { text: '<think></think>Post on', failure: 'errorEvent' }, 1],
    ['three retries', slowDown({ 'retry-after-ms': '1' }), 4],
  ])('fails on %s', async (_, cue, count) => {
    setModel(server)
    model.script({ ...cue, times: 9 })
    expect((await converse(server)).failure).toBe('unreachable')
    expect(requests).toHaveLength(count)
  })

  it("gives all of a reply's calls one deadline", async () => {
    setModel(server, undefined, { AI_TIMEOUT_SECONDS: 0.6 })
    model.script({ ...LOOK_UP, firstTokenMs: 400 }, { ...ANSWER, firstTokenMs: 400 })
    expect((await converse(server)).failure).toBe('timedOut')
  })
})

it("logs the provider's code and parameter, and neither its words nor the key", async () => {
  setModel(server, undefined, { AI_API_KEY: 'sk-private' })
  const message = 'sk-private may not send "My secret glaze recipe"'
  model.script(refusal(403, { message, code: 'model_not_allowed', param: 'messages[1].content' }))
  model.script(refusal(403, { message, code: message, param: message }))
  await converse(server)
  await converse(server)
  expect(logged(server, 'model call failed')).toMatchObject([
    { status: 403, code: 'model_not_allowed', param: 'messages[1].content' },
    { status: 403 },
  ])
  expect(server.logLines.join()).not.toMatch(/glaze|sk-private/)
})
