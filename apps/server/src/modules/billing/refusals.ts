import { Refusal } from '../../http/refusal.ts'

export function receiptRefused(message = "The store doesn't recognise that purchase."): Refusal {
  return new Refusal(400, 'receipt_refused', message)
}

export function purchaseTaken(): Refusal {
  return new Refusal(
    409,
    'purchase_taken',
    'That purchase belongs to another account. Sign in with the Google account that made it.',
  )
}

export function storeUnavailable(
  message = "The store isn't answering. Your purchase is safe: try Restore purchases in a moment.",
): Refusal {
  return new Refusal(503, 'store_unavailable', message)
}

/** The store has answered, and the answer is no. */
export function isRefusedReceipt(error: unknown): boolean {
  return error instanceof Refusal && error.body.code === 'receipt_refused'
}
