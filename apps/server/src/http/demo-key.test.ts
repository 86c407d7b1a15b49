import { Hono } from 'hono'
import { expect, it } from 'vitest'

import { behindDemoKey } from './demo-key.ts'

const KEY = 'a-key-of-sixteen'
const demo = behindDemoKey(
  new Hono().all('*', context => context.text('in')),
  KEY,
  'http://127.0.0.1:3000',
)

async function statusOf(path, headers = {}, remoteAddress = '127.0.0.1') {
  const incoming = { socket: { remoteAddress, localAddress: '127.0.0.1' } }
  return (await demo.request(`http://127.0.0.1:3000${path}`, { headers }, { incoming })).status
}

it("lets only the server's own calls in without the key", async () => {
  expect(await statusOf('/simulators/google/keys')).toBe(200)
  expect(await statusOf('/simulators/google/keys', {}, '192.168.1.7')).toBe(403)
})

it('asks for the key behind a proxy on the same machine', async () => {
  expect(await statusOf('/auth/google')).toBe(403)
  expect(await statusOf('/simulators/google/keys', { 'x-forwarded-for': '192.168.1.7' })).toBe(403)
  expect(await statusOf('/auth/google', { cookie: `demo-key=${KEY}` })).toBe(200)
})
