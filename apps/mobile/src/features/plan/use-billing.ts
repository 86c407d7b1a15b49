import type { PaidPlan, Receipt, Subscription } from '@iaa/contracts'
import { PLANS } from '@iaa/contracts'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { redeemReceipt, restorePurchases } from '@/api'
import { getServerInfoOptions } from '@/api/@tanstack/react-query.gen'
import { showToast } from '@/components'
import { useIsOnline } from '@/lib/connectivity'
import { successHaptic } from '@/lib/haptics'
import { refreshEverything } from '@/lib/query-client'
import type { BillingService } from '@/services/billing/billing-service'
import { localBilling } from '@/services/billing/local-billing'

/** Null where nothing can be bought, and undefined until the server has said which mode it is in. A native store's service belongs here. */
function useBillingService(): BillingService | null | undefined {
  const mode = useQuery(getServerInfoOptions()).data?.mode
  return mode && (mode === 'demo' ? localBilling : null)
}

async function redeem(receipt: Receipt): Promise<Subscription> {
  return (await redeemReceipt({ body: { receipt }, throwOnError: true })).data
}

async function restore(billing: BillingService | null | undefined): Promise<Subscription> {
  return (await restorePurchases({ body: { receipts: (await billing?.restore()) ?? [] }, throwOnError: true })).data
}

async function buy(billing: BillingService, plan: PaidPlan): Promise<Subscription | null> {
  // The store has been paid already if only the call to our server failed last time.
  if ((await billing.getPlan()) === plan) return restore(billing)
  const receipt = await billing.purchase(plan)
  return receipt && redeem(receipt)
}

export interface Upgrading {
  store: 'demo' | 'real' | 'none' | undefined
  /** The plan that is being bought. */
  pending?: PaidPlan
  /** How the last try ended, if not with a new plan. */
  setback?: { text: string; isFailure: boolean }
  /** Absent while nothing can be bought. */
  onBuy?: (plan: PaidPlan) => void
}

/** `onUpgraded` runs once the app's data shows the new plan. */
export function useUpgrading(onUpgraded?: () => void): Upgrading {
  const billing = useBillingService()
  const isOnline = useIsOnline()
  const purchase = useMutation({
    mutationFn: ({ from, plan }: { from: BillingService; plan: PaidPlan }) => buy(from, plan),
    meta: { showsOwnError: true },
    async onSuccess(subscription) {
      if (!subscription) return
      await refreshEverything()
      successHaptic()
      showToast(`You're on ${PLANS[subscription.plan].name}`)
      onUpgraded?.()
    },
  })

  const failure = purchase.error && { text: purchase.error.message, isFailure: true }
  return {
    store: billing === null ? 'none' : billing && (billing === localBilling ? 'demo' : 'real'),
    pending: purchase.isPending ? purchase.variables.plan : undefined,
    setback:
      failure ??
      (purchase.data === null
        ? { text: "The purchase was cancelled. Your plan hasn't changed.", isFailure: false }
        : undefined),
    onBuy: billing && isOnline && !purchase.isPending ? plan => purchase.mutate({ from: billing, plan }) : undefined,
  }
}

export function useRestoring(): { isRestoring: boolean; onRestore: () => void } {
  const billing = useBillingService()
  const restoring = useMutation({
    mutationFn: () => restore(billing),
    async onSuccess({ plan }) {
      await refreshEverything()
      showToast(
        plan === 'free' ? 'There is no purchase to restore.' : `Purchases restored. You're on ${PLANS[plan].name}.`,
      )
    },
  })
  return { isRestoring: restoring.isPending, onRestore: () => restoring.mutate() }
}

/** Passes on to the server whatever the store changes by itself. */
export function useStoreChanges(): void {
  const billing = useBillingService()
  const { mutate } = useMutation({ mutationFn: redeem, onSuccess: refreshEverything })
  useEffect(() => billing?.onChange(mutate), [billing, mutate])
}
