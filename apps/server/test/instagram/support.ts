import { randomUUID } from 'node:crypto'

import { connectInstagram } from '@iaa/driver/instagram'
import { generateAccount } from '@iaa/simulators/instagram'
import { sql } from 'drizzle-orm'
import { Temporal } from 'temporal-polyfill'
import { afterEach } from 'vitest'

import { findConnection, loadAccount } from '../../src/modules/instagram/index.ts'
import { DAY, readWhole, serveForTests } from '../support/server.ts'

export const isListing = url => url.pathname.endsWith('/media')
export const isExpansion = url => isListing(url) && url.searchParams.get('fields').includes('insights.metric(')
export const isPostInsights = url => url.pathname.endsWith('/insights') && !url.searchParams.has('period')
export const isFollows = url => url.searchParams.get('metric') === 'follows_and_unfollows'

export const failing = (applies, respond) => ({ intercept: url => (applies(url) ? respond() : undefined) })
export const htmlError = () => new Response('<html>Sorry</html>', { status: 500 })

export function pacificMidnight({ clock }, daysAgo) {
  const today = Temporal.Instant.from(clock.now().toISOString()).toZonedDateTimeISO('America/Los_Angeles').startOfDay()
  return new Date(today.subtract({ days: daysAgo }).epochMilliseconds).toISOString()
}

export const WITHOUT_INSIGHTS = { reach: null, saves: null, shares: null, views: null }

/** A server, and ways to put creators with Instagram accounts of their own on it. */
export async function serveInstagram(options) {
  const server = await serveForTests(options)
  const {
    runtime,
    simulators: { instagram },
  } = server
  const ago = milliseconds => new Date(runtime.clock.now() - milliseconds).toISOString()

  // Otherwise every move of the clock would also sync the accounts of earlier tests.
  afterEach(async () => {
    await runtime.catchUp()
    await runtime.db.execute(sql`delete from users`)
  })

  const makeAccount = (posts, recipe) =>
    generateAccount({ seed: randomUUID(), posts, asOf: runtime.clock.now(), ...recipe })

  /** A creator who is about to connect `file`, and views of both ends. */
  async function prepare(file) {
    const creator = await server.signIn()
    const { id } = file.profile
    // Their runs would sync too, which tests of the schedule must not count.
    for (const automation of (await creator.api('/automations')).builtIn.filter(({ isEnabled }) => isEnabled))
      await creator.api(`/automations/${automation.id}`, { method: 'PATCH', body: { isEnabled: false } })
    return {
      ...creator,
      file,
      id,
      account: () => loadAccount(runtime, creator.user),
      connection: () => findConnection(runtime, creator.user.id),
      status: () => creator.api('/ig/status'),
      refresh: () => creator.api('/ig/refresh', { method: 'POST' }),
      notices: async () => (await readWhole(creator, '/inbox')).filter(item => item.kind === 'notice'),
      setFaults: faults => instagram.setFaults(id, faults),
      /** The Graph requests that `action` leads to. */
      async requestsDuring(action) {
        const before = instagram.requestsTo(id).length
        await action()
        return instagram.requestsTo(id).slice(before)
      },
    }
  }

  async function connect(file, faults = {}) {
    const creator = await prepare(file)
    creator.setFaults(faults)
    await connectInstagram(creator, file)
    return creator
  }

  /** The payloads that were sent to a queue about this creator, oldest first. */
  async function sentTo(queue, creator) {
    const { rows } = await runtime.db.execute(
      sql`select data from pgboss.job where name = ${queue.config.name} and data->>'userId' = ${creator.user.id} order by created_on`,
    )
    return rows.map(row => row.data)
  }

  return { server, runtime, instagram, ago, daysAgo: days => ago(days * DAY), makeAccount, prepare, connect, sentTo }
}
