import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { STORE_PRODUCTS } from '@iaa/contracts'
import { buyPlan } from '@iaa/driver/billing'
import { createRoot, createStoreDeveloper } from '@iaa/simulators/stores'
import { afterAll, afterEach, describe, expect, it } from 'vitest'

import { readSettings } from '../../src/config/settings.ts'
import { grantPlan } from '../../src/modules/billing/index.ts'
import { redeemReceipt } from '../../src/modules/billing/receipts.ts'
import { DAY, HOUR, refusalOf, serveForTests } from '../support/server.ts'

const keyFolder = mkdtempSync(join(tmpdir(), 'store-keys-'))
const developer = createStoreDeveloper(keyFolder)
const server = await serveForTests({ settings: { ...developer.settings, SANDBOX_BUYERS: 'Reviewer@example.com' } })
const stores = server.simulators.stores.enrol(developer)
const { faults } = server.simulators.stores

afterEach(() => void (faults.isDown = false))
afterAll(() => rmSync(keyFolder, { recursive: true }))

const PRO = { productId: STORE_PRODUCTS.pro }
const ELITE = { productId: STORE_PRODUCTS.elite }
const inFromNow = milliseconds => new Date(server.runtime.clock.now().getTime() + milliseconds)
const redeem = ({ api }, receipt) => api('/billing/receipts', { method: 'POST', body: { receipt } })
const restore = ({ api }, ...receipts) => api('/billing/restore', { method: 'POST', body: { receipts } })
const planOf = async ({ api }) => (await api('/me')).plan

async function subscribe(store, order) {
  const creator = await server.signIn()
  const purchase = await stores[store].buy(order)
  await redeem(creator, purchase.receipt)
  return { creator, ...purchase }
}

describe('local receipts', () => {
  it('never lower the plan when restored', async () => {
    const creator = await server.signIn()
    expect(await restore(creator, { store: 'local', plan: 'pro' })).toMatchObject({ plan: 'pro' })
    await buyPlan(creator, 'elite')
    expect(await restore(creator, { store: 'local', plan: 'pro' })).toMatchObject({ plan: 'elite' })
  })

  it('move between plans, and renew by themselves', async () => {
    const creator = await server.signIn()
    const bought = await buyPlan(creator, 'pro')
    expect(bought).toMatchObject({ plan: 'pro', source: 'local', willRenew: true })
    expect((await creator.api('/usage')).automationRuns.limit).toBe(100)
    await server.advance(DAY)
    expect(await restore(creator)).toEqual(bought)
    await server.advance(31 * DAY)
    expect(await creator.api('/me')).toMatchObject({ plan: 'pro', planRenewsAt: '2027-03-21T15:00:00.000Z' })
    expect(await buyPlan(creator, 'free')).toEqual({ plan: 'free', source: null, paidUntil: null, willRenew: false })
  })

  it('are refused in live mode', async () => {
    const creator = await server.signIn()
    const live = { ...server.runtime, settings: { ...server.runtime.settings, APP_MODE: 'live' } }
    await expect(redeemReceipt(live, creator.user.id, { store: 'local', plan: 'elite' })).rejects.toThrow(
      'only in the demo',
    )
    expect(await planOf(creator)).toBe('free')
  })
})

