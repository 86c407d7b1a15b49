import fs from 'node:fs/promises'

import { ofetch } from 'ofetch'
import { expect, it, vi } from 'vitest'

import { POSTGRES_URL } from './support/database.ts'
import { refusalOf, serveForTests } from './support/server.ts'

const { url } = await serveForTests()
const health = () => ofetch(`${url}/health`, { retry: false })

it.skipIf(POSTGRES_URL)("is not ready while the embedded database's disk is full", async () => {
  const full = vi.spyOn(fs, 'statfs').mockResolvedValue({ bavail: 100, bsize: 4096 })
  expect(await refusalOf(health())).toMatchObject({ status: 503, message: "The database's disk is full." })
  full.mockRestore()
  expect(await health()).toEqual({ status: 'ready' })
})
