import { sql } from 'drizzle-orm'
import getPort from 'get-port'
import { ofetch } from 'ofetch'
import { expect, it } from 'vitest'

import { refusalOf, serveForTests } from '../support/server.ts'

const metricsPort = await getPort()
const server = await serveForTests({ settings: { REQUESTS_PER_MINUTE: '5', METRICS_PORT: String(metricsPort) } })

it("refuses one user's requests past the rate, and says how long to wait", async () => {
  const [hasty, calm] = [await server.signIn(), await server.signIn()]
  await Promise.all(Array.from({ length: 5 }, () => hasty.api('/me')))
  expect(await refusalOf(hasty.api('/me'))).toMatchObject({
    status: 429,
    message: expect.stringMatching(/in \d+ seconds/),
  })
  expect(await calm.api('/me')).toEqual(calm.user)
})

it('limits sign-in for each client behind the proxy, whatever the client itself claims', async () => {
  const attempt = async (client, index) => {
    const headers = {
      'content-type': 'application/json',
      'x-forwarded-for': `198.51.100.${index}, ${client}`,
      'x-client-address': `${index}`,
    }
    return (await fetch(`${server.url}/auth/google`, { method: 'POST', headers, body: '{"idToken":"no"}' })).status
  }
  const statuses = await Promise.all(Array.from({ length: 65 }, (_, index) => attempt(`2001:db8::${index + 1}`, index)))
  expect(statuses.filter(status => status === 429)).toHaveLength(5)
  expect(await attempt('203.0.113.7', 1)).not.toBe(429)
})

it('serves metrics on their own port only', async () => {
  expect(await ofetch(`http://127.0.0.1:${metricsPort}/metrics`)).toMatch(
    /queue_depth[\s\S]*automation_run_lateness_seconds[\s\S]*instagram_sync_errors_total[\s\S]*model_reply_seconds/,
  )
  expect(await refusalOf(ofetch(`${server.url}/metrics`))).toMatchObject({ status: 404 })
})

it('logs an error without the values or addresses inside it', async () => {
  const { db, log } = server.runtime
  await db.execute(sql`select ${'private words'}::int`).catch(err => log.error({ err }, 'query'))
  await ofetch(`${server.url}/nowhere?client_secret=private`, { retry: false }).catch(err => log.error({ err }, 'call'))
  expect(server.logLines.slice(-2).map(line => JSON.parse(line).err.message)).toEqual([
    expect.stringContaining('invalid input syntax'),
    expect.stringContaining('GET'),
  ])
  expect(server.logLines.join()).not.toContain('private')
})
