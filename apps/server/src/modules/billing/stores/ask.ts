import type { Receipt } from '@iaa/contracts'
import type { PurchaseRow } from '@iaa/db'
import { FetchError } from 'ofetch'

import { Refusal } from '../../../http/refusal.ts'
import type { Runtime } from '../../../runtime.ts'
import { storeUnavailable } from '../refusals.ts'
import { askAppStore, identifyAppStoreReceipt } from './app-store.ts'
import { localStanding } from './local.ts'
import { askPlay } from './play.ts'
import type { PurchaseStanding } from './standing.ts'

/** A failed call's own message holds its address, and so the purchase token. Only its status is logged. */
export function logStoreFailure(runtime: Runtime, error: unknown): void {
  runtime.log.warn(
    error instanceof FetchError ? { status: error.status ?? 'no reply' } : { err: error },
    'a call to an app store failed',
  )
}

function orUnavailable(runtime: Runtime, asking: Promise<PurchaseStanding>): Promise<PurchaseStanding> {
  return asking.catch((error: unknown) => {
    if (error instanceof Refusal) throw error
    logStoreFailure(runtime, error)
    throw storeUnavailable()
  })
}

export async function askAboutReceipt(runtime: Runtime, userId: string, receipt: Receipt): Promise<PurchaseStanding> {
  switch (receipt.store) {
    case 'apple':
      return orUnavailable(
        runtime,
        askAppStore(runtime, await identifyAppStoreReceipt(runtime, receipt.signedTransaction)),
      )
    case 'google':
      return orUnavailable(runtime, askPlay(runtime, receipt.purchaseToken))
    case 'local':
      return localStanding(runtime, userId, receipt.plan)
  }
}

export async function askAboutPurchase(runtime: Runtime, purchase: PurchaseRow): Promise<PurchaseStanding> {
  switch (purchase.source) {
    case 'apple':
      return orUnavailable(runtime, askAppStore(runtime, purchase))
    case 'google':
      return orUnavailable(runtime, askPlay(runtime, purchase.key))
    case 'local':
      return purchase.expiresAt! > runtime.clock.now()
        ? purchase
        : localStanding(runtime, purchase.userId, purchase.plan)
    case 'operator':
      return purchase
  }
}
