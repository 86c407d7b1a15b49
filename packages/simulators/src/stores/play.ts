import { randomUUID } from 'node:crypto'

import { Hono } from 'hono'
import { bearerAuth } from 'hono/bearer-auth'
import { jwtVerify } from 'jose'

import type { StoreDeveloper } from './developer.ts'
import type { Order, SimulatedSubscription } from './subscription.ts'
import { openSubscription, phaseOf } from './subscription.ts'

const STATES = { active: 'ACTIVE', grace: 'IN_GRACE_PERIOD', expired: 'EXPIRED', refunded: 'EXPIRED' }
const NOT_FOUND = { error: { code: 404, message: 'The purchase token was not found.' } }

export interface SimulatedPlay {
  routes: Hono
  buy: (order: Order) => { subscription: SimulatedSubscription; receipt: { store: 'google'; purchaseToken: string } }
}

function describe(subscription: SimulatedSubscription, now: Date): object {
  const { productId, expiresAt, graceUntil, willRenew, isAcknowledged, isSandbox, boughtBy, replaces } = subscription
  const phase = phaseOf(subscription, now)
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${phase === 'active' && !willRenew ? 'CANCELED' : STATES[phase]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    // Google's JSON leaves out a false boolean.
    lineItems: [
      {
        productId,
        expiryTime: graceUntil ?? expiresAt,
        autoRenewingPlan: { autoRenewEnabled: willRenew || undefined },
      },
    ],
    linkedPurchaseToken: replaces,
    externalAccountIdentifiers: boughtBy && { obfuscatedExternalAccountId: boughtBy },
    testPurchase: isSandbox ? {} : undefined,
  }
}

export function createPlay({ bundleId, play }: StoreDeveloper, now: () => Date): SimulatedPlay {
  const subscriptions = new Map<string, SimulatedSubscription>()
  const accessToken = randomUUID()

  const purchases = new Hono()
    .use(bearerAuth({ token: accessToken }))
    .get('/subscriptionsv2/tokens/:token', context => {
      const subscription = subscriptions.get(context.req.param('token'))
      return subscription ? context.json(describe(subscription, now())) : context.json(NOT_FOUND, 404)
    })
    .post('/subscriptions/:productId/tokens/:call', context => {
      const [token = '', method] = context.req.param('call').split(':')
      const subscription = subscriptions.get(token)
      if (method !== 'acknowledge' || subscription?.productId !== context.req.param('productId'))
        return context.json(NOT_FOUND, 404)
      subscription.isAcknowledged = true
      return context.body(null, 204)
    })

  const routes = new Hono()
    .route(`/androidpublisher/v3/applications/${bundleId}/purchases`, purchases)
    .post('/token', async context => {
      const { grant_type, assertion } = await context.req.parseBody()
      const grant = await jwtVerify(String(assertion), play.publicKey, {
        algorithms: ['RS256'],
        issuer: play.email,
        audience: context.req.url,
        requiredClaims: ['iat', 'exp'],
      }).catch(() => null)
      const isValid =
        grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        grant?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
      return isValid
        ? context.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3599 })
        : context.json({ error: 'invalid_grant' }, 400)
    })

  return {
    routes,
    buy(order) {
      const subscription = openSubscription(`simulated.${randomUUID()}`, order, now())
      subscriptions.set(subscription.id, subscription)
      return { subscription, receipt: { store: 'google', purchaseToken: subscription.id } }
    },
  }
}
