import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'
import { expect, it } from 'vitest'

import { refusalOf, serveForTests } from '../support/server.ts'

const server = await serveForTests()
const instructions = 'Say what to post next.'

it.each([
  ['/tools', 'free', { scopes: ['posts'] }, list => list.items.filter(tool => tool.isCustom)],
  ['/automations', 'pro', { delivery: 'inapp', trigger: { type: 'daily', time: '22:00' } }, list => list.custom],
])('a Save to %s that is sent again makes one, even the last that fits', async (path, plan, fields, ownOf) => {
  const { api } = await server.signIn({ plan })
  const save = (name, requestId, edits) =>
    api(path, { method: 'POST', query: { requestId }, body: { name, instructions, ...fields, ...edits } })
  const requestId = randomUUID()
  await save('One', requestId)
  await save('Two', requestId)
  expect(await refusalOf(save('One', randomUUID()))).toMatchObject({
    status: 400,
    fields: { name: expect.any(String) },
  })

  const [first, second] = await Promise.all([save('Three', requestId), save('Three', requestId)])
  const edited = await save('three', requestId, { instructions: 'Say something else.' })
  expect([second.id, edited.id]).toEqual([first.id, first.id])
  expect(ownOf(await api(path)).map(({ name }) => name)).toEqual(['One', 'Two', 'three'])
})

it('calls a broken link broken', async () => {
  const { api } = await server.signIn()
  const about = { kind: 'toolRun', id: '12ab' }
  for (const request of [
    ['/inbox/12ab'],
    ['/chat/threads/12ab'],
    ['/chat/threads', { method: 'POST', body: { about } }],
  ])
    expect((await refusalOf(api(...request))).message).toContain("link doesn't lead anywhere")
})

it('blames the database, not the request, when a session cannot be read, and logs it', async () => {
  const { api } = await server.signIn()
  await server.runtime.db.execute(sql`alter table sessions rename to away`)
  const refusal = await refusalOf(api('/chat/threads', { method: 'POST', body: {} }))
  await server.runtime.db.execute(sql`alter table away rename to sessions`)
  expect(refusal).toMatchObject({ status: 503, message: expect.stringContaining('database') })
  expect(server.logLines.join()).toContain('could not read the session')
})
