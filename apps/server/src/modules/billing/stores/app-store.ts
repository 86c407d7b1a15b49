import type { KeyObject, X509Certificate } from 'node:crypto'

import type { PurchaseRow } from '@iaa/db'
import { SignJWT } from 'jose'
import type { FetchError } from 'ofetch'
import { ofetch } from 'ofetch'
import { z } from 'zod'

import type { Runtime } from '../../../runtime.ts'
import { receiptRefused, storeUnavailable } from '../refusals.ts'
import { readAppleSigned } from './apple-signature.ts'
import type { PurchaseStanding } from './standing.ts'
import { planOfProduct, STORE_CALL } from './standing.ts'

const ACTIVE = 1
const IN_GRACE = 4

const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d+$/),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  expiresDate: z.number(),
  appAccountToken: z.string().toLowerCase().optional(),
})
const renewalSchema = z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() })
const statusesSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.number(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
})

type AppStorePurchase = Pick<PurchaseRow, 'key' | 'isSandbox'>

// readSettings has checked that these come together.
function credentials({ settings }: Runtime): {
  root: X509Certificate
  key: KeyObject
  keyId: string
  issuer: string
  bundleId: string
} {
  if (!settings.APPLE_ROOT_FILE) throw storeUnavailable('This server is not set up for App Store purchases.')
  return {
    root: settings.APPLE_ROOT_FILE,
    key: settings.APPLE_KEY_FILE!,
    keyId: settings.APPLE_KEY_ID!,
    issuer: settings.APPLE_ISSUER_ID!,
    bundleId: settings.APP_BUNDLE_ID!,
  }
}

/** Which purchase a receipt is for. That says nothing of its state: a refunded receipt still verifies. */
export async function identifyAppStoreReceipt(runtime: Runtime, signedTransaction: string): Promise<AppStorePurchase> {
  const { root, bundleId } = credentials(runtime)
  const transaction = await readAppleSigned(signedTransaction, root)
    .then(payload => transactionSchema.parse(payload))
    .catch(() => null)
  if (transaction?.bundleId !== bundleId) throw receiptRefused('That is not an App Store receipt for this app.')
  return { key: transaction.originalTransactionId, isSandbox: transaction.environment === 'Sandbox' }
}

export async function askAppStore(runtime: Runtime, { key, isSandbox }: AppStorePurchase): Promise<PurchaseStanding> {
  const { root, key: signingKey, keyId, issuer, bundleId } = credentials(runtime)
  const { appleUrl, appleSandboxUrl } = runtime.services.stores
  const token = await new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuer)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(signingKey)
  const statuses = await ofetch(`${isSandbox ? appleSandboxUrl : appleUrl}/inApps/v1/subscriptions/${key}`, {
    ...STORE_CALL,
    headers: { authorization: `Bearer ${token}` },
  }).catch((error: FetchError) => Promise.reject(error.status === 404 ? receiptRefused() : error))

  const latest = statusesSchema
    .parse(statuses)
    .data.flatMap(group => group.lastTransactions)
    .find(last => last.originalTransactionId === key)
  if (!latest) throw receiptRefused()
  const transaction = transactionSchema.parse(await readAppleSigned(latest.signedTransactionInfo, root))
  const renewal = renewalSchema.parse(await readAppleSigned(latest.signedRenewalInfo, root))
  return {
    source: 'apple',
    key,
    isSandbox,
    plan: planOfProduct(transaction.productId),
    isActive: [ACTIVE, IN_GRACE].includes(latest.status),
    willRenew: renewal.autoRenewStatus === 1,
    expiresAt: new Date(Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0)),
    boughtBy: transaction.appAccountToken,
  }
}
