import fs from 'node:fs'
import { join } from 'node:path'

import { sql } from 'drizzle-orm'
import { describe, expect, it, onTestFinished, vi } from 'vitest'

import { openEmbedded } from '../src/database/embedded/open.ts'
import { createLogger } from '../src/logging/logger.ts'
import { createTestDatabase, POSTGRES_URL } from './support/database.ts'

async function freshFolder() {
  const { settings, remove } = await createTestDatabase()
  onTestFinished(remove)
  return settings.DATA_DIR
}

async function open(folder) {
  const connection = await openEmbedded(folder, createLogger('silent'))
  onTestFinished(connection.close)
  const run = async text => (await connection.db.execute(sql.raw(text))).rows
  await run('create table if not exists sample (id int primary key, words text)')
  return { ...connection, run }
}

function spyOnDisk(call) {
  const spy = vi.spyOn(fs, call)
  onTestFinished(() => spy.mockRestore())
  return spy
}

describe.skipIf(POSTGRES_URL)('the embedded database', { timeout: 120_000 }, () => {
  it('flushes every commit, no read, and its folders at a checkpoint', async () => {
    const { run } = await open(await freshFolder())
    const flushed = []
    spyOnDisk('fsyncSync').mockImplementation(
      file => void flushed.push(fs.fstatSync(file).isDirectory() ? 'folder' : 'file'),
    )
    for (let id = 0; id < 20; id++) await run(`insert into sample values (${id})`)
    await run('select * from sample')
    expect(flushed).toEqual(Array.from({ length: 20 }).fill('file'))
    await run('checkpoint')
    expect(flushed).toContain('folder')
  })

  it('refuses writes while its log finds the disk full, and then goes on with all that it acknowledged', async () => {
    const { run } = await open(await freshFolder())
    await run('insert into sample values (1)')
    const full = spyOnDisk('writeSync').mockImplementation(() => {
      throw Object.assign(new Error('no space'), { code: 'ENOSPC' })
    })
    await expect(run('insert into sample values (2)')).rejects.toThrow()
    await expect(run('insert into sample values (3)')).rejects.toThrow()
    full.mockRestore()
    await vi.waitFor(() => run('insert into sample values (4)'), { timeout: 60_000, interval: 200 })
    expect(await run('select id from sample order by id')).toEqual([{ id: 1 }, { id: 4 }])
  })

  it('leaves alone a folder that 0.1.0 is still serving, and takes one that it was killed in', async () => {
    const folder = await freshFolder()
    const oldLock = join(folder, 'database.lock')
    fs.mkdirSync(oldLock)
    await expect(open(folder)).rejects.toThrow('Another server is using')
    fs.utimesSync(oldLock, 0, 0)
    await open(folder)
  })

  it('starts afresh after a first start that was cut short', async () => {
    const folder = await freshFolder()
    fs.renameSync(join(folder, 'database'), join(folder, 'database.new'))
    fs.rmSync(join(folder, 'database.new/global'), { recursive: true })
    expect(await (await open(folder)).run('select count(*) from users')).toEqual([{ count: 0 }])
  })

  it('leaves a damaged folder alone, and says what to do', async () => {
    const folder = await freshFolder()
    fs.rmSync(join(folder, 'database/global'), { recursive: true })
    await expect(open(folder)).rejects.toThrow(/could not be opened .* restore a backup/)
    expect(fs.existsSync(join(folder, 'database/base'))).toBe(true)
  })

  it('reuses the space of dead rows', async () => {
    const { run, sweeps } = await open(await freshFolder())
    await run(`insert into sample select id, repeat('x', 500) from generate_series(1, 500) id`)
    const sizes = []
    for (let round = 0; round < 6; round++) {
      await run('update sample set id = id + 1000')
      await run('select pg_stat_force_next_flush()')
      await sweeps[0].run()
      sizes.push((await run(`select pg_table_size('sample')::int as bytes`))[0].bytes)
    }
    expect(sizes.at(-1)).toBeLessThan(sizes[0] * 1.2)
    expect(await run(`select vacuum_count from pg_stat_user_tables where relname = 'sample'`)).toEqual([
      { vacuum_count: 6 },
    ])
  })
})
