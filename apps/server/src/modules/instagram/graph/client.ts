import { createHmac } from 'node:crypto'

import { DAY_MS } from '@iaa/analytics'
import { attempt } from 'es-toolkit'
import { ofetch } from 'ofetch'
import { z } from 'zod'

import type { Services } from '../../../config/services.ts'
import { failureIn, GraphFailure } from './failure.ts'

const TIMEOUT_MS = 20_000
const PAUSE_AT_PERCENT = 95
const USUAL_PAUSE_MS = 15 * 60_000
const LONGEST_PAUSE_MS = DAY_MS

const share = z.number().catch(0)
const usageSchema = z.object({
  call_count: share,
  total_time: share,
  total_cputime: share,
  estimated_time_to_regain_access: share,
})
const accountUsageSchema = z.record(z.string(), z.array(usageSchema))

function parseJson(text: string | null | undefined): unknown {
  return attempt(() => JSON.parse(text ?? 'null'))[1]
}

/** How long the usage headers ask us to wait; 0 if they don't. */
function pauseAskedBy(headers: Headers): number {
  const accounts = Object.values(
    accountUsageSchema.safeParse(parseJson(headers.get('x-business-use-case-usage'))).data ?? {},
  ).flat()
  const usages = accounts.concat(usageSchema.safeParse(parseJson(headers.get('x-app-usage'))).data ?? [])
  const stated = Math.max(
    Number(headers.get('retry-after')) * 1000 || 0,
    ...usages.map(usage => usage.estimated_time_to_regain_access * 60_000),
  )
  const isNearLimit = usages.some(
    usage => Math.max(usage.call_count, usage.total_time, usage.total_cputime) >= PAUSE_AT_PERCENT,
  )
  return Math.min(stated, LONGEST_PAUSE_MS) || (isNearLimit ? USUAL_PAUSE_MS : 0)
}

/** Calls the Graph API with one token, for one piece of work. */
export class GraphClient {
  /** Above 0 once Instagram has asked for a pause. This client then makes no more calls, since each would prolong it. */
  pauseMs = 0
  readonly #meta: Services['meta']
  readonly #token: () => string

  /** The token is read at each call, so that one that cannot be decrypted fails like any other call. */
  constructor(meta: Services['meta'], token: () => string) {
    this.#meta = meta
    this.#token = token
  }

  async get<Reply>(
    path: string,
    query: Record<string, string | number | null>,
    schema: z.ZodType<Reply>,
  ): Promise<Reply> {
    if (this.pauseMs > 0) throw new GraphFailure('throttled')
    const parameters = new URLSearchParams(
      Object.entries(query).flatMap(([name, value]) =>
        value === null ? [] : ([[name, String(value)]] satisfies [string, string][]),
      ),
    )
    const token = this.#token()
    // An app with "Require App Secret" on refuses calls without it, so a stolen token is useless alone.
    parameters.set('appsecret_proof', createHmac('sha256', this.#meta.appSecret).update(token).digest('hex'))
    const response = await ofetch
      .raw(`${this.#meta.graphUrl}/${path}?${parameters}`, {
        headers: { authorization: `Bearer ${token}` },
        responseType: 'text',
        ignoreResponseError: true,
        redirect: 'error',
        retry: false,
        // ofetch's own time-out ends when the headers arrive.
        signal: AbortSignal.timeout(TIMEOUT_MS),
      })
      .catch(() => Promise.reject(new GraphFailure('unavailable')))

    const body = parseJson(response._data)
    const failure = failureIn(response.status, body)
    this.pauseMs = Math.max(
      this.pauseMs,
      pauseAskedBy(response.headers) || (failure?.kind === 'throttled' ? USUAL_PAUSE_MS : 0),
    )
    if (failure) throw failure
    const reply = schema.safeParse(body)
    if (!reply.success) throw new GraphFailure('unavailable')
    return reply.data
  }
}
