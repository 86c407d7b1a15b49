import { setTimeout as sleep } from 'node:timers/promises'

import { ask } from '@iaa/driver/chat'
import { openSocket } from '@iaa/driver/creator'
import { omit } from 'es-toolkit'
import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { refusalOf, serveForTests } from '../support/server.ts'
import { call, furnishedCreator, ODD_TEXT, oddValues, readOperations, validBodies } from './support.ts'

const server = await serveForTests()
server.simulators.model.configure({ firstTokenMs: 0, tokensPerSecond: 100_000 })
const { operations, components } = await readOperations(server)
const signedIn = operations.filter(operation => operation.security)
const takingIds = signedIn.filter(({ path }) => path.includes('{'))
const SECRET = 'quixotry'

describe('a guest', () => {
  it("can reach only the server's description and sign-in", () => {
    expect(operations.filter(operation => !operation.security).map(({ operationId }) => operationId)).toEqual([
      'getServerInfo',
      'signInWithGoogle',
    ])
  })

  it.each(signedIn)('gets 401 from $method $path, whatever is sent', async operation => {
    for (const token of [undefined, 'made-up']) {
      const { status } = await call(server, token, operation, {
        id: 'bad id',
        query: { limit: 'x' },
        body: operation.bodySchema && '{broken',
      })
      expect(status).toBe(401)
    }
  })

  it('gets no socket', async () => {
    for (const token of [undefined, 'made-up', { nested: '\0' }])
      await expect(openSocket({ serverUrl: server.url, token })).rejects.toThrow('signed_out')
  })
})

describe('another user', async () => {
  const owner = await furnishedCreator(server, 901, SECRET)
  const stranger = await furnishedCreator(server, 902, 'harmless')
  const lists = signedIn.filter(({ method, path }) => method === 'GET' && !path.includes('{'))
  const readAll = ({ token }) => Promise.all(lists.map(operation => call(server, token, operation)))
  const statuses = (token, operation) =>
    Promise.all(
      owner.ids.map(
        async id =>
          (
            await call(server, token, operation, {
              id,
              body: operation.bodySchema && (validBodies('changed')[operation.operationId] ?? {}),
            })
          ).status,
      ),
    )

  it("sees nothing of the owner's in any list", async () => {
    expect(JSON.stringify(await readAll(owner))).toContain(SECRET)
    expect(JSON.stringify(await readAll(stranger))).not.toMatch(new RegExp([SECRET, ...owner.ids].join('|')))
  })

  it("can neither read nor change anything of the owner's by its id", async () => {
    const before = await readAll(owner)
    for (const operation of takingIds)
      expect(
        (await statuses(stranger.token, operation)).filter(status => status !== 400 && status !== 404),
        operation.operationId,
      ).toEqual([])
    for (const kind of components.ThreadSubject.properties.kind.enum) {
      for (const id of owner.ids)
        await refusalOf(stranger.api('/chat/threads', { method: 'POST', body: { about: { kind, id } } }))
    }
    expect(await readAll(owner)).toEqual(before)
  })

  it("hears none of the owner's events, whatever it sends", async () => {
    const [ownSocket, otherSocket] = await Promise.all([openSocket(owner), openSocket(stranger)])
    const heard = []
    otherSocket.onAny(event => heard.push(event))
    for (const event of ['join', 'delta', 'done', 'error', 'changed']) otherSocket.emit(event, owner.user.id)
    expect((await ask(owner, ownSocket, 'Write a poem')).status).toBe('done')
    await sleep(100)
    expect(heard).toEqual([])
    ownSocket.close()
    otherSocket.close()
  })

  // Last, since it deletes. It shows that the refusals above were for the user, not for the request.
  it('is refused requests that work for the owner', async () => {
    for (const operation of [
      ...takingIds.filter(({ method }) => method !== 'DELETE'),
      ...takingIds.filter(({ method }) => method === 'DELETE'),
    ])
      expect(
        (await statuses(owner.token, operation)).some(status => status < 300),
        operation.operationId,
      ).toBe(true)
  })
})

describe('odd input', async () => {
  const creator = await furnishedCreator(server, 903, 'odd')
  const toolIds = JSON.stringify(await creator.api('/tools')).match(/(?<="id":")[^"]+/g)
  const ids = fc.oneof(
    fc.constantFrom(...creator.ids, ...toolIds),
    ODD_TEXT.map(text => text.toWellFormed().slice(0, 200).toWellFormed()),
  )
  const takingInput = operations.filter(({ parameters, bodySchema }) => bodySchema || parameters?.length)

  it.each([
    ...takingInput.filter(({ method }) => method !== 'DELETE'),
    ...takingInput.filter(({ method }) => method === 'DELETE'),
  ])('never breaks $method $path', async operation => {
    const query = (operation.parameters ?? []).filter(parameter => parameter.in === 'query')
    const request = fc.record({
      id: ids,
      query: fc.record(
        Object.fromEntries(
          query.map(({ name, schema }) => [
            name,
            oddValues(schema, components).map(value => JSON.stringify(value).replace(/^"|"$/g, '').slice(0, 500)),
          ]),
        ),
        { requiredKeys: [] },
      ),
      body: operation.bodySchema
        ? oddValues(operation.bodySchema, components).map(value => JSON.stringify(value))
        : fc.constant(undefined),
    })
    await fc.assert(
      fc.asyncProperty(request, async input => {
        const { status, text } = await call(server, creator.token, operation, input)
        expect(status, `${text} ${server.logLines.at(-1)}`).not.toBe(500)
        if (status >= 400)
          expect(omit(JSON.parse(text), ['fields', 'paywall'])).toEqual({
            code: expect.any(String),
            message: expect.any(String),
          })
      }),
      { seed: 9, numRuns: 40, endOnFailure: true },
    )
  })

  it.each([
    ['a body past the size limit', JSON.stringify({ timeZone: 'x'.repeat(200_000) }), 413, 'up to 128 KB'],
    ['deep nesting', `${'['.repeat(50_000)}${']'.repeat(50_000)}`, 400, 'nest up to 8 levels'],
    ['a NUL', '{"timeZone":"a\\u0000"}', 400, 'invisible character'],
  ])('names the limit for %s', async (_, body, status, message) => {
    expect(await call(server, creator.token, { method: 'PATCH', path: '/me' }, { body })).toEqual({
      status,
      text: expect.stringContaining(message),
    })
  })
})

it("logs no creator's words or session", () => {
  expect(server.logLines.join()).not.toMatch(new RegExp(`${SECRET}|Bearer`))
})
