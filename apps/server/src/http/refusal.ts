import type { ErrorBody, PaywallReason, PlanId } from '@iaa/contracts'
import { explainPaywall } from '@iaa/contracts'

/** A request that we decline on purpose. Its message is shown to the creator. */
export class Refusal extends Error {
  readonly status: number
  readonly body: ErrorBody

  constructor(status: number, code: string, message: string, extras: Pick<ErrorBody, 'fields' | 'paywall'> = {}) {
    super(message)
    this.status = status
    this.body = { code, message, ...extras }
  }

  respond(headers?: Record<string, string>): Response {
    return Response.json(this.body, { status: this.status, headers })
  }
}

/** Also the answer for another user's record, so that its existence stays private. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `That ${thing} doesn't exist.`)
}

export function invalidFields(fields: Record<string, string>): Refusal {
  return new Refusal(400, 'invalid', Object.values(fields)[0] ?? 'That request is not valid.', { fields })
}

export function needsUpgrade(paywall: PaywallReason, plan: PlanId): Refusal {
  return new Refusal(402, 'needs_upgrade', explainPaywall(paywall, plan), { paywall })
}
