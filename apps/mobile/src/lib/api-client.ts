import type { ErrorBody } from '@iaa/contracts'
import { errorBodySchema } from '@iaa/contracts'
import { attempt } from 'es-toolkit'

import { client } from '@/api/client.gen'

import { isOnline } from './connectivity'
import { openPaywall } from './paywall'
import { SERVER_URL } from './server-url'
import { endSession, sessionToken } from './session'

const TIME_OUT_MS = 15_000

/** The code of a failure that brought no answer from our server. The request may still have been carried out. */
export const NO_ANSWER = 'no_answer'

function explainSilence(error: unknown): string {
  if (!isOnline()) return "You're offline. Reconnect and try again."
  const hasTimedOut = /abort|timeout/i.test(String(error))
  return hasTimedOut
    ? 'The server took too long to answer. Please try again.'
    : "The server can't be reached. Please try again."
}

client.setConfig({
  baseUrl: SERVER_URL,
  auth: sessionToken,
  // Left to guess, the client reads an empty answer twice and reports a failure.
  parseAs: 'json',
  retry: false,
  timeout: TIME_OUT_MS,
  // ofetch ignores its time-out when it is given a signal, and the generated client always gives one.
  onRequest: ({ options }) => {
    options.signal = undefined
  },
})

client.interceptors.error.use((error, response, request): ErrorBody => {
  // A late refusal of an earlier session must not end this one.
  if (response?.status === 401 && request?.headers.get('authorization') === `Bearer ${sessionToken()}`) endSession()
  // The refusal of a download arrives as bytes too.
  const decoded =
    response?.ok === false && attempt((): unknown => JSON.parse(new TextDecoder().decode(error as ArrayBuffer)))[1]
  const body = errorBodySchema.safeParse(decoded || error).data
  if (body?.paywall) openPaywall(body.paywall)
  return body ?? { code: NO_ANSWER, message: explainSilence(error) }
})
