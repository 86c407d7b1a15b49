import { randomUUID } from 'node:crypto'

import { sendMessage, startThread } from '@iaa/driver/chat'
import { connectInstagram } from '@iaa/driver/instagram'
import { runTool } from '@iaa/driver/tools'
import { generateAccount } from '@iaa/simulators/instagram'
import * as fc from 'fast-check'
import { ofetch } from 'ofetch'

/** Every operation in the server's OpenAPI document, so that a new route is tested without being listed. */
export async function readOperations(server) {
  const { paths, components } = await ofetch(`${server.url}/openapi.json`)
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      path,
      method: method.toUpperCase(),
      bodySchema: operation.requestBody?.content['application/json']?.schema,
    })),
  )
  return { operations, components: components.schemas }
}

export async function call(server, token, { method, path }, { id = randomUUID(), query, body } = {}) {
  const response = await fetch(
    `${server.url}${path.replace('{id}', encodeURIComponent(id))}?${new URLSearchParams(query)}`,
    {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    },
  )
  return { status: response.status, text: await response.text() }
}

export function validBodies(marker) {
  const tool = {
    name: `Tool ${marker}`,
    description: '',
    instructions: `Write hooks about ${marker}`,
    scopes: ['posts'],
    inputs: [],
  }
  const automation = {
    name: `Automation ${marker}`,
    trigger: { type: 'daily', time: '09:00' },
    instructions: `Tell me about ${marker}`,
    delivery: 'inapp',
  }
  return {
    createTool: tool,
    updateTool: tool,
    createAutomation: automation,
    updateAutomation: automation,
    sendMessage: { text: `hello ${marker}`, requestId: randomUUID() },
    updateNote: { text: `Note ${marker}` },
    updateInboxItem: { isRead: true },
    updateToolRun: { isSaved: true },
  }
}

/** A user with one of everything, each carrying `marker`, and the ids of it all. */
export async function furnishedCreator(server, seed, marker) {
  const creator = await server.signIn({ plan: 'elite' })
  const account = generateAccount({ seed, posts: 15 })
  account.posts[0].caption = marker
  await connectInstagram(creator, account)
  const create = (path, body) => creator.api(path, { method: 'POST', body })
  const { createTool, createAutomation } = validBodies(marker)

  const tool = await create('/tools', createTool)
  const toolRun = await runTool(creator, tool.id)
  const automation = await create('/automations', createAutomation)
  const run = await create(`/automations/${automation.id}/run`, {})
  const note = await create('/notes', { text: `I am ${marker}` })
  const thread = await startThread(creator)
  const { reply } = await sendMessage(creator, thread.id, `Write a poem about ${marker}`)
  await server.runtime.catchUp()
  const {
    items: [inboxItem],
  } = await creator.api('/inbox')
  return {
    ...creator,
    ids: [tool, toolRun, automation, run, note, thread, reply, inboxItem, account.posts[0]].map(({ id }) => id),
  }
}

export const ODD_TEXT = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\uD800',
    '\uDFFF😀',
    '__proto__',
    'constructor',
    "'; --",
    '%',
    '\\',
    'a,b',
    '{{x}}',
    '-1',
    '1e999',
    '9'.repeat(30),
    '24:00',
    'Mars/Olympus',
    '+25:00',
    '00000000-0000-0000-0000-000000000000',
    '👨‍👩‍👧‍👦'.repeat(40),
    `e${'\u0301'.repeat(3000)}`,
    'x'.repeat(5000),
  ),
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.string(),
)
const ODD_NUMBER = fc.oneof(
  fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308),
  fc.integer({ min: 0, max: 10 }),
)

/** Values in the shape of a JSON schema, so that they get past the first check, with odd contents and now and then the wrong type. */
export function oddValues(schema, components) {
  const nested = part => oddValues(part, components)
  if (schema.$ref) return nested(components[schema.$ref.split('/').at(-1)])
  const shapes = {
    object: () =>
      schema.properties
        ? fc.record(Object.fromEntries(Object.entries(schema.properties).map(([key, part]) => [key, nested(part)])), {
            requiredKeys: schema.required ?? [],
          })
        : fc.dictionary(ODD_TEXT, ODD_TEXT, { maxKeys: 2 }),
    array: () => fc.array(nested(schema.items), { maxLength: 4 }),
    string: () =>
      schema.format === 'uuid'
        ? fc.uuid({ version: 4 })
        : fc.oneof(ODD_TEXT, fc.constantFrom('09:30', 'Ten letters or more')),
    boolean: () => fc.boolean(),
  }
  const choices = schema.enum ?? (schema.const && [schema.const])
  const variants = schema.oneOf ?? schema.anyOf
  const fitting = choices
    ? fc.constantFrom(...choices)
    : variants
      ? fc.oneof(...variants.map(nested))
      : (shapes[schema.type]?.() ?? fc.oneof(ODD_NUMBER, ODD_TEXT))
  return fc.oneof({ arbitrary: fitting, weight: 20 }, { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 })
}
