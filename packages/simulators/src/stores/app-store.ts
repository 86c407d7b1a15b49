import { Hono } from 'hono'
import { jwtVerify } from 'jose'

import type { SignerFlaws } from './certificates.ts'
import { createReceiptSigner, signAs } from './certificates.ts'
import type { StoreDeveloper } from './developer.ts'
import type { Order, SimulatedSubscription } from './subscription.ts'
import { openSubscription, phaseOf } from './subscription.ts'

const STATUS_CODES = { active: 1, expired: 2, grace: 4, refunded: 5 }

/** Ways in which a receipt can differ from what the App Store would sign. */
type ReceiptFlaws = SignerFlaws & { claims?: Record<string, unknown> }

export interface SimulatedAppStore {
  routes: Hono
  buy: (
    order: Order,
    flaws?: ReceiptFlaws,
  ) => Promise<{ subscription: SimulatedSubscription; receipt: { store: 'apple'; signedTransaction: string } }>
}

const environmentOf = ({ isSandbox }: SimulatedSubscription): string => (isSandbox ? 'Sandbox' : 'Production')

export function createAppStore({ bundleId, apple }: StoreDeveloper, now: () => Date): SimulatedAppStore {
  const subscriptions = new Map<string, SimulatedSubscription>()

  function sign(subscription: SimulatedSubscription, payload: object, flaws?: ReceiptFlaws): Promise<string> {
    const common = {
      originalTransactionId: subscription.id,
      productId: subscription.productId,
      environment: environmentOf(subscription),
      signedDate: now().getTime(),
    }
    return signAs(createReceiptSigner(apple.root, flaws), { ...common, ...payload, ...flaws?.claims })
  }

  function signTransaction(subscription: SimulatedSubscription, flaws?: ReceiptFlaws): Promise<string> {
    return sign(
      subscription,
      { bundleId, expiresDate: subscription.expiresAt.getTime(), appAccountToken: subscription.boughtBy },
      flaws,
    )
  }

  function isDeveloper(authorization = ''): Promise<boolean> {
    return jwtVerify(authorization.replace('Bearer ', ''), apple.publicKey, {
      algorithms: ['ES256'],
      issuer: apple.issuerId,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
    }).then(
      ({ payload, protectedHeader }) => payload.bid === bundleId && protectedHeader.kid === apple.keyId,
      () => false,
    )
  }

  const routes = new Hono().get('/:environment/inApps/v1/subscriptions/:id', async context => {
    if (!(await isDeveloper(context.req.header('authorization')))) return context.text('Unauthenticated', 401)
    const { environment, id } = context.req.param()
    const subscription = subscriptions.get(id)
    if (!subscription || environmentOf(subscription) !== environment)
      return context.json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' }, 404)
    const latest = {
      originalTransactionId: id,
      status: STATUS_CODES[phaseOf(subscription, now())],
      signedTransactionInfo: await signTransaction(subscription),
      signedRenewalInfo: await sign(subscription, {
        autoRenewStatus: Number(subscription.willRenew),
        gracePeriodExpiresDate: subscription.graceUntil?.getTime(),
      }),
    }
    return context.json({
      environment,
      bundleId,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [latest] }],
    })
  })

  return {
    routes,
    async buy(order, flaws) {
      const subscription = openSubscription(String(2_000_000_000 + subscriptions.size), order, now())
      subscriptions.set(subscription.id, subscription)
      return {
        subscription,
        receipt: { store: 'apple', signedTransaction: await signTransaction(subscription, flaws) },
      }
    },
  }
}
