import { randomUUID } from 'node:crypto'

import { Client } from 'pg'

/** Makes an empty database on the PostgreSQL server at `serverUrl`. */
export async function createScratchDatabase(serverUrl: string): Promise<{ url: string; remove: () => Promise<void> }> {
  async function administer(statement: string): Promise<void> {
    const client = new Client(serverUrl)
    await client.connect()
    await client.query(statement).finally(() => client.end())
  }

  const name = `scratch_${randomUUID().replaceAll('-', '')}`
  await administer(`create database ${name}`)
  return { url: new URL(name, serverUrl).href, remove: () => administer(`drop database ${name} with (force)`) }
}
