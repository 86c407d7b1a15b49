/** A subscription as its store holds it. Change its fields to play a renewal, a cancellation or a refund. */
export interface SimulatedSubscription {
  id: string
  productId: string
  expiresAt: Date
  willRenew: boolean
  isSandbox: boolean
  /** The user whom the app named when buying. */
  boughtBy?: string
  isRefunded?: boolean
  /** A payment has failed, and the store keeps the subscription open until then. */
  graceUntil?: Date
  /** Play only: the purchase token that this one replaces. */
  replaces?: string
  isAcknowledged?: boolean
}

export type Order = Pick<SimulatedSubscription, 'productId'> & Partial<SimulatedSubscription>

export function openSubscription(id: string, order: Order, now: Date): SimulatedSubscription {
  return { id, expiresAt: new Date(now.getTime() + 30 * 86_400_000), willRenew: true, isSandbox: false, ...order }
}

export function phaseOf(
  { isRefunded, expiresAt, graceUntil }: SimulatedSubscription,
  now: Date,
): 'active' | 'grace' | 'expired' | 'refunded' {
  if (isRefunded) return 'refunded'
  if (now < expiresAt) return 'active'
  return graceUntil && now < graceUntil ? 'grace' : 'expired'
}
