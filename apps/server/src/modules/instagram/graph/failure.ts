import { z } from 'zod'

export type FailureKind =
  // The token is no good, which is the only reason ever to ask for a reconnection.
  | 'expired'
  | 'checkpoint'
  | 'revoked'
  // Asking again later may work.
  | 'throttled'
  | 'unavailable'
  // Asking again will not.
  | 'personal'
  | 'forbidden'
  | 'predatesInsights'
  | 'gone'
  | 'refused'

/** A call to Instagram that did not give what we asked for. It holds neither the address nor Meta's words, which can echo a token. */
export class GraphFailure extends Error {
  override readonly name = 'GraphFailure'
  readonly kind: FailureKind
  readonly code: number | undefined
  readonly subcode: number | undefined
  /** What Meta's support asks for. */
  readonly traceId: string | undefined

  constructor(kind: FailureKind, code?: number, subcode?: number, traceId?: string) {
    super(`Instagram call failed: ${kind}`)
    this.kind = kind
    this.code = code
    this.subcode = subcode
    this.traceId = traceId
  }

  get endsAccess(): boolean {
    return ['expired', 'checkpoint', 'revoked'].includes(this.kind)
  }

  /** The same call would fail again, whatever the creator allows. */
  get isAboutTheRequest(): boolean {
    return ['predatesInsights', 'gone', 'refused'].includes(this.kind)
  }

  /** No other call with this token would fare better now. */
  get stopsCalls(): boolean {
    return this.endsAccess || this.kind === 'throttled'
  }
}

const envelopeSchema = z.object({
  error: z.object({
    code: z.number(),
    error_subcode: z.number().nullish(),
    message: z.string().catch(''),
    is_transient: z.boolean().nullish(),
    fbtrace_id: z.string().max(64).optional().catch(undefined),
  }),
})

function kindOf({
  code,
  error_subcode: subcode,
  message,
  is_transient,
}: z.infer<typeof envelopeSchema>['error']): FailureKind {
  if (code === 190 || code === 102)
    return subcode === 458 ? 'revoked' : subcode === 459 || subcode === 464 ? 'checkpoint' : 'expired'
  if ([4, 17, 32, 613].includes(code) || (code >= 80_000 && code < 80_100)) return 'throttled'
  // Only the message tells a personal account from a missing permission.
  if (code === 10 && /business or (?:a )?creator|professional account/i.test(message)) return 'personal'
  if (code === 10 || (code >= 200 && code < 300)) return 'forbidden'
  if (code === 100) return subcode === 2_108_006 ? 'predatesInsights' : subcode === 33 ? 'gone' : 'refused'
  return code <= 2 || is_transient ? 'unavailable' : 'refused'
}

/** Goes by Meta's code. Its `type` and the HTTP status say the same for an expired token, a limit and a bad metric. */
export function failureIn(status: number, body: unknown): GraphFailure | undefined {
  const error = envelopeSchema.safeParse(body).data?.error
  if (error) return new GraphFailure(kindOf(error), error.code, error.error_subcode ?? undefined, error.fbtrace_id)
  return status === 200 ? undefined : new GraphFailure(status === 429 ? 'throttled' : 'unavailable')
}

/** For calls whose failure the caller wants to look at. Any other error is still thrown. */
export function orFailure<Value>(call: Promise<Value>): Promise<Value | GraphFailure> {
  return call.catch((error: unknown) => (error instanceof GraphFailure ? error : Promise.reject(error)))
}

/** For data that a sync can do without. */
export async function optional<Value>(call: Promise<Value>): Promise<Value | undefined> {
  const outcome = await orFailure(call)
  if (!(outcome instanceof GraphFailure)) return outcome
  if (outcome.stopsCalls) throw outcome
}
