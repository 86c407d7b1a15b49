import { isPlainObject, mapValues, omit, pickBy } from 'es-toolkit'

import type { WireMessage, WireRequest } from './protocol.ts'

const PLAIN_KEYWORDS = new Set(['type', 'description', 'enum', 'required', '$ref'])
const NO_PICTURE = '(A picture was left out here, because you cannot be shown pictures. Do not guess what it shows.)'

export function mapMessages(
  request: WireRequest,
  change: (message: WireMessage, index: number) => WireMessage | WireMessage[],
): WireRequest {
  return { ...request, messages: request.messages.flatMap(change) }
}

export function mapSchemas(request: WireRequest, change: (schema: Record<string, unknown>) => unknown): WireRequest {
  const tools = request.tools?.map(tool => ({
    ...tool,
    function: { ...tool.function, parameters: change(tool.function.parameters as Record<string, unknown>) },
  }))
  return { ...request, tools }
}

/** The part of JSON Schema that every server takes. Input is still validated against the whole schema. */
export function plainSchema(schema: unknown): unknown {
  if (!isPlainObject(schema)) return schema
  const { properties, definitions, $defs, items, const: constant, anyOf = schema.oneOf } = schema
  const each = (schemas: unknown): unknown => (isPlainObject(schemas) ? mapValues(schemas, plainSchema) : undefined)
  return {
    ...(constant === undefined ? {} : { enum: [constant] }),
    ...pickBy(schema, (_, keyword) => PLAIN_KEYWORDS.has(keyword as string)),
    properties: each(properties),
    definitions: each(definitions),
    $defs: each($defs),
    items: plainSchema(Array.isArray(items) ? { anyOf: items } : items),
    anyOf: Array.isArray(anyOf) ? anyOf.map(plainSchema) : undefined,
  }
}

function textOf({ content }: WireMessage): string {
  return Array.isArray(content) ? content.map(part => part.text ?? NO_PICTURE).join('\n') : (content ?? '')
}

/** Chat templates that lack a role also want the other two to alternate. */
function joinNeighbours(request: WireRequest): WireRequest {
  const partsOf = ({ content }: WireMessage): Extract<WireMessage['content'], unknown[]> =>
    Array.isArray(content) ? content : [{ type: 'text', text: content ?? '' }]
  const messages: WireMessage[] = []
  for (const message of request.messages) {
    const last = messages.at(-1)
    if (last?.role !== 'user' || message.role !== 'user') messages.push({ ...message })
    else if (Array.isArray(last.content) || Array.isArray(message.content))
      last.content = [...partsOf(last), ...partsOf(message)]
    else last.content = `${textOf(last)}\n\n${textOf(message)}`
  }
  return { ...request, messages }
}

export function withoutPictures(request: WireRequest): WireRequest {
  return mapMessages(request, message =>
    Array.isArray(message.content) ? { ...message, content: textOf(message) } : message,
  )
}

export function withoutSystemRole(request: WireRequest): WireRequest {
  return joinNeighbours(
    mapMessages(request, message => (message.role === 'system' ? { ...message, role: 'user' } : message)),
  )
}

export function withTurnAfterTools(request: WireRequest): WireRequest {
  return mapMessages(request, (message, index) =>
    message.role === 'user' && request.messages[index - 1]?.role === 'tool'
      ? [{ role: 'assistant', content: 'I have read that.' }, message]
      : message,
  )
}

/** Describes the tools in the instructions, and asks for calls in a form that `readWrittenCalls` reads. */
export function withToolsInPrompt(request: WireRequest): WireRequest {
  if (!request.tools) return request
  const guide =
    request.tool_choice === 'none'
      ? 'Call no more tools. Answer now.'
      : [
          'To call a tool, write <tool_call>{"name": "…", "arguments": {…}}</tool_call> and stop. The tools:',
          ...request.tools.map(tool => JSON.stringify(tool.function)),
        ].join('\n')
  const [first, ...rest] = request.messages as [WireMessage, ...WireMessage[]]
  const messages =
    first.role === 'system'
      ? [{ ...first, content: `${textOf(first)}\n\n${guide}` }, ...rest]
      : [{ role: 'system', content: guide }, first, ...rest]
  return joinNeighbours(
    mapMessages({ ...omit(request, ['tools', 'tool_choice']), messages }, message => {
      if (message.role === 'tool') return { role: 'user', content: `<tool_response>${textOf(message)}</tool_response>` }
      const calls = message.tool_calls?.map(
        ({ function: call }) => `<tool_call>{"name": "${call.name}", "arguments": ${call.arguments}}</tool_call>`,
      )
      return calls ? { role: 'assistant', content: textOf(message) + calls.join('') } : message
    }),
  )
}

/** The SDK can only carry OpenRouter's signed reasoning on a tool call, and it belongs on the message. */
export function withReasoningDetailsLifted(request: WireRequest): WireRequest {
  return mapMessages(request, message => ({
    ...message,
    reasoning_details: message.tool_calls?.find(call => call.reasoning_details)?.reasoning_details,
    tool_calls: message.tool_calls?.map(call => omit(call, ['reasoning_details'])),
  }))
}
