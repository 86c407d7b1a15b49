import { SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'
import type { FetchError } from 'ofetch'
import { ofetch } from 'ofetch'
import { z } from 'zod'

import type { Runtime } from '../../../runtime.ts'
import { perRuntime } from '../../../runtime.ts'
import { receiptRefused, storeUnavailable } from '../refusals.ts'
import type { PurchaseStanding } from './standing.ts'
import { planOfProduct, STORE_CALL } from './standing.ts'

// Google's access tokens last an hour.
const TOKEN_REUSE_MS = 30 * 60_000
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410]

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.coerce.date().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
})
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  lineItems: z.tuple([lineItemSchema], lineItemSchema),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  testPurchase: z.object({}).optional(),
})

async function requestAccessToken({ settings, services: { stores } }: Runtime): Promise<string> {
  if (!settings.PLAY_KEY_FILE) throw storeUnavailable('This server is not set up for Google Play purchases.')
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(settings.PLAY_KEY_FILE.email)
    .setAudience(stores.playTokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(settings.PLAY_KEY_FILE.key)
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion })
  const grant = await ofetch(stores.playTokenUrl, { ...STORE_CALL, method: 'POST', body })
  return z.object({ access_token: z.string() }).parse(grant).access_token
}

const accessTokens = perRuntime(
  runtime =>
    new LRUCache<'play', string>({ max: 1, ttl: TOKEN_REUSE_MS, fetchMethod: () => requestAccessToken(runtime) }),
)

export async function askPlay(runtime: Runtime, token: string): Promise<PurchaseStanding> {
  const callPlay = ofetch.create({
    ...STORE_CALL,
    baseURL: `${runtime.services.stores.playUrl}/androidpublisher/v3/applications/${runtime.settings.APP_BUNDLE_ID}/purchases`,
    headers: { authorization: `Bearer ${await accessTokens(runtime).forceFetch('play')}` },
  })
  const purchase = purchaseSchema.parse(
    await callPlay(`/subscriptionsv2/tokens/${token}`).catch((error: FetchError) =>
      Promise.reject(UNKNOWN_PURCHASE_STATUSES.includes(error.status ?? 0) ? receiptRefused() : error),
    ),
  )

  const [{ productId, expiryTime, autoRenewingPlan }] = purchase.lineItems
  const state = purchase.subscriptionState.replace('SUBSCRIPTION_STATE_', '')
  const hasTimeLeft = expiryTime !== undefined && expiryTime > runtime.clock.now()
  const isActive = state === 'ACTIVE' || state === 'IN_GRACE_PERIOD' || (state === 'CANCELED' && hasTimeLeft)
  const awaitsAcknowledgement = isActive && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
  return {
    source: 'google',
    key: token,
    isSandbox: purchase.testPurchase !== undefined,
    plan: planOfProduct(productId),
    isActive,
    willRenew: autoRenewingPlan?.autoRenewEnabled ?? false,
    // A purchase whose payment is pending has no expiry yet, and must still be asked about again.
    expiresAt: expiryTime ?? runtime.clock.now(),
    boughtBy: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    // An upgrade that is not yet paid for leaves the old purchase in force.
    replaces: isActive ? purchase.linkedPurchaseToken : undefined,
    acknowledge: awaitsAcknowledgement
      ? () => callPlay(`/subscriptions/${productId}/tokens/${token}:acknowledge`, { method: 'POST', body: {} })
      : undefined,
  }
}
