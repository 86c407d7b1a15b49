import { truncate } from 'es-toolkit/compat'

import type { Settings } from '../../../../config/settings.ts'
import type { ModelFailure } from '../failure.ts'
import { LEAST_CONTEXT_FOR_TOOLS } from '../least-context.ts'
import type { ServerError } from '../server-error.ts'
import { readServerError } from '../server-error.ts'

export const MORE_CONTEXT =
  `Give the model's server a context of 32,000 tokens, or at least ${LEAST_CONTEXT_FOR_TOOLS.toLocaleString('en')} ` +
  '(OLLAMA_CONTEXT_LENGTH for Ollama, -c for llama.cpp), and set AI_CONTEXT_TOKENS to match.'

function remedyFor({ status, code }: ServerError): string {
  if (status === undefined) return 'Check AI_BASE_URL, and that this machine can reach it.'
  if (status === 401 || status === 403) return 'Check AI_API_KEY, and that the key may use this model.'
  if (status === 402 || code === 'insufficient_quota') return "Add credit to the provider's account."
  if (status === 404)
    return "Check the model's name, and that AI_BASE_URL stops before /chat/completions, often at /v1."
  if (status === 429) return "The provider's rate limit was reached. Raise it, or lower AI_CONCURRENCY."
  if (status >= 500) return "The fault is at the model's server. Try again, or read its log."
  return "Check the model's name, AI_API_KEY and AI_EXTRA_BODY. A field set to null in AI_EXTRA_BODY is never sent."
}

/** For the operator. It quotes the server, which is safe only because the prompts were the checkup's own. */
export function adviceFor({ kind, cause }: ModelFailure, { AI_API_KEY, AI_TIMEOUT_SECONDS }: Settings): string {
  if (kind === 'timedOut')
    return `No whole reply came in ${AI_TIMEOUT_SECONDS} s. Raise AI_TIMEOUT_SECONDS, or lower AI_REASONING_EFFORT.`
  if (kind === 'tooLong') return `The server refused the prompt as too long. ${MORE_CONTEXT}`
  if (kind === 'declined') return "The provider's content filter stopped a harmless reply. Check its safety settings."
  if (kind === 'empty') return 'The reply held no answer. Raise AI_REASONING_TOKENS, or lower AI_REASONING_EFFORT.'
  const refusal = readServerError(cause)
  if (!refusal || refusal.status === 200)
    return 'The reply was not a whole chat completions stream. Check AI_BASE_URL, and any proxy in between.'
  const words = AI_API_KEY ? refusal.words.replaceAll(AI_API_KEY, '[key]') : refusal.words
  const quote = truncate(words.replaceAll(/[\s\p{Cc}]+/gu, ' '), { length: 300 })
  return `${refusal.status ? `The server answered ${refusal.status}` : 'The call failed'}: ${quote}\n${remedyFor(refusal)}`
}
