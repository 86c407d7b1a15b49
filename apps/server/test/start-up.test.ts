import process from 'node:process'

import { signIn } from '@iaa/driver/creator'
import { spawnServer } from '@iaa/harness/server-process'
import getPort from 'get-port'
import { ofetch } from 'ofetch'
import { expect, it, onTestFinished } from 'vitest'

import { createTestDatabase, POSTGRES_URL } from './support/database.ts'
import { refusalOf } from './support/server.ts'

const LIVE = {
  APP_MODE: 'live',
  PUBLIC_URL: 'http://127.0.0.1:1',
  TOKEN_KEYS: 'A'.repeat(43),
  GOOGLE_WEB_CLIENT_ID: 'web',
  META_APP_ID: '1',
  META_APP_SECRET: 'secret',
  META_CONFIG_ID: '2',
}

async function freshSettings() {
  const { settings, remove } = await createTestDatabase()
  onTestFinished(remove)
  return settings
}

async function start(settings) {
  const server = await spawnServer(settings)
  onTestFinished(server.kill)
  return server
}

it('lists every missing or bad setting at once', async () => {
  const { message } = await start({ APP_MODE: ' Live ', PORT: 'eighty', AI_BASE_URL: 'http://127.0.0.1:1' }).catch(
    error => error,
  )
  expect(
    message
      .match(/^ {2}\w+/gm)
      .map(name => name.trim())
      .sort(),
  ).toEqual([
    'AI_MODEL',
    'DATABASE_URL',
    'GOOGLE_WEB_CLIENT_ID',
    'META_APP_ID',
    'META_APP_SECRET',
    'META_CONFIG_ID',
    'PORT',
    'PUBLIC_URL',
    'TOKEN_KEYS',
  ])
})

it('shuts down cleanly and keeps its data', async () => {
  const settings = await freshSettings()
  const first = await start(settings)
  const { token, user } = await signIn(first.url)
  expect(await first.stop()).toBe(0)
  const second = await start(settings)
  expect(await ofetch(`${second.url}/me`, { headers: { authorization: `Bearer ${token}` } })).toEqual(user)
}, 60_000)

it.skipIf(POSTGRES_URL)(
  'refuses a second process on the embedded database, even while the first is suspended',
  async () => {
    const settings = await freshSettings()
    const first = await start(settings)
    process.kill(first.pid, 'SIGSTOP')
    await expect(start(settings)).rejects.toThrow('Another server is using')
    await first.kill()
    await start(settings)
  },
  60_000,
)

it.runIf(POSTGRES_URL)(
  'migrates once when several processes start together, and keeps the database to its mode',
  async () => {
    const settings = await freshSettings()
    const servers = await Promise.all(['api', 'api', 'worker'].map(ROLE => start({ ...settings, ROLE })))
    for (const { url } of servers) expect(await ofetch(`${url}/health`)).toEqual({ status: 'ready' })
    await expect(start({ ...settings, ...LIVE })).rejects.toThrow('made in demo mode')
  },
  60_000,
)

it.runIf(POSTGRES_URL)(
  'has no simulators or demo routes in live mode',
  async () => {
    const PORT = String(await getPort())
    await start({ ...(await freshSettings()), ...LIVE, PORT })
    const api = ofetch.create({ baseURL: `http://127.0.0.1:${PORT}` })
    expect(await api('/server-info')).toMatchObject({ mode: 'live', model: 'none' })
    expect(await refusalOf(api('/simulators/google/keys'))).toMatchObject({ status: 404 })
    expect(Object.keys((await api('/openapi.json')).paths).filter(path => path.includes('demo'))).toEqual([])
  },
  60_000,
)
