import { startThread } from '@iaa/driver/chat'
import { connectInstagram } from '@iaa/driver/instagram'
import { expect, it } from 'vitest'

import { creditsUsed, refusalOf, serveForTests } from '../support/server.ts'

const server = await serveForTests()
const creator = await server.signIn({ plan: 'pro' })
await connectInstagram(creator, 'newcomer')
const thread = await startThread(creator)

const TOOL = { name: 'Ideas', instructions: 'Give me five ideas.', scopes: ['posts'] }
const message = text => [`/chat/threads/${thread.id}/messages`, { text, requestId: crypto.randomUUID() }]
const piled = marks => `a${'\u0301'.repeat(marks)}`

it.each([
  ['text', /too much room/, ...message('ﷺ'.repeat(700))],
  ['text', /30 accents/, ...message(piled(60_000))],
  ['name', /30 accents/, '/tools', { ...TOOL, name: piled(40).repeat(40) }],
  ['name', /too much room/, '/tools', { ...TOOL, name: piled(30).repeat(40) }],
  [
    'inputs',
    /200 entries/,
    '/tools',
    { ...TOOL, inputs: Array.from({ length: 4000 }).fill({ label: 'a', type: 'text' }) },
  ],
])('refuses an oversized %s with %s, free of charge', async (field, reason, path, body) => {
  expect(await refusalOf(creator.api(path, { method: 'POST', body }))).toMatchObject({
    status: 400,
    fields: { [field]: expect.stringMatching(reason) },
  })
  expect(await creditsUsed(creator)).toBe(0)
})
