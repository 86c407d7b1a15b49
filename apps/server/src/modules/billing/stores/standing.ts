import type { PurchaseRow } from '@iaa/db'

/** What a store says about one purchase right now. */
export interface Standing extends Omit<PurchaseRow, 'userId' | 'checkAt'> {
  /** The user whom the app named to the store when buying, if it did. */
  boughtBy?: string
  /** The key of an earlier purchase that this one takes the place of. */
  replaces?: string
}
