import type { WireRequest } from './protocol.ts'
import {
  mapMessages,
  mapSchemas,
  plainSchema,
  withoutPictures,
  withoutSystemRole,
  withToolsInPrompt,
  withTurnAfterTools,
} from './rewrites.ts'

/** Another way to put a request, for a server that refuses the usual one. */
export interface Adaptation {
  /** For the log and for `doctor`. */
  name: string
  /** A refusal that matches all of these asks for it. */
  signs: RegExp[]
  apply: (request: WireRequest) => WireRequest
  /** Replies are worse or dearer for it, so one refusal does not decide for everybody. */
  isLoss?: true
  /** When a refusal names nothing that we know, those of one round are tried together, lowest round first. */
  guessRound?: number
}

const without =
  (field: string): Adaptation['apply'] =>
  request => ({ ...request, [field]: undefined })
const withoutInMessages =
  (field: string): Adaptation['apply'] =>
  request =>
    mapMessages(request, message => ({ ...message, [field]: undefined }))

export const WITHOUT_PICTURES: Adaptation = {
  name: 'pictures are left out',
  signs: [/image|vision|multi-?modal|content\W.*must be a string/i],
  apply: withoutPictures,
  isLoss: true,
  guessRound: 3,
}

export const TOOLS_IN_PROMPT: Adaptation = {
  name: 'tools are described in the prompt',
  signs: [/tool|function/i, /support|require|enable|allow|permit|unrecognized|unknown/i],
  apply: withToolsInPrompt,
  isLoss: true,
  guessRound: 4,
}

/** In the order in which they are tried and applied. One that would change nothing in a request is passed over. */
export const ADAPTATIONS: Adaptation[] = [
  {
    name: 'max_tokens is sent as max_completion_tokens',
    signs: [/max_tokens/, /max_completion_tokens/, /unsupported|not supported|instead|deprecated/i],
    apply: request => ({ ...request, max_tokens: undefined, max_completion_tokens: request.max_tokens }),
  },
  {
    name: 'no token limit is sent',
    signs: [/max_?(?:completion_|new_|output_?)?tokens|in the completion/i],
    apply: request => ({ ...request, max_tokens: undefined, max_completion_tokens: undefined }),
    isLoss: true,
    guessRound: 2,
  },
  {
    name: 'reasoning_effort is none beside tools',
    signs: [/reasoning[_. ]effort/i, /tool|function|\bnone\b/i],
    apply: request => (request.tools ? { ...request, reasoning_effort: 'none' } : request),
  },
  {
    name: 'reasoning_effort is left out',
    signs: [/reasoning[_. ]?effort|support (?:thinking|reasoning)/i],
    apply: without('reasoning_effort'),
    guessRound: 2,
  },
  {
    name: 'stream_options is left out',
    signs: [/stream_options|include_usage/],
    apply: without('stream_options'),
    guessRound: 1,
  },
  {
    name: 'reasoning_content is not sent back',
    signs: [/reasoning_content/],
    apply: withoutInMessages('reasoning_content'),
    guessRound: 1,
  },
  {
    name: 'reasoning_details is not sent back',
    signs: [/reasoning_details/],
    apply: withoutInMessages('reasoning_details'),
    guessRound: 2,
  },
  {
    name: 'tool schemas are simplified',
    signs: [/schema|additional_?properties|function_?declarations|function\.parameters/i],
    apply: request => mapSchemas(request, plainSchema),
    guessRound: 1,
  },
  { name: 'tool_choice is left out', signs: [/tool_choice/], apply: without('tool_choice'), guessRound: 2 },
  { name: 'a turn follows tool results', signs: [/after role\W+tool/i], apply: withTurnAfterTools },
  WITHOUT_PICTURES,
  TOOLS_IN_PROMPT,
  {
    name: 'instructions are sent as the user',
    signs: [/system (?:role|message|prompt)|developer instruction|roles must alternate/i],
    apply: withoutSystemRole,
  },
]
