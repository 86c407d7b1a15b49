import { ledger } from '@iaa/db'
import { eq } from 'drizzle-orm'
import { expect, it } from 'vitest'

import { chargeCredit, chargeRun, holdCredit } from '../src/modules/plans/index.ts'
import { HOUR, serveForTests } from './support/server.ts'

const server = await serveForTests({ at: '2027-01-31T12:00:00Z' })
const { runtime } = server

it('holds the limit under simultaneous charges, and counts a key once', async () => {
  const { api, user } = await server.signIn()
  const entries = await Promise.all(
    Array.from({ length: 70 }, (_, index) => chargeRun(runtime, user.id, `run-${index}`)),
  )
  const entered = entries.findIndex(entry => entry.outcome === 'entered')
  expect(entries.filter(entry => entry.outcome === 'entered')).toHaveLength(50)
  expect(await chargeRun(runtime, user.id, `run-${entered}`)).toMatchObject({ outcome: 'repeat' })
  expect(await api('/usage')).toMatchObject({ automationRuns: { used: 50, limit: 50 }, aiCredits: { used: 0 } })
})

it('charges a held credit once, and neither a released nor a lapsed one', async () => {
  const { api, user } = await server.signIn()
  const [kept, released, lapsed] = await Promise.all(
    ['kept', 'released', 'lapsed'].map(key => holdCredit(runtime, user.id, key)),
  )
  expect(await holdCredit(runtime, user.id, 'kept')).toBeNull()
  await runtime.db
    .update(ledger)
    .set({ leaseUntil: new Date(Date.now() - 1000) })
    .where(eq(ledger.key, 'lapsed'))
  const recorded = []
  await released.settle('free', async () => recorded.push('released'))
  await kept.settle('charge', async () => recorded.push('kept'))
  await kept.settle('free', async () => recorded.push('kept again'))
  await lapsed.settle('charge', async () => recorded.push('lapsed'))
  expect(recorded).toEqual(['released', 'kept'])
  expect(await chargeCredit(runtime, user.id, 'kept')).toBe(false)
  expect((await api('/usage')).aiCredits.used).toBe(1)
})

it('resets on the local 1st, and neither early nor twice when the zone changes', async () => {
  const { api, user } = await server.signIn({ timeZone: 'Europe/London' })
  const moveTo = timeZone => api('/me', { method: 'PATCH', body: { timeZone } })
  await chargeCredit(runtime, user.id, 'january')
  await moveTo('Pacific/Kiritimati')
  expect(await api('/usage')).toMatchObject({ period: '2027-01', aiCredits: { used: 1 } })

  await moveTo('Pacific/Honolulu')
  expect((await api('/usage')).resetsOn).toBe('Feb 1, 2027')
  await server.advance(12 * HOUR)
  expect(await api('/usage')).toMatchObject({ period: '2027-02', aiCredits: { used: 0 } })
  await chargeCredit(runtime, user.id, 'february')
  await server.advance(12 * HOUR)
  expect(await api('/usage')).toMatchObject({ period: '2027-02', aiCredits: { used: 1 } })
})

it('keeps the ledger of this period and the last, and no older one', async () => {
  const { user } = await server.signIn()
  for (const key of ['first', 'second', 'third']) {
    await server.advance(32 * 24 * HOUR)
    await chargeCredit(runtime, user.id, key)
  }
  const entries = await runtime.db.select().from(ledger).where(eq(ledger.userId, user.id)).orderBy(ledger.period)
  expect(entries.map(entry => entry.key)).toEqual(['second', 'third'])
})
