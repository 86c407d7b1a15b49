import type { PlanId } from '@iaa/contracts'
import { STORE_PRODUCTS } from '@iaa/contracts'
import type { PurchaseRow } from '@iaa/db'
import { findKey } from 'es-toolkit'

import { receiptRefused } from '../refusals.ts'

/** What a store says about one purchase right now. */
export interface PurchaseStanding extends Omit<PurchaseRow, 'userId' | 'checkAt' | 'isReplaced'> {
  /** The user whom the app named to the store when buying, if it did. */
  boughtBy?: string
  /** The key of an earlier purchase that this one takes the place of. */
  replaces?: string
  /** Tells the store that the plan was delivered, where it is still waiting to hear so. */
  acknowledge?: () => Promise<unknown>
}

/** Leaves time for two calls inside the app's 15 seconds. */
export const STORE_CALL = { timeout: 6000, retry: false } as const

export function planOfProduct(productId: string): PlanId {
  const plan = findKey(STORE_PRODUCTS, product => product === productId)
  if (!plan) throw receiptRefused("That purchase is not one of this app's plans.")
  return plan
}
