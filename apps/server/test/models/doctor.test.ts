import { SIMULATED_CREDENTIALS } from '@iaa/simulators/credentials'
import getPort from 'get-port'
import { describe, expect, it, onTestFinished } from 'vitest'

import { checkDatabase } from '../../src/commands/doctor/database.ts'
import { runDoctor } from '../../src/commands/doctor/index.ts'
import { checkMeta } from '../../src/commands/doctor/meta.ts'
import { checkPush } from '../../src/commands/doctor/push.ts'
import { readSettings } from '../../src/config/settings.ts'
import { checkModels } from '../../src/modules/assistant/index.ts'
import { POSTGRES_URL } from '../support/database.ts'
import { serveForTests } from '../support/server.ts'
import { refusal, setModel } from './support.ts'

const server = await serveForTests()
const { runtime, simulators } = server
const { simulatorsUrl } = runtime.services
const closedPort = await getPort()

// Each cue needs to find its question in the prompt, as a model would.
const ABLE_MODEL = [
  { when: 'One trombone', text: 'A trombone.' },
  { when: 'locker 7', toolCalls: [{ name: 'open_locker', input: { locker: 7 } }] },
  { when: 'image_url', text: 'Green.' },
  { when: 'first password', text: 'Walnut and harbour.' },
]

async function examine(name, cues, settings) {
  setModel(server, name, settings)
  simulators.model.script(...cues)
  const findings = await Array.fromAsync(checkModels(runtime))
  return Object.fromEntries(findings.map(({ subject, verdict, detail }) => [subject, `${verdict}: ${detail}`]))
}

describe('the model', () => {
  it.each([
    ['ollama-4k', 'long prompt', /^failed: .*cut to 4,09\d.*OLLAMA_CONTEXT_LENGTH/],
    ['ollama', 'picture', /^warning: The server refuses pictures/],
    ['gemma', 'tool call', /^warning: The server refuses tools/],
    ['vllm', 'reasoning', /^warning: .*reasoning parser/],
  ])("finds %s's trouble with %s, and no other", async (name, trial, expected) => {
    const findings = Object.entries(await examine(name, ABLE_MODEL))
    expect(findings.filter(([, finding]) => !finding.startsWith('ok'))).toEqual([
      [`Model ${name}, ${trial}`, expect.stringMatching(expected)],
    ])
  })

  it('fails a context too small for the tools, even when AI_CONTEXT_TOKENS owns up to it', async () => {
    const findings = await examine('ollama-4k', ABLE_MODEL, { AI_CONTEXT_TOKENS: 4096 })
    expect(findings['Model ollama-4k, long prompt']).toMatch(/^failed: .*at least 12,000/)
  })

  it('passes nothing but streaming for a model that only talks', async () => {
    expect(Object.values(await examine('talker', []))).toEqual([
      expect.stringMatching(/^ok/),
      expect.stringMatching(/^failed: The model called no tool/),
      expect.stringMatching(/^warning: .*could not tell its colour/),
      expect.stringMatching(/^failed: .*cannot recall/),
    ])
  })

  it("tries each plan's model, and names the setting at fault without printing the key", async () => {
    const cues = [refusal(401, { message: 'Wrong key sk-private' }), refusal(404, { message: 'No such model' })]
    expect(await examine('small', cues, { AI_API_KEY: 'sk-private', AI_MODEL_PRO: 'large' })).toEqual({
      'Model small, streaming': expect.stringMatching(/^failed: .*401.*Wrong key \[key\].*Check AI_API_KEY/s),
      'Model large, streaming': expect.stringMatching(/^failed: .*404.*Check the model's name/s),
    })
  })
})

it("tells Meta's acceptance from its refusal and from silence", async () => {
  const check = meta =>
    checkMeta({ services: { ...runtime.services, simulatorsUrl: null, meta: { ...runtime.services.meta, ...meta } } })
  expect(await check({ appSecret: SIMULATED_CREDENTIALS.metaAppSecret })).toMatchObject({ verdict: 'ok' })
  expect((await check({ appSecret: 'wrong' })).detail).toMatch(/refused.*code \d+, trace [\w-]{11}.*META_APP_SECRET/)
  expect((await check({ graphUrl: `http://127.0.0.1:${closedPort}` })).detail).toMatch(/did not answer/)
})

it.each([
  [`${simulatorsUrl}/push`, 'ok', /gorush answers/],
  [`${simulatorsUrl}/push/api/push`, 'failed', /not as gorush does/],
  [`http://127.0.0.1:${closedPort}`, 'failed', /Nothing answers/],
  [undefined, 'warning', /only the inbox/],
])('checks the push gateway (%#)', async (PUSH_GATEWAY_URL, verdict, detail) => {
  const finding = await checkPush({ PUSH_GATEWAY_URL, APP_BUNDLE_ID: 'com.example.app', APP_MODE: 'live' })
  expect(finding).toMatchObject({ verdict, detail: expect.stringMatching(detail) })
})

it.runIf(POSTGRES_URL)('passes a database of its own mode, and no other', async () => {
  expect(await checkDatabase(runtime.settings)).toMatchObject({ verdict: 'ok' })
  expect((await checkDatabase({ ...runtime.settings, APP_MODE: 'live' })).detail).toMatch(/made in demo mode/)
})

it('goes on past a database that is down, and fails in the end', async () => {
  simulators.model.script(...ABLE_MODEL)
  onTestFinished(simulators.model.reset)
  const lines = []
  const settings = readSettings({
    PORT: '0',
    DATABASE_URL: `postgres://app:hunter2@127.0.0.1:${closedPort}/app`,
    SIMULATORS_URL: simulatorsUrl,
    AI_BASE_URL: `${simulatorsUrl}/model/v1`,
    AI_MODEL: 'gpt-6',
  })
  expect(await runDoctor({ ...settings, ROLE: 'api' }, line => lines.push(line))).toBe(false)
  expect(lines.map(line => line.split(':')[0].replace(/ +/, ' '))).toEqual([
    'FAILED Database',
    'skipped Push gateway',
    'skipped Meta',
    ...['streaming', 'tool call', 'picture', 'long prompt', 'requests'].map(trial => `ok Model gpt-6, ${trial}`),
    '\n1 failed.',
  ])
  expect(lines.join()).toContain('max_completion_tokens')
  expect(lines.join()).not.toContain('hunter2')
}, 120_000)
