import type { ChatRequest, ToolCall } from './script.ts'

/** How a kind of server differs from the plain protocol, going by its users' public reports. */
export interface Dialect {
  /** The body of a 400, for a request that it will not take. */
  refuse?: (request: ChatRequest) => object | undefined | false
  /** The deltas that carry a thought before each reply. */
  think?: (thought: string) => object[]
  /** Thinking that is never sent, but counts against the limit. */
  hiddenTokens?: number
  /** Added to each tool call. */
  callFields?: object
  /** It writes its tool calls into the text. */
  writeCall?: (call: ToolCall) => string
  /** Its word for `stop`. */
  ending?: string
  /** It drops the start of a longer prompt, and says nothing. */
  contextTokens?: number
}

const SIGNATURE = 'c2lnbmVk'

const error = (message: string, param: string | null = null, code: string | null = null): object => ({
  error: { message, type: 'invalid_request_error', param, code },
})
const callersIn = ({ messages }: ChatRequest): ChatRequest['messages'] =>
  messages.filter(({ tool_calls }) => tool_calls)
const hasPicture = ({ prompt }: ChatRequest): boolean => prompt.includes('"type":"image_url"')
const inText = (text: string): object[] => Array.from(text.matchAll(/.{1,3}/gs), ([content]) => ({ content }))
const asJson = ({ name, input }: ToolCall): string => JSON.stringify({ name, arguments: input })

function refuseTemperature({ temperature = 1 }: ChatRequest): object | false {
  return temperature !== 1 && error('Only the default temperature is supported.', 'temperature', 'unsupported_value')
}

function refuseAsOpenAi(request: ChatRequest): object | false {
  const message = "'max_tokens' is not supported with this model. Use 'max_completion_tokens' instead."
  return request.max_tokens ? error(message, 'max_tokens', 'unsupported_parameter') : refuseTemperature(request)
}

const gemini: Dialect = {
  hiddenTokens: 1232,
  callFields: { extra_content: { google: { thought_signature: SIGNATURE } } },
  refuse: request =>
    callersIn(request).some(({ tool_calls }) => !JSON.stringify(tool_calls).includes(SIGNATURE)) && [
      { error: { code: 400, message: 'Function call is missing a thought_signature.', status: 'INVALID_ARGUMENT' } },
    ],
}

/** A request chooses one by giving its name as the model. */
export const DIALECTS: Record<string, Dialect> = {
  'gpt-5': { refuse: refuseAsOpenAi, hiddenTokens: 640 },
  'gpt-6': {
    refuse: request =>
      refuseAsOpenAi(request) ||
      (request.tools &&
        request.reasoning_effort !== 'none' &&
        error("Function tools with reasoning_effort are not supported. Set it to 'none'.", 'reasoning_effort')),
  },
  'claude': { refuse: refuseTemperature },
  gemini,
  'gemini-gateway': {
    hiddenTokens: gemini.hiddenTokens,
    refuse({ tools = [] }) {
      const [, keyword] = /"(\$schema|additionalProperties)":/.exec(JSON.stringify(tools)) ?? []
      return !!keyword && error(`Unknown name "${keyword}" at 'tools[0].function_declarations[0].parameters'.`)
    },
  },
  'openrouter': {
    think: thought => [
      { reasoning: thought, reasoning_details: [{ type: 'reasoning.text', text: thought, index: 0 }] },
      { reasoning_details: [{ type: 'reasoning.encrypted', data: SIGNATURE, index: 0 }] },
    ],
    refuse: request =>
      callersIn(request).some(({ reasoning_details = [] }) => !JSON.stringify(reasoning_details).includes(SIGNATURE)) &&
      error('Gemini models require reasoning details to be preserved in each request.'),
  },
  'groq': {
    think: thought => [{ reasoning: thought }],
    refuse: request =>
      request.messages.some(message => 'reasoning_content' in message) &&
      error("for 'role:assistant', property 'reasoning_content' is unsupported"),
  },
  'together': { ending: 'eos' },
  'ollama': {
    writeCall: asJson,
    refuse: request => hasPicture(request) && error('This model does not support image input.'),
  },
  'ollama-4k': { contextTokens: 4096 },
  'vllm': { think: thought => inText(`${thought}\n</think>\n\n`) },
  'gemma': {
    think: thought => inText(`<|channel>thought\n${thought}<channel|>`),
    writeCall: call => `<tool_call>${asJson(call)}</tool_call>`,
    refuse: request =>
      (request.tools && error('This model does not support tools.')) ||
      (request.messages.some(({ role }) => role !== 'user' && role !== 'assistant') &&
        error('System role not supported')),
  },
}