describe.each(['apple', 'google'])('a purchase from %s', store => {
  it('counts a test purchase only for a user whom the operator names', async () => {
    const [tester, reviewer] = [await server.signIn(), await server.signIn({ email: 'reviewer@example.com' })]
    const buy = async () => (await stores[store].buy({ ...ELITE, isSandbox: true })).receipt
    const receipt = await buy()
    expect((await refusalOf(redeem(tester, receipt))).message).toContain('test purchase')
    expect(await restore(tester, receipt)).toMatchObject({ plan: 'free' })
    expect(await redeem(reviewer, await buy())).toMatchObject({ plan: 'elite' })
  })

  it('sets the plan that was paid for', async () => {
    const { creator, receipt, subscription } = await subscribe(store, ELITE)
    expect(await creator.api('/me')).toMatchObject({
      plan: 'elite',
      planRenewsAt: subscription.expiresAt.toISOString(),
    })
    expect(await redeem(creator, receipt)).toMatchObject({ plan: 'elite', source: store, willRenew: true })
  })

  it('goes to one user when several present it at once', async () => {
    const { receipt } = await stores[store].buy(PRO)
    const creators = await Promise.all([1, 2, 3].map(() => server.signIn()))
    const codes = await Promise.all(
      creators.map(creator =>
        redeem(creator, receipt).then(
          () => 'accepted',
          error => error.data.code,
        ),
      ),
    )
    expect(codes.toSorted()).toEqual(['accepted', 'purchase_taken', 'purchase_taken'])
    expect((await Promise.all(creators.map(planOf))).toSorted()).toEqual(['free', 'free', 'pro'])
  })

  it('is kept for the user it names, until that user deletes their account', async () => {
    const [buyer, other] = await Promise.all([server.signIn(), server.signIn()])
    const { receipt } = await stores[store].buy({ ...PRO, boughtBy: buyer.user.id })
    expect(await refusalOf(redeem(other, receipt))).toMatchObject({ status: 409 })
    await redeem(buyer, receipt)
    await buyer.api('/account', { method: 'DELETE' })
    expect(await restore(other, receipt)).toMatchObject({ plan: 'pro' })
  })

  it('is refused when refunded, expired or for another product', async () => {
    const creator = await server.signIn()
    for (const order of [{ ...PRO, isRefunded: true }, { ...PRO, expiresAt: inFromNow(-HOUR) }, { productId: 'coins' }])
      expect(await refusalOf(redeem(creator, (await stores[store].buy(order)).receipt))).toMatchObject({
        status: 400,
        code: 'receipt_refused',
      })
    expect(await planOf(creator)).toBe('free')
  })

  it('ends within a day of a refund, and the inbox says so', async () => {
    const { creator, subscription } = await subscribe(store, PRO)
    subscription.isRefunded = true
    await server.advance(DAY)
    expect(await creator.api('/me')).toMatchObject({ plan: 'free', planRenewsAt: null })
    expect((await creator.api('/inbox')).items.map(item => item.title)).toEqual(['Your Pro plan has ended'])
  })

  it('lasts until its expiry once cancelled', async () => {
    const { creator } = await subscribe(store, { ...PRO, willRenew: false, expiresAt: inFromNow(2 * HOUR) })
    await server.advance(HOUR)
    expect(await creator.api('/billing/subscription')).toMatchObject({ plan: 'pro', willRenew: false })
    await server.advance(HOUR)
    expect(await planOf(creator)).toBe('free')
  })

  it('holds through the grace period, ends after it, and returns when the payment goes through', async () => {
    const { creator, subscription } = await subscribe(store, { ...PRO, expiresAt: inFromNow(HOUR) })
    subscription.graceUntil = inFromNow(2 * DAY)
    await server.advance(DAY)
    expect(await planOf(creator)).toBe('pro')
    await server.advance(DAY)
    expect(await planOf(creator)).toBe('free')
    Object.assign(subscription, { expiresAt: inFromNow(30 * DAY), graceUntil: undefined })
    await server.advance(DAY)
    expect(await planOf(creator)).toBe('pro')
  })

  it("outlasts the store's outage by three days past expiry, and keeps its key out of the logs", async () => {
    const { creator, receipt, subscription } = await subscribe(store, { ...PRO, expiresAt: inFromNow(HOUR) })
    faults.isDown = true
    expect(await refusalOf(redeem(creator, receipt))).toMatchObject({ status: 503, code: 'store_unavailable' })
    await server.advance(3 * DAY)
    expect(await planOf(creator)).toBe('pro')
    await server.advance(2 * HOUR)
    expect(await planOf(creator)).toBe('free')
    expect(server.logLines.join()).toContain('a call to an app store failed')
    expect(server.logLines.join()).not.toContain(subscription.id)
  })

  it("does not undo an operator's grant when it ends", async () => {
    const { creator, subscription } = await subscribe(store, ELITE)
    expect(await grantPlan(server.runtime, creator.user.id, 'pro')).toMatchObject({ plan: 'elite' })
    subscription.isRefunded = true
    await server.advance(DAY)
    expect(await creator.api('/billing/subscription')).toEqual({
      plan: 'pro',
      source: 'operator',
      paidUntil: null,
      willRenew: false,
    })
  })
})

describe('an App Store receipt', () => {
  it.each(
    Object.entries({
      'under another root': { intermediate: { issuer: createRoot() } },
      'from a certificate that is not for receipts': { leaf: { mark: undefined } },
      'from another intermediate': { intermediate: { mark: undefined } },
      'from an intermediate that may not issue': { intermediate: { isAuthority: false } },
      'from an expired certificate': { leaf: { validUntil: new Date('2021-01-01') } },
      'for another app': { claims: { bundleId: 'com.example.other' } },
      'from a local test environment': { claims: { environment: 'Xcode' } },
      'for a purchase that the store does not know': { claims: { originalTransactionId: '7' } },
    }),
  )('is refused %s', async (_, flaws) => {
    const { receipt } = await stores.apple.buy(PRO, flaws)
    expect(await refusalOf(redeem(await server.signIn(), receipt))).toMatchObject({
      status: 400,
      code: 'receipt_refused',
    })
  })

  it('is refused when altered or unreadable', async () => {
    const creator = await server.signIn()
    const [pro, elite] = await Promise.all(
      [PRO, ELITE].map(async order => (await stores.apple.buy(order)).receipt.signedTransaction.split('.')),
    )
    for (const signedTransaction of [[pro[0], elite[1], pro[2]].join('.'), 'not a receipt'])
      expect(await refusalOf(redeem(creator, { store: 'apple', signedTransaction }))).toMatchObject({
        code: 'receipt_refused',
      })
  })
})

describe('a Play purchase', () => {
  it('is acknowledged, and refused if Play does not know it', async () => {
    const { creator, subscription } = await subscribe('google', PRO)
    expect(subscription.isAcknowledged).toBe(true)
    expect(await refusalOf(redeem(creator, { store: 'google', purchaseToken: 'unknown' }))).toMatchObject({
      code: 'receipt_refused',
    })
  })

  it('withdraws the purchase that it replaces for good, whoever holds it', async () => {
    const first = await subscribe('google', ELITE)
    const second = await subscribe('google', { ...PRO, replaces: first.subscription.id })
    await server.advance(0)
    expect([await planOf(first.creator), await planOf(second.creator)]).toEqual(['free', 'pro'])
    expect(await restore(first.creator, first.receipt)).toMatchObject({ plan: 'free' })
  })
})

it('names each store setting that is missing or unreadable', () => {
  expect(() => readSettings({ APPLE_KEY_FILE: developer.settings.PLAY_KEY_FILE })).toThrow(
    /APPLE_KEY_FILE: must be the path of a private key.*APPLE_ROOT_FILE: checking.*APP_BUNDLE_ID: checking/s,
  )
})
