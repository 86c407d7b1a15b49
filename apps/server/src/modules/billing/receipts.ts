import type { Receipt } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import type { UserRow } from '@iaa/db'
import { z } from 'zod'

import type { Runtime } from '../../runtime.ts'
import { findUser, lockUser } from '../users/index.ts'
import { isUnpaid } from './purchases.ts'
import { recheckPurchases, settle } from './rechecks.ts'
import { purchaseTaken, receiptRefused } from './refusals.ts'
import { askAboutReceipt } from './stores/ask.ts'
import type { PurchaseStanding } from './stores/standing.ts'

/** A buyer who has deleted their account no longer holds the purchase, so they can restore it to a new one. */
async function isAnotherUsers(runtime: Runtime, userId: string, { boughtBy }: PurchaseStanding): Promise<boolean> {
  const buyer = z.uuid().safeParse(boughtBy).data
  return buyer !== undefined && buyer !== userId && (await findUser(runtime, buyer)) !== undefined
}

async function claim(
  runtime: Runtime,
  userId: string,
  receipt: Receipt,
): Promise<{ user: UserRow; standing: PurchaseStanding }> {
  const standing = await askAboutReceipt(runtime, userId, receipt)
  if (await isAnotherUsers(runtime, userId, standing)) throw purchaseTaken()
  return { user: await settle(runtime, userId, standing), standing }
}

export async function redeemReceipt(runtime: Runtime, userId: string, receipt: Receipt): Promise<UserRow> {
  const { user, standing } = await claim(runtime, userId, receipt)
  if (isUnpaid(runtime, user, standing))
    throw receiptRefused("That was a store's test purchase, which doesn't count for this account. Nothing was charged.")
  if (!standing.isActive && receipt.store !== 'local')
    throw receiptRefused("That subscription isn't active: it has ended, was refunded, or is still waiting for payment.")
  return user
}

export async function restorePurchases(runtime: Runtime, userId: string, receipts: Receipt[]): Promise<UserRow> {
  // The demo's store lives in one device's memory, which knows nothing of an upgrade on another.
  const { rank } = PLANS[(await lockUser(runtime, userId)).plan]
  for (const receipt of receipts.filter(receipt => receipt.store !== 'local' || PLANS[receipt.plan].rank > rank))
    await claim(runtime, userId, receipt)
  await recheckPurchases(runtime, userId)
  return lockUser(runtime, userId)
}
